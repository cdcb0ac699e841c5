import { Quaternion, Vector3 } from 'three';

import { appendQuad, createMesh } from '../geometry/mesh.ts';
import {
  getRoundedBox,
  sweepTube,
  UNIT_CYLINDER,
  UNIT_HEXAGONAL_PRISM,
  UNIT_SPHERE,
} from '../geometry/primitives.ts';
import { PROP_COLORS } from '../materials/palette.ts';
import {
  composeRotations,
  createRotation,
  rotateVector,
  transformPoint,
  X_AXIS,
  Y_AXIS,
} from '../math/transform.ts';
import type { Frame } from '../motion/frames.ts';
import { getLandmark } from '../motion/landmarks.ts';
import type { Skeleton } from '../motion/skeleton.ts';
import type { Point, Prop, Shape } from '../props/shapes.ts';
import { createRigidPart, type Part } from './part.ts';

type ShapeOf<Kind> = Extract<Shape, { kind: Kind }>;

const CURVE_SEGMENT_COUNT = 36;
const LOOP_HALF_WIDTH_M = 0.022;
const ROPE_WAVE_COUNT = 2;
/** An exponent below 1 widens the middle of a rope's bulge, as rotation does. */
const ROPE_BULGE_EXPONENT = 0.8;
const ROPE_FLARE = 0.25;

function resolvePoint(point: Point, skeleton: Skeleton, keyframes: Skeleton[]): Vector3 {
  if (Array.isArray(point)) return new Vector3(...point);
  if (typeof point === 'string') return getLandmark(skeleton.bones, point).position;

  const source = point.keyframe === undefined ? skeleton : keyframes[point.keyframe];
  if (!source) {
    throw new Error(`Prop point refers to keyframe ${point.keyframe} of ${keyframes.length}`);
  }
  const { on, local, toward, distance = 0, offset, travel } = point;
  const position =
    local && typeof on === 'string'
      ? transformPoint(getLandmark(source.bones, on), new Vector3(...local))
      : resolvePoint(on, source, keyframes);
  if (toward) {
    position.add(resolvePoint(toward, source, keyframes).sub(position).setLength(distance));
  }
  if (offset) position.add(new Vector3(...offset));
  if (travel) position.addScaledVector(new Vector3(...travel), source.pose.torso.effort);
  return position.set(point.x ?? position.x, point.y ?? position.y, point.z ?? position.z);
}

function createCurvePart(radius: number, getPoint: (fraction: number) => Vector3): Part {
  const points = Array.from({ length: CURVE_SEGMENT_COUNT + 1 }, (_, i) =>
    getPoint(i / CURVE_SEGMENT_COUNT),
  );
  return { ...sweepTube(points, () => radius), material: 'prop' };
}

function createTubePart(
  { radius, isHexagonal }: ShapeOf<'tube'>,
  from: Vector3,
  to: Vector3,
): Part {
  const axis = to.clone().sub(from);
  const scale = new Vector3(radius, axis.length(), radius);
  const rotation = new Quaternion().setFromUnitVectors(Y_AXIS, axis.normalize());
  const mesh = isHexagonal ? UNIT_HEXAGONAL_PRISM : UNIT_CYLINDER;
  return createRigidPart(mesh, { position: from.lerp(to, 0.5), rotation }, 'prop', scale);
}

function createRingPart(shape: ShapeOf<'ring'>, from: Vector3, to: Vector3): Part {
  const center = from.clone().lerp(to, 0.5);
  const firstAxis = to.sub(center);
  const secondAxis = new Vector3(...shape.across).projectOnPlane(firstAxis).setLength(shape.radius);
  return createCurvePart(shape.thickness, (fraction) =>
    center
      .clone()
      .addScaledVector(firstAxis, Math.cos(fraction * 2 * Math.PI))
      .addScaledVector(secondAxis, Math.sin(fraction * 2 * Math.PI)),
  );
}

function createRopePart(shape: ShapeOf<'rope'>, from: Vector3, to: Vector3, phase: number): Part {
  const { turns = 0, wave = 0 } = shape;
  const bulge = new Vector3(...(shape.bulge ?? [0, 0, 0])).applyAxisAngle(
    X_AXIS,
    turns * phase * 2 * Math.PI,
  );
  return createCurvePart(shape.radius, (fraction) => {
    const envelope = Math.abs(Math.sin(fraction * Math.PI));
    const flare = turns === 0 ? 0 : ROPE_FLARE * Math.sin(fraction * 2 * Math.PI);
    const point = from
      .clone()
      .lerp(to, fraction - flare)
      .addScaledVector(bulge, envelope ** ROPE_BULGE_EXPONENT);
    point.y += wave * envelope * Math.sin((fraction * ROPE_WAVE_COUNT - phase) * 2 * Math.PI);
    return point.setY(Math.max(point.y, shape.radius));
  });
}

/** Each half of the loop follows one limb; the two quads that join them span the gap. */
function createLoopPart(shape: ShapeOf<'loop'>, { bones }: Skeleton): Part {
  const limbs = [getLandmark(bones, shape.from), getLandmark(bones, shape.to)] as const;
  const span = limbs[0].position.clone().sub(limbs[1].position);
  const positions: number[] = [];
  const normals: number[] = [];
  const indices: number[] = [];
  for (let i = 0; i <= CURVE_SEGMENT_COUNT; i++) {
    // The half-segment offset keeps vertices off the boundary between the halves.
    const angle = ((i + 0.5) / CURVE_SEGMENT_COUNT) * 2 * Math.PI;
    const limb = limbs[Math.cos(angle) > 0 ? 0 : 1];
    const axis = rotateVector(limb.rotation, Y_AXIS);
    const normal = span.clone().projectOnPlane(axis).normalize().applyAxisAngle(axis, angle);
    for (const edge of [LOOP_HALF_WIDTH_M, -LOOP_HALF_WIDTH_M]) {
      positions.push(
        ...limb.position.clone().addScaledVector(normal, shape.radius).addScaledVector(axis, edge),
      );
      normals.push(...normal);
    }
    if (i > 0) appendQuad(indices, [2 * i, 2 * i + 1, 2 * i - 1, 2 * i - 2]);
  }
  const mesh = createMesh(positions, normals, indices);
  return { ...mesh, material: 'prop', textureCoordinates: mesh.positions };
}

function createShapePart(shape: Shape, frame: Frame, keyframes: Skeleton[]): Part {
  if (shape.kind === 'loop') return createLoopPart(shape, frame);
  if (shape.kind === 'ball') {
    const transform = {
      position: resolvePoint(shape.at, frame, keyframes),
      rotation: new Quaternion(),
    };
    return createRigidPart(UNIT_SPHERE, transform, 'prop', new Vector3().setScalar(shape.radius));
  }
  if (shape.kind === 'box') {
    const { bones } = shape.keyframe === undefined ? frame : keyframes[shape.keyframe]!;
    const rotation = composeRotations(
      shape.frame ? getLandmark(bones, shape.frame).rotation : new Quaternion(),
      createRotation(X_AXIS, shape.pitch ?? 0),
    );
    const position = resolvePoint(shape.at, frame, keyframes);
    return createRigidPart(getRoundedBox(shape.size), { position, rotation }, 'prop');
  }
  const from = resolvePoint(shape.from, frame, keyframes);
  const to = resolvePoint(shape.to, frame, keyframes);
  if (shape.kind === 'tube') return createTubePart(shape, from, to);
  if (shape.kind === 'ring') return createRingPart(shape, from, to);
  return createRopePart(shape, from, to, frame.phase);
}

export function createPropParts(props: Prop[], frame: Frame, keyframes: Skeleton[]): Part[] {
  return props
    .flatMap(({ shapes }) => shapes)
    .map((shape) => ({
      ...createShapePart(shape, frame, keyframes),
      color: PROP_COLORS[shape.color],
    }));
}

export function dependsOnPhase(props: Prop[]): boolean {
  return props.some(({ shapes }) =>
    shapes.some((shape) => shape.kind === 'rope' && (shape.turns || shape.wave)),
  );
}
