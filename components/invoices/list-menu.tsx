import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui/icon-button';
import { MenuSheet } from '@/components/ui/menu-sheet';
import { useShareDownload } from '@/hooks/use-share-download';

export function ListMenu(): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const download = useShareDownload();
  return (
    <>
      <IconButton
        icon="more-horiz"
        variant="surface"
        label={t('common.more')}
        onPress={() => setIsOpen(true)}
      />
      <MenuSheet
        isOpen={isOpen}
        title={t('invoices.title')}
        onClose={() => setIsOpen(false)}
        items={[
          {
            icon: 'people',
            label: t('invoices.list.clients'),
            description: t('invoices.list.clientsDescription'),
            onPress: () => router.push('/clients'),
          },
          {
            icon: 'insights',
            label: t('invoices.list.creditProfile'),
            description: t('invoices.list.creditProfileDescription'),
            onPress: () => router.push('/credit-profile'),
          },
          {
            icon: 'file-download',
            label: t('invoices.list.export'),
            description: t('invoices.list.exportDescription'),
            isDisabled: download.isPending,
            onPress: () =>
              download.mutate({
                path: '/invoices.csv',
                fileName: 'invoices.csv',
                mimeType: 'text/csv',
              }),
          },
        ]}
      />
    </>
  );
}
