import type { ReactNode } from 'react';

import { FIELD_LIMITS } from '@/constants/generated/limits';
import { type ExerciseDraft, type SetDraft, validateSet } from '@/domain/workouts/setInputs';
import { useUnits } from '@/hooks/useProfile';

import { Button } from '../../Button';
import { Card } from '../../Card';
import { FieldError } from '../../FieldError';
import { IconButton } from '../../IconButton';
import { Column, Row } from '../../Layout';
import { NumberField } from '../../NumberField';
import { Text } from '../../Text';

interface Props {
  draft: ExerciseDraft;
  showsLoad: boolean;
  onChange: (sets: SetDraft[]) => void;
}

/** The editable sets of one exercise in a finished workout. */
export function LoggedSetsCard({ draft, showsLoad, onChange }: Props): ReactNode {
  const { weight } = useUnits();
  const { name, sets } = draft;

  function renderSet(set: SetDraft, index: number): ReactNode {
    const setName = `${name}, set ${index + 1}`;
    const updateSet = (changes: Partial<SetDraft>): void =>
      onChange(sets.map((other) => (other === set ? { ...set, ...changes } : other)));
    return (
      <Column key={index} gap="xs">
        <Row gap="sm">
          <NumberField
            fill
            isInteger
            isLabelHidden
            variant="bodyStrong"
            label={`${setName}, ${set.isTimed ? 'seconds' : 'reps'}`}
            suffix={set.isTimed ? 's' : 'reps'}
            value={set.amount}
            onChangeText={(amount) => updateSet({ amount })}
          />
          {showsLoad && (
            <NumberField
              fill
              isLabelHidden
              variant="bodyStrong"
              label={`${setName}, load`}
              suffix={weight.symbol}
              value={set.load}
              onChangeText={(load) => updateSet({ load })}
            />
          )}
          <IconButton
            icon="close"
            color="textSecondary"
            label={`Remove ${setName}`}
            onPress={() => onChange(sets.filter((other) => other !== set))}
          />
        </Row>
        <FieldError message={validateSet(set, weight).error} />
      </Column>
    );
  }

  return (
    <Card gap="sm">
      <Text variant="section">{name}</Text>
      {sets.map(renderSet)}
      <Button
        isCompact
        variant="link"
        icon="add"
        label="Add a set"
        aria-label={`Add a set of ${name}`}
        disabled={sets.length >= FIELD_LIMITS.LoggedExercise.sets.max}
        onPress={() => onChange([...sets, { ...sets.at(-1)! }])}
      />
    </Card>
  );
}
