import {fireEvent, screen, waitFor} from '@testing-library/react-native';

import {buildErrorResponse, stubApi} from '@testing/apiServer';
import {
  APPLICATION_ID,
  buildComment,
  renderApplication,
  stubActivity,
} from '@testing/applicationDetails';
import {buildCard, buildUser, COLLEAGUE} from '@testing/builders';
import {emitEvent} from '@testing/FakeWebSocket';
import {setNetworkConnected} from '@testing/runtime';

async function pressButton(user, name) {
  await user.press(await screen.findByRole('button', {name}));
}

describe('comments', () => {
  async function typeComment(text) {
    const app = await renderApplication({section: 'activity', activity: [buildComment()]});
    await screen.findByText(COLLEAGUE.name);
    fireEvent.changeText(screen.getByLabelText(/Comment, or @/), text);
    return app;
  }

  it('marks a comment written offline as waiting', async () => {
    const {user} = await typeComment('Call them');
    await setNetworkConnected(false);

    await pressButton(user, 'Send comment');

    expect(await screen.findByText('Waiting to send')).toBeOnTheScreen();
  });

  it('keeps a comment in the list once the server confirms it', async () => {
    stubApi('POST /comments', ({body}) => buildComment(body));
    const {store, user} = await typeComment('Call them');

    await pressButton(user, 'Send comment');

    await waitFor(() => expect(store.getState().queue.operations).toEqual([]));
    expect(screen.getByText('Call them')).toBeOnTheScreen();
  });

  it('returns the text of a refused comment to the input', async () => {
    stubApi('POST /comments', buildErrorResponse(409, 'conflict'));
    const {user} = await typeComment('Call them');

    await pressButton(user, 'Send comment');

    await screen.findByText(/Someone else changed this first/);
    expect(screen.getByDisplayValue('Call them')).toBeOnTheScreen();
  });

  it('names the limit for a comment that is too long', async () => {
    await typeComment('x'.repeat(10_001));

    expect(screen.getByText(/Use at most 10,?000 characters/)).toBeOnTheScreen();
  });

  it('completes a mention from a surname', async () => {
    const {user} = await typeComment('Ask @we');

    await pressButton(user, 'Mention Colin West');

    expect(screen.getByDisplayValue('Ask @Colin West')).toBeOnTheScreen();
  });

  it("shows a colleague's comment when the application changes", async () => {
    await typeComment('');
    stubActivity([buildComment({text: 'References check out'})]);

    await emitEvent({type: 'application.updated', application: buildCard({id: APPLICATION_ID})});

    expect(await screen.findByText('References check out')).toBeOnTheScreen();
  });

  it("offers no actions on a colleague's comment", async () => {
    await typeComment('');

    expect(screen.queryByLabelText('Comment actions')).not.toBeOnTheScreen();
  });

  it('treats a 404 on deletion as deleted', async () => {
    stubApi('DELETE /comments/:id', buildErrorResponse(404, 'not_found'));
    const activity = [buildComment({authorId: buildUser().id})];
    const {user, store} = await renderApplication({section: 'activity', activity});
    await pressButton(user, 'Comment actions');
    await pressButton(user, 'Delete comment');

    await pressButton(user, 'Delete');

    await waitFor(() => expect(store.getState().queue.operations).toEqual([]));
    expect(screen.queryByText('Worth a call')).not.toBeOnTheScreen();
  });
});

describe('recording summary', () => {
  const RECORDING = {
    kind: 'recording',
    id: 'recording-1',
    actorId: COLLEAGUE.id,
    title: 'Intro call',
    isDraft: false,
    createdAt: new Date().toISOString(),
    summary: {
      isModelWritten: false,
      keyPoints: [1, 2, 3, 4].map(number => ({text: `Point ${number}`})),
    },
  };

  it('shows the first three key points', async () => {
    await renderApplication({section: 'activity', activity: [RECORDING]});

    expect(await screen.findAllByText(/^Point \d$/)).toHaveLength(3);
  });

  it('opens its recording', async () => {
    const requests = stubApi('GET /recordings/:id', buildErrorResponse(404, 'not_found'));
    const {user} = await renderApplication({section: 'activity', activity: [RECORDING]});

    await user.press(await screen.findByText('Intro call'));

    await waitFor(() => expect(requests.at(-1).params.id).toBe(RECORDING.id));
  });
});

describe('documents', () => {
  const FILE = {id: 'file-1', name: 'Shares.pdf', contentType: 'application/pdf', sizeBytes: 900};

  function buildRequest(overrides) {
    return {
      id: 'request-1',
      applicationId: APPLICATION_ID,
      name: 'Cap table',
      note: null,
      dueDate: null,
      kind: 'cap_table',
      status: 'uploaded',
      reviewNote: null,
      file: {...FILE, url: '/media/file-1'},
      requestedBy: COLLEAGUE.id,
      createdAt: new Date().toISOString(),
      ...overrides,
    };
  }

  async function attachFile(file) {
    const {user, platform} = await renderApplication({section: 'documents'});
    platform.pickers.pickDocument.mockResolvedValue({...file, uri: 'file:///shares.pdf'});
    await pressButton(user, 'Attach file');
    await pressButton(user, 'Cap table');
    return user;
  }

  it('refuses a file past the limit before any transfer', async () => {
    const uploads = stubApi('POST /uploads');

    await attachFile({...FILE, sizeBytes: 101 * 1024 * 1024});

    expect(await screen.findByText('Choose a file of 100 MB or less.')).toBeOnTheScreen();
    expect(uploads).toEqual([]);
  });

  it('shows how much of a file the server has received', async () => {
    stubApi('POST /uploads', {uploadUrl: '/uploads/1', offset: FILE.sizeBytes / 2});
    stubApi('POST /uploads/1', () => new Promise(() => {}));

    await attachFile(FILE);

    expect(
      await screen.findByRole('progressbar', {name: 'Uploading Shares.pdf', value: {now: 50}}),
    ).toBeOnTheScreen();
  });

  it('attaches an uploaded file as the chosen kind', async () => {
    stubApi('POST /uploads', {uploadUrl: '/uploads/1', offset: FILE.sizeBytes});
    const attachments = stubApi('POST /applications/:id/documents');

    await attachFile(FILE);

    await screen.findByText('Shares.pdf was uploaded.');
    expect(attachments[0].body.kind).toBe('cap_table');
  });

  it('discards a cancelled upload on the server', async () => {
    stubApi('POST /uploads', () => new Promise(() => {}));
    const cancellations = stubApi('DELETE /uploads/:id');
    const user = await attachFile(FILE);

    await pressButton(user, 'Cancel upload');

    await waitFor(() => expect(cancellations).toHaveLength(1));
  });

  it('opens an uploaded file in the system viewer', async () => {
    const {user, platform} = await renderApplication({
      section: 'documents',
      requests: [buildRequest()],
    });

    await user.press(await screen.findByText('Shares.pdf'));

    expect(platform.sharing.openFile).toHaveBeenCalledWith(
      expect.objectContaining({url: 'http://api.test/media/file-1'}),
    );
  });

  it('marks a request past its due date as overdue', async () => {
    const request = buildRequest({status: 'requested', file: null, dueDate: '2020-01-01'});

    await renderApplication({section: 'documents', requests: [request]});

    expect(await screen.findByText('Overdue')).toBeOnTheScreen();
  });

  it('keeps the note when the Ask again sheet is closed', async () => {
    const {user} = await renderApplication({section: 'documents', requests: [buildRequest()]});
    await pressButton(user, 'Ask again');
    await user.paste(screen.getByLabelText('What should change?'), 'Add the options');
    await pressButton(user, 'Close');

    await pressButton(user, 'Ask again');

    expect(screen.getByDisplayValue('Add the options')).toBeOnTheScreen();
  });

  it('sends the chosen name and the local due date', async () => {
    const requests = stubApi('POST /document-requests', buildRequest());
    const {user} = await renderApplication({section: 'documents'});
    await pressButton(user, 'Request document');
    await pressButton(user, 'Cap table');
    await pressButton(user, 'Choose a date');
    fireEvent.changeText(screen.getByLabelText('Pick a date'), '2027-03-01T23:30');

    await pressButton(user, 'Send request');

    await screen.findByText('Request sent to the founders.');
    expect(requests[0].body).toMatchObject({name: 'Cap table', note: null, dueDate: '2027-03-01'});
  });
});
