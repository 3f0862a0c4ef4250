import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import type { Plan } from '@/lib/api/generated';
import { getPlanOptions, updatePlanMutation } from '@/lib/api/generated/@tanstack/react-query.gen';
import { formatLongDate } from '@/lib/dates';
import { useIsOffline } from '@/lib/stores/connection';
import { showToast } from '@/lib/stores/toast';
import { formatAmount } from '@/shared/amounts';

type Change = 'deactivate' | 'reactivate';

function ActivationSheet({
  plan,
  change,
  onClose,
}: {
  plan: Plan;
  change: Change;
  onClose(): void;
}): ReactElement {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const path = { id: plan.id };
  const update = useMutation({
    ...updatePlanMutation(),
    onSuccess(updatedPlan) {
      queryClient.setQueryData(getPlanOptions({ path }).queryKey, updatedPlan);
      onClose();
      showToast(t(`plans.${change}.done`));
    },
  });
  return (
    <ConfirmSheet
      isOpen
      isDestructive={change === 'deactivate'}
      title={t(`plans.${change}.title`)}
      body={t(`plans.${change}.body`, {
        name: plan.clientName,
        amount: formatAmount(plan.amountCents),
        date: formatLongDate(plan.nextRunAt),
      })}
      confirmLabel={t(`plans.${change}.confirm`)}
      cancelLabel={t(`plans.${change}.cancel`)}
      request={update}
      onConfirm={() => update.mutate({ path, body: { active: change === 'reactivate' } })}
      onClose={onClose}
    />
  );
}

/** Deactivates an active plan or reactivates a stopped one, after a confirmation. */
export function ActivationButton({ plan }: { plan: Plan }): ReactElement {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  // Fixed when the sheet opens, so that a refetch cannot turn one question into its opposite.
  const [requestedChange, setRequestedChange] = useState<Change | null>(null);
  const change = plan.active ? 'deactivate' : 'reactivate';
  return (
    <>
      <Button
        variant={plan.active ? 'secondary' : 'primary'}
        label={t(`plans.${change}.label`)}
        isDisabled={isOffline}
        onPress={() => setRequestedChange(change)}
      />
      {requestedChange && (
        <ActivationSheet
          plan={plan}
          change={requestedChange}
          onClose={() => setRequestedChange(null)}
        />
      )}
    </>
  );
}
