import { range } from 'es-toolkit';
import type { ReactNode } from 'react';

import { Column } from '../Layout';
import { SegmentedControl } from '../SegmentedControl';
import { Text } from '../Text';

const EFFORT_DESCRIPTIONS = [
  'Barely an effort',
  'Very easy',
  'Easy',
  'Comfortable',
  'Moderate',
  'Somewhat hard',
  'Hard',
  'Very hard',
  'Almost my limit',
  'All I had',
];

const OPTION_ROWS = [range(1, 6), range(6, 11)].map((values) =>
  values.map((value) => ({ value, label: String(value), accessibilityLabel: `Effort ${value}` })),
);

interface Props {
  value: number | null;
  onChange: (effort: number) => void;
}

/** Perceived effort from 1 to 10, in two rows so that each target stays 44 pt wide. */
export function EffortPicker({ value, onChange }: Props): ReactNode {
  return (
    <Column gap="sm">
      <Text variant="section">How hard did it feel?</Text>
      {OPTION_ROWS.map((options, index) => (
        <SegmentedControl
          key={index}
          isAccented
          label={index === 0 ? 'Effort 1 to 5' : 'Effort 6 to 10'}
          options={options}
          value={value}
          onChange={onChange}
        />
      ))}
      <Text
        variant="label"
        color={value === null ? 'textSecondary' : 'primaryText'}
        aria-live="polite"
      >
        {value === null
          ? 'Choose one: 1 is easiest, 10 is all you had.'
          : `${value} · ${EFFORT_DESCRIPTIONS[value - 1]}`}
      </Text>
    </Column>
  );
}
