import { useState } from 'react';

import { FIELD_LIMITS } from '@/constants/generated/limits';
import { useServices } from '@/core/services/ServicesProvider';
import type { Catalogue } from '@/domain/exercises/catalogue';
import { createProfileChange } from '@/domain/profile/profileChanges';
import type { Profile } from '@/domain/records';
import { createWorkoutReminderChanges } from '@/domain/reminders/reminders';
import { generatePlan, hasItemsEveryDay } from '@/domain/workouts/generation/generatePlan';
import { DAYS_PER_WEEK_BY_LEVEL, getDefaultWeekdays } from '@/domain/workouts/generation/weekdays';
import type { ActivePlan, PlanDay } from '@/domain/workouts/plan';
import { getNextPlanStart, replacePlan } from '@/domain/workouts/planEdits';
import {
  getDefaultProgramme,
  type Programme,
  toGentleProgramme,
} from '@/domain/workouts/programmes';

import { useGentleStage } from '../exercises/useGentleStage';
import { useProfile } from '../useProfile';
import { useRecords } from '../useRecords';
import { useSaveRecords } from '../useSaveRecords';
import { useToday } from '../useToday';

interface PlanChoices extends Pick<Profile, 'place' | 'fitnessLevel' | 'equipment'> {
  programme: Programme;
  weekdays: number[];
}

interface NewPlanForm {
  choices: PlanChoices;
  /** The first week of the plan that the choices give. */
  previewDays: PlanDay[];
  weekdayError: string | undefined;
  isValid: boolean;
  updateChoices: (changes: Partial<PlanChoices>) => void;
  /** Also resets the weekdays to the level's number. */
  setLevel: (fitnessLevel: Profile['fitnessLevel']) => void;
  savePlan: () => Promise<boolean>;
}

const { min: MIN_DAY_COUNT, max: MAX_DAY_COUNT } = FIELD_LIMITS.WorkoutPlan.weekdays;

export function useNewPlanForm(activePlan: ActivePlan | null, catalogue: Catalogue): NewPlanForm {
  const { clock, cryptography } = useServices();
  const profile = useProfile();
  const today = useToday();
  const reminders = useRecords('reminder') ?? [];
  const saveRecords = useSaveRecords();
  const startDate = getNextPlanStart(activePlan, today);
  const getLevelWeekdays = (level: Profile['fitnessLevel']): number[] =>
    getDefaultWeekdays(DAYS_PER_WEEK_BY_LEVEL[level], startDate);

  const isGentle = useGentleStage() !== null;
  const lastProgramme = activePlan?.plan.data.programme ?? getDefaultProgramme(profile);

  const [identity] = useState(() => ({
    id: cryptography.createUuid(),
    createdAt: clock.now().toISOString(),
  }));
  const [choices, setChoices] = useState<PlanChoices>({
    programme: isGentle ? toGentleProgramme(lastProgramme) : lastProgramme,
    weekdays: activePlan?.plan.data.weekdays ?? getLevelWeekdays(profile.fitnessLevel),
    place: profile.place,
    fitnessLevel: profile.fitnessLevel,
    equipment: profile.equipment,
  });
  const { programme, weekdays, ...profileChanges } = choices;
  const hasValidWeekdays = weekdays.length >= MIN_DAY_COUNT && weekdays.length <= MAX_DAY_COUNT;
  const request = {
    ...identity,
    startDate,
    programme,
    weekdays: [...weekdays].sort(),
    place: choices.place,
  };
  const newPlan = hasValidWeekdays
    ? generatePlan(request, { ...profile, ...profileChanges }, catalogue)
    : undefined;

  return {
    choices,
    previewDays: newPlan?.days.slice(0, weekdays.length) ?? [],
    weekdayError: hasValidWeekdays
      ? undefined
      : `Choose ${MIN_DAY_COUNT} to ${MAX_DAY_COUNT} days.`,
    isValid: newPlan !== undefined && hasItemsEveryDay(newPlan),
    updateChoices: (changes) => setChoices({ ...choices, ...changes }),
    setLevel: (fitnessLevel) =>
      setChoices({ ...choices, fitnessLevel, weekdays: getLevelWeekdays(fitnessLevel) }),
    savePlan() {
      const planChanges = replacePlan(activePlan, newPlan!, today);
      return saveRecords(
        [
          ...planChanges,
          ...createWorkoutReminderChanges(planChanges, reminders),
          createProfileChange(profile, profileChanges, today),
        ],
        'Your new plan is ready',
      );
    },
  };
}
