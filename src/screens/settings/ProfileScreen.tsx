import type { ReactNode } from 'react';

import { ListGroup } from '@/components/ListGroup';
import { EquipmentPicker } from '@/components/profile/EquipmentPicker';
import {
  ACTIVITY_OPTIONS,
  DIET_OPTIONS,
  FITNESS_LEVEL_OPTIONS,
  GOAL_OPTIONS,
  PLACE_OPTIONS,
} from '@/components/profile/profileOptions';
import { Section } from '@/components/Section';
import { BodyRows } from '@/components/settings/BodyRows';
import { ChoiceRow } from '@/components/settings/ChoiceRow';
import { StackScreen } from '@/components/StackScreen';
import { useProfile, useUpdateProfile } from '@/hooks/useProfile';

export function ProfileScreen(): ReactNode {
  const { equipment } = useProfile();
  const updateProfile = useUpdateProfile();
  return (
    <StackScreen title="Profile and goals" gap="xl">
      <Section title="Goals and lifestyle">
        <ListGroup>
          <ChoiceRow title="Goal" field="goal" options={GOAL_OPTIONS} />
          <ChoiceRow title="Activity" field="activity" options={ACTIVITY_OPTIONS} />
          <ChoiceRow title="Diet" field="diet" options={DIET_OPTIONS} />
        </ListGroup>
      </Section>
      <Section title="Body" footnote="Your daily targets update when these change.">
        <BodyRows />
      </Section>
      <Section title="Workouts" footnote="These shape your next plan, which you make in Workouts.">
        <ListGroup>
          <ChoiceRow title="Fitness level" field="fitnessLevel" options={FITNESS_LEVEL_OPTIONS} />
          <ChoiceRow title="Where you train" field="place" options={PLACE_OPTIONS} />
        </ListGroup>
      </Section>
      <Section title="Equipment at home">
        <EquipmentPicker
          value={equipment}
          onChange={(value) => updateProfile({ equipment: value })}
        />
      </Section>
    </StackScreen>
  );
}
