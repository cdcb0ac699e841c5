import { isEqual } from 'es-toolkit';
import { useState } from 'react';

import type { Exercise } from '@/domain/exercises/catalogue';
import { createItem } from '@/domain/workouts/items';
import {
  correctSession,
  getSessionMinutes,
  type Session,
  validateMinutes,
} from '@/domain/workouts/sessions';
import {
  createSetDraft,
  type ExerciseDraft,
  parseExerciseDrafts,
  type SetDraft,
} from '@/domain/workouts/setInputs';

import { useUnits } from '../useProfile';
import { useSaveRecords } from '../useSaveRecords';

interface SessionDraft {
  minutes: string;
  effort: number;
  exercises: ExerciseDraft[];
}

interface SessionForm {
  draft: SessionDraft;
  minutesError: string | undefined;
  hasChanges: boolean;
  isValid: boolean;
  updateDraft: (changes: Partial<SessionDraft>) => void;
  /** An exercise that is left without sets is removed. */
  changeSets: (exerciseIndex: number, sets: SetDraft[]) => void;
  addExercises: (exercises: Exercise[]) => void;
  saveSession: () => Promise<boolean>;
}

export function useSessionForm(session: Session): SessionForm {
  const { weight } = useUnits();
  const saveRecords = useSaveRecords();
  const { effort, exercises: storedExercises = [] } = session.data;
  const storedDraft = {
    minutes: String(getSessionMinutes(session.data)),
    effort,
    exercises: storedExercises.map((exercise) => ({
      ...exercise,
      sets: exercise.sets.map((set) => createSetDraft(set, weight)),
    })),
  };
  const [draft, setDraft] = useState<SessionDraft>(storedDraft);
  const { value: minutes, error: minutesError } = validateMinutes(draft.minutes);
  const exercises = parseExerciseDrafts(draft.exercises, weight);
  const updateDraft = (changes: Partial<SessionDraft>): void => setDraft({ ...draft, ...changes });

  return {
    draft,
    minutesError,
    hasChanges: !isEqual(draft, storedDraft),
    isValid: minutes !== undefined && exercises !== undefined,
    updateDraft,
    changeSets(exerciseIndex, sets) {
      const changedExercises = draft.exercises.map((exercise, index) =>
        index === exerciseIndex ? { ...exercise, sets } : exercise,
      );
      updateDraft({ exercises: changedExercises.filter((exercise) => exercise.sets.length > 0) });
    },
    addExercises(newExercises) {
      const newDrafts = newExercises.map((exercise) => ({
        exerciseId: exercise.id,
        name: exercise.name,
        target: null,
        sets: [createSetDraft({ ...createItem(exercise), kg: null }, weight)],
      }));
      updateDraft({ exercises: [...draft.exercises, ...newDrafts] });
    },
    async saveSession() {
      if (minutes === undefined || !exercises) return false;
      return saveRecords(
        [correctSession(session, { minutes, effort: draft.effort, exercises })],
        'Workout corrected',
      );
    },
  };
}
