// Poses that several lower-body families use. Family discovery ignores this directory.
import {
  alternateSides,
  ARMS,
  POSE,
  type Pose,
  type PoseLayer,
  repeatPoses,
  type Timeline,
} from '../../../../tools/animation/kit.ts';

type ArmLayer = PoseLayer['arms'];

export const SQUAT_STANCE: Pose = [POSE.stand, POSE.feetApart];
export const SUMO_STANCE: Pose = [POSE.stand, POSE.feetWide];
export const SUMO_SQUAT: Pose = { hips: [0, 0.52, -0.12], pitch: 18, nod: -10 };
export const UPRIGHT_SQUAT: Pose = { hips: [0, 0.46, -0.17], pitch: 24, curl: -5, nod: -14 };
/** The height is out of reach, so grounding straightens the legs. */
export const TIPTOE: Pose = { hips: [0, 1.02, 0.07], legs: { heel: 42 } };
/** The weight is on the left leg; the right leg is left for the caller to place. */
export const LEFT_LEG_STANCE: Pose = [
  POSE.stand,
  { hips: [0.06, 0.925, 0], leftLeg: { at: [0.09, 0, 0.125] } },
];
/** Fits `PROP.wall(-0.42)`. */
export const WALL_SIT: Pose = [
  POSE.stand,
  { hips: [0, 0.5, -0.32], legs: { at: [0.13, 0, 0.23] } },
];

export const ARMS_AT_SIDES: Pose = [ARMS.hang, { arms: { abduct: 13 } }];
/** Both hands hold one weight on the midline. */
export const ARMS_CENTERED: Pose = {
  arms: { reach: [-0.115, -0.62, 0.16], elbow: 'out', thumb: 'in' },
};
export const KETTLEBELL_GOBLET: Pose = {
  arms: { chest: [0.06, -0.02, 0.24], elbow: [0.25, -1, 0], thumb: 'up' },
};
export const KETTLEBELL_RACK = {
  chest: [0.08, -0.02, 0.18],
  elbow: [0.3, -1, 0.1],
  thumb: 'back',
} satisfies ArmLayer;
export const HANDS_ON_THIGHS: Pose = {
  arms: { touch: 'thigh', offset: [0.01, 0.1, -0.05], palm: 'down' },
};
export const SEAT_GRIP: Pose = { arms: { hips: [0.25, -0.04, 0.06], hand: 'grip' } };
/** Fits `CHAIR_IN_FRONT`. */
export const HANDS_ON_CHAIR: Pose = { arms: { at: [0.15, 0.92, 0.33], hand: 'grip', thumb: 'in' } };
/** Fits `PROP.wall(0.5)`. */
export const HANDS_ON_WALL: Pose = {
  arms: { at: [0.2, 1.3, 0.475], hand: 'flat', fingers: 'up', palm: 'forward' },
};

export const STEP_BACK: Pose = [POSE.splitStance, { hips: [0, 0.78, -0.2], pitch: 14 }];
/** Stands where the rear foot of `POSE.lunge` is, so that the left foot steps forward. */
export const LUNGE_START: Pose = [
  POSE.stand,
  { hips: [0, 0.925, -0.855], legs: { at: [0.11, 0, -0.73] } },
];
export const SIDE_LUNGE: Pose = {
  hips: [-0.62, 0.58, -0.2],
  pitch: 35,
  nod: -20,
  rightLeg: { at: [0.82, 0, 0.125], toeOut: 12 },
};
export const CURTSY: Pose = {
  hips: [0.1, 0.58, -0.24],
  pitch: 16,
  nod: -10,
  rightLeg: { at: [-0.36, 0, -0.58], heel: 70, toeOut: 15 },
};
/** Requires both feet at x 0.48. */
export const COSSACK_BOTTOM: Pose = {
  hips: [-0.36, 0.34, -0.15],
  pitch: 30,
  nod: -18,
  leftLeg: { heel: -50, toeOut: 45 },
};

export function createForwardLunge(arms: Pose): Timeline {
  return repeatPoses(
    [
      [LUNGE_START, arms],
      [POSE.splitStance, { hips: [0, 0.79, -0.42], rightLeg: { heel: 35 } }],
      POSE.lunge,
    ],
    3,
  );
}

export function createReverseLunge(arms: Pose): Timeline {
  return repeatPoses([[POSE.stand, arms], STEP_BACK, POSE.lunge], 3);
}

/** The camera follows the hips, so the planted feet glide; the entry must set `canSlide`. */
export function createWalkingLunge(arms: Pose): Timeline {
  return alternateSides(
    [
      [POSE.stand, arms, POSE.lunge],
      {
        hips: [0.03, 0.9, -0.33],
        pitch: 8,
        leftLeg: { at: [0.11, 0, -0.2] },
        rightLeg: { at: [0.11, 0.13, -0.4], heel: 40 },
      },
      {
        hips: [0, 0.82, -0.33],
        pitch: 3,
        leftLeg: { at: [0.11, 0, -0.6], heel: 30 },
        rightLeg: { at: [0.11, 0.04, 0.17], heel: -10 },
      },
    ],
    4,
  );
}

export function createLateralLunge(arms: Pose): Timeline {
  return repeatPoses(
    [
      [POSE.stand, arms],
      [SIDE_LUNGE, { hips: [-0.38, 0.8, -0.06], pitch: 12, nod: -6 }],
      SIDE_LUNGE,
    ],
    3,
  );
}

export function createCurtsyLunge(arms: Pose): Timeline {
  return repeatPoses(
    [
      [POSE.stand, arms],
      { hips: [0.07, 0.85, -0.1], pitch: 8, rightLeg: { at: [-0.08, 0.05, -0.42], heel: 45 } },
      CURTSY,
    ],
    3,
  );
}

/** Adds the arms of a Romanian deadlift, which keep the load against the legs. */
export const LOADED_HINGE: Pose = [
  POSE.hinge,
  { hips: [0, 0.86, -0.23], arms: { reach: [0.07, -0.62, -0.11] } },
];
