import {useLayoutEffect, useState} from 'react';

import {useUpdateProfileMutation} from '@core/api/generated';
import {consentRequests, type ConsentResolver} from '@core/consent/consentRequests';

interface ConsentRequest {
  isOpen: boolean;
  isSaving: boolean;
  error: unknown;
  acceptRequest: () => Promise<void>;
  declineRequest: () => void;
}

export function useConsentRequest(): ConsentRequest {
  const [resolvers, setResolvers] = useState<ConsentResolver[]>([]);
  const [updateProfile, {isLoading, error, reset}] = useUpdateProfileMutation();

  // A layout effect, so that it listens before a screen's mount effect can ask.
  useLayoutEffect(
    () => consentRequests.addListener(resolve => setResolvers(pending => [...pending, resolve])),
    [],
  );

  function closeRequest(hasConsent: boolean): void {
    resolvers.forEach(resolve => resolve(hasConsent));
    setResolvers([]);
    reset();
  }

  async function acceptRequest(): Promise<void> {
    const {data: profile} = await updateProfile({profileUpdate: {aiConsent: true}});
    if (profile) {
      closeRequest(true);
    }
  }

  return {
    isOpen: resolvers.length > 0,
    isSaving: isLoading,
    error,
    acceptRequest,
    declineRequest: () => closeRequest(false),
  };
}
