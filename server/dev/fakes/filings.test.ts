import moment from 'moment';
import { testFilingsContract } from '@test/contracts/filings';

testFilingsContract(async ({ fakes, clock }) => ({
  filings: fakes.filings,
  ssnToken: await fakes.vault.storeTaxId('123456789'),
  async waitForDecisions() {
    await clock.moveTo(moment(clock.now()).add(5, 'minutes').toDate());
    await fakes.filings.advance?.();
  },
}));
