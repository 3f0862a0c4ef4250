import { randomUUID } from 'expo-crypto';
import { createOwnerStore } from '@/lib/stores/storage';
import { isRefusal } from './errors';
import * as operations from './generated/sdk.gen';

type Operations = typeof operations;
type OperationOptions<Name extends keyof Operations> = NonNullable<Parameters<Operations[Name]>[0]>;

/** Names of the generated operations that require an `Idempotency-Key`. */
export type MoneyOperation = {
  [Name in keyof Operations]: OperationOptions<Name> extends {
    headers: { 'Idempotency-Key': string };
  }
    ? Name
    : never;
}[keyof Operations];

export type MoneyVariables<Name extends MoneyOperation> = Pick<
  OperationOptions<Name>,
  'body' | 'path'
>;
export type MoneyResult<Name extends MoneyOperation> = NonNullable<
  Awaited<ReturnType<Operations[Name]>>['data']
>;

export interface MoneyRequest {
  idempotencyKey: string;
  operation: MoneyOperation;
  variables: object;
  /** In the user's words, such as "Your $80.00 transfer". */
  summary: string;
}

const FIRST_RETRY_MS = 2_000;
const MAXIMUM_RETRY_MS = 15_000;

/** Money requests that have no definite answer yet. They survive a restart. */
const useMoneyRequestStore = createOwnerStore({ name: 'money-requests', version: 1 }, () => ({
  requests: [] as MoneyRequest[],
}));

const runningRequests = new Map<string, Promise<unknown>>();

function isUnanswered(request: MoneyRequest): boolean {
  return useMoneyRequestStore
    .getState()
    .requests.some(({ idempotencyKey }) => idempotencyKey === request.idempotencyKey);
}

/** Saves the request before it is sent. An identical unanswered request keeps its key. */
export async function saveMoneyRequest(
  draft: Omit<MoneyRequest, 'idempotencyKey'>,
): Promise<MoneyRequest> {
  const { requests } = useMoneyRequestStore.getState();
  const identicalRequest = requests.find(
    ({ operation, variables }) =>
      operation === draft.operation &&
      JSON.stringify(variables) === JSON.stringify(draft.variables),
  );
  if (identicalRequest) return identicalRequest;
  const request = { ...draft, idempotencyKey: randomUUID() };
  await useMoneyRequestStore.setState({ requests: [...requests, request] });
  return request;
}

async function repeatUntilAnswered(
  request: MoneyRequest,
  onUnknownOutcome?: () => void,
): Promise<unknown> {
  const sendRequest = operations[request.operation] as (
    options: object,
  ) => Promise<{ data: unknown }>;
  const options = { ...request.variables, headers: { 'Idempotency-Key': request.idempotencyKey } };
  // Signing out empties the store, which ends the loop.
  for (
    let delayMs = FIRST_RETRY_MS;
    isUnanswered(request);
    delayMs = Math.min(delayMs * 2, MAXIMUM_RETRY_MS)
  ) {
    try {
      return (await sendRequest(options)).data;
    } catch (error) {
      if (isRefusal(error)) throw error;
      onUnknownOutcome?.();
      await new Promise((resolve) => setTimeout(resolve, delayMs));
    }
  }
  throw new Error(`money request ${request.idempotencyKey} was discarded at sign-out`);
}

/** Sends a saved request with its key until the server accepts or refuses it, then forgets it. */
export function sendMoneyRequest(
  request: MoneyRequest,
  onUnknownOutcome?: () => void,
): Promise<unknown> {
  const { idempotencyKey } = request;
  const runningRequest =
    runningRequests.get(idempotencyKey) ??
    repeatUntilAnswered(request, onUnknownOutcome).finally(async () => {
      runningRequests.delete(idempotencyKey);
      await useMoneyRequestStore.setState(({ requests }) => ({
        requests: requests.filter((other) => other.idempotencyKey !== idempotencyKey),
      }));
    });
  runningRequests.set(idempotencyKey, runningRequest);
  return runningRequest;
}

/** Lists the requests that an earlier run of the app left without an answer. */
export function listInterruptedRequests(): MoneyRequest[] {
  return useMoneyRequestStore
    .getState()
    .requests.filter(({ idempotencyKey }) => !runningRequests.has(idempotencyKey));
}
