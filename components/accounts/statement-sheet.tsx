import moment from 'moment';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuSheet } from '@/components/ui/menu-sheet';
import { useToday } from '@/hooks/use-current-user';
import { listStatementMonths } from '@/lib/accounts';
import type { Account } from '@/lib/api/generated';

interface StatementSheetProps {
  account: Account;
  isOpen: boolean;
  /** `month` is `YYYY-MM`. */
  onSelect(month: string): void;
  onClose(): void;
}

export function StatementSheet({ account, onSelect, ...sheet }: StatementSheetProps): ReactElement {
  const { t } = useTranslation();
  const months = listStatementMonths(account.createdAt, useToday());
  return (
    <MenuSheet
      {...sheet}
      title={t('accounts.documents.statements')}
      items={months.map((month, index) => ({
        icon: 'picture-as-pdf',
        label: moment(month).format('MMMM YYYY'),
        description: index === 0 ? t('accounts.documents.monthToDate') : undefined,
        onPress: () => onSelect(month),
      }))}
    />
  );
}
