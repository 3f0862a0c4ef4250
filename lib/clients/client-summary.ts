import type { Client } from '@/lib/api/generated';

export type ClientSummary = Pick<Client, 'id' | 'name' | 'email'>;

export function summarizeClient({ id, name, email }: ClientSummary): ClientSummary {
  return { id, name, email };
}
