import type { ColorName } from '../brand/palettes';

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const radii = { control: 10, card: 14, sheet: 20, pill: 999 } as const;

export const MIN_TOUCH_SIZE = 48;
export const MAX_CONTENT_WIDTH = 640;

/** Each weight is its own family, because Android ignores `fontWeight` on a loaded font. */
export const fontFamilies = {
  regular: 'DMSans_400Regular',
  medium: 'DMSans_500Medium',
  bold: 'DMSans_700Bold',
} as const;

export const typography = {
  display: { fontFamily: fontFamilies.bold, fontSize: 32, lineHeight: 38, letterSpacing: -0.5 },
  title: { fontFamily: fontFamilies.bold, fontSize: 20, lineHeight: 26 },
  heading: { fontFamily: fontFamilies.bold, fontSize: 18, lineHeight: 24 },
  large: { fontFamily: fontFamilies.regular, fontSize: 18, lineHeight: 24 },
  strong: { fontFamily: fontFamilies.bold, fontSize: 16, lineHeight: 22 },
  medium: { fontFamily: fontFamilies.medium, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fontFamilies.regular, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: fontFamilies.medium, fontSize: 14, lineHeight: 19 },
  caption: { fontFamily: fontFamilies.regular, fontSize: 14, lineHeight: 19 },
} as const;

/** Foreground and background pairs that have a contrast of at least 4.5:1. */
export const TONES = {
  primary: { foreground: 'primary', background: 'primaryTint' },
  neutral: { foreground: 'textSecondary', background: 'neutralTint' },
  done: { foreground: 'done', background: 'doneTint' },
  due: { foreground: 'due', background: 'dueTint' },
  missed: { foreground: 'missed', background: 'missedTint' },
} as const satisfies Record<string, { foreground: ColorName; background: ColorName }>;

export type Tone = keyof typeof TONES;
