import {useConfirm} from '@shared/components';

import {useToast} from './useToast';

interface Removal {
  title: string;
  message: string;
  confirmLabel: string;
  onConfirm: () => unknown;
}

/** Returns a function that asks before a destructive action and reports its failure. */
export function useConfirmedRemoval(): (removal: Removal) => Promise<void> {
  const requestConfirmation = useConfirm();
  const {showError} = useToast();
  return async ({onConfirm, ...confirmation}) => {
    if (!(await requestConfirmation({...confirmation, isDestructive: true}))) {
      return;
    }
    try {
      await onConfirm();
    } catch (error) {
      showError(error);
    }
  };
}
