import type { Logger } from 'pino';
import type { Clock } from './clock';
import type { Config } from './config';
import type { PooledDatabase } from './db/database';
import type { Mailer } from './mail/mailer';
import type { PdfRenderer } from './pdf-renderer';
import type { Providers } from './providers/providers';

/** Everything that an entry point hands to the API and the worker. */
export interface Dependencies {
  db: PooledDatabase;
  config: Config;
  clock: Clock;
  logger: Logger;
  mailer: Mailer;
  pdfRenderer: PdfRenderer;
  providers: Providers;
}
