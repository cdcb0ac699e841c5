// Muscle outlines on the bind-pose surface. `x` is the distance from the midline.
import type { Exercise } from '../../../src/features/exercises/schemas.ts';
import { ARM, ARM_COORDINATES, LEG_COORDINATES } from '../figure/rig.ts';
import { getLength } from '../math/scalar.ts';

export type Muscle = Exercise['targetMuscles'][number];

type Interval = [center: number, halfLength: number];

export interface MuscleRegion {
  surface: 'leg' | 'torso' | 'arm';
  /** Meters along the limb from its root joint, or above the floor for the torso. */
  axial: Interval;
  /** Radians around the axis: 0 is the front, π/2 the outer side and π the back. */
  azimuth: Interval;
  /** An ellipse without fiber lines; the default is a spindle. */
  isRound?: boolean;
}

interface MuscleSample {
  /** 0 at the center of the muscle and 1 on its outline. */
  radius: number;
  /** From -1 to 1 across the muscle; constant along a fiber. */
  fiber: number;
}

export const MUSCLE_REGIONS: Record<Muscle, MuscleRegion> = {
  quads: { surface: 'leg', axial: [0.23, 0.185], azimuth: [0.25, 1.15] },
  hamstrings: { surface: 'leg', axial: [0.26, 0.155], azimuth: [2.65, 1.15] },
  calves: { surface: 'leg', axial: [0.59, 0.125], azimuth: [2.75, 1.25] },
  shins: { surface: 'leg', axial: [0.61, 0.13], azimuth: [0.5, 0.9] },
  adductors: { surface: 'leg', axial: [0.23, 0.15], azimuth: [-1.2, 0.95] },
  abductors: { surface: 'torso', axial: [0.95, 0.085], azimuth: [1.65, 0.42], isRound: true },
  glutes: { surface: 'torso', axial: [0.925, 0.08], azimuth: [2.34, 0.68], isRound: true },
  hip_flexors: { surface: 'torso', axial: [0.93, 0.09], azimuth: [0.85, 0.3] },
  pelvic_floor: { surface: 'torso', axial: [0.94, 0.045], azimuth: [0, 0.85], isRound: true },
  abs: { surface: 'torso', axial: [1.125, 0.095], azimuth: [0, 1] },
  obliques: { surface: 'torso', axial: [1.125, 0.085], azimuth: [1.35, 0.6] },
  lower_back: { surface: 'torso', axial: [1.12, 0.1], azimuth: [2.65, 0.65] },
  lats: { surface: 'torso', axial: [1.22, 0.12], azimuth: [2.05, 0.6] },
  upper_back: { surface: 'torso', axial: [1.35, 0.09], azimuth: [2.55, 0.65] },
  chest: { surface: 'torso', axial: [1.335, 0.055], azimuth: [0.7, 0.62], isRound: true },
  neck: { surface: 'torso', axial: [1.48, 0.055], azimuth: [2, 1.3] },
  shoulders: { surface: 'arm', axial: [0.035, 0.085], azimuth: [1.57, 2.1] },
  biceps: { surface: 'arm', axial: [0.175, 0.09], azimuth: [0.3, 1.35] },
  triceps: { surface: 'arm', axial: [0.16, 0.105], azimuth: [2.6, 1.3] },
  forearms: { surface: 'arm', axial: [0.39, 0.105], azimuth: [1.2, 2.2] },
};

/** 0.5 gives an ellipse; larger values give pointed ends. */
const SPINDLE_TAPER_EXPONENT = 0.7;
const FULL_TURN_RADIANS = 2 * Math.PI;
const OUTSIDE: MuscleSample = { radius: Infinity, fiber: 0 };

export function sampleMuscle(region: MuscleRegion, x: number, y: number, z: number): MuscleSample {
  const { surface, axial, azimuth } = region;
  const limb = surface === 'leg' ? LEG_COORDINATES : ARM_COORDINATES;
  const along = ((surface === 'torso' ? y : limb.getAxial(x, y)) - axial[0]) / axial[1];
  if (Math.abs(along) >= 1) return OUTSIDE;

  const lateral = surface === 'torso' ? x : limb.getLateral(x, y);
  const angle = Math.atan2(lateral, surface === 'arm' ? z - ARM.bindRoot.z : z) - azimuth[0];
  const across = (angle < -Math.PI ? angle + FULL_TURN_RADIANS : angle) / azimuth[1];
  if (Math.abs(across) >= 1) return OUTSIDE;
  if (region.isRound) return { radius: getLength(along, across), fiber: 0 };

  const widthSquared = 1 - along ** 2;
  const fiber = across / widthSquared ** SPINDLE_TAPER_EXPONENT;
  return { radius: Math.sqrt(along ** 2 + fiber ** 2 * widthSquared), fiber };
}
