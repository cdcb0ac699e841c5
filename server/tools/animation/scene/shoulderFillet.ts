// The body and arms are separate meshes. To hide their intersection, vertices near the shoulder
// are offset onto the smooth union of the posed arm and torso fields.
import { Vector3 } from 'three';

import { sampleArmLoft, sampleTorsoLoft } from '../figure/bodyFields.ts';
import { type Bones, SIDES } from '../figure/rig.ts';
import { type DistanceField, estimateGradient } from '../geometry/distanceFields.ts';
import { type Mesh, writeVector } from '../geometry/mesh.ts';
import { type Ramp, sampleRamp } from '../math/scalar.ts';
import type { Transform } from '../math/transform.ts';
import { BIND_BONES } from './bindPose.ts';

const MAX_BLEND_RADIUS_M = 0.04;
const JOINT_DISTANCE_M: Ramp = { from: 0.115, to: 0.05 };
const GRADIENT_STEP_M = 0.008;

/** `field` is the other surface, in the local frame of `joint`. */
function blendIntoField(mesh: Mesh, joint: Transform, field: DistanceField): void {
  const inverseRotation = joint.rotation.clone().invert();
  const position = new Vector3();
  const localPosition = new Vector3();
  const normal = new Vector3();

  for (let i = 0; i < mesh.positions.length; i += 3) {
    position.fromArray(mesh.positions, i);
    const jointDistance = position.distanceTo(joint.position);
    if (jointDistance >= JOINT_DISTANCE_M.from) continue;

    const blendRadius = MAX_BLEND_RADIUS_M * sampleRamp(JOINT_DISTANCE_M, jointDistance);
    localPosition.subVectors(position, joint.position).applyQuaternion(inverseRotation);
    const surfaceDistance = Math.abs(field(localPosition.x, localPosition.y, localPosition.z));
    if (surfaceDistance >= blendRadius) continue;

    // The normal and the offset are those of blendUnion's quadratic smooth minimum.
    const overlap = 1 - surfaceDistance / blendRadius;
    const fieldNormal = estimateGradient(field, localPosition, GRADIENT_STEP_M)
      .normalize()
      .applyQuaternion(joint.rotation);
    normal.fromArray(mesh.normals, i).lerp(fieldNormal, overlap / 2);
    position.addScaledVector(normal, (overlap * overlap * blendRadius) / 4);
    writeVector(position, mesh.positions, i);
    writeVector(normal, mesh.normals, i);
  }
}

/** Modifies the skinned `body` and `arms` in place. */
export function applyShoulderFillets(body: Mesh, arms: Mesh, bones: Bones): void {
  for (const side of SIDES) {
    const bindShoulder = BIND_BONES[`${side}Clavicle`].position;
    blendIntoField(body, bones[`${side}UpperArm`], (x, y, z) => sampleArmLoft(x, -y, z));
    blendIntoField(arms, bones[`${side}Clavicle`], (x, y, z) =>
      sampleTorsoLoft(x + bindShoulder.x, y + bindShoulder.y, z + bindShoulder.z),
    );
  }
}
