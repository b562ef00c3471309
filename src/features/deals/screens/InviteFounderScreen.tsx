import type {ReactElement} from 'react';
import {FormProvider, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {
  useGetPrivateDealQuery,
  useInviteFounderMutation,
  type PrivateDeal,
} from '@core/api/generated';
import {useFormSubmission} from '@core/api/useFormSubmission';
import {AppText, Screen, ScrollContent, SubmitBar} from '@shared/components';
import type {ScreenProps} from '@shared/types/routes';

import {ContactFields} from '../components/ContactFields';
import {FormLoader} from '../components/FormLoader';
import {FounderPreview} from '../components/FounderPreview';
import {buildContactValues, parseContactValues} from '../services/contact';

interface InvitationFormProps {
  applicationId: string;
  deal: PrivateDeal;
  submitLabel: string;
  onInvited: () => void;
}

function InvitationForm({
  applicationId,
  deal,
  submitLabel,
  onInvited,
}: InvitationFormProps): ReactElement {
  const {t} = useTranslation('deals');
  const [inviteFounder] = useInviteFounderMutation();
  const form = useForm({values: buildContactValues(deal), resetOptions: {keepDirtyValues: true}});

  const submitForm = useFormSubmission(
    form,
    async values => {
      const contactEmail = values.contactEmail.trim();
      const dealInvitation = {...parseContactValues(values), contactEmail};
      await inviteFounder({applicationId, dealInvitation}).unwrap();
      return t('invite.sent', {email: contactEmail});
    },
    onInvited,
  );

  return (
    <FormProvider {...form}>
      <Screen
        header="close"
        title={t('invite.title')}
        footer={<SubmitBar label={submitLabel} onSubmit={submitForm} />}>
        <ScrollContent>
          <AppText color="secondary">{t('invite.intro')}</AppText>
          <ContactFields isInvitation />
          <FounderPreview deal={deal} />
        </ScrollContent>
      </Screen>
    </FormProvider>
  );
}

export function InviteFounderScreen({
  navigation,
  route,
}: ScreenProps<'InviteFounder'>): ReactElement {
  const {t} = useTranslation('deals');
  const {applicationId, nextRoute} = route.params;
  const dealQuery = useGetPrivateDealQuery({applicationId});

  function leaveScreen(): void {
    if (nextRoute) {
      navigation.replace(nextRoute, {applicationId});
    } else {
      navigation.goBack();
    }
  }

  return (
    <FormLoader title={t('invite.title')} query={dealQuery}>
      {deal => (
        <InvitationForm
          applicationId={applicationId}
          deal={deal}
          submitLabel={t(nextRoute ? 'invite.sendAndContinue' : 'invite.send')}
          onInvited={leaveScreen}
        />
      )}
    </FormLoader>
  );
}
