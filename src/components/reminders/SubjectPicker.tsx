import type { ReactNode } from 'react';

import { REMINDER_LABELS } from '@/domain/reminders/reminders';
import type { Reminder } from '@/domain/reminders/schedule';
import { useRecords } from '@/hooks/useRecords';

import { Chip } from '../Chip';
import { ChipGroup } from '../ChipGroup';

type Subject = Pick<Reminder, 'kind' | 'habitId'>;

const GENERAL_KINDS = ['water', 'meal', 'workout', 'period', 'habit'] as const;

/** Chooses what a reminder is about: a general kind, or one of her habits. */
export function SubjectPicker({
  value,
  onChange,
}: {
  value: Subject;
  onChange: (subject: Subject) => void;
}): ReactNode {
  const habits = useRecords('habit') ?? [];
  const options: (Subject & { label: string })[] = [
    ...GENERAL_KINDS.map((kind) => ({ kind, label: REMINDER_LABELS[kind] })),
    ...habits.map(({ id, data }) => ({ kind: 'habit' as const, habitId: id, label: data.name })),
  ];
  return (
    <ChipGroup>
      {options.map(({ kind, habitId, label }) => (
        <Chip
          key={habitId ?? kind}
          label={label}
          isSelected={kind === value.kind && habitId === value.habitId}
          onPress={() => onChange({ kind, habitId })}
        />
      ))}
    </ChipGroup>
  );
}
