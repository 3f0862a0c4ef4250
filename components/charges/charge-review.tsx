import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AmountHero } from '@/components/ui/amount-hero';
import { Button } from '@/components/ui/button';
import { Card, Divider } from '@/components/ui/card';
import { OptionCard } from '@/components/ui/choices';
import { StackHeader } from '@/components/ui/header';
import { MoneyButton } from '@/components/ui/money-button';
import { Notice } from '@/components/ui/notice';
import { QueryScreen } from '@/components/ui/query-screen';
import { SectionHeader } from '@/components/ui/section-header';
import { SummaryRow } from '@/components/ui/summary-row';
import { Text } from '@/components/ui/text';
import type { MoneyActionState } from '@/hooks/use-money-action';
import { getProblem } from '@/lib/api/errors';
import type { ChargeMethod, ChargeQuote } from '@/lib/api/generated';
import { getChargeQuoteOptions } from '@/lib/api/generated/@tanstack/react-query.gen';
import type { ChargeChannel, ChargeDraft } from '@/lib/charges/charge-draft';
import { formatShortDate } from '@/lib/dates';
import { useDeviceServices } from '@/lib/device/services';
import { formatAmount } from '@/shared/amounts';

interface ChoiceProps {
  draft: ChargeDraft;
  quote: ChargeQuote;
  channel: ChargeChannel;
}

function ChannelOptions({
  draft,
  quote: { savedMethod },
  channel,
  isDisabled,
  onSelect,
}: ChoiceProps & { isDisabled: boolean; onSelect(channel: ChargeChannel): void }): ReactElement {
  const { t } = useTranslation();
  const hasReader = useDeviceServices().reader !== null;
  const bindOption = (option: ChargeChannel) => ({
    isSelected: channel === option,
    isDisabled,
    onPress: () => onSelect(option),
  });
  return (
    <View role="radiogroup" className="gap-2">
      {savedMethod && (
        <OptionCard
          {...bindOption('saved')}
          icon={savedMethod.method === 'bank' ? 'account-balance' : 'credit-card'}
          title={savedMethod.label}
          subtitle={t('charges.review.savedOn', {
            date: formatShortDate(savedMethod.consentedAt),
          })}
        />
      )}
      <OptionCard
        {...bindOption('hosted')}
        icon="lock"
        title={t('charges.review.hosted.title')}
        subtitle={t('charges.review.hosted.subtitle')}
      />
      <OptionCard
        {...bindOption('email')}
        icon="mail"
        title={t('charges.review.email.title')}
        subtitle={t('charges.review.email.subtitle', { email: draft.client.email })}
      />
      {!draft.interval && !hasReader && (
        <Notice tone="muted" icon="contactless" body={t('charges.review.reader.unavailable')} />
      )}
      {!draft.interval && hasReader && (
        <OptionCard
          {...bindOption('reader')}
          icon="contactless"
          title={t('charges.review.reader.title')}
          subtitle={t('charges.review.reader.subtitle')}
        />
      )}
    </View>
  );
}

function getQuotedMethod({ quote, channel }: ChoiceProps): ChargeMethod {
  if (channel === 'saved' && quote.savedMethod) return quote.savedMethod.method;
  return channel === 'reader' ? 'card_present' : 'card_not_present';
}

function FeeCard(props: ChoiceProps): ReactElement {
  const { t } = useTranslation();
  const { draft, quote, channel } = props;
  const { feeCents, netCents } = quote.fees[getQuotedMethod(props)];
  const mayPayByBank = quote.acceptsBank && (channel === 'hosted' || channel === 'email');
  return (
    <Card>
      <SummaryRow label={t('charges.amounts.fee')} value={formatAmount(-feeCents)} />
      <Divider />
      <SummaryRow
        isTotal
        label={t(draft.interval ? 'charges.review.netEach' : 'charges.amounts.net')}
        value={formatAmount(netCents)}
      />
      {mayPayByBank && (
        <Text variant="caption" color="muted">
          {t('charges.review.bankFee', { fee: formatAmount(quote.fees.bank.feeCents) })}
        </Text>
      )}
    </Card>
  );
}

interface ChargeReviewProps {
  draft: ChargeDraft;
  action: MoneyActionState;
  declineReason: string | null;
  onSubmit(channel: ChargeChannel): void;
}

/** The owner chooses how the client pays, and sees the fee of that choice. */
export function ChargeReview({
  draft,
  action,
  declineReason,
  onSubmit,
}: ChargeReviewProps): ReactElement {
  const { t } = useTranslation();
  const { client, amountCents, interval } = draft;
  const query = useQuery({
    ...getChargeQuoteOptions({ query: { clientId: client.id, amountCents } }),
    meta: { isTransient: true },
  });
  const [selectedChannel, setSelectedChannel] = useState<ChargeChannel>();
  const channel = selectedChannel ?? (query.data?.savedMethod ? 'saved' : 'hosted');

  function describeSchedule(): string {
    if (!interval)
      return t(channel === 'email' ? 'charges.review.oneTimeLink' : 'charges.review.oneTime');
    return t(channel === 'email' ? 'charges.review.recurringLink' : 'charges.review.recurring', {
      interval: t(`charges.every.${interval}`),
    });
  }

  const footer = (
    <>
      {declineReason && (
        <Notice tone="error" body={t('charges.review.declinedBody', { reason: declineReason })} />
      )}
      <MoneyButton
        action={action}
        label={t(`charges.review.action.${channel === 'saved' && interval ? 'plan' : channel}`, {
          amount: formatAmount(amountCents),
        })}
        onPress={() => onSubmit(channel)}
      />
      {getProblem(action.error)?.code === 'account_required' && (
        <Button
          variant="plain"
          label={t('charges.review.openAccount')}
          onPress={() => router.push('/accounts/new')}
        />
      )}
    </>
  );
  return (
    <QueryScreen
      query={query}
      header={<StackHeader title={t('charges.review.title')} />}
      footer={() => footer}
    >
      {(quote) => (
        <>
          <AmountHero
            label={t('charges.review.label', { name: client.name })}
            amountCents={amountCents}
            caption={describeSchedule()}
          />
          <FeeCard {...{ draft, quote, channel }} />
          <SectionHeader title={t('charges.review.channels')} />
          <ChannelOptions
            {...{ draft, quote, channel }}
            isDisabled={action.isPending}
            onSelect={setSelectedChannel}
          />
        </>
      )}
    </QueryScreen>
  );
}
