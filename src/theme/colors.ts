export const colors = {
  primary: '#a81818',
  hero: '#991b1b',
  heroTile: 'rgba(255, 255, 255, 0.12)',
  background: '#f3f4f6',
  mapBackground: '#f8fafc',
  surface: '#ffffff',
  inverseSurface: '#1f2937',
  divider: '#e5e7eb',
  outline: '#d1d5db',
  inputBorder: '#8b93a1',
  text: '#111827',
  secondaryText: '#4b5563',
  placeholderText: '#596170',
  inverseText: '#ffffff',
  scrim: 'rgba(17, 24, 39, 0.55)',
  transparent: 'transparent',
} as const;

/** Each status is dark `text` on a light `tint`. `solid` fills bars and markers, never text. */
export const tones = {
  neutral: {text: '#374151', tint: '#eceef1', solid: '#9ca3af'},
  success: {text: '#065f46', tint: '#d1fae5', solid: '#059669'},
  warning: {text: '#92400e', tint: '#fef3c7', solid: '#f59e0b'},
  danger: {text: '#991b1b', tint: '#fee2e2', solid: '#b91c1c'},
  info: {text: '#1e40af', tint: '#dbeafe', solid: '#2563eb'},
  lab: {text: '#5b21b6', tint: '#ede9fe', solid: '#7c3aed'},
} as const;

export type Tone = keyof typeof tones;

export const eggBandColors = {
  NO_COUNT: '#6b7280',
  ZERO: '#2563eb',
  LOW: '#059669',
  MODERATE: '#eab308',
  HIGH: '#ea580c',
  VERY_HIGH: '#b91c1c',
} as const;
