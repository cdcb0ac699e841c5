import type { ReactNode } from 'react';

import type { ImportSummary, SummaryCategory } from '@/domain/import/summary';
import { formatCount } from '@/domain/numbers';

import { ListGroup } from '../ListGroup';
import { ListRow, type ListRowProps } from '../ListRow';

const ROWS: Record<
  SummaryCategory,
  Pick<ListRowProps, 'icon' | 'tone' | 'subtitle'> & { nouns: [singular: string, plural: string] }
> = {
  periods: { icon: 'moon', tone: 'period', nouns: ['period', 'periods'] },
  symptomDays: {
    icon: 'pulse',
    tone: 'luteal',
    nouns: ['day of symptoms, ratings or notes', 'days of symptoms, ratings or notes'],
  },
  weights: { icon: 'scale', tone: 'fertile', nouns: ['weight entry', 'weight entries'] },
  foodDays: { icon: 'restaurant', tone: 'success', nouns: ['day of meals', 'days of meals'] },
  waterDays: { icon: 'water', tone: 'water', nouns: ['day of water', 'days of water'] },
  workouts: { icon: 'barbell', tone: 'primary', nouns: ['workout', 'workouts'] },
  others: {
    icon: 'albums',
    tone: 'neutral',
    nouns: ['other entry', 'other entries'],
    subtitle: 'Such as plans, habits, foods and chats',
  },
};

/** One row for each category that has entries. */
export function SummaryList({ counts }: Pick<ImportSummary, 'counts'>): ReactNode {
  const categories = (Object.keys(ROWS) as SummaryCategory[]).filter(
    (category) => counts[category] > 0,
  );
  return (
    <ListGroup>
      {categories.map((category) => {
        const { nouns, ...row } = ROWS[category];
        return <ListRow key={category} title={formatCount(counts[category], ...nouns)} {...row} />;
      })}
    </ListGroup>
  );
}
