import { randomUUID } from 'node:crypto';
import type { IncomingHttpHeaders } from 'node:http';
import type { Router } from 'express';
import type { Clock } from '@/clock';
import type { Database } from '@/db/database';
import type { ProviderEvent } from '@/providers/provider';
import type { EventSourceName } from '@/providers/providers';
import { signText, verifySignature } from '@/signatures';
import { openCollection, type Collection } from './store';

/** Optional parts of a fake, beyond its provider interface. */
export interface Fake {
  /** Finishes what is due by the clock, such as a settling ACH transfer, and emits its events. */
  advance?(): Promise<void>;
  /** Pages served from the partners' origin. */
  pages?: Router;
}

export const FAULT_MODES = ['decline', 'timeout_before_accept', 'timeout_after_accept'] as const;

export interface Fault {
  /** `<provider>.<method>`, such as `ledger.openAccount`. */
  call: string;
  mode: (typeof FAULT_MODES)[number];
}

export interface SignedEvent {
  provider: EventSourceName;
  body: Buffer;
  headers: IncomingHttpHeaders;
}

/** What all fakes share: storage, the clock, signed events and injected faults. */
export interface FakeKit {
  clock: Clock;
  /** Origin of the fake partners' pages. */
  partnerUrl: string;
  /** Origin of the Paidwick server. */
  publicUrl: string;
  openCollection<Value extends object>(name: string): Collection<Value>;
  /** Makes the next matching call fail, once. */
  addFault(fault: Fault): Promise<void>;
  /** Runs a provider call's `accept` step under the next fault that was added for `call`. */
  runCall<Result>(call: string, accept: (isDeclined: boolean) => Promise<Result>): Promise<Result>;
  emitEvent(provider: EventSourceName, type: string, ref: string): Promise<void>;
  /** Lists undelivered events, oldest first. `acknowledge` removes one from the outbox. */
  listEvents(): Promise<(SignedEvent & { acknowledge(): Promise<unknown> })[]>;
  verifyEvent(this: void, body: Buffer, headers: IncomingHttpHeaders): ProviderEvent | null;
}

const SIGNING_KEY = 'fake-partner-signing-key';
const SIGNATURE_HEADER = 'x-fake-signature';

export function createFakeKit(
  db: Database,
  settings: Pick<FakeKit, 'clock' | 'partnerUrl' | 'publicUrl'>,
): FakeKit {
  const faults = openCollection<Fault>(db, 'faults');
  const outbox = openCollection<{ provider: EventSourceName; event: ProviderEvent }>(db, 'outbox');

  return {
    ...settings,
    openCollection: (name) => openCollection(db, name),
    async addFault(fault) {
      await faults.insert(randomUUID(), fault);
    },
    async runCall(call, accept) {
      const [nextFault] = await faults.list({ call });
      const mode = nextFault && (await faults.delete(nextFault.key))?.mode;
      if (mode === 'timeout_before_accept') throw new Error(`${call} timed out`);
      const result = await accept(mode === 'decline');
      if (mode === 'timeout_after_accept') throw new Error(`${call} timed out`);
      return result;
    },
    async emitEvent(provider, type, ref) {
      const id = randomUUID();
      await outbox.insert(id, { provider, event: { id, type, ref } });
    },
    async listEvents() {
      return (await outbox.list()).map(({ key, value: { provider, event } }) => {
        const text = JSON.stringify(event);
        const headers = { [SIGNATURE_HEADER]: signText(SIGNING_KEY, text) };
        return {
          provider,
          body: Buffer.from(text),
          headers,
          acknowledge: () => outbox.delete(key),
        };
      });
    },
    verifyEvent(body, headers) {
      const text = body.toString();
      const isAuthentic = verifySignature(SIGNING_KEY, text, String(headers[SIGNATURE_HEADER]));
      return isAuthentic ? (JSON.parse(text) as ProviderEvent) : null;
    },
  };
}
