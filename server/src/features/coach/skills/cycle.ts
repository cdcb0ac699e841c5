import type { CoachContext } from '../contextSchema.ts';
import { countDaysUntil, formatBullets, formatCount, formatDate } from '../formatting.ts';
import { createKeywordParser } from '../slots/keywords.ts';
import {
  createAnswer,
  findSlot,
  hasMention,
  joinSentences,
  type Skill,
  type Turn,
} from '../turn.ts';
import { findTopicText } from './knowledge.ts';

type Cycle = NonNullable<CoachContext['cycle']>;
type Phase = NonNullable<Cycle['phase']>;

const PHASE_ADVICE: Record<Phase, { training: string; food: string }> = {
  menstrual: {
    training:
      'train as usual if you feel fine. If your energy is low, a lighter workout, a walk or gentle yoga is plenty.',
    food: 'eat iron-rich foods such as dal, beans and leafy greens with some vitamin C, and keep your water up.',
  },
  follicular: {
    training:
      'many women feel their energy rise now. If you do, it’s a good time for a heavier strength workout or a new exercise.',
    food: 'eat regular meals with protein at each one, and enough carbs to fuel your training.',
  },
  ovulatory: {
    training: 'keep to your plan, warm up well, and push the intensity if your energy is good.',
    food: 'nothing needs to change. Keep up your protein, fibre and water.',
  },
  luteal: {
    training:
      'keep your usual workouts, and go lighter or rest longer on days when your energy dips before your period.',
    food: 'a little more hunger, cravings and bloating are normal. Protein, fibre and slow carbs keep you fuller.',
  },
};

const parsePhase = createKeywordParser<Phase>({
  menstrual: 'menstrual phase|(?:on|got|during) my period|period (?:started|came)|day [123]',
  follicular: 'follicular',
  ovulatory: 'ovulat\\w+',
  luteal: 'luteal',
});

function describePosition({ day, phase }: Cycle): string | undefined {
  if (day === undefined) return phase && `You're in your **${phase}** phase.`;
  return `You're on **day ${day}** of your cycle${phase ? `, in the **${phase}** phase` : ''}.`;
}

function describeNextPeriod(
  turn: Turn,
  { nextPeriodStart, nextPeriodRange, daysLate }: Cycle,
): string | undefined {
  if (daysLate) {
    return `Your period is **${formatCount(daysLate, 'day')} late** by my estimate. A few days either way is common; if you could be pregnant, take a test.`;
  }
  const range =
    nextPeriodRange &&
    `between ${formatDate(nextPeriodRange.start)} and ${formatDate(nextPeriodRange.end)}`;
  if (!nextPeriodStart)
    return range && `Your cycles vary, so expect your next period **${range}**.`;
  const dayCount = countDaysUntil(turn, nextPeriodStart);
  const distance = dayCount > 0 ? `in about ${formatCount(dayCount, 'day')}` : 'around now';
  return `Your next period is estimated for **${formatDate(nextPeriodStart)}**, ${distance}${range ? `, and likely ${range}` : ''}.`;
}

function describeFertility({ ovulationDate, fertileWindow }: Cycle): string {
  if (!ovulationDate || !fertileWindow) {
    return "I can't estimate ovulation or a fertile window for you, as that needs regular natural cycles.";
  }
  return `Ovulation is estimated for **${formatDate(ovulationDate)}**, and your fertile window from ${formatDate(fertileWindow.start)} to ${formatDate(fertileWindow.end)}. Don't use this estimate as contraception.`;
}

export const describeCycle: Skill = (turn) => {
  const { cycle = {}, profile } = turn.context;
  if (profile?.lifeStage === 'pregnant' || profile?.lifeStage === 'no_periods') {
    return createAnswer(
      'Period and cycle predictions are paused for your life stage. You can change that in Settings.',
    );
  }
  const position = describePosition(cycle);
  const nextPeriod = describeNextPeriod(turn, cycle);
  if (!position && !nextPeriod) {
    return createAnswer(
      "I don't see a recent period logged. Add the first day of your last one in the Cycle tab, and I can estimate your cycle day, phase, next period, ovulation and fertile window.",
    );
  }
  const { lastPeriodStart, cycleLengthDays, patterns = [] } = cycle;
  if (hasMention(turn, /\b(?:ovulat\w+|fertil\w+)\b/))
    return createAnswer(describeFertility(cycle), position);
  if (hasMention(turn, /\b(?:patterns?|symptoms?)\b/)) {
    return createAnswer(
      formatBullets(patterns) ||
        'No pattern stands out yet. I need symptoms, mood or energy from three cycles.',
      position,
    );
  }
  const history = joinSentences(
    lastPeriodStart && `Your last period started on **${formatDate(lastPeriodStart)}**.`,
    cycleLengthDays !== undefined && `Your cycle is about **${cycleLengthDays} days** long.`,
  );
  return createAnswer(
    hasMention(turn, /\b(?:last|long|length|average|regular)\b/) && history,
    joinSentences(position, nextPeriod),
  );
};

export const adviseOnCycle: Skill = (turn) => {
  const { cycle = {} } = turn.context;
  const phase = findSlot(turn, parsePhase) ?? cycle.phase;
  if (!phase) {
    return createAnswer(
      joinSentences(
        describePosition(cycle),
        "I can't tell which phase of your cycle you're in, so go by your energy today.",
      ),
      findTopicText(turn, ['cycle'], 0),
    );
  }
  const { training, food } = PHASE_ADVICE[phase];
  const isCurrentPhase = phase === cycle.phase;
  const patterns = isCurrentPhase ? (cycle.patterns ?? []) : [];
  return createAnswer(
    isCurrentPhase
      ? describePosition(cycle)
      : `In the **${phase}** phase of your cycle${phase === 'menstrual' ? ', during your period' : ''}:`,
    formatBullets([`Training: ${training}`, `Food: ${food}`]),
    patterns.length > 0
      ? `Your own pattern matters most. ${joinSentences(...patterns.slice(0, 2))}`
      : 'On average, phase has only a small effect on performance, so how you feel comes first.',
  );
};
