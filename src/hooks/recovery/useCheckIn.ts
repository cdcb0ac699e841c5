import { useState } from 'react';

import {
  type CheckInAnswers,
  createCheckInChanges,
  type RecoveryDay,
} from '@/domain/recovery/history';

import { useCycle } from '../cycle/useCycle';
import { useSaveRecords } from '../useSaveRecords';

interface CheckInForm {
  answers: Partial<CheckInAnswers>;
  /** Saves the check-in as soon as all three questions have an answer. */
  setAnswer: (field: keyof CheckInAnswers, value: number | undefined) => Promise<void>;
}

export function useCheckIn({ date, checkIn, energy }: RecoveryDay): CheckInForm {
  const analysis = useCycle();
  const saveRecords = useSaveRecords();
  const [unsavedAnswers, setUnsavedAnswers] = useState<Partial<CheckInAnswers>>({});
  const answers = { ...checkIn, energy: energy ?? undefined, ...unsavedAnswers };

  async function setAnswer(field: keyof CheckInAnswers, value: number | undefined): Promise<void> {
    setUnsavedAnswers({ ...unsavedAnswers, [field]: value });
    const newAnswers: Partial<CheckInAnswers> = { ...answers, [field]: value };
    const { sleepHours, soreness, energy } = newAnswers;
    if (!analysis || sleepHours === undefined || soreness === undefined || energy === undefined)
      return;
    const changes = createCheckInChanges(analysis.days, date, { sleepHours, soreness, energy });
    if (await saveRecords(changes, 'Check-in saved')) setUnsavedAnswers({});
  }

  return { answers, setAnswer };
}
