import { useMutation } from '@tanstack/react-query';
import { router, useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef, useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { showRequestError, useAppForm } from '@/hooks/use-app-form';
import { useCurrentUser } from '@/hooks/use-current-user';
import { getProblem } from '@/lib/api/errors';
import type { Formation } from '@/lib/api/generated';
import { createFormation, submitFormation, updateFormation } from '@/lib/api/generated/sdk.gen';
import {
  buildFormationInput,
  buildNewValues,
  buildSavedValues,
  sumMemberBasisPoints,
  type FormationValues,
} from '@/lib/formations/form-values';
import { goBack } from '@/lib/navigation';
import { showToast } from '@/lib/stores/toast';
import {
  FORMATION_STEPS,
  FULL_OWNERSHIP_BASIS_POINTS,
  type FormationStep,
} from '@/shared/formation';
import { cacheFormation } from './use-formation';

const STEP_FIELDS: Record<FormationStep, (keyof FormationValues)[]> = {
  entity: ['entityType'],
  state: ['state'],
  name: ['name'],
  members: ['members'],
  agent: ['registeredAgent'],
  review: [],
};

export interface FormationWizard {
  form: UseFormReturn<FormationValues>;
  step: FormationStep;
  isSaving: boolean;
  /** True after "Save and close" failed, until the owner chooses to stay or to leave. */
  hasUnsavedChanges: boolean;
  continueStep(): Promise<void>;
  /** Opens a step from the review. Continuing returns to the review. */
  editStep(step: FormationStep): void;
  goToPreviousStep(): void;
  saveAndClose(): void;
  closeWithoutSaving(): void;
  keepEditing(): void;
}

function findStepWithError(error: unknown): FormationStep | undefined {
  const invalidNames = Object.keys(getProblem(error)?.fieldErrors ?? {});
  return FORMATION_STEPS.find((step) =>
    STEP_FIELDS[step].some((field) => invalidNames.some((name) => name.startsWith(field))),
  );
}

/** Saves the draft and its step on the server at each step, so that it resumes on any device. */
export function useFormationWizard(formation: Formation | undefined): FormationWizard {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const newValues = buildNewValues(useCurrentUser().data);
  const form = useAppForm<FormationValues>(
    formation ? buildSavedValues(formation, newValues) : newValues,
  );
  const { isDirty } = form.formState;
  const [step, setStep] = useState(formation?.step ?? 'entity');
  const [returnsToReview, setReturnsToReview] = useState(false);
  const draftId = useRef(formation?.id);
  const isClosing = useRef(false);
  const stepIndex = FORMATION_STEPS.indexOf(step);

  async function saveDraft(resumeStep: FormationStep): Promise<Formation> {
    const values = form.getValues();
    const body = buildFormationInput(values, resumeStep);
    const id = draftId.current;
    const { data } = await (id
      ? updateFormation({ path: { id }, body })
      : createFormation({ body }));
    draftId.current = data.id;
    cacheFormation(data);
    form.reset(values, { keepValues: true });
    return data;
  }

  function closeWizard(): void {
    isClosing.current = true;
    goBack();
  }

  function showError(error: unknown): void {
    setStep(findStepWithError(error) ?? step);
    showRequestError(form, error);
  }

  const stepSave = useMutation({
    mutationFn: saveDraft,
    onSuccess: (_draft, nextStep) => setStep(nextStep),
    onError: showError,
  });
  const closingSave = useMutation({
    mutationFn: saveDraft,
    onSuccess() {
      showToast(t('business.wizard.saved'));
      closeWizard();
    },
  });
  const submission = useMutation({
    async mutationFn() {
      // Saving an unchanged draft would fail if an earlier submission arrived but its answer did not.
      const id = !isDirty && draftId.current ? draftId.current : (await saveDraft('review')).id;
      return (await submitFormation({ path: { id } })).data;
    },
    onSuccess(submittedFormation) {
      cacheFormation(submittedFormation);
      showToast(t('business.wizard.review.submitted'));
      isClosing.current = true;
      router.dismissTo(`/formations/${submittedFormation.id}`);
    },
    onError(error) {
      setReturnsToReview(true);
      showError(error);
    },
  });
  const isSaving = stepSave.isPending || closingSave.isPending || submission.isPending;

  async function validateStep(): Promise<boolean> {
    form.clearErrors('root');
    if (!(await form.trigger(STEP_FIELDS[step], { shouldFocus: true }))) return false;
    const totalBasisPoints = sumMemberBasisPoints(form.getValues('members'));
    if (step !== 'members' || totalBasisPoints === FULL_OWNERSHIP_BASIS_POINTS) return true;
    const message = t('business.wizard.members.invalidTotal', { percent: totalBasisPoints / 100 });
    form.setError('root.request', { message });
    return false;
  }

  async function continueStep(): Promise<void> {
    const nextStep = FORMATION_STEPS[stepIndex + 1];
    if (!nextStep) submission.mutate();
    else if (await validateStep()) stepSave.mutate(returnsToReview ? 'review' : nextStep);
  }

  function openStep(nextStep: FormationStep, isFromReview: boolean): void {
    form.clearErrors();
    setReturnsToReview(isFromReview);
    setStep(nextStep);
  }

  function saveAndClose(): void {
    if (isDirty) closingSave.mutate(step);
    else closeWizard();
  }

  function goToPreviousStep(): void {
    const previousStep = FORMATION_STEPS[stepIndex - 1];
    if (isSaving) return;
    if (previousStep) openStep(previousStep, false);
    else saveAndClose();
  }

  usePreventRemove(stepIndex > 0 || isDirty, ({ data: { action } }) => {
    if (isClosing.current) navigation.dispatch(action);
    else goToPreviousStep();
  });

  return {
    form,
    step,
    isSaving,
    hasUnsavedChanges: closingSave.isError,
    continueStep,
    editStep: (editedStep) => openStep(editedStep, true),
    goToPreviousStep,
    saveAndClose,
    closeWithoutSaving: closeWizard,
    keepEditing: closingSave.reset,
  };
}
