import {act, screen, waitFor} from '@testing-library/react-native';

import {buildErrorResponse, stubApi} from '@testing/apiServer';
import {buildCard, buildPage} from '@testing/builders';
import {renderApp} from '@testing/renderApp';
import {setNetworkConnected} from '@testing/runtime';

import {buildRecording} from './builders';

function acceptRecording({body}) {
  return buildRecording({id: body.id, state: 'processing', progress: 0, summary: null});
}

async function renderRecorder({path = 'record', ...options} = {}) {
  stubApi('POST /uploads', ({body}) => ({...body, offset: body.sizeBytes}));
  stubApi('GET /recordings/:id', ({params}) => acceptRecording({body: params}));
  const createRequests = stubApi('POST /recordings', acceptRecording);
  const app = await renderApp({path, ...options});
  return {
    ...app,
    createRequests,
    pressButton: async name => app.user.press(await screen.findByRole('button', {name})),
    emitReading: (positionSec, level = 0.5) =>
      act(async () => app.platform.recorder.emitReading({positionSec, level})),
  };
}

async function renderRunningRecorder(options) {
  const app = await renderRecorder(options);
  await app.pressButton('Start recording');
  await app.emitReading(30);
  return app;
}

describe('starting', () => {
  it('keeps the microphone off when a link opens the recorder', async () => {
    const {platform} = await renderRecorder();

    expect(await screen.findByText(/Tell everyone that you are recording/)).toBeOnTheScreen();
    expect(platform.recorder.startSegment).not.toHaveBeenCalled();
  });

  it('offers Settings when the permission is denied', async () => {
    const {platform, pressButton} = await renderRecorder();
    platform.microphone.requestPermission.mockResolvedValue(false);
    await pressButton('Start recording');

    await pressButton('Open Settings');

    expect(platform.microphone.openSettings).toHaveBeenCalled();
    expect(platform.recorder.startSegment).not.toHaveBeenCalled();
  });

  it('keeps recording after a double tap on Start', async () => {
    const {platform, pressButton} = await renderRecorder();

    await pressButton('Start recording');
    await pressButton('Stop and save');

    expect(platform.recorder.stopSegment).not.toHaveBeenCalled();
  });

  it('stays ready to record when the microphone is in use', async () => {
    const {platform, pressButton} = await renderRecorder();
    platform.recorder.startSegment.mockRejectedValue(new Error('audio session setup failed'));

    await pressButton('Start recording');

    expect(await screen.findByText(/The microphone is not available/)).toBeOnTheScreen();
    expect(screen.getByText('Ready to record')).toBeOnTheScreen();
  });
});

describe('recording', () => {
  it('continues the timer after a pause', async () => {
    const {pressButton, emitReading} = await renderRunningRecorder();
    await pressButton('Pause');
    await pressButton('Resume');

    await emitReading(45);

    expect(screen.getByText('01:15')).toBeOnTheScreen();
  });

  it('pauses and closes the segment when a call arrives', async () => {
    const {platform} = await renderRunningRecorder();

    await act(async () => platform.recordingSession.emitInterruption());

    expect(screen.getByText('Paused by a call or alarm')).toBeOnTheScreen();
    expect(platform.recorder.stopSegment).toHaveBeenCalledTimes(1);
  });

  it.each([
    ['in a pause of the speech', 0, 2],
    ['never during speech', 0.5, 1],
  ])('starts the next segment %s', async (_name, level, expectedSegmentCount) => {
    const {platform, emitReading} = await renderRunningRecorder();
    platform.recorder.getSegmentLimitSec.mockReturnValue(120);

    await emitReading(121, level);

    expect(platform.recorder.startSegment).toHaveBeenCalledTimes(expectedSegmentCount);
  });

  it('continues in a new segment when the microphone stalls', async () => {
    const {platform} = await renderRunningRecorder();

    await act(async () => platform.recorder.emitStall());

    expect(platform.recorder.startSegment).toHaveBeenCalledTimes(2);
  });

  it('returns to the recorder from the bar on another screen', async () => {
    const {pressButton} = await renderRunningRecorder();
    await pressButton('Minimise');
    await pressButton(/Open the recorder/);

    expect(await screen.findByRole('button', {name: 'Stop and save'})).toBeOnTheScreen();
  });

  it('warns at 1 h 55 min', async () => {
    const {emitReading} = await renderRunningRecorder();

    await emitReading(115 * 60);

    expect(screen.getByText('Ends in 5:00')).toBeOnTheScreen();
  });

  it('stops and saves at 2 h', async () => {
    const {createRequests, emitReading} = await renderRunningRecorder();

    await emitReading(120 * 60);

    await waitFor(() => expect(createRequests[0]?.body.durationSec).toBe(7200));
  });

  it.each([
    ['Discard', 1],
    ['Cancel', 0],
  ])('after %s in the confirmation, deletes %i files', async (answer, expectedFileCount) => {
    const {platform, pressButton} = await renderRunningRecorder();
    await pressButton('Discard recording');

    await pressButton(answer);

    expect(platform.files.deleteFile).toHaveBeenCalledTimes(expectedFileCount);
  });
});

describe('saving', () => {
  it('uploads every segment in order', async () => {
    const {platform, createRequests, pressButton} = await renderRunningRecorder();
    await pressButton('Pause');
    await pressButton('Resume');

    await pressButton('Stop and save');

    await screen.findByText('Writing the transcript');
    expect(createRequests[0].body.uploadIds).toEqual(
      platform.recorder.startSegment.mock.calls.flat(),
    );
  });

  it('sends the application that was linked while recording', async () => {
    const card = buildCard({name: 'Ledgerly'});
    stubApi('GET /applications', buildPage([card]));
    const {createRequests, pressButton} = await renderRunningRecorder();
    await pressButton('Link an application');
    await pressButton(/Ledgerly/);

    await pressButton('Stop and save');

    await waitFor(() => expect(createRequests[0]?.body.applicationId).toBe(card.id));
  });

  it('ignores a malformed id in the link', async () => {
    const {createRequests, pressButton} = await renderRunningRecorder({path: 'record?meetingId=x'});

    await pressButton('Stop and save');

    await waitFor(() => expect(createRequests[0]?.body.meetingId).toBeNull());
  });

  it('uploads a recording made offline after reconnecting', async () => {
    const {pressButton} = await renderRunningRecorder();
    await setNetworkConnected(false);
    await pressButton('Stop and save');
    await screen.findByText('Saved on this phone');

    await setNetworkConnected(true);

    expect(await screen.findByText('Writing the transcript')).toBeOnTheScreen();
  });

  it('deletes the local file only once the server has accepted the recording', async () => {
    const {platform, pressButton} = await renderRunningRecorder();
    stubApi('POST /recordings', buildErrorResponse(404, 'not_found'));
    await pressButton('Stop and save');
    await screen.findByText('The upload did not finish');
    expect(platform.files.deleteFile).not.toHaveBeenCalled();
    stubApi('POST /recordings', acceptRecording);

    await pressButton('Retry');

    await waitFor(() => expect(platform.files.deleteFile).toHaveBeenCalledTimes(1));
  });

  it('offers the recording at the next launch after a kill', async () => {
    const {platform, storage, stopRuntime} = await renderRunningRecorder();
    const [segmentId] = platform.recorder.startSegment.mock.lastCall;
    await waitFor(async () =>
      expect(await storage.getItem('persist:recorder')).toContain(segmentId),
    );
    stopRuntime();
    await screen.unmountAsync();
    const {createRequests, pressButton} = await renderRecorder({path: 'recordings', storage});

    await pressButton('Save recording');

    await waitFor(() => expect(createRequests[0]?.body.uploadIds).toEqual([segmentId]));
  });
});
