import type { CardProcessor } from '@/providers/card-processor';
import type { Fake, FakeKit } from './kit';

export type FakeCardProcessor = CardProcessor & Fake;

export function createFakeCardProcessor(kit: FakeKit): FakeCardProcessor {
  return { verifyEvent: kit.verifyEvent };
}
