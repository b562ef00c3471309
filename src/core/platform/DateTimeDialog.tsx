import DateTimePicker, {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {useEffect, useEffectEvent, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Platform} from 'react-native';

import {Button, Sheet} from '@shared/components';
import {usePlatform} from '@shared/hooks/usePlatform';
import {useTheme} from '@shared/hooks/useTheme';
import type {DateTimeDialogProps} from '@shared/types/platform';

/** Imperative, because the library's component resets the user's selection on every render. */
function AndroidDialog({onConfirm, onCancel, ...pickerProps}: DateTimeDialogProps): null {
  const {mode, value, minimumDate, maximumDate} = pickerProps;
  const {device} = usePlatform();
  const handleConfirm = useEffectEvent(onConfirm);
  const handleCancel = useEffectEvent(onCancel);
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value,
      minimumDate,
      maximumDate,
      is24Hour: device.uses24HourClock(),
      onValueChange: (_event, pickedValue) => handleConfirm(pickedValue),
      onDismiss: () => handleCancel(),
      onError: () => handleCancel(),
    }),
  );

  useEffect(() => {
    openDialog();
    return () => {
      DateTimePickerAndroid.dismiss(mode);
    };
  }, [mode]);

  return null;
}

function IosDialog({
  title,
  value,
  onConfirm,
  onCancel,
  ...pickerProps
}: DateTimeDialogProps): ReactElement {
  const {t} = useTranslation();
  const {scheme, tw} = useTheme();
  const [selectedValue, setSelectedValue] = useState(value);

  return (
    <Sheet isOpen isContentDraggable={false} title={title} onClose={onCancel}>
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

export function DateTimeDialog(props: DateTimeDialogProps): ReactElement {
  return Platform.OS === 'android' ? <AndroidDialog {...props} /> : <IosDialog {...props} />;
}
