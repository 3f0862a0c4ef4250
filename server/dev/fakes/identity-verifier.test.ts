import { testIdentityVerifierContract } from '@test/contracts/identity-verifier';

testIdentityVerifierContract(async ({ fakes }) => ({
  verifier: fakes.identityVerifier,
  approvedToken: await fakes.vault.storeTaxId('123456789'),
  rejectedToken: await fakes.vault.storeTaxId('123459999'),
}));
