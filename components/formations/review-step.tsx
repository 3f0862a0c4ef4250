import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card, Divider } from '@/components/ui/card';
import { Notice } from '@/components/ui/notice';
import { SectionHeader } from '@/components/ui/section-header';
import { SummaryRow } from '@/components/ui/summary-row';
import { useFormationFees } from '@/hooks/formations/use-formation-fees';
import { formatRoundAmount } from '@/lib/amounts';
import type { FormationFeeEstimate } from '@/lib/api/generated';
import { buildFormationInput, type FormationValues } from '@/lib/formations/form-values';
import type { FormationStep } from '@/shared/formation';
import { FeeNote } from './fee-note';
import { FilingDetails } from './filing-details';

function CostCard({
  fees,
  hasProvidedAgent,
}: {
  fees: FormationFeeEstimate;
  hasProvidedAgent: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const agentFeeCents = hasProvidedAgent ? fees.agentYearlyFeeCents : 0;
  const totalCents = fees.filingFeeCents + fees.yearlyFeeCents + agentFeeCents;
  return (
    <Card>
      <SummaryRow
        label={t('business.fees.filing')}
        value={formatRoundAmount(fees.filingFeeCents)}
      />
      <SummaryRow
        label={t('business.fees.yearly')}
        value={formatRoundAmount(fees.yearlyFeeCents)}
      />
      {hasProvidedAgent && (
        <SummaryRow label={t('business.fees.agent')} value={formatRoundAmount(agentFeeCents)} />
      )}
      <Divider />
      <SummaryRow
        isTotal
        label={t('business.fees.firstYear')}
        value={formatRoundAmount(totalCents)}
      />
    </Card>
  );
}

export function ReviewStep({ onEdit }: { onEdit(step: FormationStep): void }): ReactElement {
  const { t } = useTranslation();
  const values = useFormContext<FormationValues>().getValues();
  const [fees] = useFormationFees(values);
  return (
    <>
      <FilingDetails filing={buildFormationInput(values, 'review')} onEdit={onEdit} />
      <SectionHeader title={t('business.wizard.review.costs')} />
      {fees && <CostCard fees={fees} hasProvidedAgent={values.agentKind === 'provided'} />}
      <FeeNote />
      <Notice body={t('business.wizard.review.notCharged')} />
    </>
  );
}
