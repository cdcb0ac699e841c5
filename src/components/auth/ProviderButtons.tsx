import type { ReactNode } from 'react';

import { useIdentityProviders } from '@/hooks/auth/useIdentityProviders';
import { useSignIn } from '@/hooks/auth/useSignIn';

import { Button } from '../Button';
import { FieldError } from '../FieldError';
import { Column } from '../Layout';
import { Text } from '../Text';

const LABELS = { apple: 'Continue with Apple', google: 'Continue with Google' };

export function ProviderButtons(): ReactNode {
  const providers = useIdentityProviders();
  const { isPending, error, signInWithProvider } = useSignIn();
  if (providers.length === 0) return null;
  return (
    <Column gap="md">
      <Text variant="overline" align="center">
        or
      </Text>
      {providers.map((provider) => (
        <Button
          key={provider}
          variant="secondary"
          icon={`logo-${provider}`}
          label={LABELS[provider]}
          disabled={isPending}
          onPress={() => signInWithProvider(provider)}
        />
      ))}
      <FieldError message={error} />
    </Column>
  );
}
