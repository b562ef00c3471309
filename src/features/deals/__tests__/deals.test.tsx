import {screen, waitFor} from '@testing-library/react-native';

import {buildErrorResponse, stubApi} from '@testing/apiServer';
import {buildCard, buildFund, buildPage, buildUser} from '@testing/builders';
import {buildTypedFacts} from '@testing/founderBuilders';
import {renderApp} from '@testing/renderApp';

const PRIVATE_DEAL = {
  facts: buildTypedFacts({country: 'DE', askAmount: '750,000'}),
  logoUrl: null,
  contactName: null,
  contactEmail: 'frida@acme.example',
  stage: 'new',
};

beforeEach(() => {
  stubApi('GET /fact-options', {
    sectors: ['Climate', 'Health'],
    countries: [{code: 'DE', name: 'Germany'}],
    currencies: [{code: 'USD', name: 'US Dollar'}],
  });
  stubApi('GET /deals/deal-1', PRIVATE_DEAL);
  stubApi('GET /deals/duplicates', buildPage([]));
});

async function enterDealName(name = 'Acme') {
  const app = await renderApp({path: 'deal-form'});
  await app.user.paste(await screen.findByLabelText('Company name'), name);
  return app;
}

function pressButton(user, name) {
  return user.press(screen.getByRole('button', {name}));
}

function stubFieldErrors(fields) {
  stubApi('POST /deals', buildErrorResponse(422, 'validation_failed', {fields}));
}

describe('deal form', () => {
  it('adds a deal in the currency of the fund from its name alone', async () => {
    const requests = stubApi('POST /deals', buildCard());
    const {user} = await enterDealName();

    await pressButton(user, 'Add deal');

    await screen.findByText('Acme added to New');
    expect(requests[0].body.facts).toEqual({name: 'Acme', currency: 'USD'});
  });

  it('opens the section that has an invalid field', async () => {
    stubFieldErrors({askAmount: 'Write it like 1.5M.'});
    const {user} = await enterDealName();

    await pressButton(user, 'Add deal');

    expect(await screen.findByText('Write it like 1.5M.')).toBeOnTheScreen();
  });

  it('saves again after an error in a section that was never opened', async () => {
    stubFieldErrors({website: 'Enter a web address.', askAmount: 'Write it like 1.5M.'});
    const {user} = await enterDealName();
    await pressButton(user, 'Add deal');
    await screen.findByText('Enter a web address.');
    stubApi('POST /deals', buildCard());

    await pressButton(user, 'Add deal');

    expect(await screen.findByText('Acme added to New')).toBeOnTheScreen();
  });

  it('keeps the remaining team member when an earlier one is removed', async () => {
    const requests = stubApi('POST /deals', buildCard());
    const {user} = await enterDealName();
    await user.press(screen.getByRole('tab', {name: 'Team'}));
    await pressButton(user, 'Add a team member');
    await pressButton(user, 'Add a team member');
    await user.paste(screen.getAllByLabelText('Name')[1], 'Tom Berg');

    await pressButton(user, 'Remove Team member 1');
    await pressButton(user, 'Add deal');

    await screen.findByText('Acme added to New');
    expect(requests[0].body.facts.team).toMatchObject([{name: 'Tom Berg'}]);
  });

  it('asks before adding a likely duplicate', async () => {
    stubApi('GET /deals/duplicates', buildPage([buildCard({name: 'Acme GmbH', stage: 'passed'})]));
    const {user} = await enterDealName();

    await pressButton(user, 'Add deal');

    expect(
      await screen.findByText('Acme GmbH is already in your deal flow, under Passed.'),
    ).toBeOnTheScreen();
  });

  it('asks before discarding typed text', async () => {
    const {user} = await enterDealName();

    await pressButton(user, 'Close');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('refuses a logo that is not a PNG or JPG', async () => {
    const {user, platform} = await enterDealName();
    platform.pickers.pickImage.mockResolvedValue({
      uri: 'file:///logo.gif',
      contentType: 'image/gif',
      sizeBytes: 9,
    });

    await user.press(screen.getByText('Add logo'));

    expect(await screen.findByText('Choose a PNG or JPG of 5 MB or less.')).toBeOnTheScreen();
  });

  it('explains why a deal with a founder cannot be edited', async () => {
    stubApi('GET /deals/deal-1', buildErrorResponse(403, 'founder_has_access'));

    await renderApp({path: 'deal-form/deal-1'});

    expect(await screen.findByText(/The founder already has access/)).toBeOnTheScreen();
  });
});

describe('invitation', () => {
  it.each(['Germany', '750,000 EUR', 'Submitted'])('previews %s', async text => {
    await renderApp({path: 'applications/deal-1/invite'});

    expect(await screen.findByText(text)).toBeOnTheScreen();
  });

  it('continues with the action that needed the founder', async () => {
    stubApi('POST /deals/deal-1/invitation', buildCard());
    const {user} = await renderApp({
      path: 'applications/deal-1/invite?nextRoute=DocumentRequestForm',
    });

    await user.press(await screen.findByRole('button', {name: 'Invite and continue'}));

    expect(await screen.findByRole('button', {name: 'Send request'})).toBeOnTheScreen();
  });
});

it('shares the link of the application form', async () => {
  const {user, platform} = await renderApp({path: 'form-link'});

  await user.press(await screen.findByRole('button', {name: 'Share link'}));

  expect(platform.sharing.shareText).toHaveBeenCalledWith('http://api.test/apply/alder');
});

it('saves the thesis with the cheque range as typed', async () => {
  const requests = stubApi('PUT /fund', buildFund([]));
  const {user} = await renderApp({path: 'fund-profile', profile: buildUser({role: 'director'})});
  await user.press(await screen.findByRole('button', {name: 'Climate'}));
  await user.paste(screen.getByLabelText('Largest cheque'), '1.5M');

  await pressButton(user, 'Save');

  await waitFor(() =>
    expect(requests[0].body).toMatchObject({sectors: ['Climate'], maxCheque: '1.5M'}),
  );
});

it('saves a typed sector whose input still has the focus', async () => {
  const requests = stubApi('PUT /fund', null);
  const {user} = await renderApp({path: 'fund-profile', profile: buildUser({role: 'director'})});
  await user.type(await screen.findByLabelText('Another sector'), 'Space', {skipBlur: true});

  await pressButton(user, 'Save');

  await waitFor(() => expect(requests[0].body.sectors).toEqual(['Space']));
});
