export const spacing = {xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24} as const;

export const radii = {bar: 4, input: 8, button: 10, card: 12, overlay: 20, pill: 999} as const;

export const sizes = {
  touchWidth: 44,
  touchHeight: 48,
  button: 52,
  chip: 40,
  smallIcon: 16,
  icon: 20,
  largeIcon: 24,
} as const;

export const opacities = {pressed: 0.65, disabled: 0.4} as const;
