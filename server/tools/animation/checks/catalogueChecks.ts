import type { Family } from '../catalogue/families.ts';
import { findDuplicateClips } from './duplicateClips.ts';
import { findDuplicateTexts } from './duplicateTexts.ts';
import { checkMovement } from './movementChecks.ts';

/** Checks the `selected` families, also against the rest of `families`. Returns one line a failure. */
export function checkCatalogue(selected: Family[], families: Family[]): string[] {
  const entries = selected.flatMap((family) => family.entries);
  return [
    ...selected.flatMap(({ errors }) => errors),
    ...entries.flatMap((entry) =>
      checkMovement(entry).map((failure) => `${entry.exercise.id}: ${failure}`),
    ),
    ...findDuplicateTexts(entries, families),
    ...findDuplicateClips(
      entries,
      families.flatMap((family) => family.entries),
    ),
  ];
}
