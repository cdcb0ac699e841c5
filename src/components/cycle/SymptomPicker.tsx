import { union } from 'es-toolkit';
import { type ReactNode, useState } from 'react';

import type { DayForm } from '@/hooks/cycle/useDayForm';

import { Chip } from '../Chip';
import { ChipGroup } from '../ChipGroup';
import { FieldError } from '../FieldError';
import { IconButton } from '../IconButton';
import { TextField } from '../TextField';

const COLLAPSED_OPTION_COUNT = 7;

export function SymptomPicker({ form }: { form: DayForm }): ReactNode {
  const { day, symptomOptions, symptomText, errors } = form;
  const [isExpanded, setIsExpanded] = useState(false);
  const [initialSymptoms] = useState(day.symptoms);
  const visibleOptions = isExpanded
    ? symptomOptions
    : union(symptomOptions.slice(0, COLLAPSED_OPTION_COUNT), initialSymptoms);

  return (
    <>
      <ChipGroup>
        {visibleOptions.map((symptom) => {
          const isSelected = day.symptoms.includes(symptom);
          return (
            <Chip
              key={symptom}
              label={symptom}
              icon={isSelected ? 'checkmark' : undefined}
              isSelected={isSelected}
              onPress={() => form.toggleSymptom(symptom)}
            />
          );
        })}
        {!isExpanded && <Chip label="More" icon="add" onPress={() => setIsExpanded(true)} />}
      </ChipGroup>
      {isExpanded && (
        <TextField
          label="Your own symptom"
          isLabelHidden
          placeholder="Add your own symptom"
          value={symptomText}
          isInvalid={errors.symptoms !== undefined}
          returnKeyType="done"
          onChangeText={form.setSymptomText}
          onSubmitEditing={form.addTypedSymptom}
          trailing={
            <IconButton
              icon="add"
              label="Add symptom"
              tone="primary"
              disabled={symptomText.trim() === ''}
              onPress={form.addTypedSymptom}
            />
          }
        />
      )}
      <FieldError message={errors.symptoms} />
    </>
  );
}
