import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IneligibleState } from '@/components/protection/ineligible-state';
import { OfferDetails } from '@/components/protection/offer-details';
import { OfferSkeleton } from '@/components/protection/offer-skeleton';
import { RequestReceipt } from '@/components/protection/request-receipt';
import { Button } from '@/components/ui/button';
import { StackHeader } from '@/components/ui/header';
import { MoneyButton } from '@/components/ui/money-button';
import { QueryScreen } from '@/components/ui/query-screen';
import { useMoneyAction } from '@/hooks/use-money-action';
import type { ProtectionOffer, ProtectionOption, ProtectionQuote } from '@/lib/api/generated';
import { getProtectionOfferOptions } from '@/lib/api/generated/@tanstack/react-query.gen';
import { goBack } from '@/lib/navigation';
import { useIsOffline } from '@/lib/stores/connection';
import { formatAmount } from '@/shared/amounts';

export default function ProtectionOfferScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useQuery(getProtectionOfferOptions({ path: { id } }));
  const action = useMoneyAction('requestProtection');
  const isOffline = useIsOffline();
  const [option, setOption] = useState<ProtectionOption>('immediate');

  function acceptQuote({ invoice, termsVersion }: ProtectionOffer, quote: ProtectionQuote): void {
    const accepted = { feeCents: quote.feeCents, termsVersion };
    action.submit({
      variables: { body: { invoiceId: id, option, accepted } },
      summary: t('protection.offer.summary', { number: invoice.number ?? '' }),
    });
  }

  function renderFooter(offer: ProtectionOffer): ReactElement | null {
    const quote = offer.quotes.find((candidate) => candidate.option === option);
    if (!quote) return null;
    const label =
      option === 'immediate'
        ? t('protection.offer.requestImmediate', { amount: formatAmount(quote.netCents) })
        : t('protection.offer.requestGuarantee');
    const button = { label, onPress: () => acceptQuote(offer, quote) };
    return (
      <>
        {/* The screen already shows the offline notice, which MoneyButton would repeat. */}
        {isOffline && !action.isPending ? (
          <Button {...button} isDisabled />
        ) : (
          <MoneyButton {...button} action={action} />
        )}
        <Button
          label={t('protection.offer.notNow')}
          variant="plain"
          isDisabled={action.isPending}
          onPress={goBack}
        />
      </>
    );
  }

  if (action.result) return <RequestReceipt protection={action.result} />;
  return (
    <QueryScreen
      query={query}
      header={<StackHeader title={t('protection.offer.header')} leading="close" />}
      skeleton={<OfferSkeleton />}
      footer={renderFooter}
    >
      {(offer) =>
        offer.ineligibility ? (
          <IneligibleState ineligibility={offer.ineligibility} />
        ) : (
          <OfferDetails
            offer={offer}
            option={option}
            isDisabled={action.isPending}
            onOptionChange={setOption}
          />
        )
      }
    </QueryScreen>
  );
}
