import type { ReactNode } from 'react';

import { Column, Row } from '../Layout';
import { SegmentedControl } from '../SegmentedControl';
import { Text } from '../Text';

export interface Scale {
  label: string;
  options: { value: number; label: string; accessibilityLabel: string }[];
  /** The meaning of the first and of the last option. */
  endLabels: [string, string];
}

/** A scale from 1 to 5. */
export function createRatingScale(label: string, endLabels: [string, string]): Scale {
  const options = [1, 2, 3, 4, 5].map((value) => ({
    value,
    label: String(value),
    accessibilityLabel: `${label} ${value} of 5`,
  }));
  return { label, options, endLabels };
}

export const ENERGY_SCALE = createRatingScale('Energy', ['Drained', 'Full of energy']);

interface Props {
  scale: Scale;
  value: number | null;
  onChange: (value: number) => void;
}

export function RatingScale({ scale, value, onChange }: Props): ReactNode {
  return (
    <Column gap="xs">
      <SegmentedControl
        isAccented
        label={scale.label}
        options={scale.options}
        value={value}
        onChange={onChange}
      />
      <Row justify="space-between">
        {scale.endLabels.map((endLabel) => (
          <Text key={endLabel} variant="caption" color="textSecondary">
            {endLabel}
          </Text>
        ))}
      </Row>
    </Column>
  );
}
