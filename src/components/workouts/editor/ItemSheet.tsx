import { type ReactNode, useState } from 'react';

import { FIELD_LIMITS } from '@/constants/generated/limits';
import type { Exercise } from '@/domain/exercises/catalogue';
import { validateNumber } from '@/domain/numbers';
import type { PlanItem } from '@/domain/workouts/items';

import { Button } from '../../Button';
import { FieldError } from '../../FieldError';
import { Column } from '../../Layout';
import { Sheet } from '../../Sheet';
import { Stepper } from '../../Stepper';

const FIELDS = [
  { name: 'sets', label: 'Sets', step: 1 },
  { name: 'reps', label: 'Reps', step: 1 },
  { name: 'seconds', label: 'Seconds', step: 5 },
  { name: 'restSec', label: 'Rest in seconds', step: 15 },
] as const;

interface Props {
  item: PlanItem;
  exercise: Exercise | undefined;
  /** Called with null to remove the item. */
  onSubmit: (item: PlanItem | null) => void;
  onClose: () => void;
}

export function ItemSheet({ item, exercise, onSubmit, onClose }: Props): ReactNode {
  const [texts, setTexts] = useState<Record<string, string>>({});
  const fields = FIELDS.filter(({ name }) => item[name] !== null).map((field) => {
    const text = texts[field.name] ?? String(item[field.name]);
    const limits = FIELD_LIMITS.PlanItem[field.name];
    return { ...field, text, limits, ...validateNumber(text, limits, { isInteger: true }) };
  });
  const changes = Object.fromEntries(fields.map(({ name, value }) => [name, value]));

  const footer = (
    <>
      <Button
        label="Done"
        disabled={fields.some(({ error }) => error)}
        onPress={() => onSubmit({ ...item, ...changes })}
      />
      <Button variant="destructive" label="Remove exercise" onPress={() => onSubmit(null)} />
    </>
  );
  return (
    <Sheet
      title={exercise?.name ?? 'Exercise'}
      subtitle={exercise?.isUnilateral ? 'Reps and time are for each side.' : undefined}
      footer={footer}
      isDirty={fields.some(({ name, value }) => value !== item[name])}
      onClose={onClose}
    >
      {fields.map(({ name, label, step, text, limits, error }) => (
        <Column key={name} gap="xs">
          <Stepper
            label={label}
            caption={label}
            value={text}
            step={step}
            limits={limits}
            onChange={(newText) => setTexts({ ...texts, [name]: newText })}
          />
          <FieldError message={error} />
        </Column>
      ))}
    </Sheet>
  );
}
