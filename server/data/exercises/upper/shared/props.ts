import { PROP, type Prop, SHAPE } from '../../../../tools/animation/kit.ts';
import { getBarPoint } from '../../../../tools/animation/props/freeWeights.ts';

export const SHOULDER_BALL = PROP.stabilityBall([0, 0.28, -0.45], 0.28);

/** A band that runs from hand to hand around the upper back. */
export const BACK_BAND: Prop = {
  equipment: 'resistance_band',
  heldBy: ['left', 'right'],
  shapes: SHAPE.pipe(
    [
      'leftHand',
      { on: 'chest', local: [0.16, 0, -0.07] },
      { on: 'chest', local: [0, 0, -0.115] },
      { on: 'chest', local: [-0.16, 0, -0.07] },
      'rightHand',
    ],
    0.009,
    'teal',
  ),
};

export const HAND_BAND = PROP.bandBetween('leftHand', 'rightHand');

export const SHORT_BARBELL = PROP.barbell(0.11, 0.62);

export const EZ_BAR: Prop = {
  equipment: 'barbell',
  heldBy: ['left', 'right'],
  shapes: [
    ...SHAPE.pipe(
      [
        getBarPoint(-0.55),
        getBarPoint(-0.28),
        { on: getBarPoint(-0.21), offset: [0, -0.02, -0.02] },
        { on: getBarPoint(-0.09), offset: [0, 0.025, 0.025] },
        getBarPoint(0),
        { on: getBarPoint(0.09), offset: [0, 0.025, 0.025] },
        { on: getBarPoint(0.21), offset: [0, -0.02, -0.02] },
        getBarPoint(0.28),
        getBarPoint(0.55),
      ],
      0.014,
      'steel',
    ),
    ...[-1, 1].map((sign) =>
      SHAPE.tube(getBarPoint(0.4 * sign), getBarPoint(0.44 * sign), 0.1, 'iron'),
    ),
  ],
};

/** A cable tower on each side, with its pulley at `height`; `isCrossed` gives each hand the far cable. */
export function createCablePair(height: number, z: number, isCrossed = false): Prop[] {
  return [
    PROP.cable([1.05, height, z], isCrossed ? 'right' : 'left'),
    PROP.cable([-1.05, height, z], isCrossed ? 'left' : 'right'),
  ];
}
