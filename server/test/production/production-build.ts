import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { build } from 'esbuild';
import { DEV_SECRETS } from '@dev/sandbox';

const PROVIDERS_MODULE = 'node_modules/.cache/test-providers.mjs';

/** Builds dist/, and a providers module for it that wraps the fakes. */
export async function buildProductionServer() {
  await promisify(execFile)('npm', ['run', 'build']);
  await build({
    entryPoints: ['test/production/providers-module.ts'],
    outfile: PROVIDERS_MODULE,
    tsconfig: 'test/tsconfig.json',
    bundle: true,
    platform: 'node',
    format: 'esm',
    packages: 'external',
  });
}

/** The secrets are the sandbox's, so its tokens and queued mail work on the built server. */
export function buildProductionEnvironment(databaseUrl: string, smtpUrl: string) {
  return {
    PATH: process.env.PATH,
    DATABASE_URL: databaseUrl,
    SMTP_URL: smtpUrl,
    PUBLIC_URL: 'https://paidwick.example',
    MAIL_FROM: 'hello@paidwick.example',
    SUPPORT_EMAIL: 'support@paidwick.example',
    TOKEN_SECRET: DEV_SECRETS.tokenSecret,
    DATA_SECRET: DEV_SECRETS.dataSecret,
    PROVIDERS_MODULE,
    PORT: '0',
  };
}
