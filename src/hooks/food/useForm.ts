import { useState } from 'react';

import type { FieldErrors, FormResult } from '@/domain/food/forms';

import { useIsDirty } from '../useIsDirty';

export interface Form<Values, Result> {
  values: Values;
  /** Empty until the first submission, and live from then on. */
  errors: FieldErrors<keyof Values & string>;
  isDirty: boolean;
  setField: <Field extends keyof Values>(field: Field, value: Values[Field]) => void;
  /** Returns the parsed values, or shows the errors and returns undefined. */
  submit: () => Result | undefined;
}

/** The state of a form whose rules are the domain function `validate`. */
export function useForm<Values, Result>(
  initialValues: Values,
  validate: (values: Values) => FormResult<Result, string>,
): Form<Values, Result> {
  const [values, setValues] = useState(initialValues);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const isDirty = useIsDirty(values);
  const { value, errors } = validate(values);

  return {
    values,
    errors: (isSubmitted && errors) || {},
    isDirty,
    setField: (field, fieldValue) => setValues((current) => ({ ...current, [field]: fieldValue })),
    submit() {
      setIsSubmitted(true);
      return value;
    },
  };
}
