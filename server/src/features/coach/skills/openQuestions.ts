import { findNamedExercise } from '../slots/exerciseNames.ts';
import { parseNutrient } from '../slots/keywords.ts';
import { findPortions } from '../slots/portions.ts';
import { hasMention, listMentionedWords, type Skill, type Turn } from '../turn.ts';
import { splitWords } from '../understanding/normalization.ts';
import { explainExercise } from './exercises.ts';
import { describeFoods } from './foodFacts.ts';
import { answerFromKnowledge, isEntryAbout } from './knowledge.ts';

const TECHNIQUE_QUESTION = /\b(?:form|technique|fix|muscles)\b/;

/** In a longer message, too many other words are also part of some food's name. */
const MAX_NUTRIENT_QUESTION_WORD_COUNT = 6;

/**
 * True if the message names an exercise that the best entry does not cover. One word of a name,
 * such as "stand", is usually a coincidence.
 */
async function hasUncoveredExercise(turn: Turn): Promise<boolean> {
  const exercises = await turn.catalogue.listExercises();
  const exercise = findNamedExercise(turn.utterances[0].text, exercises);
  if (exercise?.type !== 'strength' || isEntryAbout(turn, exercise.name)) return false;
  return listMentionedWords(turn, exercise.name).length > 1 || hasMention(turn, TECHNIQUE_QUESTION);
}

/** True if the message asks for a nutrient of a food that the best entry does not cover. */
async function hasUncoveredFood(turn: Turn): Promise<boolean> {
  const [{ text }] = turn.utterances;
  if (!parseNutrient(text) || splitWords(text).length > MAX_NUTRIENT_QUESTION_WORD_COUNT)
    return false;
  const { portions, unknownNames } = await findPortions(turn);
  return (
    unknownNames.length === 0 &&
    portions.length > 0 &&
    !portions.some(({ name }) => isEntryAbout(turn, name))
  );
}

/** Answers from the knowledge base, unless the question names something that only a catalogue covers. */
export const answerOpenQuestion: Skill = async (turn) => {
  if (await hasUncoveredExercise(turn)) return explainExercise(turn);
  if (await hasUncoveredFood(turn)) return describeFoods(turn);
  return answerFromKnowledge(turn);
};
