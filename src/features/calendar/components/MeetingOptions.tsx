import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {RowGroup, SwitchRow} from '@shared/components';

import {REMINDER_OPTIONS_MIN} from '../calendar.config';
import type {MeetingFormState} from '../hooks/useMeetingForm';
import {describeReminder} from '../services/meetingText';
import {AttendeesRow} from './AttendeesRow';
import {ChoiceRow} from './ChoiceRow';
import {RepeatRow} from './RepeatRow';
import {TextEntryRow} from './TextEntryRow';
import {UntilDateRow} from './UntilDateRow';

interface MeetingOptionsProps {
  form: MeetingFormState;
}

export function MeetingOptions({form}: MeetingOptionsProps): ReactElement {
  const {t} = useTranslation('calendar');
  const {values, card, editFields} = form;
  return (
    <RowGroup>
      <AttendeesRow
        attendeeIds={values.attendeeIds}
        onChange={attendeeIds => editFields({attendeeIds})}
      />
      {values.application && (
        <SwitchRow
          icon="send"
          title={t('form.inviteFounders')}
          subtitle={card?.isPrivate ? t('form.privateApplication') : undefined}
          disabled={card?.isPrivate}
          isOn={values.invitesFounders}
          onChange={invitesFounders => editFields({invitesFounders})}
        />
      )}
      <TextEntryRow
        field="location"
        text={values.location}
        onChange={location => editFields({location})}
      />
      <RepeatRow form={form} />
      {values.recurrence && <UntilDateRow form={form} recurrence={values.recurrence} />}
      <ChoiceRow
        icon="bell"
        title={t('reminder.title')}
        value={values.reminderMin}
        options={[null, ...REMINDER_OPTIONS_MIN]}
        formatOption={describeReminder}
        onSelect={reminderMin => editFields({reminderMin})}
      />
      <TextEntryRow field="notes" text={values.notes} onChange={notes => editFields({notes})} />
    </RowGroup>
  );
}
