import { type ReactNode, useState } from 'react';

import { useServices } from '@/core/services/ServicesProvider';
import { createHabitDeletion, listHabitSuggestions, validateHabit } from '@/domain/habits/habits';
import type { StoredRecord } from '@/domain/records';
import { useIsDirty } from '@/hooks/useIsDirty';
import { useRecords } from '@/hooks/useRecords';
import { useSaveRecords } from '@/hooks/useSaveRecords';

import { Chip } from '../Chip';
import { ChipGroup } from '../ChipGroup';
import { FormSheet } from '../FormSheet';
import { Section } from '../Section';
import { TextField } from '../TextField';

interface Props {
  /** The habit to rename or delete. Without one, the sheet adds a habit. */
  habit?: StoredRecord<'habit'>;
  onClose: () => void;
}

export function HabitSheet({ habit, onClose }: Props): ReactNode {
  const { cryptography, clock } = useServices();
  const habits = useRecords('habit') ?? [];
  const reminders = useRecords('reminder') ?? [];
  const saveRecords = useSaveRecords();
  const [id] = useState(() => habit?.id ?? cryptography.createUuid());
  const [name, setName] = useState(habit?.data.name ?? '');
  const isDirty = useIsDirty(name);
  const suggestions = habit ? [] : listHabitSuggestions(habits);

  return (
    <FormSheet
      title={habit ? 'Edit habit' : 'New habit'}
      validation={validateHabit(id, name, habits, clock.now())}
      isDirty={isDirty}
      secondaryAction={
        habit && {
          label: 'Delete habit',
          isDestructive: true,
          onPress: () => saveRecords(createHabitDeletion(habit, reminders), 'Habit deleted'),
        }
      }
      onSave={(change) => saveRecords([change], habit ? 'Habit renamed' : 'Habit added')}
      onClose={onClose}
    >
      {(error, submitForm) => (
        <>
          <TextField
            label="Name"
            placeholder="Something small, every day"
            value={name}
            error={error}
            returnKeyType="done"
            onChangeText={setName}
            onSubmitEditing={submitForm}
          />
          {suggestions.length > 0 && (
            <Section title="Ideas">
              <ChipGroup>
                {suggestions.map((suggestion) => (
                  <Chip
                    key={suggestion}
                    label={suggestion}
                    isSelected={suggestion === name}
                    onPress={() => setName(suggestion)}
                  />
                ))}
              </ChipGroup>
            </Section>
          )}
        </>
      )}
    </FormSheet>
  );
}
