import { type ReactNode, useState } from 'react';

import { useServices } from '@/core/services/ServicesProvider';
import { createEditChanges, toPortion } from '@/domain/food/foodLogs';
import { shortenName } from '@/domain/food/labels';
import { restoreChoice } from '@/domain/food/portions';
import type { FoodLog, FoodPortion } from '@/domain/food/types';
import { createDeletion } from '@/domain/records';
import { useSaveRecords } from '@/hooks/useSaveRecords';

import { Button } from '../Button';
import { DayStepper } from '../DayStepper';
import { MealControl } from './MealControl';
import { PortionSheet } from './PortionSheet';
import { QuickAddSheet } from './QuickAddSheet';

/** Edits, moves or deletes one diary entry. Its nutrients scale from the logged values. */
export function EntrySheet({ log, onClose }: { log: FoodLog; onClose: () => void }): ReactNode {
  const { cryptography } = useServices();
  const saveRecords = useSaveRecords();
  const [meal, setMeal] = useState(log.data.meal);
  const [date, setDate] = useState(log.date);
  const choice = restoreChoice(log.data);
  const isMoved = date !== log.date || meal !== log.data.meal;

  async function saveEntry(portion: FoodPortion): Promise<void> {
    const changes = createEditChanges(log, portion, { date, meal }, () =>
      cryptography.createUuid(),
    );
    const confirmation = `${shortenName(portion.name)} ${isMoved ? 'moved' : 'updated'}`;
    if (await saveRecords(changes, confirmation)) onClose();
  }

  async function deleteEntry(): Promise<void> {
    if (await saveRecords([createDeletion(log)], `${shortenName(log.data.name)} deleted`))
      onClose();
  }

  const sheetProps = {
    submitLabel: 'Save',
    secondaryAction: (
      <Button variant="destructive" icon="trash-outline" label="Delete" onPress={deleteEntry} />
    ),
    isDirty: isMoved,
    onSubmit: saveEntry,
    onClose,
  };
  const targetFields = (
    <>
      <MealControl value={meal} onChange={setMeal} />
      <DayStepper date={date} onChange={setDate} />
    </>
  );
  return choice ? (
    <PortionSheet choice={choice} {...sheetProps}>
      {targetFields}
    </PortionSheet>
  ) : (
    <QuickAddSheet portion={toPortion(log)} {...sheetProps}>
      {targetFields}
    </QuickAddSheet>
  );
}
