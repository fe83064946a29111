export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;

export const radii = { sheet: 28, hero: 24, card: 20, button: 16, input: 14, chip: 12 } as const;

export const sizes = {
  screenPadding: spacing.xl,
  touchTarget: 44,
  iconTile: 46,
  input: 52,
  button: 56,
  timerButton: 64,
} as const;

export const durations = { short: 150, medium: 220, long: 300 } as const;
