import type {ReactElement} from 'react';
import {useController, type FieldValues, type UseControllerProps} from 'react-hook-form';

import {TextField, type TextFieldProps} from './TextField';

type FormTextFieldProps<Values extends FieldValues> = TextFieldProps &
  Pick<UseControllerProps<Values>, 'control' | 'name' | 'rules'>;

/** A `TextField` bound to a react-hook-form field. */
export function FormTextField<Values extends FieldValues>({
  control,
  name,
  rules,
  ...textFieldProps
}: FormTextFieldProps<Values>): ReactElement {
  const {field, fieldState} = useController({control, name, rules});
  return (
    <TextField
      inputRef={field.ref}
      value={field.value}
      error={fieldState.error?.message}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      {...textFieldProps}
    />
  );
}
