import { useQuery } from '@tanstack/react-query';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AmountHero } from '@/components/ui/amount-hero';
import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { EmptyState } from '@/components/ui/empty-state';
import { StackHeader } from '@/components/ui/header';
import { PageTitle } from '@/components/ui/page-title';
import { QueryScreen } from '@/components/ui/query-screen';
import { QuickActions } from '@/components/ui/quick-actions';
import { Receipt } from '@/components/ui/receipt';
import { Timeline, type TimelineStep } from '@/components/ui/timeline';
import { POLL_INTERVAL_MS } from '@/hooks/charges/use-charge';
import { useConfirmation } from '@/hooks/use-confirmation';
import type { PaymentRequest } from '@/lib/api/generated';
import { cancelPaymentRequest } from '@/lib/api/generated/sdk.gen';
import { getPaymentRequestOptions } from '@/lib/api/generated/@tanstack/react-query.gen';
import { queryClient } from '@/lib/api/query-client';
import { formatDateTime, formatLongDate } from '@/lib/dates';
import { useDeviceServices } from '@/lib/device/services';
import { goBack } from '@/lib/navigation';
import { showToast } from '@/lib/stores/toast';
import { ChargeResult } from './charge-result';

interface RequestProps {
  request: PaymentRequest;
}

function LinkTimeline({ request }: RequestProps): ReactElement {
  const { t } = useTranslation();
  const steps: TimelineStep[] = [
    {
      status: 'done',
      title: request.emailedAt
        ? t('charges.link.emailed', { email: request.clientEmail })
        : t('charges.link.created'),
      detail: formatDateTime(request.createdAt),
    },
  ];
  if (request.chargeId)
    steps.push({ status: 'failed', title: t('charges.link.lastAttemptFailed') });
  steps.push({
    status: 'current',
    title: t('charges.link.waitingStep'),
    detail: t('charges.link.expires', { date: formatLongDate(request.expiresAt) }),
  });
  return <Timeline steps={steps} />;
}

function OpenLink({ request }: RequestProps): ReactElement {
  const { t } = useTranslation();
  const { browser, shareLink, copyText } = useDeviceServices();
  const { url, amountCents, interval } = request;
  const heading = t('charges.link.waitingFor', { name: request.clientName });

  async function copyLink(): Promise<void> {
    await copyText(url);
    showToast(t('common.copied'));
  }

  return (
    <>
      {amountCents ? (
        <AmountHero
          label={heading}
          amountCents={amountCents}
          caption={request.description ?? undefined}
        >
          <Badge
            tone="primary"
            label={interval ? t(`charges.every.${interval}`) : t('charges.interval.once')}
          />
        </AmountHero>
      ) : (
        <PageTitle title={heading} body={t('charges.link.saveOnlyBody')} />
      )}
      <QuickActions
        actions={[
          {
            icon: 'open-in-new',
            label: t('charges.link.open'),
            onPress: () => browser.openPage(url),
          },
          {
            icon: 'ios-share',
            label: t('charges.link.share'),
            onPress: () => shareLink({ url, message: t('charges.link.shareMessage') }),
          },
          { icon: 'content-copy', label: t('charges.link.copy'), onPress: copyLink },
        ]}
      />
      <LinkTimeline request={request} />
    </>
  );
}

function CancelLinkButton({ request }: RequestProps): ReactElement {
  const { t } = useTranslation();
  const cancellation = useConfirmation({
    sendRequest: () => cancelPaymentRequest({ path: { id: request.id } }),
    onSuccess: () => showToast(t('charges.link.cancelDone')),
  });
  return (
    <>
      <Button variant="plain" label={t('charges.link.cancel')} onPress={cancellation.openSheet} />
      <ConfirmSheet
        {...cancellation.sheetProps}
        isDestructive
        title={t('charges.link.cancelTitle')}
        body={t('charges.link.cancelBody', { name: request.clientName })}
        confirmLabel={t('charges.link.cancel')}
        cancelLabel={t('charges.link.keep')}
      />
    </>
  );
}

/** Follows a link to the hosted page, and becomes its receipt once the client has used it. */
export function PaymentLink({
  id,
  initialRequest,
}: {
  id: string;
  initialRequest?: PaymentRequest;
}): ReactElement {
  const { t } = useTranslation();
  const query = useQuery({
    ...getPaymentRequestOptions({ path: { id } }),
    initialData: initialRequest,
    // A completed link is polled too: it opens again when its payment is declined.
    refetchInterval: POLL_INTERVAL_MS,
    meta: { isTransient: true },
  });
  const completedRequest = query.data?.status === 'completed' ? query.data : undefined;

  // The client paid outside the app, so no mutation has refreshed the lists and balances.
  const isCompleted = completedRequest !== undefined;
  useEffect(() => {
    if (isCompleted) void queryClient.invalidateQueries();
  }, [isCompleted]);

  if (completedRequest?.chargeId) return <ChargeResult chargeId={completedRequest.chargeId} />;
  if (completedRequest) {
    return (
      <Receipt
        title={t('charges.link.saved')}
        body={t('charges.link.savedBody', { name: completedRequest.clientName })}
      />
    );
  }
  return (
    <QueryScreen
      query={query}
      header={<StackHeader title={t('charges.link.title')} />}
      footer={(request) => (
        <>
          <Button label={t('common.done')} onPress={goBack} />
          {request.status === 'open' && <CancelLinkButton request={request} />}
        </>
      )}
    >
      {(request) =>
        request.status === 'open' ? (
          <OpenLink request={request} />
        ) : (
          <EmptyState
            icon="link-off"
            tone="muted"
            title={t(
              request.status === 'expired'
                ? 'charges.link.closedTitle.expired'
                : 'charges.link.closedTitle.cancelled',
            )}
            body={t('charges.link.closedBody', { name: request.clientName })}
          />
        )
      }
    </QueryScreen>
  );
}
