import {useCallback} from 'react';

import {selectUser} from '../session/sessionSlice';
import {useAppSelector} from '../store/hooks';
import {consentRequests} from './consentRequests';

interface AiConsent {
  hasConsent: boolean;
  /** Resolves to true once the server has stored the consent; asks the user when it is missing. */
  requestConsent: () => Promise<boolean>;
}

export function useAiConsent(): AiConsent {
  const hasConsent = useAppSelector(state => selectUser(state)?.aiConsent ?? false);
  const requestConsent = useCallback(
    async () => hasConsent || new Promise<boolean>(resolve => consentRequests.emitValue(resolve)),
    [hasConsent],
  );
  return {hasConsent, requestConsent};
}
