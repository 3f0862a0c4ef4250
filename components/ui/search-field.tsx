import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { useColors } from '@/hooks/use-colors';
import { LIMITS } from '@/shared/limits';
import { Icon } from './icon';
import { IconButton } from './icon-button';

interface SearchFieldProps {
  value: string;
  onChangeText(text: string): void;
  /** Also the placeholder. */
  label?: string;
  autoFocus?: boolean;
}

export function SearchField({ label, ...input }: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const placeholder = label ?? t('common.search');
  return (
    <View className="min-h-12 flex-row items-center gap-2 rounded-xl border border-border bg-surface pl-3">
      <Icon name="search" color="muted" />
      <TextInput
        {...input}
        role="searchbox"
        aria-label={placeholder}
        placeholder={placeholder}
        placeholderTextColor={colors.muted}
        maxLength={LIMITS.nameLength}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        className="min-w-0 flex-1 py-3 font-inter text-[16px] text-foreground outline-none"
      />
      {input.value !== '' && (
        <IconButton
          icon="close"
          label={t('common.clearSearch')}
          onPress={() => input.onChangeText('')}
        />
      )}
    </View>
  );
}
