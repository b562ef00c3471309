import {addDays} from 'date-fns/addDays';
import {format} from 'date-fns/format';
import {formatISO} from 'date-fns/formatISO';
import {parseISO} from 'date-fns/parseISO';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {AppText, Chip} from '@shared/components';
import {useDisclosure} from '@shared/hooks/useDisclosure';
import {usePlatform} from '@shared/hooks/usePlatform';
import {useTheme} from '@shared/hooks/useTheme';

const WEEK_DAYS = 7;
const MAX_DUE_DAYS = 365;

function formatIsoDate(date: Date): string {
  return formatISO(date, {representation: 'date'});
}

interface DueDateFieldProps {
  value: string | null;
  error?: string;
  onChange: (value: string | null) => void;
}

export function DueDateField({value, error, onChange}: DueDateFieldProps): ReactElement {
  const {t} = useTranslation('applications');
  const {tw} = useTheme();
  const {DateTimeDialog} = usePlatform();
  const dialog = useDisclosure();
  const today = new Date();
  const nextWeek = formatIsoDate(addDays(today, WEEK_DAYS));
  const isCustom = value !== null && value !== nextWeek;

  return (
    <View style={tw`gap-1.5`}>
      <AppText variant="caption" weight="semibold">
        {t('requestForm.dueDate')}
      </AppText>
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
        <Chip
          icon="calendar"
          label={isCustom ? format(parseISO(value), 'EEE d MMM') : t('requestForm.chooseDate')}
          isSelected={isCustom}
          onPress={dialog.onOpen}
        />
      </View>
      {error !== undefined && (
        <AppText role="alert" variant="caption" color="danger">
          {error}
        </AppText>
      )}
      {dialog.isOpen && (
        <DateTimeDialog
          mode="date"
          title={t('requestForm.dueDate')}
          value={parseISO(value ?? nextWeek)}
          minimumDate={today}
          maximumDate={addDays(today, MAX_DUE_DAYS)}
          onConfirm={date => {
            dialog.onClose();
            onChange(formatIsoDate(date));
          }}
          onCancel={dialog.onClose}
        />
      )}
    </View>
  );
}
