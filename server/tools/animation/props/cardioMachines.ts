import { SIDE_SIGNS, SIDES } from '../figure/rig.ts';
import type { Coordinates } from '../motion/pose.ts';
import { createBar } from './grips.ts';
import {
  createBox,
  createDisc,
  createPipe,
  createPost,
  createTube,
  fixPoint,
  offsetPoint,
  type Point,
  type Prop,
  type Shape,
} from './shapes.ts';

function createCardioMachine(shapes: Shape[], isHeld = true): Prop {
  return { equipment: 'cardio_machine', isSupport: true, heldBy: isHeld ? [...SIDES] : [], shapes };
}

function createConsole(at: Point): Shape[] {
  return [
    createBox(at, [0.4, 0.24, 0.05], 'dark', 30),
    createBox(offsetPoint(at, [0, 0.005, -0.01]), [0.3, 0.15, 0.045], 'blue', 30),
  ];
}

function createPedals(length: number): Shape[] {
  return SIDES.map((side) => ({
    kind: 'box',
    at: { on: `${side}Foot`, local: [0, -0.015, 0.05 - length / 2] },
    size: [0.13, 0.03, length],
    frame: `${side}Foot`,
    color: 'dark',
  }));
}

function createHandrails(height: number, frontZ: number): Shape[] {
  return [-0.33, 0.33].flatMap((x) =>
    createPipe(
      [
        [x, 0.05, frontZ],
        [x, height + 0.1, frontZ - 0.1],
        [x, height, frontZ - 0.55],
      ],
      0.022,
    ),
  );
}

export const CARDIO_MACHINES = {
  /** The belt is 0.15 m high at z = 0 and rises toward +z. */
  treadmill: (inclineDegrees = 0): Prop =>
    createCardioMachine(
      [
        createBox([0, 0.085, 0], [0.7, 0.11, 1.7], 'frame', -inclineDegrees),
        createBox([0, 0.135, 0], [0.52, 0.03, 1.6], 'dark', -inclineDegrees),
        ...createHandrails(1.1, 0.85),
        createDisc([0, 1.2, 0.75], 0.022, 0.66, 'frame'),
        ...createConsole([0, 1.3, 0.77]),
      ],
      false,
    ),
  /** The saddle and the handlebar fit the first keyframe; the pedals turn about `crank`. */
  bike: (crank: Coordinates = [0, 0.32, 0.22]): Prop => {
    const saddle = fixPoint('hips', [0, -0.115, -0.01]);
    const handlebar = fixPoint('hands');
    const flywheel = offsetPoint(crank, [0, 0, 0.45]);
    return createCardioMachine([
      createBox(saddle, [0.17, 0.05, 0.26], 'dark'),
      ...createPipe([saddle, crank, flywheel, handlebar], 0.03),
      createDisc(handlebar, 0.016, 0.52, 'dark'),
      createDisc(flywheel, 0.23, 0.05),
      createDisc(flywheel, 0.07, 0.07, 'amber'),
      createDisc(crank, 0.09, 0.07, 'dark'),
      ...createPost(flywheel, 0.5),
      ...createPipe([crank, { on: saddle, offset: [0, 0, -0.2], y: 0.03 }], 0.03),
      createBox({ on: saddle, offset: [0, 0, -0.2], y: 0.02 }, [0.5, 0.04, 0.07], 'frame'),
      ...createPedals(0.1),
      ...SIDES.map((side) =>
        createTube(
          { on: crank, x: 0.05 * SIDE_SIGNS[side] },
          { on: `${side}Foot`, x: 0.05 * SIDE_SIGNS[side] },
          0.012,
          'steel',
        ),
      ),
    ]);
  },
  rower: (): Prop => {
    const flywheel: Coordinates = [0, 0.42, 1];
    return createCardioMachine([
      createBox([0, 0.25, 0.1], [0.08, 0.06, 1.6], 'frame'),
      createBox({ on: 'hips', y: 0.31 }, [0.3, 0.06, 0.28]),
      ...createPost([0, 0.25, -0.66]),
      ...createPost(flywheel),
      createDisc(flywheel, 0.24, 0.18),
      createDisc(flywheel, 0.08, 0.2, 'amber'),
      createBox(fixPoint('feet', [0, -0.05, -0.01]), [0.36, 0.03, 0.3], 'dark', -45),
      ...createBar(0.25, 0),
      createTube('hands', [0, 0.62, 0.92], 0.005, 'dark'),
    ]);
  },
  elliptical: (): Prop => {
    const flywheel: Coordinates = [0, 0.3, -0.68];
    const levers = SIDES.flatMap((side) => {
      const x = 0.26 * SIDE_SIGNS[side];
      const pedal: Point = { on: `${side}Foot`, offset: [0, -0.04, 0] };
      return createPipe(
        [
          { on: flywheel, x: x / 3 },
          pedal,
          { on: pedal, offset: [0, 0.03, 0.42], x },
          [x, 1, 0.55],
          `${side}Hand`,
          offsetPoint(`${side}Hand`, [0, 0.12, 0]),
        ],
        0.017,
      );
    });
    return createCardioMachine([
      createBox([0, 0.03, 0], [0.12, 0.06, 1.6], 'frame'),
      createDisc(flywheel, 0.25, 0.12),
      ...createPost([0, 1.4, 0.62], 0.55),
      createDisc([0, 1, 0.57], 0.022, 0.54, 'frame'),
      ...createConsole([0, 1.48, 0.62]),
      ...createPedals(0.3),
      ...levers,
    ]);
  },
  stairClimber: (): Prop =>
    createCardioMachine([
      createBox([0, 0.03, 0.2], [0.7, 0.06, 1], 'frame'),
      createBox([0, 0.4, 0.58], [0.36, 0.7, 0.24], 'iron'),
      ...createHandrails(1.3, 0.7),
      createDisc([0, 1.4, 0.6], 0.022, 0.66, 'frame'),
      ...createConsole([0, 1.52, 0.62]),
      ...createPedals(0.3),
      ...SIDES.map((side) =>
        createTube(
          { on: `${side}Foot`, offset: [0, -0.03, 0] },
          [0.12 * SIDE_SIGNS[side], 0.3, 0.55],
          0.02,
        ),
      ),
    ]),
};
