import DateTimePicker from '@react-native-community/datetimepicker';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Platform} from 'react-native';

import {Button, Sheet} from '@shared/components';
import {usePlatform} from '@shared/hooks/usePlatform';
import {useTheme} from '@shared/hooks/useTheme';
import type {DateTimeDialogProps} from '@shared/types/platform';

export function DateTimeDialog({
  title,
  value,
  onConfirm,
  onCancel,
  ...pickerProps
}: DateTimeDialogProps): ReactElement {
  const {t} = useTranslation();
  const {scheme, tw} = useTheme();
  const {device} = usePlatform();
  const [selectedValue, setSelectedValue] = useState(value);

  // Android shows its own dialog; on iOS the picker is an inline view.
  if (Platform.OS === 'android') {
    return (
      <DateTimePicker
        {...pickerProps}
        value={value}
        is24Hour={device.uses24HourClock()}
        onValueChange={(_event, pickedValue) => onConfirm(pickedValue)}
        onDismiss={onCancel}
      />
    );
  }
  return (
    <Sheet isOpen title={title} onClose={onCancel}>
      <DateTimePicker
        {...pickerProps}
        value={selectedValue}
        display={pickerProps.mode === 'date' ? 'inline' : 'spinner'}
        themeVariant={scheme}
        onValueChange={(_event, pickedValue) => setSelectedValue(pickedValue)}
        style={tw`self-center`}
      />
      <Button label={t('actions.done')} onPress={() => onConfirm(selectedValue)} />
    </Sheet>
  );
}
