import Constants from 'expo-constants';
import type { ReactNode } from 'react';

import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { Section } from '@/components/Section';
import { AccountCard } from '@/components/settings/AccountCard';
import { AppearanceCard } from '@/components/settings/AppearanceCard';
import { SignOutButton } from '@/components/settings/SignOutButton';
import { StackScreen } from '@/components/StackScreen';
import { SwitchRow } from '@/components/SwitchRow';
import { Text } from '@/components/Text';
import type { ScreenProps } from '@/core/routes';
import { useProfile, useUpdateProfile } from '@/hooks/useProfile';

export function SettingsScreen({ navigation: { navigate } }: ScreenProps<'Settings'>): ReactNode {
  const { swapsExercisesDuringPeriod } = useProfile();
  const updateProfile = useUpdateProfile();
  return (
    <StackScreen title="Settings" gap="xl">
      <AccountCard />
      <Section title="Tracking">
        <ListGroup>
          <ListRow icon="flag" title="Daily targets" onPress={() => navigate('Targets')} />
          <ListRow
            icon="checkmark-done"
            tone="success"
            title="Habits"
            onPress={() => navigate('Habits')}
          />
          <ListRow
            icon="notifications"
            tone="water"
            title="Reminders"
            onPress={() => navigate('Reminders')}
          />
          <ListRow
            icon="moon"
            tone="period"
            title="Cycle and life stage"
            onPress={() => navigate('CycleSettings')}
          />
          <SwitchRow
            icon="barbell"
            tone="luteal"
            title="Gentler workouts on my period"
            value={swapsExercisesDuringPeriod}
            onChange={(value) => updateProfile({ swapsExercisesDuringPeriod: value })}
          />
        </ListGroup>
      </Section>
      <Section title="Units and appearance">
        <AppearanceCard />
      </Section>
      <Section title="Your data">
        <ListGroup>
          <ListRow
            icon="shield-checkmark"
            tone="fertile"
            title="Privacy and data"
            subtitle="App lock, export, delete account"
            onPress={() => navigate('Privacy')}
          />
          <ListRow
            icon="download"
            tone="luteal"
            title="Import your history"
            subtitle="From Clue, Flo, Apple Health and more"
            onPress={() => navigate('Import')}
          />
          <ListRow icon="sync" tone="water" title="Sync" onPress={() => navigate('SyncStatus')} />
        </ListGroup>
      </Section>
      <Section title="Help and about">
        <ListGroup>
          <ListRow title="Help lines" onPress={() => navigate('HelpLines')} />
          <ListRow
            title="Medical disclaimer"
            onPress={() => navigate('Legal', { page: 'disclaimer' })}
          />
          <ListRow title="Privacy policy" onPress={() => navigate('Legal', { page: 'privacy' })} />
          <ListRow title="Terms" onPress={() => navigate('Legal', { page: 'terms' })} />
          <ListRow title="Data credits" onPress={() => navigate('Legal', { page: 'credits' })} />
        </ListGroup>
      </Section>
      <SignOutButton />
      <Text variant="caption" color="textSecondary" align="center">
        Ritu {Constants.expoConfig?.version}
      </Text>
    </StackScreen>
  );
}
