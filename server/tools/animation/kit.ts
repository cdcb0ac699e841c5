// Everything that a catalogue file imports; docs/exercises.md is the manual.
import { ACCESSORIES } from './props/accessories.ts';
import { ACTIVITY_PROPS } from './props/activities.ts';
import { CARDIO_MACHINES } from './props/cardioMachines.ts';
import { FREE_WEIGHTS } from './props/freeWeights.ts';
import { createSeat, FURNITURE } from './props/furniture.ts';
import { LEG_MACHINES } from './props/legMachines.ts';
import { MACHINES } from './props/machines.ts';
import {
  createBall,
  createBox,
  createDisc,
  createPipe,
  createPost,
  createTube,
  createWeightStack,
} from './props/shapes.ts';

export { ARMS } from './authoring/armHolds.ts';
export { POSE } from './authoring/poses.ts';
export {
  alternateSides,
  cyclePose,
  enterPose,
  holdPose,
  loopPoses,
  repeatPoses,
} from './authoring/timelines.ts';
export { defineFamily } from './catalogue/entry.ts';
export { SIDE_SIGNS, SIDES } from './figure/rig.ts';
export type { Timeline } from './motion/movement.ts';
export type { Coordinates, Pose, PoseLayer } from './motion/pose.ts';
export { mirrorPose } from './motion/poseLayers.ts';
export { getBarPoint } from './props/grips.ts';
export { createMachine } from './props/machines.ts';
export type { Point, Prop, Shape } from './props/shapes.ts';

export const PROP = {
  ...FREE_WEIGHTS,
  ...ACCESSORIES,
  ...FURNITURE,
  ...MACHINES,
  ...LEG_MACHINES,
  ...CARDIO_MACHINES,
  ...ACTIVITY_PROPS,
};

export const SHAPE = {
  ball: createBall,
  box: createBox,
  disc: createDisc,
  tube: createTube,
  pipe: createPipe,
  post: createPost,
  seat: createSeat,
  weightStack: createWeightStack,
};
