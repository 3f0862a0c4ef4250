import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup } from '@/components/ui/card';
import { IconDisc } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { useRefetchOnChange } from '@/hooks/use-refetch-on-change';
import type { Invoice, ProtectionOffer } from '@/lib/api/generated';
import { getProtectionOfferOptions } from '@/lib/api/generated/@tanstack/react-query.gen';
import { formatAmount } from '@/shared/amounts';
import { ProtectionStatus } from './protection-status';

interface InvitationProps {
  invoiceId: string;
  offer: ProtectionOffer | undefined;
}

function Invitation({ invoiceId, offer }: InvitationProps): ReactElement {
  const { t } = useTranslation();
  const quote = offer?.quotes.find(({ option }) => option === 'immediate');
  // The offer screen leads on to opening an account, so that reason keeps the row pressable.
  const isUnavailable = Boolean(
    offer?.ineligibility && offer.ineligibility.code !== 'account_required',
  );
  const invitation = quote
    ? t('protection.card.invitationQuote', { amount: formatAmount(quote.netCents) })
    : t('protection.card.invitationBody');
  return (
    <ListGroup>
      <ListRow
        leading={<IconDisc name="shield" tone={isUnavailable ? 'muted' : 'primary'} />}
        title={t(`protection.card.${isUnavailable ? 'unavailableTitle' : 'invitationTitle'}`)}
        subtitle={offer?.ineligibility?.message ?? invitation}
        subtitleLineCount={10}
        onPress={isUnavailable ? undefined : () => router.push(`/invoices/${invoiceId}/protect`)}
      />
    </ListGroup>
  );
}

function ProtectionContent({ invoice }: { invoice: Invoice }): ReactElement {
  const { data: offer, refetch } = useQuery(
    getProtectionOfferOptions({ path: { id: invoice.id } }),
  );
  useRefetchOnChange(invoice.timeline.length, refetch);
  if (!invoice.protection) return <Invitation invoiceId={invoice.id} offer={offer} />;
  return <ProtectionStatus invoice={invoice} summary={invoice.protection} offer={offer} />;
}

/** The invoice's protection, or the invitation to protect it. Renders nothing when it is too late. */
export function InvoiceProtectionCard({ invoice }: { invoice: Invoice }): ReactElement | null {
  const isProtectable = invoice.status === 'sent' && !invoice.isPaymentProcessing;
  return invoice.protection || isProtectable ? <ProtectionContent invoice={invoice} /> : null;
}
