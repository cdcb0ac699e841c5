import type { z } from 'zod';

import type {
  BodyPartSchema,
  EquipmentSchema,
  Exercise,
  MuscleSchema,
} from '../../exercises/schemas.ts';
import { LevelSchema } from '../../exercises/schemas.ts';
import { formatBullets, formatEnumValue, formatList } from '../formatting.ts';
import { compareByProminence, findNamedExercise } from '../slots/exerciseNames.ts';
import { createKeywordParser } from '../slots/keywords.ts';
import {
  createAnswer,
  createClarification,
  findSlot,
  hasMention,
  joinSentences,
  type Skill,
  type Turn,
} from '../turn.ts';
import { findKnowledgeAnswer, findKnowledgeText, MIN_SPECIFIC_SCORE } from './knowledge.ts';
import { proposePlanChange } from './planChanges.ts';

const SUGGESTION_COUNT = 4;

/** Separates the exercise to remove from its replacement. */
const REPLACEMENT_MARKER = /\b(?:with|for|to|by|ki jagah)\b/;
const REVERSED_REPLACEMENT_MARKER = /\b(?:instead of|in place of|rather than)\b/;

const parseMuscle = createKeywordParser<z.infer<typeof MuscleSchema>>({
  adductors: 'inner thighs?',
  hamstrings: 'hamstrings?',
  quads: 'quads?',
  calves: 'calf|calves',
  biceps: 'biceps?',
  triceps: 'triceps?',
  obliques: 'obliques?|waist|love handles',
  lower_back: 'lower back',
});

const parseBodyPart = createKeywordParser<z.infer<typeof BodyPartSchema>>({
  pelvic_floor: 'pelvic',
  glutes: 'glutes?|butt|bum|booty',
  core: 'core|abs?|belly|tummy|stomach|pet',
  legs: 'legs?|thighs?|lower body',
  arms: 'arms?|haath',
  shoulders: 'shoulders?|upper body',
  chest: 'chest',
  back: 'back|posture',
  hips: 'hips?',
  neck: 'neck',
  full_body: '(?:full|whole) body',
});

const parseType = createKeywordParser<Exercise['type']>({
  yoga: 'yoga|asanas?|poses?',
  mobility: 'stretch\\w*|mobility|flexibility',
  hiit: 'hiit',
  cardio: 'cardio',
});

const parseEquipment = createKeywordParser<z.infer<typeof EquipmentSchema>>({
  dumbbell: 'dumbbells?',
  kettlebell: 'kettlebells?',
  barbell: 'barbells?',
  resistance_band: 'bands?',
});

function getLevelRank(level: Exercise['level']): number {
  return LevelSchema.options.indexOf(level);
}

function findEquipment(turn: Turn): z.infer<typeof EquipmentSchema> | undefined {
  return hasMention(turn, /\b(?:no|without|dont have)\b/)
    ? undefined
    : findSlot(turn, parseEquipment);
}

/** Keeps the exercises that fit the member's equipment and life stage and the message's limits. */
function filterSuitable(turn: Turn, exercises: Exercise[]): Exercise[] {
  const { place, equipment = [], lifeStage } = turn.context.profile ?? {};
  const isUnequipped = hasMention(
    turn,
    /\b(?:no|without|dont have)(?: an?y?)? (?:equipment|machines?|weights|\w+bells?|bar|gym)\b|bodyweight/,
  );
  const isAtGym =
    !isUnequipped &&
    !hasMention(turn, /\bhome\b/) &&
    (place === 'gym' || place === 'both' || hasMention(turn, /\bgym\b/));
  const availableItems = ['wall', 'chair', findEquipment(turn), ...(isUnequipped ? [] : equipment)];
  const needsLowImpact = hasMention(turn, /low[ -]impact|no jump|without jump|quiet/);
  return exercises.filter(
    (exercise) =>
      (isAtGym || exercise.equipment.every((item) => availableItems.includes(item))) &&
      (!needsLowImpact || exercise.impact === 'low') &&
      (lifeStage !== 'pregnant' || exercise.pregnancy === 'suitable'),
  );
}

/** Lists exercises for the same muscles, those of the same movement and nearest level first. */
function listAlternatives(turn: Turn, original: Exercise, exercises: Exercise[]): Exercise[] {
  const isHarder = hasMention(turn, /\b(?:harder|advanced|progress\w*|tougher)\b/);
  const isEasier = hasMention(turn, /\b(?:easier|easy|beginners?|cant|modif\w+|simpler)\b/);
  const levelRank = getLevelRank(original.level) + Number(isHarder) - Number(isEasier);
  const computeDistance = ({ pattern, level }: Exercise): number =>
    (pattern === original.pattern ? 0 : 3) + Math.abs(getLevelRank(level) - levelRank);
  return filterSuitable(turn, exercises)
    .filter(({ id, pattern, targetMuscles, type }) => {
      const hasSameTarget =
        type === original.type && targetMuscles[0] === original.targetMuscles[0];
      return id !== original.id && (pattern === original.pattern || hasSameTarget);
    })
    .sort((a, b) => computeDistance(a) - computeDistance(b) || compareByProminence(a, b));
}

function formatExercises(exercises: Exercise[]): string {
  return formatBullets(
    exercises
      .slice(0, SUGGESTION_COUNT)
      .map(({ name, defaultReps, defaultSeconds, targetMuscles }) => {
        const dose = defaultReps ? `${defaultReps} reps` : `${defaultSeconds ?? 30} seconds`;
        return `**${name}**: ${dose}, for ${formatList(targetMuscles.slice(0, 2).map(formatEnumValue))}`;
      }),
  );
}

function findExercise(turn: Turn, exercises: Exercise[]): Exercise | undefined {
  return turn.utterances
    .map(({ text, literalText }) => findNamedExercise(`${literalText} . ${text}`, exercises))
    .find(Boolean);
}

export const explainExercise: Skill = async (turn) => {
  const exercise = findExercise(turn, await turn.catalogue.listExercises());
  if (!exercise) {
    return (
      findKnowledgeAnswer(turn) ??
      createClarification(
        "I couldn't find that in the exercise library. Which exercise do you mean?",
      )
    );
  }
  const isCautioned =
    turn.context.profile?.lifeStage === 'pregnant' && exercise.pregnancy !== 'suitable';
  return createAnswer(
    isCautioned &&
      `In pregnancy it's best to **${exercise.pregnancy}** this one, so ask your clinician first.`,
    `**${exercise.name}** works your ${formatList(exercise.targetMuscles.map(formatEnumValue))}. For good form:`,
    exercise.steps.map((step, index) => `${index + 1}. ${step}`).join('\n'),
    `Common mistakes:\n${formatBullets(exercise.mistakes)}`,
    !isCautioned && exercise.levelNote,
  );
};

export const suggestAlternatives: Skill = async (turn) => {
  const exercises = await turn.catalogue.listExercises();
  const original = findExercise(turn, exercises);
  const alternatives = original ? listAlternatives(turn, original, exercises) : [];
  if (!original || alternatives.length === 0) {
    return (
      findKnowledgeAnswer(turn) ??
      createClarification('Which exercise would you like an alternative to?')
    );
  }
  return createAnswer(
    `Instead of ${original.name}, try one of these alternatives:`,
    formatExercises(alternatives),
    original.levelNote,
  );
};

export const suggestExercises: Skill = async (turn) => {
  const muscle = findSlot(turn, parseMuscle);
  const bodyPart = muscle ? undefined : findSlot(turn, parseBodyPart);
  const type = findSlot(turn, parseType);
  const equipment = findEquipment(turn);
  const knowledgeAnswer =
    (muscle ?? bodyPart ?? type ?? equipment) ? undefined : findKnowledgeAnswer(turn);
  if (knowledgeAnswer) return knowledgeAnswer;

  const levelRank = getLevelRank(turn.context.profile?.fitnessLevel ?? 'beginner');
  const exercises = filterSuitable(turn, await turn.catalogue.listExercises())
    .filter(
      (exercise) =>
        exercise.type === (type ?? 'strength') &&
        getLevelRank(exercise.level) <= levelRank &&
        (!muscle || exercise.targetMuscles.slice(0, 2).includes(muscle)) &&
        (!bodyPart || bodyPart === 'full_body' || exercise.bodyParts.includes(bodyPart)) &&
        (bodyPart === 'pelvic_floor' || exercise.bodyParts[0] !== 'pelvic_floor') &&
        (!equipment || exercise.equipment.includes(equipment)),
    )
    .sort(
      (a, b) =>
        Number(b.bodyParts[0] === bodyPart) - Number(a.bodyParts[0] === bodyPart) ||
        compareByProminence(a, b),
    );
  if (exercises.length === 0) {
    return (
      findKnowledgeAnswer(turn) ??
      createClarification(
        'Which part of your body would you like to work, and with what equipment?',
      )
    );
  }
  // The best exercise of each movement pattern comes before the second best of any.
  const leaders = exercises.filter(
    (exercise) => exercise === exercises.find(({ pattern }) => pattern === exercise.pattern),
  );
  const target = muscle ?? bodyPart;
  return createAnswer(
    `${joinSentences('Try these', type?.replace('hiit', 'HIIT') ?? 'strength', 'exercises', target && `for your ${formatEnumValue(target)}`)}:`,
    formatExercises([...new Set([...leaders, ...exercises])]),
    findKnowledgeText(turn, MIN_SPECIFIC_SCORE) ??
      'Two or three sets of each make a short workout. You can watch every move in the exercise library.',
  );
};

export const proposeExerciseSwap: Skill = async (turn) => {
  const exercises = await turn.catalogue.listExercises();
  const { text } = turn.utterances[0];
  const parts = REVERSED_REPLACEMENT_MARKER.test(text)
    ? text.split(REVERSED_REPLACEMENT_MARKER).reverse()
    : text.split(REPLACEMENT_MARKER);
  const namingParts = parts.filter((part) => findNamedExercise(part, exercises));
  const [originalText = turn.utterances[1]?.text ?? '', replacementText = ''] = namingParts;

  const plannedIds = turn.context.plan?.days.flatMap((day) =>
    day.exercises.map(({ exerciseId }) => exerciseId),
  );
  const plannedExercises = exercises.filter(({ id }) => plannedIds?.includes(id));
  const original =
    findNamedExercise(originalText, plannedExercises) ?? findNamedExercise(originalText, exercises);
  if (!original) return createClarification('Which exercise in your plan would you like to swap?');

  const replacement =
    findNamedExercise(replacementText, exercises) ?? listAlternatives(turn, original, exercises)[0];
  const isPlanned = plannedIds?.includes(original.id) ?? true;
  return proposePlanChange(
    { kind: 'swap_exercise', exerciseId: original.id, replacementId: replacement?.id ?? null },
    joinSentences(
      `I can swap **${original.name}** for ${replacement ? `**${replacement.name}**` : 'a similar exercise'} in your remaining workouts.`,
      !isPlanned &&
        "It isn't in the next 7 days of your plan, so only later workouts would change.",
    ),
  );
};
