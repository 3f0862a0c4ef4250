import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './button';
import { ErrorNotice } from './notice';
import { Sheet } from './sheet';
import { Text } from './text';

interface ConfirmSheetProps {
  isOpen: boolean;
  title: string;
  body: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** The mutation or money action that `onConfirm` starts. */
  request?: { isPending: boolean; error: unknown };
  onConfirm(): void;
  onClose(): void;
  children?: ReactNode;
}

export function ConfirmSheet({
  body,
  confirmLabel,
  cancelLabel,
  isDestructive,
  request,
  onConfirm,
  children,
  ...sheet
}: ConfirmSheetProps): ReactElement {
  const { t } = useTranslation();
  const footer = (
    <>
      <ErrorNotice error={request?.error} />
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'destructive' : 'primary'}
        isLoading={request?.isPending}
        onPress={onConfirm}
      />
      <Button label={cancelLabel ?? t('common.cancel')} variant="plain" onPress={sheet.onClose} />
    </>
  );
  return (
    <Sheet {...sheet} footer={footer}>
      <Text color="muted">{body}</Text>
      {children}
    </Sheet>
  );
}
