import { testBillersContract } from '@test/contracts/billers';

testBillersContract((server) => ({
  billers: server.fakes.billers,
  request: {
    billerRef: 'city-power-light',
    accountAtBiller: '880214417',
    amountCents: 8_410,
    sourceAccountRef: 'acct_1',
  },
}));
