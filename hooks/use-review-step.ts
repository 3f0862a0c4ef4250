import { useState, type ReactElement } from 'react';
import { useBackStep } from './use-back-step';
import { useDiscardGuard } from './use-discard-guard';

export interface ReviewStep {
  isOpen: boolean;
  /** False once the request is sent: an edited copy of it would move money a second time. */
  canEdit: boolean;
  openReview(): void;
  closeReview(): void;
  /** Render this in the form. */
  discardSheet: ReactElement;
}

/** Switches a money flow between its form and its review. Going back from the review returns to the form. */
export function useReviewStep(
  hasInput: boolean,
  action: { isPending: boolean; result: unknown; reset(): void },
): ReviewStep {
  const [isOpen, setIsOpen] = useState(false);
  const { sheet } = useDiscardGuard(hasInput && !isOpen);
  const canEdit = !action.isPending && !action.result;

  function closeReview(): void {
    action.reset();
    setIsOpen(false);
  }

  useBackStep(isOpen && canEdit, closeReview);
  return { isOpen, canEdit, openReview: () => setIsOpen(true), closeReview, discardSheet: sheet };
}
