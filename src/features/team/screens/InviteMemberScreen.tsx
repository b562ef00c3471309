import {useState, type ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {useInviteMemberMutation, type MemberInvitation} from '@core/api/generated';
import {useFormSubmission} from '@core/api/useFormSubmission';
import {Hint} from '@core/hints/Hint';
import {FormTextField, Screen, ScrollContent, SectionHeader, SubmitBar} from '@shared/components';
import {EMAIL_INPUT_PROPS, FORM_RULES} from '@shared/utils/formRules';

import {RolePicker} from '../components/RolePicker';

export function InviteMemberScreen(): ReactElement {
  const {t} = useTranslation('team');
  const [inviteMember] = useInviteMemberMutation();
  const [role, setRole] = useState<MemberInvitation['role']>('manager');
  const form = useForm({defaultValues: {email: '', name: ''}});

  const submitForm = useFormSubmission(form, async ({email, name}) => {
    const memberInvitation = {email, role, name: name.trim() || null};
    const member = await inviteMember({memberInvitation}).unwrap();
    return t('invite.sent', {name: member.name});
  });

  return (
    <Screen
      header="close"
      title={t('invite.title')}
      footer={
        <SubmitBar control={form.control} label={t('invite.submit')} onSubmit={submitForm} />
      }>
      <ScrollContent>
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
