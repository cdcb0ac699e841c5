import { lowerCase, upperFirst } from 'es-toolkit';

import { BUILT_IN_SYMPTOMS } from '../cycle/symptoms';
import type { Schemas } from '../records';

/** What one of another app's terms means in Ritu. Ratings are from 1 to 5. */
export interface Observation {
  symptom?: string;
  mood?: number;
  energy?: number;
}

/** Removes letter case, spaces and punctuation, so that `Tender_Breasts` is `tenderbreasts`. */
export function toKey(text: string): string {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[^a-z0-9]/g, '');
}

const SYMPTOM_SYNONYMS = {
  Cramps: ['period cramps', 'abdominal cramps', 'drawing pain'],
  Bloating: ['bloated'],
  'Back ache': ['lower back', 'lower back pain'],
  'Tender breasts': ['breast tenderness', 'breast pain'],
  Cravings: ['craving'],
  Nausea: ['nauseous', 'nauseated'],
  'Mood swings': ['swings', 'mood changes'],
  Anxiety: ['anxious', 'panic'],
  Irritability: ['angry', 'irritable', 'irritated'],
  'Poor sleep': ['insomnia', 'sleep changes'],
  Migraine: ['migraine with aura'],
  'Joint pain': ['joint'],
  Constipation: ['constipated'],
  Diarrhoea: ['diarrhea'],
  'Hot flushes': ['hot flashes'],
  'Ovulation pain': ['ovulation', 'ovulation pain'],
  Stress: ['stressed'],
  PMS: ['pms'],
};

const MOOD_RATINGS = {
  depressed: 1,
  sad: 2,
  indifferent: 3,
  neutral: 3,
  fine: 3,
  balanced: 4,
  calm: 4,
  happy: 5,
};

const ENERGY_RATINGS = {
  exhausted: 1,
  tired: 2,
  'low energy': 2,
  energetic: 4,
  'high energy': 4,
  energized: 5,
  'fully energized': 5,
};

/** Terms that record the absence of symptoms. */
const NEUTRAL_TERMS = ['pain free', 'everything is fine', 'none'];

const OBSERVATIONS = new Map<string, Observation>(
  [
    ...BUILT_IN_SYMPTOMS.map((symptom) => [symptom, { symptom }] as const),
    ...Object.entries(SYMPTOM_SYNONYMS).flatMap(([symptom, terms]) =>
      terms.map((term) => [term, { symptom }] as const),
    ),
    ...Object.entries(MOOD_RATINGS).map(([term, mood]) => [term, { mood }] as const),
    ...Object.entries(ENERGY_RATINGS).map(([term, energy]) => [term, { energy }] as const),
    ...NEUTRAL_TERMS.map((term) => [term, {}] as const),
  ].map(([term, observation]) => [toKey(term), observation]),
);

const FLOWS = new Map<string, Schemas['Flow']>([
  ['none', 'none'],
  ['spotting', 'spotting'],
  ['light', 'light'],
  ['medium', 'medium'],
  ['unspecified', 'medium'],
  ['heavy', 'heavy'],
  ['veryheavy', 'heavy'],
]);

/** The flow of each numeric level in drip and Flo. */
export const FLOW_BY_LEVEL: readonly Schemas['Flow'][] = ['spotting', 'light', 'medium', 'heavy'];

export function findFlow(term: string): Schemas['Flow'] | undefined {
  return FLOWS.get(toKey(term));
}

export function findObservation(term: string): Observation | undefined {
  return OBSERVATIONS.get(toKey(term));
}

/** A term with no equivalent becomes one of the member's own symptoms: `LegPain` is `Leg pain`. */
export function toObservation(term: string): Observation {
  return findObservation(term) ?? { symptom: upperFirst(lowerCase(term)) };
}
