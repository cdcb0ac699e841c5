import { type ReactNode, useState } from 'react';

import { FIELD_LIMITS } from '@/constants/generated/limits';
import { validateNumber } from '@/domain/numbers';
import { useProfile, useUpdateProfile } from '@/hooks/useProfile';

import { FieldError } from '../FieldError';
import { Column } from '../Layout';
import { Stepper } from '../Stepper';

interface Props {
  field: 'cycleLengthDays' | 'periodLengthDays';
  label: string;
  caption: string;
}

/** Saves each valid length at once, and keeps invalid text with its error. */
export function LengthStepper({ field, label, caption }: Props): ReactNode {
  const storedLength = useProfile()[field];
  const updateProfile = useUpdateProfile();
  const [text, setText] = useState(String(storedLength));
  const limits = FIELD_LIMITS.Profile[field];
  const validateLength = (value: string): ReturnType<typeof validateNumber> =>
    validateNumber(value, limits, { unit: 'days', isInteger: true });

  function changeText(newText: string): void {
    setText(newText);
    const { value } = validateLength(newText);
    if (value !== undefined) void updateProfile({ [field]: value });
  }

  return (
    <Column fill gap="xs">
      <Stepper
        label={label}
        caption={caption}
        value={text}
        step={1}
        limits={limits}
        onChange={changeText}
      />
      <FieldError message={validateLength(text).error} />
    </Column>
  );
}
