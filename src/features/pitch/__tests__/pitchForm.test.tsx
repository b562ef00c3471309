import {screen, waitFor} from '@testing-library/react-native';

import {MEGABYTE} from '@shared/constants/limits.config';
import {buildErrorResponse, stubApi} from '@testing/apiServer';
import {buildPage} from '@testing/builders';
import {emitEvent} from '@testing/FakeWebSocket';
import {setNetworkConnected} from '@testing/runtime';

import {
  buildApplication,
  buildPitch,
  findButton,
  renderPitchScreen,
  stubPitchOptions,
} from './pitchScreen';

it('generates from the prefilled logo and website', async () => {
  const requests = stubApi('POST /pitches', buildPitch({state: 'queued', playback: null}));
  const {user} = await renderPitchScreen();

  await user.press(await findButton('Generate'));

  await waitFor(() => expect(requests).toHaveLength(1));
  expect(requests[0].body).toEqual({
    applicationId: 'application-alder',
    website: 'https://acme.example',
    logoUploadId: null,
  });
});

it('points to a missing logo from beside Generate', async () => {
  const {user} = await renderPitchScreen({applications: [buildApplication({logoUrl: null})]});

  await user.press(await findButton('Generate'));

  expect(await screen.findByText('Choose a logo above to continue.')).toBeOnTheScreen();
});

it('prefills a website that is added to the application meanwhile', async () => {
  await renderPitchScreen({applications: [buildApplication({website: null})]});
  await findButton('Generate');
  stubPitchOptions();

  await emitEvent({type: 'founder.application.updated', applicationId: 'application-alder'});

  expect(await screen.findByDisplayValue('https://acme.example')).toBeOnTheScreen();
});

it('keeps a typed website when the application changes', async () => {
  const {user} = await renderPitchScreen({applications: [buildApplication({website: null})]});
  await user.paste(await screen.findByLabelText('Website'), 'typed.example');
  stubPitchOptions({applications: [buildApplication({name: 'Renamed'})]});

  await emitEvent({type: 'founder.application.updated', applicationId: 'application-alder'});

  await screen.findByText(/Renamed/);
  expect(screen.getByLabelText('Website')).toHaveDisplayValue('typed.example');
});

it('names the topics that the application lacks', async () => {
  await renderPitchScreen({applications: [buildApplication({missingTopics: ['team', 'ask']})]});

  expect(await screen.findByText(/has nothing on: team, the ask/)).toBeOnTheScreen();
});

it('says why the company name cannot be shown', async () => {
  await renderPitchScreen({applications: [buildApplication({undrawableTopics: ['name']})]});

  expect(await screen.findByText(/only Latin.*web address is shown instead/)).toBeOnTheScreen();
});

it('spends no attempt when the warning about left-out text is cancelled', async () => {
  const requests = stubApi('POST /pitches', buildPitch());
  const {user} = await renderPitchScreen({
    applications: [buildApplication({undrawableTopics: ['name']})],
  });
  await user.press(await findButton('Generate'));

  await user.press(await findButton('Cancel'));

  await waitFor(() => expect(screen.getByRole('button', {name: 'Generate'})).not.toBeBusy());
  expect(requests).toEqual([]);
});

it('promises no free video without an application', async () => {
  await renderPitchScreen({applications: []});

  await screen.findByText('No application to pitch yet');
  expect(screen.queryByText('First one is free')).toBeNull();
});

it('disables Generate without consent', async () => {
  await renderPitchScreen({aiConsent: false});

  expect(await findButton('Generate')).toBeDisabled();
});

it('disables Generate offline', async () => {
  await renderPitchScreen();
  await findButton('Generate');

  await setNetworkConnected(false);

  expect(await findButton('Generate')).toBeDisabled();
});

it.each([
  {contentType: 'image/gif', sizeBytes: 100},
  {contentType: 'image/png', sizeBytes: 5 * MEGABYTE + 1},
])('refuses the logo %j', async file => {
  const {user, platform} = await renderPitchScreen();
  platform.pickers.pickImage.mockResolvedValue({uri: 'file:///logo', name: 'logo', ...file});

  await user.press(await findButton(/Change logo/));

  expect(await screen.findByText('Choose a PNG or JPG of 5 MB or less.')).toBeOnTheScreen();
});

it('refuses an http website', async () => {
  const {user} = await renderPitchScreen({
    applications: [buildApplication({website: 'http://acme.example'})],
  });

  await user.press(await findButton('Generate'));

  expect(await screen.findByText(/Enter an https address/)).toBeOnTheScreen();
});

it('shows why the server refused the logo', async () => {
  stubApi(
    'POST /pitches',
    buildErrorResponse(422, 'validation_failed', {fields: {logo: 'Not an image.'}}),
  );
  const {user} = await renderPitchScreen();

  await user.press(await findButton('Generate'));

  expect(await screen.findByText('Not an image.')).toBeOnTheScreen();
});

it('offers the form again with the reason after a failure', async () => {
  await renderPitchScreen({
    pitches: [buildPitch({state: 'failed', error: 'interrupted', playback: null})],
  });

  expect(await findButton('Generate')).toBeEnabled();
  expect(screen.getByText(/interrupted.*not counted/)).toBeOnTheScreen();
});

it('follows the steps of the job', async () => {
  const queuedPitch = buildPitch({state: 'queued', playback: null});
  await renderPitchScreen({pitches: [queuedPitch]});
  await screen.findByText('Queued');
  stubApi(
    'GET /pitches',
    buildPage([{...queuedPitch, state: 'generating', step: 'render', renderProgress: 0.4}]),
  );

  await emitEvent({type: 'pitch.state', pitchId: queuedPitch.id, state: 'generating'});

  expect(await screen.findByText('40%')).toBeOnTheScreen();
  expect(screen.getByLabelText('Rendering the scenes')).toBeBusy();
});
