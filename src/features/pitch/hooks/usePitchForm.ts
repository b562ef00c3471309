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
  selectApplication: (applicationId: string) => void;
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
  const application = getApplication(useWatch({control: form.control, name: 'applicationId'}));

  function getApplication(applicationId: string): PitchApplication {
    return applications.find(({id}) => id === applicationId) ?? defaultApplication;
  }

  function selectApplication(applicationId: string): void {
    const isWebsitePrefilled = form.getValues('website') === (application.website ?? '');
    form.setValue('applicationId', applicationId);
    if (isWebsitePrefilled) {
      form.resetField('website', {defaultValue: getApplication(applicationId).website ?? ''});
    }
  }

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

  return {form, application, uploadProgress, selectApplication, requestPitch};
}
