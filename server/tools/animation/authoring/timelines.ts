// In every timeline, the poses after the first list only their differences from the first.
import type { Timeline } from '../motion/movement.ts';
import type { Pose } from '../motion/pose.ts';
import { flattenPose, mirrorPose } from '../motion/poseLayers.ts';

const REP_PAUSE_FRACTION = 0.08;
const HELD_POSE_PAUSE_FRACTION = 0.42;
const HOLD_SWAY_DEGREES = 1.5;
const CYCLE_KEYFRAME_COUNT = 8;

/** The effort rises from 0 at the first pose to 1 at the last, unless a pose sets it. */
function inheritFirstPose(poses: Pose[]): Pose[] {
  const first = flattenPose(poses[0]!);
  return poses.map((pose, i) => {
    const effort = flattenPose(pose).effort ?? (poses.length === 1 ? 1 : i / (poses.length - 1));
    return [first, i === 0 ? {} : pose, { effort }];
  });
}

function spaceEvenly(poses: Pose[], seconds: number): Timeline {
  return { seconds, keyframes: poses.map((pose, i) => ({ phase: i / poses.length, pose })) };
}

function createRoundTrip(poses: Pose[], seconds: number, pauseFraction: number): Timeline {
  if (poses.length < 2) {
    throw new Error(`poses needs 2 or more elements and has ${poses.length}; use holdPose for one`);
  }
  const phaseStep = (1 - pauseFraction) / 2 / (poses.length - 1);
  const outbound = inheritFirstPose(poses).map((pose, i) => ({ phase: i * phaseStep, pose }));
  const inbound = outbound.slice(1).map(({ phase, pose }) => ({ phase: 1 - phase, pose }));
  return { seconds, keyframes: [...outbound, ...inbound.reverse()] };
}

/** Moves through `poses` and back. */
export function repeatPoses(poses: Pose[], seconds = 2.5): Timeline {
  return createRoundTrip(poses, seconds, REP_PAUSE_FRACTION);
}

/** Moves through `poses`, stays in the last one and returns. */
export function enterPose(poses: Pose[], seconds = 4.5): Timeline {
  return createRoundTrip(poses, seconds, HELD_POSE_PAUSE_FRACTION);
}

/** Stays in `pose` with a slight sway and a pulsing highlight. */
export function holdPose(pose: Pose, seconds = 2.5): Timeline {
  const curl = (flattenPose(pose).curl ?? 0) - HOLD_SWAY_DEGREES;
  return spaceEvenly(
    [
      [pose, { effort: 0.3 }],
      [pose, { curl, effort: 1 }],
    ],
    seconds,
  );
}

/** Moves through `poses` and on to the first again. */
export function loopPoses(poses: Pose[], seconds = poses.length * 0.7): Timeline {
  return spaceEvenly(inheritFirstPose(poses), seconds);
}

/** Moves through `poses` and then through their mirror images. */
export function alternateSides(poses: Pose[], seconds = poses.length * 1.6): Timeline {
  const firstSide = inheritFirstPose(poses);
  return spaceEvenly([...firstSide, ...firstSide.map(mirrorPose)], seconds);
}

/** A circular motion; `getPose` receives the cosine and sine of the loop angle. */
export function cyclePose(
  base: Pose,
  getPose: (cosine: number, sine: number) => Pose,
  seconds = 1.5,
): Timeline {
  const poses = Array.from({ length: CYCLE_KEYFRAME_COUNT }, (_, i): Pose => {
    const angle = (i / CYCLE_KEYFRAME_COUNT) * 2 * Math.PI;
    return [base, { effort: 0.7 }, getPose(Math.cos(angle), Math.sin(angle))];
  });
  return spaceEvenly(poses, seconds);
}
