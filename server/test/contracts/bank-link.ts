import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import type { BankLink } from '@/providers/bank-link';
import { test, type TestServer } from '../test-server';

export interface BankLinkSubject {
  bankLink: BankLink;
  /** Chooses, on the hosted page, always the same account, which has some history. */
  approveSession(sessionRef: string): Promise<void>;
}

/** What the server relies on in any `BankLink` adapter. */
export function testBankLinkContract(createSubject: (server: TestServer) => BankLinkSubject) {
  const request = { userId: randomUUID(), legalName: 'Nora Vega', returnUrl: 'paidwick://linked' };

  async function linkAccount({ bankLink, approveSession }: BankLinkSubject) {
    const { sessionRef } = await bankLink.createSession(request);
    await approveSession(sessionRef);
    return (await bankLink.findSessionResult(sessionRef)).accountRef;
  }

  test('has no result before the owner chooses an account', async ({ server }) => {
    const { bankLink } = createSubject(server);
    const { sessionRef } = await bankLink.createSession(request);

    expect(await bankLink.findSessionResult(sessionRef)).toBeNull();
  });

  test('gives one account the same reference each time it is linked', async ({ server }) => {
    const subject = createSubject(server);

    expect(await linkAccount(subject)).toBe(await linkAccount(subject));
  });

  test('repeats no row after a cursor', async ({ server }) => {
    const subject = createSubject(server);
    const accountRef = await linkAccount(subject);

    const first = await subject.bankLink.syncAccount({ accountRef, cursor: null });
    const second = await subject.bankLink.syncAccount({ accountRef, cursor: first.nextCursor });

    expect(first.transactions).not.toEqual([]);
    expect(second).toMatchObject({ transactions: [], hasMore: false });
  });

  test('reads nothing from a removed account', async ({ server }) => {
    const subject = createSubject(server);
    const accountRef = await linkAccount(subject);

    await subject.bankLink.removeAccount(accountRef);

    expect(await subject.bankLink.syncAccount({ accountRef, cursor: null })).toEqual({
      status: 'reconnect_required',
    });
  });
}
