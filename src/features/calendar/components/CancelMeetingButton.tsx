import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {MeetingItem, SeriesScope} from '@core/api/generated';
import {useAppDispatch} from '@core/store/hooks';
import {useToast} from '@core/toasts/useToast';
import {Button, useConfirm} from '@shared/components';

import {useSeriesScope} from '../hooks/useSeriesScope';
import {cancelMeeting} from '../services/meetingThunks';
import {SeriesScopeSheet} from './SeriesScopeSheet';

interface CancelMeetingButtonProps {
  meeting: MeetingItem;
}

export function CancelMeetingButton({meeting}: CancelMeetingButtonProps): ReactElement {
  const {t} = useTranslation('calendar');
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const requestConfirmation = useConfirm();
  const {showToast} = useToast();
  const {requestScope, scopePrompt} = useSeriesScope();

  async function confirmCancellation(scope: SeriesScope): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t(`cancel.${scope}.title`),
      message: t('cancel.message'),
      confirmLabel: t(`cancel.${scope}.action`),
      cancelLabel: t('cancel.keep'),
      isDestructive: true,
    });
    if (isConfirmed) {
      dispatch(cancelMeeting(meeting, scope));
      showToast(t(`cancel.${scope}.done`));
      navigation.goBack();
    }
  }

  return (
    <>
      <Button
        variant="danger"
        icon="calendar-x"
        label={t('cancel.single.action')}
        onPress={() => requestScope(meeting, confirmCancellation)}
      />
      <SeriesScopeSheet {...scopePrompt} isDestructive title={t('cancel.single.action')} />
    </>
  );
}
