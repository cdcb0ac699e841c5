import { type ComponentProps, type ReactNode, useState } from 'react';

import type { Validation } from '@/domain/numbers';
import { useIsDirty } from '@/hooks/useIsDirty';

import { FormSheet } from './FormSheet';
import { NumberField } from './NumberField';

interface Props<T> extends Omit<
  ComponentProps<typeof FormSheet<T>>,
  'validation' | 'isDirty' | 'children'
> {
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
  const isDirty = useIsDirty(text);
  return (
    <FormSheet {...props} isDirty={isDirty} validation={validate(text)}>
      {(error, submitForm) => (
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
          onSubmitEditing={submitForm}
        />
      )}
    </FormSheet>
  );
}
