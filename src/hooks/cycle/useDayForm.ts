import { isEqual, union, xor } from 'es-toolkit';
import { useState } from 'react';

import { FIELD_LIMITS } from '@/constants/generated/limits';
import { EMPTY_CYCLE_DAY } from '@/domain/cycle/cycleDay';
import { createDayEdit } from '@/domain/cycle/edits';
import { listSymptomOptions, MAX_SYMPTOM_LENGTH, normalizeSymptom } from '@/domain/cycle/symptoms';
import type { CycleDay, CycleDays } from '@/domain/cycle/types';
import { formatDate } from '@/domain/dateFormats';
import type { LocalDate } from '@/domain/dates';
import { formatNumber } from '@/domain/numbers';

import { useSaveRecords } from '../useSaveRecords';

export interface DayForm {
  day: CycleDay;
  symptomOptions: string[];
  /** The text of the member's own symptom, before it is added. */
  symptomText: string;
  errors: { symptoms?: string; note?: string };
  hasChanges: boolean;
  updateDay: (changes: Partial<CycleDay>) => void;
  toggleSymptom: (symptom: string) => void;
  setSymptomText: (text: string) => void;
  addTypedSymptom: () => void;
  /** Resolves to whether the day is saved. */
  saveDay: () => Promise<boolean>;
}

function listErrors({ symptoms, note }: CycleDay): DayForm['errors'] {
  const limits = FIELD_LIMITS.CycleDay;
  const errors: DayForm['errors'] = {};
  if (symptoms.length > limits.symptoms.max) {
    errors.symptoms = `Choose up to ${limits.symptoms.max} symptoms.`;
  }
  if (symptoms.some(({ length }) => length > MAX_SYMPTOM_LENGTH)) {
    errors.symptoms = `Keep a symptom to ${MAX_SYMPTOM_LENGTH} characters.`;
  }
  if (note.length > limits.note.max) {
    errors.note = `Keep your note to ${formatNumber(limits.note.max)} characters.`;
  }
  return errors;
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
  const errors = listErrors(finalDay);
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
