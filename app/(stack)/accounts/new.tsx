import { useMutation } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { OpeningDisclosure } from '@/components/accounts/opening-disclosure';
import { SetupOption, type SetupChoice } from '@/components/accounts/setup-option';
import { SetupReceipt } from '@/components/accounts/setup-receipt';
import { StackHeader } from '@/components/ui/header';
import { MoneyButton } from '@/components/ui/money-button';
import { ErrorNotice, Notice } from '@/components/ui/notice';
import { PageTitle } from '@/components/ui/page-title';
import { QueryScreen } from '@/components/ui/query-screen';
import { ListSkeleton } from '@/components/ui/skeleton';
import { useAccounts } from '@/hooks/accounts/use-accounts';
import { useBankLink } from '@/hooks/accounts/use-bank-link';
import { openAccountMutation } from '@/lib/api/generated/@tanstack/react-query.gen';

export default function NewAccountScreen(): ReactElement {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ choice?: string }>();
  const accountsQuery = useAccounts();
  const opening = useMutation(openAccountMutation());
  const bankLink = useBankLink();
  const [preferredChoice, setPreferredChoice] = useState<SetupChoice>(
    params.choice === 'link' ? 'link' : 'open',
  );

  const newAccount = opening.data ?? bankLink.data;
  if (newAccount)
    return (
      <SetupReceipt
        account={accountsQuery.data?.find(({ id }) => id === newAccount.id) ?? newAccount}
      />
    );

  const canOpen = !accountsQuery.data?.some(({ kind }) => kind === 'internal');
  const choice = canOpen ? preferredChoice : 'link';
  const request = choice === 'open' ? opening : bankLink;
  const footer = (
    <>
      <ErrorNotice error={request.error} />
      <MoneyButton
        label={t(`accounts.setup.${choice}.action`)}
        isLoading={request.isPending}
        onPress={() => request.mutate({})}
      />
    </>
  );
  return (
    <QueryScreen
      query={accountsQuery}
      header={<StackHeader leading="close" title={t('accounts.setup.header')} />}
      skeleton={<ListSkeleton rowCount={2} />}
      footer={() => footer}
    >
      {() => (
        <>
          <PageTitle title={t(canOpen ? 'accounts.setup.title' : 'accounts.setup.linkTitle')} />
          {canOpen && (
            <SetupOption
              choice="open"
              isSelected={choice === 'open'}
              onSelect={setPreferredChoice}
            />
          )}
          <SetupOption choice="link" isSelected={choice === 'link'} onSelect={setPreferredChoice} />
          {choice === 'open' && <OpeningDisclosure />}
          {choice === 'link' && canOpen && <Notice body={t('accounts.setup.link.payoutNote')} />}
        </>
      )}
    </QueryScreen>
  );
}
