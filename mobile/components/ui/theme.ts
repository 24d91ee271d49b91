import tokens from '@/tailwind.tokens.json';

/** For properties that take a color value instead of a class name. */
export const { colors } = tokens;

export const textColorClasses = {
  primary: 'text-primary',
  secondary: 'text-secondary',
  link: 'text-link',
  error: 'text-error',
  success: 'text-success',
  warning: 'text-warning',
  white: 'text-white',
} as const;

export type TextColor = keyof typeof textColorClasses;

/** Surface and text colors that together have a contrast of at least 4.5:1. */
export const tones = {
  neutral: { surfaceClass: 'bg-neutral-surface', color: 'secondary' },
  brand: { surfaceClass: 'bg-brand-surface', color: 'link' },
  success: { surfaceClass: 'bg-success-surface', color: 'success' },
  warning: { surfaceClass: 'bg-warning-surface', color: 'warning' },
  error: { surfaceClass: 'bg-error-surface', color: 'error' },
  dark: { surfaceClass: 'bg-primary', color: 'white' },
} as const satisfies Record<string, { surfaceClass: string; color: TextColor }>;

export type Tone = keyof typeof tones;

export const shadows = {
  card: { boxShadow: '0 1px 2px rgba(33, 32, 43, 0.08)' },
  raised: { boxShadow: '0 0 12px rgba(33, 32, 43, 0.14)' },
} as const;

/** Headers and banners do not scroll, so at larger text sizes they would cover a small screen. */
export const FIXED_TEXT_MAXIMUM_SCALE = 1.3;
