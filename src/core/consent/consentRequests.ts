import {createEmitter} from '@shared/utils/emitter';

export type ConsentResolver = (hasConsent: boolean) => void;

/** Carries requests from any screen or sheet to the one mounted consent sheet. */
export const consentRequests = createEmitter<ConsentResolver>();
