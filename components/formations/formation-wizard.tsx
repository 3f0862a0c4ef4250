import type { ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { FormError } from '@/components/ui/form-fields';
import { StackHeader } from '@/components/ui/header';
import { IconButton } from '@/components/ui/icon-button';
import { MoneyButton } from '@/components/ui/money-button';
import { Notice } from '@/components/ui/notice';
import { PageTitle } from '@/components/ui/page-title';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Screen } from '@/components/ui/screen';
import { useFormationWizard } from '@/hooks/formations/use-formation-wizard';
import type { Formation } from '@/lib/api/generated';
import { FORMATION_STEPS } from '@/shared/formation';
import { AgentStep } from './agent-step';
import { EntityStep, StateStep } from './choice-steps';
import { MembersStep } from './members-step';
import { NameStep } from './name-step';
import { ReviewStep } from './review-step';

const STEP_COMPONENTS = {
  entity: EntityStep,
  state: StateStep,
  name: NameStep,
  members: MembersStep,
  agent: AgentStep,
  review: ReviewStep,
};

/** Starts a new filing, or resumes the draft or rejected `formation`. */
export function FormationWizard({ formation }: { formation?: Formation }): ReactElement {
  const { t } = useTranslation();
  const wizard = useFormationWizard(formation);
  const { form, step } = wizard;
  const Step = STEP_COMPONENTS[step];
  const stepNumber = FORMATION_STEPS.indexOf(step) + 1;
  const stepLabel = t('business.wizard.step', {
    number: stepNumber,
    total: FORMATION_STEPS.length,
  });

  const header = (
    <StackHeader
      title={stepLabel}
      leading={stepNumber === 1 ? 'none' : 'back'}
      onLeadingPress={wizard.goToPreviousStep}
    >
      <IconButton
        icon="close"
        label={t('business.wizard.saveAndClose')}
        isDisabled={wizard.isSaving}
        onPress={wizard.saveAndClose}
      />
    </StackHeader>
  );
  const footer = (
    <>
      <FormError control={form.control} />
      <MoneyButton
        label={t(step === 'review' ? 'business.wizard.review.submit' : 'common.continue')}
        isLoading={wizard.isSaving}
        onPress={wizard.continueStep}
      />
    </>
  );

  // The key opens each step scrolled to its top.
  return (
    <Screen key={step} header={header} footer={footer}>
      <ProgressBar fraction={stepNumber / FORMATION_STEPS.length} label={stepLabel} />
      <PageTitle
        title={t(`business.wizard.${step}.title`)}
        body={t(`business.wizard.${step}.body`)}
      />
      {formation?.rejectionReason ? (
        <Notice
          tone="warning"
          title={t('business.tracker.rejectedTitle')}
          body={formation.rejectionReason}
        />
      ) : null}
      <FormProvider {...form}>
        <Step onEdit={wizard.editStep} />
      </FormProvider>
      <ConfirmSheet
        isOpen={wizard.hasUnsavedChanges}
        isDestructive
        title={t('business.wizard.unsavedTitle')}
        body={t('business.wizard.unsavedBody')}
        confirmLabel={t('business.wizard.leave')}
        cancelLabel={t('common.discard.cancel')}
        onConfirm={wizard.closeWithoutSaving}
        onClose={wizard.keepEditing}
      />
    </Screen>
  );
}
