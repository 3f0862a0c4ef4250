import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChargeCheckout } from '@/components/charges/charge-checkout';
import { PayerField } from '@/components/charges/payer-field';
import { SegmentedControl } from '@/components/ui/choices';
import { FormAmountInput, FormTextField } from '@/components/ui/form-fields';
import { StackHeader } from '@/components/ui/header';
import { MoneyButton } from '@/components/ui/money-button';
import { Screen } from '@/components/ui/screen';
import { usePayer } from '@/hooks/charges/use-payer';
import { useAppForm } from '@/hooks/use-app-form';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import type { ChargeDraft } from '@/lib/charges/charge-draft';
import { createAmountValidator, createTextValidator, readAmountCents } from '@/lib/validation';
import { LIMITS } from '@/shared/limits';

const SCHEDULES = ['once', 'weekly', 'monthly'] as const;

export default function NewChargeScreen(): ReactElement {
  const { t } = useTranslation();
  const form = useAppForm({ amount: '', description: '' });
  const { isDirty, isSubmitted } = form.formState;
  const [payer, setPayer] = usePayer();
  const params = useLocalSearchParams<{ interval?: string }>();
  const [schedule, setSchedule] = useState(
    SCHEDULES.find((value) => value === params.interval) ?? 'once',
  );
  const [draft, setDraft] = useState<ChargeDraft | null>(null);
  const discardGuard = useDiscardGuard(isDirty && !draft);

  if (draft) return <ChargeCheckout draft={draft} onEdit={() => setDraft(null)} />;

  const reviewCharge = form.handleSubmit(({ amount, description }) => {
    const amountCents = readAmountCents(amount);
    if (!payer || !amountCents) return;
    const interval = schedule === 'once' ? undefined : schedule;
    setDraft({
      client: payer,
      amountCents,
      interval,
      description: description.trim() || undefined,
    });
  });
  return (
    <Screen
      header={<StackHeader title={t('charges.form.title')} leading="close" />}
      footer={<MoneyButton label={t('charges.form.review')} onPress={reviewCharge} />}
    >
      <FormAmountInput
        control={form.control}
        name="amount"
        validate={createAmountValidator()}
        label={t('charges.form.amount')}
        autoFocus={!isDirty}
      />
      <SegmentedControl
        options={SCHEDULES.map((value) => ({ value, label: t(`charges.interval.${value}`) }))}
        value={schedule}
        onChange={(value) => setSchedule(value)}
      />
      <PayerField payer={payer} isSubmitted={isSubmitted} onChange={setPayer} />
      <FormTextField
        control={form.control}
        name="description"
        validate={createTextValidator({ isRequired: false, maximumLength: LIMITS.memoLength })}
        label={t('charges.form.description')}
        placeholder={t('charges.form.descriptionPlaceholder')}
        hint={t('charges.form.descriptionHint')}
        isOptional
        returnKeyType="done"
      />
      {discardGuard.sheet}
    </Screen>
  );
}
