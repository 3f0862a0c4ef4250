import { useEffect, type ReactElement } from 'react';
import { useFieldArray, useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { FormTextField } from '@/components/ui/form-fields';
import { IconButton } from '@/components/ui/icon-button';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';
import {
  readPercent,
  sumMemberBasisPoints,
  type FormationValues,
} from '@/lib/formations/form-values';
import { createTextValidator } from '@/lib/validation';
import { FULL_OWNERSHIP_BASIS_POINTS, MAXIMUM_MEMBER_COUNT, splitEvenly } from '@/shared/formation';
import { LIMITS } from '@/shared/limits';

const TOTAL_TONES = { complete: 'success', under: 'warning', over: 'error' } as const;

function OwnershipTotal({ totalBasisPoints }: { totalBasisPoints: number }): ReactElement {
  const { t } = useTranslation();
  const gapBasisPoints = FULL_OWNERSHIP_BASIS_POINTS - totalBasisPoints;
  const incompleteStatus = gapBasisPoints > 0 ? 'under' : 'over';
  const status = gapBasisPoints === 0 ? 'complete' : incompleteStatus;
  const totalLabel = t('business.wizard.members.total', { percent: totalBasisPoints / 100 });
  return (
    <Card>
      <View
        aria-live="polite"
        className="flex-row flex-wrap items-baseline justify-between gap-x-3"
      >
        <Text variant="section">{totalLabel}</Text>
        <Text variant="label" color={TOTAL_TONES[status]}>
          {t(`business.wizard.members.${status}`, { percent: Math.abs(gapBasisPoints) / 100 })}
        </Text>
      </View>
      <ProgressBar
        fraction={totalBasisPoints / FULL_OWNERSHIP_BASIS_POINTS}
        label={totalLabel}
        tone={TOTAL_TONES[status]}
      />
    </Card>
  );
}

function MemberFields({ index, onRemove }: { index: number; onRemove?(): void }): ReactElement {
  const { t } = useTranslation();
  const { control, getValues, setFocus } = useFormContext<FormationValues>();
  const number = index + 1;
  return (
    <View className="flex-row items-start gap-2">
      <FormTextField
        control={control}
        name={`members.${index}.name`}
        validate={createTextValidator()}
        label={t(`business.wizard.members.name.${getValues('entityType')}`, { number })}
        maxLength={LIMITS.nameLength}
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="next"
        onSubmitEditing={() => setFocus(`members.${index}.percent`)}
        className="flex-1"
      />
      <FormTextField
        control={control}
        name={`members.${index}.percent`}
        validate={(text) =>
          readPercent(text) > 0 ? undefined : t('business.wizard.members.invalidShare')
        }
        label={t('business.wizard.members.share')}
        aria-label={t('business.wizard.members.shareOf', { number })}
        suffix="%"
        keyboardType="decimal-pad"
        selectTextOnFocus
        className="w-[108px]"
      />
      {onRemove && (
        <View className="-ml-2 -mr-3 mt-[26px]">
          <IconButton
            icon="remove-circle-outline"
            label={t('business.wizard.members.remove', { number })}
            onPress={onRemove}
          />
        </View>
      )}
    </View>
  );
}

export function MembersStep(): ReactElement {
  const { t } = useTranslation();
  const { control, setValue, clearErrors } = useFormContext<FormationValues>();
  const { fields, append, remove } = useFieldArray({ control, name: 'members' });
  const totalBasisPoints = sumMemberBasisPoints(useWatch({ control, name: 'members' }));

  // A refusal names the total, so it is out of date as soon as the total changes.
  useEffect(() => clearErrors('root'), [totalBasisPoints, clearErrors]);

  function applyEvenSplit(): void {
    for (const [index, percent] of splitEvenly(fields.length).entries()) {
      setValue(`members.${index}.percent`, String(percent), {
        shouldDirty: true,
        shouldValidate: true,
      });
    }
  }

  return (
    <>
      <OwnershipTotal totalBasisPoints={totalBasisPoints} />
      {fields.map(({ id }, index) => (
        <MemberFields
          key={id}
          index={index}
          onRemove={fields.length > 1 ? () => remove(index) : undefined}
        />
      ))}
      <View className="flex-row flex-wrap gap-2">
        <Button
          label={t('business.wizard.members.add')}
          variant="tinted"
          className="min-h-11 grow px-3"
          isDisabled={fields.length >= MAXIMUM_MEMBER_COUNT}
          onPress={() => append({ name: '', percent: '' })}
        />
        <Button
          label={t('business.wizard.members.splitEvenly')}
          variant="tinted"
          className="min-h-11 grow px-3"
          onPress={applyEvenSplit}
        />
      </View>
    </>
  );
}
