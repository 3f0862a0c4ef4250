import type { Filings } from '@/providers/filings';
import type { Fake, FakeKit } from './kit';

export type FakeFilings = Filings & Fake;

export function createFakeFilings(kit: FakeKit): FakeFilings {
  return { verifyEvent: kit.verifyEvent };
}
