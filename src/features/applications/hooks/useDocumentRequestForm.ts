import {useNavigation} from '@react-navigation/native';
import {useForm, type UseFormReturn} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {applyFormError} from '@core/api/formErrors';
import {useCreateDocumentRequestMutation} from '@core/api/generated';
import {useToast} from '@core/toasts/useToast';
import {useDiscardGuard} from '@shared/hooks/useDiscardGuard';
import type {StackRoutes} from '@shared/types/routes';

interface RequestValues {
  name: string;
  note: string;
  /** As "2027-01-31". */
  dueDate: string | null;
}

interface DocumentRequestForm {
  form: UseFormReturn<RequestValues>;
  submitForm: () => Promise<void>;
}

export function useDocumentRequestForm({
  applicationId,
  name = '',
  note = '',
}: StackRoutes['DocumentRequestForm']): DocumentRequestForm {
  const {t} = useTranslation('applications');
  const navigation = useNavigation();
  const {showToast} = useToast();
  const [createDocumentRequest] = useCreateDocumentRequestMutation();
  const form = useForm<RequestValues>({defaultValues: {name, note, dueDate: null}});
  const markSaved = useDiscardGuard(form.formState.isDirty);

  async function sendRequest(values: RequestValues): Promise<void> {
    const documentRequestCreate = {...values, applicationId, note: values.note.trim() || null};
    try {
      await createDocumentRequest({documentRequestCreate}).unwrap();
    } catch (error) {
      applyFormError(form, error);
      return;
    }
    markSaved();
    showToast(t('requestForm.sent'));
    navigation.goBack();
  }

  return {form, submitForm: form.handleSubmit(sendRequest)};
}
