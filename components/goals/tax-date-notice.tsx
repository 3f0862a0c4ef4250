import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui/notice';
import { formatShortDate } from '@/lib/dates';

export function TaxDateNotice({ date }: { date: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <Notice
      icon="event"
      title={t('goals.tax.title', { date: formatShortDate(date) })}
      body={t('goals.tax.body')}
    />
  );
}
