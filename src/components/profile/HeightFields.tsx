import { type ReactNode, useRef } from 'react';
import type { TextInput } from 'react-native';

import type { HeightText } from '@/domain/profile/measurements';
import type { UnitSystem } from '@/domain/units';

import { FieldError } from '../FieldError';
import { Column, Row } from '../Layout';
import { NumberField } from '../NumberField';

interface Props {
  value: HeightText;
  units: UnitSystem;
  error: string | undefined;
  onChange: (value: HeightText) => void;
  /** Called for the keyboard's return key in the last field. */
  onSubmit: () => void;
}

export function HeightFields({ value, units, error, onChange, onSubmit }: Props): ReactNode {
  const inchesRef = useRef<TextInput>(null);
  if (units === 'metric') {
    return (
      <NumberField
        label="Height"
        suffix="cm"
        value={value.centimetres}
        error={error}
        autoFocus
        onChangeText={(centimetres) => onChange({ ...value, centimetres })}
        onSubmitEditing={onSubmit}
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
          isInvalid={Boolean(error)}
          autoFocus
          onChangeText={(feet) => onChange({ ...value, feet })}
          submitBehavior="submit"
          onSubmitEditing={() => inchesRef.current?.focus()}
        />
        <NumberField
          fill
          ref={inchesRef}
          label="Inches"
          suffix="in"
          value={value.inches}
          isInvalid={Boolean(error)}
          onChangeText={(inches) => onChange({ ...value, inches })}
          onSubmitEditing={onSubmit}
        />
      </Row>
      <FieldError message={error} />
    </Column>
  );
}
