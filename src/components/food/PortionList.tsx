import { type ReactNode, useState } from 'react';

import { formatPortionAmount } from '@/domain/food/labels';
import { restoreChoice } from '@/domain/food/portions';
import type { FoodPortion } from '@/domain/food/types';

import { FieldError } from '../FieldError';
import { IconButton } from '../IconButton';
import { ListGroup } from '../ListGroup';
import { ListRow } from '../ListRow';
import { Section } from '../Section';
import { FoodRow } from './FoodRow';
import { PortionSheet } from './PortionSheet';

interface Props {
  title: string;
  portions: FoodPortion[];
  addLabel: string;
  error?: string;
  describePortion?: (portion: FoodPortion) => string | undefined;
  onChange: (portions: FoodPortion[]) => void;
  onAdd: () => void;
}

/** The foods of a recipe, saved meal or photo, each of which can be changed or removed. */
export function PortionList(props: Props): ReactNode {
  const { title, portions, addLabel, error, describePortion, onChange, onAdd } = props;
  const [editedIndex, setEditedIndex] = useState<number | null>(null);
  const editedChoice = editedIndex !== null && restoreChoice(portions[editedIndex]!);
  const hasEditablePortion = portions.some(({ grams }) => grams !== null);

  function replacePortion(newPortion: FoodPortion): void {
    onChange(portions.map((portion, index) => (index === editedIndex ? newPortion : portion)));
    setEditedIndex(null);
  }

  return (
    <Section
      title={title}
      footnote={hasEditablePortion ? 'Tap a food to change its amount.' : undefined}
    >
      <ListGroup>
        {portions.map((portion, index) => (
          <FoodRow
            key={index}
            title={portion.name}
            subtitle={(describePortion ?? formatPortionAmount)(portion)}
            kcal={portion.kcal}
            onPress={portion.grams === null ? undefined : () => setEditedIndex(index)}
            trailing={
              <IconButton
                icon="close"
                color="textSecondary"
                label={`Remove ${portion.name}`}
                onPress={() => onChange(portions.filter((_, other) => other !== index))}
              />
            }
          />
        ))}
        <ListRow icon="add" title={addLabel} onPress={onAdd} />
      </ListGroup>
      <FieldError message={error} />
      {editedChoice && (
        <PortionSheet
          choice={editedChoice}
          submitLabel="Update"
          onSubmit={replacePortion}
          onClose={() => setEditedIndex(null)}
        />
      )}
    </Section>
  );
}
