import * as AppleAuthentication from 'expo-apple-authentication';
import { AuthRequest, exchangeCodeAsync } from 'expo-auth-session';
import Constants from 'expo-constants';
import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';
import { Platform } from 'react-native';

export type IdentityProviderName = 'apple' | 'google';

interface Credential {
  identityToken: string;
  authorizationCode?: string;
}

/** Runs the provider's sign-in for `nonce`. Resolves to null if the member cancels. */
type RequestCredential = (nonce: string) => Promise<Credential | null>;

/** A provider that this phone cannot use is absent. */
export type IdentityProviders = Partial<Record<IdentityProviderName, RequestCredential>>;

const GOOGLE_ENDPOINTS = {
  authorizationEndpoint: 'https://accounts.google.com/o/oauth2/v2/auth',
  tokenEndpoint: 'https://oauth2.googleapis.com/token',
};

/** The provider receives the hash and the server the nonce, so a leaked token is useless alone. */
function hashNonce(nonce: string): Promise<string> {
  return digestStringAsync(CryptoDigestAlgorithm.SHA256, nonce);
}

async function requestAppleCredential(nonce: string): Promise<Credential | null> {
  try {
    const { identityToken, authorizationCode } = await AppleAuthentication.signInAsync({
      requestedScopes: [AppleAuthentication.AppleAuthenticationScope.EMAIL],
      nonce: await hashNonce(nonce),
    });
    // signInAsync rejects when either is missing.
    return { identityToken: identityToken!, authorizationCode: authorizationCode! };
  } catch (error) {
    if ((error as { code?: string }).code === 'ERR_REQUEST_CANCELED') return null;
    throw error;
  }
}

/** The authorization-code flow with PKCE, against Google directly. */
async function requestGoogleCredential(
  clientId: string,
  nonce: string,
): Promise<Credential | null> {
  const { ios, android } = Constants.expoConfig ?? {};
  const applicationId = Platform.OS === 'ios' ? ios?.bundleIdentifier : android?.package;
  const client = { clientId, redirectUri: `${applicationId}:/oauthredirect` };
  const request = new AuthRequest({
    ...client,
    scopes: ['openid', 'email'],
    extraParams: { nonce: await hashNonce(nonce), prompt: 'select_account' },
  });
  const result = await request.promptAsync(GOOGLE_ENDPOINTS);
  // Cancel on Google's consent page redirects with `access_denied`.
  if (result.type === 'error' && result.error?.code !== 'access_denied')
    throw new Error(`Google sign-in failed: ${result.error?.code}`);
  if (result.type !== 'success') return null;

  const { idToken } = await exchangeCodeAsync(
    { ...client, code: result.params.code!, extraParams: { code_verifier: request.codeVerifier! } },
    GOOGLE_ENDPOINTS,
  );
  if (!idToken) throw new Error('The token response from Google has no id_token');
  return { identityToken: idToken };
}

export function createDeviceIdentityProviders(): IdentityProviders {
  const googleClientId: string | undefined =
    Constants.expoConfig?.extra?.googleClientIds?.[Platform.OS];
  return {
    apple: Platform.OS === 'ios' ? requestAppleCredential : undefined,
    google: googleClientId ? (nonce) => requestGoogleCredential(googleClientId, nonce) : undefined,
  };
}
