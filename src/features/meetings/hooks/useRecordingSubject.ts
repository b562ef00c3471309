import {skipToken} from '@reduxjs/toolkit/query';
import {useState} from 'react';
import uuid from 'react-native-uuid';

import {useGetMeetingQuery} from '@core/api/generated';
import {recorderSessionUpdated, type RecordingSubject} from '@core/audio/recorderSlice';
import {selectRecorderSession} from '@core/audio/selectors';
import {useAppDispatch, useAppSelector} from '@core/store/hooks';
import {LIMITS} from '@shared/constants/limits.config';
import type {StackRoutes} from '@shared/types/routes';

interface EditableSubject {
  subject: RecordingSubject;
  linkApplication: (applicationId: string | null) => void;
}

// A deep link can hold any text, and a malformed value would get the recording refused.
function parseId(text: string | undefined): string | null {
  return text && uuid.validate(text) ? text : null;
}

/** What the running recording is about or, before it starts, what the next one will be about. */
export function useRecordingSubject(params: StackRoutes['Recorder']): EditableSubject {
  const dispatch = useAppDispatch();
  const session = useAppSelector(selectRecorderSession);
  const [choice, setChoice] = useState<Pick<RecordingSubject, 'applicationId'>>();
  const meetingId = parseId(params?.meetingId);
  const {currentData: meeting} = useGetMeetingQuery(meetingId ? {meetingId} : skipToken);

  function linkApplication(applicationId: string | null): void {
    setChoice({applicationId});
    if (session) {
      dispatch(recorderSessionUpdated({id: session.id, applicationId}));
    }
  }

  const nextSubject = {
    title: meeting?.title ?? (params?.title?.trim().slice(0, LIMITS.nameLength) || null),
    meetingId,
    applicationId: parseId(params?.applicationId ?? meeting?.application?.id),
    ...choice,
  };
  return {subject: session ?? nextSubject, linkApplication};
}
