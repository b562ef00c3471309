import type {ReactElement, ReactNode} from 'react';

import {useDisclosure} from '../hooks/useDisclosure';
import {usePlatform} from '../hooks/usePlatform';
import type {DateTimeDialogProps} from '../types/platform';

interface DateTimeFieldProps extends Omit<DateTimeDialogProps, 'onCancel'> {
  /** Renders the control that opens the picker. */
  children: (openPicker: () => void) => ReactNode;
}

export function DateTimeField({
  children,
  onConfirm,
  ...dialogProps
}: DateTimeFieldProps): ReactElement {
  const {DateTimeDialog} = usePlatform();
  const dialog = useDisclosure();

  function confirmValue(value: Date): void {
    dialog.onClose();
    onConfirm(value);
  }

  return (
    <>
      {children(dialog.onOpen)}
      {dialog.isOpen && (
        <DateTimeDialog {...dialogProps} onConfirm={confirmValue} onCancel={dialog.onClose} />
      )}
    </>
  );
}
