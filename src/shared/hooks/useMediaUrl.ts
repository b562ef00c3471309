import {createContext, useCallback} from 'react';

import {useRequiredContext} from './useRequiredContext';

export const ApiUrlContext = createContext<string | null>(null);

/** Returns a function that makes the API's relative media URLs absolute; local URIs pass through. */
export function useMediaUrl(): (url: string) => string {
  const apiUrl = useRequiredContext(ApiUrlContext, 'ApiUrlContext');
  return useCallback(url => (url.startsWith('/') ? `${apiUrl}${url}` : url), [apiUrl]);
}
