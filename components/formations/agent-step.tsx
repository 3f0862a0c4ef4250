import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { OptionCard } from '@/components/ui/choices';
import { FormTextField } from '@/components/ui/form-fields';
import { SummaryRow } from '@/components/ui/summary-row';
import { useFormationFees } from '@/hooks/formations/use-formation-fees';
import { formatRoundAmount } from '@/lib/amounts';
import type { FormationValues } from '@/lib/formations/form-values';
import { createTextValidator } from '@/lib/validation';
import { isPostOfficeBox, isZipCodeInState, type FormationState } from '@/shared/formation';
import { US_STATES } from '@/shared/identity';
import { LIMITS } from '@/shared/limits';

const validateText = createTextValidator();

function OwnAgentFields({ state }: { state: FormationState }): ReactElement {
  const { t } = useTranslation();
  const { control, setFocus } = useFormContext<FormationValues>();
  const textProps = {
    control,
    maxLength: LIMITS.nameLength,
    autoCapitalize: 'words',
    returnKeyType: 'next',
  } as const;
  return (
    <>
      <FormTextField
        {...textProps}
        name="registeredAgent.name"
        validate={validateText}
        label={t('business.wizard.agent.name')}
        onSubmitEditing={() => setFocus('registeredAgent.line1')}
      />
      <FormTextField
        {...textProps}
        name="registeredAgent.line1"
        validate={(text) =>
          isPostOfficeBox(text) ? t('business.wizard.agent.postOfficeBox') : validateText(text)
        }
        label={t('auth.onboarding.line1')}
        onSubmitEditing={() => setFocus('registeredAgent.city')}
      />
      <View className="flex-row gap-3">
        <FormTextField
          {...textProps}
          name="registeredAgent.city"
          validate={validateText}
          label={t('auth.onboarding.city')}
          onSubmitEditing={() => setFocus('registeredAgent.zip')}
          className="flex-[3]"
        />
        <FormTextField
          control={control}
          name="registeredAgent.zip"
          validate={(text) =>
            isZipCodeInState(text, state)
              ? undefined
              : t('business.wizard.agent.invalidZip', { state: US_STATES[state] })
          }
          label={t('auth.onboarding.zip')}
          keyboardType="number-pad"
          className="flex-[2]"
        />
      </View>
    </>
  );
}

export function AgentStep(): ReactElement {
  const { t } = useTranslation();
  const { control, setValue } = useFormContext<FormationValues>();
  const [entityType, state, agentKind] = useWatch({
    control,
    name: ['entityType', 'state', 'agentKind'],
  });
  const [fees] = useFormationFees({ entityType, state });
  return (
    <>
      <OptionCard
        icon="verified"
        title={t('business.wizard.agent.provided')}
        subtitle={t('business.wizard.agent.providedSubtitle')}
        isSelected={agentKind === 'provided'}
        onPress={() => setValue('agentKind', 'provided', { shouldDirty: true })}
      >
        {fees && (
          <SummaryRow
            label={t('business.fees.eachYear')}
            value={formatRoundAmount(fees.agentYearlyFeeCents)}
          />
        )}
      </OptionCard>
      <OptionCard
        icon="person-pin-circle"
        title={t('business.wizard.agent.own')}
        subtitle={t('business.wizard.agent.ownSubtitle', { state: US_STATES[state] })}
        isSelected={agentKind === 'own'}
        onPress={() => setValue('agentKind', 'own', { shouldDirty: true })}
      />
      {agentKind === 'own' && <OwnAgentFields state={state} />}
    </>
  );
}
