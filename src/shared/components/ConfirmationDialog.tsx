import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';
import Animated, {FadeIn} from 'react-native-reanimated';

import {useHardwareBack} from '../hooks/useHardwareBack';
import {useTheme} from '../hooks/useTheme';
import {AppText} from './AppText';
import {Button} from './Button';

const FADE_DURATION_MS = 150;

export interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface ConfirmationDialogProps {
  confirmation: Confirmation;
  onClose: (isConfirmed: boolean) => void;
}

/** Not a native `Modal`, which iOS cannot present while a system picker is still closing. */
export function ConfirmationDialog({confirmation, onClose}: ConfirmationDialogProps): ReactElement {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const {title, message, confirmLabel, cancelLabel, isDestructive} = confirmation;
  const cancelDialog = (): void => onClose(false);
  useHardwareBack(cancelDialog);

  return (
    <Animated.View
      entering={FadeIn.duration(FADE_DURATION_MS)}
      role="alertdialog"
      accessibilityViewIsModal
      onAccessibilityEscape={cancelDialog}
      style={tw`absolute inset-0 bg-scrim`}>
      <ScrollView
        bounces={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={tw`grow justify-center px-8 py-16`}>
        <View style={tw`gap-2 rounded-[28px] bg-surface p-6`}>
          <AppText role="heading" variant="heading">
            {title}
          </AppText>
          <AppText color="secondary" style={tw`mb-3`}>
            {message}
          </AppText>
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'destructive' : 'primary'}
            onPress={() => onClose(true)}
          />
          <Button
            label={cancelLabel ?? t('actions.cancel')}
            variant="secondary"
            onPress={cancelDialog}
          />
        </View>
      </ScrollView>
    </Animated.View>
  );
}
