import type {ReactElement} from 'react';
import {useFormState} from 'react-hook-form';

import {Button, FormError} from '@shared/components';

interface SubmitBarProps {
  label: string;
  onSubmit: () => void;
}

/** The surrounding form's button, under any error that belongs to no field. */
export function SubmitBar({label, onSubmit}: SubmitBarProps): ReactElement {
  const {errors, isSubmitting} = useFormState();
  return (
    <>
      <FormError message={errors.root?.message} />
      <Button label={label} isLoading={isSubmitting} onPress={() => onSubmit()} />
    </>
  );
}
