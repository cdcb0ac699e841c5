import type { CycleDays } from './types';

/** The server's limit on each element of `CycleDay.symptoms`. */
export const MAX_SYMPTOM_LENGTH = 40;

/** Most common first. A symptom is stored as this text, like the member's own symptoms. */
export const BUILT_IN_SYMPTOMS = [
  'Cramps',
  'Bloating',
  'Headache',
  'Back ache',
  'Tender breasts',
  'Cravings',
  'Acne',
  'Fatigue',
  'Nausea',
  'Mood swings',
  'Anxiety',
  'Irritability',
  'Poor sleep',
  'Migraine',
  'Pelvic pain',
  'Joint pain',
  'Dizziness',
  'Constipation',
  'Diarrhoea',
  'Hot flushes',
  'Night sweats',
  'Brain fog',
];

/** Every symptom, the member's most logged first, then the remaining built-in ones. */
export function listSymptomOptions(days: CycleDays): string[] {
  const counts = new Map(BUILT_IN_SYMPTOMS.map((symptom) => [symptom, 0]));
  for (const { symptoms } of days.values()) {
    for (const symptom of symptoms) counts.set(symptom, (counts.get(symptom) ?? 0) + 1);
  }
  return [...counts].sort((left, right) => right[1] - left[1]).map(([symptom]) => symptom);
}

/** Reuses the spelling in `options`, so that "cramps" and "Cramps" are one symptom. */
export function normalizeSymptom(text: string, options: readonly string[]): string | null {
  const name = text.trim().replace(/\s+/g, ' ');
  if (name === '') return null;
  return options.find((option) => option.toLowerCase() === name.toLowerCase()) ?? name;
}
