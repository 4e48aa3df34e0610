export const colors = {
  ground: '#070A14',
  card: '#0E1322',
  raised: '#141A2E',
  fill: '#1B2238',
  border: 'rgba(160, 175, 230, 0.16)',
  track: '#4A5278',
  scrim: 'rgba(7, 10, 20, 0.72)',
  clear: 'transparent',
  text: '#F5F3EE',
  muted: '#AEB4CC',
  soft: '#8A91AD',
  lamp: '#FFB547',
  onLamp: '#1A1203',
  lampWash: 'rgba(255, 181, 71, 0.14)',
  lampEdge: 'rgba(255, 181, 71, 0.4)',
  danger: '#FF7A85',
  dangerWash: 'rgba(255, 122, 133, 0.14)',
  success: '#4ADE9B',
  ownBubble: '#3B3A8F',
} as const;

/** Each holds light text at a contrast of 4.5 or more. */
export const avatarColors = [
  '#A8456C',
  '#1F756A',
  '#96591E',
  '#2F66AE',
  '#7249AE',
  '#5A52C8',
] as const;

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radii = { media: 18, card: 24, sheet: 30, pill: 999 } as const;

export const sizes = {
  touch: 44,
  button: 48,
  field: 52,
  icon: 20,
  smallIcon: 14,
} as const;

// One family for each weight: on Android a fontWeight falls back to the system font.
export const fonts = {
  medium: 'Manrope-Medium',
  bold: 'Manrope-Bold',
  heavy: 'Manrope-ExtraBold',
} as const;

export const typeScale = {
  caption: { fontFamily: fonts.medium, fontSize: 12, lineHeight: 16 },
  label: { fontFamily: fonts.bold, fontSize: 12, lineHeight: 16 },
  overline: {
    fontFamily: fonts.heavy,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
  body: { fontFamily: fonts.medium, fontSize: 15, lineHeight: 22 },
  strong: { fontFamily: fonts.bold, fontSize: 15, lineHeight: 22 },
  heading: { fontFamily: fonts.bold, fontSize: 17, lineHeight: 24 },
  title: { fontFamily: fonts.heavy, fontSize: 20, lineHeight: 26 },
  display: { fontFamily: fonts.heavy, fontSize: 28, lineHeight: 36 },
} as const;
