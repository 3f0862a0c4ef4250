import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AmountHero } from '@/components/ui/amount-hero';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { StackHeader } from '@/components/ui/header';
import { IconButton } from '@/components/ui/icon-button';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import type { MoneyActionState } from '@/hooks/use-money-action';
import { getErrorMessage } from '@/lib/api/errors';
import type { ChargeDraft } from '@/lib/charges/charge-draft';
import type { CardReadResult, Reader } from '@/lib/device/reader';
import { ReaderPairing } from './reader-pairing';

interface ReaderPaymentProps {
  reader: Reader;
  draft: ChargeDraft;
  action: MoneyActionState;
  declineReason: string | null;
  onCardRead(token: string): void;
  onCancel(): void;
}

/** Waits for a card for as long as it is mounted. */
function CardPrompt({
  reader,
  amountCents,
  deviceName,
  onResult,
}: {
  reader: Reader;
  amountCents: number;
  deviceName: string;
  onResult(result: CardReadResult): void;
}): ReactElement {
  const { t } = useTranslation();
  const reportResult = useEffectEvent(onResult);

  useEffect(() => {
    const controller = new AbortController();
    void reader
      .collectCard({ amountCents, signal: controller.signal })
      .catch((): CardReadResult => ({ status: 'disconnected' }))
      .then((result) => {
        if (!controller.signal.aborted) reportResult(result);
      });
    return () => controller.abort();
  }, [reader, amountCents]);

  return (
    <EmptyState
      icon="credit-card"
      title={t('charges.reader.waitingTitle')}
      body={t('charges.reader.waitingBody', { name: deviceName })}
    />
  );
}

/** Pairs a reader if none is connected, reads a card, and shows what became of it. */
export function ReaderPayment({
  reader,
  draft,
  action,
  declineReason,
  onCardRead,
  onCancel,
}: ReaderPaymentProps): ReactElement {
  const { t } = useTranslation();
  const [device, setDevice] = useState(() => reader.getConnectedDevice());
  const [readResult, setReadResult] = useState<CardReadResult | null>(null);
  const failureReason = action.error ? getErrorMessage(action.error) : declineReason;
  const canRetry =
    readResult?.status === 'unreadable' ||
    (readResult?.status === 'read' && failureReason !== null);

  function handleReadResult(result: CardReadResult): void {
    setReadResult(result);
    if (result.status === 'read') onCardRead(result.token);
    if (result.status === 'cancelled') onCancel();
    if (result.status === 'disconnected') setDevice(null);
  }

  async function disconnectReader(): Promise<void> {
    setDevice(null);
    setReadResult(null);
    await reader.disconnect();
  }

  function renderCardState(deviceName: string): ReactElement {
    if (readResult?.status === 'unreadable') {
      return (
        <EmptyState
          icon="credit-card-off"
          tone="warning"
          title={t('charges.reader.unreadableTitle')}
          body={t('charges.reader.unreadableBody')}
        />
      );
    }
    if (readResult?.status !== 'read') {
      return (
        <CardPrompt
          reader={reader}
          amountCents={draft.amountCents}
          deviceName={deviceName}
          onResult={handleReadResult}
        />
      );
    }
    if (failureReason) {
      return (
        <EmptyState
          icon="credit-card-off"
          tone="error"
          title={t('charges.review.declined')}
          body={failureReason}
        />
      );
    }
    return action.isChecking ? (
      <EmptyState
        icon="hourglass-top"
        title={t('common.checking.title')}
        body={t('common.checking.body')}
      />
    ) : (
      <EmptyState
        icon="hourglass-top"
        title={t(`charges.reader.processing.${readResult.entryMode}`)}
        body={t('charges.reader.processingBody')}
      />
    );
  }

  const header = (
    <StackHeader title={t('charges.reader.title')}>
      {device && !action.isPending && (
        <IconButton
          icon="link-off"
          label={t('charges.reader.disconnect')}
          onPress={disconnectReader}
        />
      )}
    </StackHeader>
  );
  const footer = !action.isPending && (
    <>
      {canRetry && (
        <Button label={t('charges.reader.tryAgain')} onPress={() => setReadResult(null)} />
      )}
      <Button
        variant={canRetry ? 'plain' : 'secondary'}
        label={t('charges.reader.otherWay')}
        onPress={onCancel}
      />
    </>
  );
  return (
    <Screen header={header} footer={footer}>
      {device ? (
        <>
          <AmountHero
            label={t('charges.review.label', { name: draft.client.name })}
            amountCents={draft.amountCents}
          />
          {renderCardState(device.name)}
        </>
      ) : (
        <>
          {readResult?.status === 'disconnected' && (
            <Notice tone="warning" body={t('charges.reader.disconnected')} />
          )}
          <ReaderPairing reader={reader} onConnected={setDevice} />
        </>
      )}
    </Screen>
  );
}
