import { sortBy } from 'es-toolkit';
import { type ReactNode, useState } from 'react';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { ListGroup } from '@/components/ListGroup';
import { NotificationsOffBanner } from '@/components/reminders/NotificationsOffBanner';
import { ReminderRow } from '@/components/reminders/ReminderRow';
import { ReminderSheet } from '@/components/reminders/ReminderSheet';
import { Section } from '@/components/Section';
import { Skeleton } from '@/components/Skeleton';
import { StackScreen } from '@/components/StackScreen';
import { SwitchRow } from '@/components/SwitchRow';
import type { StoredRecord } from '@/domain/records';
import { useNotificationPermission } from '@/hooks/reminders/useNotificationPermission';
import { useProfile, useUpdateProfile } from '@/hooks/useProfile';
import { useRecords } from '@/hooks/useRecords';

export function RemindersScreen(): ReactNode {
  const reminders = useRecords('reminder');
  const { permission, requestPermission } = useNotificationPermission();
  const { showsPeriodOnLockScreen } = useProfile();
  const updateProfile = useUpdateProfile();
  const [sheet, setSheet] = useState<{ record?: StoredRecord<'reminder'> }>();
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
      {isDenied && <NotificationsOffBanner />}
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
            {sortBy(reminders, [({ data }) => data.time]).map((record) => (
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
