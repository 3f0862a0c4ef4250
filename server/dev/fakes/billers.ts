import type { Billers } from '@/providers/billers';
import type { Fake, FakeKit } from './kit';

export type FakeBillers = Billers & Fake;

export function createFakeBillers(kit: FakeKit): FakeBillers {
  return { verifyEvent: kit.verifyEvent };
}
