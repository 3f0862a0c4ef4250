import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { mergeClasses } from '@/lib/class-names';

const VARIANT_CLASSES = {
  amount: 'font-inter-extrabold text-[40px] leading-[48px] tracking-[-1px]',
  title: 'font-inter-extrabold text-[28px] leading-[34px] tracking-[-0.6px]',
  heading: 'font-inter-bold text-[20px] leading-[26px] tracking-[-0.3px]',
  section: 'font-inter-bold text-[17px] leading-[23px]',
  button: 'font-inter-bold text-[16px] leading-[22px]',
  row: 'font-inter-semibold text-[15px] leading-[21px]',
  body: 'font-inter text-[15px] leading-[22px]',
  label: 'font-inter-semibold text-[13px] leading-[18px]',
  caption: 'font-inter text-[13px] leading-[18px]',
  badge: 'font-inter-semibold text-[12px] leading-[16px]',
} as const;

const COLOR_CLASSES = {
  foreground: 'text-foreground',
  background: 'text-background',
  muted: 'text-muted',
  primary: 'text-primary',
  success: 'text-success',
  warning: 'text-warning',
  error: 'text-error',
  'on-primary': 'text-on-primary',
  'on-hero': 'text-on-hero',
  'hero-label': 'text-hero-label',
} as const;

// Display sizes are already large, so they grow less with the phone's text size.
const FONT_SCALE_LIMITS: Partial<Record<TextVariant, number>> = {
  amount: 1.2,
  title: 1.4,
  heading: 1.6,
};
const DEFAULT_FONT_SCALE_LIMIT = 2;

export type TextVariant = keyof typeof VARIANT_CLASSES;
export type TextColor = keyof typeof COLOR_CLASSES;

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: TextColor;
}

export function Text({
  variant = 'body',
  color = 'foreground',
  className,
  ...props
}: TextProps): ReactElement {
  return (
    <NativeText
      maxFontSizeMultiplier={FONT_SCALE_LIMITS[variant] ?? DEFAULT_FONT_SCALE_LIMIT}
      className={mergeClasses(VARIANT_CLASSES[variant], COLOR_CLASSES[color], className)}
      {...props}
    />
  );
}
