import { isEqual } from 'es-toolkit';
import * as Haptics from 'expo-haptics';

import { useMember } from '@/core/auth/MemberProvider';
import { useSnackbar } from '@/core/SnackbarProvider';
import type { RecordChange } from '@/domain/records';

/**
 * Persists `changes` and resolves to whether that succeeded; a failure is shown to the member.
 * With `confirmation`, success gives a haptic and a snackbar with that text and Undo.
 */
type SaveRecords = (changes: readonly RecordChange[], confirmation?: string) => Promise<boolean>;

/** True if no change differs from the record that it replaced. */
function isNoOp(changes: readonly RecordChange[], inverseChanges: RecordChange[]): boolean {
  return changes.every(({ type, id, data }) =>
    inverseChanges.some(
      (inverse) => inverse.type === type && inverse.id === id && isEqual(inverse.data, data),
    ),
  );
}

export function useSaveRecords(): SaveRecords {
  const { records } = useMember();
  const showSnackbar = useSnackbar();

  async function persistChanges(changes: readonly RecordChange[]): Promise<RecordChange[] | null> {
    try {
      return await records.save(changes);
    } catch {
      showSnackbar({ text: 'That wasn’t saved. Free up some space on your phone and try again.' });
      return null;
    }
  }

  return async (changes, confirmation) => {
    const inverseChanges = await persistChanges(changes);
    if (!inverseChanges) return false;
    // A double tap saves twice, and only the first save's Undo restores anything.
    if (isNoOp(changes, inverseChanges)) return true;

    if (confirmation) {
      void Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light);
      showSnackbar({
        text: confirmation,
        action: { label: 'Undo', onPress: () => void persistChanges(inverseChanges) },
      });
    } else {
      // An earlier Undo restores whole records, so it could also revert this save.
      showSnackbar(null);
    }
    return true;
  };
}
