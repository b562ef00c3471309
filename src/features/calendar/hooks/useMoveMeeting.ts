import {useTranslation} from 'react-i18next';

import type {MeetingItem} from '@core/api/generated';
import {useAppDispatch} from '@core/store/hooks';
import {useToast} from '@core/toasts/useToast';
import {useConfirm} from '@shared/components';
import {useClockFormat} from '@shared/hooks/useClockFormat';

import {updateMeeting} from '../services/meetingThunks';
import {useSeriesScope, type SeriesScopePrompt} from './useSeriesScope';

interface MeetingMove {
  moveMeeting: (meeting: MeetingItem, startAt: string) => Promise<void>;
  scopePrompt: SeriesScopePrompt;
}

/** Saves a drag on the timeline, asking first when it would email founders. */
export function useMoveMeeting(): MeetingMove {
  const {t} = useTranslation('calendar');
  const dispatch = useAppDispatch();
  const requestConfirmation = useConfirm();
  const {showToast} = useToast();
  const formatClock = useClockFormat();
  const {requestScope, scopePrompt} = useSeriesScope();

  async function moveMeeting(meeting: MeetingItem, startAt: string): Promise<void> {
    const time = formatClock(startAt);
    const canMove =
      !meeting.invitesFounders ||
      (await requestConfirmation({
        title: t('move.title', {time}),
        message: t('move.foundersMessage'),
        confirmLabel: t('move.confirm'),
      }));
    if (canMove) {
      requestScope(meeting, scope => {
        dispatch(updateMeeting(meeting, {startAt}, scope));
        showToast(t('move.done', {time}));
      });
    }
  }

  return {moveMeeting, scopePrompt};
}
