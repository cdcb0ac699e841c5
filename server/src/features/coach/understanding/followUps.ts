import type { CoachContext } from '../contextSchema.ts';
import { MAX_MESSAGE_LENGTH } from '../schemas.ts';
import { DAY_MENTION } from '../slots/calendar.ts';
import { createKeywordParser } from '../slots/keywords.ts';
import { convertNumberWords } from '../slots/numbers.ts';
import type { Turn } from '../turn.ts';
import type { Analysis, Utterance } from './analyzer.ts';
import { splitCorrection } from './corrections.ts';
import { type Classification, classifyIntent } from './intent.ts';
import type { Intent } from './labels.ts';
import type { CoachModel } from './model.ts';
import { splitWords } from './normalization.ts';

const MAX_FOLLOW_UP_WORD_COUNT = 7;

/** A message of three words or more that is classified this surely stands on its own. */
const MIN_STANDALONE_PROBABILITY = 0.85;

const CONTINUATION =
  /^(?:ok,? |no,? )?(?:and|aur|what about|how about|same for|actually|i meant|sorry)\b/;
const FOOD_EXCLUSION = /\b(?:without|with no) \w+/;
const PRONOUN = /\b(?:it|that|them|those|this one)\b/;

/** The words of a message that only changes a value: "no, make it 2 litres", "and last week?". */
const SLOT_WORDS = new Set(
  splitWords(`a about actually am an and anything at aur baje bowl bowls breakfast calories change cup cups day days
    dinner do else evening for g glass glasses grams how i ideas instead it kar karo katori kg kilos l last lb lbs
    liter liters litre litres lunch make meant ml more morning night no o clock ok on only options other piece
    pieces plate please pm pounds rather snack something sorry that the this to veg vegan vegetarian was week weekdays weekends what`),
);

/** These skills are about a named thing, which a follow-up replaces: "and paneer?". */
const ENTITY_INTENTS = new Set<Intent | undefined>([
  'food_fact',
  'log_food',
  'meal_idea',
  'exercise_form',
  'exercise_alternative',
  'exercise_idea',
  'swap_exercise',
  'add_habit',
  'set_reminder',
  'new_plan',
  'targets',
]);

/** These skills propose a value, which a member may correct within the same message. */
const CORRECTABLE_INTENTS = new Set<Intent | undefined>([
  'log_food',
  'log_water',
  'log_weight',
  'set_kcal_target',
  'set_reminder',
  'set_water_goal',
]);

const SOCIAL_INTENTS = new Set<Intent | undefined>(['confirm', 'decline', 'greeting', 'thanks']);

const parseLogTopic = createKeywordParser<Intent>({
  nutrition_log: 'calories|protein|carbs?|fats?|macros|fibre|iron|calcium',
  water_log: 'water',
  weight_log: 'weight',
  workout_log: 'workouts?|exercise',
  recovery_status: 'sleep|recovery',
  habit_log: 'habits?',
});

type Message = NonNullable<CoachContext['messages']>[number];

type Interpretation = Omit<Classification, 'probability'> & Pick<Turn, 'utterances'>;

function hasOnlySlots({ text }: Utterance): boolean {
  const words = splitWords(
    convertNumberWords(text).replace(DAY_MENTION, '0').replace(FOOD_EXCLUSION, ''),
  );
  return words.every((word) => SLOT_WORDS.has(word) || /^\d/.test(word));
}

/** A coach's message that ends in a question asks for a missing value. */
function isQuestion(message: Message | undefined): boolean {
  return message?.role === 'coach' && message.text.includes('?') && !message.text.includes('\n');
}

function isElliptical(utterance: Utterance, previousMessage: Message | undefined): boolean {
  const isShort = splitWords(utterance.text).length <= MAX_FOLLOW_UP_WORD_COUNT;
  return (
    isShort &&
    (hasOnlySlots(utterance) || CONTINUATION.test(utterance.text) || isQuestion(previousMessage))
  );
}

/** Lists the member's earlier messages, newest first, back to the last complete one. */
function listAntecedents(model: CoachModel, messages: Message[]): Utterance[] {
  const antecedents: Utterance[] = [];
  for (const [index, { role, text }] of [...messages.entries()].reverse()) {
    if (role === 'coach') continue;
    const utterance = model.parseUtterance(text.slice(0, MAX_MESSAGE_LENGTH));
    antecedents.push(utterance);
    if (!isElliptical(utterance, messages[index - 1])) break;
  }
  return antecedents;
}

function isStandalone({ text }: Utterance, { intent, probability }: Classification): boolean {
  const isComplete =
    SOCIAL_INTENTS.has(intent) || splitWords(text.replace(CONTINUATION, '')).length >= 3;
  return isComplete && probability >= MIN_STANDALONE_PROBABILITY;
}

/** Returns the intent that the first of `utterances` takes over from the last, if any. */
function findInheritedIntent(
  utterances: Turn['utterances'],
  own: Classification,
  earlierIntent: Intent | undefined,
): Intent | undefined {
  const [utterance] = utterances;
  const changesOnlySlots = hasOnlySlots(utterance);
  if (!changesOnlySlots && isStandalone(utterance, own)) return undefined;
  if (earlierIntent?.endsWith('_log')) {
    const topics = utterances.slice(0, -1).map(({ text }) => parseLogTopic(text));
    return changesOnlySlots ? (topics.find(Boolean) ?? earlierIntent) : topics[0];
  }
  return changesOnlySlots || ENTITY_INTENTS.has(earlierIntent) ? earlierIntent : undefined;
}

/** Classifies a message, reading an elliptical one as a continuation of `messages`. */
export async function interpretMessage(
  model: CoachModel,
  analysis: Analysis,
  messages: Message[] = [],
): Promise<Interpretation> {
  const own = classifyIntent(model, analysis);
  const isContinuation = isElliptical(analysis, messages.at(-1));
  const hasPronoun =
    PRONOUN.test(analysis.text) && splitWords(analysis.text).length <= MAX_FOLLOW_UP_WORD_COUNT;
  const antecedents = isContinuation || hasPronoun ? listAntecedents(model, messages) : [];
  const anchor = antecedents.at(-1);
  const ownUtterances = CORRECTABLE_INTENTS.has(own.intent)
    ? splitCorrection(analysis, model.parseUtterance)
    : ([analysis] satisfies Turn['utterances']);
  if (!anchor) return { ...own, utterances: ownUtterances };

  const earlier = classifyIntent(model, await model.analyzeUtterance(anchor));
  const intent = isContinuation
    ? findInheritedIntent([analysis, ...antecedents], own, earlier.intent)
    : undefined;
  if (intent) return { ...earlier, intent, utterances: [analysis, ...antecedents] };
  // Only the name of a food or exercise carries over to another skill: "log it", "how do I do it".
  const hasReferent =
    hasPronoun && ENTITY_INTENTS.has(earlier.intent) && ENTITY_INTENTS.has(own.intent);
  return { ...own, utterances: hasReferent ? [analysis, ...antecedents] : ownUtterances };
}
