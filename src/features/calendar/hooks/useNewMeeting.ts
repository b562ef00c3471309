import {skipToken} from '@reduxjs/toolkit/query';
import {useState} from 'react';

import {
  useGetApplicationQuery,
  useSearchFreeTimesQuery,
  type MeetingItem,
} from '@core/api/generated';
import {selectIsOffline} from '@core/connection/connectionSlice';
import {useCurrentUser} from '@core/session/useCurrentUser';
import {useAppSelector} from '@core/store/hooks';
import {usePlatform} from '@shared/hooks/usePlatform';
import type {StackRoutes} from '@shared/types/routes';
import {createId} from '@shared/utils/ids';

import {DEFAULT_DURATION_MIN, DEFAULT_REMINDER_MIN} from '../calendar.config';
import {buildApplicationEdits, chooseStart, getEarliestStart} from '../services/meetingDefaults';
import {useDefaultAttendeeIds} from './useDefaultAttendeeIds';

/** The initial values of a new meeting; undefined while the application or free times load. */
export function useNewMeeting(params: StackRoutes['MeetingForm'] = {}): MeetingItem | undefined {
  const user = useCurrentUser();
  const {device} = usePlatform();
  const isOffline = useAppSelector(selectIsOffline);
  const [meeting, setMeeting] = useState<MeetingItem>();
  const [earliestStart] = useState(() => getEarliestStart(params));
  const {applicationId} = params;
  const application = useGetApplicationQuery(applicationId ? {applicationId} : skipToken);
  const card = application.currentData;
  const attendeeIds = useDefaultAttendeeIds(card);
  const freeTimes = useSearchFreeTimesQuery(
    {startAt: earliestStart.toISOString(), durationMin: DEFAULT_DURATION_MIN, attendeeIds},
    {skip: meeting !== undefined || application.isLoading || params.startAt !== undefined},
  );

  // The values are fixed once, so that a later refetch does not move the time in an open form.
  if (!meeting && (isOffline || !(application.isLoading || freeTimes.isFetching))) {
    setMeeting({
      id: createId(),
      version: 1,
      fundId: user.fundId ?? '',
      organizerId: user.id,
      title: '',
      startAt: chooseStart(params, earliestStart, freeTimes.currentData?.starts[0]).toISOString(),
      durationMin: DEFAULT_DURATION_MIN,
      timeZone: device.getTimeZone(),
      ...buildApplicationEdits(card ?? null, true),
      attendeeIds,
      location: '',
      notes: '',
      reminderMin: DEFAULT_REMINDER_MIN,
      seriesId: null,
      occurrenceIndex: 0,
      recurrence: null,
      isCancelled: false,
    });
  }
  return meeting;
}
