import type { Profile } from '../../records';
import type { Programme } from '../programmes';
import type { DAY_TEMPLATES } from './dayTemplates';
import type { Style } from './prescription';

type DayName = keyof typeof DAY_TEMPLATES;

/** A week uses the first days of one of the two lists. */
export interface WeekTemplate {
  /** For up to three days with a rest day after each. */
  spacedDays: DayName[];
  /** Neighbours in this list never train the same region hard. */
  splitDays: DayName[];
  style: Style;
}

const FULL_BODY_DAYS: DayName[] = ['fullBodyA', 'fullBodyB', 'fullBodyC'];
const YOGA_DAYS: DayName[] = [
  'yogaFlow',
  'yogaHips',
  'yogaBalance',
  'yogaRest',
  'yogaBack',
  'mobility',
];

const WEEK_TEMPLATES = {
  weight_loss: {
    spacedDays: ['fullBodyA', 'fullBodyB', 'cardio'],
    splitDays: ['lowerA', 'upperA', 'cardio', 'fullBody', 'mobility', 'intervalsA'],
    style: 'circuit',
  },
  fat_burning: {
    spacedDays: ['fullBodyA', 'intervalsA', 'fullBodyB'],
    splitDays: ['intervalsA', 'upperA', 'lowerA', 'cardio', 'fullBody', 'mobility'],
    style: 'circuit',
  },
  strength: {
    spacedDays: FULL_BODY_DAYS,
    splitDays: ['lowerA', 'upperA', 'lowerB', 'upperB', 'lowerC', 'mobility'],
    style: 'heavy',
  },
  toning: {
    spacedDays: ['lowerA', 'upperA', 'fullBody'],
    splitDays: ['lowerA', 'upperA', 'lowerB', 'upperB', 'cardio', 'lowerC'],
    style: 'moderate',
  },
  hiit: {
    spacedDays: ['intervalsA', 'intervalsB', 'intervalsC'],
    splitDays: ['intervalsA', 'upperA', 'intervalsB', 'mobility', 'intervalsC', 'cardio'],
    style: 'circuit',
  },
  yoga: { spacedDays: YOGA_DAYS, splitDays: YOGA_DAYS, style: 'moderate' },
  general: {
    spacedDays: FULL_BODY_DAYS,
    splitDays: ['lowerA', 'upperA', 'cardio', 'fullBody', 'mobility', 'lowerB'],
    style: 'moderate',
  },
  gentle: {
    spacedDays: ['gentleA', 'gentleCardio', 'gentleB'],
    splitDays: [
      'gentleA',
      'gentleCardio',
      'gentleB',
      'gentleMobility',
      'gentleYoga',
      'gentleCardio',
    ],
    style: 'gentle',
  },
  gentleYoga: {
    spacedDays: ['gentleYoga', 'gentleMobility', 'gentleYoga'],
    splitDays: [
      'gentleYoga',
      'gentleMobility',
      'gentleYoga',
      'gentleCardio',
      'gentleYoga',
      'gentleMobility',
    ],
    style: 'gentle',
  },
} satisfies Record<string, WeekTemplate>;

const GOAL_STYLES: Record<Profile['goal'], Style> = {
  lose_weight: 'circuit',
  tone: 'moderate',
  strength: 'heavy',
  habits: 'moderate',
  wellness: 'moderate',
};

export function getWeekTemplate(
  programme: Programme,
  goal: Profile['goal'],
  isGentle: boolean,
): WeekTemplate {
  if (isGentle) return WEEK_TEMPLATES[programme === 'yoga' ? 'gentleYoga' : 'gentle'];
  if (programme === 'beginners') return WEEK_TEMPLATES.general;
  if (programme === 'home' || programme === 'gym')
    return { ...WEEK_TEMPLATES.general, style: GOAL_STYLES[goal] };
  return WEEK_TEMPLATES[programme];
}
