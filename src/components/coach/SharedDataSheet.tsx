import type { ReactNode } from 'react';

import type { CoachContext } from '@/domain/coach/context';
import { formatCount } from '@/domain/numbers';
import { formatQuantity } from '@/domain/units';
import { useUnits } from '@/hooks/useProfile';

import { ListGroup } from '../ListGroup';
import { ListRow } from '../ListRow';
import { Sheet } from '../Sheet';
import { SwitchRow } from '../SwitchRow';

interface Props {
  context: CoachContext;
  onIncludeNotes: (includesNotes: boolean) => void;
  onClose: () => void;
}

const NOTHING = 'Nothing to share yet';

/** Lists each part of `context`, which goes with every message. */
export function SharedDataSheet({ context, onIncludeNotes, onClose }: Props): ReactNode {
  const {
    weight,
    cycle,
    recovery,
    plan,
    habits = [],
    reminders = [],
    customFoods = [],
    messages = [],
    notes,
  } = context;
  const units = useUnits();
  return (
    <Sheet
      title="What your coach sees"
      subtitle="Sent only to Ritu’s server, to answer you"
      onClose={onClose}
    >
      <ListGroup>
        <SwitchRow
          icon="lock-closed"
          tone="fertile"
          title="Include my notes"
          subtitle={
            notes
              ? `${formatCount(notes.length, 'note')} from the last 7 days`
              : 'Your cycle notes are left out'
          }
          value={notes !== undefined}
          onChange={onIncludeNotes}
        />
      </ListGroup>
      <ListGroup>
        <ListRow
          title="Profile"
          subtitle="Age, body, goal, level, diet, life stage, equipment and targets"
        />
        <ListRow
          title="Last 7 days"
          subtitle="Food, water, workouts and sets, sleep, mood, energy and symptoms"
        />
        <ListRow
          title="Weight"
          subtitle={
            weight ? `${formatQuantity(weight.latestKg, units.weight)} and its trend` : NOTHING
          }
        />
        <ListRow
          title="Cycle"
          subtitle={cycle ? `Day ${cycle.day}, your predicted dates and your patterns` : NOTHING}
        />
        <ListRow title="Recovery" subtitle={recovery ? 'Today’s level and its reasons' : NOTHING} />
        <ListRow
          title="Plan, habits and reminders"
          subtitle={`${formatCount(plan?.days.length ?? 0, 'planned workout')}, ${formatCount(habits.length, 'habit')} and ${formatCount(reminders.length, 'reminder')}`}
        />
        <ListRow
          title="Your own foods"
          subtitle={
            customFoods.length > 0
              ? `Names and nutrients of ${formatCount(customFoods.length, 'food or recipe', 'foods and recipes')}`
              : NOTHING
          }
        />
        <ListRow
          title="This chat"
          subtitle={
            messages.length > 0 ? `The last ${formatCount(messages.length, 'message')}` : NOTHING
          }
        />
      </ListGroup>
    </Sheet>
  );
}
