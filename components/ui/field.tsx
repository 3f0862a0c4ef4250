import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Pressable, View } from 'react-native';
import { useAnnouncement } from '@/hooks/use-announcement';
import { mergeClasses } from '@/lib/class-names';
import { Icon, type IconName } from './icon';
import { Text } from './text';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
  isOptional?: boolean;
  className?: string;
}

export function getControlClasses({
  error,
  isFocused,
}: {
  error?: string;
  isFocused?: boolean;
}): string {
  return mergeClasses(
    'min-h-12 flex-row items-center rounded-xl border border-outline bg-background',
    isFocused && 'border-primary',
    error && 'border-error',
  );
}

/** A control's label above it, and its error or hint below it. */
export function Field({
  label,
  hint,
  error,
  isOptional,
  className,
  children,
}: FieldProps & { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  useAnnouncement(error);
  return (
    <View className={mergeClasses('gap-1.5', className)}>
      <View className="flex-row items-baseline gap-2">
        <Text variant="label" className="shrink">
          {label}
        </Text>
        {isOptional && (
          <Text variant="caption" color="muted">
            {t('common.optional')}
          </Text>
        )}
      </View>
      {children}
      {error ? (
        <Text role="alert" aria-live="polite" variant="label" color="error">
          {error}
        </Text>
      ) : hint ? (
        <Text variant="caption" color="muted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

interface PressableFieldProps extends FieldProps {
  /** The chosen value, as text. */
  text: string | undefined;
  icon?: IconName;
  onPress(): void;
  /** Replaces `onPress` for a screen reader's double tap. */
  onActivate?(): void;
}

const ACTIVATE_ACTIONS = [{ name: 'activate' }];

/** Looks like a text field, and opens a picker. */
export function PressableField({
  text,
  icon = 'expand-more',
  onPress,
  onActivate,
  ...field
}: PressableFieldProps): ReactElement {
  const { t } = useTranslation();
  const shownText = text || t('common.choose');

  function openPicker(): void {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <Field {...field}>
      <Pressable
        role="button"
        aria-label={`${field.label}, ${shownText}`}
        onPress={openPicker}
        accessibilityActions={onActivate && ACTIVATE_ACTIONS}
        onAccessibilityAction={onActivate}
        className={mergeClasses(getControlClasses(field), 'gap-2 pl-3.5 pr-3 active:opacity-70')}
      >
        <Text
          color={text ? 'foreground' : 'muted'}
          numberOfLines={1}
          className="flex-1 text-[16px]"
        >
          {shownText}
        </Text>
        <Icon name={icon} size={20} color="muted" />
      </Pressable>
    </Field>
  );
}
