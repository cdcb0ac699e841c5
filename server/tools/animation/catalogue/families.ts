import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';

import { getErrorMessage } from '../errorMessage.ts';
import { CATALOGUE_DIRECTORY } from '../paths.ts';
import type { Entry } from './entry.ts';
import { getEntryId, type ResolvedEntry, resolveEntry } from './entryResolution.ts';

export interface Family {
  /** `<group>/<file>` without the extension. */
  name: string;
  entries: ResolvedEntry[];
  /** Failures to import the file or to resolve an entry; they affect no other family. */
  errors: string[];
}

function listFamilyNames(): string[] {
  return readdirSync(CATALOGUE_DIRECTORY, { withFileTypes: true })
    .filter((group) => group.isDirectory())
    .flatMap(({ name: group }) =>
      readdirSync(join(CATALOGUE_DIRECTORY, group)).map((file) => `${group}/${file}`),
    )
    .filter((path) => path.endsWith('.ts'))
    .map((path) => path.replace(/\.ts$/, ''))
    .sort();
}

async function loadFamily(name: string): Promise<Family> {
  const family: Family = { name, entries: [], errors: [] };
  try {
    const module: { default: Entry[] } = await import(
      pathToFileURL(join(CATALOGUE_DIRECTORY, `${name}.ts`)).href
    );
    for (const entry of module.default) {
      try {
        family.entries.push(resolveEntry(entry));
      } catch (error) {
        family.errors.push(`${getEntryId(entry)}: ${getErrorMessage(error)}`);
      }
    }
  } catch (error) {
    family.errors.push(`${name}: ${getErrorMessage(error)}`);
  }
  return family;
}

function matchesFamily(name: string, filter: string): boolean {
  const path = filter.replace(/(\.ts|\/)$/, '');
  return name === path || name.startsWith(`${path}/`);
}

/** Loads the families that can match `filters`, or every family. */
export function loadFamilies(filters: string[] = []): Promise<Family[]> {
  const names = listFamilyNames();
  const hasOnlyPaths =
    filters.length > 0 &&
    filters.every((filter) => names.some((name) => matchesFamily(name, filter)));
  const selectedNames = hasOnlyPaths
    ? names.filter((name) => filters.some((filter) => matchesFamily(name, filter)))
    : names;
  return Promise.all(selectedNames.map(loadFamily));
}

/** Each filter is a group, a `<group>/<file>` or an exercise id; no filter selects everything. */
export function selectFamilies(families: Family[], filters: string[]): Family[] {
  if (filters.length === 0) return families;
  const unmatched = filters.filter(
    (filter) =>
      !families.some(
        ({ name, entries }) =>
          matchesFamily(name, filter) || entries.some(({ exercise }) => exercise.id === filter),
      ),
  );
  if (unmatched.length > 0) {
    throw new Error(`No group, family or valid exercise matches ${unmatched.join(', ')}`);
  }
  return families.flatMap((family) => {
    if (filters.some((filter) => matchesFamily(family.name, filter))) return [family];
    const entries = family.entries.filter(({ exercise }) => filters.includes(exercise.id));
    return entries.length > 0 ? [{ ...family, entries, errors: [] }] : [];
  });
}
