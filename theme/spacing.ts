export const spacing = { none: 0, xxs: 4, xs: 8, sm: 12, md: 16, lg: 24, xl: 32 } as const;

export type SpacingName = keyof typeof spacing;

export const radii = {
  chip: 12,
  input: 14,
  dialog: 16,
  card: 20,
  button: 20,
  sheet: 22,
  pill: 999,
} as const;

export const sizes = {
  touchTarget: 44,
  button: 50,
  input: 56,
  iconTile: 40,
  /** Excludes the bottom safe area inset. */
  tabBar: 60,
  chart: 190,
} as const;

export const opacities = { pressed: 0.65, disabled: 0.45 } as const;
