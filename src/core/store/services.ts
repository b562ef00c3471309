import type {AxiosInstance} from 'axios';

import type {PlatformServices} from '@shared/types/platform';

import type {TokenManager} from '../session/tokenManager';

/** The third argument of every thunk. */
export interface AppServices {
  apiUrl: string;
  httpClient: AxiosInstance;
  platform: PlatformServices;
  tokenManager: TokenManager;
}
