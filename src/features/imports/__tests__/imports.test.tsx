import {screen, waitFor} from '@testing-library/react-native';

import {API_URL, stubApi} from '@testing/apiServer';
import {buildUser} from '@testing/builders';
import {renderApp} from '@testing/renderApp';

const DETAIL = {
  id: 'import-1',
  createdAt: '2027-01-08T10:00:00Z',
  fileName: 'Deals.csv',
  sheetName: null,
  encoding: null,
  state: 'analyzed',
  failure: null,
  preview: null,
  rowCount: 2000,
  processedCount: 0,
  createdCount: 0,
  duplicateCount: 0,
  skippedCount: 0,
  problemRowCount: 0,
  removedCount: 0,
};
const NAME_COLUMN = {label: 'Name', field: 'name'};
const AMBIGUOUS_COLUMN = {label: 'Ask', field: 'ask_amount', ambiguousNumber: '1.250'};
const ENCODING_CHOICES = [
  {encoding: 'windows-1252', examples: ['Èapek']},
  {encoding: 'windows-1250', examples: ['Čapek']},
];

function renderImport(changes) {
  stubApi('GET /imports/:id', {...DETAIL, ...changes});
  return renderApp({path: `imports/${DETAIL.id}`, profile: buildUser({role: 'director'})});
}

async function renderReview(columns, encodingChoices = []) {
  stubApi('GET /imports/:id/mapping', {
    analysis: {
      sheetNames: [],
      encodingChoices,
      columns: columns.map(column => ({examples: [], values: [], ...column})),
    },
    options: {
      columns: columns.map(({field}) => ({field, dateOrder: null, decimalMark: null})),
      stageByValue: {},
      leadByValue: {},
      defaultCurrency: 'USD',
      defaultStage: 'new',
    },
  });
  const requests = stubApi('POST /imports/:id/preview', {...DETAIL, state: 'previewing'});
  const {user} = await renderImport();
  await screen.findByText(/Step 1 of 3/);

  async function submitOptions() {
    await user.press(screen.getByRole('button', {name: 'Preview'}));
    await screen.findByText('Checking every row');
    return requests[0].body;
  }

  return {user, submitOptions};
}

async function requestExport(status) {
  stubApi('GET /imports', {items: [], nextCursor: null});
  stubApi('POST /exports', {id: 'export-1', state: 'pending', file: null});
  stubApi('GET /exports/:id', {id: 'export-1', file: null, ...status});
  const app = await renderApp({path: 'imports', profile: buildUser({role: 'director'})});
  await app.user.press(await screen.findByRole('button', {name: /CSV file/}));
  return app;
}

it('does not continue without a name column', async () => {
  await renderReview([{label: 'Venture', field: 'extra'}]);

  expect(screen.getByRole('button', {name: 'Continue'})).toBeDisabled();
});

it('does not continue while the encoding is ambiguous', async () => {
  await renderReview([NAME_COLUMN], ENCODING_CHOICES);

  expect(screen.queryByRole('button', {name: 'Continue'})).toBeNull();
});

it('reads the file again in the encoding of the chosen spelling', async () => {
  const {user} = await renderReview([NAME_COLUMN], ENCODING_CHOICES);
  const requests = stubApi('PUT /imports/:id/encoding', {...DETAIL, state: 'analyzing'});

  await user.press(screen.getByRole('radio', {name: /Čapek/}));

  await screen.findByText('Reading your file');
  expect(requests[0].body).toEqual({encoding: 'windows-1250'});
});

it('moves a field from its previous column to the chosen one', async () => {
  const {user, submitOptions} = await renderReview([
    NAME_COLUMN,
    {label: 'Venture', field: 'extra'},
  ]);

  await user.press(screen.getByRole('button', {name: 'Venture: Extra field'}));
  await user.press(await screen.findByText('Now “Name”'));
  await user.press(screen.getByRole('button', {name: 'Continue'}));

  expect((await submitOptions()).columns).toMatchObject([{field: 'extra'}, {field: 'name'}]);
});

it('does not preview while a question is unanswered', async () => {
  const {user} = await renderReview([NAME_COLUMN, AMBIGUOUS_COLUMN]);

  await user.press(screen.getByRole('button', {name: 'Continue'}));

  expect(await screen.findByRole('button', {name: 'Preview'})).toBeDisabled();
});

it('sends a decimal comma when the point separates thousands', async () => {
  const {user, submitOptions} = await renderReview([NAME_COLUMN, AMBIGUOUS_COLUMN]);
  await user.press(screen.getByRole('button', {name: 'Continue'}));

  await user.press(screen.getByRole('radio', {name: /1250/}));

  expect((await submitOptions()).columns[1].decimalMark).toBe(',');
});

it('shows the report when a running import finishes', async () => {
  stubApi('GET /imports/:id/rows', {items: [], nextCursor: null});
  await renderImport({state: 'importing', processedCount: 1500});
  await screen.findByText('1,500 of 2,000 rows');

  stubApi('GET /imports/:id', {...DETAIL, state: 'imported', createdCount: 2000});

  expect(await screen.findByText('2,000 deals added')).toBeOnTheScreen();
});

it('names the limit that a file exceeds', async () => {
  const failure = {code: 'spreadsheet_too_many_rows', details: {limit: '50,000'}};

  await renderImport({state: 'failed', failure});

  expect(await screen.findByText(/more than 50,000 rows/)).toBeOnTheScreen();
});

it('offers a finished export in the share sheet', async () => {
  const file = {url: '/media/export', name: 'deals.csv', contentType: 'text/csv'};

  const {platform} = await requestExport({state: 'ready', file});

  await waitFor(() => expect(screen.getByRole('button', {name: /CSV file/})).toBeEnabled());
  expect(platform.sharing.shareFile.mock.calls).toEqual([[{...file, url: API_URL + file.url}]]);
});

it('reports a failed export', async () => {
  await requestExport({state: 'failed'});

  expect(await screen.findByText(/export could not be prepared/)).toBeOnTheScreen();
});
