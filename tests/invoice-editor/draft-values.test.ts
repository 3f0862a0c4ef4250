import { buildInvoiceInput } from '@/lib/invoice-editor/draft-input';
import { listDraftErrors } from '@/lib/invoice-editor/draft-validation';
import { changeAmountCurrency, createDraftValues } from '@/lib/invoice-editor/draft-values';

const CLIENT = { id: 'client-1', name: 'Northwind Films', email: 'billing@northwind.example' };

function buildValues(line = {}, overrides = {}) {
  const lines = [{ description: 'Editing', quantity: '1', unitPrice: '480.00', ...line }];
  return { ...createDraftValues('2027-01-11', CLIENT), lines, ...overrides };
}

test.each([
  ['480.00', 'USD', 'JPY', '480'],
  ['1,200', 'JPY', 'USD', '1200.00'],
  ['480.500', 'KWD', 'USD', '480.50'],
  ['480.50', 'USD', 'JPY', '480.50'],
  ['', 'USD', 'EUR', ''],
] as const)('changes "%s" from %s to %s as "%s"', (text, source, target, expectedText) => {
  expect(changeAmountCurrency(text, source, target)).toBe(expectedText);
});

test('reads numbers as people type and paste them', () => {
  const values = buildValues(
    { quantity: ' 7,5 ', unitPrice: '$1,250.50' },
    { discount: '62,40', taxRate: '8.875%' },
  );

  expect(buildInvoiceInput(values, CLIENT)).toMatchObject({
    items: [{ desc: 'Editing', qty: 7.5, unitCents: 125_050 }],
    discountCents: 6_240,
    taxRatePercent: 8.875,
  });
});

test.each([
  [{ description: ' ' }, {}, 'lines.0.description', 'Describe this item.'],
  [{ quantity: '0' }, {}, 'lines.0.quantity', 'Enter a number above zero.'],
  [{ quantity: '0.33333' }, {}, 'lines.0.quantity', 'Use 4 decimals or fewer.'],
  [{ quantity: '1000001' }, {}, 'lines.0.quantity', 'The limit is 1,000,000.'],
  [{ unitPrice: '480.50' }, { currency: 'JPY' }, 'lines.0.unitPrice', 'JPY has no decimals.'],
  [
    { quantity: '1000000', unitPrice: '999999999999' },
    { currency: 'JPY' },
    'lines.0.unitPrice',
    'That amount is too large.',
  ],
  [{}, { discount: '480.01' }, 'discount', "The discount can't be more than the subtotal."],
  [{}, { taxRate: '101' }, 'taxRate', 'Enter a rate from 0 to 100.'],
])('reports %j with %j on %s', (line, overrides, name, message) => {
  expect(listDraftErrors(buildValues(line, overrides))).toEqual([{ name, message }]);
});
