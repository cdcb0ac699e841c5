import { ARMS, POSE, type Pose } from '../../../../tools/animation/kit.ts';

export const STAGGERED: Pose = [
  POSE.stand,
  {
    hips: [0, 0.89, -0.02],
    pitch: 8,
    leftLeg: { at: [0.12, 0, 0.36] },
    rightLeg: { at: [0.12, 0, -0.2], heel: 12 },
  },
];

export const SHOULDER_WIDTH: Pose = [POSE.stand, { legs: { at: [0.17, 0, 0.125], toeOut: 10 } }];

export const BENT_OVER: Pose = [POSE.stand, POSE.bentOver];

export const HINGED: Pose = [POSE.stand, POSE.hinge, { hips: [0, 0.84, -0.21] }];

/** Fits `PROP.chestSupportBench()`. */
export const CHEST_SUPPORTED: Pose = [
  POSE.stand,
  { hips: [0, 0.8, 0], pitch: 56, nod: -6, legs: { at: [0.2, 0, -0.38], heel: 35 } },
];

/** Fits `PROP.inclineBench()` with an upright backrest. */
export const BACK_SUPPORTED: Pose = [POSE.seated, { pitch: -6 }];

/** Fits `SHOULDER_BALL`. */
export const BALL_LYING: Pose = {
  position: 'supine',
  hips: [0, 0.58, 0],
  pitch: -81,
  nod: 0,
  legs: { at: [0.18, 0, 0.54] },
};

/** A straight body that leans back from the ankles by `degrees`. */
export function leanBack(degrees: number): Pose {
  return { pin: ['ankles', [0, 0.075, 0]], pitch: -degrees };
}

/** A straight body that leans forward by `degrees` on the balls of the feet. */
export function leanForward(degrees: number): Pose {
  return { pin: ['ankles', [0, 0.133, 0.066]], pitch: degrees, legs: { heel: 35 } };
}

export const FREE_HAND_ON_HIP: Pose = { leftArm: ARMS.hips.arms };
