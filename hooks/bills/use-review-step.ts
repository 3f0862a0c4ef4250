import { useState, type ReactElement } from 'react';
import { useBackStep } from '@/hooks/use-back-step';
import { useDiscardGuard } from '@/hooks/use-discard-guard';

interface ReviewStep {
  isOpen: boolean;
  open(): void;
  close(): void;
  /** Render this in the form. */
  discardSheet: ReactElement;
}

/**
 * Switches a money flow between its form and its review. Going back from the review returns to the
 * form, unless `action` is under way: its input must not change while its outcome is unknown.
 */
export function useReviewStep(
  hasInput: boolean,
  action: { isPending: boolean; result: unknown; reset(): void },
): ReviewStep {
  const [isOpen, setIsOpen] = useState(false);
  const { sheet } = useDiscardGuard(hasInput && !isOpen);

  function closeReview(): void {
    action.reset();
    setIsOpen(false);
  }

  useBackStep(isOpen && !action.isPending && !action.result, closeReview);
  return { isOpen, open: () => setIsOpen(true), close: closeReview, discardSheet: sheet };
}
