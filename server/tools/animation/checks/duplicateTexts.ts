import { groupBy } from 'es-toolkit';

import { createSlug, type ResolvedEntry } from '../catalogue/entryResolution.ts';
import type { Family } from '../catalogue/families.ts';

function listUniqueKeys({ exercise }: ResolvedEntry): string[] {
  const names = [exercise.id, exercise.name, ...exercise.aliases].map(
    (name) => `name "${createSlug(name)}"`,
  );
  return [...new Set(names), `steps "${exercise.steps.join(' ')}"`];
}

/** Reports each id, name, alias or list of steps of `selected` that another exercise also has. */
export function findDuplicateTexts(selected: ResolvedEntry[], families: Family[]): string[] {
  const uses = families.flatMap(({ name: familyName, entries }) =>
    entries.flatMap((entry) => listUniqueKeys(entry).map((key) => ({ key, entry, familyName }))),
  );
  const usesByKey = groupBy(uses, ({ key }) => key);
  return selected.flatMap((entry) =>
    listUniqueKeys(entry).flatMap((key) => {
      const other = usesByKey[key]?.find((use) => use.entry !== entry);
      if (!other) return [];
      const owner = `${other.entry.exercise.id} in ${other.familyName}`;
      return [`${entry.exercise.id}: ${key} also belongs to ${owner}`];
    }),
  );
}
