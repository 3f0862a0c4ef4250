import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chips } from '@/components/ui/choices';
import { FormTextField } from '@/components/ui/form-fields';
import { Notice } from '@/components/ui/notice';
import { PickerField } from '@/components/ui/picker-field';
import { useDebouncedValue } from '@/hooks/use-debounced-value';
import { checkFormationNameOptions } from '@/lib/api/generated/@tanstack/react-query.gen';
import type { FormationValues } from '@/lib/formations/form-values';
import {
  ENTITY_TYPES,
  FORMATION_STATES,
  hasValidSuffix,
  listFlaggedWords,
  NAME_SUFFIXES,
  removeSuffix,
  type FormationState,
} from '@/shared/formation';
import { US_STATES } from '@/shared/identity';
import { LIMITS } from '@/shared/limits';
import { useEntityTypeChange } from './choice-steps';

const CHECK_DELAY_MS = 400;
const STATE_OPTIONS = FORMATION_STATES.map((state) => ({ value: state, label: US_STATES[state] }));

type Availability = 'checking' | 'available' | 'taken' | 'unchecked';

function useNameAvailability(name: string, state: FormationState, isValid: boolean): Availability {
  const isSettled = useDebouncedValue(name, CHECK_DELAY_MS) === name;
  const { data, isError, isPaused } = useQuery({
    ...checkFormationNameOptions({ query: { name, state } }),
    enabled: isValid && isSettled,
    meta: { isTransient: true },
  });
  if (data) return data.isAvailable ? 'available' : 'taken';
  return isError || isPaused ? 'unchecked' : 'checking';
}

function AvailabilityNotice({
  availability,
  state,
}: {
  availability: Availability;
  state: string;
}): ReactElement {
  const { t } = useTranslation();
  switch (availability) {
    case 'checking':
      return (
        <Notice tone="muted" icon="search" body={t('business.wizard.name.checking', { state })} />
      );
    case 'unchecked':
      return <Notice tone="warning" body={t('business.wizard.name.unchecked')} />;
    default:
      return (
        <Notice
          tone={availability === 'available' ? 'success' : 'error'}
          title={t(`business.wizard.name.${availability}`, { state })}
          body={t(`business.wizard.name.${availability}Body`)}
        />
      );
  }
}

export function NameStep(): ReactElement {
  const { t } = useTranslation();
  const { control, setValue, clearErrors } = useFormContext<FormationValues>();
  const [entityType, state, name] = useWatch({ control, name: ['entityType', 'state', 'name'] });
  const changeEntityType = useEntityTypeChange();
  const isValid = hasValidSuffix(name, entityType);
  const availability = useNameAvailability(name.trim(), state, isValid);
  const [flaggedWord] = listFlaggedWords(name);
  const suffixes = NAME_SUFFIXES[entityType];
  const suffixRule = t('business.wizard.name.suffixRule', {
    first: suffixes[0],
    second: suffixes[1],
  });

  function validateName(text: string): string | undefined {
    if (!hasValidSuffix(text, entityType)) return suffixRule;
    const isTaken = availability === 'taken' && text === name;
    return isTaken ? t('business.wizard.name.chooseAnother') : undefined;
  }

  function changeState(selectedState: FormationState): void {
    setValue('state', selectedState, { shouldDirty: true });
    clearErrors('name');
  }

  function changeSuffix(suffix: string): void {
    setValue('name', `${removeSuffix(name)} ${suffix}`, {
      shouldDirty: true,
      shouldValidate: true,
    });
  }

  return (
    <>
      <FormTextField
        control={control}
        name="name"
        validate={validateName}
        label={t('business.wizard.name.label')}
        hint={suffixRule}
        maxLength={LIMITS.nameLength}
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="done"
      />
      <Chips
        options={suffixes.map((suffix) => ({ value: suffix, label: suffix }))}
        value={suffixes.find((suffix) => name.trim().endsWith(` ${suffix}`)) ?? null}
        onChange={changeSuffix}
      />
      {isValid && <AvailabilityNotice availability={availability} state={US_STATES[state]} />}
      {flaggedWord ? (
        <Notice tone="warning" body={t('business.wizard.name.flagged', { word: flaggedWord })} />
      ) : null}
      <View className="flex-row gap-3">
        <PickerField
          label={t('business.wizard.name.entityType')}
          options={ENTITY_TYPES.map((value) => ({
            value,
            label: t(`business.entityTypes.${value}`),
          }))}
          value={entityType}
          onChange={changeEntityType}
          className="flex-1"
        />
        <PickerField
          value={state}
          onChange={changeState}
          label={t('business.wizard.name.state')}
          options={STATE_OPTIONS}
          className="flex-1"
        />
      </View>
    </>
  );
}
