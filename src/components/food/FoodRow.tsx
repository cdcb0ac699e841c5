import type { ReactNode } from 'react';

import { formatNumber } from '@/domain/numbers';

import { ListRow, type ListRowProps } from '../ListRow';

const UNKNOWN_ENERGY = { text: '–', label: 'calories unknown' };

interface Props extends ListRowProps {
  /** Null when the energy is unknown. */
  kcal: number | null;
}

/** A food or a meal in a list, with its energy. */
export function FoodRow({ kcal, ...props }: Props): ReactNode {
  if (kcal === null) return <ListRow {...props} numeral={UNKNOWN_ENERGY} />;
  const text = formatNumber(kcal);
  return <ListRow {...props} numeral={{ text, label: `${text} kcal` }} />;
}
