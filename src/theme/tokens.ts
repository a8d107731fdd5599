export const colors = {
  background: '#0F111A',
  surface: '#1C1E2D',
  border: 'rgba(255, 255, 255, 0.06)',
  borderStrong: 'rgba(255, 255, 255, 0.16)',
  /** Secondary buttons and chips, on the background or on a surface. */
  control: 'rgba(255, 255, 255, 0.08)',
  track: 'rgba(255, 255, 255, 0.14)',
  backdrop: 'rgba(0, 0, 0, 0.64)',
  backdropLight: 'rgba(0, 0, 0, 0.16)',
  black: '#000000',
  transparent: 'transparent',

  accent: '#6C5DD3',
  accentText: '#A99EFF',
  accentTint: 'rgba(108, 93, 211, 0.2)',
  removed: '#FF6B6B',
  removedTint: 'rgba(255, 107, 107, 0.12)',
  removedRange: 'rgba(255, 107, 107, 0.22)',
  removedStrip: '#84404B',
  success: '#4ECDC4',
  successTint: 'rgba(78, 205, 196, 0.14)',
  warning: '#FFC857',
  warningTint: 'rgba(255, 200, 87, 0.12)',
  /** The brand's #D93F4C, darkened until white text reaches 4.5:1. */
  destructive: '#D43A47',

  text: '#FFFFFF',
  textSecondary: '#D4D5E0',
  textMuted: '#9A9CB0',
} as const;
export type ColorName = keyof typeof colors;

/** A text colour and the fill behind it. */
export const tones = {
  neutral: { color: 'textSecondary', fill: colors.control },
  accent: { color: 'accentText', fill: colors.accentTint },
  success: { color: 'success', fill: colors.successTint },
  warning: { color: 'warning', fill: colors.warningTint },
  error: { color: 'removed', fill: colors.removedTint },
} as const satisfies Record<string, { color: ColorName; fill: string }>;
export type Tone = keyof typeof tones;

export const spacing = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  xxl: 24,
} as const;

export const radii = {
  badge: 8,
  thumbnail: 12,
  card: 16,
  sheet: 24,
  pill: 999,
} as const;

export const sizes = {
  touchTarget: 44,
  button: 54,
  header: 56,
  /** Content is centred at this width on tablets. */
  maxContentWidth: 720,
  maxSheetWidth: 560,
} as const;

export const opacities = { pressed: 0.7, disabled: 0.38 } as const;

export const TRANSITION_MS = 220;

export const fontFamilies = {
  regular: 'Inter-Regular',
  semibold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
} as const;
export type FontWeight = keyof typeof fontFamilies;

/** Large styles scale less with the system's text size, as they do on iOS. */
export const textVariants = {
  micro: { fontSize: 11, lineHeight: 15, weight: 'regular', maxScale: 1.6 },
  caption: { fontSize: 13, lineHeight: 18, weight: 'regular', maxScale: 2 },
  body: { fontSize: 15, lineHeight: 21, weight: 'regular', maxScale: 2 },
  headline: { fontSize: 17, lineHeight: 22, weight: 'semibold', maxScale: 1.6 },
  title: { fontSize: 22, lineHeight: 28, weight: 'bold', maxScale: 1.4 },
  brand: { fontSize: 26, lineHeight: 32, weight: 'bold', maxScale: 1.3 },
  display: { fontSize: 44, lineHeight: 52, weight: 'bold', maxScale: 1.2 },
} as const;
export type TextVariant = keyof typeof textVariants;
