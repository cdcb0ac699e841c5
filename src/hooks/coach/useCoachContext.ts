import { type CoachContext, CONTEXT_DAY_COUNT, createCoachContext } from '@/domain/coach/context';
import type { ChatMessage } from '@/domain/coach/messages';
import { getTrailingRange } from '@/domain/dates';

import { useCycle } from '../cycle/useCycle';
import { useCycleInsights } from '../cycle/useCycleInsights';
import { useHabits } from '../habits/useHabits';
import { useWeekLogs } from '../progress/useWeekLogs';
import { useRecovery } from '../recovery/useRecovery';
import { useProfile } from '../useProfile';
import { useRecords } from '../useRecords';
import { useToday } from '../useToday';
import { usePlanSummary } from '../workouts/usePlanSummary';

/** Undefined while her records load. */
export function useCoachContext(
  messages: ChatMessage[] | undefined,
  includesNotes: boolean,
): CoachContext | undefined {
  const today = useToday();
  const profile = useProfile();
  const logs = useWeekLogs(getTrailingRange(today, CONTEXT_DAY_COUNT));
  const weights = useRecords('weightEntry');
  const cycle = useCycle();
  const insights = useCycleInsights();
  const recovery = useRecovery();
  const plan = usePlanSummary();
  const habits = useHabits();
  const foods = useRecords('food');
  const reminders = useRecords('reminder');
  if (!logs || !weights || !cycle || !insights || !habits || !foods || !messages) return undefined;
  if (!reminders || recovery === undefined) return undefined;
  return createCoachContext({
    today,
    profile,
    logs,
    weights,
    cycle,
    insights,
    recovery,
    plan,
    habits,
    foods,
    reminders,
    messages,
    includesNotes,
  });
}
