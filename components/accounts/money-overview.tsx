import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup } from '@/components/ui/card';
import { IconDisc } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { QuickActions } from '@/components/ui/quick-actions';
import { SectionHeader } from '@/components/ui/section-header';
import type { Account } from '@/lib/api/generated';
import { useIsOffline } from '@/lib/stores/connection';
import { AccountAlert } from './account-alert';
import { AccountCard } from './account-card';
import { AccountRow } from './account-row';

const SECTIONS = [
  { name: 'transfers', icon: 'swap-horiz' },
  { name: 'goals', icon: 'savings' },
  { name: 'bills', icon: 'receipt' },
] as const;

function PaidwickAccount({ account }: { account: Account }): ReactElement {
  const { t } = useTranslation();
  const isDisabled = useIsOffline() || account.status === 'opening';
  return (
    <>
      <AccountCard account={account} />
      <AccountAlert account={account} />
      <QuickActions
        actions={[
          {
            icon: 'swap-horiz',
            label: t('accounts.transfer'),
            isDisabled,
            onPress: () => router.push('/transfers/new'),
          },
          {
            icon: 'add',
            label: t('accounts.addMoney'),
            isDisabled,
            onPress: () => router.push(`/transfers/new?to=${account.id}`),
          },
          {
            icon: 'receipt',
            label: t('accounts.money.payBill'),
            isDisabled,
            onPress: () => router.push('/bills'),
          },
          {
            icon: 'savings',
            label: t('goals.newGoal'),
            isDisabled,
            onPress: () => router.push('/goals/new'),
          },
        ]}
      />
    </>
  );
}

function AccountOffer(): ReactElement {
  const { t } = useTranslation();
  return (
    <ListGroup>
      <ListRow
        title={t('accounts.money.offerTitle')}
        subtitle={t('accounts.money.offerBody')}
        leading={<IconDisc name="account-balance-wallet" />}
        onPress={() => router.push('/accounts/new?choice=open')}
      />
    </ListGroup>
  );
}

function LinkedBanks({ accounts }: { accounts: Account[] }): ReactElement {
  const { t } = useTranslation();
  const manageAction = {
    label: t('accounts.money.manage'),
    onPress: () => router.push('/accounts/linked'),
  };
  return (
    <>
      <SectionHeader
        title={t('accounts.linked.title')}
        action={accounts.length > 0 ? manageAction : undefined}
      />
      <ListGroup>
        {accounts.map((account) => (
          <AccountRow key={account.id} account={account} />
        ))}
        {accounts.length === 0 && (
          <ListRow
            title={t('accounts.linkBank')}
            subtitle={t('accounts.money.linkHint')}
            leading={<IconDisc name="add" />}
            onPress={() => router.push('/accounts/new?choice=link')}
          />
        )}
      </ListGroup>
    </>
  );
}

export function MoneyOverview({ accounts }: { accounts: Account[] }): ReactElement {
  const { t } = useTranslation();
  const internalAccount = accounts.find(({ kind }) => kind === 'internal');
  return (
    <>
      {internalAccount ? <PaidwickAccount account={internalAccount} /> : <AccountOffer />}
      <LinkedBanks accounts={accounts.filter(({ kind }) => kind === 'linked')} />
      <ListGroup>
        {SECTIONS.map(({ name, icon }) => (
          <ListRow
            key={name}
            title={t(`accounts.money.${name}`)}
            subtitle={t(`accounts.money.${name}Hint`)}
            leading={<IconDisc name={icon} />}
            onPress={() => router.push(`/${name}`)}
          />
        ))}
      </ListGroup>
    </>
  );
}
