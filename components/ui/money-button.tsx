import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { MoneyActionState } from '@/hooks/use-money-action';
import { useIsOffline } from '@/lib/stores/connection';
import { Button, type ButtonProps } from './button';
import { ErrorNotice, Notice } from './notice';

/**
 * A button that leads to moving money: disabled while offline, with the reason above it. Pass the
 * `action` that it submits to show "Checking" and a refusal too.
 */
export function MoneyButton({
  action,
  ...button
}: ButtonProps & { action?: MoneyActionState }): ReactElement {
  const { t } = useTranslation();
  const isOffline = useIsOffline();

  if (action?.isChecking) {
    return (
      <>
        <Notice
          icon="hourglass-top"
          title={t('common.checking.title')}
          body={t('common.checking.body')}
        />
        <Button {...button} label={t('common.checking.label')} isLoading />
      </>
    );
  }
  return (
    <>
      {isOffline ? (
        <Notice
          tone="warning"
          icon="cloud-off"
          title={t('common.offline.title')}
          body={t('common.offline.actionsPaused')}
        />
      ) : (
        <ErrorNotice error={action?.error} />
      )}
      <Button
        {...button}
        isDisabled={isOffline || button.isDisabled}
        isLoading={action?.isPending || button.isLoading}
      />
    </>
  );
}
