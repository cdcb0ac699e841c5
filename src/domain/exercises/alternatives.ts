import { type Catalogue, type Exercise, hasLoad, isContinuous, type Pattern } from './catalogue';

/** The patterns of one group can stand in for each other. */
const PATTERN_GROUPS: Pattern[][] = [
  ['squat', 'lunge', 'knee_extension'],
  ['hinge', 'bridge', 'hip_extension', 'knee_flexion'],
  ['hip_abduction', 'hip_adduction', 'calf_raise'],
  ['horizontal_push', 'vertical_push', 'chest_fly', 'shoulder_raise', 'elbow_extension'],
  ['horizontal_pull', 'vertical_pull', 'rear_shoulder', 'elbow_flexion', 'back_extension'],
  ['core_flexion', 'core_stability', 'core_rotation', 'core_lateral', 'carry', 'grip'],
  ['jump', 'conditioning', 'steady_cardio'],
  ['dynamic_mobility', 'flow'],
  ['standing_pose', 'balance'],
  ['static_stretch', 'forward_fold', 'backbend', 'twist', 'hip_opener', 'inversion', 'restorative'],
  ['breathing', 'pelvic_floor'],
];

function scoreSimilarity(original: Exercise, candidate: Exercise): number {
  const sharedMuscles = candidate.targetMuscles.filter((muscle) =>
    original.targetMuscles.includes(muscle),
  );
  return (
    6 * Number(candidate.pattern === original.pattern) +
    4 * Number(candidate.targetMuscles[0] === original.targetMuscles[0]) +
    4 * Number(candidate.type === original.type) +
    6 * Number(isContinuous(candidate) === isContinuous(original)) +
    2 * Number(hasLoad(candidate) === hasLoad(original)) +
    Math.min(sharedMuscles.length, 2) -
    2 * candidate.tier
  );
}

/** The exercises that train what `original` trains and satisfy `isAcceptable`, most alike first. */
export function listAlternatives(
  catalogue: Catalogue,
  original: Exercise,
  isAcceptable: (candidate: Exercise) => boolean = () => true,
): Exercise[] {
  const patterns = PATTERN_GROUPS.find((group) => group.includes(original.pattern)) ?? [
    original.pattern,
  ];
  return patterns
    .flatMap((pattern) => catalogue.byPattern[pattern] ?? [])
    .filter((candidate) => candidate.id !== original.id && isAcceptable(candidate))
    .map((candidate) => ({ candidate, score: scoreSimilarity(original, candidate) }))
    .sort((first, second) => second.score - first.score)
    .map(({ candidate }) => candidate);
}
