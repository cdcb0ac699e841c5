import { useState } from 'react';

import { toDisplayValue } from '@/domain/units';
import type { SetPosition } from '@/domain/workouts/player/activeWorkout';
import {
  setCurrentReps,
  type Transition,
  updatePendingSets,
} from '@/domain/workouts/player/transitions';
import { validateLoad, validateReps } from '@/domain/workouts/setInputs';

import { useUnits } from '../useProfile';

export interface SetInputs {
  repsText: string;
  loadText: string;
  error: string | undefined;
  changeReps: (text: string) => void;
  changeLoad: (text: string) => void;
  acceptSuggestion: () => void;
}

/** The reps and load of the current set as typed. Each valid value goes into the workout at once. */
export function useSetInputs(
  { entry, set, entryIndex, setIndex }: SetPosition,
  dispatch: (transition: Transition) => void,
): SetInputs {
  const { weight } = useUnits();
  const setKey = `${entry.exercise.id}/${entryIndex}/${setIndex}`;
  const [lastDraft, setDraft] = useState<{ setKey: string; reps?: string; load?: string }>({
    setKey,
  });
  const draft = lastDraft.setKey === setKey ? lastDraft : { setKey };
  const repsText = draft.reps ?? String(set.reps ?? 1);
  const loadText = draft.load ?? String(toDisplayValue(set.kg ?? 0, weight));

  return {
    repsText,
    loadText,
    error: validateReps(repsText).error ?? validateLoad(loadText, weight).error,
    changeReps(text) {
      setDraft({ ...draft, reps: text });
      const { value } = validateReps(text);
      if (value !== undefined) dispatch((workout) => setCurrentReps(workout, value));
    },
    changeLoad(text) {
      setDraft({ ...draft, load: text });
      const { value } = validateLoad(text, weight);
      if (value !== undefined) dispatch((workout) => updatePendingSets(workout, { kg: value }));
    },
    acceptSuggestion() {
      setDraft({ setKey });
      dispatch((workout) =>
        updatePendingSets(workout, { kg: entry.suggestedKg, reps: entry.item.reps }),
      );
    },
  };
}
