import type {ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {getErrorMessage} from '@core/api/errors';
import {useUpdateRecordingMutation, type RecordingDetail} from '@core/api/generated';
import {Button, FormTextField} from '@shared/components';
import {LIMITS} from '@shared/constants/limits.config';
import {FORM_RULES} from '@shared/utils/formRules';

interface RenameFormProps {
  recording: RecordingDetail;
  onSaved: () => void;
}

export function RenameForm({recording, onSaved}: RenameFormProps): ReactElement {
  const {t} = useTranslation(['meetings', 'common']);
  const [updateRecording, {isLoading}] = useUpdateRecordingMutation();
  const {control, handleSubmit, setError} = useForm({defaultValues: {title: recording.title}});

  const submitForm = handleSubmit(async recordingUpdate => {
    const {error} = await updateRecording({recordingId: recording.id, recordingUpdate});
    if (error) {
      setError('title', {message: getErrorMessage(error)});
    } else {
      onSaved();
    }
  });

  return (
    <>
      <FormTextField
        control={control}
        name="title"
        rules={FORM_RULES.required}
        label={t('detail.titleLabel')}
        maxLength={LIMITS.nameLength}
        returnKeyType="done"
        onSubmitEditing={submitForm}
      />
      <Button label={t('common:actions.save')} isLoading={isLoading} onPress={submitForm} />
    </>
  );
}
