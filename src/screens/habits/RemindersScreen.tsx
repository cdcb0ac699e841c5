import { type ComponentProps, type ReactNode, useState } from 'react';
import { Linking } from 'react-native';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { ListGroup } from '@/components/ListGroup';
import { ReminderRow } from '@/components/reminders/ReminderRow';
import { ReminderSheet } from '@/components/reminders/ReminderSheet';
import { Section } from '@/components/Section';
import { Skeleton } from '@/components/Skeleton';
import { StackScreen } from '@/components/StackScreen';
import { SwitchRow } from '@/components/SwitchRow';
import { useNotificationPermission } from '@/hooks/reminders/useNotificationPermission';
import { useProfile, useUpdateProfile } from '@/hooks/useProfile';
import { useRecords } from '@/hooks/useRecords';

export function RemindersScreen(): ReactNode {
  const reminders = useRecords('reminder');
  const { permission, requestPermission } = useNotificationPermission();
  const { showsPeriodOnLockScreen } = useProfile();
  const updateProfile = useUpdateProfile();
  const [sheet, setSheet] = useState<Pick<ComponentProps<typeof ReminderSheet>, 'record'>>();
  const isDenied = permission === 'denied';

  return (
    <StackScreen
      title="Reminders"
      gap="xl"
      footer={
        <Button
          icon="add"
          label="Add a reminder"
          disabled={isDenied}
          onPress={() => setSheet({})}
        />
      }
    >
      {isDenied && (
        <Banner
          icon="notifications-off-outline"
          tone="primary"
          text="Notifications are off for Ritu, so reminders can’t reach you."
          action={{ label: 'Open settings', onPress: () => Linking.openSettings() }}
        />
      )}
      {!reminders && <Skeleton height={240} />}
      {reminders?.length === 0 && (
        <EmptyState
          icon="notifications"
          title="No reminders yet"
          message="Get a gentle nudge for water, meals, workouts, habits or your period."
        />
      )}
      {reminders && reminders.length > 0 && (
        <>
          {permission === 'undetermined' && (
            <Banner
              icon="notifications-outline"
              tone="primary"
              text="Allow notifications to get these on this phone."
              action={{ label: 'Allow', onPress: requestPermission }}
            />
          )}
          <ListGroup>
            {[...reminders]
              .sort((first, second) => first.data.time.localeCompare(second.data.time))
              .map((record) => (
                <ReminderRow
                  key={record.id}
                  record={record}
                  disabled={isDenied}
                  onPress={() => setSheet({ record })}
                />
              ))}
          </ListGroup>
          <Section title="Lock screen">
            <ListGroup>
              <SwitchRow
                title="Show details"
                subtitle="Lets reminders mention your period and name your habits"
                value={showsPeriodOnLockScreen}
                onChange={(value) => updateProfile({ showsPeriodOnLockScreen: value })}
              />
            </ListGroup>
          </Section>
        </>
      )}
      {sheet && <ReminderSheet {...sheet} onClose={() => setSheet(undefined)} />}
    </StackScreen>
  );
}
