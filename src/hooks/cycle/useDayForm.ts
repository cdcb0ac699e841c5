import { isEqual, union, xor } from 'es-toolkit';
import { useState } from 'react';

import { type DayErrors, EMPTY_CYCLE_DAY, findDayErrors } from '@/domain/cycle/cycleDay';
import { createDayEdit } from '@/domain/cycle/edits';
import { listSymptomOptions, normalizeSymptom } from '@/domain/cycle/symptoms';
import type { CycleDay, CycleDays } from '@/domain/cycle/types';
import { formatDate } from '@/domain/dateFormats';
import type { LocalDate } from '@/domain/dates';

import { useSaveRecords } from '../useSaveRecords';

export interface DayForm {
  day: CycleDay;
  symptomOptions: string[];
  /** The text of the member's own symptom, before it is added. */
  symptomText: string;
  errors: DayErrors;
  hasChanges: boolean;
  updateDay: (changes: Partial<CycleDay>) => void;
  toggleSymptom: (symptom: string) => void;
  setSymptomText: (text: string) => void;
  addTypedSymptom: () => void;
  /** Resolves to whether the day is saved. */
  saveDay: () => Promise<boolean>;
}

/** Holds only the edited fields, so a sync that arrives meanwhile keeps its other fields. */
export function useDayForm(days: CycleDays, date: LocalDate): DayForm {
  const saveRecords = useSaveRecords();
  const [changes, setChanges] = useState<Partial<CycleDay>>({});
  const [symptomText, setSymptomText] = useState('');
  const storedDay = days.get(date) ?? EMPTY_CYCLE_DAY;
  const day = { ...storedDay, ...changes };
  const symptomOptions = union(listSymptomOptions(days), day.symptoms);
  const typedSymptom = normalizeSymptom(symptomText, symptomOptions);
  // A symptom that is typed but not yet added is saved too.
  const finalDay = { ...day, symptoms: union(day.symptoms, typedSymptom ? [typedSymptom] : []) };
  const errors = findDayErrors(finalDay);
  const hasChanges = !isEqual(finalDay, storedDay);

  function updateDay(newChanges: Partial<CycleDay>): void {
    setChanges({ ...changes, ...newChanges });
  }

  function addTypedSymptom(): void {
    if (errors.symptoms) return;
    updateDay({ symptoms: finalDay.symptoms });
    setSymptomText('');
  }

  async function saveDay(): Promise<boolean> {
    if (errors.symptoms || errors.note) return false;
    if (!hasChanges) return true;
    const edit = createDayEdit(days, date, { ...finalDay, note: finalDay.note.trim() });
    return saveRecords([edit], `Saved ${formatDate(date)}`);
  }

  return {
    day,
    symptomOptions,
    symptomText,
    errors,
    hasChanges,
    updateDay,
    toggleSymptom: (symptom) => updateDay({ symptoms: xor(day.symptoms, [symptom]) }),
    setSymptomText,
    addTypedSymptom,
    saveDay,
  };
}
