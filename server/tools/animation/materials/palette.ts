import { Color, LinearSRGBColorSpace } from 'three';

/** Colors are mixed as encoded sRGB values; declaring them linear disables three's conversion. */
function createColor(hex: string): Color {
  return new Color().setStyle(hex, LinearSRGBColorSpace);
}

export const PALETTE = {
  white: createColor('#FFFDFA'),
  background: createColor('#FBF6EE'),
  disc: createColor('#FBEBCB'),
  mat: createColor('#DDCFB8'),
  matEdge: createColor('#BFAE94'),
  shadow: createColor('#5A3E1E'),
  accent: createColor('#FFB300'),
  topHem: createColor('#EC9800'),
  charcoal: createColor('#3A3C47'),
  waistband: createColor('#262730'),
  muscle: createColor('#FA7848'),
  muscleCenter: createColor('#FFBA5A'),
  hairStrand: createColor('#AA785F'),
  blush: createColor('#E86860'),
  sclera: createColor('#F8F0EA'),
  iris: createColor('#2E1E1A'),
  eyelash: createColor('#221616'),
  lips: createColor('#B8464A'),
  outsole: createColor('#464650'),
  laces: createColor('#AAA8AA'),
};

export const PROP_COLORS = {
  steel: createColor('#C4C6CD'),
  frame: createColor('#C8C4C0'),
  iron: createColor('#5C687A'),
  pad: createColor('#687282'),
  dark: createColor('#3F4654'),
  teal: createColor('#40BAAC'),
  amber: createColor('#FFB300'),
  wood: createColor('#D9B382'),
  wall: createColor('#EADFCE'),
  violet: createColor('#A78BFA'),
  blue: createColor('#5DB4F0'),
  pink: createColor('#F472B6'),
};

export interface Appearance {
  skin: Color;
  hair: Color;
}

export const APPEARANCES: Appearance[] = [
  { skin: createColor('#E2A67C'), hair: createColor('#34221E') },
  { skin: createColor('#966042'), hair: createColor('#20181A') },
  { skin: createColor('#F4C6A8'), hair: createColor('#704028') },
  { skin: createColor('#C4865C'), hair: createColor('#261C1C') },
  { skin: createColor('#AE734C'), hair: createColor('#2A1C1A') },
];
