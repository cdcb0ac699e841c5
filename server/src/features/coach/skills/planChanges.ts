import type { PlanDaySummary } from '../contextSchema.ts';
import { formatDay, formatEnumValue, formatOnDay } from '../formatting.ts';
import type { PlanChange, Programme } from '../proposalSchema.ts';
import type { CoachReply } from '../schemas.ts';
import { parseDates, shiftDate } from '../slots/calendar.ts';
import { createKeywordParser } from '../slots/keywords.ts';
import { convertNumberWords } from '../slots/numbers.ts';
import {
  createAnswer,
  createClarification,
  createProposal,
  findSlot,
  hasMention,
  joinSentences,
  type Skill,
  type Turn,
} from '../turn.ts';

const MIN_DAYS_PER_WEEK = 2;
const MAX_DAYS_PER_WEEK = 6;

/** Removes what the member is leaving: "no gym anymore", "from yoga". */
const REJECTED_OPTION =
  /\b(?:no|not|dont want|instead of|from|quit|left|bored of|cant go to)(?: the| more| my)? (?!equipment)\w+/g;

const parseProgramme = createKeywordParser<Programme>({
  fat_burning: 'fat[ -]?(?:burn\\w*|loss)|cardio',
  weight_loss: 'weight[ -]?loss|lose weight',
  strength: 'strength|stronger|muscles?|lifting|weights',
  toning: 'ton(?:e|ed|ing)',
  hiit: 'hiit|intervals?',
  yoga: 'yoga|flexibility|stretching|mobility',
  beginners: 'beginners?',
});

const parsePlace = createKeywordParser({ home: 'home|ghar|no equipment|bodyweight', gym: 'gym' });

function parseDaysPerWeek(text: string): number | undefined {
  const digitText = convertNumberWords(text)
    .replace('twice', '2 times')
    .replace('thrice', '3 times');
  const match =
    /(?<!from |instead of |not |drop |remove |add |cut )\b(\d)[ -]?(?:days?|din|times|x|sessions|workouts)\b/.exec(
      digitText,
    );
  return match ? Number(match[1]) : undefined;
}

export function findNextPlanDay(
  { context, today }: Turn,
  fromDate = today,
): PlanDaySummary | undefined {
  return context.plan?.days
    .filter(({ date, status }) => status === 'pending' && date >= fromDate)
    .sort((a, b) => a.date.localeCompare(b.date))[0];
}

/** Returns the date that the message names outright or by its workout's title ("leg day"). */
export function findPlanDate(turn: Turn): string | undefined {
  return (
    findSlot(turn, (text) => parseDates(text, turn.today, 'future')[0]) ?? findDateByTitle(turn)
  );
}

function findDateByTitle({ utterances, context, today }: Turn): string | undefined {
  const word = /\b(\w{3,}?)s? (?:body )?day\b/.exec(utterances[0].text)?.[1];
  const titlePattern = word && new RegExp(word === 'leg' ? 'leg|lower' : word, 'i');
  return context.plan?.days.find(
    ({ date, title }) => date >= today && titlePattern && titlePattern.test(title),
  )?.date;
}

export function proposePlanChange(change: PlanChange, ...paragraphs: string[]): CoachReply {
  return createProposal({ type: 'change_plan', change }, ...paragraphs);
}

/** Proposes a change to one day, unless the plan shows that it has no pending workout. */
function proposeDayChange(
  turn: Turn,
  change: Extract<PlanChange, { date: string }>,
  describeChange: (workoutName: string) => string,
): CoachReply {
  const { plan } = turn.context;
  const planDay = plan?.days.find(
    ({ date, status }) => date === change.date && status === 'pending',
  );
  if (!plan || planDay) {
    const title = planDay ? `**${planDay.title}** ` : '';
    return proposePlanChange(
      change,
      describeChange(`${formatDay(turn, change.date)}'s ${title}workout`),
    );
  }
  const nextDay = findNextPlanDay(turn);
  return createClarification(
    joinSentences(
      `You have no workout left to do ${formatOnDay(turn, change.date)}.`,
      nextDay && `Your next is ${nextDay.title} ${formatOnDay(turn, nextDay.date)}.`,
      'Which day did you mean?',
    ),
  );
}

export const proposeLighterDay: Skill = (turn) =>
  proposeDayChange(
    turn,
    { kind: 'lighten_day', date: findPlanDate(turn) ?? findNextPlanDay(turn)?.date ?? turn.today },
    (workoutName) =>
      `I can make ${workoutName} lighter. An easy session still counts, and it keeps your rhythm going.`,
  );

export const proposeSkippedDay: Skill = (turn) =>
  proposeDayChange(
    turn,
    { kind: 'skip_day', date: findPlanDate(turn) ?? turn.today },
    (workoutName) => `I can skip ${workoutName}. One rest day costs you no progress.`,
  );

export const proposeMovedDay: Skill = (turn) => {
  const dates = turn.utterances
    .toReversed()
    .flatMap(({ text }) => parseDates(text, turn.today, 'future'));
  const date = (dates.length > 1 ? dates[0] : findDateByTitle(turn)) ?? turn.today;
  const isOnlySourceNamed =
    dates.length === 1 && !hasMention(turn, /\b(?:to|till|until|on|for|pe|kal)\b/);
  const sourceDate = isOnlySourceNamed ? (dates[0] ?? date) : date;
  const namedDate = dates.findLast((other) => other !== sourceDate);
  const toDate = namedDate ?? shiftDate(sourceDate, 1);
  return proposeDayChange(
    turn,
    { kind: 'move_day', date: sourceDate, toDate },
    (workoutName) => `I can move ${workoutName} to **${formatDay(turn, toDate)}**.`,
  );
};

export const proposeEasierPlan: Skill = () =>
  proposePlanChange(
    { kind: 'adjust_difficulty', direction: 'easier' },
    'I can make your remaining workouts **easier**, with one set fewer of each exercise. A plan that you can finish beats a harder one that you dread.',
  );

export const proposeHarderPlan: Skill = ({ context }) => {
  if (context.profile?.lifeStage === 'pregnant') {
    return createAnswer(
      "While you're pregnant I keep your workouts low in intensity. Please ask your clinician before making them harder.",
    );
  }
  return proposePlanChange(
    { kind: 'adjust_difficulty', direction: 'harder' },
    joinSentences(
      'I can make your remaining workouts **harder**, with one more set of each exercise. Aim to end each set with about two good reps left.',
      context.recovery?.level === 'low' &&
        'Your recovery is low today, so start once you feel rested.',
    ),
  );
};

export const proposeNewPlan: Skill = (turn) => {
  const programme = findSlot(turn, (text) => parseProgramme(text.replace(REJECTED_OPTION, '')));
  const place = findSlot(turn, (text) => parsePlace(text.replace(REJECTED_OPTION, '')));
  const daysPerWeek = findSlot(turn, parseDaysPerWeek);
  if (
    daysPerWeek !== undefined &&
    (daysPerWeek < MIN_DAYS_PER_WEEK || daysPerWeek > MAX_DAYS_PER_WEEK)
  ) {
    return createClarification(
      'Workout plans run 2 to 6 days a week, so that you both progress and rest. How many would you like?',
    );
  }
  const description = joinSentences(
    programme && formatEnumValue(programme).replace('hiit', 'HIIT'),
    'workout plan',
    place && (place === 'home' ? 'for home' : 'for the gym'),
    daysPerWeek !== undefined && `with ${daysPerWeek} days a week`,
  );
  return proposePlanChange(
    { kind: 'new_plan', programme, place, daysPerWeek },
    `I can build you a new **${description}**, at your level. It replaces your current plan, and your finished workouts stay in your history.`,
  );
};
