import {
  type Coordinates,
  createMachine,
  getBarPoint,
  type Point,
  PROP,
  type Prop,
  type Shape,
  SHAPE,
  SIDE_SIGNS,
  SIDES,
} from '../../../../tools/animation/kit.ts';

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

/** A seat and a weight stack at `stackZ`, with a handle in each hand on a lever from `pivot`. */
export function createLeverMachine(stackZ: number, [x, y, z]: Coordinates, pads: Shape[]): Prop {
  const levers = SIDES.flatMap((side) => {
    const sign = SIDE_SIGNS[side];
    const handlePoints = [0.07, -0.07].map((distance): Point => ({
      on: `${side}Hand`,
      local: [distance * sign, 0, 0],
    }));
    return [
      ...SHAPE.pipe([[0, y, stackZ], [x * sign, y, z], handlePoints[0]!], 0.018),
      SHAPE.tube(handlePoints[0]!, handlePoints[1]!, 0.016, 'dark'),
    ];
  });
  return createMachine(
    [...SHAPE.seat(), ...pads, ...SHAPE.weightStack(0, stackZ, Math.max(y, 1.2)), ...levers],
    [...SIDES],
  );
}

export const CHEST_PAD: Shape[] = [
  SHAPE.box({ on: 'chest', keyframe: 0, offset: [0, -0.06, 0.17] }, [0.22, 0.3, 0.06]),
  ...SHAPE.post({ on: 'chest', keyframe: 0, offset: [0, -0.06, 0.22] }, 0.1),
];
