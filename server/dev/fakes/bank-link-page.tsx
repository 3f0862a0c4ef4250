import express, { Router } from 'express';
import type { ReactElement } from 'react';
import { z } from 'zod';
import { Page, renderHtml } from '@/web/page';

export const INSTITUTIONS = [
  'Harbor Credit Union',
  'Summit Savings',
  'Prairie Union Bank',
] as const;

export interface LinkChoice {
  institution?: string;
  /** Defaults to the owner's legal name. */
  holderName?: string;
}

interface LinkPageActions {
  findSession(ref: string): Promise<{ returnUrl: string; reconnectName?: string } | null>;
  approveSession(ref: string, choice: LinkChoice): Promise<void>;
}

const formSchema = z.object({
  institution: z.enum(INSTITUTIONS).optional(),
  holderName: z.string().max(120).optional(),
});

function LinkForm(props: { returnUrl: string; reconnectName?: string }): ReactElement {
  return (
    <Page title="Connect your bank" isDemo>
      <form method="post" className="narrow stack">
        <h1>{props.reconnectName ? 'Sign in again' : 'Connect your bank'}</h1>
        <p className="muted">
          Paidwick will see this account’s name, balance and activity. It never sees your password.
        </p>
        {props.reconnectName ? (
          <button className="button">Sign in to {props.reconnectName}</button>
        ) : (
          <>
            {INSTITUTIONS.map((institution) => (
              <button
                key={institution}
                name="institution"
                value={institution}
                className="button secondary"
              >
                {institution}
              </button>
            ))}
            <label className="field">
              Name on the account (optional)
              <input name="holderName" maxLength={120} placeholder="Your legal name" />
              <span className="caption">Enter another person’s name to try a refusal.</span>
            </label>
          </>
        )}
        <a href={props.returnUrl} className="button secondary">
          Cancel
        </a>
      </form>
    </Page>
  );
}

/** The hosted link page. It skips `sendPage`, whose policy blocks a form's redirect to the app. */
export function createLinkPageRouter(actions: LinkPageActions): Router {
  return Router().all('/bank-link/:ref', express.urlencoded(), async (request, response) => {
    const session = await actions.findSession(request.params.ref);
    if (!session) return void response.status(404).type('text').send('This link has expired.');
    if (request.method !== 'POST') return void response.send(renderHtml(<LinkForm {...session} />));

    const form = formSchema.safeParse(request.body ?? {});
    if (!form.success) return void response.status(422).type('text').send('Choose a bank.');
    await actions.approveSession(request.params.ref, form.data);
    response.redirect(303, session.returnUrl);
  });
}
