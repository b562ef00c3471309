import {parseISO} from 'date-fns/parseISO';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {Recurrence} from '@core/api/generated';
import {ListRow} from '@shared/components';
import {DateTimeField} from '@shared/components/DateTimeField';
import {formatShortDate} from '@shared/utils/dates';
import {formatDayKey} from '@shared/utils/days';

import type {MeetingFormState} from '../hooks/useMeetingForm';
import {getLatestUntilDate, validateRecurrence} from '../services/meetingValidation';

interface UntilDateRowProps {
  form: MeetingFormState;
  recurrence: Recurrence;
}

export function UntilDateRow({form, recurrence}: UntilDateRowProps): ReactElement {
  const {t} = useTranslation('calendar');
  const {startAt} = form.values;
  const untilDay = parseISO(recurrence.untilDate);
  // An unchanged rule is not sent, so a single occurrence may move past its end.
  const error = validateRecurrence(form.edits.recurrence, startAt);

  function selectDay(day: Date): void {
    form.editFields({recurrence: {...recurrence, untilDate: formatDayKey(day)}});
  }

  return (
    <DateTimeField
      mode="date"
      title={t('repeat.until')}
      value={untilDay}
      minimumDate={new Date(startAt)}
      maximumDate={getLatestUntilDate(startAt)}
      onConfirm={selectDay}>
      {openPicker => (
        <ListRow
          icon="calendar-check"
          title={t('repeat.until')}
          subtitle={error}
          value={formatShortDate(untilDay)}
          isDestructive={error !== undefined}
          onPress={openPicker}
        />
      )}
    </DateTimeField>
  );
}
