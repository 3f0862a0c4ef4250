import { createCsvStream } from '@/csv';
import { getLocalDate } from '@/dates';
import type { Database } from '@/db/database';
import type { FileDownload } from '@/http/route';
import type { Transaction } from './schemas';
import { checkSelection, loadTransactionPage, type TransactionSelection } from './transactions';

const TYPE_LABELS: Record<Transaction['type'], string> = {
  deposit: 'Deposit',
  transfer: 'Transfer',
  billpay: 'Bill payment',
  card_settlement: 'Client payment',
  goal_sweep: 'Savings goal',
  fee: 'Fee',
  protection_funding: 'Invoice funding',
  refund: 'Refund',
  dispute: 'Dispute',
  reversal: 'Reversal',
};

const STATUS_LABELS: Record<Transaction['status'], string> = {
  pending: 'Pending',
  posted: 'Posted',
  failed: 'Failed',
};

export async function exportTransactions(
  db: Database,
  selection: TransactionSelection,
): Promise<FileDownload> {
  const account = await checkSelection(db, selection);
  const content = createCsvStream<Transaction>(
    {
      Date: ({ occurredAt }) => getLocalDate(occurredAt, selection.timeZone),
      Description: ({ description }) => description,
      Memo: ({ detail }) => detail,
      // A linked bank reports no types, so its rows have none to export.
      Type: ({ type }) => (account.kind === 'internal' ? TYPE_LABELS[type] : null),
      Status: ({ status }) => STATUS_LABELS[status],
      Amount: ({ amountCents }) => ({ amountCents }),
      'Failure reason': ({ failureReason }) => failureReason,
    },
    (page) => loadTransactionPage(db, selection, page),
  );
  return { fileName: `transactions-${account.last4}.csv`, content };
}
