import { ARM, type Bones, LEG, mirrorForSide, SIDES } from '../figure/rig.ts';
import { resolvePose } from '../motion/poseResolution.ts';
import { buildSkeleton } from '../motion/skeleton.ts';

function createBindBones(): Bones {
  const pose = resolvePose({
    legs: { abduct: LEG.bindAbductionDegrees },
    arms: { abduct: ARM.bindAbductionDegrees, bend: 0 },
  });
  const { bones } = buildSkeleton(pose, LEG.bindRoot.clone().setX(0));

  // The meshes are modeled around ARM.bindRoot, so undo the solver's shoulder depression.
  for (const side of SIDES) {
    const offset = mirrorForSide(ARM.bindRoot, side).sub(bones[`${side}UpperArm`].position);
    for (const name of [`${side}Clavicle`, `${side}UpperArm`, `${side}Forearm`] as const) {
      bones[name] = { ...bones[name], position: bones[name].position.clone().add(offset) };
    }
  }
  return bones;
}

/** The skeleton in which the body and arm fields are defined. */
export const BIND_BONES = createBindBones();
