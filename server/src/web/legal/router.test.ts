import { expect } from 'vitest';
import { test } from '@test/test-server';

test('lists the fees in the terms of service', async ({ server }) => {
  const { text } = await server.api.get('/legal/terms').expect(200);

  expect(text).toContain('<td>2.9% + $0.30</td>');
  expect(text).toContain('<td>1%, from $1.00 to $10.00</td>');
  expect(text).toContain('Dispute</th><td>$15.00</td>');
});

test('names the partner bank in the deposit insurance statement', async ({ server }) => {
  const { text } = await server.api.get('/legal/disclosures').expect(200);

  expect(text).toContain(
    'Paidwick is not a bank. Your Paidwick account is held at Cedar Community',
  );
});

test('gives the protection terms a version and never calls them insurance', async ({ server }) => {
  const { text } = await server.api.get('/legal/protection-terms').expect(200);

  const article = text.slice(text.indexOf('<article>'), text.indexOf('</article>'));
  expect(article).toContain('Version 2027-01');
  expect(article).not.toMatch(/insur/i);
});

test('serves the privacy policy without a token', async ({ server }) => {
  const { text } = await server.api.get('/legal/privacy').expect(200);

  expect(text).toContain('<h1>Privacy policy</h1>');
});
