import {useTranslation} from 'react-i18next';
import {Linking} from 'react-native';

import {useToast} from '@core/toasts/useToast';

export function useOpenUrl(): (url: string) => void {
  const {t} = useTranslation('calendar');
  const {showToast} = useToast();
  return url => Linking.openURL(url).catch(() => showToast(t('linkFailed'), 'error'));
}
