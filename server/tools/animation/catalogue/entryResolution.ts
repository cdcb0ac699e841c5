// Applies the defaults of a catalogue entry.
import { createHash } from 'node:crypto';

import { uniq } from 'es-toolkit';
import { z } from 'zod';

import { type Exercise, ExerciseSchema } from '../../../src/features/exercises/schemas.ts';
import { BODY_SHAPES } from '../figure/bodyShapes.ts';
import type { Muscle } from '../materials/muscleRegions.ts';
import { APPEARANCES } from '../materials/palette.ts';
import type { Movement } from '../motion/movement.ts';
import { flattenPose } from '../motion/poseLayers.ts';
import { resolvePose } from '../motion/poseResolution.ts';
import type { Entry } from './entry.ts';
import { hashMovement } from './mediaHash.ts';

export interface ResolvedEntry {
  exercise: Exercise;
  movement: Movement;
  isDynamic: boolean;
}

const MEDIA_URL_PREFIX = '/media/exercises/';
const HIGHLIGHTED_MUSCLE_COUNT = 3;
const BODY_PART_MUSCLE_COUNT = 2;
const DEFAULT_REPS = 12;
const DEFAULT_SECONDS = 30;
const DEFAULT_METS = { strength: 4, cardio: 6, hiit: 8, yoga: 2.5, mobility: 2.3 };
const HIGH_IMPACT_CAUTION =
  'High impact. If you have cramps or a heavy flow, choose a gentler option today.';
const INVERSION_CAUTION =
  'Some women prefer to skip inversions during their period. Go by how you feel.';

/** An exercise with any of these gets no mat. */
const FURNITURE: Exercise['equipment'] = [
  'bench',
  'box',
  'cable',
  'cardio_machine',
  'chair',
  'dip_bars',
  'machine',
  'pull_up_bar',
  'stability_ball',
  'wall',
];

const BODY_PARTS: Record<Muscle, Exercise['bodyParts'][number]> = {
  glutes: 'glutes',
  quads: 'legs',
  hamstrings: 'legs',
  calves: 'legs',
  shins: 'legs',
  adductors: 'legs',
  abductors: 'hips',
  hip_flexors: 'hips',
  abs: 'core',
  obliques: 'core',
  lower_back: 'back',
  lats: 'back',
  upper_back: 'back',
  chest: 'chest',
  shoulders: 'shoulders',
  biceps: 'arms',
  triceps: 'arms',
  forearms: 'arms',
  neck: 'neck',
  pelvic_floor: 'pelvic_floor',
};

export function createSlug(name: string): string {
  return name
    .toLowerCase()
    .replace(/['’]/g, '')
    .replace(/[^a-z0-9]+/g, ' ')
    .trim()
    .replaceAll(' ', '-');
}

export function getEntryId(entry: Entry): string {
  return entry.id ?? createSlug(entry.name);
}

function getPosition({ position, motion }: Entry): Exercise['position'] {
  return position ?? flattenPose(motion.keyframes[0]!.pose).position ?? 'standing';
}

function resolveMovement(entry: Entry): Movement {
  const { props = [], motion, type } = entry;
  const holdingSides = props.flatMap(({ heldBy = [] }) => heldBy);
  const isUpright = ['standing', 'hanging'].includes(getPosition(entry));
  const hasFurniture = props.some(({ equipment }) => equipment && FURNITURE.includes(equipment));
  const hasMat = entry.hasMat ?? (!hasFurniture && (!isUpright || type === 'yoga'));
  const idDigest = createHash('sha256').update(getEntryId(entry)).digest();
  return {
    seconds: motion.seconds,
    keyframes: motion.keyframes.map(({ phase, pose }) => ({
      phase,
      pose: resolvePose(pose, holdingSides),
    })),
    cameraYawDegrees: entry.view ?? (isUpright ? 58 : 68),
    cameraElevationDegrees: entry.elevation ?? (hasMat && !isUpright ? 14 : 9),
    muscles: (entry.targetMuscles ?? []).slice(0, HIGHLIGHTED_MUSCLE_COUNT),
    props,
    hasMat,
    isBarefoot: entry.isBarefoot ?? (type === 'yoga' || (type === 'mobility' && hasMat)),
    canSlide: entry.canSlide ?? props.some(({ equipment }) => equipment === 'sliders'),
    appearanceIndex: idDigest.readUInt8(0) % APPEARANCES.length,
    bodyShapeIndex: idDigest.readUInt8(1) % BODY_SHAPES.length,
  };
}

function getDefaultCaution({ impact, pattern }: Entry): string | null {
  if (impact === 'high') return HIGH_IMPACT_CAUTION;
  return pattern === 'inversion' ? INVERSION_CAUTION : null;
}

/** Throws if the entry does not satisfy ExerciseSchema. */
export function resolveEntry(entry: Entry): ResolvedEntry {
  const { type = 'strength', targetMuscles = [], impact = 'low' } = entry;
  const id = getEntryId(entry);
  const movement = resolveMovement(entry);
  const mediaUrl = `${MEDIA_URL_PREFIX}${id}.${hashMovement(movement)}`;
  const isTimed =
    entry.defaultSeconds != null || (entry.defaultReps == null && type !== 'strength');
  const result = ExerciseSchema.safeParse({
    aliases: [],
    bodyParts: uniq(
      targetMuscles.slice(0, BODY_PART_MUSCLE_COUNT).map((muscle) => BODY_PARTS[muscle]),
    ),
    equipment: uniq(movement.props.flatMap(({ equipment }) => equipment ?? [])),
    level: 'beginner',
    met: DEFAULT_METS[type],
    tier: 2,
    isUnilateral: false,
    phaseCaution: getDefaultCaution(entry),
    ...entry,
    id,
    type,
    impact,
    position: getPosition(entry),
    defaultReps: isTimed ? null : (entry.defaultReps ?? DEFAULT_REPS),
    defaultSeconds: isTimed ? (entry.defaultSeconds ?? DEFAULT_SECONDS) : null,
    animationUrl: `${mediaUrl}.mp4`,
    posterUrl: `${mediaUrl}.webp`,
  });
  if (!result.success) throw new Error(z.prettifyError(result.error).replace(/\s+/g, ' '));
  return {
    exercise: result.data,
    movement,
    isDynamic: entry.isDynamic ?? (impact !== 'low' || type === 'hiit' || type === 'cardio'),
  };
}
