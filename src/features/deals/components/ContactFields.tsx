import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {FormTextField} from '@shared/components';
import {EMAIL_INPUT_PROPS, FORM_RULES} from '@shared/utils/formRules';

import type {ContactValues} from '../services/contact';

interface ContactFieldsProps {
  isInvitation?: boolean;
}

export function ContactFields({isInvitation = false}: ContactFieldsProps): ReactElement {
  const {t} = useTranslation('deals');
  return (
    <>
      <FormTextField<ContactValues>
        name="contactName"
        label={t('contact.name')}
        icon="user"
        autoCapitalize="words"
        autoCorrect={false}
      />
      <FormTextField<ContactValues>
        {...EMAIL_INPUT_PROPS}
        name="contactEmail"
        rules={isInvitation ? FORM_RULES.required : undefined}
        label={t('contact.email')}
        icon="mail"
        autoComplete="off"
        helpText={isInvitation ? undefined : t('contact.help')}
      />
    </>
  );
}
