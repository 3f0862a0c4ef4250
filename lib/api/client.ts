import axios, { isAxiosError, type InternalAxiosRequestConfig } from 'axios';
import { useConnectionStore } from '@/lib/stores/connection';
import { clearSession, saveSession, useSessionStore } from '@/lib/stores/session';
import { getProblem, isNetworkFailure } from './errors';
import { endSession, refreshSession } from './generated/sdk.gen';
import { client } from './generated/client.gen';

const REQUEST_TIMEOUT_MS = 10_000;

type RetryableRequest = InternalAxiosRequestConfig & { hasRefreshed?: boolean };

export const httpClient = axios.create({ timeout: REQUEST_TIMEOUT_MS });

export function configureApi(baseUrl: string): void {
  httpClient.defaults.baseURL = baseUrl;
  client.setConfig({ axios: httpClient, baseURL: baseUrl });
}

/** Returns the absolute URL of a path on our server, such as `/legal/terms`. */
export function buildServerUrl(path: string): string {
  return `${httpClient.defaults.baseURL}${path}`;
}

function getAuthorizationHeader(): string | undefined {
  const { tokens } = useSessionStore.getState();
  return tokens ? `Bearer ${tokens.accessToken}` : undefined;
}

let runningRefresh: Promise<void> | null = null;

/** Only a 401 signs the owner out. After any other failure the tokens stay, for a later try. */
async function rotateTokens(refreshToken: string): Promise<void> {
  const isStillCurrent = () => useSessionStore.getState().tokens?.refreshToken === refreshToken;
  try {
    const { data: session } = await refreshSession({ body: { refreshToken } });
    if (isStillCurrent()) await saveSession(session);
  } catch (error) {
    if (getProblem(error)?.status === 401 && isStillCurrent()) await clearSession();
    throw error;
  } finally {
    runningRefresh = null;
  }
}

async function retryAfterRefresh(error: unknown): Promise<unknown> {
  if (!isAxiosError(error)) throw error;
  if (error.response || isNetworkFailure(error))
    useConnectionStore.setState({ isServerReachable: Boolean(error.response) });

  const request: RetryableRequest | undefined = error.config;
  const { tokens } = useSessionStore.getState();
  const isTokenRejected = error.response?.status === 401 && !request?.url?.includes('/auth/');
  if (!request || !tokens || !isTokenRejected || request.hasRefreshed) throw error;

  // Concurrent requests share one refresh. A request that was sent before it finished just retries.
  if (request.headers.Authorization === getAuthorizationHeader())
    await (runningRefresh ??= rotateTokens(tokens.refreshToken));
  const retriedRequest: RetryableRequest = { ...request, hasRefreshed: true };
  return httpClient(retriedRequest);
}

httpClient.interceptors.request.use((request) => {
  request.headers.Authorization = getAuthorizationHeader();
  return request;
});

httpClient.interceptors.response.use((response) => {
  useConnectionStore.setState({ isServerReachable: true });
  return response;
}, retryAfterRefresh);

/** Clears the phone at once. The server is told when it can be reached. */
export async function signOut(): Promise<void> {
  const { tokens } = useSessionStore.getState();
  await clearSession();
  if (tokens)
    await endSession({ body: { refreshToken: tokens.refreshToken }, throwOnError: false });
}
