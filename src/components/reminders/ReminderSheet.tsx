import { type ReactNode, useState } from 'react';

import { useTheme } from '@/core/preferences/ThemeProvider';
import { useServices } from '@/core/services/ServicesProvider';
import { createDeletion, type StoredRecord } from '@/domain/records';
import {
  describeDays,
  EVERY_DAY,
  formatTimeOfDay,
  validateReminder,
} from '@/domain/reminders/reminders';
import type { Reminder } from '@/domain/reminders/schedule';
import { useNotificationPermission } from '@/hooks/reminders/useNotificationPermission';
import { useIsDirty } from '@/hooks/useIsDirty';
import { useRecords } from '@/hooks/useRecords';
import { useSaveRecords } from '@/hooks/useSaveRecords';

import { Card } from '../Card';
import { FieldError } from '../FieldError';
import { FormSheet } from '../FormSheet';
import { Icon } from '../Icon';
import { Row } from '../Layout';
import { Section } from '../Section';
import { Text } from '../Text';
import { WeekdayPicker } from '../WeekdayPicker';
import { NotificationsOffBanner } from './NotificationsOffBanner';
import { SubjectPicker } from './SubjectPicker';

interface Props {
  /** The reminder to edit. Without one, the sheet adds a reminder. */
  record?: StoredRecord<'reminder'>;
  /** Presets a new reminder to this habit. */
  habitId?: string;
  onClose: () => void;
}

export function ReminderSheet({ record, habitId, onClose }: Props): ReactNode {
  const { cryptography, TimePicker } = useServices();
  const { isDark } = useTheme();
  const { permission, requestPermission } = useNotificationPermission();
  const existingReminders = useRecords('reminder') ?? [];
  const saveRecords = useSaveRecords();
  const [id] = useState(() => record?.id ?? cryptography.createUuid());
  const [reminder, setReminder] = useState<Reminder>(
    record?.data ?? {
      kind: habitId ? 'habit' : 'water',
      habitId,
      time: '08:00',
      days: EVERY_DAY,
      enabled: true,
    },
  );
  const isDirty = useIsDirty(reminder);
  const days = reminder.kind === 'period' ? EVERY_DAY : reminder.days;

  return (
    <FormSheet
      title={record ? 'Edit reminder' : 'New reminder'}
      validation={validateReminder(id, { ...reminder, days, enabled: true }, existingReminders)}
      isDirty={isDirty}
      secondaryAction={
        record && {
          label: 'Delete reminder',
          isDestructive: true,
          onPress: () => saveRecords([createDeletion(record)], 'Reminder deleted'),
        }
      }
      onSave={(change) => {
        void requestPermission();
        return saveRecords([change], 'Reminder saved');
      }}
      onClose={onClose}
    >
      {(error) => (
        <>
          {permission === 'denied' && <NotificationsOffBanner />}
          <Section title="Remind me about">
            <SubjectPicker
              value={reminder}
              onChange={(subject) => setReminder({ ...reminder, ...subject })}
            />
          </Section>
          <Section title="Time">
            <TimePicker
              value={reminder.time}
              isDark={isDark}
              onChange={(time) => setReminder({ ...reminder, time })}
            >
              <Card>
                <Row justify="space-between">
                  <Text variant="numeralLarge">{formatTimeOfDay(reminder.time)}</Text>
                  <Icon name="time-outline" size={28} />
                </Row>
              </Card>
            </TimePicker>
          </Section>
          <Section title="Days">
            {reminder.kind === 'period' ? (
              <Text color="textSecondary">
                {describeDays(reminder)}. It moves with your prediction.
              </Text>
            ) : (
              <WeekdayPicker
                value={days}
                onChange={(newDays) => setReminder({ ...reminder, days: newDays })}
              />
            )}
          </Section>
          <FieldError message={error} />
        </>
      )}
    </FormSheet>
  );
}
