import { isEqual } from 'es-toolkit';
import { type ReactNode, useState } from 'react';

import { CatalogueGate } from '@/components/exercises/CatalogueGate';
import { EditorScreen } from '@/components/EditorScreen';
import { Text } from '@/components/Text';
import { ItemListEditor } from '@/components/workouts/editor/ItemListEditor';
import { NameField } from '@/components/workouts/editor/NameField';
import type { ScreenProps } from '@/core/routes';
import { useServices } from '@/core/services/ServicesProvider';
import type { RecordData } from '@/domain/records';
import { useRecords } from '@/hooks/useRecords';
import { useSaveRecords } from '@/hooks/useSaveRecords';

type Routine = RecordData<'workoutRoutine'>;

const NEW_ROUTINE: Routine = { name: 'My routine', items: [] };

export function RoutineEditorScreen({ route }: ScreenProps<'RoutineEditor'>): ReactNode {
  const { cryptography } = useServices();
  const saveRecords = useSaveRecords();
  const [id] = useState(() => route.params?.routineId ?? cryptography.createUuid());
  const storedRoutine =
    useRecords('workoutRoutine')?.find((record) => record.id === id)?.data ?? NEW_ROUTINE;
  const [draft, setDraft] = useState<Routine>();
  const routine = draft ?? storedRoutine;
  const name = routine.name.trim();

  const saveRoutine = (data: Routine | null, confirmation: string): Promise<boolean> =>
    saveRecords([{ type: 'workoutRoutine', id, date: null, data }], confirmation);

  return (
    <EditorScreen
      title={route.params ? 'Edit routine' : 'New routine'}
      saveLabel="Save routine"
      isDirty={!isEqual(routine, storedRoutine)}
      canSave={name !== '' && routine.items.length > 0}
      onDelete={route.params && (() => saveRoutine(null, 'Routine deleted'))}
      onSave={() => saveRoutine({ ...routine, name }, 'Routine saved')}
    >
      <NameField
        value={routine.name}
        onChange={(newName) => setDraft({ ...routine, name: newName })}
      />
      <CatalogueGate>
        {(catalogue) => (
          <ItemListEditor
            title="Exercises"
            items={routine.items}
            catalogue={catalogue}
            onChange={(items) => setDraft({ ...routine, items })}
          />
        )}
      </CatalogueGate>
      <Text variant="bodySmall" color="textSecondary">
        {routine.items.length > 0
          ? 'Tap an exercise to change its sets or remove it.'
          : 'Add the exercises you like, then start the routine from Workouts on any day.'}
      </Text>
    </EditorScreen>
  );
}
