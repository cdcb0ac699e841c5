import { useMember } from '@/core/auth/MemberProvider';
import type { LocalDate } from '@/domain/dates';
import { createWeightChanges } from '@/domain/progress/weight';
import { formatQuantity } from '@/domain/units';

import { useProfile, useUnits } from '../useProfile';
import { useSaveRecords } from '../useSaveRecords';
import { useToday } from '../useToday';

/** Saves the weight of `date`, or deletes it for null, with Undo. */
export function useSaveWeight(): (date: LocalDate, kg: number | null) => Promise<boolean> {
  const { records } = useMember();
  const profile = useProfile();
  const { weight } = useUnits();
  const today = useToday();
  const saveRecords = useSaveRecords();
  return async (date, kg) =>
    saveRecords(
      createWeightChanges({ date, kg }, await records.list('weightEntry'), profile, today),
      kg === null ? 'Weight deleted' : `Saved ${formatQuantity(kg, weight)}`,
    );
}
