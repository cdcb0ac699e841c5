// Materials are functions of the bind-pose position, so they follow the surface without UV maps.
import type { Color, Vector3 } from 'three';

import { getHeightAboveHairline } from '../figure/headField.ts';
import type { Part } from '../scene/part.ts';
import { getClothingColor, getShoeColor } from './clothing.ts';
import { paintFace } from './face.ts';
import { paintPonytail, paintScalp } from './hair.ts';
import { paintMuscles } from './muscleHighlight.ts';
import type { MuscleRegion } from './muscleRegions.ts';
import type { Appearance } from './palette.ts';

export interface MaterialSettings {
  appearance: Appearance;
  bodyRegions: MuscleRegion[];
  armRegions: MuscleRegion[];
  effort: number;
}

/** Writes the unlit color to `color`. Every material is symmetric in x. */
export function paintMaterial(
  color: Color,
  part: Part,
  textureCoordinates: Vector3,
  settings: MaterialSettings,
): void {
  const { appearance, effort } = settings;
  const x = Math.abs(textureCoordinates.x);
  const { y, z } = textureCoordinates;
  switch (part.material) {
    case 'body':
      color.copy(getClothingColor(x, y, z) ?? appearance.skin);
      paintMuscles(color, x, y, z, settings.bodyRegions, effort);
      break;
    case 'arms':
      color.copy(appearance.skin);
      paintMuscles(color, x, y, z, settings.armRegions, effort);
      break;
    case 'head':
      if (getHeightAboveHairline(x, y, z) > 0) paintScalp(color, x, y, z, appearance.hair);
      else paintFace(color, x, y, z, appearance);
      break;
    case 'ponytail':
      paintPonytail(color, x, y, appearance.hair);
      break;
    case 'shoe':
      color.copy(getShoeColor(x, y, z));
      break;
    case 'skin':
    case 'prop':
    case 'cue':
      color.copy(part.color ?? appearance.skin);
      break;
  }
}
