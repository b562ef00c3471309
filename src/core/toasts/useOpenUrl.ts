import {useTranslation} from 'react-i18next';
import {Linking} from 'react-native';

import {useToast} from './useToast';

/** Returns a function that opens a web or email link outside the app and reports its failure. */
export function useOpenUrl(): (url: string) => void {
  const {t} = useTranslation();
  const {showToast} = useToast();

  return url => {
    Linking.openURL(url).catch(() => showToast(t('linkFailed'), 'error'));
  };
}
