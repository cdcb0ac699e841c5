import type { ReactNode } from 'react';

import type { HeightText } from '@/domain/profile/measurements';
import type { UnitSystem } from '@/domain/units';

import { FieldError } from '../FieldError';
import { Column, Row } from '../Layout';
import { NumberField } from '../NumberField';

interface Props {
  value: HeightText;
  units: UnitSystem;
  error: string | undefined;
  autoFocus?: boolean;
  onChange: (value: HeightText) => void;
}

export function HeightFields({ value, units, error, autoFocus, onChange }: Props): ReactNode {
  if (units === 'metric') {
    return (
      <NumberField
        label="Height"
        suffix="cm"
        value={value.centimetres}
        error={error}
        autoFocus={autoFocus}
        onChangeText={(centimetres) => onChange({ ...value, centimetres })}
      />
    );
  }
  return (
    <Column gap="xs">
      <Row gap="md">
        <NumberField
          fill
          isInteger
          label="Feet"
          suffix="ft"
          value={value.feet}
          autoFocus={autoFocus}
          onChangeText={(feet) => onChange({ ...value, feet })}
        />
        <NumberField
          fill
          label="Inches"
          suffix="in"
          value={value.inches}
          onChangeText={(inches) => onChange({ ...value, inches })}
        />
      </Row>
      <FieldError message={error} />
    </Column>
  );
}
