import type { ReactNode } from 'react';

import { formatRelativeDate } from '@/domain/dateFormats';
import { describeWeightChange } from '@/domain/progress/weight';
import type { StoredRecord } from '@/domain/records';
import { formatQuantity } from '@/domain/units';
import { useUnits } from '@/hooks/useProfile';
import { useToday } from '@/hooks/useToday';

import { ListRow } from '../ListRow';

interface Props {
  entry: StoredRecord<'weightEntry'>;
  previousKg: number | undefined;
  onPress: () => void;
}

export function WeightRow({ entry: { date, data }, previousKg, onPress }: Props): ReactNode {
  const { weight } = useUnits();
  const today = useToday();
  const text = formatQuantity(data.kg, weight);
  return (
    <ListRow
      title={formatRelativeDate(date, today)}
      subtitle={previousKg ? describeWeightChange(data.kg - previousKg, weight) : 'First entry'}
      numeral={{ text, label: text }}
      onPress={onPress}
    />
  );
}
