import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { OptionCard } from '@/components/ui/choices';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';

export type SetupChoice = 'open' | 'link';

interface SetupOptionProps {
  choice: SetupChoice;
  isSelected: boolean;
  onSelect(choice: SetupChoice): void;
}

export function SetupOption({ choice, isSelected, onSelect }: SetupOptionProps): ReactElement {
  const { t } = useTranslation();
  const points: readonly string[] = t(`accounts.setup.${choice}.points`, { returnObjects: true });
  return (
    <OptionCard
      icon={choice === 'open' ? 'account-balance-wallet' : 'account-balance'}
      title={t(`accounts.setup.${choice}.title`)}
      subtitle={t(`accounts.setup.${choice}.subtitle`)}
      isSelected={isSelected}
      onPress={() => onSelect(choice)}
    >
      {isSelected && (
        <View className="mt-1 gap-2 pl-2.5">
          {points.map((point) => (
            <View key={point} className="flex-row gap-3">
              <Icon name="check" size={20} color="primary" />
              <Text className="flex-1">{point}</Text>
            </View>
          ))}
        </View>
      )}
    </OptionCard>
  );
}
