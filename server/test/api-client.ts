import { randomUUID } from 'node:crypto';
import supertest from 'supertest';

/** Calls the API as one caller. Each POST has a new Idempotency-Key unless one is passed. */
export function createApiClient(baseUrl: string, accessToken?: string) {
  const agent = supertest.agent(baseUrl);
  if (accessToken) agent.set('Authorization', `Bearer ${accessToken}`);
  return {
    get: (path: string) => agent.get(path),
    post: (path: string, body?: object, idempotencyKey: string = randomUUID()) =>
      agent.post(path).set('Idempotency-Key', idempotencyKey).send(body),
    put: (path: string, body?: object) => agent.put(path).send(body),
    patch: (path: string, body?: object) => agent.patch(path).send(body),
    delete: (path: string) => agent.delete(path),
  };
}
