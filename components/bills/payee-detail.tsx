import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { StackHeader } from '@/components/ui/header';
import { IconButton } from '@/components/ui/icon-button';
import { PagedList } from '@/components/ui/paged-list';
import { ScreenFrame } from '@/components/ui/screen';
import { SectionHeader } from '@/components/ui/section-header';
import { Text } from '@/components/ui/text';
import { useConfirmation } from '@/hooks/use-confirmation';
import { usePagedQuery } from '@/hooks/use-paged-query';
import type { Payee } from '@/lib/api/generated';
import { removePayee } from '@/lib/api/generated/sdk.gen';
import { listBillPaymentsInfiniteOptions } from '@/lib/api/generated/@tanstack/react-query.gen';
import { goBack } from '@/lib/navigation';
import { useIsOffline } from '@/lib/stores/connection';
import { showToast } from '@/lib/stores/toast';
import { CategoryIcon } from './category-icon';
import { PaymentRow } from './payment-row';

function PayeeHeading({ payee }: { payee: Payee }): ReactElement {
  const { t } = useTranslation();
  const account = t('bills.account', { number: payee.accountAtBiller });
  return (
    <View className="items-center gap-1 pb-2">
      <CategoryIcon category={payee.category} size="medium" />
      <Text role="heading" variant="heading" className="mt-1 text-center">
        {payee.name}
      </Text>
      <Text variant="caption" color="muted" className="text-center">
        {payee.nickname ? `${payee.billerName} · ${account}` : account}
      </Text>
      {payee.isRemoved && <Badge label={t('bills.payee.removed')} />}
    </View>
  );
}

export function PayeeDetail({ payee }: { payee: Payee }): ReactElement {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const payments = usePagedQuery(listBillPaymentsInfiniteOptions({ query: { payeeId: payee.id } }));
  const removal = useConfirmation({
    sendRequest: () => removePayee({ path: { id: payee.id } }),
    onSuccess() {
      showToast(t('bills.payee.removed'));
      goBack();
    },
  });

  const header = (
    <StackHeader title={t('bills.payee.title')}>
      {!payee.isRemoved && (
        <IconButton
          icon="delete-outline"
          label={t('bills.payee.remove')}
          isDisabled={isOffline}
          onPress={removal.openSheet}
        />
      )}
    </StackHeader>
  );
  const footer = !payee.isRemoved && (
    <Button
      label={t('bills.payee.pay')}
      isDisabled={isOffline}
      onPress={() => router.push(`/bills/pay?payeeId=${payee.id}`)}
    />
  );
  const listHeader = (
    <>
      <PayeeHeading payee={payee} />
      <SectionHeader title={t('bills.history')} />
    </>
  );
  return (
    <ScreenFrame header={header} footer={footer}>
      <PagedList
        query={payments}
        header={listHeader}
        renderRow={(payment) => <PaymentRow payment={payment} showsPayee={false} />}
        empty={<Text color="muted">{t('bills.noPayments')}</Text>}
      />
      <ConfirmSheet
        {...removal.sheetProps}
        title={t('bills.payee.removeTitle', { name: payee.name })}
        body={t('bills.payee.removeBody')}
        confirmLabel={t('bills.payee.remove')}
        isDestructive
      />
    </ScreenFrame>
  );
}
