import { randomUUID } from 'node:crypto';
import moment from 'moment';
import type { BankLink, LinkSessionRequest } from '@/providers/bank-link';
import { createLinkPageRouter, INSTITUTIONS, type LinkChoice } from './bank-link-page';
import {
  calculateBalances,
  deriveDigits,
  openExternalBanks,
  type BankChangeInput,
} from './external-banks';
import type { Fake, FakeKit } from './kit';

export interface FakeBankLink extends BankLink, Fake {
  /** What the owner does on the hosted page. */
  approveSession(sessionRef: string, choice?: LinkChoice): Promise<void>;
  /** The bank adds, posts or drops a row, and sends an event. */
  reportChange(change: BankChangeInput): Promise<void>;
  /** The bank ends our access until the owner signs in again. */
  expireAccess(accountRef: string): Promise<void>;
}

const SYNC_PAGE_ROW_COUNT = 50;

const SAMPLE_HISTORY = [
  { ageDays: 19, description: 'Ridgeline Coworking', amountCents: -29_500 },
  { ageDays: 12, description: 'Mobile check deposit', amountCents: 86_000 },
  { ageDays: 8, description: 'Lumen Software', amountCents: -5_499 },
  { ageDays: 5, description: 'Fern Street Coffee', amountCents: -1_157 },
];

export function createFakeBankLink(kit: FakeKit): FakeBankLink {
  const banks = openExternalBanks(kit);
  const sessions = kit.openCollection<LinkSessionRequest & { resultRef?: string }>(
    'bankLink.sessions',
  );

  async function createAccount(session: LinkSessionRequest, choice: LinkChoice): Promise<string> {
    const { institution = INSTITUTIONS[0] } = choice;
    const holderName = choice.holderName?.trim() || session.legalName;
    const accountRef = `ext_${deriveDigits([session.userId, institution, holderName].join(), 20)}`;
    await banks.accounts.insert(accountRef, {
      accountRef,
      institution,
      name: 'Everyday checking',
      last4: deriveDigits(institution, 4),
      holderNames: [holderName.toUpperCase()],
      isConnected: true,
    });
    for (const [index, { ageDays, ...row }] of SAMPLE_HISTORY.entries()) {
      const occurredAtMs = moment(kit.clock.now()).subtract(ageDays, 'days').valueOf();
      const id = `sample-${index}`;
      await banks.appendChange({ ...row, accountRef, id, occurredAtMs, isPending: false });
    }
    return accountRef;
  }

  async function approveSession(sessionRef: string, choice: LinkChoice = {}): Promise<void> {
    const session = await sessions.get(sessionRef);
    const resultRef = session.accountRef ?? (await createAccount(session, choice));
    await banks.accounts.update(resultRef, { isConnected: true });
    await sessions.update(sessionRef, { resultRef });
  }

  async function disconnectAccount(accountRef: string): Promise<void> {
    await banks.accounts.update(accountRef, { isConnected: false });
  }

  return {
    verifyEvent: kit.verifyEvent,
    approveSession,
    reportChange: banks.reportChange,
    removeAccount: disconnectAccount,
    async expireAccess(accountRef) {
      await disconnectAccount(accountRef);
      await kit.emitEvent('bankLink', 'bank_account', accountRef);
    },
    createSession: (request) =>
      kit.runCall('bankLink.createSession', async () => {
        const sessionRef = randomUUID();
        await sessions.insert(sessionRef, request);
        return { sessionRef, url: `${kit.partnerUrl}/bank-link/${sessionRef}` };
      }),
    async findSessionResult(sessionRef) {
      const { resultRef } = await sessions.get(sessionRef);
      if (!resultRef) return null;
      const { isConnected, ...account } = await banks.accounts.get(resultRef);
      return isConnected ? account : null;
    },
    syncAccount: ({ accountRef, cursor }) =>
      kit.runCall('bankLink.syncAccount', async () => {
        const { isConnected } = await banks.accounts.get(accountRef);
        if (!isConnected) return { status: 'reconnect_required' };

        const history = await banks.listChanges(accountRef);
        const endIndex = Math.min(Number(cursor) + SYNC_PAGE_ROW_COUNT, history.length);
        const page = history.slice(Number(cursor), endIndex);
        return {
          status: 'synced',
          ...calculateBalances(history),
          transactions: page
            .filter(({ isRemoved }) => !isRemoved)
            .map((change) => ({ ...change, occurredAt: new Date(change.occurredAtMs) })),
          removedIds: page.filter(({ isRemoved }) => isRemoved).map(({ id }) => id),
          nextCursor: String(endIndex),
          hasMore: endIndex < history.length,
        };
      }),
    pages: createLinkPageRouter({
      approveSession,
      async findSession(sessionRef) {
        const session = await sessions.find(sessionRef);
        const account = session?.accountRef ? await banks.accounts.get(session.accountRef) : null;
        return session && { returnUrl: session.returnUrl, reconnectName: account?.institution };
      },
    }),
  };
}
