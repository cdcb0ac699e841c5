import { type ReactNode, useState } from 'react';

import { FIELD_LIMITS } from '@/constants/generated/limits';
import type { Catalogue } from '@/domain/exercises/catalogue';
import { createItem, formatPrescription, type PlanItem } from '@/domain/workouts/items';

import { AddExercisesButton } from '../../exercises/AddExercisesButton';
import { ExercisePoster } from '../../exercises/ExercisePoster';
import { IconButton } from '../../IconButton';
import { Row } from '../../Layout';
import { ListGroup } from '../../ListGroup';
import { ListRow } from '../../ListRow';
import { Section } from '../../Section';
import { ItemSheet } from './ItemSheet';

interface Props {
  title: string;
  items: PlanItem[];
  catalogue: Catalogue;
  onChange: (items: PlanItem[]) => void;
}

/** Exchanges the items at `index` and `index + 1`. */
function swapWithNext(items: PlanItem[], index: number): PlanItem[] {
  return [...items.slice(0, index), items[index + 1]!, items[index]!, ...items.slice(index + 2)];
}

export function ItemListEditor({ title, items, catalogue, onChange }: Props): ReactNode {
  const [openItem, setOpenItem] = useState<PlanItem>();

  function submitItem(newItem: PlanItem | null): void {
    onChange(items.flatMap((item) => (item === openItem ? (newItem ?? []) : item)));
    setOpenItem(undefined);
  }

  function renderItem(item: PlanItem, index: number): ReactNode {
    const exercise = catalogue.byId.get(item.exerciseId);
    const name = exercise?.name ?? 'Retired exercise';
    const orderButtons = (
      <Row>
        <IconButton
          icon="arrow-up"
          color="textSecondary"
          label={`Move ${name} up`}
          disabled={index === 0}
          onPress={() => onChange(swapWithNext(items, index - 1))}
        />
        <IconButton
          icon="arrow-down"
          color="textSecondary"
          label={`Move ${name} down`}
          disabled={index === items.length - 1}
          onPress={() => onChange(swapWithNext(items, index))}
        />
      </Row>
    );
    return (
      <ListRow
        key={`${index}/${item.exerciseId}`}
        title={name}
        subtitle={formatPrescription(item, exercise?.isUnilateral)}
        leading={<ExercisePoster exercise={exercise} size={44} />}
        trailing={orderButtons}
        onPress={() => setOpenItem(item)}
      />
    );
  }

  return (
    <Section title={title}>
      <ListGroup>
        {items.map(renderItem)}
        <AddExercisesButton
          variant="link"
          maxCount={FIELD_LIMITS.PlanDay.items.max - items.length}
          onAdd={(exercises) => onChange([...items, ...exercises.map(createItem)])}
        />
      </ListGroup>
      {openItem && (
        <ItemSheet
          item={openItem}
          exercise={catalogue.byId.get(openItem.exerciseId)}
          onSubmit={submitItem}
          onClose={() => setOpenItem(undefined)}
        />
      )}
    </Section>
  );
}
