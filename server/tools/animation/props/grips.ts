// Which hands hold a prop, and the bar that passes through both.
import { type Side, SIDES } from '../figure/rig.ts';
import type { Landmark } from '../motion/landmarks.ts';
import { createTube, type Point, type Shape } from './shapes.ts';

export type Hands = Side | 'both';

export function listSides(hands: Hands): Side[] {
  return hands === 'both' ? [...SIDES] : [hands];
}

export function getGripLandmark(hands: Hands): Landmark {
  return hands === 'both' ? 'hands' : `${hands}Hand`;
}

/** A point on the line through both hands, `distance` meters to the left of their midpoint. */
export function getBarPoint(distance: number): Point {
  return { on: 'hands', toward: 'leftHand', distance };
}

export function createBar(halfLength: number, plateRadius: number): Shape[] {
  const plates = [-1, 1].map((sign) =>
    createTube(
      getBarPoint((halfLength - 0.17) * sign),
      getBarPoint((halfLength - 0.12) * sign),
      plateRadius,
      'iron',
    ),
  );
  const bar = createTube(getBarPoint(-halfLength), getBarPoint(halfLength), 0.014, 'steel');
  return plateRadius > 0 ? [bar, ...plates] : [bar];
}
