import type { InvoiceInput } from '@/modules/invoices/schemas';
import type { ProtectionOption } from '@/modules/protections/tables';
import type { ClientKey } from './clients';

export type Line = [desc: string, qty: number, unitCents: number];

/** One invoice and what became of it. With no `outcome`, it is still open. */
export interface Project extends Partial<Pick<InvoiceInput, 'currency' | 'notes' | 'poNumber'>> {
  sentDaysAgo: number;
  client: ClientKey;
  lines: Line[];
  /** Defaults to 30. */
  termDayCount?: number;
  protection?: { option: ProtectionOption; decision?: 'approved' | 'rejected' };
  outcome?: { kind: 'card' | 'bank' | 'check' | 'void' | 'write_off'; afterDays: number };
}

const FUND_NOW = { option: 'immediate', decision: 'approved' } as const;
const GUARANTEE = { option: 'guarantee30', decision: 'approved' } as const;

// prettier-ignore
export const PROJECTS: Project[] = [
  {
    sentDaysAgo: 362, client: 'kite', termDayCount: 14,
    lines: [['Logo and wordmark', 1, 240_000], ['Storefront sign artwork', 1, 65_000]],
    outcome: { kind: 'card', afterDays: 4 },
  },
  {
    sentDaysAgo: 349, client: 'tidewater', poNumber: 'TP-2214',
    lines: [['Book covers, essay series', 4, 110_000]],
    outcome: { kind: 'bank', afterDays: 16 },
  },
  {
    sentDaysAgo: 320, client: 'northwind', protection: FUND_NOW,
    lines: [['Title sequence, "The Salt Road"', 1, 480_000], ['Festival poster', 1, 90_000]],
    outcome: { kind: 'bank', afterDays: 27 },
  },
  {
    sentDaysAgo: 301, client: 'maisonLune', currency: 'EUR',
    lines: [['Candle packaging', 6, 52_000], ['Print supervision, hours', 5, 11_000]],
    outcome: { kind: 'card', afterDays: 19 },
  },
  {
    sentDaysAgo: 272, client: 'alder', protection: GUARANTEE,
    lines: [['Wayfinding and room signs', 1, 420_000], ['Site visits', 2, 45_000]],
    outcome: { kind: 'bank', afterDays: 22 },
  },
  {
    sentDaysAgo: 247, client: 'harrow', currency: 'GBP',
    lines: [['Annual report, pages', 36, 9_000]],
    outcome: { kind: 'card', afterDays: 26 },
  },
  {
    sentDaysAgo: 229, client: 'tidewater', poNumber: 'TP-2290',
    lines: [['Catalog layout, hours', 42, 12_500]],
    outcome: { kind: 'void', afterDays: 2 },
  },
  {
    sentDaysAgo: 226, client: 'tidewater', poNumber: 'TP-2290',
    lines: [['Catalog layout, hours', 38, 12_500]],
    outcome: { kind: 'bank', afterDays: 20 },
  },
  {
    sentDaysAgo: 198, client: 'loop', protection: FUND_NOW,
    lines: [['Investor deck', 1, 120_000]],
    outcome: { kind: 'write_off', afterDays: 155 },
  },
  {
    sentDaysAgo: 190, client: 'mori', currency: 'JPY',
    lines: [['Tea tin illustrations', 5, 120_000]],
    outcome: { kind: 'card', afterDays: 12 },
  },
  {
    sentDaysAgo: 172, client: 'northwind', protection: GUARANTEE,
    lines: [['Key art, "Low Tide"', 1, 380_000], ['Social cutdowns', 8, 15_000]],
    outcome: { kind: 'bank', afterDays: 66 },
  },
  {
    sentDaysAgo: 158, client: 'alder',
    lines: [['Restaurant menus', 3, 85_000], ['Guest directory', 1, 190_000]],
    outcome: { kind: 'bank', afterDays: 14 },
  },
  {
    sentDaysAgo: 134, client: 'harrow', currency: 'GBP',
    protection: { option: 'immediate', decision: 'rejected' },
    lines: [['Website design, days', 6, 62_000]],
    outcome: { kind: 'card', afterDays: 17 },
  },
  {
    sentDaysAgo: 109, client: 'kite', termDayCount: 14,
    lines: [['Cake box and bag artwork', 1, 95_000]],
    outcome: { kind: 'check', afterDays: 11 },
  },
  {
    sentDaysAgo: 102, client: 'tidewater', poNumber: 'TP-2371', protection: GUARANTEE,
    lines: [['Cookbook design, pages', 160, 3_500], ['Cover', 1, 120_000]],
    outcome: { kind: 'bank', afterDays: 24 },
  },
  {
    sentDaysAgo: 71, client: 'maisonLune', currency: 'EUR',
    lines: [['Gift set packaging', 3, 98_000], ['Lookbook', 1, 160_000]],
    outcome: { kind: 'card', afterDays: 18 },
  },
  {
    sentDaysAgo: 48, client: 'mori', currency: 'JPY',
    lines: [['Shop posters', 4, 95_000], ['Gift wrap pattern', 1, 180_000]],
    outcome: { kind: 'card', afterDays: 20 },
  },
  {
    sentDaysAgo: 33, client: 'tidewater', poNumber: 'TP-2408',
    lines: [['Book covers, poetry series', 3, 110_000]],
    outcome: { kind: 'bank', afterDays: 23 },
  },
  {
    sentDaysAgo: 16, client: 'maisonLune', currency: 'EUR', protection: { option: 'guarantee30' },
    lines: [['Soap labels', 4, 31_000]],
  },
  {
    sentDaysAgo: 11, client: 'alder', protection: GUARANTEE,
    lines: [['Brand identity', 1, 380_000], ['Workshops', 8, 15_000]],
    notes: 'Thank you! The final files are in our shared folder.',
  },
  {
    sentDaysAgo: 3, client: 'kite',
    lines: [['Second shop: signs and menu boards', 1, 210_000], ['Loyalty cards', 2, 15_000]],
  },
  {
    sentDaysAgo: 1, client: 'northwind', protection: FUND_NOW,
    lines: [['Title sequence, "Night Ferry"', 1, 340_000], ['End credits', 1, 60_000]],
  },
];
