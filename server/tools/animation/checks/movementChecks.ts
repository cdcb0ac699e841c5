import type { ResolvedEntry } from '../catalogue/entryResolution.ts';
import { getErrorMessage } from '../errorMessage.ts';
import { sampleSkeleton, solveKeyframes } from '../motion/frames.ts';
import { checkBalance, checkFloor, checkJoints, checkReach, checkSlide } from './poseChecks.ts';

const MAX_LOOP_SECONDS = 10;
const INTERMEDIATE_FRACTIONS = [1 / 3, 2 / 3];

function listFailures({ movement, isDynamic }: ResolvedEntry): string[] {
  if (movement.seconds > MAX_LOOP_SECONDS) {
    return [`the loop lasts ${movement.seconds} s; the limit is ${MAX_LOOP_SECONDS} s`];
  }
  const keyframes = solveKeyframes(movement);
  const needsBalance = !isDynamic && !movement.props.some(({ isSupport }) => isSupport);
  const failuresByCheck = new Map<string, string>();

  function recordFailures(location: string, messages: Record<string, string | undefined>): void {
    for (const [check, message] of Object.entries(messages)) {
      if (message && !failuresByCheck.has(check)) {
        failuresByCheck.set(check, `${location}: ${message}`);
      }
    }
  }

  for (const [i, skeleton] of keyframes.entries()) {
    recordFailures(`pose ${i}`, {
      floor: checkFloor(skeleton),
      reach: checkReach(skeleton),
      joints: checkJoints(skeleton),
      balance: needsBalance ? checkBalance(skeleton) : undefined,
    });
  }
  for (const [i, { phase }] of movement.keyframes.entries()) {
    const span = (movement.keyframes[i + 1]?.phase ?? 1) - phase;
    let previous = keyframes[i]!;
    for (const fraction of INTERMEDIATE_FRACTIONS) {
      const skeleton = sampleSkeleton(movement, keyframes, phase + span * fraction);
      recordFailures(`after pose ${i}`, {
        floor: checkFloor(skeleton),
        reach: checkReach(skeleton),
        joints: checkJoints(skeleton),
        slide: movement.canSlide ? undefined : checkSlide(previous, skeleton),
      });
      previous = skeleton;
    }
  }
  return [...failuresByCheck.values()];
}

/** Returns the first failure of each check. */
export function checkMovement(entry: ResolvedEntry): string[] {
  try {
    return listFailures(entry);
  } catch (error) {
    return [getErrorMessage(error)];
  }
}
