import type { ReactNode } from 'react';
import { Divider } from 'react-native-paper';

import { SPACING } from '@/constants/theme';
import { useIdentityProviders } from '@/hooks/auth/useIdentityProviders';
import { useSignIn } from '@/hooks/auth/useSignIn';

import { Button } from '../Button';
import { FieldError } from '../FieldError';
import { Column, Row } from '../Layout';
import { Text } from '../Text';

const LABELS = { apple: 'Continue with Apple', google: 'Continue with Google' };

export function ProviderButtons(): ReactNode {
  const providers = useIdentityProviders();
  const { isPending, error, signInWithProvider } = useSignIn();
  if (providers.length === 0) return null;
  return (
    <Column gap="md">
      <Row gap="md" style={{ marginBottom: SPACING.md }}>
        <Divider style={{ flex: 1 }} />
        <Text variant="overline">or</Text>
        <Divider style={{ flex: 1 }} />
      </Row>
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
