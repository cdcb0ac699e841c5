import type { ReactNode } from 'react';

import { Banner } from '@/components/Banner';
import { ListGroup } from '@/components/ListGroup';
import { Section } from '@/components/Section';
import { TargetRow } from '@/components/settings/TargetRow';
import { StackScreen } from '@/components/StackScreen';
import {
  validateKcalTarget,
  validateMacroTarget,
  validateWaterTarget,
} from '@/domain/profile/profileChanges';
import { getKcalTargetNotice } from '@/domain/profile/targets';
import { toDisplayValue } from '@/domain/units';
import { useProfile, useUnits } from '@/hooks/useProfile';
import { useToday } from '@/hooks/useToday';

const MACROS = [
  { field: 'proteinG', title: 'Protein' },
  { field: 'carbG', title: 'Carbs' },
  { field: 'fatG', title: 'Fat' },
] as const;

export function TargetsScreen(): ReactNode {
  const profile = useProfile();
  const { volume } = useUnits();
  const kcalNotice = getKcalTargetNotice(profile, useToday());
  return (
    <StackScreen title="Daily targets" gap="xl">
      {kcalNotice && <Banner icon="heart-outline" tone="primary" text={kcalNotice} />}
      <Section
        title="Energy"
        footnote="Ritu works it out from your age, height, weight and activity, less 400 kcal for weight loss. It is never under 1,200."
      >
        <ListGroup>
          <TargetRow
            title="Calories"
            target="kcal"
            value={profile.kcalTarget}
            suffix="kcal"
            validate={(text) => validateKcalTarget(profile, text)}
          />
        </ListGroup>
      </Section>
      <Section
        title="Macros"
        footnote="Protein is 1.6 g for each kg you weigh, fat is a quarter of your calories, and carbs are the rest."
      >
        <ListGroup>
          {MACROS.map(({ field, title }) => (
            <TargetRow
              key={field}
              title={title}
              target="macros"
              value={profile[field]}
              suffix="g"
              validate={(text) => validateMacroTarget(profile, field, text)}
            />
          ))}
        </ListGroup>
      </Section>
      <Section title="Hydration" footnote="35 ml for each kg you weigh, rounded to a whole glass.">
        <ListGroup>
          <TargetRow
            title="Water"
            target="water"
            value={toDisplayValue(profile.waterTargetMl, volume)}
            suffix={volume.symbol}
            validate={(text) => validateWaterTarget(profile, text, volume)}
          />
        </ListGroup>
      </Section>
    </StackScreen>
  );
}
