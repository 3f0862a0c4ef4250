export type Tone = 'primary' | 'success' | 'warning' | 'error' | 'muted';

// Tailwind generates only the class names that appear whole in the source.
export const TINT_CLASSES: Record<Tone, string> = {
  primary: 'bg-primary-tint',
  success: 'bg-success-tint',
  warning: 'bg-warning-tint',
  error: 'bg-error-tint',
  muted: 'bg-muted-tint',
};
