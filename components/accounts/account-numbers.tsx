import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Pressable, View } from 'react-native';
import { ListGroup } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useColors } from '@/hooks/use-colors';
import { getErrorMessage } from '@/lib/api/errors';
import type { Account } from '@/lib/api/generated';
import { getAccountNumbers } from '@/lib/api/generated/sdk.gen';
import { useDeviceServices } from '@/lib/device/services';
import { showToast } from '@/lib/stores/toast';
import { buildInsuranceStatement } from '@/shared/deposit-insurance';

interface NumberCellProps {
  label: string;
  mask: string;
  digits: string | undefined;
  isLoading: boolean;
  onReveal(): void;
}

function NumberCell({ label, mask, digits, isLoading, onReveal }: NumberCellProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { copyText } = useDeviceServices();

  async function copyDigits(text: string): Promise<void> {
    await copyText(text);
    showToast(t('accounts.numbers.copied', { label }));
  }

  return (
    <Pressable
      role="button"
      aria-label={
        digits
          ? t('accounts.numbers.copy', { label, digits })
          : t('accounts.numbers.show', { label })
      }
      disabled={isLoading}
      onPress={() => (digits ? void copyDigits(digits) : onReveal())}
      className="grow py-3 pl-4 pr-2 active:bg-muted-tint"
    >
      <Text variant="caption" color="muted">
        {label}
      </Text>
      <View className="flex-row items-center gap-2">
        <Text variant="row">{digits ?? mask}</Text>
        {isLoading ? (
          <ActivityIndicator color={colors.primary} />
        ) : (
          <Icon name={digits ? 'content-copy' : 'visibility'} size={18} color="primary" />
        )}
      </View>
    </Pressable>
  );
}

function InsuranceRow({ bankName }: { bankName: string }): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Pressable
        role="button"
        onPress={() => setIsOpen(true)}
        className="min-h-11 flex-row items-center gap-2 py-2 pl-4 pr-3 active:bg-muted-tint"
      >
        <Icon name="verified-user" size={16} color="muted" />
        <Text variant="caption" color="muted" className="flex-1">
          {t('accounts.detail.insuranceSummary', { bankName })}
        </Text>
        <Icon name="chevron-right" size={20} color="muted" />
      </Pressable>
      <Sheet
        isOpen={isOpen}
        title={t('accounts.detail.insuranceTitle')}
        onClose={() => setIsOpen(false)}
      >
        <Text>{buildInsuranceStatement(bankName)}</Text>
      </Sheet>
    </>
  );
}

/** The routing and account numbers, masked until tapped, above the insurance statement. */
export function AccountNumbers({ account }: { account: Account }): ReactElement {
  const { t } = useTranslation();
  // A mutation, so that the numbers never enter the query cache and are dropped with this screen.
  const { data, isPending, mutate } = useMutation({
    meta: { isReadOnly: true },
    mutationFn: async () =>
      (await getAccountNumbers({ path: { id: account.id }, throwOnError: true })).data,
    onError: (error) => showToast(getErrorMessage(error), 'error'),
  });
  const cell = { isLoading: isPending, onReveal: mutate };
  return (
    <ListGroup>
      <View className="flex-row flex-wrap">
        <NumberCell
          {...cell}
          label={t('accounts.numbers.routingNumber')}
          mask="•••••••••"
          digits={data?.routingNumber}
        />
        <NumberCell
          {...cell}
          label={t('accounts.numbers.accountNumber')}
          mask={`••••${account.last4}`}
          digits={data?.accountNumber}
        />
      </View>
      <InsuranceRow bankName={account.institution} />
    </ListGroup>
  );
}
