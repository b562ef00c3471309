import {useState, type ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {applyFormError} from '@core/api/formErrors';
import {useInviteMemberMutation, type MemberInvitation} from '@core/api/generated';
import {Hint} from '@core/hints/Hint';
import {useToast} from '@core/toasts/useToast';
import {
  Button,
  FormError,
  FormTextField,
  Screen,
  ScrollContent,
  SectionHeader,
} from '@shared/components';
import {useDiscardGuard} from '@shared/hooks/useDiscardGuard';
import type {ScreenProps} from '@shared/types/routes';
import {EMAIL_INPUT_PROPS, FORM_RULES} from '@shared/utils/formRules';

import {RolePicker} from '../components/RolePicker';

export function InviteMemberScreen({navigation}: ScreenProps<'InviteMember'>): ReactElement {
  const {t} = useTranslation('team');
  const {showToast} = useToast();
  const [inviteMember] = useInviteMemberMutation();
  const [role, setRole] = useState<MemberInvitation['role']>('manager');
  const form = useForm({defaultValues: {email: '', name: ''}});
  const {errors, isDirty, isSubmitting} = form.formState;
  const markSaved = useDiscardGuard(isDirty);

  const submitForm = form.handleSubmit(async ({email, name}) => {
    try {
      const member = await inviteMember({
        memberInvitation: {email, role, name: name.trim() || null},
      }).unwrap();
      showToast(t('invite.sent', {name: member.name}));
      markSaved();
      navigation.goBack();
    } catch (error) {
      applyFormError(form, error);
    }
  });

  return (
    <Screen
      header="close"
      title={t('invite.title')}
      footer={
        <Button
          icon="send"
          label={t('invite.submit')}
          isLoading={isSubmitting}
          onPress={submitForm}
        />
      }>
      <ScrollContent>
        <FormError message={errors.root?.message} />
        <Hint
          id="inviteMember"
          title={t('hints.inviteMember.title')}
          body={t('hints.inviteMember.body')}>
          <FormTextField
            {...EMAIL_INPUT_PROPS}
            control={form.control}
            name="email"
            rules={{...FORM_RULES.required, ...FORM_RULES.email}}
            label={t('invite.email')}
            icon="mail"
          />
        </Hint>
        <FormTextField
          control={form.control}
          name="name"
          rules={FORM_RULES.name}
          label={t('invite.name')}
          icon="user"
          autoCapitalize="words"
        />
        <SectionHeader title={t('role')} />
        <RolePicker value={role} onChange={setRole} />
      </ScrollContent>
    </Screen>
  );
}
