import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TabHeader } from '@/components/ui/header';
import { Screen } from '@/components/ui/screen';

export default function TabScreen(): ReactElement {
  const { t } = useTranslation();
  return <Screen header={<TabHeader title={t('common.tabs.home')} />}>{null}</Screen>;
}
