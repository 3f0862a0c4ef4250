import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui/notice';
import { useCurrentUser } from '@/hooks/use-current-user';
import { getErrorMessage } from '@/lib/api/errors';
import { updateProfileMutation } from '@/lib/api/generated/@tanstack/react-query.gen';
import { showToast } from '@/lib/stores/toast';

/** Offers to put a filed company's name on new invoices, unless it is there already. */
export function BusinessNameOffer({ name }: { name: string }): ReactElement | null {
  const { t } = useTranslation();
  const { data: user } = useCurrentUser();
  const update = useMutation({
    ...updateProfileMutation(),
    onSuccess: () => showToast(t('business.invoiceName.saved')),
    onError: (error) => showToast(getErrorMessage(error), 'error'),
  });
  const currentName = user?.businessName ?? user?.legalName;
  if (!currentName || currentName === name) return null;
  return (
    <Notice
      icon="receipt-long"
      body={t('business.invoiceName.body', { name: currentName })}
      action={{
        label: t('business.invoiceName.action'),
        onPress: () => update.mutate({ body: { businessName: name } }),
      }}
    />
  );
}
