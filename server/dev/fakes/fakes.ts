import cors from 'cors';
import express, { type Express } from 'express';
import { createAssetRouter } from '@/web/assets';
import { createFakeBankLink } from './bank-link';
import { createFakeBillers } from './billers';
import { createFakeCardProcessor } from './card-processor';
import { createFakeFilings } from './filings';
import { createFakeIdentityVerifier } from './identity-verifier';
import type { Fake, FakeKit } from './kit';
import { createFakeLedger } from './ledger';
import { createFakePushSender } from './push-sender';
import { createFakeVault } from './vault';

export function createFakes(kit: FakeKit) {
  return {
    ledger: createFakeLedger(kit),
    bankLink: createFakeBankLink(kit),
    billers: createFakeBillers(kit),
    cardProcessor: createFakeCardProcessor(kit),
    vault: createFakeVault(kit),
    filings: createFakeFilings(kit),
    identityVerifier: createFakeIdentityVerifier(kit),
    pushSender: createFakePushSender(kit),
  };
}

export type Fakes = ReturnType<typeof createFakes>;

export async function advanceFakes(fakes: Fakes): Promise<void> {
  for (const fake of Object.values<Fake>(fakes)) await fake.advance?.();
}

/** The fake partners' pages, on an origin of their own. */
export function createPartnerApp(fakes: Fakes): Express {
  const pageRouters = Object.values<Fake>(fakes).flatMap((fake) => fake.pages ?? []);
  return express().use(cors(), createAssetRouter(), ...pageRouters);
}
