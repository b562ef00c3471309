import {addMonths} from 'date-fns/addMonths';
import {parseISO} from 'date-fns/parseISO';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {Frequency} from '@core/api/generated';
import {ListRow} from '@shared/components';
import {DateTimeField} from '@shared/components/DateTimeField';
import {formatShortDate} from '@shared/utils/dates';
import {formatDayKey} from '@shared/utils/days';

import type {MeetingFormState} from '../hooks/useMeetingForm';
import {describeFrequency} from '../services/meetingText';
import {getLatestUntilDate, validateRecurrence} from '../services/meetingValidation';
import {ChoiceRow} from './ChoiceRow';

const FREQUENCY_OPTIONS: (Frequency | null)[] = [null, 'weekly', 'biweekly', 'monthly'];
const DEFAULT_SERIES_MONTH_COUNT = 3;

interface RepeatRowsProps {
  form: MeetingFormState;
}

export function RepeatRows({form: {values, edits, editFields}}: RepeatRowsProps): ReactElement {
  const {t} = useTranslation('calendar');
  const {recurrence, startAt} = values;
  const error = validateRecurrence(edits.recurrence, startAt);

  function selectFrequency(frequency: Frequency | null): void {
    const untilDate =
      recurrence?.untilDate ?? formatDayKey(addMonths(startAt, DEFAULT_SERIES_MONTH_COUNT));
    editFields({recurrence: frequency && {frequency, untilDate}});
  }

  return (
    <>
      <ChoiceRow
        icon="repeat"
        title={t('repeat.title')}
        value={recurrence?.frequency ?? null}
        options={FREQUENCY_OPTIONS}
        formatOption={option => (option ? describeFrequency(option, startAt) : t('repeat.never'))}
        onSelect={selectFrequency}
      />
      {recurrence && (
        <DateTimeField
          mode="date"
          title={t('repeat.until')}
          value={parseISO(recurrence.untilDate)}
          minimumDate={new Date(startAt)}
          maximumDate={getLatestUntilDate(startAt)}
          onConfirm={day =>
            editFields({recurrence: {...recurrence, untilDate: formatDayKey(day)}})
          }>
          {openPicker => (
            <ListRow
              icon="calendar-check"
              title={t('repeat.until')}
              subtitle={error}
              value={formatShortDate(parseISO(recurrence.untilDate))}
              isDestructive={error !== undefined}
              onPress={openPicker}
            />
          )}
        </DateTimeField>
      )}
    </>
  );
}
