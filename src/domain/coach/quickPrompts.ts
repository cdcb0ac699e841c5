import type { LocalDate } from '../dates';
import type { CoachContext } from './context';

const MAX_PROMPT_COUNT = 5;

function getMealPrompt(hour: number): string {
  if (hour < 11) return 'What should I eat for breakfast?';
  return hour < 15 ? 'What should I eat for lunch?' : 'What should I eat tonight?';
}

/** Questions that fit her day, the most relevant first, without the one that she last asked. */
export function listQuickPrompts(
  { recovery, cycle, plan, days, messages }: CoachContext,
  today: LocalDate,
  hour: number,
): string[] {
  const hasWorkoutToday = plan?.days.some(
    ({ date, status }) => date === today && status === 'pending',
  );
  const hasFoodToday = days?.some(({ date, kcal }) => date === today && kcal !== undefined);
  const prompts = [
    recovery?.level === 'low' &&
      (hasWorkoutToday ? 'Make today’s workout lighter' : 'Why am I so tired?'),
    cycle?.phase === 'menstrual' && 'Can I work out on my period?',
    getMealPrompt(hour),
    'How was my week?',
    hasWorkoutToday && 'What’s my workout today?',
    hasFoodToday && 'How much protein have I had today?',
    cycle && cycle.phase !== 'menstrual' && 'When is my next period?',
    'Motivate me',
  ];
  const lastQuestion = messages?.findLast(({ role }) => role === 'user')?.text;
  return prompts
    .filter((prompt): prompt is string => !!prompt && prompt !== lastQuestion)
    .slice(0, MAX_PROMPT_COUNT);
}
