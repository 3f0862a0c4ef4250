export const API_PORT = Number(process.env.E2E_API_PORT ?? 4300);
export const APP_PORT = Number(process.env.E2E_APP_PORT ?? 4310);

export const API_URL = `http://127.0.0.1:${API_PORT}`;
export const DEV_CONSOLE_URL = `http://127.0.0.1:${API_PORT + 1}`;

/** A database of its own, on the PostgreSQL server that development uses. */
export const DATABASE_URL = new URL(
  '/paidwick_e2e',
  process.env.DATABASE_URL ?? 'postgres://postgres:postgres@localhost:5432',
).href;
