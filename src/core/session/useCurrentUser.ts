import {createContext} from 'react';

import {useRequiredContext} from '@shared/hooks/useRequiredContext';
import type {Audience} from '@shared/types/feature';

import type {UserProfile} from '../api/generated';

export const CurrentUserContext = createContext<UserProfile | null>(null);

export function useCurrentUser(): UserProfile {
  return useRequiredContext(CurrentUserContext, 'CurrentUserContext');
}

export function isInAudience({role, isAdmin}: UserProfile, audience: Audience): boolean {
  const membershipByAudience: Record<Audience, boolean> = {
    everyone: true,
    member: role !== 'founder',
    founder: role === 'founder',
    director: role === 'director',
    admin: isAdmin,
    leadership: isAdmin || role === 'director',
  };
  return membershipByAudience[audience];
}
