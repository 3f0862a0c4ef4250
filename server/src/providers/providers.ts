import { resolve } from 'node:path';
import { pathToFileURL } from 'node:url';
import { StartupError } from '@/startup-error';
import type { BankLink } from './bank-link';
import type { Billers } from './billers';
import type { CardProcessor } from './card-processor';
import type { Filings } from './filings';
import type { IdentityVerifier } from './identity-verifier';
import type { Ledger } from './ledger';
import type { PushSender } from './push-sender';
import type { Vault } from './vault';

export interface Providers {
  ledger: Ledger;
  bankLink: BankLink;
  billers: Billers;
  cardProcessor: CardProcessor;
  vault: Vault;
  filings: Filings;
  identityVerifier: IdentityVerifier;
  pushSender: PushSender;
}

/** Providers that post events to `/provider-events/<name>`. */
export const EVENT_SOURCE_NAMES = [
  'ledger',
  'bankLink',
  'billers',
  'cardProcessor',
  'filings',
  'identityVerifier',
] as const;

export type EventSourceName = (typeof EVENT_SOURCE_NAMES)[number];

const PROVIDER_NAMES = [...EVENT_SOURCE_NAMES, 'vault', 'pushSender'] as const;

interface ProvidersModule {
  createProviders?: () => Providers | Promise<Providers>;
}

/** Loads the partner adapters from a module that exports `createProviders()`. */
export async function loadProviders(modulePath: string): Promise<Providers> {
  const providersModule = (await import(
    pathToFileURL(resolve(modulePath)).href
  )) as ProvidersModule;
  if (!providersModule.createProviders) {
    throw new StartupError(`PROVIDERS_MODULE (${modulePath}) does not export createProviders.`);
  }
  const providers = await providersModule.createProviders();
  const missingNames = PROVIDER_NAMES.filter((name) => !providers[name]);
  if (missingNames.length > 0) {
    throw new StartupError(`PROVIDERS_MODULE (${modulePath}) lacks ${missingNames.join(', ')}.`);
  }
  return providers;
}
