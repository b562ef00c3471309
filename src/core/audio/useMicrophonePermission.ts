import {useTranslation} from 'react-i18next';

import {useConfirm} from '@shared/components';
import {usePlatform} from '@shared/hooks/usePlatform';

/** Returns a function that requests the permission and, when it is denied, offers Settings. */
export function useMicrophonePermission(): () => Promise<boolean> {
  const {t} = useTranslation('meetings');
  const {microphone} = usePlatform();
  const requestConfirmation = useConfirm();

  return async function requestPermission() {
    if (await microphone.requestPermission()) {
      return true;
    }
    const shouldOpenSettings = await requestConfirmation({
      title: t('permission.title'),
      message: t('permission.message'),
      confirmLabel: t('permission.openSettings'),
      cancelLabel: t('permission.notNow'),
    });
    if (shouldOpenSettings) {
      await microphone.openSettings();
    }
    return false;
  };
}
