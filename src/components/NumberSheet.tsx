import { type ComponentProps, type ReactNode, useState } from 'react';

import type { Validation } from '@/domain/numbers';

import { FormSheet } from './FormSheet';
import { NumberField } from './NumberField';

interface Props<T> extends Omit<ComponentProps<typeof FormSheet<T>>, 'validation' | 'children'> {
  initialValue: number | undefined;
  suffix?: string;
  isInteger?: boolean;
  validate: (text: string) => Validation<T>;
}

/** A sheet that edits one number. Its title labels the field. */
export function NumberSheet<T>({
  initialValue,
  suffix,
  isInteger,
  validate,
  ...props
}: Props<T>): ReactNode {
  const [text, setText] = useState(String(initialValue ?? ''));
  return (
    <FormSheet {...props} validation={validate(text)}>
      {(error) => (
        <NumberField
          autoFocus
          selectTextOnFocus
          isLabelHidden
          label={`${props.title} value`}
          value={text}
          suffix={suffix}
          isInteger={isInteger}
          error={error}
          onChangeText={setText}
        />
      )}
    </FormSheet>
  );
}
