import type {ReactElement} from 'react';
import {FormProvider, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {applyFormError} from '@core/api/formErrors';
import {useInviteCoFounderMutation} from '@core/api/generated';
import {useToast} from '@core/toasts/useToast';
import {SubmitBar} from '@features/deals';
import {AppText, FormTextField, Screen, ScrollContent} from '@shared/components';
import {useDiscardGuard} from '@shared/hooks/useDiscardGuard';
import type {ScreenProps} from '@shared/types/routes';
import {EMAIL_INPUT_PROPS, FORM_RULES} from '@shared/utils/formRules';

export function InviteCoFounderScreen({
  navigation,
  route,
}: ScreenProps<'InviteCoFounder'>): ReactElement {
  const {t} = useTranslation('founder');
  const {showToast} = useToast();
  const {startupId, startupName} = route.params;
  const [inviteCoFounder] = useInviteCoFounderMutation();
  const form = useForm({defaultValues: {email: '', name: ''}});
  const markSaved = useDiscardGuard(form.formState.isDirty);

  const submitForm = form.handleSubmit(async values => {
    const coFounderInvitation = {email: values.email.trim(), name: values.name.trim() || null};
    try {
      await inviteCoFounder({startupId, coFounderInvitation}).unwrap();
      markSaved();
      showToast(t('coFounders.sent', coFounderInvitation));
      navigation.goBack();
    } catch (error) {
      applyFormError(form, error);
    }
  });

  return (
    <FormProvider {...form}>
      <Screen
        header="close"
        title={t('coFounders.invite')}
        footer={<SubmitBar label={t('coFounders.send')} onSubmit={submitForm} />}>
        <ScrollContent>
          <AppText color="secondary">{t('coFounders.inviteIntro', {name: startupName})}</AppText>
          <FormTextField
            {...EMAIL_INPUT_PROPS}
            autoFocus
            control={form.control}
            name="email"
            rules={FORM_RULES.required}
            label={t('coFounders.email')}
            icon="mail"
            autoComplete="off"
            enterKeyHint="next"
            onSubmitEditing={() => form.setFocus('name')}
          />
          <FormTextField
            control={form.control}
            name="name"
            label={t('coFounders.name')}
            icon="user"
            autoCapitalize="words"
            enterKeyHint="send"
            onSubmitEditing={submitForm}
          />
        </ScrollContent>
      </Screen>
    </FormProvider>
  );
}
