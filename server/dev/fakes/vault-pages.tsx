import { fileURLToPath } from 'node:url';
import express, { Router } from 'express';
import type { InputHTMLAttributes, ReactElement } from 'react';
import { z } from 'zod';
import type { VaultFieldSet } from '@/providers/vault';
import { Page, renderHtml } from '@/web/page';
import type { FakeKit } from './kit';
import { storePaymentMethod } from './payment-methods';
import { createFieldSchema } from './vault-field-schemas';

interface Field extends InputHTMLAttributes<HTMLInputElement> {
  name: string;
  label: string;
  isHalfWidth?: boolean;
}

const HOLDER_NAME_FIELD: Field = {
  name: 'holderName',
  label: 'Name on the account',
  autoComplete: 'name',
  inputMode: 'text',
};

const FIELDS: Record<VaultFieldSet, Field[]> = {
  card: [
    {
      name: 'number',
      label: 'Card number',
      placeholder: '1234 1234 1234 1234',
      autoComplete: 'cc-number',
    },
    {
      name: 'expiry',
      label: 'Expiry',
      placeholder: 'MM / YY',
      autoComplete: 'cc-exp',
      isHalfWidth: true,
    },
    {
      name: 'securityCode',
      label: 'Security code',
      placeholder: 'CVC',
      autoComplete: 'cc-csc',
      isHalfWidth: true,
    },
  ],
  us_bank: [
    HOLDER_NAME_FIELD,
    { name: 'routingNumber', label: 'Routing number', isHalfWidth: true },
    { name: 'number', label: 'Account number', isHalfWidth: true },
  ],
  iban: [HOLDER_NAME_FIELD, { name: 'number', label: 'IBAN', inputMode: 'text' }],
};

const FRAME_STYLE = `
  form { display: grid; grid-template-columns: 1fr 1fr; gap: 16px 12px; padding: 4px }
  label { white-space: nowrap }
  .full-width { grid-column: span 2 }`;

const SCRIPT_PATH = fileURLToPath(new URL('vault-frame.js', import.meta.url));

function FieldsFrame({ fields }: { fields: Field[] }): ReactElement {
  return (
    <Page title="Payment details" isDemo={false}>
      <style>{FRAME_STYLE}</style>
      <form noValidate>
        {fields.map(({ label, isHalfWidth, ...input }) => (
          <div key={input.name} className={isHalfWidth ? 'field' : 'field full-width'}>
            <label htmlFor={input.name}>{label}</label>
            <input
              id={input.name}
              inputMode="numeric"
              autoComplete="off"
              aria-describedby={`${input.name}-error`}
              {...input}
            />
            <span id={`${input.name}-error`} className="field-error" hidden />
          </div>
        ))}
        <button hidden>Continue</button>
      </form>
      <script type="module" src="/vault/frame.js" />
    </Page>
  );
}

/** Serves each field set's frame, and the route that swaps its values for a token. */
export function createVaultPages(kit: FakeKit): Router {
  const router = Router().get('/vault/frame.js', (_request, response) => {
    response.sendFile(SCRIPT_PATH, { dotfiles: 'allow' });
  });
  for (const [fieldSet, fields] of Object.entries(FIELDS) as [VaultFieldSet, Field[]][]) {
    router.get(`/vault/${fieldSet}`, (_request, response) => {
      response.type('html').send(renderHtml(<FieldsFrame fields={fields} />));
    });
    router.post(`/vault/${fieldSet}/tokens`, express.json(), async (request, response) => {
      const { data, error } = createFieldSchema(fieldSet, kit.clock.now()).safeParse(request.body);
      if (error) response.status(422).json({ fieldErrors: z.flattenError(error).fieldErrors });
      else response.json({ token: await storePaymentMethod(kit, fieldSet, data.number) });
    });
  }
  return router;
}
