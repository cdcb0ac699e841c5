import type { Coordinates } from '../motion/pose.ts';
import {
  createBox,
  createDisc,
  createPipe,
  createPost,
  createTube,
  offsetPoint,
  type Point,
  type Prop,
  type Shape,
} from './shapes.ts';

const SEAT_HEIGHT_M = 0.45;
const SIGNS = [-1, 1];

/** A pad on a post beneath the hips of the first keyframe. */
export function createSeat(): Shape[] {
  const center: Point = { on: 'hips', keyframe: 0, offset: [0, -0.125, 0.06] };
  return [createBox(center, [0.34, 0.07, 0.36]), ...createPost(center)];
}

/** A pad behind (or, with a positive `depth`, in front of) the torso of the first keyframe. */
export function createTorsoPad(depth = -0.125, length = 0.8): Shape[] {
  const center: Point = { on: 'hips', keyframe: 0, local: [0, length / 2 - 0.02, depth] };
  return [
    {
      kind: 'box',
      at: center,
      size: [0.28, length, 0.06],
      frame: 'hips',
      keyframe: 0,
      color: 'pad',
    },
    ...createPost({
      on: 'hips',
      keyframe: 0,
      local: [0, length / 2, depth + Math.sign(depth) * 0.04],
    }),
  ];
}

/** Two uprights at ±`halfWidth`, joined at the top. */
export function createArch(z: number, height: number, halfWidth: number): Shape[] {
  return [
    ...createPipe(
      [
        [-halfWidth, 0, z],
        [-halfWidth, height, z],
        [halfWidth, height, z],
        [halfWidth, 0, z],
      ],
      0.018,
    ),
    ...SIGNS.map((sign) => createBox([sign * halfWidth, 0.02, z], [0.06, 0.04, 0.6], 'frame')),
  ];
}

function createBench(shapes: Shape[]): Prop {
  return { equipment: 'bench', isSupport: true, shapes };
}

export const FURNITURE = {
  /** A flat bench centered on (`x`, `z`) whose length runs along z. */
  bench: (z = -0.3, x = 0): Prop =>
    createBench([
      createBox([x, SEAT_HEIGHT_M - 0.035, z], [0.3, 0.07, 1.15]),
      ...SIGNS.flatMap((sign) => createPost([x, SEAT_HEIGHT_M - 0.06, z + sign * 0.42], 0.36)),
    ]),
  /** A flat bench centered on `z` whose length runs along x. */
  crossBench: (z: number, height = SEAT_HEIGHT_M): Prop =>
    createBench([
      createBox([0, height - 0.035, z], [1, 0.07, 0.3]),
      ...SIGNS.flatMap((sign) => [
        createTube([sign * 0.38, 0, z], [sign * 0.38, height - 0.06, z]),
        createBox([sign * 0.38, 0.02, z], [0.07, 0.04, 0.36], 'frame'),
      ]),
    ]),
  /** The backrest takes the torso's angle, so it also serves as an upright bench. */
  inclineBench: (): Prop => createBench([...createSeat(), ...createTorsoPad()]),
  chestSupportBench: (): Prop => createBench(createTorsoPad(0.13, 0.5)),
  declineBench: (): Prop => {
    const roller: Point = { on: 'ankles', keyframe: 0, local: [0, 0.05, 0.085] };
    const kneePad: Point = { on: 'knees', keyframe: 0, offset: [0, -0.08, -0.08] };
    return createBench([
      ...createTorsoPad(),
      createDisc(roller, 0.05, 0.4, 'pad'),
      createDisc(kneePad, 0.05, 0.4, 'pad'),
      ...createPipe([{ on: 'hips', keyframe: 0, local: [0, 0, -0.15] }, kneePad, roller]),
      ...createPost(kneePad),
    ]);
  },
  box: (z: number, height = 0.4, x = 0): Prop => ({
    equipment: 'box',
    isSupport: true,
    shapes: [createBox([x, height / 2, z], [0.6, height, 0.45], 'wood')],
  }),
  /** The seat is centered on `z`; `facing` is 1 when a sitter faces +z. */
  chair: (z = 0.04, facing: 1 | -1 = 1, x = 0): Prop => {
    const backZ = z - 0.2 * facing;
    const legs = SIGNS.flatMap((sign) => [
      createTube([x + sign * 0.19, 0, backZ], [x + sign * 0.19, 0.88, backZ], 0.017, 'wood'),
      createTube(
        [x + sign * 0.19, 0, z + 0.18 * facing],
        [x + sign * 0.19, 0.42, z + 0.18 * facing],
        0.017,
        'wood',
      ),
    ]);
    const seat = createBox([x, SEAT_HEIGHT_M - 0.02, z], [0.44, 0.04, 0.44], 'wood');
    return {
      equipment: 'chair',
      isSupport: true,
      shapes: [seat, createBox([x, 0.81, backZ], [0.42, 0.17, 0.04], 'wood'), ...legs],
    };
  },
  /** The face of the wall that is nearer the origin lies at `z`. */
  wall: (z: number): Prop => ({
    equipment: 'wall',
    isSupport: true,
    shapes: [createBox([0, 0.93, z + Math.sign(z) * 0.03], [0.8, 1.86, 0.06], 'wall')],
  }),
  /** A wall on her left, with its face at `x`. */
  sideWall: (x: number): Prop => ({
    equipment: 'wall',
    isSupport: true,
    shapes: [createBox([x + 0.03, 0.93, 0], [0.06, 1.86, 1.1], 'wall')],
  }),
  pullUpBar: (height = 2.15, z = 0.03): Prop => ({
    equipment: 'pull_up_bar',
    isSupport: true,
    shapes: createArch(z, height, 0.6),
  }),
  dipBars: (height = 1.1): Prop => ({
    equipment: 'dip_bars',
    isSupport: true,
    shapes: SIGNS.flatMap((sign) => {
      const x = sign * 0.27;
      return createPipe(
        [
          [x, 0, -0.35],
          [x, height, -0.35],
          [x, height, 0.35],
          [x, 0, 0.35],
        ],
        0.02,
      );
    }),
  }),
  /** Scenery for barbell lifts; it adds no required equipment. */
  rack: (z = -0.45, hookHeight = 1.3): Prop => ({
    shapes: [
      ...createArch(z, hookHeight + 0.5, 0.55),
      ...SIGNS.map((sign) => {
        const hook: Coordinates = [sign * 0.55, hookHeight, z];
        return createTube(hook, offsetPoint(hook, [0, 0.02, 0.1]), 0.016, 'dark');
      }),
    ],
  }),
};
