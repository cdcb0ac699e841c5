// Cues show work that has no visible joint motion.
import { MathUtils, type Quaternion, Vector3 } from 'three';

import { sweepTube } from '../geometry/primitives.ts';
import { PROP_COLORS } from '../materials/palette.ts';
import { rotateVector, transformPoint, Y_AXIS, Z_AXIS } from '../math/transform.ts';
import type { Skeleton } from '../motion/skeleton.ts';
import type { Part } from './part.ts';

export type Cue = 'breath' | 'squeeze';

const CIRCLE_SEGMENT_COUNT = 40;
const LINE_RADIUS_M = 0.009;
const BREATH_RING_M = { center: new Vector3(0, 0.08, 0.01), exhaled: 0.15, inhaled: 0.25 };
const SQUEEZE_RING_M = { relaxed: 0.12, contracted: 0.06, lift: 0.06 };
const CHEVRON_M = { halfWidth: 0.05, height: 0.035, spacing: 0.055, count: 2 };

/** A circle in the plane perpendicular to `viewDirection`. */
function sampleCircle(center: Vector3, radius: number, viewDirection: Vector3): Vector3[] {
  const spoke = Y_AXIS.clone().projectOnPlane(viewDirection).setLength(radius);
  return Array.from({ length: CIRCLE_SEGMENT_COUNT + 2 }, (_, i) =>
    spoke
      .clone()
      .applyAxisAngle(viewDirection, (i / CIRCLE_SEGMENT_COUNT) * 2 * Math.PI)
      .add(center),
  );
}

/** A ring around the abdomen that widens on the inhale. */
function createBreathLines({ bones, pose }: Skeleton, viewDirection: Vector3): Vector3[][] {
  const radius = MathUtils.lerp(BREATH_RING_M.exhaled, BREATH_RING_M.inhaled, pose.torso.breath);
  return [sampleCircle(transformPoint(bones.lumbar, BREATH_RING_M.center), radius, viewDirection)];
}

/** A ring in the pelvis that tightens and lifts, with chevrons that point toward the head. */
function createSqueezeLines({ bones, pose }: Skeleton, viewDirection: Vector3): Vector3[][] {
  const { squeeze } = pose.torso;
  const up = rotateVector(bones.pelvis.rotation, Y_AXIS).projectOnPlane(viewDirection).normalize();
  const across = up.clone().cross(viewDirection);
  const center = bones.pelvis.position.clone().addScaledVector(up, SQUEEZE_RING_M.lift * squeeze);
  const radius = MathUtils.lerp(SQUEEZE_RING_M.relaxed, SQUEEZE_RING_M.contracted, squeeze);
  const chevrons = Array.from({ length: CHEVRON_M.count }, (_, i) =>
    [-1, 0, 1].map((column) => {
      const rise = CHEVRON_M.spacing * (i + 0.5) + (column === 0 ? CHEVRON_M.height : 0);
      return center
        .clone()
        .addScaledVector(up, radius + rise * squeeze)
        .addScaledVector(across, column * CHEVRON_M.halfWidth * squeeze);
    }),
  );
  return [sampleCircle(center, radius, viewDirection), ...(squeeze > 0 ? chevrons : [])];
}

const CUES = {
  breath: { createLines: createBreathLines, color: PROP_COLORS.blue },
  squeeze: { createLines: createSqueezeLines, color: PROP_COLORS.pink },
};

export function createCueParts(
  cues: Cue[],
  skeleton: Skeleton,
  cameraRotation: Quaternion,
): Part[] {
  const viewDirection = rotateVector(cameraRotation, Z_AXIS);
  return cues.flatMap((cue) =>
    CUES[cue].createLines(skeleton, viewDirection).map((points): Part => ({
      ...sweepTube(points, () => LINE_RADIUS_M),
      material: 'cue',
      color: CUES[cue].color,
    })),
  );
}
