import { useState } from 'react';

import { ApiClient } from '@/core/api/ApiClient';
import { ApiError, isConnectionError } from '@/core/api/ApiError';
import { useAuth } from '@/core/auth/AuthProvider';
import type { IdentityProviderName } from '@/core/services/identityProviders';
import { useServices } from '@/core/services/ServicesProvider';
import { formatCount } from '@/domain/numbers';

interface SignIn {
  isPending: boolean;
  /** The last request's failure, in the member's words. */
  error: string | undefined;
  clearError(): void;
  /** Resolves to whether the code was sent. */
  requestCode(email: string): Promise<boolean>;
  /** Signs in on success. Resolves to whether the code was accepted. */
  verifyCode(email: string, code: string): Promise<boolean>;
  /** Does nothing if she cancels the provider's prompt. */
  signInWithProvider(provider: IdentityProviderName): Promise<boolean>;
}

const MESSAGES_BY_CODE: Record<string, string> = {
  invalid_code: 'That code isn’t right. Check it and try again.',
  code_expired: 'That code has expired. Ask for a new one below.',
  invalid_identity_token: 'We couldn’t confirm that sign-in. Try again, or use your e-mail.',
  mail_unavailable: 'We couldn’t send the e-mail just now. Try again in a moment.',
};

function describeFailure(error: unknown): string {
  if (!(error instanceof ApiError)) return 'Signing in didn’t work. Please try again.';
  const message = MESSAGES_BY_CODE[error.code];
  if (message) return message;
  if (isConnectionError(error)) return 'Needs connection. Check your internet and try again.';
  if (error.status === 429) {
    const minuteCount = Math.ceil((error.retryAfterSeconds ?? 60) / 60);
    return `Too many attempts. Try again in ${formatCount(minuteCount, 'minute')}.`;
  }
  return 'Check your e-mail address and try again.';
}

export function useSignIn(): SignIn {
  const services = useServices();
  const api = new ApiClient(services);
  const auth = useAuth();
  const [isPending, setIsPending] = useState(false);
  const [error, setError] = useState<string>();

  async function trackRequest(request: Promise<unknown>): Promise<boolean> {
    setIsPending(true);
    setError(undefined);
    const failure = await request.then(() => undefined, describeFailure);
    setError(failure);
    setIsPending(false);
    return failure === undefined;
  }

  async function exchangeCredential(provider: IdentityProviderName): Promise<void> {
    const nonce = services.cryptography.createUuid();
    const credential = await services.identityProviders[provider]?.(nonce);
    if (!credential) return;
    await auth.signIn(
      await api.request('post', '/auth/oauth', { body: { provider, nonce, ...credential } }),
    );
  }

  return {
    signInWithProvider: (provider) => trackRequest(exchangeCredential(provider)),
    isPending,
    error,
    clearError: () => setError(undefined),
    requestCode: (email) => trackRequest(api.request('post', '/auth/code', { body: { email } })),
    verifyCode: (email, code) =>
      trackRequest(
        api
          .request('post', '/auth/verify', { body: { email, code } })
          .then((session) => auth.signIn(session)),
      ),
  };
}
