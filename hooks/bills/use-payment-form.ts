import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useGoals } from '@/hooks/goals/use-goals';
import { useAppForm } from '@/hooks/use-app-form';
import { useToday } from '@/hooks/use-current-user';
import type { Goal } from '@/lib/api/generated';
import { readAmountCents } from '@/lib/validation';

export interface PaymentValues {
  amount: string;
  /** Empty for today. */
  sendOn: string;
  /** Empty when the account alone pays. */
  goalId: string;
}

/** The form's current values, resolved. */
export interface PaymentDraft {
  amountCents: number;
  sendOn: string;
  isScheduled: boolean;
  /** Pays first. The available balance covers what it lacks. */
  goal: Goal | undefined;
  /** The part of the amount that the goal would pay today. */
  goalShareCents: number;
}

interface PaymentFormState {
  form: UseFormReturn<PaymentValues>;
  draft: PaymentDraft;
  goals: Goal[];
}

export function usePaymentForm(initialValues: PaymentValues): PaymentFormState {
  const today = useToday();
  const goals = useGoals().data?.items ?? [];
  const form = useAppForm<PaymentValues>(initialValues);
  const values = { ...initialValues, ...useWatch({ control: form.control }) };
  const amountCents = readAmountCents(values.amount) ?? 0;
  const goal = goals.find(({ id }) => id === values.goalId);
  // A form that stays open past midnight still means "today".
  const isScheduled = values.sendOn > today;
  return {
    form,
    goals,
    draft: {
      amountCents,
      sendOn: isScheduled ? values.sendOn : today,
      isScheduled,
      goal,
      goalShareCents: Math.min(goal?.balanceCents ?? 0, amountCents),
    },
  };
}
