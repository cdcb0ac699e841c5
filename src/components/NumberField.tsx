import type { ReactNode } from 'react';

import { TextField, type TextFieldProps } from './TextField';

/** A field with a numeric keypad. Its value stays text until a domain function validates it. */
export function NumberField({
  isInteger,
  ...props
}: TextFieldProps & { isInteger?: boolean }): ReactNode {
  return (
    <TextField
      variant="numeral"
      inputMode={isInteger ? 'numeric' : 'decimal'}
      maxLength={10}
      {...props}
    />
  );
}
