import { SIDES } from '../figure/rig.ts';
import type { Landmark } from '../motion/landmarks.ts';
import type { Coordinates } from '../motion/pose.ts';
import { type Hands, listSides } from './grips.ts';
import {
  createBall,
  createBox,
  createDisc,
  createTube,
  offsetPoint,
  type Point,
  type Prop,
  type Shape,
} from './shapes.ts';

const LOOP_RADII_M = { Thigh: 0.078, Shin: 0.058, Ankle: 0.042, Wrist: 0.028 };
const BAND_RADIUS_M = 0.009;

export const ACCESSORIES = {
  miniBand: (around: keyof typeof LOOP_RADII_M = 'Thigh'): Prop => ({
    equipment: 'mini_band',
    shapes: [
      {
        kind: 'loop',
        from: `left${around}`,
        to: `right${around}`,
        radius: LOOP_RADII_M[around],
        color: 'teal',
      },
    ],
  }),
  /** A band from each of `hands` to `anchor`; `feet` means the foot on the same side. */
  band: (anchor: Point = 'feet', hands: Hands = 'both'): Prop => ({
    equipment: 'resistance_band',
    heldBy: listSides(hands),
    shapes: [
      ...listSides(hands).map((side) =>
        createTube(
          `${side}Hand`,
          anchor === 'feet' ? `${side}Foot` : anchor,
          BAND_RADIUS_M,
          'teal',
        ),
      ),
      ...(Array.isArray(anchor)
        ? [createTube({ on: anchor, y: 0 }, offsetPoint(anchor, [0, 0.15, 0]))]
        : []),
    ],
  }),
  bandBetween: (from: Point, to: Point): Prop => ({
    equipment: 'resistance_band',
    heldBy: SIDES.filter((side) => [from, to].includes(`${side}Hand`)),
    shapes: [createTube(from, to, BAND_RADIUS_M, 'teal')],
  }),
  /** A strap from each of `hands` to `anchor`. */
  strap: (anchor: Point = 'rightFoot', hands: Hands = 'both'): Prop => ({
    equipment: 'yoga_strap',
    heldBy: listSides(hands),
    shapes: listSides(hands).map((side) => createTube(`${side}Hand`, anchor, 0.008, 'violet')),
  }),
  suspension: (anchor: Coordinates = [0, 2.2, 0.9], limb: 'Hand' | 'Ankle' = 'Hand'): Prop => ({
    equipment: 'suspension_trainer',
    heldBy: limb === 'Hand' ? [...SIDES] : [],
    isSupport: true,
    shapes: [
      createDisc(anchor, 0.025, 0.3, 'frame'),
      ...SIDES.flatMap((side) => [
        createTube(`${side}${limb}`, anchor, 0.009, 'dark'),
        createDisc(`${side}${limb}`, 0.018, 0.13, 'amber'),
      ]),
    ],
  }),
  stabilityBall: (at: Point = [0, 0.3, 0], radius = 0.3): Prop => ({
    equipment: 'stability_ball',
    isSupport: true,
    shapes: [createBall(at, radius, 'blue')],
  }),
  /** The rope is overhead at phase 0 and under the feet half a turn later. */
  jumpRope: (turns = 1): Prop => ({
    equipment: 'jump_rope',
    heldBy: [...SIDES],
    shapes: [
      {
        kind: 'rope',
        from: 'leftHand',
        to: 'rightHand',
        radius: 0.006,
        bulge: [0, 1, 0],
        turns,
        color: 'teal',
      },
    ],
  }),
  battleRopes: (isAlternating = true): Prop => ({
    equipment: 'battle_ropes',
    heldBy: [...SIDES],
    shapes: [
      createTube([0, 0, 1.9], [0, 0.25, 1.9], 0.04, 'iron'),
      ...SIDES.map((side): Shape => ({
        kind: 'rope',
        from: `${side}Hand`,
        to: [0, 0.06, 1.9],
        radius: 0.019,
        bulge: [0, -0.15, 0],
        wave: isAlternating && side === 'left' ? -0.16 : 0.16,
        color: 'dark',
      })),
    ],
  }),
  sliders: (under: Landmark[] = ['leftFoot', 'rightFoot']): Prop => ({
    equipment: 'sliders',
    shapes: under.map((on) => createTube({ on, y: -0.004 }, { on, y: 0.008 }, 0.1, 'teal')),
  }),
  abWheel: (): Prop => ({
    equipment: 'ab_wheel',
    heldBy: [...SIDES],
    isSupport: true,
    shapes: [
      createDisc('hands', 0.095, 0.05, 'dark'),
      createDisc('hands', 0.055, 0.056, 'teal'),
      createDisc('hands', 0.014, 0.3, 'steel'),
    ],
  }),
  /** The roller lies along x on the floor beneath `at`. */
  foamRoller: (at: Point): Prop => ({
    equipment: 'foam_roller',
    isSupport: true,
    shapes: [createDisc({ on: at, y: 0.075 }, 0.075, 0.5, 'blue')],
  }),
  /** `at` is the block's center. */
  block: (at: Point, size: Coordinates = [0.1, 0.22, 0.15]): Prop => ({
    equipment: 'yoga_block',
    isSupport: true,
    shapes: [createBox(at, size, 'violet')],
  }),
  pilatesRing: (
    from: Point = 'leftHand',
    to: Point = 'rightHand',
    across: Coordinates = [0, 1, 0],
  ): Prop => ({
    equipment: 'pilates_ring',
    shapes: [{ kind: 'ring', from, to, radius: 0.17, thickness: 0.012, across, color: 'violet' }],
  }),
};
