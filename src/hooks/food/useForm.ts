import { isEqual } from 'es-toolkit';
import { useState } from 'react';

import { useSnackbar } from '@/core/SnackbarProvider';
import type { FieldErrors, FormResult } from '@/domain/food/forms';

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
  const showSnackbar = useSnackbar();
  const [values, setValues] = useState(initialValues);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const { value, errors } = validate(values);

  return {
    values,
    errors: (isSubmitted && errors) || {},
    isDirty: !isEqual(values, initialValues),
    setField: (field, fieldValue) => setValues((current) => ({ ...current, [field]: fieldValue })),
    submit() {
      setIsSubmitted(true);
      // The invalid field may be scrolled out of view.
      if (errors) showSnackbar({ text: 'Check the fields marked in red.' });
      return value;
    },
  };
}
