import type { ReactElement } from 'react';
import { z } from 'zod';
import { Page, renderHtml } from '@/web/page';
import type { ReceivedMail } from '../mailbox';
import type { ConsoleAction } from './action';

const VISIBLE_MAIL_COUNT = 30;

// Posts a form as JSON. Fields that are not strings in the schema are parsed as JSON values.
const FORM_SCRIPT = `
addEventListener('submit', async (event) => {
  event.preventDefault();
  const form = event.target;
  const inputs = [...form.querySelectorAll('input')].filter((input) => input.value);
  const readValue = (input) => input.dataset.type === 'string' ? input.value : JSON.parse(input.value);
  const response = await fetch(form.getAttribute('action'), {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(Object.fromEntries(inputs.map((input) => [input.name, readValue(input)]))),
  });
  form.querySelector('output').textContent = JSON.stringify(await response.json(), null, 2);
});`;

const LAYOUT_CSS = `
main { max-width: 1100px; margin: 0 auto; padding: 24px 20px }
.columns { display: grid; gap: 24px; grid-template-columns: repeat(auto-fit, minmax(300px, 1fr)) }
summary { font-weight: 600; cursor: pointer }
details > :not(summary) { margin-top: 12px }
iframe { width: 100%; height: 520px; border: 0; border-radius: 12px }`;

function ActionForm({ action }: { action: ConsoleAction }): ReactElement {
  const { properties = {}, required = [] } = z.toJSONSchema(action.body, { io: 'input' });
  return (
    <details className="card">
      <summary>{action.title}</summary>
      <form action={action.path} className="stack">
        {Object.entries(properties as Record<string, z.core.JSONSchema.JSONSchema>).map(
          ([name, schema]) => (
            <label key={name} className="field">
              {name}
              <input
                name={name}
                required={required.includes(name)}
                data-type={schema.type}
                placeholder={schema.enum?.join(' | ') ?? schema.format}
              />
            </label>
          ),
        )}
        <button className="button">POST {action.path}</button>
        <output className="caption user-text" />
      </form>
    </details>
  );
}

export function renderConsolePage({
  actions,
  mail,
  now,
}: {
  actions: ConsoleAction[];
  mail: ReceivedMail[];
  now: Date;
}): string {
  return renderHtml(
    <Page title="Paidwick dev console" isDemo>
      <style>{LAYOUT_CSS}</style>
      <main className="stack">
        <h1>Dev console</h1>
        <p className="muted">Business clock: {now.toISOString()}</p>
        <div className="columns">
          <section className="stack">
            <h2>Mailbox</h2>
            {mail.length === 0 && <p className="muted">No mail yet. Reload to check again.</p>}
            {mail.slice(0, VISIBLE_MAIL_COUNT).map((message, index) => (
              <details key={index} className="card">
                <summary>
                  {message.subject} <span className="caption">{message.to}</span>
                </summary>
                <iframe
                  title={message.subject}
                  loading="lazy"
                  sandbox="allow-popups allow-popups-to-escape-sandbox"
                  srcDoc={`<base target="_blank">${message.html}`}
                />
              </details>
            ))}
          </section>
          <section className="stack">
            <h2>Clock and partner events</h2>
            {actions.map((action) => (
              <ActionForm key={action.path} action={action} />
            ))}
          </section>
        </div>
      </main>
      <script dangerouslySetInnerHTML={{ __html: FORM_SCRIPT }} />
    </Page>,
  );
}
