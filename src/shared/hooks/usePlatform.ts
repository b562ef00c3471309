import {createContext} from 'react';

import type {PlatformServices} from '../types/platform';
import {useRequiredContext} from './useRequiredContext';

export const PlatformContext = createContext<PlatformServices | null>(null);

export function usePlatform(): PlatformServices {
  return useRequiredContext(PlatformContext, 'PlatformContext');
}
