import {
  formatBullets,
  formatDecimal,
  formatInteger,
  formatList,
  formatDay,
  formatOnDay,
  formatWater,
} from '../formatting.ts';
import type { CoachReply } from '../schemas.ts';
import {
  createAnswer,
  findDay,
  hasMention,
  joinSentences,
  type Skill,
  type Turn,
} from '../turn.ts';
import { formatDailyValues, isAboutWeek } from './intakeLogs.ts';
import { findKnowledgeText, MIN_SPECIFIC_SCORE } from './knowledge.ts';
import { findNextPlanDay, proposePlanChange } from './planChanges.ts';

const MIN_SLEEP_HOURS = 7;
const HARD_EFFORT = 8;
const MIN_HARD_SESSION_COUNT = 3;

/** An average below this share of its target is worth mentioning. */
export const SHORTFALL_SHARE = 0.8;

const RECOVERY_ADVICE = {
  low: 'A rest day or a light session will do you more good than a hard workout.',
  moderate: 'You can train, but keep a couple of reps in reserve.',
  high: "You're ready for a full workout.",
};

/** Lists what in the member's last week could explain low energy. */
function listFatigueCauses(turn: Turn): string[] {
  const { week = {}, profile = {}, days = [], cycle } = turn.context;
  const { averageSleepHours, averageWaterMl, averageKcal } = week;
  const { waterTargetMl = 0, kcalTarget = 0 } = profile;
  const hardCount = days
    .flatMap((day) => day.workouts ?? [])
    .filter(({ effort }) => effort >= HARD_EFFORT).length;
  return [
    averageSleepHours !== undefined &&
      averageSleepHours < MIN_SLEEP_HOURS &&
      `You slept about **${formatDecimal(averageSleepHours)} hours** a night, and most adults need 7 to 9.`,
    averageWaterMl !== undefined &&
      averageWaterMl < waterTargetMl * SHORTFALL_SHARE &&
      `You drank about **${formatWater(turn, averageWaterMl)}** of water a day against your ${formatWater(turn, waterTargetMl)} goal.`,
    averageKcal !== undefined &&
      averageKcal < kcalTarget * SHORTFALL_SHARE &&
      `You logged about **${formatInteger(averageKcal)} kcal** a day against your target of ${formatInteger(kcalTarget)}.`,
    hardCount >= MIN_HARD_SESSION_COUNT && `You trained hard **${hardCount} times**.`,
    cycle?.phase === 'menstrual' && "You're on your period, when energy often dips.",
  ].filter((cause) => cause !== false);
}

/** Answers with `paragraphs`, and offers to lighten the next planned workout if there is one. */
function offerLighterDay(turn: Turn, ...paragraphs: string[]): CoachReply {
  const nextDay = findNextPlanDay(turn);
  if (!nextDay) return createAnswer(...paragraphs);
  return proposePlanChange(
    { kind: 'lighten_day', date: nextDay.date },
    ...paragraphs,
    `A lighter workout ${formatOnDay(turn, nextDay.date)} would give you room to recover.`,
  );
}

export const explainTiredness: Skill = (turn) => {
  const causes = listFatigueCauses(turn);
  const advice =
    findKnowledgeText(turn, MIN_SPECIFIC_SCORE) ??
    'Feeling tired usually comes down to sleep, too little food or water, stress, or hard training without enough rest. Take it easy today, eat a proper meal with protein, and aim for 7 to 9 hours of sleep. If low energy lasts over two weeks, ask a doctor to check your iron, B12 and thyroid.';
  if (causes.length === 0) {
    const hasLogs = Boolean(turn.context.week?.loggedDayCount);
    return createAnswer(
      hasLogs && "I don't see an obvious cause in your last 7 days of logs.",
      advice,
    );
  }
  return offerLighterDay(
    turn,
    "Here's what stands out in your last 7 days:",
    formatBullets(causes),
    advice,
  );
};

export const adviseOnSoreness: Skill = (turn) => {
  const advice =
    findKnowledgeText(turn, MIN_SPECIFIC_SCORE) ??
    'Sore or stiff muscles after a hard or new workout are normal. Soreness peaks after a day or two and fades within about four. A walk, gentle stretching, protein, water and sleep all help you recover, and you can train other muscles while those rest. If it turns sharp, sits in a joint or comes with swelling, stop and have it checked.';
  const { recovery } = turn.context;
  return recovery?.level === 'low'
    ? offerLighterDay(turn, advice, 'Your recovery is **low** today.')
    : createAnswer(advice);
};

function describeSleep(turn: Turn): CoachReply {
  const averageHours = turn.context.week?.averageSleepHours;
  const lastHours = isAboutWeek(turn) ? undefined : findDay(turn, turn.today)?.sleepHours;
  const summary = joinSentences(
    lastHours !== undefined && `You slept **${formatDecimal(lastHours)} hours** last night.`,
    averageHours !== undefined &&
      `This week your sleep averaged **${formatDecimal(averageHours)} hours**.`,
  );
  return createAnswer(
    joinSentences(
      summary ||
        "I don't see any sleep logged. You can add it in the daily recovery check-in on Today.",
      'Most adults recover best on 7 to 9 hours.',
    ),
  );
}

function describeFeelings(turn: Turn): CoachReply {
  const dailyValues = formatDailyValues(turn, ({ mood, energy, symptoms = [] }) =>
    formatList([
      ...(mood ? [`mood ${mood}/5`] : []),
      ...(energy ? [`energy ${energy}/5`] : []),
      ...symptoms.map((symptom) => symptom.toLowerCase()),
    ]),
  );
  return dailyValues
    ? createAnswer("Here's how you've felt this week:", dailyValues)
    : createAnswer(
        "I don't see any mood, energy or symptoms logged this week. You can add them in the Cycle tab.",
      );
}

function describeNotes(turn: Turn): CoachReply {
  const lines =
    turn.context.notes?.map(
      ({ date, text }) => `From ${formatDay(turn, date)}: ${text.slice(0, 300)}`,
    ) ?? [];
  return createAnswer(
    formatBullets(lines) ||
      "I can't see any notes. They stay private unless you choose to include them.",
  );
}

export const describeRecovery: Skill = (turn) => {
  if (hasMention(turn, /\bnotes?\b/)) return describeNotes(turn);
  if (hasMention(turn, /\b(?:sleep\w*|slept|soyi)\b/)) return describeSleep(turn);
  if (hasMention(turn, /\b(?:mood|energy|symptoms?)\b/)) return describeFeelings(turn);
  const { recovery } = turn.context;
  if (!recovery) {
    return createAnswer(
      "I don't have a recovery check-in for today; it takes three taps on Today. As a guide, rest or keep the workout light if your sleep was short, your energy is low or you're very sore. Otherwise, go ahead and train.",
    );
  }
  const paragraphs = [
    `Your recovery is **${recovery.level}** today. ${RECOVERY_ADVICE[recovery.level]}`,
    formatBullets(recovery.reasons),
  ];
  if (recovery.level === 'low') return offerLighterDay(turn, ...paragraphs);
  const nextDay = findNextPlanDay(turn);
  return createAnswer(
    ...paragraphs,
    nextDay?.date === turn.today && `Your plan has **${nextDay.title}** for today.`,
  );
};
