import {waitFor} from '@testing-library/react-native';

import {buildMeetingDraftKey} from '@core/offlineQueue/operations/meetingOperations';
import {buildErrorResponse, stubApi} from '@testing/apiServer';
import {buildUser} from '@testing/builders';
import {buildMeeting} from '@testing/meetingBuilders';
import {setNetworkConnected, startRuntime} from '@testing/runtime';

import {createMeeting, updateMeeting} from '../services/meetingThunks';

it('offers the notes of a refused meeting back in the form for a new one', async () => {
  stubApi('POST /meetings', buildErrorResponse(404, 'not_found'));
  const meeting = buildMeeting();
  const {store} = await startRuntime();
  await setNetworkConnected(false);
  store.dispatch(createMeeting(meeting));
  store.dispatch(updateMeeting(meeting, {notes: 'Ask about churn'}, 'single'));

  await setNetworkConnected(true);

  await waitFor(() =>
    expect(store.getState().drafts.textsByUserId[buildUser().id]).toEqual({
      [buildMeetingDraftKey()]: 'Partner meeting\nAsk about churn',
    }),
  );
});
