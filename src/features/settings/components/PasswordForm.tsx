import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useController, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {applyFormError} from '@core/api/formErrors';
import {useUpdatePasswordMutation} from '@core/api/generated';
import {useCurrentUser} from '@core/session/useCurrentUser';
import {useToast} from '@core/toasts/useToast';
import {CodeField} from '@features/auth';
import {FormTextField, SubmitBar} from '@shared/components';

export function PasswordForm(): ReactElement {
  const {t} = useTranslation('settings');
  const navigation = useNavigation();
  const {hasPassword} = useCurrentUser();
  const {showToast} = useToast();
  const [updatePassword] = useUpdatePasswordMutation();
  const form = useForm({defaultValues: {code: '', password: ''}});
  const {errors} = form.formState;
  const {field: codeField} = useController({control: form.control, name: 'code'});

  const submitForm = form.handleSubmit(async passwordUpdate => {
    try {
      await updatePassword({passwordUpdate}).unwrap();
      showToast(t('password.saved'));
      navigation.goBack();
    } catch (error) {
      applyFormError(form, error);
    }
  });

  return (
    <>
      <CodeField
        code={codeField.value}
        error={errors.code?.message}
        onChange={codeField.onChange}
      />
      <FormTextField
        control={form.control}
        name="password"
        label={t('password.label')}
        helpText={t(hasPassword ? 'password.changeHelp' : 'password.help')}
        icon="lock"
        autoCapitalize="none"
        autoComplete="new-password"
        secureTextEntry
        onSubmitEditing={submitForm}
      />
      <SubmitBar control={form.control} label={t('password.save')} onSubmit={submitForm} />
    </>
  );
}
