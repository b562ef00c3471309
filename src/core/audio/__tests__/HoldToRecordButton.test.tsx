import {act, fireEventAsync, renderAsync, screen} from '@testing-library/react-native';

import {AppProviders} from '@navigation/AppProviders';
import {startRuntime} from '@testing/runtime';

import {HoldToRecordButton} from '../HoldToRecordButton';

async function renderButton() {
  const runtime = await startRuntime();
  const onRecorded = jest.fn();
  await renderAsync(
    <AppProviders runtime={runtime}>
      <HoldToRecordButton onRecorded={onRecorded} />
    </AppProviders>,
  );
  const button = screen.getByRole('button', {name: 'Record a voice note'});
  const sendTouch = (eventName, pageX = 300) =>
    fireEventAsync(button, eventName, {nativeEvent: {pageX}});

  async function holdButton(positionSec) {
    await sendTouch('responderGrant');
    await act(async () => runtime.platform.recorder.emitReading({positionSec, level: 0.5}));
  }

  return {platform: runtime.platform, onRecorded, sendTouch, holdButton};
}

it('delivers the voice note on release', async () => {
  const {onRecorded, holdButton, sendTouch} = await renderButton();
  await holdButton(3);

  await sendTouch('responderRelease');

  expect(onRecorded).toHaveBeenCalledWith(expect.objectContaining({durationSec: 3}));
});

it('deletes the voice note when the finger slides away', async () => {
  const {platform, onRecorded, holdButton, sendTouch} = await renderButton();
  await holdButton(3);

  await sendTouch('responderMove', 150);
  await sendTouch('responderRelease');

  expect(onRecorded).not.toHaveBeenCalled();
  expect(platform.files.deleteFile).toHaveBeenCalledTimes(1);
});

it('explains the gesture after a short tap', async () => {
  const {holdButton, sendTouch} = await renderButton();
  await holdButton(0.1);

  await sendTouch('responderRelease');

  expect(screen.getByText('Hold to record, release to send.')).toBeOnTheScreen();
});

it('ends by itself after five minutes', async () => {
  const {onRecorded, holdButton} = await renderButton();

  await holdButton(300.1);

  expect(onRecorded).toHaveBeenCalledWith(expect.objectContaining({durationSec: 300}));
});

it('offers Settings when the permission is denied', async () => {
  const {platform, sendTouch} = await renderButton();
  platform.microphone.requestPermission.mockResolvedValue(false);

  await sendTouch('responderGrant');

  expect(screen.getByRole('button', {name: 'Open Settings'})).toBeOnTheScreen();
});

it('reports a microphone that is in use', async () => {
  const {platform, sendTouch} = await renderButton();
  platform.recorder.startSegment.mockRejectedValue(new Error('audio session setup failed'));

  await sendTouch('responderGrant');

  expect(screen.getByText(/The microphone is not available/)).toBeOnTheScreen();
});
