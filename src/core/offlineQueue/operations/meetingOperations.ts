import omit from 'lodash-es/omit';

import {i18n} from '@shared/i18n';

import {api} from '../../api/generated';
import {storeConfirmedChange} from '../../meetings/meetingCache';
import type {
  CancelMeetingPayload,
  CreateMeetingPayload,
  MeetingEdits,
  UpdateMeetingPayload,
} from '../../meetings/meetingChanges';
import type {OperationDefinition} from '../types';

/** The draft that keeps the text of a refused edit or, without `meetingId`, a refused meeting. */
export function buildMeetingDraftKey(meetingId = 'new'): string {
  return `meeting:${meetingId}`;
}

function joinTypedText({title, location, notes}: MeetingEdits): string {
  return [title, location, notes].filter(Boolean).join('\n');
}

const seriesRow: Pick<OperationDefinition<CreateMeetingPayload>, 'getRowKey' | 'staleTags'> = {
  getRowKey: ({meeting}) => `meeting:${meeting.seriesId ?? meeting.id}`,
  staleTags: ['meetings'],
};

const createMeeting: OperationDefinition<CreateMeetingPayload> = {
  ...seriesRow,
  hasDependents: true,
  async sendRequest(payload, dispatch) {
    const request = {meetingCreate: omit(payload.meeting, 'application')};
    const response = dispatch(api.endpoints.createMeeting.initiate(request, {track: false}));
    storeConfirmedChange(dispatch, {kind: 'createMeeting', payload}, await response.unwrap());
  },
  describeChange: ({meeting}) => i18n.t('changes.create', {ns: 'calendar', title: meeting.title}),
  getDraft: ({meeting}) => ({key: buildMeetingDraftKey(), text: joinTypedText(meeting)}),
};

const updateMeeting: OperationDefinition<UpdateMeetingPayload> = {
  ...seriesRow,
  async sendRequest(payload, dispatch) {
    const {meeting, changeId, scope, edits} = payload;
    const request = {
      meetingId: meeting.id,
      meetingUpdate: {...omit(edits, 'application'), changeId, scope, baseVersion: meeting.version},
    };
    const response = dispatch(api.endpoints.updateMeeting.initiate(request, {track: false}));
    storeConfirmedChange(dispatch, {kind: 'updateMeeting', payload}, await response.unwrap());
  },
  describeChange: ({meeting}) => i18n.t('changes.update', {ns: 'calendar', title: meeting.title}),
  getDraft: ({meeting, edits, isUnsent}) => ({
    key: buildMeetingDraftKey(isUnsent ? undefined : meeting.id),
    text: joinTypedText(edits),
  }),
};

const cancelMeeting: OperationDefinition<CancelMeetingPayload> = {
  ...seriesRow,
  async sendRequest(payload, dispatch) {
    const {meeting, changeId, scope} = payload;
    const request = {
      meetingId: meeting.id,
      meetingChangeRequest: {changeId, scope, baseVersion: meeting.version},
    };
    const response = dispatch(api.endpoints.cancelMeeting.initiate(request, {track: false}));
    storeConfirmedChange(dispatch, {kind: 'cancelMeeting', payload}, await response.unwrap());
  },
  describeChange: ({meeting}) => i18n.t('changes.cancel', {ns: 'calendar', title: meeting.title}),
};

export const MEETING_OPERATIONS = {createMeeting, updateMeeting, cancelMeeting};
