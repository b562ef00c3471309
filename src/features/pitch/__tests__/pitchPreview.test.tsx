import {screen} from '@testing-library/react-native';

import {stubApi} from '@testing/apiServer';
import {buildPage} from '@testing/builders';

import {
  buildApplication,
  buildPitch,
  findButton,
  renderPitchScreen,
  stubPitchOptions,
} from './pitchScreen';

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
