import {useNavigation} from '@react-navigation/native';

import {useDiscardImportMutation} from '@core/api/generated';
import {useToast} from '@core/toasts/useToast';

/** Returns a function that deletes an import without applications and leaves its screen. */
export function useDiscardImport(importId: string, onDiscarded?: () => void): () => Promise<void> {
  const navigation = useNavigation();
  const {showError} = useToast();
  const [discardImport] = useDiscardImportMutation();
  return async () => {
    try {
      await discardImport({importId}).unwrap();
      onDiscarded?.();
      navigation.goBack();
    } catch (error) {
      showError(error);
    }
  };
}
