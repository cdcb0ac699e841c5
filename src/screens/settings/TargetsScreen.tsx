import type { ReactNode } from 'react';

import { Banner } from '@/components/Banner';
import { ListGroup } from '@/components/ListGroup';
import { Section } from '@/components/Section';
import { TargetRow } from '@/components/settings/TargetRow';
import { StackScreen } from '@/components/StackScreen';
import { getKcalTargetNotice } from '@/domain/profile/targets';
import { useProfile } from '@/hooks/useProfile';
import { useToday } from '@/hooks/useToday';

export function TargetsScreen(): ReactNode {
  const kcalNotice = getKcalTargetNotice(useProfile(), useToday());
  return (
    <StackScreen title="Daily targets" gap="xl">
      {kcalNotice && <Banner icon="heart-outline" tone="primary" text={kcalNotice} />}
      <Section
        title="Energy"
        footnote="Ritu works it out from your age, height, weight and activity, less 400 kcal for weight loss. It is never under 1,200."
      >
        <ListGroup>
          <TargetRow field="kcalTarget" />
        </ListGroup>
      </Section>
      <Section
        title="Macros"
        footnote="Protein is 1.6 g for each kg you weigh, fat is a quarter of your calories, and carbs are the rest."
      >
        <ListGroup>
          <TargetRow field="proteinG" />
          <TargetRow field="carbG" />
          <TargetRow field="fatG" />
        </ListGroup>
      </Section>
      <Section title="Hydration" footnote="35 ml for each kg you weigh, rounded to a whole glass.">
        <ListGroup>
          <TargetRow field="waterTargetMl" />
        </ListGroup>
      </Section>
    </StackScreen>
  );
}
