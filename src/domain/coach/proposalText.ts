import { formatDate, formatRelativeDate } from '../dateFormats';
import type { LocalDate } from '../dates';
import { formatPortionAmount } from '../food/labels';
import { formatCount, formatNumber } from '../numbers';
import type { Schemas } from '../records';
import { describeDays, formatTimeOfDay, REMINDER_LABELS } from '../reminders/reminders';
import { formatQuantity, type Units } from '../units';
import { PROGRAMME_LABELS } from '../workouts/programmes';
import type { Proposal } from './proposals';

interface ProposalText {
  title: string;
  details: string[];
}

interface Formatting {
  today: LocalDate;
  units: Units;
  getExerciseName: (exerciseId: string) => string | undefined;
}

const PLACE_TEXTS = { home: 'At home', gym: 'At the gym', both: 'At home and at the gym' };

function describePlanChange(
  change: Schemas['PlanChange'],
  { getExerciseName }: Formatting,
): ProposalText {
  const formatWeekday = (date: LocalDate): string => formatDate(date, 'EEEE');
  switch (change.kind) {
    case 'lighten_day':
      return {
        title: `Make ${formatWeekday(change.date)} lighter`,
        details: [formatDate(change.date)],
      };
    case 'skip_day':
      return {
        title: `Skip ${formatWeekday(change.date)}’s workout`,
        details: [formatDate(change.date)],
      };
    case 'move_day':
      return {
        title: `Move ${formatWeekday(change.date)} to ${formatWeekday(change.toDate)}`,
        details: [`${formatDate(change.date)} to ${formatDate(change.toDate)}`],
      };
    case 'swap_exercise':
      return {
        title: `Swap ${getExerciseName(change.exerciseId) ?? 'this exercise'}`,
        details: [
          `For ${getExerciseName(change.replacementId ?? '') ?? 'a similar exercise'}, in every coming workout`,
        ],
      };
    case 'adjust_difficulty':
      return {
        title: `Make your plan ${change.direction}`,
        details: [
          `One set ${change.direction === 'easier' ? 'fewer' : 'more'} in every coming workout`,
        ],
      };
    case 'new_plan': {
      const { programme, place, daysPerWeek } = change;
      const details = [
        programme && PROGRAMME_LABELS[programme],
        place && PLACE_TEXTS[place],
        daysPerWeek && `${formatCount(daysPerWeek, 'day')} a week`,
        'Replaces your current plan',
      ];
      return {
        title: 'Start a new plan',
        details: details.filter((detail) => typeof detail === 'string'),
      };
    }
  }
}

/** What Apply will do, in the member's words and units. */
export function describeProposal(proposal: Proposal, formatting: Formatting): ProposalText {
  const { volume, weight } = formatting.units;
  const dateDetails =
    'date' in proposal ? [formatRelativeDate(proposal.date, formatting.today)] : [];
  switch (proposal.type) {
    case 'set_water_goal':
      return { title: `Set water goal ${formatQuantity(proposal.ml, volume)}`, details: [] };
    case 'set_kcal_target':
      return { title: `Set calorie target ${formatNumber(proposal.kcal)} kcal`, details: [] };
    case 'log_water':
      return { title: `Log ${formatQuantity(proposal.ml, volume)} of water`, details: dateDetails };
    case 'log_weight':
      return { title: `Log weight ${formatQuantity(proposal.kg, weight)}`, details: dateDetails };
    case 'log_food':
      return {
        title: `Add to ${proposal.meal} · ${dateDetails[0]}`,
        details: proposal.items.map((item) =>
          [item.name, formatPortionAmount(item), `${formatNumber(item.kcal)} kcal`]
            .filter(Boolean)
            .join(' · '),
        ),
      };
    case 'add_habit':
      return { title: `Add the habit “${proposal.name}”`, details: [] };
    case 'set_reminder': {
      const { kind, time, habitName } = proposal;
      const subject = habitName
        ? `Reminder for “${habitName}”`
        : `${REMINDER_LABELS[kind]} reminder`;
      return { title: `${subject} at ${formatTimeOfDay(time)}`, details: [describeDays(proposal)] };
    }
    case 'change_plan':
      return describePlanChange(proposal.change, formatting);
  }
}
