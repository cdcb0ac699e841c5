import { formatDate } from './dateFormats';
import type { RecordChange, RecordType } from './records';

const TYPE_LABELS: Record<RecordType, string> = {
  profile: 'Profile',
  food: 'Custom food',
  savedMeal: 'Saved meal',
  servingSize: 'Serving size',
  habit: 'Habit',
  habitCheck: 'Habit tick',
  reminder: 'Reminder',
  workoutPlan: 'Workout plan',
  workoutRoutine: 'Routine',
  planDay: 'Planned workout',
  workoutSession: 'Workout',
  waterLog: 'Water',
  foodLog: 'Food',
  cycleDay: 'Cycle day',
  weightEntry: 'Weight',
  recoveryCheckIn: 'Recovery check-in',
  chatMessage: 'Coach message',
};

/** Names a record for the member: `Food · Poha · 4 May`. */
export function describeRecord({ type, date, data }: RecordChange): string {
  const name = data === null ? 'deleted' : 'name' in data && data.name;
  return [TYPE_LABELS[type], name, date && formatDate(date)].filter(Boolean).join(' · ');
}
