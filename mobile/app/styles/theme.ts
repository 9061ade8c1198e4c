import type {TextStyle, ViewStyle} from 'react-native';

import {fontStack} from './fontStack';
import {textSize} from './textSize';

export const colors = {
  ground: '#FFFFFF',
  backdrop: '#F6F6F6',
  field: '#F3F3F3',
  chip: '#F1F1F1',
  hairline: '#EEEEEE',
  outline: '#8F8F8F',
  accent: '#FF7F50',
  onAccent: '#222222',
  tint: '#FFF6F0',
  tintStrong: '#FFE8DC',
  /** Coral on white is too faint to read. */
  accentText: '#C2410C',
  title: '#222222',
  body: '#555555',
  muted: '#666666',
  success: '#1B7A3D',
  successTint: '#EDF7F0',
  danger: '#C62828',
  dangerTint: '#FDF0F0',
  scrim: 'rgba(0, 0, 0, 0.6)',
  onScrim: '#FFFFFF',
  darkroom: '#000000',
} as const;

export const toneColors = {
  title: colors.title,
  body: colors.body,
  muted: colors.muted,
  accent: colors.accentText,
  success: colors.success,
  danger: colors.danger,
  inverse: colors.onScrim,
} as const;

export type Tone = keyof typeof toneColors;

export const space = {xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32} as const;

export const radius = {
  thumb: 8,
  card: 12,
  detail: 16,
  sheet: 20,
  pill: 25,
} as const;

export const sizes = {
  target: 48,
  button: 50,
  bar: 60,
  thumb: 56,
  largeThumb: 80,
  dialog: 420,
  column: 640,
  wideColumn: 1100,
  fabRoom: 96,
} as const;

/** Each weight is a family of its own, the one naming that Android and iOS share. */
export const fonts = {
  regular: fontStack('Inter-Regular'),
  semiBold: fontStack('Inter-SemiBold'),
  bold: fontStack('Inter-Bold'),
} as const;

function face(fontFamily: string, size: number, lineHeight: number) {
  return {
    fontFamily,
    fontSize: textSize(size),
    lineHeight: textSize(lineHeight),
  } satisfies TextStyle;
}

export const typography = {
  headline: face(fonts.bold, 22, 28),
  title: face(fonts.bold, 20, 26),
  section: face(fonts.bold, 18, 24),
  strong: face(fonts.bold, 16, 21),
  body: face(fonts.regular, 16, 22),
  secondary: face(fonts.regular, 14, 19),
  label: face(fonts.semiBold, 14, 19),
  caption: face(fonts.regular, 12, 16),
};

export const shadows = {
  card: {boxShadow: '0 1px 3px rgba(0, 0, 0, 0.08)'},
  raised: {boxShadow: '0 4px 14px rgba(0, 0, 0, 0.18)'},
} satisfies Record<string, ViewStyle>;
