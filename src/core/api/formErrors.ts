import has from 'lodash-es/has';
import type {FieldValues, Path, UseFormReturn} from 'react-hook-form';

import {getErrorMessage, toApiError} from './errors';

/** Shows the server's field errors beside their inputs, and any other error as `errors.root`. */
export function applyFormError<Values extends FieldValues>(
  form: Pick<UseFormReturn<Values>, 'getValues' | 'setError'>,
  error: unknown,
): void {
  const fieldErrors = Object.entries(toApiError(error).fields ?? {}).filter(([path]) =>
    has(form.getValues(), path),
  );
  fieldErrors.forEach(([path, message], index) => {
    // The filter above guarantees that `path` names a field of the form.
    form.setError(path as Path<Values>, {message}, {shouldFocus: index === 0});
  });
  if (fieldErrors.length === 0) {
    form.setError('root', {message: getErrorMessage(error)});
  }
}
