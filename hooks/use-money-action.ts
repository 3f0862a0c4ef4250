import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import {
  saveMoneyRequest,
  sendMoneyRequest,
  type MoneyOperation,
  type MoneyResult,
  type MoneyVariables,
} from '@/lib/api/money-requests';

export interface MoneyActionState {
  isPending: boolean;
  /** The request had no answer, and is being repeated with the same key. */
  isChecking: boolean;
  /** A refusal. A timeout or a lost connection is never an error. */
  error: unknown;
}

interface Submission<Name extends MoneyOperation> {
  variables: MoneyVariables<Name>;
  /** Names the action if its answer arrives after a restart: "Your $80.00 transfer". */
  summary: string;
  onSuccess?(result: MoneyResult<Name>): void;
  onError?(error: unknown): void;
}

interface MoneyAction<Name extends MoneyOperation> extends MoneyActionState {
  result: MoneyResult<Name> | undefined;
  submit(submission: Submission<Name>): void;
  reset(): void;
}

/** Runs a money operation exactly once, across timeouts, lost connections and restarts. */
export function useMoneyAction<Name extends MoneyOperation>(operation: Name): MoneyAction<Name> {
  const [hasUnknownOutcome, setHasUnknownOutcome] = useState(false);
  const mutation = useMutation({
    async mutationFn({ variables, summary }: Submission<Name>) {
      setHasUnknownOutcome(false);
      const request = await saveMoneyRequest({ operation, variables, summary });
      return (await sendMoneyRequest(request, () =>
        setHasUnknownOutcome(true),
      )) as MoneyResult<Name>;
    },
  });
  return {
    isPending: mutation.isPending,
    isChecking: mutation.isPending && hasUnknownOutcome,
    error: mutation.error,
    result: mutation.data,
    reset: mutation.reset,
    submit: (submission) =>
      mutation.mutate(submission, { onSuccess: submission.onSuccess, onError: submission.onError }),
  };
}
