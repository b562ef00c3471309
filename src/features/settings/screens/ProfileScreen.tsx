import type {ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {useUpdateProfileMutation} from '@core/api/generated';
import {useFormSubmission} from '@core/api/useFormSubmission';
import {useCurrentUser} from '@core/session/useCurrentUser';
import {FormTextField, Screen, ScrollContent, SubmitBar} from '@shared/components';
import {FORM_RULES} from '@shared/utils/formRules';

import {PhotoEditor} from '../components/PhotoEditor';

export function ProfileScreen(): ReactElement {
  const {t} = useTranslation(['settings', 'common']);
  const user = useCurrentUser();
  const [updateProfile] = useUpdateProfileMutation();
  const form = useForm({defaultValues: {name: user.name}});

  const submitForm = useFormSubmission(form, async profileUpdate => {
    await updateProfile({profileUpdate}).unwrap();
    return t('profile.saved');
  });

  return (
    <Screen
      title={t('profile.title')}
      footer={
        <SubmitBar control={form.control} label={t('common:actions.save')} onSubmit={submitForm} />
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
      </ScrollContent>
    </Screen>
  );
}
