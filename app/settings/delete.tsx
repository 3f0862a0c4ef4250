import { useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DeletionChecklist } from '@/components/settings/deletion-checklist';
import { DeletionSheet } from '@/components/settings/deletion-sheet';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { StackHeader } from '@/components/ui/header';
import { Icon, type IconName } from '@/components/ui/icon';
import { PageTitle } from '@/components/ui/page-title';
import { QueryScreen } from '@/components/ui/query-screen';
import { SectionHeader } from '@/components/ui/section-header';
import { ListSkeleton } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { getDeletionChecklistOptions } from '@/lib/api/generated/@tanstack/react-query.gen';
import { useIsOffline } from '@/lib/stores/connection';

const EFFECTS = [
  { key: 'stop', icon: 'block' },
  { key: 'revoke', icon: 'link-off' },
  { key: 'erase', icon: 'delete-outline' },
] as const;

const RETAINED_RECORDS = [
  { key: 'identity', icon: 'badge' },
  { key: 'payments', icon: 'history' },
  { key: 'invoices', icon: 'receipt-long' },
  { key: 'decisions', icon: 'fact-check' },
] as const;

function IconLine({ icon, text }: { icon: IconName; text: string }): ReactElement {
  return (
    <View className="flex-row gap-3">
      <Icon name={icon} color="muted" />
      <Text className="flex-1">{text}</Text>
    </View>
  );
}

export default function DeleteDataScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useQuery({ ...getDeletionChecklistOptions(), staleTime: 0 });
  const isOffline = useIsOffline();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <QueryScreen
      query={query}
      header={<StackHeader title={t('settings.deletion.title')} />}
      skeleton={<ListSkeleton rowCount={6} />}
    >
      {(checklist) => {
        const state = checklist.canDelete ? 'ready' : 'blocked';
        return (
          <>
            <PageTitle
              title={t(`settings.deletion.${state}Title`)}
              body={t(`settings.deletion.${state}Body`)}
            />
            <DeletionChecklist checklist={checklist} />
            <SectionHeader title={t('settings.deletion.effects.title')} />
            <Card className="gap-3">
              {EFFECTS.map(({ key, icon }) => (
                <IconLine key={key} icon={icon} text={t(`settings.deletion.effects.${key}`)} />
              ))}
            </Card>
            <SectionHeader title={t('settings.deletion.retained.title')} />
            <Card className="gap-3">
              {RETAINED_RECORDS.map(({ key, icon }) => (
                <IconLine key={key} icon={icon} text={t(`settings.deletion.retained.${key}`)} />
              ))}
              <Text variant="caption" color="muted">
                {t('settings.deletion.retained.note')}
              </Text>
            </Card>
            <Button
              label={t('settings.deletion.start')}
              variant="destructive"
              isDisabled={!checklist.canDelete || isOffline}
              onPress={() => setIsConfirming(true)}
            />
            {isConfirming && <DeletionSheet onClose={() => setIsConfirming(false)} />}
          </>
        );
      }}
    </QueryScreen>
  );
}
