import { text } from 'node:stream/consumers';
import { setTimeout as sleep } from 'node:timers/promises';
import { expect, test, vi } from 'vitest';
import { createCsvStream } from './csv';

test('keeps a formula as text and a negative amount as a number', async () => {
  const stream = createCsvStream(
    { Memo: () => '=SUM(A1)', Amount: () => ({ amountCents: -8410 }), Note: () => '-1\n2' },
    async () => ({ items: [{}], nextCursor: null }),
  );

  expect(await text(stream)).toBe('Memo,Amount,Note\r\n\'=SUM(A1),-84.10,"\'-1\n2"\r\n');
});

test('follows the cursor to the last page', async () => {
  const stream = createCsvStream<string>({ Name: (name) => name }, async ({ cursor }) =>
    cursor ? { items: ['second'], nextCursor: null } : { items: ['first'], nextCursor: 'next' },
  );

  expect(await text(stream)).toBe('Name\r\nfirst\r\nsecond\r\n');
});

test('stops loading pages while the consumer does not read', async () => {
  const items = Array(1_000).fill('x'.repeat(200));
  const loadPage = vi.fn(async () => ({ items, nextCursor: 'next' }));

  const stream = createCsvStream<string>({ Name: (name) => name }, loadPage);
  await sleep(20);
  stream.destroy();

  expect(loadPage).toHaveBeenCalledTimes(1);
});

test('fails the stream when a page fails', async () => {
  const stream = createCsvStream({ Name: () => '' }, () => Promise.reject(new Error('no page')));

  await expect(text(stream)).rejects.toThrow('no page');
});
