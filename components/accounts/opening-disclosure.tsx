import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui/notice';
import { buildServerUrl } from '@/lib/api/client';
import { getPartnerBankOptions } from '@/lib/api/generated/@tanstack/react-query.gen';
import { useDeviceServices } from '@/lib/device/services';
import { buildInsuranceStatement } from '@/shared/deposit-insurance';

export function OpeningDisclosure(): ReactElement {
  const { t } = useTranslation();
  const { browser } = useDeviceServices();
  const bankName = useQuery(getPartnerBankOptions()).data?.name ?? t('accounts.setup.partnerBank');
  return (
    <Notice
      icon="verified-user"
      body={`${buildInsuranceStatement(bankName)} ${t('accounts.setup.consent')}`}
      action={{
        label: t('accounts.setup.readTerms'),
        onPress: () => void browser.openPage(buildServerUrl('/legal/terms')),
      }}
    />
  );
}
