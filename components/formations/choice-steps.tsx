import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Divider } from '@/components/ui/card';
import { OptionCard } from '@/components/ui/choices';
import { SummaryRow } from '@/components/ui/summary-row';
import { Text } from '@/components/ui/text';
import { useFormationFees } from '@/hooks/formations/use-formation-fees';
import { formatRoundAmount } from '@/lib/amounts';
import type { FormationFeeEstimate } from '@/lib/api/generated';
import { fitSuffix, type FormationValues } from '@/lib/formations/form-values';
import { ENTITY_TYPES, type EntityType } from '@/shared/formation';
import { US_STATES } from '@/shared/identity';
import { FeeNote } from './fee-note';

const ENTITY_ICONS = { llc: 'storefront', c_corp: 'apartment' } as const;
const STATE_CHOICES = [
  { state: 'WY', icon: 'landscape' },
  { state: 'DE', icon: 'account-balance' },
] as const;

/** Shows one estimate's fees, or the range of several. */
function OptionCosts({ estimates }: { estimates: FormationFeeEstimate[] }): ReactElement | null {
  const { t } = useTranslation();
  if (estimates.length === 0) return null;

  function formatFee(field: 'filingFeeCents' | 'yearlyFeeCents'): string {
    const feesCents = estimates.map((estimate) => estimate[field]);
    const lowest = formatRoundAmount(Math.min(...feesCents));
    const highest = formatRoundAmount(Math.max(...feesCents));
    return lowest === highest ? lowest : t('business.fees.range', { lowest, highest });
  }

  return (
    <>
      <Divider />
      <View>
        <SummaryRow label={t('business.fees.toFile')} value={formatFee('filingFeeCents')} />
        <SummaryRow label={t('business.fees.eachYear')} value={formatFee('yearlyFeeCents')} />
      </View>
    </>
  );
}

/** Returns a function that changes the entity type, and the name's suffix with it. */
export function useEntityTypeChange(): (entityType: EntityType) => void {
  const { setValue, getValues, clearErrors } = useFormContext<FormationValues>();
  return (entityType) => {
    setValue('entityType', entityType, { shouldDirty: true });
    setValue('name', fitSuffix(getValues('name'), entityType), { shouldDirty: true });
    clearErrors('name');
  };
}

export function EntityStep(): ReactElement {
  const { t } = useTranslation();
  const selectedType = useWatch<FormationValues, 'entityType'>({ name: 'entityType' });
  const changeEntityType = useEntityTypeChange();
  const estimates = useFormationFees();
  return (
    <>
      {ENTITY_TYPES.map((entityType) => (
        <OptionCard
          key={entityType}
          icon={ENTITY_ICONS[entityType]}
          title={t(`business.entityTypes.${entityType}`)}
          subtitle={t(`business.wizard.entity.${entityType}.subtitle`)}
          isSelected={entityType === selectedType}
          onPress={() => changeEntityType(entityType)}
        >
          <Text>{t(`business.wizard.entity.${entityType}.detail`)}</Text>
          <OptionCosts estimates={estimates.filter((fees) => fees.entityType === entityType)} />
        </OptionCard>
      ))}
      <FeeNote />
    </>
  );
}

export function StateStep(): ReactElement {
  const { t } = useTranslation();
  const { control, setValue } = useFormContext<FormationValues>();
  const [entityType, selectedState] = useWatch({ control, name: ['entityType', 'state'] });
  const estimates = useFormationFees({ entityType });
  return (
    <>
      {STATE_CHOICES.map(({ state, icon }) => (
        <OptionCard
          key={state}
          icon={icon}
          title={US_STATES[state]}
          subtitle={t(`business.wizard.state.${state}.subtitle`)}
          isSelected={state === selectedState}
          onPress={() => setValue('state', state, { shouldDirty: true })}
        >
          <Text>{t(`business.wizard.state.${state}.detail`)}</Text>
          <OptionCosts estimates={estimates.filter((fees) => fees.state === state)} />
        </OptionCard>
      ))}
      <FeeNote />
    </>
  );
}
