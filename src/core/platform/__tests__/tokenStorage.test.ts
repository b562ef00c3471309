import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {getGenericPassword, resetGenericPassword, setGenericPassword} from 'react-native-keychain';

import {createMemoryStorage} from '@testing/runtime';

import {createTokenStorage} from '../tokenStorage';

jest.mock('@react-native-async-storage/async-storage', () => ({createAsyncStorage: jest.fn()}));
jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: {},
  getGenericPassword: jest.fn(),
  resetGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
}));

const TOKENS = {accessToken: 'access-1', refreshToken: 'refresh-1'};

function installApp() {
  createAsyncStorage.mockReturnValue(createMemoryStorage());
}

beforeEach(async () => {
  installApp();
  await createTokenStorage().saveTokens(TOKENS);
  getGenericPassword.mockResolvedValue({password: setGenericPassword.mock.lastCall[1]});
});

it('restores the tokens at the next launch', async () => {
  expect(await createTokenStorage().loadTokens()).toEqual(TOKENS);
});

it('ignores the tokens of an earlier installation', async () => {
  installApp();

  expect(await createTokenStorage().loadTokens()).toBeNull();
});

it('finds no tokens after a backup is restored to another phone', async () => {
  getGenericPassword.mockResolvedValue(false);

  expect(await createTokenStorage().loadTokens()).toBeNull();
});

it('stays signed out when the keychain could not be cleared', async () => {
  resetGenericPassword.mockRejectedValueOnce(new Error('keychain is locked'));

  await Promise.allSettled([createTokenStorage().clearTokens()]);

  expect(await createTokenStorage().loadTokens()).toBeNull();
});
