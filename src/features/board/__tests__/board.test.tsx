import {screen, waitFor, within} from '@testing-library/react-native';
import {setHours} from 'date-fns/setHours';
import {startOfTomorrow} from 'date-fns/startOfTomorrow';
import {subDays} from 'date-fns/subDays';
import {Dimensions} from 'react-native';

import {stubApi} from '@testing/apiServer';
import {buildCard, buildPage, buildUser} from '@testing/builders';
import {buildRankedCards, stubDealFlow} from '@testing/dealFlowServer';
import {dragHorizontally} from '@testing/gestures';
import {renderApp} from '@testing/renderApp';
import {setNetworkConnected} from '@testing/runtime';

import {getBoardLayout, getDropIndex, getEdgeScrollSpeed} from '../services/boardLayout';

const CARDS = buildRankedCards('Voltgrid', 'Ledgerly', 'Quillon');
const [VOLTGRID, LEDGERLY] = CARDS;

async function renderBoard(cards = CARDS) {
  const server = stubDealFlow(cards);
  const app = await renderApp({path: 'board'});
  await screen.findByText(cards[0].name);
  await screen.findByText(/^New \d/);
  await waitFor(() => expect(screen.queryAllByLabelText('Loading')).toHaveLength(0));
  return {...app, server};
}

function listColumnNames(stageName) {
  return within(screen.getByLabelText(`${stageName} column`))
    .queryAllByLabelText(/^Move /)
    .map(button => button.props.accessibilityLabel.replace('Move ', ''));
}

function dragToNextColumn(card) {
  const {columnWidth} = getBoardLayout(Dimensions.get('window').width);
  return dragHorizontally(`drag-${card.id}`, columnWidth);
}

describe('moving', () => {
  it('saves a drop on an empty column', async () => {
    const {server} = await renderBoard();

    await dragToNextColumn(LEDGERLY);

    expect(listColumnNames('In review')).toEqual(['Ledgerly']);
    await waitFor(() => expect(server.getCard(LEDGERLY).stage).toBe('in_review'));
  });

  it('keeps the order of the other cards', async () => {
    await renderBoard();

    await dragToNextColumn(LEDGERLY);

    expect(listColumnNames('New')).toEqual(['Voltgrid', 'Quillon']);
  });

  it("ignores a drop on the card's own column", async () => {
    await renderBoard();

    await dragHorizontally(`drag-${LEDGERLY.id}`, 50);

    expect(listColumnNames('New')).toEqual(['Voltgrid', 'Ledgerly', 'Quillon']);
  });

  it('undoes a drop', async () => {
    const {user} = await renderBoard([VOLTGRID]);
    await dragToNextColumn(VOLTGRID);

    await user.press(screen.getByText('Undo'));

    expect(listColumnNames('New')).toEqual(['Voltgrid']);
  });

  it('marks a drop made offline as waiting', async () => {
    await renderBoard();
    await setNetworkConnected(false);

    await dragToNextColumn(VOLTGRID);

    const column = within(screen.getByLabelText('In review column'));
    expect(column.getByText('Waiting to send')).toBeOnTheScreen();
  });

  it('applies a queued move although the score changed meanwhile', async () => {
    const {server} = await renderBoard();
    server.delayResponses('PATCH /applications/:id');
    await dragToNextColumn(VOLTGRID);
    await dragToNextColumn(LEDGERLY);

    await server.publishCard(server.updateCard(LEDGERLY, {scoreTotal: 41}));

    const column = within(screen.getByLabelText('In review column'));
    expect(column.getByLabelText('Score 41 of 100')).toBeOnTheScreen();
  });

  it('moves a card with the Move action', async () => {
    const {user} = await renderBoard();
    await user.press(screen.getByLabelText('Move Voltgrid'));

    await user.press(screen.getByRole('button', {name: 'Portfolio'}));

    expect(listColumnNames('Portfolio')).toEqual(['Voltgrid']);
  });

  it("shows a colleague's move", async () => {
    const {server} = await renderBoard();

    await server.publishCard(server.moveAsColleague(VOLTGRID, 'pipeline'));

    expect(listColumnNames('Pipeline')).toEqual(['Voltgrid']);
  });
});

it.each([
  ['dragged to the right edge', 150, 385, 1],
  ['dragged to the left edge', 150, 5, -1],
  ['dragged within the middle', 150, 300, 0],
  ['lifted near the left edge', 25, 24, 0],
])('sets the scroll direction for a card %s', (_description, startX, fingerX, expectedSign) => {
  expect(Math.sign(getEdgeScrollSpeed(startX, fingerX, getBoardLayout(390)))).toBe(expectedSign);
});

it.each([
  ['the finger is over the next column', 290, 345, 2],
  ["the card's centre is over the next column", 90, 300, 2],
  ["the card's centre is over the previous column", 290, 100, 0],
  ['neither has left its column', 90, 200, 1],
])('chooses the drop column when %s', (_description, gripX, fingerX, expectedIndex) => {
  const layout = getBoardLayout(390);

  expect(getDropIndex(1, {fingerX, gripX}, layout.columnWidth, layout)).toBe(expectedIndex);
});

describe('totals', () => {
  const MIXED_CURRENCY_CARDS = [
    buildCard({name: 'Voltgrid', askAmount: 500_000, currency: 'EUR'}),
    buildCard({name: 'Quillon', askAmount: 1_000_000, currency: 'USD'}),
  ];

  it("are converted to the user's currency", async () => {
    stubApi('GET /exchange-rates', {rates: {EUR: 1, USD: 1.2}, validUntil: '9999-01-01'});

    await renderBoard(MIXED_CURRENCY_CARDS);

    expect(await screen.findByText('$1.6M asked')).toBeOnTheScreen();
  });

  it('say what they leave out without a rate', async () => {
    await renderBoard(MIXED_CURRENCY_CARDS);

    expect(screen.getByText('Without €500K (no rate)')).toBeOnTheScreen();
  });

  it('follow a drop made offline', async () => {
    await renderBoard();
    await setNetworkConnected(false);

    await dragToNextColumn(VOLTGRID);

    expect(screen.getByText('In review 1')).toBeOnTheScreen();
    expect(screen.getByText('€750K asked')).toBeOnTheScreen();
  });
});

it.each([
  [{openRequestName: 'Cap table'}, 'Cap table requested'],
  [{lastActivityAt: subDays(Date.now(), 16).toISOString()}, 'No activity for 16 days'],
  [{latestChangeId: 'change-1'}, 'Moved today'],
])('shows the status of card %#', async (fields, expectedStatus) => {
  await renderBoard([buildCard(fields)]);

  expect(screen.getByText(expectedStatus)).toBeOnTheScreen();
});

it('shows the next meeting in place of another status', async () => {
  const startAt = setHours(startOfTomorrow(), 10).toISOString();
  const meeting = {id: 'meeting-1', applicationId: VOLTGRID.id, startAt, durationMin: 30};
  stubApi('GET /next-meetings', buildPage([meeting]));

  await renderBoard([{...VOLTGRID, openRequestName: 'Cap table'}]);

  expect(await screen.findByText('Tomorrow 10:00')).toBeOnTheScreen();
});

it("shows only the user's own cards under Mine", async () => {
  const {user} = await renderBoard([VOLTGRID, {...LEDGERLY, leadManagerId: buildUser().id}]);

  await user.press(screen.getByText('Mine'));

  await waitFor(() => expect(listColumnNames('New')).toEqual(['Ledgerly']));
});

it('counts every passed application under Mine, as the Passed screen lists them', async () => {
  const {user} = await renderBoard([VOLTGRID, buildCard({stage: 'passed'})]);

  await user.press(screen.getByText('Mine'));

  expect(await screen.findByText('New 0')).toBeOnTheScreen();
  expect(screen.getByText('Passed 1')).toBeOnTheScreen();
});

it('disables the thesis filter of a fund without a thesis', async () => {
  const {user} = await renderBoard();

  await user.press(screen.getByLabelText('Filter'));

  expect(await screen.findByText(/no thesis yet/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Fits thesis')).toBeDisabled();
});

it('shares its filters with the cards', async () => {
  const {user} = await renderBoard([VOLTGRID, {...LEDGERLY, scoreTotal: 40}]);
  await user.press(screen.getByLabelText('Filter'));
  await user.press(screen.getByText('75+'));
  await user.press(screen.getByText('Done'));

  await user.press(screen.getByRole('tab', {name: 'Discover'}));

  expect(await screen.findByText('1 new · 0 decided today')).toBeOnTheScreen();
});
