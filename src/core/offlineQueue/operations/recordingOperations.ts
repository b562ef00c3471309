import {i18n} from '@shared/i18n';

import {api, type RecordingCreate} from '../../api/generated';
import {cacheRecording, updateRecordingLists} from '../../audio/recordingsApi';
import type {OperationDefinition} from '../types';

const createRecording: OperationDefinition<RecordingCreate> = {
  getRowKey: ({id}) => `recording:${id}`,
  staleTags: ['recordings'],
  async sendRequest(recordingCreate, dispatch) {
    const recording = await dispatch(
      api.endpoints.createRecording.initiate({recordingCreate}, {track: false}),
    ).unwrap();
    cacheRecording(dispatch, recording);
    updateRecordingLists(dispatch, recording.meetingId, ([page]) => page?.items.push(recording));
  },
  describeChange: ({title}) =>
    i18n.t('meetings:describeSave', {title: title ?? i18n.t('meetings:untitled')}),
};

export const RECORDING_OPERATIONS = {createRecording};
