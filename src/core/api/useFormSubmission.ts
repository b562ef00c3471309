import {useNavigation} from '@react-navigation/native';
import type {FieldValues, UseFormReturn} from 'react-hook-form';

import {useDiscardGuard} from '@shared/hooks/useDiscardGuard';

import {useToast} from '../toasts/useToast';
import {applyFormError} from './formErrors';

/**
 * Guards a form screen's changes and returns its submit handler. `saveValues` resolves to the
 * success message, and its rejection is shown in the form. `leaveScreen` defaults to going back.
 */
export function useFormSubmission<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  saveValues: (values: Values) => Promise<string>,
  leaveScreen?: () => void,
): () => Promise<void> {
  const navigation = useNavigation();
  const {showToast} = useToast();
  const markSaved = useDiscardGuard(form.formState.isDirty);

  return form.handleSubmit(async values => {
    try {
      showToast(await saveValues(values));
      markSaved();
      (leaveScreen ?? navigation.goBack)();
    } catch (error) {
      applyFormError(form, error);
    }
  });
}
