/** Input limits that forms and the API both enforce. */
export const LIMITS = {
  amountCents: 1_000_000_000,
  nameLength: 120,
  memoLength: 140,
  emailLength: 254,
  invoiceLineCount: 200,
  lineDescriptionLength: 2_000,
  notesLength: 5_000,
  goalPercent: 50,
  evidenceFileBytes: 10 * 1024 * 1024,
  evidenceFileCount: 20,
  pageRowCount: 100,
} as const;
