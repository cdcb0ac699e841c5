import type { ReactNode } from 'react';

import type { Tone } from '@/constants/theme';
import { useSnackbar } from '@/core/SnackbarProvider';
import type { StoredRecord } from '@/domain/records';
import {
  describeDays,
  formatTimeOfDay,
  REMINDER_LABELS,
  validateReminder,
} from '@/domain/reminders/reminders';
import type { ReminderKind } from '@/domain/reminders/schedule';
import { useRecords } from '@/hooks/useRecords';
import { useSaveRecords } from '@/hooks/useSaveRecords';

import type { IconName } from '../Icon';
import { ListRow } from '../ListRow';
import { Switch } from '../Switch';

const ICONS: Record<ReminderKind, { icon: IconName; tone: Tone }> = {
  water: { icon: 'water', tone: 'water' },
  meal: { icon: 'restaurant', tone: 'primary' },
  workout: { icon: 'barbell', tone: 'luteal' },
  habit: { icon: 'checkmark-done', tone: 'success' },
  period: { icon: 'moon', tone: 'period' },
};

interface Props {
  record: StoredRecord<'reminder'>;
  disabled: boolean;
  onPress: () => void;
}

export function ReminderRow({ record: { id, data }, disabled, onPress }: Props): ReactNode {
  const reminders = useRecords('reminder') ?? [];
  const habit = useRecords('habit')?.find((candidate) => candidate.id === data.habitId);
  const saveRecords = useSaveRecords();
  const showSnackbar = useSnackbar();
  const title = `${habit?.data.name ?? REMINDER_LABELS[data.kind]} · ${formatTimeOfDay(data.time)}`;

  function setEnabled(enabled: boolean): void {
    const result = validateReminder(id, { ...data, enabled }, reminders);
    if (result.error === undefined) void saveRecords([result.value]);
    else showSnackbar({ text: result.error });
  }

  return (
    <ListRow
      {...ICONS[data.kind]}
      title={title}
      subtitle={describeDays(data)}
      disabled={disabled}
      onPress={onPress}
      trailing={
        <Switch label={title} value={data.enabled} disabled={disabled} onChange={setEnabled} />
      }
    />
  );
}
