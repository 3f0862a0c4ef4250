import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/card';
import { IconDisc } from '@/components/ui/icon';
import { SectionHeader } from '@/components/ui/section-header';
import { Text } from '@/components/ui/text';

const PLANNED_TOOLS = [
  { key: 'integrations', icon: 'extension' },
  { key: 'bookkeeping', icon: 'menu-book' },
  { key: 'timekeeping', icon: 'timer' },
  { key: 'expenses', icon: 'receipt' },
  { key: 'taxes', icon: 'calculate' },
  { key: 'contracts', icon: 'draw' },
] as const;

export function PlannedTools(): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeader title={t('business.tools.title')} />
      <View className="flex-row flex-wrap gap-3">
        {PLANNED_TOOLS.map(({ key, icon }) => {
          const title = t(`business.tools.${key}.title`);
          return (
            <View
              key={key}
              accessible
              role="button"
              aria-disabled
              aria-label={t('business.tools.label', { title })}
              className="grow basis-2/5"
            >
              <Card className="grow bg-background p-3.5">
                <IconDisc name={icon} tone="muted" />
                <View>
                  <Text variant="row" color="muted">
                    {title}
                  </Text>
                  <Text variant="caption" color="muted">
                    {t(`business.tools.${key}.description`)}
                  </Text>
                </View>
              </Card>
            </View>
          );
        })}
      </View>
    </>
  );
}
