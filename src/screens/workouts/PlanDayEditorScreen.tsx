import { pick } from 'es-toolkit';
import { type ReactNode, useState } from 'react';

import { EditorScreen } from '@/components/EditorScreen';
import { Text } from '@/components/Text';
import { ItemListEditor } from '@/components/workouts/editor/ItemListEditor';
import { MissingRecordScreen } from '@/components/workouts/editor/MissingRecordScreen';
import { NameField } from '@/components/workouts/editor/NameField';
import type { ScreenProps } from '@/core/routes';
import type { Catalogue } from '@/domain/exercises/catalogue';
import type { AdaptedDay } from '@/domain/workouts/adaptDay';
import { SECTION_LABELS, SECTIONS } from '@/domain/workouts/items';
import { updateDay } from '@/domain/workouts/plan';
import { useCatalogue } from '@/hooks/exercises/useCatalogue';
import { useIsDirty } from '@/hooks/useIsDirty';
import { useSaveRecords } from '@/hooks/useSaveRecords';
import { useActivePlan } from '@/hooks/workouts/useActivePlan';
import { useDayAdapter } from '@/hooks/workouts/useDayAdapter';

const TITLE = 'Edit workout';

/** It edits the day as she sees it, so saving fixes the adapted sets in the record. */
function PlanDayForm({
  adaptedDay,
  catalogue,
}: {
  adaptedDay: AdaptedDay;
  catalogue: Catalogue;
}): ReactNode {
  const saveRecords = useSaveRecords();
  const [draft, setDraft] = useState({
    title: adaptedDay.day.data.title,
    ...pick(adaptedDay, [...SECTIONS]),
  });
  const hasChanges = useIsDirty(draft);
  const title = draft.title.trim();

  return (
    <EditorScreen
      title={TITLE}
      saveLabel="Save changes"
      isDirty={hasChanges}
      canSave={hasChanges && title !== '' && draft.items.length > 0}
      onSave={() =>
        saveRecords(
          [updateDay(adaptedDay.day, { ...draft, title, isEdited: true, isLight: false })],
          'Workout updated',
        )
      }
    >
      <NameField
        value={draft.title}
        onChange={(newTitle) => setDraft({ ...draft, title: newTitle })}
      />
      <Text variant="bodySmall" color="textSecondary">
        Tap an exercise to change its sets or remove it. Keep at least one in the main work.
      </Text>
      {SECTIONS.map((section) => (
        <ItemListEditor
          key={section}
          title={SECTION_LABELS[section]}
          items={draft[section]}
          catalogue={catalogue}
          onChange={(items) => setDraft({ ...draft, [section]: items })}
        />
      ))}
    </EditorScreen>
  );
}

export function PlanDayEditorScreen({ route }: ScreenProps<'PlanDayEditor'>): ReactNode {
  const activePlan = useActivePlan();
  const adaptDay = useDayAdapter(activePlan?.plan);
  const { catalogue } = useCatalogue();
  const day = activePlan?.days.find(
    ({ id, data }) => id === route.params.dayId && data.status !== 'done',
  );
  if (!day || !adaptDay || !catalogue)
    return (
      <MissingRecordScreen
        title={TITLE}
        isLoading={activePlan === undefined || day !== undefined}
      />
    );
  return <PlanDayForm adaptedDay={adaptDay(day)} catalogue={catalogue} />;
}
