import {useEffect} from 'react';
import {useForm, useWatch, type UseFormReturn} from 'react-hook-form';

import {applyFormError} from '@core/api/formErrors';
import {useCreatePitchMutation, type PitchApplication} from '@core/api/generated';
import {useFileUpload} from '@core/uploads/useFileUpload';
import type {LocalFile} from '@shared/types/platform/files';

export interface PitchFormValues {
  applicationId: string;
  /** Null keeps the logo that the server already has. */
  logo: LocalFile | null;
  website: string;
}

interface PitchFormState {
  form: UseFormReturn<PitchFormValues>;
  application: PitchApplication;
  uploadProgress: number | null;
  /** Resolves to whether the job was queued; an error is shown in the form. */
  requestPitch: (values: PitchFormValues) => Promise<boolean>;
}

export function usePitchForm(
  applications: PitchApplication[],
  defaultApplication: PitchApplication,
): PitchFormState {
  const [createPitch] = useCreatePitchMutation();
  const {progress: uploadProgress, uploadFile} = useFileUpload('image');
  const form = useForm<PitchFormValues>({
    defaultValues: {
      applicationId: defaultApplication.id,
      logo: null,
      website: defaultApplication.website ?? '',
    },
  });
  const selectedId = useWatch({control: form.control, name: 'applicationId'});
  const application = applications.find(({id}) => id === selectedId) ?? defaultApplication;

  useEffect(() => {
    if (!form.getFieldState('website').isDirty) {
      form.resetField('website', {defaultValue: application.website ?? ''});
    }
  }, [application.website, form]);

  async function requestPitch({logo, website}: PitchFormValues): Promise<boolean> {
    try {
      const logoUploadId = logo && (await uploadFile(logo));
      await createPitch({
        pitchCreate: {applicationId: application.id, website, logoUploadId},
      }).unwrap();
      return true;
    } catch (error) {
      applyFormError(form, error);
      return false;
    }
  }

  return {form, application, uploadProgress, requestPitch};
}
