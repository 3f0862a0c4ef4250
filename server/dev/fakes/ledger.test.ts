import { testLedgerContract } from '@test/contracts/ledger';

testLedgerContract(async ({ fakes: { ledger }, clock }) => ({
  ledger,
  identityRef: 'idv_sample',
  linkedAccountRef: 'ext_sample',
  async settleTransfers() {
    await clock.moveTo(new Date('2027-01-15T15:00:00Z'));
    await ledger.advance?.();
  },
  returnTransfer: (operationId) => ledger.rejectAchTransfer(operationId),
}));
