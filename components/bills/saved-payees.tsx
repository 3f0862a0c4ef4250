import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup } from '@/components/ui/card';
import { SectionHeader } from '@/components/ui/section-header';
import type { Payee } from '@/lib/api/generated';
import { listPayeesOptions } from '@/lib/api/generated/@tanstack/react-query.gen';
import type { BillerCategory } from '@/shared/bills';
import { PayeeRow } from './payee-row';

interface SavedPayeesProps {
  category: BillerCategory;
  onSelect(payee: Payee): void;
}

/** The owner's payees of one category, and the heading of the directory below them. */
export function SavedPayees({ category, onSelect }: SavedPayeesProps): ReactElement | null {
  const { t } = useTranslation();
  const { data } = useQuery(listPayeesOptions());
  const payees = data?.items.filter((payee) => payee.category === category) ?? [];
  if (payees.length === 0) return null;
  return (
    <>
      <SectionHeader title={t('bills.search.saved')} />
      <ListGroup>
        {payees.map((payee) => (
          <PayeeRow key={payee.id} payee={payee} onPress={() => onSelect(payee)} />
        ))}
      </ListGroup>
      <SectionHeader title={t('bills.addPayee')} />
    </>
  );
}
