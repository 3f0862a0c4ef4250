import { Router } from 'express';
import type { Dependencies } from '@/dependencies';
import { PROTECTION_TERMS_VERSION } from '@/modules/protections/terms';
import { sendPage } from '@/web/page';
import { DisclosuresPage } from './disclosures';
import { PrivacyPage } from './privacy';
import { ProtectionTermsPage } from './protection-terms';
import { TermsPage } from './terms';

export function createLegalRouter({ config, providers }: Dependencies): Router {
  return Router()
    .get('/', (_request, response) => response.redirect('/legal/terms'))
    .get('/terms', (_request, response) => sendPage(response, <TermsPage config={config} />))
    .get('/privacy', (_request, response) => sendPage(response, <PrivacyPage config={config} />))
    .get('/disclosures', async (_request, response) => {
      const bankName = await providers.ledger.getBankName();
      sendPage(response, <DisclosuresPage config={config} bankName={bankName} />);
    })
    .get('/protection-terms', (_request, response) => {
      sendPage(
        response,
        <ProtectionTermsPage config={config} version={PROTECTION_TERMS_VERSION} />,
      );
    });
}
