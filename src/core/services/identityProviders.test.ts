import { AuthRequest } from 'expo-auth-session';

import { createDeviceIdentityProviders } from './identityProviders';

jest.mock('expo-apple-authentication', () => ({}));
jest.mock('expo-auth-session', () => ({ AuthRequest: jest.fn() }));
jest.mock('expo-constants', () => ({
  expoConfig: { extra: { googleClientIds: { android: 'client-id' } } },
}));
jest.mock('expo-crypto', () => ({ CryptoDigestAlgorithm: {}, digestStringAsync: jest.fn() }));
jest.mock('react-native', () => ({ Platform: { OS: 'android' } }));

function signInWithGoogleError(code: string) {
  AuthRequest.mockReturnValue({ promptAsync: async () => ({ type: 'error', error: { code } }) });
  return createDeviceIdentityProviders().google('nonce');
}

test('Cancel on Google’s consent page is a cancellation', async () => {
  await expect(signInWithGoogleError('access_denied')).resolves.toBeNull();
});

test('any other error from Google rejects', async () => {
  await expect(signInWithGoogleError('state_mismatch')).rejects.toThrow('state_mismatch');
});
