import { mean } from 'es-toolkit';

import { FIELD_LIMITS } from '@/constants/generated/limits';

import { hasObservations } from '../cycle/cycleDay';
import { listPeriodStarts } from '../cycle/periods';
import { MAX_SYMPTOM_LENGTH } from '../cycle/symptoms';
import type { CycleDay, CycleEntry } from '../cycle/types';
import type { LocalDate } from '../dates';
import type { Schemas } from '../records';
import { removeUnstorableCharacters } from './recordValidation';
import type { Observation } from './vocabulary';

const FLOWS_ASCENDING: CycleDay['flow'][] = [null, 'none', 'spotting', 'light', 'medium', 'heavy'];

interface DayDraft {
  flow: CycleDay['flow'];
  symptoms: Set<string>;
  moods: Set<number>;
  energies: Set<number>;
  notes: Set<string>;
}

function getMeanRating(ratings: Set<number>): number | null {
  return ratings.size > 0 ? Math.round(mean([...ratings])) : null;
}

function truncateText(text: string, maxLength: number): string {
  return removeUnstorableCharacters(text.slice(0, maxLength)).trim();
}

/** Merges what any number of entries say about each date into one cycle day. */
export class CycleDayBuilder {
  private readonly drafts = new Map<LocalDate, DayDraft>();
  private readonly excludedDates = new Set<LocalDate>();

  /** The heaviest flow of a date is kept. */
  addFlow(date: LocalDate, flow: Schemas['Flow']): void {
    const draft = this.getDraft(date);
    if (FLOWS_ASCENDING.indexOf(flow) > FLOWS_ASCENDING.indexOf(draft.flow)) draft.flow = flow;
  }

  addObservation(date: LocalDate, { symptom, mood, energy }: Observation): void {
    const draft = this.getDraft(date);
    if (symptom) draft.symptoms.add(truncateText(symptom, MAX_SYMPTOM_LENGTH));
    if (mood) draft.moods.add(mood);
    if (energy) draft.energies.add(energy);
  }

  addNote(date: LocalDate, note: string): void {
    if (note.trim() !== '') this.getDraft(date).notes.add(note.trim().normalize('NFC'));
  }

  /** Excludes the cycle that contains `date` from predictions. */
  excludeCycle(date: LocalDate): void {
    this.excludedDates.add(date);
  }

  build(): { entries: CycleEntry[]; truncatedNoteCount: number } {
    const limits = FIELD_LIMITS.CycleDay;
    const days = new Map<LocalDate, CycleDay>();
    let truncatedNoteCount = 0;
    for (const [date, draft] of this.drafts) {
      const note = [...draft.notes].join('\n');
      if (note.length > limits.note.max) truncatedNoteCount += 1;
      const day = {
        flow: draft.flow,
        symptoms: [...draft.symptoms].slice(0, limits.symptoms.max),
        mood: getMeanRating(draft.moods),
        energy: getMeanRating(draft.energies),
        note: truncateText(note, limits.note.max),
      };
      if (day.flow !== null || hasObservations(day)) days.set(date, day);
    }

    const entries = [...days].map(([date, data]) => ({ date, data }));
    const starts = listPeriodStarts(entries);
    for (const date of this.excludedDates) {
      const start = starts.findLast((candidate) => candidate <= date);
      if (start) days.get(start)!.excludesCycle = true;
    }
    return { entries, truncatedNoteCount };
  }

  private getDraft(date: LocalDate): DayDraft {
    let draft = this.drafts.get(date);
    if (!draft) {
      draft = {
        flow: null,
        symptoms: new Set(),
        moods: new Set(),
        energies: new Set(),
        notes: new Set(),
      };
      this.drafts.set(date, draft);
    }
    return draft;
  }
}
