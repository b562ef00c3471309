import {screen, waitFor} from '@testing-library/react-native';

import {stubApi} from '@testing/apiServer';
import {renderApplication} from '@testing/applicationDetails';
import {buildUser} from '@testing/builders';
import {emitEvent} from '@testing/FakeWebSocket';
import {setNetworkConnected} from '@testing/runtime';

const IDLE_STATUS = {isAvailable: true, isPending: false, errorCode: null};
const PENDING_STATUS = {...IDLE_STATUS, isPending: true};

function stubStatus(status) {
  return stubApi('GET /applications/:id/ai-summary', status);
}

function renderSummary(status, {aiConsent = true} = {}) {
  stubStatus(status);
  return renderApplication({profile: buildUser({aiConsent})});
}

function findWriteButton() {
  return screen.findByRole('button', {name: 'Write an AI summary'});
}

describe('AI summary button', () => {
  it('shows that the requested summary is being written', async () => {
    const requests = stubApi('POST /applications/:id/ai-summary', PENDING_STATUS);
    const {user} = await renderSummary(IDLE_STATUS);
    const button = await findWriteButton();
    stubStatus(PENDING_STATUS);

    await user.press(button);

    await waitFor(() => expect(requests).toHaveLength(1));
    expect(await screen.findByRole('button', {name: 'Writing the summary…'})).toBeDisabled();
  });

  it('requests nothing when the user declines consent', async () => {
    const requests = stubApi('POST /applications/:id/ai-summary', PENDING_STATUS);
    const {user} = await renderSummary(IDLE_STATUS, {aiConsent: false});
    await user.press(await findWriteButton());

    await user.press(await screen.findByRole('button', {name: 'Decline'}));

    expect(await findWriteButton()).toBeEnabled();
    expect(requests).toEqual([]);
  });

  it('reports a failure of the model', async () => {
    await renderSummary(PENDING_STATUS);
    await screen.findByText('Writing the summary…');
    stubStatus({...IDLE_STATUS, errorCode: 'model_unavailable'});

    await emitEvent({type: 'summary.updated'});

    expect(await screen.findByText(/The AI model cannot be reached/)).toBeOnTheScreen();
  });

  it('is disabled offline', async () => {
    await renderSummary(IDLE_STATUS);
    const button = await findWriteButton();

    await setNetworkConnected(false);

    expect(button).toBeDisabled();
  });

  it('disappears when no model is available', async () => {
    await renderSummary(IDLE_STATUS);
    await findWriteButton();
    stubStatus({...IDLE_STATUS, isAvailable: false});

    await emitEvent({type: 'summary.updated'});

    await waitFor(() => expect(screen.queryByText('Write an AI summary')).toBeNull());
  });
});
