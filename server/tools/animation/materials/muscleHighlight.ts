import { type Color, MathUtils } from 'three';

import { type Ramp, sampleRamp } from '../math/scalar.ts';
import { getWaistY } from './clothing.ts';
import { type MuscleRegion, sampleMuscle } from './muscleRegions.ts';
import { PALETTE } from './palette.ts';

// Ramps over MuscleSample.radius.
const OUTLINE_FALLOFF: Ramp = { from: 1, to: 0.9 };
const CENTER_FALLOFF: Ramp = { from: 0.95, to: 0 };

// Two lines at this absolute MuscleSample.fiber divide the muscle into three bundles.
const DIVIDER_FIBER = 0.34;
const DIVIDER_FALLOFF: Ramp = { from: 0.075, to: 0.02 };
const DIVIDER_TRANSPARENCY = 0.75;

// The dark leggings need a higher opacity than the skin and the top.
const LOWER_BODY_OPACITY = { atRest: 0.8, atFullEffort: 0.97 };
const UPPER_BODY_OPACITY = { atRest: 0.5, atFullEffort: 0.8 };
const CENTER_OPACITY = { atRest: 0.1, atFullEffort: 0.55 };

export function paintMuscles(
  color: Color,
  x: number,
  y: number,
  z: number,
  regions: MuscleRegion[],
  effort: number,
): void {
  for (const region of regions) {
    const { radius, fiber } = sampleMuscle(region, x, y, z);
    if (radius >= 1) continue;
    const divider = sampleRamp(DIVIDER_FALLOFF, Math.abs(Math.abs(fiber) - DIVIDER_FIBER));
    const coverage = sampleRamp(OUTLINE_FALLOFF, radius) * (1 - DIVIDER_TRANSPARENCY * divider);
    const { atRest, atFullEffort } = y < getWaistY(z) ? LOWER_BODY_OPACITY : UPPER_BODY_OPACITY;
    color.lerp(PALETTE.muscle, coverage * MathUtils.lerp(atRest, atFullEffort, effort));

    const centerOpacity = MathUtils.lerp(
      CENTER_OPACITY.atRest,
      CENTER_OPACITY.atFullEffort,
      effort,
    );
    color.lerp(PALETTE.muscleCenter, coverage * sampleRamp(CENTER_FALLOFF, radius) * centerOpacity);
  }
}
