import type { ReactNode } from 'react';

import { formatPortionAmount } from '@/domain/food/labels';
import type { FoodPortion } from '@/domain/food/types';

import { IconButton } from '../IconButton';
import { Row } from '../Layout';
import { ListGroup } from '../ListGroup';
import { Section } from '../Section';
import { FoodRow } from './FoodRow';

/** By the number of items on the plate. */
const TITLES = ['Which is it?', 'Or is it one of these?'];

interface Props {
  suggestions: FoodPortion[];
  items: FoodPortion[];
  onChange: (items: FoodPortion[]) => void;
}

/** The other candidates. Each can be added, or swapped for the only item on the plate. */
export function PhotoSuggestions({ suggestions, items, onChange }: Props): ReactNode {
  if (suggestions.length === 0) return null;
  return (
    <Section title={TITLES[items.length] ?? 'Anything else?'}>
      <ListGroup>
        {suggestions.map((portion) => (
          <FoodRow
            key={portion.foodId}
            title={portion.name}
            subtitle={`About ${formatPortionAmount(portion)}`}
            kcal={portion.kcal}
            onPress={items.length === 0 ? () => onChange([portion]) : undefined}
            trailing={
              <Row>
                {items.length === 1 && (
                  <IconButton
                    icon="swap-horizontal"
                    tone="neutral"
                    label={`Swap for ${portion.name}`}
                    onPress={() => onChange([portion])}
                  />
                )}
                <IconButton
                  icon="add"
                  tone="neutral"
                  label={`Add ${portion.name}`}
                  onPress={() => onChange([...items, portion])}
                />
              </Row>
            }
          />
        ))}
      </ListGroup>
    </Section>
  );
}
