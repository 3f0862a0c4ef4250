import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { getServiceInfoOptions } from '@/lib/api/generated/@tanstack/react-query.gen';
import { useDeviceServices } from '@/lib/device/services';
import { showToast } from '@/lib/stores/toast';

export function useSupport(): {
  supportEmail: string | undefined;
  contactSupport(): Promise<void>;
} {
  const { t } = useTranslation();
  const { composeEmail, copyText } = useDeviceServices();
  const supportEmail = useQuery(getServiceInfoOptions()).data?.supportEmail;

  async function contactSupport(): Promise<void> {
    if (!supportEmail) return showToast(t('common.errors.offline'), 'error');
    try {
      await composeEmail(supportEmail);
    } catch {
      await copyText(supportEmail);
      showToast(t('common.errors.noMailApp', { address: supportEmail }));
    }
  }

  return { supportEmail, contactSupport };
}
