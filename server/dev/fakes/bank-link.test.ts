import { testBankLinkContract } from '@test/contracts/bank-link';

testBankLinkContract(({ fakes: { bankLink } }) => ({
  bankLink,
  approveSession: (sessionRef) => bankLink.approveSession(sessionRef),
}));
