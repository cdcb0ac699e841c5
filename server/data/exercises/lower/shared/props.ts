// Props that several lower-body families use. Family discovery ignores this directory.
import {
  type Coordinates,
  type Point,
  PROP,
  type Prop,
  SHAPE,
} from '../../../../tools/animation/kit.ts';

/** The backrest is nearest to the figure, at z 0.33. */
export const CHAIR_IN_FRONT = PROP.chair(0.53, 1);

/** A long band from `point` to a post that stands at `anchor`. */
export function createAnchoredBand(point: Point, anchor: Coordinates): Prop {
  return {
    equipment: 'resistance_band',
    isSupport: true,
    shapes: [
      SHAPE.tube(point, anchor, 0.009, 'teal'),
      ...SHAPE.post({ on: anchor, offset: [0, 0.25, 0] }, 0.3),
    ],
  };
}

/** A soft ball between the knees; a cushion serves equally well, so it adds no equipment. */
export const KNEE_BALL: Prop = { shapes: [SHAPE.ball('knees', 0.085, 'teal')] };

/** `getPoint` maps a signed distance from the middle of the handle, in meters, to a point. */
export function createDumbbellAlong(getPoint: (distance: number) => Point): Prop {
  return {
    equipment: 'dumbbell',
    shapes: [
      SHAPE.tube(getPoint(-0.07), getPoint(0.07), 0.014, 'steel'),
      ...[-1, 1].map((sign) =>
        SHAPE.tube(getPoint(0.06 * sign), getPoint(0.13 * sign), 0.055, 'iron'),
      ),
    ],
  };
}
