import { pipeline, Readable } from 'node:stream';
import { stringify } from 'csv-stringify';
import { formatAmountInput } from '@shared/amounts';
import type { Currency } from '@shared/currencies';
import type { Page, PageQuery } from '@/http/pagination';

/** Printed as a plain decimal with all of its currency's digits, which spreadsheets read as a number. */
type CsvAmount = { amountCents: number; currency?: Currency };

export type CsvCell = string | number | null | CsvAmount;

/** Maps each header to the function that reads its cell. */
export type CsvColumns<Item> = Record<string, (item: Item) => CsvCell>;

type PageLoader<Item> = (page: PageQuery) => Promise<Page<Item>>;

const PAGE_ROW_COUNT = 1_000;

async function* readRecords<Item>(
  columns: CsvColumns<Item>,
  loadPage: PageLoader<Item>,
): AsyncGenerator<CsvCell[]> {
  yield Object.keys(columns);
  const cellReaders = Object.values(columns);
  let cursor: string | undefined;
  do {
    const page = await loadPage({ cursor, limit: PAGE_ROW_COUNT });
    for (const item of page.items) yield cellReaders.map((readCell) => readCell(item));
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
}

/** Streams a keyset-paged list as CSV, holding one page in memory. Text never becomes a formula. */
export function createCsvStream<Item>(
  columns: CsvColumns<Item>,
  loadPage: PageLoader<Item>,
): Readable {
  const stringifier = stringify({
    bom: true,
    record_delimiter: 'windows',
    // With a CRLF delimiter, a lone line feed is not quoted by default.
    quoted_match: /[\r\n]/,
    escape_formulas: true,
    cast: {
      object: (cell) => {
        const { amountCents, currency } = cell as CsvAmount;
        const sign = amountCents < 0 ? '-' : '';
        const digits = formatAmountInput(Math.abs(amountCents), currency);
        return { value: sign + digits, escape_formulas: false };
      },
    },
  });
  // A failed page destroys the stringifier with its error, which the consumer receives.
  return pipeline(Readable.from(readRecords(columns, loadPage)), stringifier, () => undefined);
}
