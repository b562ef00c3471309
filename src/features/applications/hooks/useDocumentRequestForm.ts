import {useForm, type UseFormReturn} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {useCreateDocumentRequestMutation} from '@core/api/generated';
import {useFormSubmission} from '@core/api/useFormSubmission';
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
  const [createDocumentRequest] = useCreateDocumentRequestMutation();
  const form = useForm<RequestValues>({defaultValues: {name, note, dueDate: null}});

  async function sendRequest(values: RequestValues): Promise<string> {
    const documentRequestCreate = {...values, applicationId, note: values.note.trim() || null};
    await createDocumentRequest({documentRequestCreate}).unwrap();
    return t('requestForm.sent');
  }

  return {form, submitForm: useFormSubmission(form, sendRequest)};
}
