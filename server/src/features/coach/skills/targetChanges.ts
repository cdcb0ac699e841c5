import { formatInteger, formatWater } from '../formatting.ts';
import { parseKcal } from '../slots/amounts.ts';
import type { TargetChange } from '../slots/measures.ts';
import { ML_PER_GLASS, parseWaterGoal } from '../slots/volumes.ts';
import {
  createAnswer,
  createClarification,
  createProposal,
  findSlot,
  joinSentences,
  type Skill,
  type Turn,
} from '../turn.ts';

const MIN_KCAL_TARGET = 1200;
const MIN_WATER_GOAL_ML = 500;
const MAX_WATER_GOAL_ML = 6000;
const MIN_HEALTHY_BMI = 18.5;
const ADULT_AGE = 18;

function applyChange(
  change: TargetChange | undefined,
  current: number | undefined,
): number | undefined {
  if (!change?.direction) return change?.amount;
  return current === undefined ? undefined : current + change.direction * change.amount;
}

export function computeBmi({ context }: Turn): number | undefined {
  const { heightCm, weightKg } = context.profile ?? {};
  return heightCm && weightKg ? weightKg / (heightCm / 100) ** 2 : undefined;
}

/** Returns why the member should not eat less, if her profile gives a reason. */
export function findReasonAgainstDeficit(turn: Turn): string | undefined {
  const { lifeStage, age = ADULT_AGE } = turn.context.profile ?? {};
  if (lifeStage === 'pregnant') return "while you're pregnant";
  if (lifeStage === 'postpartum') return "while you're recovering from birth or breastfeeding";
  if (age < ADULT_AGE) return "while you're still growing";
  return (computeBmi(turn) ?? MIN_HEALTHY_BMI) < MIN_HEALTHY_BMI
    ? 'at your current weight'
    : undefined;
}

export const proposeWaterGoal: Skill = (turn) => {
  const currentMl = turn.context.profile?.waterTargetMl;
  const ml = applyChange(findSlot(turn, parseWaterGoal), currentMl);
  if (ml === undefined) {
    return createClarification(
      'What would you like your daily water goal to be, in litres, ml or glasses?',
    );
  }
  if (ml < MIN_WATER_GOAL_ML || ml > MAX_WATER_GOAL_ML) {
    return createClarification(
      `I can set a water goal between ${formatWater(turn, MIN_WATER_GOAL_ML)} and ${formatWater(turn, MAX_WATER_GOAL_ML)}, as both too little and too much can harm you. What should it be?`,
    );
  }
  return createProposal(
    { type: 'set_water_goal', ml },
    joinSentences(
      `A water goal of **${formatWater(turn, ml)}** is about ${formatInteger(ml / ML_PER_GLASS)} glasses a day.`,
      currentMl !== undefined && `It's ${formatWater(turn, currentMl)} now.`,
      'Tap Apply to set it.',
    ),
  );
};

export const proposeKcalTarget: Skill = (turn) => {
  const currentKcal = turn.context.profile?.kcalTarget;
  const kcal = applyChange(findSlot(turn, parseKcal), currentKcal);
  if (kcal === undefined)
    return createClarification('How many calories a day would you like as your target?');
  if (kcal < MIN_KCAL_TARGET) {
    return createAnswer(
      "I won't set a calorie target under **1,200 kcal**. Below that it's hard to get enough protein, iron and calcium, and your energy and cycle can suffer.",
      'A small deficit that you can keep works better. If a doctor or dietitian has advised less, follow their plan with them.',
    );
  }
  const reason = findReasonAgainstDeficit(turn);
  if (reason && currentKcal !== undefined && kcal < currentKcal) {
    return createAnswer(
      `I'd keep your calorie target at **${formatInteger(currentKcal)} kcal**. Eating less isn't advised ${reason}, so please talk to your doctor before lowering it.`,
    );
  }
  return createProposal(
    { type: 'set_kcal_target', kcal },
    joinSentences(
      `I can set your calorie target to **${formatInteger(kcal)} kcal** a day.`,
      currentKcal !== undefined && `It's ${formatInteger(currentKcal)} now.`,
      'It stays until you reset it. Tap Apply to confirm.',
    ),
  );
};
