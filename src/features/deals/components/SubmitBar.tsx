import type {ReactElement} from 'react';
import {useFormState} from 'react-hook-form';

import {Button, Callout} from '@shared/components';

interface SubmitBarProps {
  label: string;
  onSubmit: () => void;
}

/** The surrounding form's button, under any error that belongs to no field. */
export function SubmitBar({label, onSubmit}: SubmitBarProps): ReactElement {
  const {errors, isSubmitting} = useFormState();
  return (
    <>
      {errors.root?.message ? <Callout tone="danger" message={errors.root.message} /> : null}
      <Button label={label} isLoading={isSubmitting} onPress={() => onSubmit()} />
    </>
  );
}
