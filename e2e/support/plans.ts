import { createClient } from './invoices';
import { listMail, postToDevConsole } from './server';

/** Starts a plan for a new client who has saved a test card. */
export async function createPlan(owner, { name, outcome = 'approved', ...plan }) {
  const { id: clientId, email: clientEmail } = await createClient(owner, name);
  await postToDevConsole('/saved-cards', { clientId, outcome });
  const input = { clientId, amountCents: 120_000, interval: 'monthly', ...plan };
  return { ...(await owner.api.post('/plans', input)), clientEmail };
}

export async function readCancelLink({ clientEmail }): Promise<string> {
  const [receipt] = await listMail(clientEmail);
  return /http\S+\/pay\/plans\/\S+/.exec(receipt.text)[0];
}
