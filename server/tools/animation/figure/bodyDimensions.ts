import { Vector3 } from 'three';

import type { CrossSection } from '../geometry/loft.ts';

/** `axial` is the height above the floor. */
export const TORSO_SECTIONS_MM: CrossSection[] = [
  { axial: 828, halfWidth: 20, front: 15, back: -30 }, // crotch
  { axial: 860, halfWidth: 95, front: 52, back: -75 },
  { axial: 920, halfWidth: 142, front: 74, back: -92 }, // hip joints
  { axial: 980, halfWidth: 146, front: 82, back: -88 },
  { axial: 1040, halfWidth: 129, front: 82, back: -68 },
  { axial: 1110, halfWidth: 107, front: 79, back: -54 }, // waist
  { axial: 1170, halfWidth: 111, front: 84, back: -61 },
  { axial: 1240, halfWidth: 124, front: 91, back: -76 }, // rib cage
  { axial: 1310, halfWidth: 133, front: 85, back: -85 },
  { axial: 1370, halfWidth: 142, front: 63, back: -83 }, // shoulders
  { axial: 1405, halfWidth: 134, front: 43, back: -72 },
  { axial: 1432, halfWidth: 98, front: 31, back: -63 },
  { axial: 1465, halfWidth: 51, front: 30, back: -52 }, // neck base
  { axial: 1520, halfWidth: 39, front: 38, back: -42 },
  { axial: 1585, halfWidth: 41, front: 45, back: -38 }, // inside the head
];

/** `axial` is the distance from the hip joint toward the ankle. */
export const LEG_SECTIONS_MM: CrossSection[] = [
  { axial: -70, halfWidth: 25, front: 25, back: -25 },
  { axial: -35, halfWidth: 58, front: 58, back: -60 },
  { axial: 10, halfWidth: 76, front: 76, back: -78 }, // hip joint
  { axial: 100, halfWidth: 82, front: 86, back: -82 },
  { axial: 200, halfWidth: 74, front: 82, back: -70 }, // mid-thigh
  { axial: 320, halfWidth: 57, front: 63, back: -53 },
  { axial: 395, halfWidth: 47, front: 51, back: -44 },
  { axial: 435, halfWidth: 45, front: 50, back: -42 }, // knee
  { axial: 485, halfWidth: 44, front: 40, back: -49 },
  { axial: 560, halfWidth: 50, front: 38, back: -66 }, // calf
  { axial: 640, halfWidth: 43, front: 34, back: -55 },
  { axial: 750, halfWidth: 29, front: 27, back: -33 },
  { axial: 820, halfWidth: 24, front: 26, back: -27 }, // ankle
  { axial: 870, halfWidth: 25, front: 28, back: -28 },
];

/** `axial` is the distance from the shoulder joint toward the wrist. */
export const ARM_SECTIONS_MM: CrossSection[] = [
  { axial: -36, halfWidth: 6, front: 6, back: -6 },
  { axial: -28, halfWidth: 22, front: 24, back: -24 },
  { axial: -12, halfWidth: 34, front: 37, back: -37 },
  { axial: 12, halfWidth: 41, front: 45, back: -45 },
  { axial: 55, halfWidth: 43, front: 47, back: -46 }, // deltoid
  { axial: 110, halfWidth: 38, front: 42, back: -44 },
  { axial: 170, halfWidth: 34, front: 40, back: -39 }, // biceps
  { axial: 250, halfWidth: 29, front: 30, back: -30 },
  { axial: 285, halfWidth: 29, front: 28, back: -30 }, // elbow
  { axial: 340, halfWidth: 33, front: 33, back: -31 }, // forearm
  { axial: 430, halfWidth: 25, front: 24, back: -23 },
  { axial: 505, halfWidth: 20, front: 18, back: -18 },
  { axial: 535, halfWidth: 17, front: 15, back: -15 }, // wrist
];

export const GLUTE_M = {
  center: new Vector3(0.064, 0.912, -0.05),
  radii: new Vector3(0.078, 0.09, 0.074),
  blendRadius: 0.025,
  midlineSmoothingSquared: 0.0003,
};

export const BREAST_M = {
  center: new Vector3(0.056, 1.283, 0.064),
  radii: new Vector3(0.062, 0.056, 0.056),
  blendRadius: 0.03,
  midlineSmoothingSquared: 0.0007,
};
