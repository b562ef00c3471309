import {screen, waitFor} from '@testing-library/react-native';
import {subDays} from 'date-fns/subDays';

import {buildErrorResponse, stubApi} from '@testing/apiServer';
import {buildCard, COLLEAGUE} from '@testing/builders';
import {stubDealFlow} from '@testing/dealFlowServer';
import {renderApp} from '@testing/renderApp';

const PASSED_CARD = buildCard({
  name: 'Voltgrid',
  stage: 'passed',
  stageChangedAt: subDays(Date.now(), 3).toISOString(),
  stageChangedById: COLLEAGUE.id,
  latestChangeId: 'change-1',
  contactName: 'Frida Holt',
  passNote: null,
});

async function renderPassed(card = PASSED_CARD) {
  const server = stubDealFlow([card]);
  const app = await renderApp({path: 'passed'});
  await screen.findByText(card.name);
  return {...app, server};
}

async function renderNoteForm() {
  const {user} = await renderPassed();
  await user.press(screen.getByText('Write a note'));
  return {user, noteInput: await screen.findByLabelText('Your note')};
}

async function searchFor(text, reply) {
  const requests = stubApi('GET /search', reply);
  const {user} = await renderApp({path: 'search'});
  await user.paste(await screen.findByLabelText('Search applications'), text);
  return {requests, user};
}

describe('Passed', () => {
  it('shows who passed, when and why', async () => {
    await renderPassed({...PASSED_CARD, passReason: 'too_early'});

    expect(await screen.findByText('Colin West · 3 days ago')).toBeOnTheScreen();
    expect(screen.getByText('Too early')).toBeOnTheScreen();
  });

  it('saves a reason that is added later', async () => {
    const {server, user} = await renderPassed();
    await user.press(screen.getByText('Add reason'));

    await user.press(screen.getByText('Market'));

    await waitFor(() => expect(server.getCard(PASSED_CARD).passReason).toBe('market'));
  });

  it('restores an application to the chosen stage', async () => {
    const {server, user} = await renderPassed();
    await user.press(screen.getByLabelText('Restore Voltgrid'));

    await user.press(screen.getByText('In review'));

    await waitFor(() => expect(server.getCard(PASSED_CARD).stage).toBe('in_review'));
  });

  it('offers no note for a private application', async () => {
    await renderPassed({...PASSED_CARD, isPrivate: true});

    expect(screen.queryByText('Write a note')).not.toBeOnTheScreen();
  });
});

describe('note to the founder', () => {
  it('starts from a template that names the founder, startup and sender', async () => {
    const {noteInput} = await renderNoteForm();

    expect(noteInput).toHaveDisplayValue(/Dear Frida Holt.*Voltgrid.*Mara Quinn/s);
  });

  it('sends the edited text', async () => {
    const sentCard = {...PASSED_CARD, version: 2, hasPassNote: true};
    const requests = stubApi('POST /applications/:id/pass-note', sentCard);
    const {user, noteInput} = await renderNoteForm();
    await user.paste(noteInput, 'Come back after your pilot.');

    await user.press(screen.getByText('Send note'));

    expect(await screen.findByText('Note sent')).toBeOnTheScreen();
    expect(requests[0].body).toEqual({text: 'Come back after your pilot.'});
  });

  it('keeps the text when sending fails', async () => {
    stubApi('POST /applications/:id/pass-note', buildErrorResponse(500, 'internal_error'));
    const {user, noteInput} = await renderNoteForm();
    await user.paste(noteInput, 'Come back after your pilot.');

    await user.press(screen.getByText('Send note'));

    expect(await screen.findByText(/Something went wrong/)).toBeOnTheScreen();
    expect(noteInput).toHaveDisplayValue('Come back after your pilot.');
  });
});

describe('Search', () => {
  it('lists a match with its stage', async () => {
    await searchFor('volt', {items: [PASSED_CARD], hasMore: false, isApproximate: false});

    expect(await screen.findByRole('button', {name: /Voltgrid/})).toHaveTextContent(/Passed/);
  });

  it('sends special characters unchanged', async () => {
    const {requests} = await searchFor(' 100% "R&D" ', {items: []});

    await waitFor(() => expect(requests[0]?.query).toEqual({text: '100% "R&D"'}));
  });

  it('says when nothing matches', async () => {
    await searchFor('xylophone', {items: [], hasMore: false, isApproximate: true});

    expect(await screen.findByText('No results')).toBeOnTheScreen();
  });

  it('adds a deal that is named after a search without results', async () => {
    const requests = stubApi('POST /deals', buildCard());
    const {user} = await searchFor('Xylo Labs', {items: [], hasMore: false, isApproximate: true});
    await user.press(await screen.findByRole('button', {name: 'Add a deal'}));

    await user.press(await screen.findByRole('button', {name: 'Add deal'}));

    await waitFor(() => expect(requests[0]?.body.facts.name).toBe('Xylo Labs'));
  });
});
