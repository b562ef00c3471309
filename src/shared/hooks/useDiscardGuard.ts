import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useRef} from 'react';
import {useTranslation} from 'react-i18next';

import {useConfirm} from '../components/ConfirmProvider';

/** Asks before a form with changes is left. Call the returned function once the form is saved. */
export function useDiscardGuard(hasChanges: boolean): () => void {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const requestConfirmation = useConfirm();
  const isSaved = useRef(false);

  usePreventRemove(hasChanges, async ({data}) => {
    const canLeave =
      isSaved.current ||
      (await requestConfirmation({
        title: t('discard.title'),
        message: t('discard.message'),
        confirmLabel: t('actions.discard'),
        cancelLabel: t('discard.keepEditing'),
        isDestructive: true,
      }));
    if (canLeave) {
      navigation.dispatch(data.action);
    }
  });

  return function markSaved() {
    isSaved.current = true;
  };
}
