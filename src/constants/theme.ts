import type { TextStyle } from 'react-native';

export const LIGHT_COLORS = {
  background: '#F8FAFC',
  surface: '#FFFFFF',
  surfaceVariant: '#EEF2F7',
  surfaceSelected: '#FFFFFF',
  surfaceInverse: '#0F172A',
  onSurfaceInverse: '#F8FAFC',
  outline: '#DBE3F0',
  backdrop: 'rgba(15, 23, 42, 0.5)',
  text: '#0F172A',
  textSecondary: '#586880',
  primary: '#FFB300',
  onPrimary: '#0F172A',
  primaryText: '#925400',
  primaryContainer: '#FFF3D1',
  success: '#38770A',
  successContainer: '#E8F6D9',
  water: '#1769A8',
  waterContainer: '#E0F0FC',
  period: '#C2185B',
  periodContainer: '#FDE4EF',
  periodSoft: '#F2A2C4',
  fertile: '#0A7369',
  fertileContainer: '#D5F5EF',
  fertileSoft: '#7DD6C8',
  luteal: '#6A48D0',
  lutealContainer: '#EDE8FE',
  lutealSoft: '#B8A5FB',
  error: '#C81E1E',
  errorContainer: '#FEECEC',
  protein: '#60A5FA',
  carb: '#A78BFA',
  fat: '#FBBF24',
  /** The backdrop of the exercise clips, which is the same in both modes. */
  figureBackground: '#FBF6EE',
  figureDisc: '#FAEACB',
};

export type Colors = typeof LIGHT_COLORS;

export type ColorName = keyof Colors;

export const DARK_COLORS: Colors = {
  ...LIGHT_COLORS,
  background: '#0B0F14',
  surface: '#131922',
  surfaceVariant: '#1C2533',
  surfaceSelected: '#38475D',
  surfaceInverse: '#2B394D',
  outline: '#243041',
  backdrop: 'rgba(0, 0, 0, 0.65)',
  text: '#F8FAFC',
  textSecondary: '#94A3B8',
  primaryText: '#FFC53D',
  primaryContainer: '#33280A',
  success: '#8BD63F',
  successContainer: '#1B2B0D',
  water: '#5DB4F0',
  waterContainer: '#0F2738',
  period: '#F472B6',
  periodContainer: '#3A1428',
  periodSoft: '#9D4573',
  fertile: '#34D399',
  fertileContainer: '#0C2E28',
  luteal: '#A78BFA',
  lutealContainer: '#241C44',
  error: '#F87171',
  errorContainer: '#3B1515',
};

/** Each tone pairs a container colour with a content colour that has AA contrast on it. */
export const TONES = {
  neutral: { content: 'textSecondary', container: 'surfaceVariant' },
  primary: { content: 'primaryText', container: 'primaryContainer' },
  success: { content: 'success', container: 'successContainer' },
  water: { content: 'water', container: 'waterContainer' },
  period: { content: 'period', container: 'periodContainer' },
  fertile: { content: 'fertile', container: 'fertileContainer' },
  luteal: { content: 'luteal', container: 'lutealContainer' },
  error: { content: 'error', container: 'errorContainer' },
} satisfies Record<string, { content: ColorName; container: ColorName }>;

export type Tone = keyof typeof TONES;

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export type SpacingName = keyof typeof SPACING;

export const RADIUS = { control: 12, card: 16, sheet: 24, full: 999 };

export const MIN_TARGET_SIZE = 44;

/** The largest product of the system's and the app's text scale. */
export const MAX_TEXT_SCALE = 2;

export const FONTS = {
  regular: 'Barlow_400Regular',
  semiBold: 'Barlow_600SemiBold',
  bold: 'Barlow_700Bold',
  condensedSemiBold: 'BarlowCondensed_600SemiBold',
  condensedBold: 'BarlowCondensed_700Bold',
};

export const TYPOGRAPHY = {
  display: { fontFamily: FONTS.bold, fontSize: 36, lineHeight: 40 },
  title: { fontFamily: FONTS.bold, fontSize: 28, lineHeight: 33 },
  heading: { fontFamily: FONTS.bold, fontSize: 21, lineHeight: 26 },
  section: { fontFamily: FONTS.semiBold, fontSize: 17, lineHeight: 22 },
  button: { fontFamily: FONTS.bold, fontSize: 16, lineHeight: 20 },
  body: { fontFamily: FONTS.regular, fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontFamily: FONTS.semiBold, fontSize: 16, lineHeight: 22 },
  bodySmall: { fontFamily: FONTS.regular, fontSize: 14, lineHeight: 20 },
  label: { fontFamily: FONTS.semiBold, fontSize: 14, lineHeight: 18 },
  caption: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18 },
  overline: {
    fontFamily: FONTS.condensedSemiBold,
    fontSize: 13,
    lineHeight: 18,
    letterSpacing: 1,
    textTransform: 'uppercase',
  },
  numeralLarge: { fontFamily: FONTS.condensedBold, fontSize: 38, lineHeight: 44 },
  numeral: { fontFamily: FONTS.condensedBold, fontSize: 26, lineHeight: 30 },
  numeralSmall: { fontFamily: FONTS.condensedBold, fontSize: 20, lineHeight: 24 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TYPOGRAPHY;
