import {
  createContext,
  useCallback,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import {useTranslation} from 'react-i18next';
import {Modal, View} from 'react-native';

import {useRequiredContext} from '../hooks/useRequiredContext';
import {useTheme} from '../hooks/useTheme';
import {AppText} from './AppText';
import {Button} from './Button';

interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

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
  const {t} = useTranslation();
  const {tw} = useTheme();
  const [pending, setPending] = useState<PendingConfirmation | null>(null);
  const requestConfirmation = useCallback<RequestConfirmation>(
    confirmation => new Promise(resolve => setPending({...confirmation, resolve})),
    [],
  );

  function closeDialog(isConfirmed: boolean): void {
    pending?.resolve(isConfirmed);
    setPending(null);
  }

  return (
    <ConfirmContext value={requestConfirmation}>
      {children}
      {pending && (
        <Modal
          transparent
          statusBarTranslucent
          animationType="fade"
          onRequestClose={() => closeDialog(false)}>
          <View style={tw`flex-1 justify-center bg-scrim px-8`}>
            <View role="alertdialog" style={tw`gap-2 rounded-[28px] bg-surface p-6`}>
              <AppText role="heading" variant="heading">
                {pending.title}
              </AppText>
              <AppText color="secondary" style={tw`mb-3`}>
                {pending.message}
              </AppText>
              <Button
                label={pending.confirmLabel}
                variant={pending.isDestructive ? 'destructive' : 'primary'}
                onPress={() => closeDialog(true)}
              />
              <Button
                label={pending.cancelLabel ?? t('actions.cancel')}
                variant="secondary"
                onPress={() => closeDialog(false)}
              />
            </View>
          </View>
        </Modal>
      )}
    </ConfirmContext>
  );
}
