import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {PitchOptions} from '@core/api/generated';
import {useOpenUrl} from '@core/toasts/useOpenUrl';
import {AppText, Button, IconTile, Sheet} from '@shared/components';
import {useOpenTab} from '@shared/hooks/useOpenTab';
import {useTheme} from '@shared/hooks/useTheme';

interface PurchaseAction {
  message: string;
  label: string;
  onPress: () => void;
}

function usePurchaseAction({paidPitchUrl, supportEmail}: PitchOptions): PurchaseAction {
  const {t} = useTranslation('pitch');
  const navigation = useNavigation();
  const openTab = useOpenTab();
  const openUrl = useOpenUrl();

  if (paidPitchUrl) {
    return {
      message: t('paid.onWeb'),
      label: t('paid.continue'),
      onPress: () => navigation.navigate('PaidPitch'),
    };
  }
  if (supportEmail) {
    return {
      message: t('paid.contactSupport', {email: supportEmail}),
      label: t('paid.writeEmail'),
      onPress: () => openUrl(`mailto:${supportEmail}`),
    };
  }
  return {
    message: t('paid.contactFund'),
    label: t('paid.openChats'),
    onPress: () => openTab('Chats'),
  };
}

interface PaidAttemptSheetProps {
  options: PitchOptions;
  isOpen: boolean;
  onClose: () => void;
}

export function PaidAttemptSheet({options, isOpen, onClose}: PaidAttemptSheetProps): ReactElement {
  const {t} = useTranslation('pitch');
  const {tw} = useTheme();
  const action = usePurchaseAction(options);
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t('paid.title')}>
      <View style={tw`flex-row items-center gap-3`}>
        <IconTile icon="credit-card" tone="warning" size={44} />
        <AppText variant="subheading" style={tw`flex-1`}>
          {t('paid.used')}
        </AppText>
      </View>
      <AppText selectable color="secondary" style={tw`mb-2`}>
        {action.message}
      </AppText>
      <Button
        label={action.label}
        onPress={() => {
          onClose();
          action.onPress();
        }}
      />
    </Sheet>
  );
}
