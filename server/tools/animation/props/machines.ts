// Pads and pivots take their positions from the first keyframe, so a machine fits any start pose.
import { type Side, SIDE_SIGNS, SIDES } from '../figure/rig.ts';
import type { Coordinates } from '../motion/pose.ts';
import { createArch, createSeat, createTorsoPad } from './furniture.ts';
import { createBar, getBarPoint, getGripLandmark, type Hands, listSides } from './grips.ts';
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

const CABLE_RADIUS_M = 0.005;
const CABLE_TOWER_HEIGHT_M = 2.05;

export function createMachine(shapes: Shape[], heldBy: Side[] = []): Prop {
  return { equipment: 'machine', isSupport: true, heldBy, shapes };
}

function createHandle(side: Side): Shape {
  return createTube(
    { on: `${side}Hand`, local: [-0.07, 0, 0] },
    { on: `${side}Hand`, local: [0.07, 0, 0] },
    0.016,
    'dark',
  );
}

function createCable(from: Point, pulley: Point): Shape[] {
  return [createTube(from, pulley, CABLE_RADIUS_M, 'dark'), createDisc(pulley, 0.04, 0.03, 'dark')];
}

function createCableTower(pulley: Coordinates): Shape[] {
  const [x, y, z] = pulley;
  return [
    ...createWeightStack(x, z, Math.max(y, CABLE_TOWER_HEIGHT_M)),
    createDisc(pulley, 0.02, 0.34, 'frame'),
  ];
}

/** A seat, a backrest and a lever from a pivot on the frame behind them to each hand. */
function createLeverMachine([x, y, z]: Coordinates): Prop {
  const levers = SIDES.flatMap((side) => {
    const leverPoints: Point[] = [
      [0, y, -0.45],
      [x * SIDE_SIGNS[side], y, z],
      { on: `${side}Hand`, local: [0.07 * SIDE_SIGNS[side], 0, 0] },
    ];
    return [createHandle(side), ...createPipe(leverPoints, 0.018)];
  });
  return createMachine(
    [...createSeat(), ...createTorsoPad(), ...createWeightStack(0, -0.45, y), ...levers],
    [...SIDES],
  );
}

export const MACHINES = {
  /** A tower with its pulley at `pulley`; `attachment` is what the cable ends in. */
  cable: (
    pulley: Coordinates,
    attachment: Hands | 'bar' | 'rope' | `${Side}Ankle` = 'both',
  ): Prop => {
    const prop = { equipment: 'cable', isSupport: true } as const;
    const tower = createCableTower(pulley);
    if (attachment === 'leftAnkle' || attachment === 'rightAnkle') {
      const cuff = createTube(
        { on: attachment, local: [0, 0.02, 0] },
        { on: attachment, local: [0, 0.07, 0] },
        0.042,
        'dark',
      );
      return { ...prop, shapes: [...tower, cuff, ...createCable(attachment, pulley)] };
    }
    if (attachment === 'bar') {
      return {
        ...prop,
        heldBy: [...SIDES],
        shapes: [...tower, ...createBar(0.32, 0), ...createCable('hands', pulley)],
      };
    }
    if (attachment === 'rope') {
      const knot: Point = { on: 'hands', toward: pulley, distance: 0.22 };
      const ropes = SIDES.map((side) => createTube(`${side}Hand`, knot, 0.013, 'dark'));
      return {
        ...prop,
        heldBy: [...SIDES],
        shapes: [...tower, ...ropes, ...createCable(knot, pulley)],
      };
    }
    const heldBy = listSides(attachment);
    return {
      ...prop,
      heldBy,
      shapes: [
        ...tower,
        ...heldBy.map(createHandle),
        ...createCable(getGripLandmark(attachment), pulley),
      ],
    };
  },
  /** The rails pass through the bar's position in the first keyframe. */
  smith: (): Prop => {
    const getRailPoint = (x: number, y: number): Point => ({ on: 'hands', keyframe: 0, x, y });
    const corners = [
      getRailPoint(-0.56, 0),
      getRailPoint(-0.56, 2.05),
      getRailPoint(0.56, 2.05),
      getRailPoint(0.56, 0),
    ];
    const bases = [-0.56, 0.56].map((x) =>
      createBox(getRailPoint(x, 0.02), [0.07, 0.04, 0.8], 'frame'),
    );
    return createMachine(
      [...createPipe(corners, 0.02), ...bases, ...createBar(0.8, 0.15)],
      [...SIDES],
    );
  },
  latPulldown: (): Prop => {
    const pulley: Coordinates = [0, 1.95, 0.12];
    const thighPad = fixPoint('knees', [0, 0.12, -0.1]);
    return createMachine(
      [
        ...createSeat(),
        ...createWeightStack(0, 0.85, 1.95),
        createTube([0, 1.95, 0.85], pulley),
        createDisc(thighPad, 0.05, 0.42, 'pad'),
        ...createPost(thighPad, 0.1),
        createTube(getBarPoint(-0.52), getBarPoint(0.52), 0.014, 'steel'),
        ...createCable('hands', pulley),
      ],
      [...SIDES],
    );
  },
  seatedRow: (): Prop => {
    const pulley: Coordinates = [0, 0.65, 1.1];
    const footPlate: Shape = {
      kind: 'box',
      at: { on: 'rightFoot', local: [0, -0.02, -0.05], x: 0 },
      size: [0.46, 0.03, 0.3],
      frame: 'rightFoot',
      color: 'dark',
    };
    const shapes = [
      ...createSeat(),
      ...createWeightStack(0, 1.1),
      footPlate,
      ...createPost(fixPoint('feet', [0, -0.05, 0.03])),
      ...SIDES.map(createHandle),
      ...createCable('hands', pulley),
    ];
    return { ...createMachine(shapes, [...SIDES]), equipment: 'cable' };
  },
  chestPress: (): Prop => createLeverMachine([0.3, 1.6, 0.3]),
  pecDeck: (): Prop => createLeverMachine([0.16, 1.6, 0.05]),
  shoulderPress: (): Prop => createLeverMachine([0.36, 1.35, -0.45]),
  assistedPullUp: (): Prop => {
    const kneePad = offsetPoint('knees', [0, -0.085, -0.1]);
    return createMachine([
      ...createArch(0.03, 2.15, 0.5),
      ...createWeightStack(0, 0.6, 2.15),
      createTube([0, 2.15, 0.03], [0, 2.15, 0.6]),
      createBox(kneePad, [0.4, 0.07, 0.4]),
      createTube(kneePad, { on: kneePad, z: 0.6 }),
    ]);
  },
};
