import { createApp } from './app';
import { systemClock } from './clock';
import { createConfig } from './config';
import { assertDatabaseReachable } from './db/connection-check';
import { createDatabase } from './db/database';
import type { Dependencies } from './dependencies';
import { readEnvironment, serverEnvironmentSchema } from './environment';
import { closeServer, startServer } from './http/server';
import { createLogger } from './logger';
import { createSmtpMailer } from './mail/mailer';
import { createPdfRenderer } from './pdf-renderer';
import { loadProviders } from './providers/providers';
import { registerShutdown } from './shutdown';
import { runEntryPoint } from './startup-error';
import { startWorker } from './worker';

await runEntryPoint(async () => {
  const environment = readEnvironment(serverEnvironmentSchema);
  await assertDatabaseReachable(environment.DATABASE_URL);

  const logger = createLogger(environment.LOG_LEVEL);
  const settings = {
    publicUrl: environment.PUBLIC_URL,
    supportEmail: environment.SUPPORT_EMAIL,
    trustedProxyCount: environment.TRUSTED_PROXY_COUNT,
    isDemo: false,
  };
  const secrets = { tokenSecret: environment.TOKEN_SECRET, dataSecret: environment.DATA_SECRET };
  const dependencies: Dependencies = {
    db: createDatabase(environment.DATABASE_URL, logger),
    config: await createConfig(settings, secrets),
    clock: systemClock,
    logger,
    mailer: createSmtpMailer(environment.SMTP_URL, environment.MAIL_FROM),
    pdfRenderer: createPdfRenderer(environment.CHROMIUM_PATH),
    providers: await loadProviders(environment.PROVIDERS_MODULE),
  };

  const role = environment.PROCESS_ROLE;
  const server =
    role === 'worker' ? null : await startServer(createApp(dependencies), environment.PORT);
  const worker = role === 'api' ? null : await startWorker(dependencies);
  logger.info({ role, address: server?.address() }, 'started');

  registerShutdown(logger, async () => {
    await Promise.all([server && closeServer(server), worker?.stop()]);
    await dependencies.pdfRenderer.close();
    await dependencies.db.$client.end();
  });
});
