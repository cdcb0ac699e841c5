import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Column, Row } from '@/components/Layout';
import { Logo } from '@/components/Logo';
import { WelcomeHero } from '@/components/onboarding/WelcomeHero';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { SPACING } from '@/constants/theme';
import { useAuthState } from '@/core/auth/AuthProvider';
import { ThemeProvider } from '@/core/preferences/ThemeProvider';
import type { ScreenProps } from '@/core/routes';

const MIN_REGULAR_HEIGHT = 700;

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>): ReactNode {
  const authState = useAuthState();
  const isAccountDeleted =
    authState.status === 'signedOut' && authState.reason === 'account_deleted';
  const isCompact = useWindowDimensions().height < MIN_REGULAR_HEIGHT;
  const headlineVariant = isCompact ? 'title' : 'display';
  const footer = (
    <>
      <Button
        label="Get started"
        onPress={() => navigation.navigate('Onboarding', { step: 'goal' })}
      />
      <Button
        variant="text"
        label="I already have an account"
        onPress={() => navigation.navigate('SignIn', { isNewMember: false })}
      />
    </>
  );

  return (
    <ThemeProvider isAlwaysDark>
      <Screen footer={footer} gap="lg">
        <Row gap="sm" style={{ paddingTop: SPACING.md }}>
          <Logo size={34} />
          <Text variant="title">Ritu</Text>
        </Row>
        {isAccountDeleted && (
          <Banner
            icon="checkmark-circle-outline"
            text="Your account and its data have been deleted."
          />
        )}
        <Column justify="center" style={{ flexGrow: 1 }}>
          <WelcomeHero isCompact={isCompact} />
        </Column>
        <Text variant={headlineVariant}>
          Train and eat in step with{' '}
          <Text variant={headlineVariant} role="none" color="primaryText">
            your body
          </Text>
        </Text>
        <Text color="textSecondary">
          Workouts, meals, water and your cycle in one private place. No ads, no trackers.
        </Text>
      </Screen>
    </ThemeProvider>
  );
}
