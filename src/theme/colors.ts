export const colors = {
  screenBackground: '#0B1120',
  cardBackground: '#161F33',
  controlBackground: '#243049',
  divider: '#2A3752',
  text: '#F8FAFC',
  mutedText: '#9AA8BF',
  /** A background only: as text it is too dark. */
  accentFill: '#DC1F2E',
  accentFillDark: '#7F1019',
  onAccentFill: '#FFFFFF',
  accentText: '#FF6B73',
  statusSuccess: '#34D399',
  statusWarning: '#FBBF24',
  focusAccent: '#60A5FA',
  shadow: '#000000',
  // Artwork
  grass: '#11573F',
  grassDark: '#0E4833',
  nightSky: '#121C38',
  figure: '#CBD5E1',
} as const;

export type ColorName = keyof typeof colors;

const TINT_OPACITY = 0.13;

/** The token as `#RRGGBBAA`. The default opacity is that of icon tiles and tags. */
export function getTint(colorName: ColorName, opacity = TINT_OPACITY): string {
  const alpha = Math.round(opacity * 255);
  return colors[colorName] + alpha.toString(16).padStart(2, '0');
}
