import { randomUUID } from 'node:crypto';
import { API_URL, DEV_CONSOLE_URL } from './environment';

async function requestJson(method: string, url: string, body?: object, headers = {}) {
  const response = await fetch(url, {
    method,
    headers: { 'Content-Type': 'application/json', ...headers },
    body: body && JSON.stringify(body),
  });
  const text = await response.text();
  if (!response.ok) throw new Error(`${method} ${url} returned ${response.status}: ${text}`);
  return text ? JSON.parse(text) : undefined;
}

/** Calls a dev console route, such as `/deposits`. */
export function postToDevConsole(path: string, body: object = {}) {
  return requestJson('POST', DEV_CONSOLE_URL + path, body);
}

/** Lists the mail sent to an address, newest first. */
export async function listMail(to: string) {
  return (await requestJson('GET', `${DEV_CONSOLE_URL}/mail?to=${encodeURIComponent(to)}`)).items;
}

export async function readSignInCode(email: string): Promise<string> {
  const codeMail = (await listMail(email)).find(({ subject }) => /^\d{6} /.test(subject));
  return codeMail.subject.slice(0, 6);
}

export function createEmailAddress(prefix: string): string {
  return `${prefix}-${randomUUID().slice(0, 6)}@example.com`;
}

function addApiClient(session) {
  const callApi = (method: string) => (path: string, body?: object) =>
    requestJson(method, API_URL + path, body, {
      Authorization: `Bearer ${session.accessToken}`,
      'Idempotency-Key': randomUUID(),
    });
  const api = {
    get: callApi('GET'),
    post: callApi('POST'),
    put: callApi('PUT'),
    patch: callApi('PATCH'),
    delete: callApi('DELETE'),
  };
  return { ...session, api };
}

/** Creates an approved owner with a Paidwick account and a linked bank. */
export async function createOwner(options: { availableCents?: number } = {}) {
  return addApiClient(await postToDevConsole('/owners', options));
}

/** Signs in through the API. An unknown address becomes a new user. */
export async function signIn(email: string) {
  await requestJson('POST', `${API_URL}/auth/code`, { email });
  const code = await readSignInCode(email);
  return addApiClient({
    email,
    ...(await requestJson('POST', `${API_URL}/auth/verify`, { email, code })),
  });
}

/** Creates a user who has submitted the identity check and has no account. `ssn` sets the outcome. */
export async function createOwnerWithoutAccount(ssn = '123-45-6789') {
  const owner = await signIn(createEmailAddress('nora'));
  await owner.api.post('/me/identity', {
    legalName: 'Nora Vega',
    dob: '1990-04-12',
    ssn,
    address: { line1: '418 Alder Street', city: 'Portland', state: 'OR', zip: '97205' },
    businessType: 'sole_proprietor',
    businessName: 'Vega Studio',
    timeZone: 'America/New_York',
  });
  return owner;
}
