import type { ReactNode } from 'react';

import { formatNumber } from '@/domain/numbers';
import type { TrainingLoad } from '@/domain/recovery/trainingLoad';

import { Card } from '../Card';
import { LabelledBar } from '../cycle/LabelledBar';

export function LoadCard({ load: { recent, usual } }: { load: TrainingLoad }): ReactNode {
  const maxLoad = Math.max(recent, usual ?? 0, 1);
  const bars = [
    { label: 'Last 7 days', value: recent, color: 'primary' },
    { label: 'Your usual week', value: usual, color: 'textSecondary' },
  ] as const;
  return (
    <Card>
      {bars.map(({ label, value, color }) => (
        <LabelledBar
          key={label}
          label={label}
          valueText={value === null ? 'After three weeks of training' : formatNumber(value)}
          progress={(value ?? 0) / maxLoad}
          color={color}
        />
      ))}
    </Card>
  );
}
