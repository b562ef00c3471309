import {useTranslation} from 'react-i18next';
import {Linking} from 'react-native';

import {useToast} from '@core/toasts/useToast';

/** Formats "https://www.acme.example/demo" as "acme.example/demo". */
export function formatWebAddress(url: string): string {
  return url.replace(/^https?:\/\/(www\.)?/, '');
}

export function useExternalLink(): (url: string) => void {
  const {t} = useTranslation('applications');
  const {showToast} = useToast();
  return url => Linking.openURL(url).catch(() => showToast(t('links.openFailed'), 'error'));
}
