import {useTranslation} from 'react-i18next';

import type {MeetingItem} from '@core/api/generated';
import {useAppDispatch} from '@core/store/hooks';
import {useToast} from '@core/toasts/useToast';
import {useConfirm} from '@shared/components';

import {updateMeeting} from '../services/meetingThunks';
import type {TimingEdit} from '../services/timelineDrag';
import {useTimeRangeFormat} from './useMeetingTimeFormat';
import {useSeriesScope, type SeriesScopePrompt} from './useSeriesScope';

interface TimelineEdit {
  saveTiming: (meeting: MeetingItem, edit: TimingEdit) => Promise<void>;
  scopePrompt: SeriesScopePrompt;
}

/** Saves a drag on the timeline, asking first when it would email founders. */
export function useTimelineEdit(): TimelineEdit {
  const {t} = useTranslation('calendar');
  const dispatch = useAppDispatch();
  const requestConfirmation = useConfirm();
  const {showToast} = useToast();
  const formatTimeRange = useTimeRangeFormat();
  const {requestScope, scopePrompt} = useSeriesScope();

  async function saveTiming(meeting: MeetingItem, edit: TimingEdit): Promise<void> {
    const time = formatTimeRange({...meeting, ...edit});
    const isConfirmed =
      !meeting.invitesFounders ||
      (await requestConfirmation({
        title: t('reschedule.title', {time}),
        message: t('reschedule.foundersMessage'),
        confirmLabel: t('reschedule.confirm'),
      }));
    if (isConfirmed) {
      requestScope(meeting, scope => {
        dispatch(updateMeeting(meeting, edit, scope));
        showToast(t('reschedule.done', {time}));
      });
    }
  }

  return {saveTiming, scopePrompt};
}
