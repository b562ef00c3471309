import {act, screen, waitFor} from '@testing-library/react-native';

import {buildErrorResponse, stubApi} from '@testing/apiServer';
import {buildFounder, buildPage} from '@testing/builders';
import {emitEvent} from '@testing/FakeWebSocket';
import {
  buildFounderApplication,
  buildFounderDocument,
  buildFounderRequest,
  buildPlanStep,
  buildTypedFacts,
} from '@testing/founderBuilders';
import {renderApp} from '@testing/renderApp';

const DETAIL_PATH = 'applications/application-1';
const PICKED_FILE = {
  uri: 'file:///new.pdf',
  name: 'new.pdf',
  contentType: 'application/pdf',
  sizeBytes: 9,
};

function renderFounderApp(path, overrides) {
  const application = buildFounderApplication(overrides);
  stubApi('GET /founder/applications', buildPage([application]));
  stubApi('GET /founder/applications/:id', application);
  return renderApp({path, profile: buildFounder()});
}

function stubPickedFile(platform) {
  platform.pickers.pickDocument.mockResolvedValue(PICKED_FILE);
  stubApi('POST /uploads', ({body}) => ({
    ...body,
    uploadUrl: '/uploads/1',
    offset: body.sizeBytes,
  }));
}

describe('list', () => {
  it('shows what the next steps can add', async () => {
    await renderFounderApp('applications');

    expect(await screen.findByText('1 step can add 4 points')).toBeOnTheScreen();
  });

  it('opens a requested document from its notice', async () => {
    const {user} = await renderFounderApp('applications', {
      documentRequests: [buildFounderRequest()],
    });

    await user.press(await screen.findByText('Cap table requested'));

    expect(await screen.findByRole('button', {name: 'Upload Cap table'})).toBeOnTheScreen();
  });

  it('names the email to apply with when it is empty', async () => {
    stubApi('GET /founder/applications', buildPage([]));

    await renderApp({profile: buildFounder()});

    expect(await screen.findByText(/apply with frida@acme.example/)).toBeOnTheScreen();
  });
});

describe('application', () => {
  it('shows a new score when the server announces a change', async () => {
    await renderFounderApp(DETAIL_PATH);
    await screen.findByText('Why this score');
    stubApi('GET /founder/applications/:id', buildFounderApplication({scoreTotal: 74}));

    await emitEvent({type: 'founder.application.updated', applicationId: 'application-1'});

    expect(await screen.findByLabelText('Score 74 of 100')).toBeOnTheScreen();
  });

  it('announces no rise when a notification opens an application with a higher score', async () => {
    const {platform} = await renderFounderApp(DETAIL_PATH);
    await screen.findByText('Why this score');
    stubApi(
      'GET /founder/applications/application-2',
      buildFounderApplication({id: 'application-2', scoreTotal: 10}),
    );
    await act(async () =>
      platform.push.openMessage({id: 'notification-1', linkPath: 'applications/application-2'}),
    );
    await screen.findByLabelText('Score 10 of 100');

    await act(async () => platform.push.openMessage({id: 'notification-2', linkPath: DETAIL_PATH}));

    await waitFor(() => expect(screen.queryByLabelText('Score 10 of 100')).toBeNull());
    expect(screen.queryByText(/Your score rose/)).toBeNull();
  });

  it('shows the note of a fund that passed', async () => {
    await renderFounderApp(DETAIL_PATH, {stage: 'passed', isDecided: true, passNote: 'Good luck.'});

    expect(await screen.findByText('Good luck.')).toBeOnTheScreen();
  });

  it('keeps the deck when its replacement is cancelled', async () => {
    const {user, platform} = await renderFounderApp(DETAIL_PATH, {
      documents: [buildFounderDocument('deck.pdf', 'deck')],
    });
    stubPickedFile(platform);
    const uploads = stubApi('POST /uploads', {});
    await user.press(await screen.findByText('deck.pdf'));
    await user.press(screen.getByRole('button', {name: 'Replace'}));

    await user.press(await screen.findByRole('button', {name: 'Cancel'}));

    expect(uploads).toEqual([]);
  });
});

describe('improvement plan', () => {
  it('saves only the field that a step opened', async () => {
    const requests = stubApi('PATCH /founder/applications/:id', buildFounderApplication());
    const {user} = await renderFounderApp(DETAIL_PATH);
    await user.press(await screen.findByText('Link a product demo'));
    await user.paste(await screen.findByLabelText('Product demo'), 'acme.example/demo');

    await user.press(screen.getByRole('button', {name: 'Save'}));

    await waitFor(() => expect(requests[0].body).toEqual({facts: {demoUrl: 'acme.example/demo'}}));
  });

  it('uploads the kind of document that a step asks for', async () => {
    const requests = stubApi('POST /founder/applications/:id/documents');
    const step = buildPlanStep({
      text: 'Upload your cap table',
      field: null,
      documentKind: 'cap_table',
    });
    const {user, platform} = await renderFounderApp(DETAIL_PATH, {steps: [step]});
    stubPickedFile(platform);

    await user.press(await screen.findByText(step.text));

    await waitFor(() => expect(requests[0].body.kind).toBe('cap_table'));
  });

  it('unticks a step when saving the tick fails', async () => {
    stubApi('PUT /founder/applications/:id/steps/:stepId', buildErrorResponse(500, 'unknown'));
    const {user} = await renderFounderApp(DETAIL_PATH);

    await user.press(await screen.findByRole('checkbox'));

    await screen.findByText(/Something went wrong/);
    expect(screen.getByRole('checkbox')).not.toBeChecked();
  });

  it('shows the steps beyond the goal on request', async () => {
    const laterStep = buildPlanStep({id: 'logo', text: 'Add your logo', order: 1});
    const {user} = await renderFounderApp(DETAIL_PATH, {steps: [buildPlanStep(), laterStep]});

    await user.press(await screen.findByRole('button', {name: 'Show 1 more step'}));

    expect(screen.getByText('Add your logo')).toBeOnTheScreen();
  });
});

describe('editing while a co-founder saves another field', () => {
  const team = ['Frida', 'Tom'].map(name => ({name, role: '', experienceYears: ''}));

  async function editDuringRemoteChange() {
    const {user} = await renderFounderApp(`${DETAIL_PATH}/edit?field=team`, {
      facts: buildTypedFacts({team}),
    });
    await user.press(await screen.findByRole('button', {name: 'Remove Team member 2'}));
    await user.press(screen.getByRole('tab', {name: 'Story'}));
    await user.paste(screen.getByLabelText('Problem'), 'Idle batteries');
    await user.press(screen.getByRole('tab', {name: 'Company'}));
    stubApi(
      'GET /founder/applications/:id',
      buildFounderApplication({facts: buildTypedFacts({team, city: 'Oslo'})}),
    );
    await emitEvent({type: 'founder.application.updated', applicationId: 'application-1'});
    await screen.findByDisplayValue('Oslo');
    return user;
  }

  it('saves only its own changes', async () => {
    const requests = stubApi('PATCH /founder/applications/:id', buildFounderApplication());
    const user = await editDuringRemoteChange();

    await user.press(screen.getByRole('button', {name: 'Save'}));

    await screen.findByText('Changes saved');
    expect(requests[0].body.facts).toEqual({problem: 'Idle batteries', team: [team[0]]});
  });

  it('still asks before discarding them', async () => {
    const user = await editDuringRemoteChange();

    await user.press(screen.getByRole('button', {name: 'Close'}));

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('applying to another fund', () => {
  it('leaves out a document that another fund requested', async () => {
    const deck = buildFounderDocument('deck.pdf', 'deck');
    const capTable = buildFounderDocument('cap table.pdf', 'cap_table');
    stubApi('GET /founder/fund-by-link', {id: 'fund-birch', name: 'Birch Capital', logoUrl: null});
    const requests = stubApi('POST /founder/applications', buildFounderApplication());
    const {user} = await renderFounderApp('apply', {
      documents: [deck, capTable],
      documentRequests: [buildFounderRequest({status: 'uploaded', file: capTable.file})],
    });
    await user.paste(
      await screen.findByLabelText('The fund’s application link'),
      'api.test/apply/birch',
    );
    await screen.findByText('Birch Capital');
    await user.press(screen.getByRole('button', {name: 'Review your answers'}));

    await user.press(await screen.findByRole('button', {name: 'Send application'}));

    await waitFor(() => expect(requests[0].body.documentIds).toEqual([deck.id]));
  });

  it('starts from the passed application that it was opened from', async () => {
    const passedApplication = buildFounderApplication({stage: 'passed', isDecided: true});
    const newerApplication = buildFounderApplication({id: 'application-2', name: 'Nimbus'});
    stubApi('GET /founder/applications', buildPage([newerApplication, passedApplication]));
    stubApi('GET /founder/applications/:id', passedApplication);
    const {user} = await renderApp({path: DETAIL_PATH, profile: buildFounder()});

    await user.press(await screen.findByRole('button', {name: 'Apply to another fund'}));

    await screen.findByText('Start from');
    expect(screen.getByText('Acme')).toBeOnTheScreen();
  });

  it('explains a link that leads to no fund', async () => {
    const fields = {fundLink: 'No fund has this link.'};
    stubApi('GET /founder/fund-by-link', buildErrorResponse(422, 'validation_failed', {fields}));
    const {user} = await renderFounderApp('apply');

    await user.paste(await screen.findByLabelText('The fund’s application link'), 'birch');

    expect(await screen.findByText(fields.fundLink)).toBeOnTheScreen();
  });
});

describe('co-founders', () => {
  beforeEach(() => {
    const founders = [
      {email: 'frida@acme.example', name: 'Frida Holt', photoUrl: null, hasSignedIn: true},
      {email: 'tom@acme.example', name: 'Tom Berg', photoUrl: null, hasSignedIn: false},
    ];
    stubApi(
      'GET /founder/startups',
      buildPage([{id: 'startup-acme', name: 'Acme', fundNames: [], founders}]),
    );
  });

  it('invites by email', async () => {
    const requests = stubApi('POST /founder/startups/startup-acme/founders');
    const {user} = await renderFounderApp('co-founders');
    await user.press(await screen.findByRole('button', {name: 'Invite a co-founder'}));
    await user.paste(await screen.findByLabelText('Email'), 'ann@acme.example ');

    await user.press(screen.getByRole('button', {name: 'Send invitation'}));

    await waitFor(() => expect(requests[0].body).toEqual({email: 'ann@acme.example', name: null}));
  });

  it('removes after confirmation', async () => {
    const requests = stubApi('DELETE /founder/startups/startup-acme/founders');
    const {user} = await renderFounderApp('co-founders');
    await user.press(await screen.findByRole('button', {name: 'Remove Tom Berg'}));

    await user.press(screen.getByRole('button', {name: 'Remove'}));

    await waitFor(() => expect(requests[0].query).toEqual({email: 'tom@acme.example'}));
  });
});
