import type { ReactNode } from 'react';

import type { ImportPlan } from '@/domain/import/importPlan';
import type { SkipReason } from '@/domain/import/types';
import { formatNumber } from '@/domain/numbers';

import { ListGroup } from '../ListGroup';
import { ListRow } from '../ListRow';
import { Section } from '../Section';

const REASONS: Record<SkipReason, { title: string; subtitle: string }> = {
  existing: { title: 'Already in Ritu', subtitle: 'What you have here stays as it is' },
  dayLogged: { title: 'Food or water on a logged day', subtitle: 'So that nothing counts twice' },
  deleted: { title: 'Deleted in Ritu', subtitle: 'What you removed stays removed' },
  archivedPlan: { title: 'Workouts of an older plan', subtitle: 'Your current plan carries on' },
  future: { title: 'Days still to come', subtitle: 'Ritu makes its own predictions' },
  invalid: { title: 'Couldn’t be read', subtitle: 'A date or value is missing or out of range' },
  truncated: { title: 'Ends of very long notes', subtitle: 'The start of each note is kept' },
  unsupported: {
    title: 'Things Ritu doesn’t import',
    subtitle: 'Such as temperature, steps or heart rate',
  },
};

/** What an import leaves out and why. Renders nothing if it leaves out nothing. */
export function SkippedSection({
  plan: { skipCounts, invalidLocations },
}: {
  plan: ImportPlan;
}): ReactNode {
  const reasons = (Object.keys(REASONS) as SkipReason[]).filter((reason) => skipCounts[reason]);
  if (reasons.length === 0) return null;
  const footnote =
    invalidLocations.length > 0
      ? `To see what couldn’t be read, check ${invalidLocations.join(', ')} in the file.`
      : undefined;
  return (
    <Section title="Left out" footnote={footnote}>
      <ListGroup>
        {reasons.map((reason) => (
          <ListRow key={reason} {...REASONS[reason]} value={formatNumber(skipCounts[reason]!)} />
        ))}
      </ListGroup>
    </Section>
  );
}
