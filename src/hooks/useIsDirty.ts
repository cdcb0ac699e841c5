import { isEqual } from 'es-toolkit';
import { useState } from 'react';

/** Whether `values` differs, by deep comparison, from its value at the first render. */
export function useIsDirty<T>(values: T): boolean {
  const [initialValues] = useState(() => values);
  return !isEqual(values, initialValues);
}
