import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccountRow } from '@/components/accounts/account-row';
import { LinkedBankMenu } from '@/components/accounts/linked-bank-menu';
import { Button } from '@/components/ui/button';
import { ListGroup } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { StackHeader } from '@/components/ui/header';
import type { MenuItem } from '@/components/ui/menu-sheet';
import { Notice } from '@/components/ui/notice';
import { QueryScreen } from '@/components/ui/query-screen';
import { ListSkeleton } from '@/components/ui/skeleton';
import { useAccounts } from '@/hooks/accounts/use-accounts';
import type { Account } from '@/lib/api/generated';

function ManagedBankRow({ account }: { account: Account }): ReactElement {
  const { t } = useTranslation();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const activityItem: MenuItem = {
    icon: 'list',
    label: t('accounts.linked.viewActivity'),
    onPress: () => router.push(`/accounts/${account.id}`),
  };
  return (
    <>
      <AccountRow account={account} onPress={() => setIsMenuOpen(true)} />
      <LinkedBankMenu
        account={account}
        isOpen={isMenuOpen}
        extraItems={[activityItem]}
        onClose={() => setIsMenuOpen(false)}
      />
    </>
  );
}

export default function LinkedBanksScreen(): ReactElement {
  const { t } = useTranslation();
  const accountsQuery = useAccounts();
  const banks = accountsQuery.data?.filter(({ kind }) => kind === 'linked') ?? [];
  const linkAction = {
    label: t('accounts.linkBank'),
    onPress: () => router.push('/accounts/new?choice=link'),
  };
  return (
    <QueryScreen
      query={accountsQuery}
      header={<StackHeader title={t('accounts.linked.title')} />}
      skeleton={<ListSkeleton rowCount={2} />}
      footer={() => banks.length > 0 && <Button {...linkAction} icon="add" />}
    >
      {() =>
        banks.length === 0 ? (
          <EmptyState
            icon="account-balance"
            title={t('accounts.linked.emptyTitle')}
            body={t('accounts.linked.emptyBody')}
            action={linkAction}
          />
        ) : (
          <>
            <ListGroup>
              {banks.map((account) => (
                <ManagedBankRow key={account.id} account={account} />
              ))}
            </ListGroup>
            <Notice
              tone="muted"
              title={t('accounts.linked.readMostly')}
              body={t('accounts.linked.readMostlyBody')}
            />
          </>
        )
      }
    </QueryScreen>
  );
}
