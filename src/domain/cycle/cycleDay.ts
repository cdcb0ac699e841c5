import type { CycleDay } from './types';

export const EMPTY_CYCLE_DAY: CycleDay = {
  flow: null,
  symptoms: [],
  mood: null,
  energy: null,
  note: '',
};

/** Whether `day` holds anything besides flow that the member logged. */
export function hasObservations(day: CycleDay): boolean {
  return day.symptoms.length > 0 || day.mood !== null || day.energy !== null || day.note !== '';
}
