import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/ui/list-row';
import type { Payee } from '@/lib/api/generated';
import { CategoryIcon } from './category-icon';

export function PayeeRow({ payee, onPress }: { payee: Payee; onPress(): void }): ReactElement {
  const { t } = useTranslation();
  const { name, nickname, billerName, accountAtBiller, category } = payee;
  return (
    <ListRow
      title={name}
      subtitle={
        nickname
          ? `${billerName} ${accountAtBiller}`
          : t('bills.account', { number: accountAtBiller })
      }
      leading={<CategoryIcon category={category} />}
      onPress={onPress}
    />
  );
}
