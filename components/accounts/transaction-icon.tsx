import type { ReactElement } from 'react';
import { IconDisc, type IconName } from '@/components/ui/icon';
import type { Tone } from '@/constants/tones';
import type { Transaction } from '@/lib/api/generated';

const TYPE_ICONS: Record<Transaction['type'], IconName> = {
  deposit: 'south-west',
  transfer: 'swap-horiz',
  billpay: 'receipt',
  card_settlement: 'credit-card',
  goal_sweep: 'savings',
  fee: 'percent',
  protection_funding: 'verified-user',
  refund: 'undo',
  dispute: 'gavel',
  reversal: 'undo',
};

function selectTone({ type, status, amountCents }: Transaction): Tone {
  if (status === 'failed') return 'error';
  if (type === 'goal_sweep') return 'primary';
  return amountCents > 0 ? 'success' : 'muted';
}

export function TransactionIcon({ transaction }: { transaction: Transaction }): ReactElement {
  // A linked bank's debits arrive untyped, as transfers with no record of ours behind them.
  const isBankDebit = transaction.type === 'transfer' && !transaction.target;
  const name = isBankDebit ? 'north-east' : TYPE_ICONS[transaction.type];
  return <IconDisc name={name} tone={selectTone(transaction)} />;
}
