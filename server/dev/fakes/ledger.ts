import { randomUUID } from 'node:crypto';
import moment from 'moment-timezone';
import { estimateAchArrival } from '@/bank-days';
import { POLICY } from '@/policy';
import type { AccountOpeningResult, AchTransferRequest, Deposit, Ledger } from '@/providers/ledger';
import type { ProviderResult } from '@/providers/provider';
import { calculateBalances, deriveDigits, openExternalBanks } from './external-banks';
import type { Fake, FakeKit } from './kit';
import { openMovements } from './movements';

export interface FakeLedger extends Ledger, Fake {
  /** Reports a posted deposit. Repeating a `reference` repeats the event, not the deposit. */
  reportDeposit(deposit: Deposit, reference?: string): Promise<void>;
  /** The other bank fails a transfer that is on its way, or returns one that has settled. */
  rejectAchTransfer(operationId: string): Promise<void>;
}

type AchTransfer = AchTransferRequest & ProviderResult & { settlementDate: string };

const BANK_NAME = 'Cedar Community Bank';
/** Passes the ABA checksum, and has a prefix that no real bank uses. */
const ROUTING_NUMBER = '990000123';
const SETTLEMENT_HOUR = 9;
const REJECTION_REASON = 'The other bank rejected this transfer.';

export function createFakeLedger(kit: FakeKit): FakeLedger {
  const openings = kit.openCollection<AccountOpeningResult>('ledger.openings');
  const deposits = openMovements<Deposit>(kit, 'ledger.deposits');
  const achTransfers = openMovements<AchTransfer>(kit, 'ledger.achTransfers');
  const closures = kit.openCollection('ledger.closures');
  const banks = openExternalBanks(kit);

  async function postAtLinkedBanks(transfer: AchTransfer, isReturn: boolean): Promise<void> {
    const amountCents = isReturn ? -transfer.amountCents : transfer.amountCents;
    const sides = [
      { party: transfer.source, amountCents: -amountCents },
      { party: transfer.destination, amountCents },
    ];
    for (const side of sides) {
      if (side.party.kind !== 'linked') continue;
      await banks.reportChange({
        accountRef: side.party.accountRef,
        id: `${transfer.operationId}${isReturn ? '-return' : ''}`,
        amountCents: side.amountCents,
        description: isReturn ? 'Paidwick transfer returned' : 'Paidwick transfer',
        isPending: false,
      });
    }
  }

  async function moveTransfer(transfer: AchTransfer, changes: Partial<AchTransfer>): Promise<void> {
    const { operationId, status } = transfer;
    if (!(await achTransfers.update(operationId, changes, { status }))) return;
    if (changes.status !== 'failed') await postAtLinkedBanks(transfer, status === 'succeeded');
    await kit.emitEvent('ledger', 'operation', operationId);
  }

  async function hasFunds({ source, amountCents }: AchTransfer): Promise<boolean> {
    if (source.kind !== 'linked') return true;
    const { availableCents } = calculateBalances(await banks.listChanges(source.accountRef));
    return availableCents >= amountCents;
  }

  return {
    verifyEvent: kit.verifyEvent,
    getBankName: () => Promise.resolve(BANK_NAME),
    openAccount: ({ operationId }) =>
      kit.runCall('ledger.openAccount', (isDeclined) =>
        openings.insert(operationId, {
          status: isDeclined ? 'failed' : 'succeeded',
          providerRef: `acct_${operationId}`,
          bankName: BANK_NAME,
          last4: deriveDigits(`acct_${operationId}`, 4),
        }),
      ),
    findAccountOpening: (operationId) => openings.find(operationId),
    async closeAccount(accountRef) {
      await closures.insert(accountRef, {});
    },
    getAccountNumbers: (accountRef) =>
      kit.runCall('ledger.getAccountNumbers', () =>
        Promise.resolve({
          routingNumber: ROUTING_NUMBER,
          accountNumber: deriveDigits(accountRef, 12),
        }),
      ),
    getDeposit: (depositRef) => deposits.get(depositRef),
    async reportDeposit(deposit, reference = randomUUID()) {
      if (await closures.find(deposit.accountRef)) return;
      const depositRef = `${deposit.accountRef}/${reference}`;
      await deposits.insert(depositRef, deposit);
      await kit.emitEvent('ledger', 'deposit', depositRef);
    },
    startAchTransfer: (request) =>
      kit.runCall('ledger.startAchTransfer', (isDeclined) =>
        achTransfers.insert(request.operationId, {
          ...request,
          status: isDeclined ? 'failed' : 'processing',
          failureReason: isDeclined ? REJECTION_REASON : undefined,
          providerRef: `ach_${request.operationId}`,
          settlementDate: estimateAchArrival(kit.clock.now()).earliestArrivalOn,
        }),
      ),
    findAchTransfer: (operationId) => achTransfers.find(operationId),
    listStatementLines: async (date) => [
      ...(await achTransfers.listLines(date)),
      ...(await deposits.listLines(date, 'deposit')),
    ],
    async rejectAchTransfer(operationId) {
      const transfer = await achTransfers.get(operationId);
      if (transfer.status === 'failed' || transfer.status === 'returned') return;
      await moveTransfer(transfer, {
        status: transfer.status === 'succeeded' ? 'returned' : 'failed',
        failureReason: REJECTION_REASON,
      });
    },
    async advance() {
      const settledDate = moment
        .tz(kit.clock.now(), POLICY.bank.timeZone)
        .subtract(SETTLEMENT_HOUR, 'hours')
        .format('YYYY-MM-DD');
      for (const { value: transfer } of await achTransfers.list({ status: 'processing' })) {
        if (transfer.settlementDate > settledDate) continue;
        await moveTransfer(
          transfer,
          (await hasFunds(transfer))
            ? { status: 'succeeded' }
            : { status: 'failed', failureReason: "The other bank didn't have enough funds." },
        );
      }
    },
  };
}
