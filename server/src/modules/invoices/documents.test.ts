import { extractText } from 'unpdf';
import { expect } from 'vitest';
import { createDraftInvoice, createSentInvoice } from '@dev/scenarios/invoices';
import { test } from '@test/test-server';
import { logos } from '@/modules/users/tables';
import { createPdfRenderer } from '@/pdf-renderer';
import type { InvoiceInput } from './schemas';

/** Sends an invoice, and returns the text of each page of the PDF that Chromium renders. */
async function readPdfPages(server, input: Partial<InvoiceInput>) {
  server.dependencies.pdfRenderer = createPdfRenderer(process.env.CHROMIUM_PATH);
  const { api, userId } = await server.createOwnerWithAccount();
  const { id } = await createSentInvoice(server, { userId, ...input });
  const { body } = await api.get(`/invoices/${id}/pdf`).expect('Content-Type', 'application/pdf');
  const { text: pages } = await extractText(new Uint8Array(body));
  return pages;
}

test('prints 2 × $150 and 1 × $75.50 with a $375.50 subtotal on one page', async ({ server }) => {
  const pages = await readPdfPages(server, {
    items: [
      { desc: 'Menu design', qty: 2, unitCents: 15_000 },
      { desc: 'Print proofs', qty: 1, unitCents: 7_550 },
    ],
  });

  expect(pages).toHaveLength(1);
  expect(pages[0]).toContain('Menu design 2 $150.00 $300.00');
  expect(pages[0]).toContain('Subtotal $375.50');
});

test('prints all of 60 lines with the header on every page', async ({ server }) => {
  const items = Array.from({ length: 60 }, (_, index) => ({
    desc: index === 20 ? `Task ${'long text '.repeat(149)}` : `Task ${index}`,
    qty: 1,
    unitCents: 100,
  }));

  const pages = await readPdfPages(server, { items });

  const pagesWithLines = pages.filter((page) => page.includes('Task'));
  expect(pages.join().match(/Task/g)).toHaveLength(60);
  expect(pagesWithLines.length).toBeGreaterThan(1);
  for (const page of pagesWithLines) expect(page).toContain('Description Qty Unit price Amount');
});

test('prints typed characters and lines as they are', async ({ server }) => {
  const [page] = await readPdfPages(server, {
    items: [{ desc: 'Łódź Перевод', qty: 1.3333, unitCents: 13_500 }],
    notes: 'R&D "phase 2" <draft>\nTwo\nThree',
  });

  expect(page).toContain('Łódź Перевод 1.3333 $135.00 $180.00');
  expect(page).toContain('R&D "phase 2" <draft>\nTwo\nThree');
});

test('prints a rounding row when the lines differ from the subtotal', async ({ server }) => {
  const { api, userId } = await server.createApprovedOwner();
  const items = [
    { desc: 'Research', qty: 1.5, unitCents: 8_533 },
    { desc: 'Writing', qty: 2.5, unitCents: 4_111 },
    { desc: 'Editing', qty: 0.5, unitCents: 9_999 },
  ];
  const { id } = await createDraftInvoice(server, { userId, items });

  const { text } = await api.get(`/invoices/${id}/html`);

  expect(text).toContain(
    '<th>Rounding</th><td>−$0.01</td></tr><tr><th>Subtotal</th><td>$280.77</td>',
  );
});

test("inlines the logo in a draft's HTML", async ({ server }) => {
  const { api, userId } = await server.createApprovedOwner();
  const content = Buffer.from('logo');
  await server.db
    .insert(logos)
    .values({ userId, content, contentType: 'image/png', updatedAt: server.clock.now() });
  const { id } = await createDraftInvoice(server, { userId });

  const { text } = await api.get(`/invoices/${id}/html`);

  expect(text).toContain('<img src="data:image/png;base64,bG9nbw=="');
});
