const darkColors = {
  background: '#0E1114',
  surface: '#1A1F24',
  surfaceRaised: '#262D35',
  border: '#2A3138',
  text: '#EEF1F4',
  textSecondary: '#9AA5AF',
  accent: '#5AA7F2',
  onAccent: '#06182B',
  danger: '#F2766E',
  success: '#5BC48A',
  warning: '#F2B24C',
  accentTint: '#1F3346',
  dangerTint: '#38272A',
  successTint: '#1D332B',
  warningTint: '#372F22',
  blockedFill: '#333B44',
  blockedStripe: '#48525C',
  shadow: '#00000066',
};

export type Colors = typeof darkColors;
export type ColorName = keyof Colors;

const lightColors: Colors = {
  background: '#F3F5F8',
  surface: '#FFFFFF',
  surfaceRaised: '#E8ECF1',
  border: '#DFE4EA',
  text: '#141A20',
  textSecondary: '#5A6672',
  accent: '#1B66B5',
  onAccent: '#FFFFFF',
  danger: '#C0362C',
  success: '#1B7545',
  warning: '#8A5A00',
  accentTint: '#DFEAF6',
  dangerTint: '#FAE9E7',
  successTint: '#E0EEE6',
  warningTint: '#F4EAD6',
  blockedFill: '#DDE2E8',
  blockedStripe: '#C2CAD3',
  shadow: '#141A201F',
};

/** The signed-out screens stay on brand blue whatever the system's colour scheme. */
const brandColors: Colors = {
  ...darkColors,
  background: '#0C2C52',
  surface: '#203D60',
  surfaceRaised: '#28486E',
  border: '#3C5876',
  text: '#FFFFFF',
  textSecondary: '#C3D6EA',
  accent: '#7DB8F5',
  danger: '#FFB3AD',
  warningTint: '#28486E',
};

export const palettes = { dark: darkColors, light: lightColors, brand: brandColors };
export type PaletteName = keyof typeof palettes;

/** Foreground and tinted background of badges, icon discs and banners. */
export const tones = {
  accent: { foreground: 'accent', background: 'accentTint' },
  danger: { foreground: 'danger', background: 'dangerTint' },
  success: { foreground: 'success', background: 'successTint' },
  warning: { foreground: 'warning', background: 'warningTint' },
  neutral: { foreground: 'textSecondary', background: 'surfaceRaised' },
} satisfies Record<string, { foreground: ColorName; background: ColorName }>;
export type Tone = keyof typeof tones;

/** Indexed by a membership's `colorIndex`. */
export const memberColors = [
  '#7DB8F5',
  '#F2B866',
  '#7FD1A3',
  '#B9A5F2',
  '#F29A9A',
  '#6FD0D6',
  '#E6A3D4',
  '#C9D36F',
] as const;

/** Colours that are the same in every palette. */
export const fixedColors = {
  nonMember: '#C2A083',
  onMember: '#10161C',
  brandSky: '#17559A',
  white: '#FFFFFF',
  black: '#000000',
  /** Behind white text and icons on a photo. */
  scrim: '#10161CB3',
};

export const fonts = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;
export type FontWeight = keyof typeof fonts;

// Each weight is its own family: Android ignores `fontWeight` for fonts loaded at run time.
export const typography = {
  wordmark: { fontFamily: fonts.bold, fontSize: 38, lineHeight: 46, letterSpacing: -1 },
  title: { fontFamily: fonts.bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.5 },
  heading: { fontFamily: fonts.bold, fontSize: 20, lineHeight: 26, letterSpacing: -0.2 },
  header: { fontFamily: fonts.semibold, fontSize: 17, lineHeight: 22 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 22 },
  callout: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  label: { fontFamily: fonts.semibold, fontSize: 12, lineHeight: 16 },
};
export type TextVariant = keyof typeof typography;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export const radii = { badge: 8, button: 12, card: 16, sheet: 24, pill: 999 };
export const MIN_TOUCH_SIZE = 44;
/** Windows narrower than this get the compact layouts. */
export const REGULAR_WINDOW_WIDTH = 390;
export const MAX_FONT_SCALE = 2;
