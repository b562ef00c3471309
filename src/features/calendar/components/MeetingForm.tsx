import {useNavigation} from '@react-navigation/native';
import isEmpty from 'lodash-es/isEmpty';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {MeetingItem, SeriesScope} from '@core/api/generated';
import {useAppDispatch} from '@core/store/hooks';
import {useToast} from '@core/toasts/useToast';
import {Button, Screen, ScrollContent, TextField, useConfirm} from '@shared/components';
import {useDiscardGuard} from '@shared/hooks/useDiscardGuard';

import {useMeetingForm} from '../hooks/useMeetingForm';
import {useMeetingTimeFormat} from '../hooks/useMeetingTimeFormat';
import {useSeriesScope} from '../hooks/useSeriesScope';
import {useTitleField} from '../hooks/useTitleField';
import {createMeeting, updateMeeting} from '../services/meetingThunks';
import {validateOptions} from '../services/meetingValidation';
import {ApplicationField} from './ApplicationField';
import {MeetingOptions} from './MeetingOptions';
import {SeriesScopeSheet} from './SeriesScopeSheet';
import {TimingCard} from './TimingCard';
import {UnsavedTextNotice} from './UnsavedTextNotice';

interface MeetingFormProps {
  meeting: MeetingItem;
  isNew: boolean;
}

export function MeetingForm({meeting, isNew}: MeetingFormProps): ReactElement {
  const {t} = useTranslation('calendar');
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const requestConfirmation = useConfirm();
  const {showToast} = useToast();
  const formatMeetingTime = useMeetingTimeFormat();
  const form = useMeetingForm(meeting, isNew);
  const {values, edits, initialMeeting} = form;
  const {titleFieldProps, checkTitle} = useTitleField(values.title);
  const [isSaved, setIsSaved] = useState(false);
  const markSaved = useDiscardGuard(!isEmpty(edits));
  const {requestScope, scopePrompt} = useSeriesScope();
  const invitesOthers =
    values.invitesFounders || values.attendeeIds.some(id => id !== values.organizerId);
  const scheduleLabel = t(invitesOthers ? 'form.scheduleAndInvite' : 'form.schedule');

  function saveMeeting(scope: SeriesScope): void {
    if (isNew) {
      dispatch(createMeeting(values));
      showToast(t('form.scheduled', {time: formatMeetingTime(values.startAt)}));
    } else {
      dispatch(updateMeeting(initialMeeting, edits, scope));
    }
    setIsSaved(true);
    markSaved();
    navigation.goBack();
  }

  async function confirmSeriesChange(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('repeat.changeTitle'),
      message: t('repeat.changeMessage'),
      confirmLabel: t('repeat.changeAction'),
    });
    if (isConfirmed) {
      saveMeeting('following');
    }
  }

  function submitForm(): void {
    if (!checkTitle()) {
      return;
    }
    const error = validateOptions(values, edits);
    if (error) {
      showToast(error, 'error');
    } else if (!isNew && isEmpty(edits)) {
      navigation.goBack();
    } else if (edits.recurrence === undefined) {
      requestScope(initialMeeting, saveMeeting);
    } else if (initialMeeting.seriesId) {
      confirmSeriesChange();
    } else {
      saveMeeting('following');
    }
  }

  return (
    <Screen
      header="close"
      title={t(isNew ? 'newMeeting' : 'form.editTitle')}
      footer={
        <Button
          label={isNew ? scheduleLabel : t('form.save')}
          disabled={isSaved}
          onPress={submitForm}
        />
      }>
      <ScrollContent>
        {isNew && (
          <UnsavedTextNotice
            isNew
            meeting={values}
            onChangeNotes={notes => form.editFields({notes})}
          />
        )}
        <TextField {...titleFieldProps} onChangeText={title => form.editFields({title})} />
        <ApplicationField form={form} />
        <TimingCard form={form} />
        <MeetingOptions form={form} />
      </ScrollContent>
      <SeriesScopeSheet {...scopePrompt} title={t('form.save')} />
    </Screen>
  );
}
