import { useEffect, useState } from 'react';

import { useMember } from '@/core/auth/MemberProvider';
import { useSnackbar } from '@/core/SnackbarProvider';
import type { EncryptedStore } from '@/core/storage/EncryptedStore';

/** The value is undefined while it loads and null when none is stored. Setting null removes it. */
type StoredValue<T> = [value: T | null | undefined, setValue: (value: T | null) => Promise<void>];

/** State that is encrypted on this phone and survives a restart, but never syncs. */
export function useStoredValue<T>(storage: EncryptedStore, name: string): StoredValue<T> {
  const showSnackbar = useSnackbar();
  const [value, setValue] = useState<T | null>();

  useEffect(() => {
    const adoptValue = (storedValue: T | null): void =>
      setValue((currentValue) => (currentValue === undefined ? storedValue : currentValue));
    storage.read<T>(name).then(
      (storedValue) => adoptValue(storedValue ?? null),
      () => adoptValue(null),
    );
  }, [storage, name]);

  async function persistValue(newValue: T | null): Promise<void> {
    setValue(newValue);
    const write = newValue === null ? storage.remove(name) : storage.write(name, newValue);
    await write.catch(() =>
      showSnackbar({ text: 'Your phone couldn’t keep this draft. Free up some space.' }),
    );
  }

  return [value, persistValue];
}

/** A draft of the signed-in member. `name` is constant, and one component at a time uses it. */
export function useDraft<T>(name: string): StoredValue<T> {
  return useStoredValue(useMember().storage, `drafts/${name}`);
}
