import {api, type RealtimeEvent, type RecordingProgressEvent} from '../../api/generated';
import {updateRecordingLists} from '../../audio/recordingsApi';
import type {AppDispatch, AppStore} from '../../store/types';

function applyProgress(event: RecordingProgressEvent, dispatch: AppDispatch): void {
  const {recordingId, meetingId, progress} = event;
  dispatch(
    api.util.updateQueryData('getRecording', {recordingId}, recording => ({
      ...recording,
      progress,
    })),
  );
  updateRecordingLists(dispatch, meetingId, pages => {
    const item = pages.flatMap(page => page.items).find(({id}) => id === recordingId);
    if (item) {
      item.progress = progress;
    }
  });
}

export function handleRecordingEvent(event: RealtimeEvent, {dispatch}: AppStore): void {
  switch (event.type) {
    case 'recording.progress':
      applyProgress(event, dispatch);
      break;
    case 'meeting.state':
    case 'recording.deleted':
      dispatch(api.util.invalidateTags(['recordings', 'activity']));
      break;
  }
}
