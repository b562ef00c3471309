import type {ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {applyFormError} from '@core/api/formErrors';
import {useUpdateProfileMutation} from '@core/api/generated';
import {useCurrentUser} from '@core/session/useCurrentUser';
import {useToast} from '@core/toasts/useToast';
import {Button, FormError, FormTextField, Screen, ScrollContent} from '@shared/components';
import {useDiscardGuard} from '@shared/hooks/useDiscardGuard';
import type {ScreenProps} from '@shared/types/routes';
import {FORM_RULES} from '@shared/utils/formRules';

import {PhotoEditor} from '../components/PhotoEditor';

export function ProfileScreen({navigation}: ScreenProps<'Profile'>): ReactElement {
  const {t} = useTranslation(['settings', 'common']);
  const user = useCurrentUser();
  const {showToast} = useToast();
  const [updateProfile] = useUpdateProfileMutation();
  const form = useForm({defaultValues: {name: user.name}});
  const {errors, isDirty, isSubmitting} = form.formState;
  const markSaved = useDiscardGuard(isDirty);

  const submitForm = form.handleSubmit(async profileUpdate => {
    try {
      await updateProfile({profileUpdate}).unwrap();
      showToast(t('profile.saved'));
      markSaved();
      navigation.goBack();
    } catch (error) {
      applyFormError(form, error);
    }
  });

  return (
    <Screen
      title={t('profile.title')}
      footer={
        <Button label={t('common:actions.save')} isLoading={isSubmitting} onPress={submitForm} />
      }>
      <ScrollContent>
        <PhotoEditor />
        <FormTextField
          control={form.control}
          name="name"
          rules={{...FORM_RULES.required, ...FORM_RULES.name}}
          label={t('profile.name')}
          helpText={t('profile.email', {email: user.email})}
          autoCapitalize="words"
          autoComplete="name"
          onSubmitEditing={submitForm}
        />
        <FormError message={errors.root?.message} />
      </ScrollContent>
    </Screen>
  );
}
