import supertest from 'supertest';
import { expect } from 'vitest';
import { testVaultContract } from '@test/contracts/vault';
import { test } from '@test/test-server';

function submitFields({ kit }, fieldSet, values) {
  return supertest(kit.partnerUrl).post(`/vault/${fieldSet}/tokens`).send(values);
}

testVaultContract((server) => ({
  vault: server.fakes.vault,
  async tokenizeCard(number) {
    const values = { number, expiry: '12 / 30', securityCode: '123' };
    return (await submitFields(server, 'card', values)).body.token;
  },
}));

test('names a mistyped card number and a past expiry', async ({ server }) => {
  const values = { number: '4242 4242 4242 4241', expiry: '12/26', securityCode: '123' };

  const response = await submitFields(server, 'card', values);

  expect(response.body.fieldErrors).toEqual({
    number: ['Check the card number.'],
    expiry: ['Check the expiry date.'],
  });
});

test('accepts an IBAN with spaces and lower-case letters', async ({ server }) => {
  const values = { holderName: 'Maison Lune', number: 'de89 3704 0044 0532 0130 00' };

  const { body } = await submitFields(server, 'iban', values);

  expect(await server.fakes.vault.findMethod(body.token)).toMatchObject({
    kind: 'bank',
    last4: '3000',
  });
});
