import type {ReactElement} from 'react';
import {FormProvider, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {applyFormError} from '@core/api/formErrors';
import {
  useGetPrivateDealQuery,
  useInviteFounderMutation,
  type PrivateDeal,
} from '@core/api/generated';
import {useToast} from '@core/toasts/useToast';
import {AppText, Screen, ScrollContent} from '@shared/components';
import {useDiscardGuard} from '@shared/hooks/useDiscardGuard';
import type {ScreenProps} from '@shared/types/routes';

import {ContactFields} from '../components/ContactFields';
import {FormLoader} from '../components/FormLoader';
import {FounderPreview} from '../components/FounderPreview';
import {SubmitBar} from '../components/SubmitBar';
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
  const {showToast} = useToast();
  const [inviteFounder] = useInviteFounderMutation();
  const form = useForm({values: buildContactValues(deal), resetOptions: {keepDirtyValues: true}});
  const markSaved = useDiscardGuard(form.formState.isDirty);

  const submitForm = form.handleSubmit(async values => {
    const contactEmail = values.contactEmail.trim();
    try {
      const dealInvitation = {...parseContactValues(values), contactEmail};
      await inviteFounder({applicationId, dealInvitation}).unwrap();
      markSaved();
      showToast(t('invite.sent', {email: contactEmail}));
      onInvited();
    } catch (error) {
      applyFormError(form, error);
    }
  });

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
