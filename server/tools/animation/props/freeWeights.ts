import { SIDES } from '../figure/rig.ts';
import type { Landmark } from '../motion/landmarks.ts';
import type { Coordinates } from '../motion/pose.ts';
import { createBar, getGripLandmark, type Hands, listSides } from './grips.ts';
import {
  createBall,
  createDisc,
  createTube,
  offsetPoint,
  type Point,
  type Prop,
  type Shape,
} from './shapes.ts';

/** `getPoint` maps a signed distance along the handle to a point. */
function createDumbbell(getPoint: (distance: number) => Point): Shape[] {
  const heads = [-1, 1].map((sign): Shape => ({
    kind: 'tube',
    from: getPoint(0.062 * sign),
    to: getPoint(0.13 * sign),
    radius: 0.055,
    isHexagonal: true,
    color: 'iron',
  }));
  return [createTube(getPoint(-0.07), getPoint(0.07), 0.014, 'steel'), ...heads];
}

function createKettlebell(grip: Landmark, getPoint: (distance: number) => Point): Shape[] {
  return [
    createBall(getPoint(0.145), 0.085, 'dark'),
    {
      kind: 'ring',
      from: grip,
      to: getPoint(0.13),
      radius: 0.065,
      thickness: 0.013,
      across: [1, 0.01, 0.3],
      color: 'dark',
    },
  ];
}

export const FREE_WEIGHTS = {
  /** One dumbbell in each of `hands`. */
  dumbbells: (hands: Hands = 'both'): Prop => ({
    equipment: 'dumbbell',
    heldBy: listSides(hands),
    shapes: listSides(hands).flatMap((side) =>
      createDumbbell((distance) => ({ on: `${side}Hand`, local: [distance, 0, 0] })),
    ),
  }),
  /** One dumbbell held by its upper head in both hands; `axis` is its direction in the world. */
  gobletDumbbell: ([x, y, z]: Coordinates = [0, 1, 0]): Prop => ({
    equipment: 'dumbbell',
    heldBy: [...SIDES],
    shapes: createDumbbell((distance) =>
      offsetPoint('hands', [x * (distance - 0.04), y * (distance - 0.04), z * (distance - 0.04)]),
    ),
  }),
  /** One dumbbell lying along world x at a point, such as the hips. */
  dumbbellAt: (point: Point): Prop => ({
    equipment: 'dumbbell',
    shapes: createDumbbell((distance) => offsetPoint(point, [distance, 0, 0])),
  }),
  /** The bell hangs below the grip, extends the arm (`swing`) or rests behind the wrist (`rack`). */
  kettlebell: (hands: Hands = 'both', carry: 'hang' | 'swing' | 'rack' = 'hang'): Prop => {
    const grip = getGripLandmark(hands);
    const pointGetters = {
      hang: (distance: number): Point => offsetPoint(grip, [0, -distance, 0]),
      swing: (distance: number): Point => ({
        on: grip,
        toward: hands === 'both' ? 'elbows' : `${hands}Elbow`,
        distance: -distance,
      }),
      rack: (distance: number): Point => ({
        on: grip,
        local: [0, distance * 0.6, -distance * 0.8],
      }),
    };
    return {
      equipment: 'kettlebell',
      heldBy: listSides(hands),
      shapes: createKettlebell(grip, pointGetters[carry]),
    };
  },
  barbell: (plateRadius = 0.16, halfLength = 0.8): Prop => ({
    equipment: 'barbell',
    heldBy: [...SIDES],
    shapes: createBar(halfLength, plateRadius),
  }),
  landmine: (hands: Hands = 'both', pivot: Coordinates = [0, 0.04, 1.6]): Prop => {
    const getPoint = (distance: number): Point => ({
      on: getGripLandmark(hands),
      toward: pivot,
      distance,
    });
    return {
      equipment: 'barbell',
      heldBy: listSides(hands),
      isSupport: true,
      shapes: [
        createTube(getPoint(-0.06), pivot, 0.017, 'steel'),
        createTube(getPoint(0.2), getPoint(0.25), 0.15, 'iron'),
        createDisc(pivot, 0.04, 0.2, 'dark'),
      ],
    };
  },
  /** A plate between the hands; `normal` is its axis in the world. */
  plate: ([x, y, z]: Coordinates = [0, 0, 1], at: Point = 'hands'): Prop => ({
    equipment: 'plate',
    heldBy: at === 'hands' ? [...SIDES] : [],
    shapes: [
      createTube(at, offsetPoint(at, [x * 0.03, y * 0.03, z * 0.03]), 0.15, 'iron'),
      createTube(
        offsetPoint(at, [x * -0.004, y * -0.004, z * -0.004]),
        offsetPoint(at, [x * 0.034, y * 0.034, z * 0.034]),
        0.028,
        'steel',
      ),
    ],
  }),
  medicineBall: (at: Point = 'hands'): Prop => ({
    equipment: 'medicine_ball',
    shapes: [createBall(at, 0.11, 'teal')],
  }),
};
