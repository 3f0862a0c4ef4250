import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { getErrorMessage } from '@/lib/api/errors';
import { showToast } from '@/lib/stores/toast';

interface ConfirmationOptions<Result> {
  sendRequest(): Promise<Result>;
  onSuccess(result: Result): void;
  /** For a sheet that a refusal can unmount, such as one to cancel a payment that has just been sent. */
  showsErrorAsToast?: boolean;
}

interface Confirmation {
  openSheet(): void;
  /** Spread these onto a `ConfirmSheet`. */
  sheetProps: {
    isOpen: boolean;
    request: { isPending: boolean; error: unknown };
    onConfirm(): void;
    onClose(): void;
  };
}

/** Runs a write once the owner confirms it. The sheet closes on success, and reopens without an old error. */
export function useConfirmation<Result>({
  sendRequest,
  onSuccess,
  showsErrorAsToast = false,
}: ConfirmationOptions<Result>): Confirmation {
  const [isOpen, setIsOpen] = useState(false);
  const request = useMutation({
    mutationFn: sendRequest,
    onSuccess(result) {
      setIsOpen(false);
      onSuccess(result);
    },
    onError(error) {
      if (!showsErrorAsToast) return;
      setIsOpen(false);
      showToast(getErrorMessage(error), 'error');
    },
  });

  function openSheet(): void {
    if (request.isError) request.reset();
    setIsOpen(true);
  }

  return {
    openSheet,
    sheetProps: {
      isOpen,
      request,
      onConfirm: () => request.mutate(),
      onClose: () => setIsOpen(false),
    },
  };
}
