import { MathUtils, Vector3 } from 'three';

import { applyBreath } from '../figure/bodyShapes.ts';
import type { Meshes } from '../figure/meshes.ts';
import { JOINT_OFFSETS_M, SIDE_SIGNS, SIDES } from '../figure/rig.ts';
import { type Mesh, writeVector } from '../geometry/mesh.ts';
import { type Ramp, sampleRamp } from '../math/scalar.ts';
import { X_AXIS } from '../math/transform.ts';
import type { Frame } from '../motion/frames.ts';
import { createRigidPart, type Part } from './part.ts';
import { createPonytailPart } from './ponytailMesh.ts';
import { applyShoulderFillets } from './shoulderFillet.ts';
import { skinMesh } from './skinning.ts';

const TOE_BEND_Z_M: Ramp = { from: 0.085, to: 0.145 };

/** Rotates the toes upward about the ball of the foot. The normals are left unchanged. */
function bendToes(foot: Mesh, degrees: number): Mesh {
  if (degrees === 0) return foot;
  const pivot = JOINT_OFFSETS_M.ballFromAnkle;
  const positions = foot.positions.slice();
  const position = new Vector3();
  for (let i = 0; i < positions.length; i += 3) {
    position.fromArray(positions, i);
    if (position.z <= TOE_BEND_Z_M.from) continue;
    const angle = -MathUtils.degToRad(degrees) * sampleRamp(TOE_BEND_Z_M, position.z);
    writeVector(position.sub(pivot).applyAxisAngle(X_AXIS, angle).add(pivot), positions, i);
  }
  return { ...foot, positions };
}

/** Returns the figure in world space for one frame. */
export function createFigureParts(meshes: Meshes, frame: Frame, isBarefoot: boolean): Part[] {
  const { bones, pose } = frame;
  const body = skinMesh(applyBreath(meshes.body, pose.torso.breath), bones, 'body');
  const arms = skinMesh(meshes.arms, bones, 'arms');
  applyShoulderFillets(body, arms, bones);

  const head = createRigidPart(meshes.head, bones.head, 'head');
  const parts = [body, arms, head, createPonytailPart(frame.ponytailPoints)];
  const foot = isBarefoot ? meshes.foot : meshes.shoe;
  for (const side of SIDES) {
    const scale = new Vector3(SIDE_SIGNS[side], 1, 1);
    const hand = meshes.hands[pose.arms[side].hand];
    const bentFoot = bendToes(foot, frame.legs[side].toeBendDegrees);
    parts.push(createRigidPart(hand, bones[`${side}Hand`], 'skin', scale), {
      ...createRigidPart(bentFoot, bones[`${side}Foot`], isBarefoot ? 'skin' : 'shoe', scale),
      textureCoordinates: foot.positions,
    });
  }
  return parts;
}
