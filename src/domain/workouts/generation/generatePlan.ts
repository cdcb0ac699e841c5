import { addDays, getWeekday, listDates, toDayNumber } from '../../dates';
import type { Catalogue } from '../../exercises/catalogue';
import { createConstraints, getGentleStage } from '../../exercises/constraints';
import type { Profile, RecordData } from '../../records';
import type { Plan, PlanDay } from '../plan';
import { getFixedPlace } from '../programmes';
import { DAY_TEMPLATES } from './dayTemplates';
import { generateDay } from './generateDay';
import { createSelector, type Selector } from './selection';
import { followsTrainingDay, orderWeekdays } from './weekdays';
import { getWeekTemplate } from './weekTemplates';

export interface PlanRequest extends Pick<
  RecordData<'workoutPlan'>,
  'startDate' | 'createdAt' | 'programme' | 'place' | 'weekdays'
> {
  id: string;
}

export interface GeneratedPlan {
  plan: Plan;
  days: PlanDay[];
}

type DayContent = Pick<PlanDay['data'], 'title' | 'place' | 'warmUp' | 'items' | 'coolDown'>;

const PLAN_WEEK_COUNT = 4;

/** Two weeks that alternate, each in training order. Their lifts are the same. */
function generateWeeks(plan: Plan['data'], profile: Profile, catalogue: Catalogue): DayContent[][] {
  const { programme, weekdays, startDate, isGentle } = plan;
  const { spacedDays, splitDays, style } = getWeekTemplate(programme, profile.goal, isGentle);
  const isSpaced = !weekdays.some((weekday) => followsTrainingDay(weekday, weekdays));
  const dayNames = (isSpaced ? spacedDays : splitDays).slice(0, weekdays.length);
  const level = programme === 'beginners' || isGentle ? 'beginner' : profile.fitnessLevel;
  const createPlaceSelector = (place: DayContent['place']): Selector =>
    createSelector(
      catalogue,
      { ...createConstraints(profile, place, startDate), level },
      toDayNumber(startDate),
    );
  const selectors = { home: createPlaceSelector('home'), gym: createPlaceSelector('gym') };
  const gymDayCount = { home: 0, both: Math.ceil(weekdays.length / 2), gym: weekdays.length }[
    plan.place
  ];
  const useCounts = new Map<string, number>();

  function generateWeek(): DayContent[] {
    const liftUseCounts = new Map<string, number>();
    return dayNames.map((name, index) => {
      const template = DAY_TEMPLATES[name];
      const place = index < gymDayCount ? 'gym' : 'home';
      const context = { level, style, useCounts, liftUseCounts, selectExercise: selectors[place] };
      return { title: template.title, place, ...generateDay(template, context) };
    });
  }

  return [generateWeek(), generateWeek()];
}

/** The same arguments always give the same records. */
export function generatePlan(
  { id, ...request }: PlanRequest,
  profile: Profile,
  catalogue: Catalogue,
): GeneratedPlan {
  const { startDate, weekdays, programme } = request;
  const data: Plan['data'] = {
    ...request,
    place: getFixedPlace(programme) ?? request.place,
    weeks: PLAN_WEEK_COUNT,
    status: 'active',
    source: 'generated',
    isGentle: getGentleStage(profile, startDate) !== null,
  };
  const weeks = generateWeeks(data, profile, catalogue);
  const orderedWeekdays = orderWeekdays(weekdays, startDate);
  const dates = listDates({ start: startDate, end: addDays(startDate, 7 * PLAN_WEEK_COUNT - 1) });

  const days = dates.flatMap((date, dateIndex): PlanDay[] => {
    const week = weeks[Math.floor(dateIndex / 7) % weeks.length]!;
    const content = week[orderedWeekdays.indexOf(getWeekday(date))];
    if (!content) return [];
    const state = { planId: id, status: 'pending', isLight: false, isEdited: false } as const;
    return [{ type: 'planDay', id: `${id}:${date}`, date, data: { ...content, ...state } }];
  });
  return { plan: { type: 'workoutPlan', id, date: null, data }, days };
}

/** False if the catalogue had no exercise for some day. */
export function hasItemsEveryDay({ days }: GeneratedPlan): boolean {
  return days.every(({ data }) => data.items.length > 0);
}
