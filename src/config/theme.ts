import type { TextStyle } from 'react-native';

export const colors = {
  background: '#111113',
  card: '#1C1C1E',
  raised: '#2C2C2E',
  divider: '#2A2A2D',
  outline: '#48484C',
  fieldBorder: '#7C7C82',
  scrim: 'rgba(0, 0, 0, 0.4)',
  text: '#FFFFFF',
  secondaryText: '#A3A9B5',
  brand: '#1B4F72',
  accentFill: '#1B6CA8',
  accent: '#74BDF0',
  accentTint: '#172E40',
  warning: '#F4B942',
  warningTint: '#3A2F17',
  danger: '#FF7A72',
  dangerTint: '#40211F',
  success: '#4CD97B',
  successTint: '#173323',
} as const;

/** A foreground colour with the tint that stands behind it. */
export const tones = {
  neutral: { foreground: colors.text, background: colors.raised },
  muted: { foreground: colors.secondaryText, background: colors.raised },
  accent: { foreground: colors.accent, background: colors.accentTint },
  warning: { foreground: colors.warning, background: colors.warningTint },
  danger: { foreground: colors.danger, background: colors.dangerTint },
  success: { foreground: colors.success, background: colors.successTint },
} as const;

export type Tone = keyof typeof tones;

export const artworkColors = {
  slabCase: '#46515A',
  slabEdge: '#7D8891',
  paper: '#F4F5F7',
  ink: '#16181D',
  blue: { light: '#3B82F6', dark: '#1E2A86' },
  red: { light: '#EF4444', dark: '#7F1028' },
  green: { light: '#12A673', dark: '#064E3B' },
} as const;

export const spacing = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 24,
  xxl: 32,
  xxxl: 48,
  gutter: 16,
  cardInset: 14,
} as const;

export const radii = { field: 12, control: 14, card: 16, pill: 999 } as const;

export const sizes = { touchTarget: 44, field: 48, button: 52 } as const;

export const opacities = { pressed: 0.65, disabled: 0.4 } as const;

export const shadows = { floating: '0 8px 24px rgba(0, 0, 0, 0.5)' } as const;

export const durationsMs = { short: 160, medium: 240 } as const;

export const fonts = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semiBold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
} as const;

export const textStyles = {
  display: {
    fontFamily: fonts.bold,
    fontSize: 32,
    lineHeight: 38,
    letterSpacing: -0.7,
  },
  screenTitle: {
    fontFamily: fonts.bold,
    fontSize: 28,
    lineHeight: 34,
    letterSpacing: -0.5,
  },
  keyFigure: {
    fontFamily: fonts.bold,
    fontSize: 26,
    lineHeight: 32,
    fontVariant: ['tabular-nums'],
  },
  heading: { fontFamily: fonts.bold, fontSize: 20, lineHeight: 26 },
  price: {
    fontFamily: fonts.bold,
    fontSize: 17,
    lineHeight: 22,
    fontVariant: ['tabular-nums'],
  },
  countdown: {
    fontFamily: fonts.bold,
    fontSize: 15,
    lineHeight: 20,
    fontVariant: ['tabular-nums'],
  },
  button: { fontFamily: fonts.semiBold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 22 },
  label: { fontFamily: fonts.medium, fontSize: 15, lineHeight: 20 },
  strongLabel: { fontFamily: fonts.semiBold, fontSize: 15, lineHeight: 20 },
  rowTitle: { fontFamily: fonts.semiBold, fontSize: 14, lineHeight: 19 },
  footnote: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  chip: {
    fontFamily: fonts.semiBold,
    fontSize: 13,
    lineHeight: 18,
    fontVariant: ['tabular-nums'],
  },
  pill: { fontFamily: fonts.semiBold, fontSize: 12, lineHeight: 16 },
  caption: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 16 },
  overline: {
    fontFamily: fonts.medium,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.4,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof textStyles;
