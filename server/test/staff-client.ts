import supertest from 'supertest';
import { createStaffUser } from '@dev/scenarios/staff';
import type { TestServer } from './test-server';

/** A browser on the staff console: it keeps cookies, follows redirects and sends the CSRF token. */
export function createConsoleClient(server: TestServer) {
  const agent = supertest.agent(server.url);
  const get = (path: string) => agent.get(path).redirects(3);

  async function getCsrfToken() {
    const page = await get('/staff/sign-in');
    return /name="csrfToken" value="([^"]+)"/.exec(page.text)?.[1];
  }

  /** Posts a form and returns the page that results, whose text holds the notice. */
  async function submitForm(path: string, fields: Record<string, string> = {}) {
    const csrfToken = await getCsrfToken();
    const response = await agent
      .post(path)
      .type('form')
      .send({ csrfToken, ...fields });
    return response.headers.location ? get(response.headers.location) : response;
  }

  async function signIn(email: string) {
    await submitForm('/staff/sign-in', { email });
    const mail = (await server.listMail(email)).find(({ subject }) => /^\d{6} /.test(subject));
    return submitForm('/staff/sign-in/code', { email, code: mail?.subject.slice(0, 6) ?? '' });
  }

  return { agent, get, getCsrfToken, submitForm, signIn };
}

/** Creates a staff user and signs them in to the console. */
export async function signInStaff(server: TestServer, email?: string) {
  const staffUser = await createStaffUser(server, email);
  const client = createConsoleClient(server);
  await client.signIn(staffUser.email);
  return { ...staffUser, ...client };
}
