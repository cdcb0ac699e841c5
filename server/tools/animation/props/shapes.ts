// Props are plain data: lists of shapes whose points lie in the world or follow the body.
import type { Exercise } from '../../../src/features/exercises/schemas.ts';
import type { Side } from '../figure/rig.ts';
import type { PROP_COLORS } from '../materials/palette.ts';
import type { Landmark } from '../motion/landmarks.ts';
import type { Coordinates } from '../motion/pose.ts';

type Equipment = Exercise['equipment'][number];
type PropColor = keyof typeof PROP_COLORS;

/** The adjustments apply in the order in which they are declared. */
interface DerivedPoint {
  on: Point;
  /** Evaluates the point at this keyframe, so that it stays fixed in the world. */
  keyframe?: number;
  /** Offset in the frame of the landmark `on`. */
  local?: Coordinates;
  /** Moves `distance` meters toward this point; a negative distance moves away. */
  toward?: Point;
  distance?: number;
  /** Offset in world axes. */
  offset?: Coordinates;
  /** Offset in world axes at full effort. */
  travel?: Coordinates;
  // Each replaces one world coordinate.
  x?: number;
  y?: number;
  z?: number;
}

export type Point = Coordinates | Landmark | DerivedPoint;

export type Shape = { color: PropColor } & (
  | { kind: 'tube'; from: Point; to: Point; radius: number; isHexagonal?: boolean }
  | { kind: 'ball'; at: Point; radius: number }
  /** `frame` orients the box with a landmark's bone, fixed at `keyframe` if set; `pitch` then rotates it about x. */
  | {
      kind: 'box';
      at: Point;
      size: Coordinates;
      pitch?: number;
      frame?: Landmark;
      keyframe?: number;
    }
  /** An ellipse with the diameter `from`-`to` and the semi-axis `radius`, nearest to `across`. */
  | { kind: 'ring'; from: Point; to: Point; radius: number; thickness: number; across: Coordinates }
  /** `bulge` displaces the middle and revolves about x `turns` times a loop; `wave` is an amplitude. */
  | {
      kind: 'rope';
      from: Point;
      to: Point;
      radius: number;
      bulge?: Coordinates;
      turns?: number;
      wave?: number;
    }
  /** A flat band around two limbs of the given radius. */
  | { kind: 'loop'; from: Landmark; to: Landmark; radius: number }
);

export interface Prop {
  /** The item that the exercise then lists as required. */
  equipment?: Equipment;
  /** The hands that close around the prop. */
  heldBy?: Side[];
  /** The prop bears or counters the figure's weight, so the balance check does not apply. */
  isSupport?: boolean;
  shapes: Shape[];
}

export function createTube(
  from: Point,
  to: Point,
  radius = 0.025,
  color: PropColor = 'frame',
): Shape {
  return { kind: 'tube', from, to, radius, color };
}

export function createBall(at: Point, radius: number, color: PropColor = 'iron'): Shape {
  return { kind: 'ball', at, radius, color };
}

export function createBox(
  at: Point,
  size: Coordinates,
  color: PropColor = 'pad',
  pitch = 0,
): Shape {
  return { kind: 'box', at, size, color, pitch };
}

export function offsetPoint(on: Point, offset: Coordinates): Point {
  return { on, offset };
}

/** A point that stays where the landmark `on` is in the first keyframe. */
export function fixPoint(on: Landmark, offset: Coordinates = [0, 0, 0]): Point {
  return { on, keyframe: 0, offset };
}

/** A cylinder along world x: a roller pad, a crossbar, a wheel or a weight plate. */
export function createDisc(
  at: Point,
  radius: number,
  width: number,
  color: PropColor = 'iron',
): Shape {
  return createTube(
    offsetPoint(at, [-width / 2, 0, 0]),
    offsetPoint(at, [width / 2, 0, 0]),
    radius,
    color,
  );
}

/** Tubes through `points`, with rounded corners. */
export function createPipe(points: Point[], radius = 0.025, color: PropColor = 'frame'): Shape[] {
  return [
    ...points.slice(1).map((point, i) => createTube(points[i]!, point, radius, color)),
    ...points.slice(1, -1).map((point) => createBall(point, radius, color)),
  ];
}

/** A column from `top` to the floor, on a transverse base. */
export function createPost(top: Point, baseWidth = 0.4): Shape[] {
  return [
    createTube(top, { on: top, y: 0.02 }),
    createBox({ on: top, y: 0.02 }, [baseWidth, 0.04, 0.07], 'frame'),
  ];
}

const STACK = { plateCount: 9, liftedCount: 4, plateHeight: 0.05, travel: 0.3 };

/** A tower at the floor position (`x`, `z`), whose upper plates rise with the pose's effort. */
export function createWeightStack(x: number, z: number, height = 1.5): Shape[] {
  const plates = Array.from({ length: STACK.plateCount }, (_, i) => {
    const lift = i >= STACK.plateCount - STACK.liftedCount ? STACK.travel : 0;
    const center: Point = { on: [x, 0.08 + i * STACK.plateHeight, z], travel: [0, lift, 0] };
    return createBox(center, [0.24, STACK.plateHeight - 0.006, 0.14], 'dark');
  });
  return [
    ...plates,
    ...createPipe([
      [x - 0.17, 0, z],
      [x - 0.17, height, z],
      [x + 0.17, height, z],
      [x + 0.17, 0, z],
    ]),
    createTube([x, 0.05, z], [x, height, z], 0.007, 'steel'),
    createBox([x, 0.02, z], [0.46, 0.04, 0.3], 'frame'),
  ];
}
