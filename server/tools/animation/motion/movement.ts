import type { Muscle } from '../materials/muscleRegions.ts';
import type { Prop } from '../props/shapes.ts';
import type { Pose } from './pose.ts';
import type { ResolvedPose } from './poseResolution.ts';

/** One loop, as the catalogue states it. Phases are sorted, start at 0 and lie in [0, 1). */
export interface Timeline {
  seconds: number;
  keyframes: { phase: number; pose: Pose }[];
}

/** Everything that determines the pixels of a clip. */
export interface Movement {
  seconds: number;
  keyframes: { phase: number; pose: ResolvedPose }[];
  /** 0 views the figure from the front, 90 from her right and 180 from behind. */
  cameraYawDegrees: number;
  cameraElevationDegrees: number;
  muscles: Muscle[];
  props: Prop[];
  hasMat: boolean;
  isBarefoot: boolean;
  /** Planted hands and feet glide instead of stepping. */
  canSlide: boolean;
  appearanceIndex: number;
  bodyShapeIndex: number;
}
