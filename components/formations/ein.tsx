import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { Text } from '@/components/ui/text';
import { cacheFormation } from '@/hooks/formations/use-formation';
import { useConfirmation } from '@/hooks/use-confirmation';
import { requestEin } from '@/lib/api/generated/sdk.gen';
import { useDeviceServices } from '@/lib/device/services';
import { useIsOffline } from '@/lib/stores/connection';
import { showToast } from '@/lib/stores/toast';

export function EinCard({ ein }: { ein: string }): ReactElement {
  const { t } = useTranslation();
  const { copyText } = useDeviceServices();

  async function copyEin(): Promise<void> {
    await copyText(ein);
    showToast(t('business.ein.copied'));
  }

  return (
    <Card className="gap-1">
      <Text variant="label" color="muted">
        {t('business.ein.label')}
      </Text>
      <Text variant="title" selectable>
        {ein}
      </Text>
      <Button
        label={t('business.ein.copy')}
        icon="content-copy"
        variant="tinted"
        className="mt-2 min-h-11"
        onPress={copyEin}
      />
    </Card>
  );
}

export function EinRequestButton({ formationId }: { formationId: string }): ReactElement {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const request = useConfirmation({
    sendRequest: () => requestEin({ path: { id: formationId } }),
    onSuccess({ data: formation }) {
      cacheFormation(formation);
      if (!formation.einFailureReason) showToast(t('business.ein.requested'));
    },
  });
  return (
    <>
      <Button
        label={t('business.ein.request')}
        isDisabled={isOffline}
        onPress={request.openSheet}
      />
      <ConfirmSheet
        {...request.sheetProps}
        title={t('business.ein.requestTitle')}
        body={t('business.ein.requestBody')}
        confirmLabel={t('business.ein.send')}
      />
    </>
  );
}
