import { SIDE_SIGNS, SIDES } from '../figure/rig.ts';
import { createSeat, createTorsoPad } from './furniture.ts';
import { createMachine } from './machines.ts';
import {
  createBox,
  createDisc,
  createPipe,
  createPost,
  createTube,
  createWeightStack,
  fixPoint,
  offsetPoint,
  type Point,
  type Prop,
  type Shape,
} from './shapes.ts';

/** A roller in front of (positive `depth`) or behind the shins, on a lever at the knees. */
function createShinRoller(depth: number): Shape[] {
  const roller: Point = { on: 'rightShin', local: [0, -0.14, depth], x: 0 };
  const pivot: Point = { on: 'knees', keyframe: 0, x: 0.25 };
  return [
    createDisc(roller, 0.05, 0.46, 'pad'),
    createTube({ on: roller, x: 0.25 }, pivot, 0.018),
    ...createPost(pivot, 0.2),
  ];
}

function createShoulderPads(): Shape[] {
  return SIDES.map((side): Shape => ({
    kind: 'box',
    at: { on: 'shoulders', local: [0.13 * SIDE_SIGNS[side], 0.085, 0] },
    size: [0.09, 0.07, 0.24],
    frame: 'chest',
    color: 'pad',
  }));
}

export const LEG_MACHINES = {
  legPress: (): Prop => {
    const plate: Point = { on: 'rightFoot', local: [0, -0.025, -0.05], x: 0 };
    const railStart = fixPoint('hips', [0, -0.07, 0.2]);
    const railEnd = offsetPoint(railStart, [0, 0.7, 0.8]);
    return createMachine([
      ...createSeat(),
      ...createTorsoPad(),
      { kind: 'box', at: plate, size: [0.6, 0.04, 0.46], frame: 'rightFoot', color: 'dark' },
      ...[-0.25, 0.25].map((x) =>
        createTube(offsetPoint(plate, [x, 0.08, 0.16]), offsetPoint(plate, [x, -0.26, 0.17])),
      ),
      createDisc(offsetPoint(plate, [0, 0.08, 0.16]), 0.016, 0.9, 'steel'),
      ...[-0.38, 0.38].map((x) => createDisc(offsetPoint(plate, [x, 0.08, 0.16]), 0.14, 0.05)),
      ...[-0.25, 0.25].flatMap((x) =>
        createPipe([
          { on: railStart, x, y: 0 },
          { on: railStart, x },
          { on: railEnd, x },
          { on: railEnd, x, y: 0 },
        ]),
      ),
    ]);
  },
  legExtension: (): Prop =>
    createMachine([
      ...createSeat(),
      ...createTorsoPad(),
      ...createShinRoller(0.08),
      ...createWeightStack(0.55, 0, 1.3),
    ]),
  seatedLegCurl: (): Prop =>
    createMachine([
      ...createSeat(),
      ...createTorsoPad(),
      ...createShinRoller(-0.085),
      createDisc(fixPoint('knees', [0, 0.11, -0.1]), 0.05, 0.46, 'pad'),
      ...createWeightStack(0.55, 0, 1.3),
    ]),
  lyingLegCurl: (): Prop =>
    createMachine([
      ...createTorsoPad(0.12, 0.55),
      createBox(fixPoint('hips', [0, -0.13, -0.19]), [0.32, 0.06, 0.4], 'pad', -8),
      ...createShinRoller(-0.085),
      ...createWeightStack(0.55, 0.1, 1.2),
    ]),
  /** The pads are outside the knees for abduction and inside them for adduction. */
  hipMachine: (pads: 'outside' | 'inside'): Prop => {
    const legShapes = SIDES.flatMap((side): Shape[] => {
      const pad: Point = {
        on: `${side}Knee`,
        local: [SIDE_SIGNS[side] * (pads === 'outside' ? 0.075 : -0.075), -0.03, -0.03],
      };
      const footRest: Point = { on: `${side}Foot`, local: [0, -0.015, -0.05] };
      return [
        { kind: 'box', at: pad, size: [0.05, 0.2, 0.16], frame: `${side}Knee`, color: 'pad' },
        {
          kind: 'box',
          at: footRest,
          size: [0.14, 0.025, 0.2],
          frame: `${side}Foot`,
          color: 'dark',
        },
        ...createPipe([fixPoint('hips', [0, -0.2, 0.1]), pad, footRest], 0.016),
      ];
    });
    return createMachine([
      ...createSeat(),
      ...createTorsoPad(),
      ...legShapes,
      ...createWeightStack(0, -0.55, 1.4),
    ]);
  },
  hackSquat: (): Prop => {
    const railEnds = [-0.75, 0.85].map((y): Point => ({
      on: 'hips',
      keyframe: 0,
      local: [0, y, -0.19],
    }));
    return createMachine([
      {
        kind: 'box',
        at: { on: 'hips', local: [0, 0.3, -0.125] },
        size: [0.36, 0.8, 0.06],
        frame: 'hips',
        color: 'pad',
      },
      ...createShoulderPads(),
      {
        kind: 'box',
        at: { on: 'rightFoot', local: [0, -0.02, -0.04], x: 0 },
        size: [0.66, 0.04, 0.45],
        frame: 'rightFoot',
        color: 'dark',
      },
      ...[-0.17, 0.17].flatMap((x) =>
        createPipe([
          { on: railEnds[0]!, x, y: 0 },
          ...railEnds.map((on) => ({ on, x })),
          { on: railEnds[1]!, x, y: 0 },
        ]),
      ),
    ]);
  },
  backExtension: (): Prop => {
    const thighPad: Point = { on: 'rightThigh', keyframe: 0, local: [0, 0.12, 0.115], x: 0 };
    const footPlate: Point = { on: 'rightFoot', keyframe: 0, local: [0, -0.02, -0.06], x: 0 };
    return createMachine([
      {
        kind: 'box',
        at: thighPad,
        size: [0.4, 0.26, 0.07],
        frame: 'rightThigh',
        keyframe: 0,
        color: 'pad',
      },
      {
        kind: 'box',
        at: footPlate,
        size: [0.42, 0.03, 0.3],
        frame: 'rightFoot',
        keyframe: 0,
        color: 'dark',
      },
      createDisc(
        { on: 'rightShin', keyframe: 0, local: [0, -0.12, -0.085], x: 0 },
        0.05,
        0.4,
        'pad',
      ),
      createTube(offsetPoint(thighPad, [0, -0.04, 0.04]), footPlate),
      ...createPost(offsetPoint(thighPad, [0, -0.04, 0.04])),
      ...createPost(footPlate),
    ]);
  },
  standingCalf: (): Prop =>
    createMachine([
      ...createShoulderPads(),
      ...createWeightStack(0, 0.7, 1.7),
      ...[-0.13, 0.13].map((x) =>
        createTube(offsetPoint('shoulders', [x, 0.1, 0.1]), [x, 1.6, 0.7], 0.02),
      ),
      createBox([0, 0.06, 0.2], [0.5, 0.12, 0.2], 'dark'),
    ]),
  seatedCalf: (): Prop => {
    const kneePad = offsetPoint('knees', [0, 0.09, -0.07]);
    const weight = offsetPoint(kneePad, [0, -0.15, 0.4]);
    return createMachine([
      ...createSeat(),
      createBox(kneePad, [0.42, 0.07, 0.16]),
      ...createPipe([fixPoint('hips', [0, -0.25, 0.06]), weight, kneePad], 0.02),
      createDisc(weight, 0.14, 0.08),
      createBox(
        { on: 'feet', keyframe: 0, offset: [0, 0, 0.05], y: 0.05 },
        [0.45, 0.1, 0.16],
        'dark',
      ),
    ]);
  },
};
