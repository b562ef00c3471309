import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useCancelActiveAgentRunsMutation, useUpdateProfileMutation} from '@core/api/generated';
import {useAiConsent} from '@core/consent/useAiConsent';
import {useCurrentUser} from '@core/session/useCurrentUser';
import {useToast} from '@core/toasts/useToast';
import {SwitchRow} from '@shared/components';

export function AiConsentRow(): ReactElement {
  const {t} = useTranslation('agent');
  const context = useCurrentUser().role === 'founder' ? 'founder' : undefined;
  const {hasConsent, requestConsent} = useAiConsent();
  const {showToast, showError} = useToast();
  const [updateProfile, {isLoading}] = useUpdateProfileMutation();
  const [cancelActiveRuns] = useCancelActiveAgentRunsMutation();

  async function withdrawConsent(): Promise<void> {
    const {error} = await updateProfile({profileUpdate: {aiConsent: false}});
    if (error) {
      showError(error);
      return;
    }
    // A failure needs no message, because the server also stops the runs by itself.
    await cancelActiveRuns();
    showToast(t('consent.withdrawn'));
  }

  return (
    <SwitchRow
      icon="sparkles"
      tone="accent"
      title={t('consent.setting')}
      subtitle={t('consent.settingDetail', {context})}
      isOn={hasConsent}
      disabled={isLoading}
      onChange={isOn => (isOn ? requestConsent() : withdrawConsent())}
    />
  );
}
