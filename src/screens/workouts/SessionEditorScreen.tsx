import type { ReactNode } from 'react';

import { EditorScreen } from '@/components/EditorScreen';
import { AddExercisesButton } from '@/components/exercises/AddExercisesButton';
import { NumberField } from '@/components/NumberField';
import { LoggedSetsCard } from '@/components/workouts/editor/LoggedSetsCard';
import { MissingRecordScreen } from '@/components/workouts/editor/MissingRecordScreen';
import { EffortPicker } from '@/components/workouts/EffortPicker';
import { FIELD_LIMITS } from '@/constants/generated/limits';
import type { ScreenProps } from '@/core/routes';
import { hasLoad } from '@/domain/exercises/catalogue';
import type { Session } from '@/domain/workouts/sessions';
import { useCatalogue } from '@/hooks/exercises/useCatalogue';
import { useSession } from '@/hooks/workouts/useSession';
import { useSessionForm } from '@/hooks/workouts/useSessionForm';

const TITLE = 'Edit workout log';

function SessionForm({ session }: { session: Session }): ReactNode {
  const { catalogue } = useCatalogue();
  const {
    draft,
    minutesError,
    hasChanges,
    isValid,
    updateDraft,
    changeSets,
    addExercises,
    saveSession,
  } = useSessionForm(session);
  return (
    <EditorScreen
      title={TITLE}
      saveLabel="Save changes"
      isDirty={hasChanges}
      canSave={hasChanges && isValid}
      onSave={saveSession}
    >
      <NumberField
        isInteger
        label="Duration"
        suffix="min"
        value={draft.minutes}
        error={minutesError}
        onChangeText={(minutes) => updateDraft({ minutes })}
      />
      <EffortPicker value={draft.effort} onChange={(effort) => updateDraft({ effort })} />
      {draft.exercises.map((exerciseDraft, index) => {
        const exercise = catalogue?.byId.get(exerciseDraft.exerciseId);
        return (
          <LoggedSetsCard
            key={index}
            draft={exerciseDraft}
            showsLoad={!exercise || hasLoad(exercise)}
            onChange={(sets) => changeSets(index, sets)}
          />
        );
      })}
      {!session.data.activity && (
        <AddExercisesButton
          maxCount={FIELD_LIMITS.WorkoutSession.exercises.max - draft.exercises.length}
          onAdd={addExercises}
        />
      )}
    </EditorScreen>
  );
}

export function SessionEditorScreen({ route }: ScreenProps<'SessionEditor'>): ReactNode {
  const session = useSession(route.params);
  return session ? (
    <SessionForm session={session} />
  ) : (
    <MissingRecordScreen title={TITLE} isLoading={session === undefined} />
  );
}
