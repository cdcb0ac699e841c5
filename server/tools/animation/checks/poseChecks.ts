// Each check returns a message, or undefined when the skeleton passes.
import { round } from 'es-toolkit';
import { Box3, MathUtils, Vector3 } from 'three';

import { type BoneName, type Side, SIDES } from '../figure/rig.ts';
import { rotateVector, Y_AXIS, Z_AXIS } from '../math/transform.ts';
import { getBodyClearance } from '../motion/clearance.ts';
import type { GroundedSkeleton } from '../motion/grounding.ts';
import { getLandmark, SINGLE_LANDMARKS } from '../motion/landmarks.ts';
import { getFootClearance, isPlanted } from '../motion/legSolver.ts';
import type { Skeleton } from '../motion/skeleton.ts';

const LIMITS_M = {
  penetration: 0.02,
  reach: 0.03,
  touch: 0.06,
  horizontalShift: 0.12,
  balance: 0.05,
  slide: 0.05,
};
const LIMITS_DEGREES = {
  knee: 168,
  elbow: 165,
  hyperextension: -6,
  plantarFlexion: -90,
  dorsiflexion: 55,
};
const TORSO_LIMITS_DEGREES = { curl: 100, twist: 90, side: 60, nod: 85, look: 90, tilt: 50 };
/** A landmark below this height bears weight; the limbs and torso are about this thick. */
const MAX_SUPPORT_Y_M = 0.16;
const MAX_CONTACT_Y_M = 0.012;
const SUPPORT_MARGIN_M = 0.05;

/** Body mass lumped at the joints; the fractions sum to 1. */
const MASS_FRACTIONS: [BoneName, number][] = [
  ['pelvis', 0.26],
  ['lumbar', 0.1],
  ['chest', 0.15],
  ['neck', 0.09],
  ['head', 0.07],
  ['leftShank', 0.095],
  ['rightShank', 0.095],
  ['leftFoot', 0.03],
  ['rightFoot', 0.03],
  ['leftForearm', 0.04],
  ['rightForearm', 0.04],
];

function formatVector(vector: Vector3): string {
  const components = vector.toArray().map((value) => round(value, 2));
  return `[${components.join(', ')}]`;
}

export function checkFloor(skeleton: Skeleton): string | undefined {
  const clearances = SIDES.flatMap((side): [string, number][] => [
    [`${side} foot`, getFootClearance(skeleton.legs[side].end)],
    [`${side} wrist`, skeleton.arms[side].end.position.y],
    [`${side} elbow`, skeleton.arms[side].lower.position.y],
  ]);
  clearances.push(['body', getBodyClearance(skeleton)]);
  // The negated comparison also catches NaN, which indicates a degenerate pose.
  const failure = clearances.find(([, clearance]) => !(clearance > -LIMITS_M.penetration));
  if (!failure) return undefined;
  const [name, clearance] = failure;
  return `${name} is ${(-clearance).toFixed(2)} m below the floor`;
}

export function checkReach({ pose, legs, arms, reachShift }: GroundedSkeleton): string | undefined {
  for (const side of SIDES) {
    for (const [name, limb, solution] of [
      ['Leg', pose.legs[side], legs[side]],
      ['Arm', pose.arms[side], arms[side]],
    ] as const) {
      const isTouching = limb.placement === 'touch' && !limb.joints;
      const error = solution.target.distanceTo(solution.endPosition);
      if ((isPlanted(limb) && error > LIMITS_M.reach) || (isTouching && error > LIMITS_M.touch)) {
        return `${side}${name} is ${error.toFixed(2)} m short of its target; its root joint is at ${formatVector(solution.upper.position)}`;
      }
    }
  }
  if (Math.hypot(reachShift.x, reachShift.z) <= LIMITS_M.horizontalShift) return undefined;
  return `an unreachable target drags the body by ${formatVector(reachShift)}`;
}

interface JointAngle {
  name: string;
  degrees: number;
  min: number;
  max: number;
}

function listLimbAngles({ legs, arms }: Skeleton, side: Side): JointAngle[] {
  const { knee, elbow, hyperextension, plantarFlexion, dorsiflexion } = LIMITS_DEGREES;
  const leg = legs[side];
  const ankleRadians = rotateVector(leg.end.rotation, Z_AXIS).angleTo(
    rotateVector(leg.lower.rotation, Y_AXIS),
  );
  const ankleDegrees = 90 - MathUtils.radToDeg(ankleRadians);
  return [
    { name: `${side} knee bend`, degrees: leg.bendDegrees, min: hyperextension, max: knee },
    {
      name: `${side} elbow bend`,
      degrees: arms[side].bendDegrees,
      min: hyperextension,
      max: elbow,
    },
    {
      name: `${side} ankle dorsiflexion`,
      degrees: ankleDegrees,
      min: plantarFlexion,
      max: dorsiflexion,
    },
  ];
}

function listTorsoAngles({ pose }: Skeleton): JointAngle[] {
  return Object.entries(TORSO_LIMITS_DEGREES).map(([name, limit]) => ({
    name,
    degrees: pose.torso[name as keyof typeof TORSO_LIMITS_DEGREES],
    min: -limit,
    max: limit,
  }));
}

export function checkJoints(skeleton: Skeleton): string | undefined {
  const angles = [
    ...SIDES.flatMap((side) => listLimbAngles(skeleton, side)),
    ...listTorsoAngles(skeleton),
  ];
  const failure = angles.find(({ degrees, min, max }) => degrees < min || degrees > max);
  if (!failure) return undefined;
  const { name, degrees, min, max } = failure;
  return `${name} is ${Math.round(degrees)}°, outside ${min}° to ${max}°`;
}

export function checkBalance({ bones }: Skeleton): string | undefined {
  const supportPoints = SINGLE_LANDMARKS.map(
    (landmark) => getLandmark(bones, landmark).position,
  ).filter(({ y }) => y < MAX_SUPPORT_Y_M);
  if (supportPoints.length === 0) {
    return 'nothing touches the floor; lower the body or set isDynamic';
  }
  const support = new Box3().setFromPoints(supportPoints).expandByScalar(SUPPORT_MARGIN_M);
  const centerOfMass = MASS_FRACTIONS.reduce(
    (sum, [bone, fraction]) => sum.addScaledVector(bones[bone].position, fraction),
    new Vector3(),
  );
  const correction = support.clampPoint(centerOfMass, new Vector3()).sub(centerOfMass).setY(0);
  return correction.length() > LIMITS_M.balance
    ? `off balance; move the body by at least ${formatVector(correction)}`
    : undefined;
}

/** A foot slides when its heel and its ball both move while it stays on the floor. */
export function checkSlide(previous: Skeleton, current: Skeleton): string | undefined {
  for (const side of SIDES) {
    if (
      [previous, current].some(({ legs }) => getFootClearance(legs[side].end) > MAX_CONTACT_Y_M)
    ) {
      continue;
    }
    const distances = (['Foot', 'Heel'] as const).map((point) =>
      getLandmark(current.bones, `${side}${point}`)
        .position.sub(getLandmark(previous.bones, `${side}${point}`).position)
        .setY(0)
        .length(),
    );
    const distance = Math.min(...distances);
    if (distance > LIMITS_M.slide) {
      return `${side} foot slides ${distance.toFixed(2)} m; plant it with "at", lift it or set canSlide`;
    }
  }
  return undefined;
}
