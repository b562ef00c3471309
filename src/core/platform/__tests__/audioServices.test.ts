import BlobUtil from 'react-native-blob-util';
import {createSound} from 'react-native-nitro-sound';
import {request} from 'react-native-permissions';

import {microphone} from '../microphone';
import {createRecorder} from '../recorder';
import {createVoiceNotePlayer} from '../voiceNotePlayer';

jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));
jest.mock('react-native-nitro-sound', () => ({
  createSound: jest.fn(),
  OutputFormatAndroidType: {AAC_ADTS: 6},
}));
jest.mock('react-native-blob-util', () => ({
  fs: {
    dirs: {DocumentDir: '/documents'},
    isDir: async () => true,
    exists: async () => true,
    stat: jest.fn(),
  },
}));

const SOUND_METHOD_NAMES = [
  'setSubscriptionDuration',
  'startRecorder',
  'stopRecorder',
  'addRecordBackListener',
  'removeRecordBackListener',
  'startPlayer',
  'stopPlayer',
  'addPlayBackListener',
  'removePlayBackListener',
  'addPlaybackEndListener',
  'removePlaybackEndListener',
];

/** Returns the object that the next `createSound` call creates. */
function stubNextSound() {
  const sound = Object.fromEntries(SOUND_METHOD_NAMES.map(name => [name, jest.fn(async () => {})]));
  createSound.mockReturnValueOnce(sound);
  return sound;
}

async function startMonitoredRecorder() {
  stubNextSound();
  const recorder = createRecorder();
  const onStall = jest.fn();
  recorder.addStallListener(onStall);
  await recorder.startSegment('first');
  return {recorder, onStall};
}

function createListener() {
  return {onProgress: jest.fn(), onEnd: jest.fn()};
}

describe('microphone', () => {
  it.each([
    ['granted', true],
    ['denied', false],
    ['blocked', false],
  ])('maps the status %s to %s', async (status, expected) => {
    request.mockResolvedValueOnce(status);

    expect(await microphone.requestPermission()).toBe(expected);
  });
});

describe('recorder', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  it('records ADTS into the persistent directory', async () => {
    const sound = stubNextSound();

    await createRecorder().startSegment('first');

    const [path, settings] = sound.startRecorder.mock.lastCall;
    expect([path, settings.OutputFormatAndroid]).toEqual(['/documents/unsent-files/first.aac', 6]);
  });

  it('returns the recorded length even when stopping fails', async () => {
    const sound = stubNextSound();
    const recorder = createRecorder();
    await recorder.startSegment('first');
    sound.addRecordBackListener.mock.lastCall[0]({currentPosition: 1500, currentMetering: -20});
    sound.stopRecorder.mockRejectedValue(new Error('stop failed'));

    expect(await recorder.stopSegment()).toBe(1.5);
  });

  it('rejects when the microphone cannot start', async () => {
    stubNextSound().startRecorder.mockRejectedValue(new Error('permission denied'));

    await expect(createRecorder().startSegment('first')).rejects.toThrow('permission denied');
  });

  it('reports a stall when the first reading does not arrive', async () => {
    const {onStall} = await startMonitoredRecorder();

    jest.runAllTimers();

    expect(onStall).toHaveBeenCalledTimes(1);
  });

  it('reports no stall after a stop', async () => {
    const {recorder, onStall} = await startMonitoredRecorder();

    await recorder.stopSegment();
    jest.runAllTimers();

    expect(onStall).not.toHaveBeenCalled();
  });

  it('finds no file for an empty segment', async () => {
    stubNextSound();
    BlobUtil.fs.stat.mockResolvedValue({size: '0'});

    expect(await createRecorder().findSegmentFile('first')).toBeNull();
  });
});

describe('voiceNotePlayer', () => {
  it('ends the previous playback when another starts', async () => {
    const [firstSound] = [stubNextSound(), stubNextSound()];
    const firstListener = createListener();
    const player = createVoiceNotePlayer();
    await player.startPlayback('file:///first.aac', firstListener);

    await player.startPlayback('file:///second.aac', createListener());

    expect(firstSound.stopPlayer).toHaveBeenCalled();
    expect(firstListener.onEnd).toHaveBeenCalledTimes(1);
  });

  it('ignores a late end event of the previous playback', async () => {
    const [firstSound] = [stubNextSound(), stubNextSound()];
    const secondListener = createListener();
    const player = createVoiceNotePlayer();
    await player.startPlayback('file:///first.aac', createListener());
    await player.startPlayback('file:///second.aac', secondListener);

    firstSound.addPlaybackEndListener.mock.lastCall[0]();

    expect(secondListener.onEnd).not.toHaveBeenCalled();
  });

  it.each([
    ['file:///old-container/unsent-files/1.aac', '/documents/unsent-files/1.aac'],
    ['https://api.test/media/1?signature=a%2Fb', 'https://api.test/media/1?signature=a%2Fb'],
  ])('plays %s from %s', async (url, expectedSource) => {
    const sound = stubNextSound();

    await createVoiceNotePlayer().startPlayback(url, createListener());

    expect(sound.startPlayer).toHaveBeenCalledWith(expectedSource);
  });

  it('ends and rejects a playback that cannot start', async () => {
    stubNextSound().startPlayer.mockRejectedValue(new Error('file does not exist'));
    const listener = createListener();

    const start = createVoiceNotePlayer().startPlayback('file:///first.aac', listener);

    await expect(start).rejects.toThrow('file does not exist');
    expect(listener.onEnd).toHaveBeenCalledTimes(1);
  });

  it('stops again a playback that was cancelled while it loaded', async () => {
    const sound = stubNextSound();
    const player = createVoiceNotePlayer();
    sound.startPlayer.mockImplementation(() => player.stopPlayback());

    await player.startPlayback('file:///first.aac', createListener());

    expect(sound.stopPlayer).toHaveBeenCalledTimes(2);
  });
});
