import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { SettingsButton } from '@/components/settings/settings-button';
import { Button } from '@/components/ui/button';
import { FormError } from '@/components/ui/form-fields';
import { StackHeader } from '@/components/ui/header';
import { PageTitle } from '@/components/ui/page-title';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Screen } from '@/components/ui/screen';
import { useAndroidBack } from '@/hooks/use-android-back';
import { showRequestError, useAppForm } from '@/hooks/use-app-form';
import { getProblem } from '@/lib/api/errors';
import {
  getMeOptions,
  submitIdentityMutation,
} from '@/lib/api/generated/@tanstack/react-query.gen';
import { queryClient } from '@/lib/api/query-client';
import { useOnboardingStore } from '@/lib/stores/onboarding';
import { AddressFields } from './address-fields';
import { BusinessFields } from './business-fields';
import { buildIdentityInput, EMPTY_IDENTITY, type IdentityValues } from './identity-values';
import { PersonalFields } from './personal-fields';

const STEPS = [
  { key: 'personal', Fields: PersonalFields, fieldNames: ['legalName', 'dob', 'ssn'] },
  { key: 'address', Fields: AddressFields, fieldNames: ['address'] },
  {
    key: 'business',
    Fields: BusinessFields,
    fieldNames: ['businessType', 'businessName', 'phone'],
  },
] as const;

function findStepWithError(error: unknown): number {
  const invalidNames = Object.keys(getProblem(error)?.fieldErrors ?? {});
  return STEPS.findIndex(({ fieldNames }) =>
    fieldNames.some((name) => invalidNames.some((invalidName) => invalidName.startsWith(name))),
  );
}

/** The three steps of the identity check. Its values stay in memory: they include the SSN. */
export function IdentityForm(): ReactElement {
  const { t } = useTranslation();
  const form = useAppForm<IdentityValues>(EMPTY_IDENTITY);
  const [stepIndex, setStepIndex] = useState(0);
  const { key, Fields, fieldNames } = STEPS[stepIndex] ?? STEPS[0];
  const isLastStep = stepIndex === STEPS.length - 1;

  const submission = useMutation({
    ...submitIdentityMutation(),
    onSuccess(user) {
      useOnboardingStore.setState({ hasUnseenResult: true });
      queryClient.setQueryData(getMeOptions().queryKey, user);
    },
    onError(error) {
      const invalidStepIndex = findStepWithError(error);
      if (invalidStepIndex >= 0) setStepIndex(invalidStepIndex);
      showRequestError(form, error);
    },
  });

  // This is the first screen of its stack, so Android's back button would close the app.
  useAndroidBack(() => {
    if (stepIndex === 0 || router.canGoBack()) return false;
    setStepIndex(stepIndex - 1);
    return true;
  });

  async function submitStep(): Promise<void> {
    form.clearErrors('root');
    if (!(await form.trigger(fieldNames, { shouldFocus: true }))) return;
    if (isLastStep) submission.mutate({ body: buildIdentityInput(form.getValues()) });
    else setStepIndex(stepIndex + 1);
  }

  const stepLabel = t('auth.onboarding.step', { number: stepIndex + 1, total: STEPS.length });
  const header = (
    <StackHeader
      title={stepLabel}
      leading={stepIndex === 0 ? 'none' : 'back'}
      onLeadingPress={() => setStepIndex(stepIndex - 1)}
    >
      <SettingsButton />
    </StackHeader>
  );
  const footer = (
    <>
      <FormError control={form.control} />
      <Button
        label={t(isLastStep ? 'auth.onboarding.submit' : 'common.continue')}
        isLoading={submission.isPending}
        onPress={submitStep}
      />
    </>
  );
  // The key opens each step scrolled to its top.
  return (
    <Screen key={key} header={header} footer={footer}>
      <ProgressBar fraction={(stepIndex + 1) / STEPS.length} label={stepLabel} />
      <PageTitle
        title={t(`auth.onboarding.${key}.title`)}
        body={t(`auth.onboarding.${key}.body`)}
      />
      <FormProvider {...form}>
        <Fields />
      </FormProvider>
    </Screen>
  );
}
