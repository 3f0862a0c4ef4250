import type { BankLink } from '@/providers/bank-link';
import type { Fake, FakeKit } from './kit';

export type FakeBankLink = BankLink & Fake;

export function createFakeBankLink(kit: FakeKit): FakeBankLink {
  return { verifyEvent: kit.verifyEvent };
}
