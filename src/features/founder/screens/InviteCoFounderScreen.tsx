import type {ReactElement} from 'react';
import {FormProvider, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {useInviteCoFounderMutation} from '@core/api/generated';
import {useFormSubmission} from '@core/api/useFormSubmission';
import {Hint} from '@core/hints/Hint';
import {AppText, FormTextField, Screen, ScrollContent, SubmitBar} from '@shared/components';
import type {ScreenProps} from '@shared/types/routes';
import {EMAIL_INPUT_PROPS, FORM_RULES} from '@shared/utils/formRules';

export function InviteCoFounderScreen({route}: ScreenProps<'InviteCoFounder'>): ReactElement {
  const {t} = useTranslation('founder');
  const {startupId, startupName} = route.params;
  const [inviteCoFounder] = useInviteCoFounderMutation();
  const form = useForm({defaultValues: {email: '', name: ''}});

  const submitForm = useFormSubmission(form, async values => {
    const coFounderInvitation = {email: values.email.trim(), name: values.name.trim() || null};
    await inviteCoFounder({startupId, coFounderInvitation}).unwrap();
    return t('coFounders.sent', coFounderInvitation);
  });

  return (
    <FormProvider {...form}>
      <Screen
        header="close"
        title={t('coFounders.invite')}
        footer={<SubmitBar label={t('coFounders.send')} onSubmit={submitForm} />}>
        <ScrollContent>
          <AppText color="secondary">{t('coFounders.inviteIntro', {name: startupName})}</AppText>
          <Hint
            id="inviteCoFounder"
            title={t('hints.inviteCoFounder.title')}
            body={t('hints.inviteCoFounder.body')}>
            <FormTextField
              {...EMAIL_INPUT_PROPS}
              autoFocus
              control={form.control}
              name="email"
              rules={{...FORM_RULES.required, ...FORM_RULES.email}}
              label={t('coFounders.email')}
              icon="mail"
              autoComplete="off"
              enterKeyHint="next"
              onSubmitEditing={() => form.setFocus('name')}
            />
          </Hint>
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
