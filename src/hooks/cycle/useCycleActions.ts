import { createDayEdit, createDismissalEdit, createExclusionEdits } from '@/domain/cycle/edits';
import type { CompletedCycle, CycleAnalysis, NoticeKind } from '@/domain/cycle/types';
import type { LocalDate } from '@/domain/dates';

import { useSaveRecords } from '../useSaveRecords';

interface CycleActions {
  startPeriod: () => Promise<boolean>;
  setExcluded: (cycle: CompletedCycle, isExcluded: boolean) => Promise<boolean>;
  dismissNotice: (kind: NoticeKind, date: LocalDate) => Promise<boolean>;
}

export function useCycleActions({ days, today }: CycleAnalysis): CycleActions {
  const saveRecords = useSaveRecords();
  return {
    startPeriod: () =>
      saveRecords([createDayEdit(days, today, { flow: 'medium' })], 'Period logged for today'),
    setExcluded: (cycle, isExcluded) =>
      saveRecords(
        createExclusionEdits(days, cycle, isExcluded),
        isExcluded ? 'Cycle excluded' : 'Cycle included',
      ),
    dismissNotice: (kind, date) => saveRecords([createDismissalEdit(days, date, kind)]),
  };
}
