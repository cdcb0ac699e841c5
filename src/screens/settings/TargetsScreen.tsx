import type { ReactNode } from 'react';

import { Banner } from '@/components/Banner';
import { ListGroup } from '@/components/ListGroup';
import { Section } from '@/components/Section';
import { TargetRow } from '@/components/settings/TargetRow';
import { StackScreen } from '@/components/StackScreen';
import { explainTargets } from '@/domain/profile/targetExplanations';
import { getKcalTargetNotice } from '@/domain/profile/targets';
import { useProfile } from '@/hooks/useProfile';
import { useToday } from '@/hooks/useToday';

export function TargetsScreen(): ReactNode {
  const profile = useProfile();
  const today = useToday();
  const kcalNotice = getKcalTargetNotice(profile, today);
  const explanations = explainTargets(profile, today);
  return (
    <StackScreen title="Daily targets" gap="xl">
      {kcalNotice && <Banner icon="heart-outline" tone="primary" text={kcalNotice} />}
      <Section title="Energy" footnote={explanations.kcal}>
        <ListGroup>
          <TargetRow field="kcalTarget" />
        </ListGroup>
      </Section>
      <Section title="Macros" footnote={explanations.macros}>
        <ListGroup>
          <TargetRow field="proteinG" />
          <TargetRow field="carbG" />
          <TargetRow field="fatG" />
        </ListGroup>
      </Section>
      <Section title="Hydration" footnote={explanations.water}>
        <ListGroup>
          <TargetRow field="waterTargetMl" />
        </ListGroup>
      </Section>
    </StackScreen>
  );
}
