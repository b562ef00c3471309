import type {ReactElement} from 'react';
import {useFormState, type Control, type FieldValues} from 'react-hook-form';

import {Button} from './Button';
import {FormError} from './FormError';

interface SubmitBarProps<Values extends FieldValues> {
  /** Defaults to the form of the surrounding `FormProvider`. */
  control?: Control<Values>;
  label: string;
  onSubmit: () => void;
}

/** A form's button, under any error that belongs to no field. */
export function SubmitBar<Values extends FieldValues>({
  control,
  label,
  onSubmit,
}: SubmitBarProps<Values>): ReactElement {
  const {errors, isSubmitting} = useFormState({control});
  return (
    <>
      <FormError message={errors.root?.message} />
      <Button label={label} isLoading={isSubmitting} onPress={() => onSubmit()} />
    </>
  );
}
