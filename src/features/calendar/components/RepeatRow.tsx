import {addMonths} from 'date-fns/addMonths';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {Frequency} from '@core/api/generated';
import {formatDayKey} from '@shared/utils/days';

import type {MeetingFormState} from '../hooks/useMeetingForm';
import {describeFrequency} from '../services/meetingText';
import {ChoiceRow} from './ChoiceRow';

const FREQUENCY_OPTIONS: (Frequency | null)[] = [null, 'weekly', 'biweekly', 'monthly'];
const DEFAULT_SERIES_MONTH_COUNT = 3;

interface RepeatRowProps {
  form: MeetingFormState;
}

export function RepeatRow({form: {values, editFields}}: RepeatRowProps): ReactElement {
  const {t} = useTranslation('calendar');
  const {recurrence, startAt} = values;

  function selectFrequency(frequency: Frequency | null): void {
    const untilDate =
      recurrence?.untilDate ?? formatDayKey(addMonths(startAt, DEFAULT_SERIES_MONTH_COUNT));
    editFields({recurrence: frequency && {frequency, untilDate}});
  }

  return (
    <ChoiceRow
      icon="repeat"
      title={t('repeat.title')}
      value={recurrence?.frequency ?? null}
      options={FREQUENCY_OPTIONS}
      formatOption={option => (option ? describeFrequency(option, startAt) : t('repeat.never'))}
      onSelect={selectFrequency}
    />
  );
}
