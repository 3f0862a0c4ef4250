import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Notice } from '@/components/ui/notice';
import { PageTitle } from '@/components/ui/page-title';
import { Text } from '@/components/ui/text';
import { formatRoundAmount } from '@/lib/amounts';
import type { ProtectionOffer, ProtectionOption } from '@/lib/api/generated';
import { formatShortDate } from '@/lib/dates';
import { useDeviceServices } from '@/lib/device/services';
import { QuoteCard } from './quote-card';

interface OfferDetailsProps {
  offer: ProtectionOffer;
  option: ProtectionOption;
  isDisabled: boolean;
  onOptionChange(option: ProtectionOption): void;
}

export function OfferDetails(props: OfferDetailsProps): ReactElement {
  const { offer, option, isDisabled, onOptionChange } = props;
  const { t } = useTranslation();
  const { browser } = useDeviceServices();
  const { invoice } = offer;
  return (
    <>
      <PageTitle
        eyebrow={t('protection.offer.eyebrow', {
          number: invoice.number ?? '',
          client: invoice.clientName,
          date: formatShortDate(invoice.dueDate),
        })}
        title={t('protection.offer.title', {
          amount: formatRoundAmount(invoice.amountDueCents, invoice.currency),
        })}
      />
      <View role="radiogroup" className="gap-3">
        {offer.quotes.map((quote) => (
          <QuoteCard
            key={quote.option}
            quote={quote}
            invoice={invoice}
            isSelected={quote.option === option}
            isDisabled={isDisabled}
            onPress={() => onOptionChange(quote.option)}
          />
        ))}
      </View>
      {invoice.currency !== 'USD' && (
        <Text variant="caption" color="muted">
          {t('protection.offer.fixedRate')}
        </Text>
      )}
      <Notice
        body={t('protection.offer.terms')}
        action={{
          label: t('protection.offer.readTerms'),
          onPress: () => void browser.openPage(offer.termsUrl),
        }}
      />
    </>
  );
}
