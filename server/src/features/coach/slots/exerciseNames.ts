import type { Exercise } from '../../exercises/schemas.ts';
import { splitWords } from '../understanding/normalization.ts';

/** A word that ends many exercise names but identifies none. */
const GENERIC_WORDS = new Set(
  splitWords(`across arm around away back ball band bench body chair down exercise floor flow forward hip hold in
    knee leg machine morning off on out over place pose position side step stretch through up walk wall`),
);

const MAX_NAME_WORD_COUNT = 6;

function listStems(text: string): string[] {
  return splitWords(text.toLowerCase().replace(/['’]/g, '')).map((word) =>
    word.replace(/(?<=ch|sh|ss|x)es$|(?<!s)s$/, ''),
  );
}

/** Lists each run of consecutive words, joined so that "push up" equals "pushup". Longest first. */
function listPhrases(text: string): string[] {
  // "In place of" would otherwise name "Jog in place".
  const stems = listStems(text.replaceAll('in place of', 'instead of'));
  return stems
    .flatMap((_stem, start) =>
      Array.from({ length: MAX_NAME_WORD_COUNT }, (_value, index) =>
        stems.slice(start, start + index + 1).join(''),
      ),
    )
    .filter((phrase) => !GENERIC_WORDS.has(phrase))
    .sort((a, b) => b.length - a.length);
}

/** Lists the names of `exercise` in full, and without their leading or trailing qualifiers. */
function listNameKeys({ name, aliases }: Exercise): { fullKeys: string[]; partialKeys: string[] } {
  const names = [name, ...aliases].map(listStems);
  return {
    fullKeys: names.map((stems) => stems.join('')),
    partialKeys: names.flatMap((stems) => [
      ...stems.map((_stem, start) => stems.slice(start).join('')),
      stems.filter((stem) => stem !== 'pose').join(''),
    ]),
  };
}

/** Orders staples before variations, and plain names before qualified ones. */
export function compareByProminence(a: Exercise, b: Exercise): number {
  return (
    a.tier - b.tier || a.equipment.length - b.equipment.length || a.name.length - b.name.length
  );
}

const indexCache = new WeakMap<Exercise[], Map<string, Exercise>>();

/** "Squat" names several exercises: a full name wins, and otherwise the most prominent one. */
function getNameIndex(exercises: Exercise[]): Map<string, Exercise> {
  const cachedIndex = indexCache.get(exercises);
  if (cachedIndex) return cachedIndex;
  // A later entry of a map replaces an earlier one.
  const ascendingExercises = exercises.toSorted(compareByProminence).reverse();
  const index = new Map(
    (['partialKeys', 'fullKeys'] as const).flatMap((keyType) =>
      ascendingExercises.flatMap((exercise) =>
        listNameKeys(exercise)[keyType].map((key) => [key, exercise] as const),
      ),
    ),
  );
  indexCache.set(exercises, index);
  return index;
}

/** Finds the exercise that the longest phrase of `text` names. */
export function findNamedExercise(text: string, exercises: Exercise[]): Exercise | undefined {
  const index = getNameIndex(exercises);
  return listPhrases(text)
    .map((phrase) => index.get(phrase))
    .find(Boolean);
}
