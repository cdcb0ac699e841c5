import { xor } from 'es-toolkit';
import type { ReactNode } from 'react';

import { WEEKDAY_NAMES } from '@/domain/reminders/reminders';

import { Chip } from './Chip';
import { ChipGroup } from './ChipGroup';

interface Props {
  /** ISO weekdays. */
  value: number[];
  onChange: (weekdays: number[]) => void;
}

export function WeekdayPicker({ value, onChange }: Props): ReactNode {
  return (
    <ChipGroup>
      {WEEKDAY_NAMES.map((name, index) => (
        <Chip
          key={name}
          label={name.slice(0, 3)}
          aria-label={name}
          isSelected={value.includes(index + 1)}
          onPress={() => onChange(xor(value, [index + 1]))}
        />
      ))}
    </ChipGroup>
  );
}
