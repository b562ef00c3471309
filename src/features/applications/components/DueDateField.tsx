import {addDays} from 'date-fns/addDays';
import {daysInWeek} from 'date-fns/constants';
import {format} from 'date-fns/format';
import {parseISO} from 'date-fns/parseISO';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Chip, FieldFrame} from '@shared/components';
import {DateTimeField} from '@shared/components/DateTimeField';
import {useTheme} from '@shared/hooks/useTheme';
import {formatDayKey} from '@shared/utils/days';

const MAX_DUE_DAYS = 365;

interface DueDateFieldProps {
  value: string | null;
  error?: string;
  onChange: (value: string | null) => void;
}

export function DueDateField({value, error, onChange}: DueDateFieldProps): ReactElement {
  const {t} = useTranslation('applications');
  const {tw} = useTheme();
  const today = new Date();
  const nextWeek = formatDayKey(addDays(today, daysInWeek));
  const isCustom = value !== null && value !== nextWeek;

  return (
    <FieldFrame label={t('requestForm.dueDate')} error={error}>
      <View style={tw`flex-row flex-wrap gap-2`}>
        <Chip
          label={t('requestForm.noDueDate')}
          isSelected={value === null}
          onPress={() => onChange(null)}
        />
        <Chip
          label={t('requestForm.nextWeek')}
          isSelected={value === nextWeek}
          onPress={() => onChange(nextWeek)}
        />
        <DateTimeField
          mode="date"
          title={t('requestForm.dueDate')}
          value={parseISO(value ?? nextWeek)}
          minimumDate={today}
          maximumDate={addDays(today, MAX_DUE_DAYS)}
          onConfirm={date => onChange(formatDayKey(date))}>
          {openPicker => (
            <Chip
              icon="calendar"
              label={isCustom ? format(parseISO(value), 'EEE d MMM') : t('requestForm.chooseDate')}
              isSelected={isCustom}
              onPress={openPicker}
            />
          )}
        </DateTimeField>
      </View>
    </FieldFrame>
  );
}
