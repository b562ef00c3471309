import type {TokenStorage} from '@shared/types/platform';

const STORAGE_KEY = 'dealwave.tokens';

export const tokenStorage: TokenStorage = {
  loadTokens: async () => JSON.parse(localStorage.getItem(STORAGE_KEY) ?? 'null'),
  saveTokens: async tokens => localStorage.setItem(STORAGE_KEY, JSON.stringify(tokens)),
  clearTokens: async () => localStorage.removeItem(STORAGE_KEY),
};
