import type { ArmPose, PoseLayer } from '../motion/pose.ts';

function createHold(arm: ArmPose): PoseLayer & { arms: ArmPose } {
  return { arms: { reset: true, ...arm } };
}

/** Each hold is a layer for both arms; its `arms` property serves as `leftArm` or `rightArm`. */
export const ARMS = {
  sides: createHold({ abduct: 11, bend: 8 }),
  hang: createHold({ upright: true, abduct: 8, bend: 5 }),
  forward: createHold({ upright: true, flex: 88, bend: 4, turn: 170 }),
  out: createHold({ abduct: 90, turn: 90 }),
  overhead: createHold({ flex: 172, abduct: 8, bend: 3 }),
  goalpost: createHold({ abduct: 88, rotate: 90, bend: 90 }),
  hips: createHold({
    hips: [0.2, 0.145, -0.02],
    elbow: [1, 0, -0.4],
    fingers: [-0.4, -0.5, 0.8],
    palm: [-1, -0.3, -0.3],
  }),
  prayer: createHold({
    chest: [0.018, -0.15, 0.2],
    elbow: [1, -0.8, 0],
    hand: 'flat',
    fingers: [0, 1, 0.35],
    palm: 'in',
  }),
  crossed: createHold({ chest: [-0.03, -0.07, 0.15], elbow: [0.4, -1, 0.5], palm: 'back' }),
  behindHead: createHold({
    head: [0.095, 0.02, -0.045],
    elbow: [1, 0.2, 0.25],
    fingers: [-0.65, 0.35, -0.7],
    palm: [-0.7, 0, 0.7],
  }),
  behindBack: createHold({ hips: [0.03, 0.02, -0.17], elbow: [0.6, 0, -1] }),
  belly: createHold({
    hips: [0.13, 0.17, 0.115],
    elbow: [1, 0, -0.3],
    fingers: [-1, -0.3, 0.15],
    palm: 'back',
  }),
  guard: createHold({ chest: [0.11, 0.06, 0.22], elbow: [0.2, -1, 0], hand: 'grip' }),
  goblet: createHold({
    chest: [0.04, -0.03, 0.23],
    elbow: [0.25, -1, 0],
    fingers: [-0.1, 0.8, 0.6],
    palm: [-1, 0.2, 0],
  }),
  shoulderRack: createHold({ chest: [0.2, 0.06, 0.15], elbow: [0.2, -1, 0.3], thumb: 'back' }),
  frontRack: createHold({
    chest: [0.25, 0.04, 0.1],
    elbow: [0.1, -0.4, 1],
    fingers: [0, 0.3, -1],
    palm: 'up',
  }),
  backRack: createHold({ chest: [0.36, 0.05, -0.075], elbow: [0.3, -1, -0.5], thumb: 'in' }),
  barHang: createHold({ reach: [0.07, -0.62, 0.1], elbow: 'back', thumb: 'in' }),
};
