import type { ReactNode } from 'react';

import { Banner } from '@/components/Banner';
import { LengthStepper } from '@/components/cycle/LengthStepper';
import { Row } from '@/components/Layout';
import { OptionList } from '@/components/OptionList';
import { LIFE_STAGE_OPTIONS } from '@/components/profile/profileOptions';
import { Section } from '@/components/Section';
import { StackScreen } from '@/components/StackScreen';
import { LIFE_STAGE_EFFECTS, LIFE_STAGE_LABELS } from '@/domain/cycle/labels';
import type { LifeStage } from '@/domain/cycle/types';
import { getKcalTargetNotice } from '@/domain/profile/targets';
import { useProfile, useUpdateProfile } from '@/hooks/useProfile';
import { useToday } from '@/hooks/useToday';

const OPTIONS = LIFE_STAGE_OPTIONS.map((option) => ({
  ...option,
  description: LIFE_STAGE_EFFECTS[option.value],
}));

export function CycleSettingsScreen(): ReactNode {
  const profile = useProfile();
  const updateProfile = useUpdateProfile();
  const today = useToday();
  const affectsTargets = profile.lifeStage === 'pregnant' || profile.lifeStage === 'postpartum';
  const kcalNotice = affectsTargets && getKcalTargetNotice(profile, today);

  function changeLifeStage(lifeStage: LifeStage): void {
    if (lifeStage === profile.lifeStage) return;
    void updateProfile(
      { lifeStage, lifeStageSince: today },
      `Life stage: ${LIFE_STAGE_LABELS[lifeStage]}`,
    );
  }

  return (
    <StackScreen title="Cycle settings" gap="xl">
      <Section
        title="Usual length in days"
        footnote="Ritu starts from these, then follows the periods you log."
      >
        <Row gap="md" align="flex-start">
          <LengthStepper field="cycleLengthDays" label="Usual cycle length" caption="Cycle" />
          <LengthStepper field="periodLengthDays" label="Usual period length" caption="Period" />
        </Row>
      </Section>
      <Section title="Life stage" footnote="Changing this never deletes anything you’ve logged.">
        <OptionList options={OPTIONS} value={profile.lifeStage} onChange={changeLifeStage} />
        {kcalNotice && <Banner icon="heart" tone="primary" text={kcalNotice} />}
      </Section>
    </StackScreen>
  );
}
