import {
  createContext,
  useCallback,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import {Keyboard, View} from 'react-native';

import {useRequiredContext} from '../hooks/useRequiredContext';
import {useTheme} from '../hooks/useTheme';
import {ConfirmationDialog, type Confirmation} from './ConfirmationDialog';

interface PendingConfirmation extends Confirmation {
  resolve: (isConfirmed: boolean) => void;
}

type RequestConfirmation = (confirmation: Confirmation) => Promise<boolean>;

const ConfirmContext = createContext<RequestConfirmation | null>(null);

/** Returns a function that shows a dialog and resolves to the user's answer. */
export function useConfirm(): RequestConfirmation {
  return useRequiredContext(ConfirmContext, 'ConfirmContext');
}

export function ConfirmProvider({children}: PropsWithChildren): ReactElement {
  const {tw} = useTheme();
  const [pending, setPending] = useState<PendingConfirmation | null>(null);
  const requestConfirmation = useCallback<RequestConfirmation>(confirmation => {
    Keyboard.dismiss();
    return new Promise(resolve => setPending({...confirmation, resolve}));
  }, []);

  function closeDialog(isConfirmed: boolean): void {
    pending?.resolve(isConfirmed);
    setPending(null);
  }

  return (
    <ConfirmContext value={requestConfirmation}>
      <View
        collapsable={false}
        importantForAccessibility={pending ? 'no-hide-descendants' : 'auto'}
        style={tw`flex-1`}>
        {children}
      </View>
      {pending && <ConfirmationDialog confirmation={pending} onClose={closeDialog} />}
    </ConfirmContext>
  );
}
