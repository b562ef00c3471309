const LIGHT_PALETTE = {
  background: '#F3F5F9',
  surface: '#FFFFFF',
  raised: '#FFFFFF',
  muted: '#EAEEF5',
  border: '#E2E7F0',
  text: '#0E1526',
  secondary: '#5A6478',
  primary: '#1B5BF5',
  primaryFill: '#1B5BF5',
  primaryDeep: '#12329E',
  primarySoft: '#B7CCFF',
  primaryTint: '#E6EEFF',
  success: '#05744F',
  successFill: '#10B37F',
  successTint: '#DFF6EC',
  warning: '#9A5205',
  warningFill: '#F2A21B',
  warningTint: '#FDF1DA',
  danger: '#C4281C',
  dangerFill: '#D92D20',
  dangerTint: '#FDE9E7',
  accent: '#6234D1',
  accentTint: '#EEE8FF',
  /** Text and icons on a fill colour or on `overlay`. */
  onFill: '#FFFFFF',
  /** Toasts, hints and the undo bar. */
  overlay: '#0E1526',
  overlaySecondary: '#C5CDDC',
  overlayAction: '#9DBBFF',
  scrim: '#090D1680',
} as const;

export type ColorName = keyof typeof LIGHT_PALETTE;
export type Palette = Record<ColorName, string>;
export type ColorScheme = 'light' | 'dark';

const DARK_PALETTE: Palette = {
  ...LIGHT_PALETTE,
  background: '#090D16',
  surface: '#141A28',
  raised: '#36425E',
  muted: '#1F2739',
  border: '#252E42',
  text: '#F1F4FA',
  secondary: '#9BA6BB',
  primary: '#7BA3FF',
  primaryFill: '#2F68F6',
  primarySoft: '#24428C',
  primaryTint: '#17264B',
  success: '#4FD8A7',
  successTint: '#0E2E27',
  warning: '#F6BD5B',
  warningTint: '#33270F',
  danger: '#FF8A7E',
  dangerTint: '#391A1A',
  accent: '#BBA2FF',
  accentTint: '#272050',
  overlay: '#2A3550',
  scrim: '#000000A6',
};

export const PALETTES: Record<ColorScheme, Palette> = {light: LIGHT_PALETTE, dark: DARK_PALETTE};

/** Foreground and background pairs with a contrast of at least 4.5:1. */
export const TONES = {
  neutral: {foreground: 'secondary', background: 'muted'},
  primary: {foreground: 'primary', background: 'primaryTint'},
  success: {foreground: 'success', background: 'successTint'},
  warning: {foreground: 'warning', background: 'warningTint'},
  danger: {foreground: 'danger', background: 'dangerTint'},
  accent: {foreground: 'accent', background: 'accentTint'},
} as const;

export type Tone = keyof typeof TONES;

export const MONOGRAM_COLORS = [
  '#0B7F62',
  '#5B3DE0',
  '#1B5BF5',
  '#C92A63',
  '#C2500C',
  '#0B7285',
  '#33415E',
] as const;

export const FONT_FAMILIES = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semibold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
} as const;

export const TEXT_VARIANTS = {
  title: {fontSize: 28, lineHeight: 34, letterSpacing: -0.6, fontFamily: FONT_FAMILIES.bold},
  heading: {fontSize: 22, lineHeight: 27, letterSpacing: -0.4, fontFamily: FONT_FAMILIES.bold},
  subheading: {
    fontSize: 17,
    lineHeight: 22,
    letterSpacing: -0.2,
    fontFamily: FONT_FAMILIES.semibold,
  },
  body: {fontSize: 15, lineHeight: 21, letterSpacing: -0.1, fontFamily: FONT_FAMILIES.regular},
  caption: {fontSize: 13, lineHeight: 18, letterSpacing: 0, fontFamily: FONT_FAMILIES.regular},
  label: {fontSize: 12, lineHeight: 16, letterSpacing: 0, fontFamily: FONT_FAMILIES.regular},
} as const;

/** Kept free between a focused field and the keyboard, for its error and its button or footer. */
export const KEYBOARD_CLEARANCE = 120;

export const MAX_FONT_SCALE = 1.6;

export const ELEVATIONS = {
  low: {boxShadow: '0 1px 3px rgba(14, 21, 38, 0.12)'},
  high: {boxShadow: '0 10px 28px rgba(14, 21, 38, 0.18)'},
} as const;

export const SPRING = {damping: 24, stiffness: 240, mass: 1} as const;
