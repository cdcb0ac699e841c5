import type { ReactNode } from 'react';

import { FIELD_LIMITS } from '@/constants/generated/limits';

import { TextField } from '../../TextField';

interface Props {
  value: string;
  onChange: (name: string) => void;
}

export function NameField({ value, onChange }: Props): ReactNode {
  return (
    <TextField
      label="Name"
      value={value}
      maxLength={FIELD_LIMITS.PlanDay.title.max}
      error={value.trim() === '' ? 'Give it a name.' : undefined}
      returnKeyType="done"
      onChangeText={onChange}
    />
  );
}
