import { randomUUID } from 'node:crypto';
import type { VaultFieldSet, VaultMethod } from '@/providers/vault';
import type { FakeKit } from './kit';
import type { Collection } from './store';

export const TEST_CARDS = {
  approved: '4242424242424242',
  declined: '4000000000000002',
  insufficient_funds: '4000000000009995',
  declined_after_saving: '4000000000000341',
} as const;

export const TEST_BANK_ACCOUNTS = {
  approved: '000123456789',
  failed: '000111111116',
  returned: '000222222227',
} as const;

const TEST_IBANS = {
  approved: 'DE89370400440532013000',
  failed: 'DE62370400440532013001',
  returned: 'DE35370400440532013002',
} as const;

export type TestOutcome = keyof typeof TEST_CARDS | keyof typeof TEST_BANK_ACCOUNTS;

export const TEST_OUTCOMES = Object.keys({ ...TEST_CARDS, ...TEST_BANK_ACCOUNTS }) as TestOutcome[];

export interface StoredMethod extends Omit<VaultMethod, 'token'> {
  outcome: TestOutcome;
}

const TEST_NUMBERS = [TEST_CARDS, TEST_BANK_ACCOUNTS, TEST_IBANS].flatMap(
  (numbers) => Object.entries(numbers) as [TestOutcome, string][],
);

const CARD_BRANDS = [
  { brand: 'Visa', pattern: /^4/ },
  { brand: 'Mastercard', pattern: /^(5[1-5]|2[2-7])/ },
  { brand: 'American Express', pattern: /^3[47]/ },
  { brand: 'Discover', pattern: /^6/ },
];

function getCardBrand(cardNumber: string): string {
  return CARD_BRANDS.find(({ pattern }) => pattern.test(cardNumber))?.brand ?? 'Card';
}

export function openPaymentMethods(kit: FakeKit): Collection<StoredMethod> {
  return kit.openCollection('vault.methods');
}

/** Keeps the brand, the last four characters and the test outcome, and never `number` itself. */
export async function storePaymentMethod(
  kit: FakeKit,
  fieldSet: VaultFieldSet,
  number: string,
): Promise<string> {
  const token = `pm_${randomUUID()}`;
  await openPaymentMethods(kit).insert(token, {
    kind: fieldSet === 'card' ? 'card' : 'bank',
    brand: fieldSet === 'card' ? getCardBrand(number) : 'Bank account',
    last4: number.slice(-4),
    outcome: TEST_NUMBERS.find(([, testNumber]) => testNumber === number)?.[0] ?? 'approved',
  });
  return token;
}

/** The app's fake reader issues `reader_<outcome>_<nonce>`, which needs no stored record. */
export function parseReaderToken(token: string): StoredMethod | null {
  const outcome = /^reader_(approved|declined)_/.exec(token)?.[1];
  if (outcome !== 'approved' && outcome !== 'declined') return null;
  return { kind: 'card', brand: 'Visa', last4: TEST_CARDS[outcome].slice(-4), outcome };
}
