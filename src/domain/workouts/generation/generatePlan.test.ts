import { range, uniq } from 'es-toolkit';

import { createProfile } from '../../../../test/createProfile';
import { loadExercises } from '../../../../test/fixtures/exercises';
import { CATALOGUE } from '../../../../test/fixtures/workouts';
import { countDaysBetween, getWeekday } from '../../dates';
import { createCatalogue, LEVEL_RANKS } from '../../exercises/catalogue';
import type { Profile } from '../../records';
import { estimateMinutes, listExercises, listItems } from '../items';
import type { PlanDay } from '../plan';
import { type Programme, PROGRAMME_LABELS } from '../programmes';
import { DAY_TEMPLATES } from './dayTemplates';
import { generatePlan } from './generatePlan';
import { DAYS_PER_WEEK_BY_LEVEL, getDefaultWeekdays } from './weekdays';

const START_DATE = '2027-05-04';
const GOALS = ['lose_weight', 'tone', 'strength', 'habits', 'wellness'] as const;
const PROGRAMMES = Object.keys(PROGRAMME_LABELS) as Programme[];
const LEVELS = ['beginner', 'intermediate', 'advanced'] as const;
const PLACES = ['home', 'gym', 'both'] as const;
const LIFE_STAGES = [
  'natural',
  'hormonal_contraception',
  'pregnant',
  'postpartum',
  'perimenopause',
  'no_periods',
] as const;
const EQUIPMENT_SETS: Profile['equipment'][] = [
  [],
  ['dumbbell'],
  [],
  ['resistance_band', 'kettlebell'],
  ['dumbbell', 'bench', 'mini_band'],
];

const catalogue = createCatalogue(loadExercises());

function generateDays(
  programme: Programme,
  profile: Profile,
  weekdays = getDefaultWeekdays(DAYS_PER_WEEK_BY_LEVEL[profile.fitnessLevel], START_DATE),
  source = catalogue,
) {
  const request = {
    id: 'plan',
    createdAt: '2027-05-04T06:00:00.000Z',
    startDate: START_DATE,
    programme,
    place: profile.place,
    weekdays,
  };
  return generatePlan(request, profile, source).days;
}

describe('for every goal, programme, level, place and life stage', () => {
  const profiles = GOALS.flatMap((goal) =>
    LEVELS.flatMap((fitnessLevel) =>
      PLACES.flatMap((place) =>
        LIFE_STAGES.map((lifeStage) =>
          createProfile({ goal, fitnessLevel, place, lifeStage, lifeStageSince: '2027-03-01' }),
        ),
      ),
    ),
  );
  const plans = profiles.flatMap((baseProfile, index) =>
    PROGRAMMES.map((programme) => {
      const profile = { ...baseProfile, equipment: EQUIPMENT_SETS[index % EQUIPMENT_SETS.length]! };
      return { programme, profile, days: generateDays(programme, profile) };
    }),
  );
  // The third and fourth weeks repeat the first two.
  const days = plans.flatMap(({ programme, profile, days: planDays }) =>
    planDays.slice(0, planDays.length / 2).map(({ data }) => ({
      programme,
      profile,
      data,
      exercises: listExercises(listItems(data), catalogue),
    })),
  );

  function listViolations(isValid: (day: (typeof days)[number]) => boolean) {
    const describeDay = ({ programme, profile, data }: (typeof days)[number]) =>
      [programme, profile.fitnessLevel, data.place, profile.lifeStage, data.title].join(', ');
    return uniq(days.filter((day) => !isValid(day)).map(describeDay)).slice(0, 10);
  }

  test('a plan has four weeks of 3, 4 or 5 days by level', () => {
    const expectedCounts = { beginner: 12, intermediate: 16, advanced: 20 };
    expect(
      plans.filter((plan) => plan.days.length !== expectedCounts[plan.profile.fitnessLevel]),
    ).toHaveLength(0);
  });

  test('a home day needs only her equipment, a chair and a wall', () => {
    expect(
      listViolations(
        ({ profile, data, exercises }) =>
          data.place === 'gym' ||
          exercises.every(({ equipment }) =>
            equipment.every(
              (item) => item === 'chair' || item === 'wall' || profile.equipment.includes(item),
            ),
          ),
      ),
    ).toEqual([]);
  });

  test('a member who trains at home gets a gym day only from the gym programme', () => {
    expect(
      listViolations(
        ({ programme, profile, data }) =>
          profile.place !== 'home' || programme === 'gym' || data.place === 'home',
      ),
    ).toEqual([]);
  });

  test('no exercise is above her level', () => {
    expect(
      listViolations(({ profile, exercises }) =>
        exercises.every(({ level }) => LEVEL_RANKS[level] <= LEVEL_RANKS[profile.fitnessLevel]),
      ),
    ).toEqual([]);
  });

  test('no exercise occurs twice in a day', () => {
    expect(listViolations(({ exercises }) => new Set(exercises).size === exercises.length)).toEqual(
      [],
    );
  });

  test('a day has a warm-up, four or more main exercises and a cool-down', () => {
    expect(
      listViolations(
        ({ data }) => data.warmUp.length > 0 && data.items.length >= 4 && data.coolDown.length > 0,
      ),
    ).toEqual([]);
  });

  test('a day takes 12 to 75 minutes', () => {
    expect(
      listViolations(({ data }) => {
        const minutes = estimateMinutes(listItems(data), catalogue);
        return minutes >= 12 && minutes <= 75;
      }),
    ).toEqual([]);
  });

  test('pregnancy has only low-impact exercises that are marked suitable', () => {
    expect(
      listViolations(
        ({ profile, exercises }) =>
          profile.lifeStage !== 'pregnant' ||
          exercises.every(({ impact, pregnancy }) => impact === 'low' && pregnancy === 'suitable'),
      ),
    ).toEqual([]);
  });

  test('early postpartum has only low-impact exercises and no crunches', () => {
    expect(
      listViolations(
        ({ profile, exercises }) =>
          profile.lifeStage !== 'postpartum' ||
          exercises.every(({ impact, pattern }) => impact === 'low' && pattern !== 'core_flexion'),
      ),
    ).toEqual([]);
  });
});

describe('for every choice of 2 to 6 weekdays', () => {
  const weekdaySets = range(128)
    .map((bits) => range(1, 8).filter((weekday) => bits & (1 << (weekday - 1))))
    .filter(({ length }) => length >= 2 && length <= 6);
  const plans = weekdaySets.flatMap((weekdays) =>
    PROGRAMMES.map((programme) => ({
      weekdays,
      programme,
      days: generateDays(programme, createProfile(), weekdays, CATALOGUE),
    })),
  );

  function getRegions({ data }: PlanDay): string[] {
    return Object.values(DAY_TEMPLATES).find(({ title }) => title === data.title)!.regions;
  }

  test('the workouts fall on those weekdays', () => {
    expect(
      plans.filter(
        ({ weekdays, days }) =>
          uniq(days.map(({ date }) => getWeekday(date)))
            .sort()
            .join() !== weekdays.join(),
      ),
    ).toHaveLength(0);
  });

  test('no region is trained hard on two days in a row', () => {
    const hasConflict = (day: PlanDay, index: number, days: PlanDay[]) =>
      index > 0 &&
      countDaysBetween(days[index - 1]!.date, day.date) === 1 &&
      getRegions(day).some((region) => getRegions(days[index - 1]!).includes(region));
    expect(
      plans
        .filter(({ days }) => days.some(hasConflict))
        .map(({ programme, weekdays }) => `${programme} ${weekdays}`),
    ).toEqual([]);
  });
});

describe('a strength plan at the gym', () => {
  const days = generateDays(
    'strength',
    createProfile({ fitnessLevel: 'intermediate', place: 'gym' }),
  );

  test('repeats its main lifts every week', () => {
    const firstDays = days.filter(({ date }) => getWeekday(date) === getWeekday(START_DATE));
    expect(uniq(firstDays.map(({ data }) => JSON.stringify(data.items.slice(0, 4))))).toHaveLength(
      1,
    );
  });

  test('squats, hinges, pushes and pulls in a week', () => {
    const patterns = days
      .slice(0, 4)
      .flatMap(({ data }) => listExercises(data.items, catalogue).map(({ pattern }) => pattern));
    expect(patterns).toEqual(
      expect.arrayContaining([
        'squat',
        'hinge',
        'horizontal_push',
        'vertical_push',
        'horizontal_pull',
        'vertical_pull',
      ]),
    );
  });
});
