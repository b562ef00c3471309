import {act, screen, waitFor} from '@testing-library/react-native';
import Video from 'react-native-video';

import {stubApi} from '@testing/apiServer';
import {buildPage, buildUser} from '@testing/builders';
import {emitEvent} from '@testing/FakeWebSocket';
import {renderApp} from '@testing/renderApp';

import {buildRecording, TRANSCRIPT_LINES} from './builders';

async function renderRecording(overrides, options) {
  stubApi('GET /recordings/:id', buildRecording(overrides));
  stubApi('GET /recordings/:id/transcript', {lines: TRANSCRIPT_LINES});
  const app = await renderApp({path: 'recordings/recording-1', ...options});
  await screen.findByText('Intro call');
  return {
    ...app,
    pressButton: async name => app.user.press(await screen.findByRole('button', {name})),
    openTab: name => app.user.press(screen.getByText(name)),
  };
}

it('lists each recording with its state', async () => {
  const failedRecording = buildRecording({id: 'recording-2', title: 'Demo', state: 'failed'});
  stubApi('GET /recordings', buildPage([buildRecording(), failedRecording]));

  await renderApp({path: 'recordings'});

  expect(await screen.findByRole('button', {name: /Intro call/})).toHaveTextContent(/Ready/);
  expect(screen.getByRole('button', {name: /Demo/})).toHaveTextContent(/Failed/);
});

it('shows live progress', async () => {
  await renderRecording({state: 'processing', progress: 0, summary: null});

  await emitEvent({type: 'recording.progress', recordingId: 'recording-1', progress: 0.4});

  expect(await screen.findByText('40%')).toBeOnTheScreen();
});

it('says that a silent recording has no speech', async () => {
  await renderRecording({summary: null});

  expect(screen.getByText('No speech was found')).toBeOnTheScreen();
});

it('retries a failed recording', async () => {
  const requests = stubApi('POST /recordings/:id/transcribe', buildRecording());
  const {pressButton} = await renderRecording(
    {state: 'failed', failure: 'transcription_unavailable', summary: null},
    {profile: buildUser({aiConsent: true})},
  );

  await pressButton('Retry');

  await waitFor(() => expect(requests).toHaveLength(1));
});

it('does not transcribe when consent is declined', async () => {
  const requests = stubApi('POST /recordings/:id/transcribe', buildRecording());
  const {pressButton} = await renderRecording(
    {state: 'untranscribed', summary: null},
    {profile: buildUser({aiConsent: false})},
  );
  await pressButton('Transcribe');

  await pressButton('Decline');

  expect(requests).toEqual([]);
});

it.each(['SITES ', "we're"])('finds the transcript line for "%s"', async searchText => {
  const {user, openTab} = await renderRecording();
  await openTab('Transcript');

  await user.paste(await screen.findByLabelText('Search the transcript'), searchText);

  expect(screen.getByText('We’re live at 41 sites.')).toBeOnTheScreen();
  expect(screen.queryByText('Thanks for joining.')).not.toBeOnTheScreen();
});

it('seeks to a tapped transcript line', async () => {
  const {openTab, pressButton} = await renderRecording();
  await openTab('Transcript');

  await pressButton(/cap table/);

  expect(screen.getByLabelText('Playback position')).toHaveAccessibilityValue({text: '5:00'});
});

it('reports audio that cannot be played', async () => {
  const {pressButton} = await renderRecording();
  await pressButton('Play');

  await act(async () => screen.UNSAFE_getByType(Video).props.onError());

  expect(screen.getByText(/This audio could not be played/)).toBeOnTheScreen();
});

it('pauses playback when a call takes the audio focus', async () => {
  const {pressButton} = await renderRecording();
  await pressButton('Play');

  await act(async () =>
    screen.UNSAFE_getByType(Video).props.onAudioFocusChanged({hasAudioFocus: false}),
  );

  expect(screen.getByRole('button', {name: 'Play'})).toBeOnTheScreen();
});

it.each([
  ['pauses for a call', false, 'Play'],
  ['stops for a seek', true, 'Pause'],
])('shows the right button when iOS %s', async (_description, isSeeking, expectedName) => {
  const {pressButton} = await renderRecording();
  await pressButton('Play');

  await act(async () =>
    screen.UNSAFE_getByType(Video).props.onPlaybackStateChanged({isPlaying: false, isSeeking}),
  );

  expect(screen.getByRole('button', {name: expectedName})).toBeOnTheScreen();
});

it('opens the document request that a next step names', async () => {
  const {pressButton} = await renderRecording();

  await pressButton('Request');

  expect(await screen.findByDisplayValue('Cap table')).toBeOnTheScreen();
});

it('shares the summary as text', async () => {
  const {platform, pressButton} = await renderRecording();
  await pressButton('Share');

  await pressButton('Share the summary');

  expect(platform.sharing.shareText).toHaveBeenCalledWith(
    expect.stringContaining('Key points\n[04:12] We’re live at 41 sites.'),
  );
});

it('keeps typed notes when a colleague saves theirs', async () => {
  const {user, openTab} = await renderRecording();
  await openTab('Notes');
  await user.paste(screen.getByPlaceholderText('What stood out?'), 'Strong team');
  stubApi('GET /recordings/:id', buildRecording({notes: 'Short runway'}));

  await emitEvent({type: 'meeting.state', recordingId: 'recording-1', state: 'ready'});

  expect(await screen.findByText('Short runway')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Strong team')).toBeOnTheScreen();
});

it('deletes the recording after confirmation', async () => {
  const requests = stubApi('DELETE /recordings/:id', null);
  const {pressButton} = await renderRecording();
  await pressButton('More actions');
  await pressButton('Delete recording');

  await pressButton('Delete');

  await screen.findByText('Recording deleted');
  expect(requests).toHaveLength(1);
});
