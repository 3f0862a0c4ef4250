import { testCardProcessorContract } from '@test/contracts/card-processor';
import { storePaymentMethod, TEST_BANK_ACCOUNTS, TEST_CARDS } from './payment-methods';

testCardProcessorContract(({ fakes, kit }) => ({
  processor: fakes.cardProcessor,
  createToken: (testMethod) =>
    testMethod === 'bank_account'
      ? storePaymentMethod(kit, 'us_bank', TEST_BANK_ACCOUNTS.approved)
      : storePaymentMethod(
          kit,
          'card',
          testMethod === 'approved_card' ? TEST_CARDS.approved : TEST_CARDS.declined,
        ),
}));
