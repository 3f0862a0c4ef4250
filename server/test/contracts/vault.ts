import { expect } from 'vitest';
import type { Vault } from '@/providers/vault';
import { test, type TestServer } from '../test-server';

interface Subject {
  vault: Vault;
  /** Enters a card in the vault's fields and returns the token. */
  tokenizeCard(cardNumber: string): Promise<string>;
}

export function testVaultContract(createSubject: (server: TestServer) => Subject) {
  test('reveals only the brand and last four digits of a card', async ({ server }) => {
    const { vault, tokenizeCard } = createSubject(server);

    const token = await tokenizeCard('4242424242424242');

    expect(await vault.findMethod(token)).toEqual({
      token,
      kind: 'card',
      brand: 'Visa',
      last4: '4242',
    });
  });

  test('finds no method for a deleted token', async ({ server }) => {
    const { vault, tokenizeCard } = createSubject(server);
    const token = await tokenizeCard('4242424242424242');

    await vault.deleteToken(token);

    expect(await vault.findMethod(token)).toBeNull();
  });

  test('serves its fields from an origin other than ours', async ({ server }) => {
    const { vault } = createSubject(server);

    expect(new URL(vault.getFieldsUrl('card')).origin).not.toBe(server.url);
  });
}
