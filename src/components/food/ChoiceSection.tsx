import type { ReactNode } from 'react';

import { formatAmountWithWeight } from '@/domain/food/labels';
import { getFoodKey } from '@/domain/food/library';
import { createPortion, hasEnergy } from '@/domain/food/portions';
import type { FoodChoice, FoodPortion } from '@/domain/food/types';

import { IconButton } from '../IconButton';
import { Column } from '../Layout';
import { Section } from '../Section';
import { FoodRow } from './FoodRow';

export interface ChoiceHandlers {
  /** Opens the portion sheet. */
  onSelect: (choice: FoodChoice) => void;
  /** Takes the proposed portion as it is. */
  onAdd: (portion: FoodPortion) => void;
}

interface Props extends ChoiceHandlers {
  title: string;
  choices: FoodChoice[];
}

export function ChoiceSection({ title, choices, onSelect, onAdd }: Props): ReactNode {
  if (choices.length === 0) return null;

  function renderChoice(choice: FoodChoice): ReactNode {
    const { food, amount } = choice;
    const portion = hasEnergy(food) ? createPortion(food, amount) : null;
    return (
      <FoodRow
        key={getFoodKey(food)}
        title={food.name}
        subtitle={[food.brand, formatAmountWithWeight(amount)].filter(Boolean).join(' · ')}
        kcal={portion && portion.kcal}
        onPress={() => onSelect(choice)}
        trailing={
          <IconButton
            icon="add"
            tone="neutral"
            label={`Add ${food.name}`}
            onPress={() => (portion ? onAdd(portion) : onSelect(choice))}
          />
        }
      />
    );
  }

  return (
    <Section title={title}>
      <Column>{choices.map(renderChoice)}</Column>
    </Section>
  );
}
