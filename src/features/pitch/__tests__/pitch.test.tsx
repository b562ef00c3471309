import {screen, waitFor} from '@testing-library/react-native';

import {MEGABYTE} from '@shared/constants/limits.config';
import {buildErrorResponse, stubApi} from '@testing/apiServer';
import {buildFounder, buildPage} from '@testing/builders';
import {emitEvent} from '@testing/FakeWebSocket';
import {buildPlayback} from '@testing/pitchBuilders';
import {renderApp} from '@testing/renderApp';
import {setNetworkConnected} from '@testing/runtime';

const STARTUP_FIELDS = {
  startupId: 'startup-acme',
  name: 'Acme',
  askAmount: 750_000,
  currency: 'EUR',
};

function buildApplication(overrides = {}) {
  return {
    ...STARTUP_FIELDS,
    id: 'application-alder',
    fundName: 'Alder Ventures',
    fundLogoUrl: null,
    isPassed: false,
    website: 'https://acme.example',
    logoUrl: '/media/logo.png',
    missingTopics: [],
    undrawableTopics: [],
    nextAttempt: 'free',
    ...overrides,
  };
}

function buildPitch(overrides = {}) {
  return {
    ...STARTUP_FIELDS,
    id: 'pitch-1',
    applicationId: 'application-alder',
    attemptNo: 1,
    state: 'ready',
    step: null,
    renderProgress: 1,
    error: null,
    isWebsiteUsed: true,
    playback: buildPlayback(),
    publishedApplicationIds: [],
    ...overrides,
  };
}

function stubPitchOptions(options) {
  stubApi('GET /pitch-options', {
    applications: [buildApplication()],
    paidPitchUrl: null,
    supportEmail: null,
    ...options,
  });
}

function renderPitchScreen({pitches = [], aiConsent = true, ...options} = {}) {
  stubApi('GET /pitches', buildPage(pitches));
  stubPitchOptions(options);
  return renderApp({path: 'pitch', profile: buildFounder({aiConsent})});
}

function findButton(name) {
  return screen.findByRole('button', {name});
}

describe('form', () => {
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

  it('is offered again with the reason after a failure', async () => {
    await renderPitchScreen({
      pitches: [buildPitch({state: 'failed', error: 'interrupted', playback: null})],
    });

    expect(await findButton('Generate')).toBeEnabled();
    expect(screen.getByText(/interrupted.*not counted/)).toBeOnTheScreen();
  });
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

describe('preview', () => {
  const birchApplication = buildApplication({
    id: 'application-birch',
    fundName: 'Birch Capital',
    askAmount: 500_000,
  });
  const twoFunds = {pitches: [buildPitch()], applications: [buildApplication(), birchApplication]};
  const usedAttempt = {
    pitches: [buildPitch()],
    applications: [buildApplication({nextAttempt: 'payment_required'})],
  };

  it('says when the website could not be read', async () => {
    await renderPitchScreen({pitches: [buildPitch({isWebsiteUsed: false})]});

    expect(await screen.findByText(/from your application alone/)).toBeOnTheScreen();
  });

  it('warns about a fund that was asked for another amount', async () => {
    const {user} = await renderPitchScreen(twoFunds);

    await user.press(await findButton('Publish to funds'));

    expect(
      screen.getByText('The video asks for €750K, but you asked this fund for €500K.'),
    ).toBeOnTheScreen();
  });

  it('publishes to the checked funds only', async () => {
    const requests = stubApi('PUT /pitches/:id/publications', buildPitch());
    const {user} = await renderPitchScreen(twoFunds);
    await user.press(await findButton('Publish to funds'));

    await user.press(screen.getByRole('checkbox', {name: /Alder/, checked: true}));
    await user.press(screen.getByRole('checkbox', {name: /Birch/, checked: false}));
    await user.press(await findButton('Publish to 1 fund'));

    await screen.findByText('Your pitch is published');
    expect(requests[0].body).toEqual({applicationIds: ['application-birch']});
  });

  it('opens the payment page for a second attempt', async () => {
    const {user} = await renderPitchScreen({...usedAttempt, paidPitchUrl: 'https://pay.example'});

    await user.press(await findButton(/Generate again/));
    await user.press(await findButton('Continue to payment'));

    expect(await screen.findByLabelText('https://pay.example')).toBeOnTheScreen();
  });

  it('generates a new video once the payment has granted a credit', async () => {
    const {user} = await renderPitchScreen({...usedAttempt, paidPitchUrl: 'https://pay.example'});
    await user.press(await findButton(/Generate again/));
    await user.press(await findButton('Continue to payment'));
    const checkButton = await screen.findByRole('button', {
      name: 'Check the payment',
      disabled: false,
    });
    const queuedPitch = buildPitch({id: 'pitch-2', attemptNo: 2, state: 'queued', playback: null});
    stubPitchOptions({applications: [buildApplication({nextAttempt: 'credit'})]});
    stubApi('POST /pitches', queuedPitch);
    stubApi('GET /pitches', buildPage([queuedPitch, buildPitch()]));

    await user.press(checkButton);
    await user.press(await findButton('New video'));
    await user.press(await findButton('Generate'));

    expect(await screen.findByText('Queued')).toBeOnTheScreen();
  });

  it('unpublishes after confirmation', async () => {
    const {user} = await renderPitchScreen({
      pitches: [buildPitch({state: 'published', publishedApplicationIds: ['application-alder']})],
    });
    await user.press(await findButton('Unpublish'));
    stubApi('DELETE /pitches/pitch-1/publications', buildPitch());
    stubApi('GET /pitches', buildPage([buildPitch()]));

    await user.press(await findButton('Unpublish'));

    expect(await screen.findByText('Your pitch is unpublished')).toBeOnTheScreen();
    expect(await findButton('Publish to funds')).toBeOnTheScreen();
  });

  it('says whom to contact when there is no payment page', async () => {
    const {user} = await renderPitchScreen({...usedAttempt, supportEmail: 'help@dealwave.example'});

    await user.press(await findButton(/Generate again/));

    expect(screen.getByText(/write to help@dealwave.example/)).toBeOnTheScreen();
  });
});
