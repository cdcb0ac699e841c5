import {
  formatCount,
  formatDecimal,
  formatInteger,
  formatWater,
  formatWeight,
} from '../formatting.ts';
import { joinSentences, type Turn } from '../turn.ts';

/** A smaller change of the trend is noise. */
export const MIN_WEIGHT_CHANGE_KG = 0.1;

type Describer = (turn: Turn) => string | undefined;

export function describeWeightChange(turn: Turn): string | undefined {
  const change = turn.context.weight?.change;
  if (!change) return undefined;
  const period = `over ${formatCount(change.dayCount, 'day')}`;
  if (Math.abs(change.kg) < MIN_WEIGHT_CHANGE_KG) return `Your weight trend is steady ${period}.`;
  return `Your weight trend is **${change.kg < 0 ? 'down' : 'up'} ${formatWeight(turn, Math.abs(change.kg))}** ${period}.`;
}

const describeProteinAverage: Describer = ({ context: { week, profile } }) =>
  week?.averageProteinG !== undefined && profile?.proteinG
    ? `This week you averaged **${formatInteger(week.averageProteinG)} g** of protein a day, of your ${formatInteger(profile.proteinG)} g target.`
    : undefined;

const describeWaterAverage: Describer = (turn) => {
  const { week, profile } = turn.context;
  return week?.averageWaterMl !== undefined && profile?.waterTargetMl
    ? `This week you averaged **${formatWater(turn, week.averageWaterMl)}** of water a day, of your ${formatWater(turn, profile.waterTargetMl)} goal.`
    : undefined;
};

const describeSleepAverage: Describer = ({ context: { week } }) =>
  week?.averageSleepHours === undefined
    ? undefined
    : `This week you slept about **${formatDecimal(week.averageSleepHours)} hours** a night.`;

const describeReadiness: Describer = ({ context: { cycle, recovery } }) =>
  joinSentences(
    cycle?.phase === 'menstrual' &&
      cycle.day !== undefined &&
      `You're on **day ${cycle.day}** of your period.`,
    recovery &&
      `Your recovery is **${recovery.level}** today${recovery.level === 'low' ? ', so keep it gentle' : ''}.`,
  );

/** Each pattern matches the ids of the knowledge entries that its describer adds to. */
const DESCRIBERS: [idPattern: RegExp, describe: Describer][] = [
  [/^(?:protein-needs|\w+-protein|protein-breakfast)$/, describeProteinAverage],
  [/^(?:water-needs|water-habit|dehydration)$/, describeWaterAverage],
  [/^(?:sleep-needs|better-sleep)$/, describeSleepAverage],
  [/^(?:weight-plateau|weight-loss-rate|scale-fluctuations|slow-progress)$/, describeWeightChange],
  [/^(?:period-training|period-rest|rest-days|overtraining)$/, describeReadiness],
];

/** Returns the member's own figures for the subject of the best knowledge entry, if she has any. */
export function describeRelatedData(turn: Turn): string | undefined {
  const entryId = turn.knowledgeMatches[0]?.entry.id ?? '';
  const [, describe] = DESCRIBERS.find(([idPattern]) => idPattern.test(entryId)) ?? [];
  return describe?.(turn);
}
