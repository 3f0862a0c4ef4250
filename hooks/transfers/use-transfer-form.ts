import { useQuery } from '@tanstack/react-query';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useAppForm } from '@/hooks/use-app-form';
import { useToday } from '@/hooks/use-current-user';
import type { Account, ArrivalEstimate } from '@/lib/api/generated';
import { estimateTransferArrivalOptions } from '@/lib/api/generated/@tanstack/react-query.gen';
import { readAmountCents } from '@/lib/validation';

export interface TransferValues {
  fromAccountId: string;
  toAccountId: string;
  amount: string;
  memo: string;
  /** Empty for "now". */
  scheduledFor: string;
}

/** The form's current values, resolved. */
export interface TransferDraft {
  source: Account;
  destination: Account;
  /** Zero while the amount is empty or invalid. */
  amountCents: number;
  memo: string;
  /** Set only for a later date, so that a form left open past midnight still means "now". */
  scheduledFor: string | undefined;
  estimate: ArrivalEstimate | undefined;
}

interface TransferForm {
  form: UseFormReturn<TransferValues>;
  /** Null unless the owner has two open accounts. */
  draft: TransferDraft | null;
}

/** An account that is not chosen, or no longer exists, defaults to the first one that is free. */
export function useTransferForm(accounts: Account[], initialValues: TransferValues): TransferForm {
  const today = useToday();
  const form = useAppForm<TransferValues>(initialValues);
  const values = { ...initialValues, ...useWatch({ control: form.control }) };
  const scheduledFor = values.scheduledFor > today ? values.scheduledFor : undefined;
  const { data: estimate } = useQuery({
    ...estimateTransferArrivalOptions({ query: { scheduledFor } }),
    meta: { isTransient: true },
    gcTime: 0,
  });

  const source =
    accounts.find(({ id }) => id === values.fromAccountId) ??
    accounts.find(({ id }) => id !== values.toAccountId);
  const otherAccounts = accounts.filter((account) => account !== source);
  const destination = otherAccounts.find(({ id }) => id === values.toAccountId) ?? otherAccounts[0];
  if (!source || !destination) return { form, draft: null };
  const amountCents = readAmountCents(values.amount) ?? 0;
  return {
    form,
    draft: { source, destination, amountCents, memo: values.memo.trim(), scheduledFor, estimate },
  };
}
