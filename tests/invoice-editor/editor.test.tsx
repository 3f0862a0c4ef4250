import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import * as lineSummary from '@/components/invoice-editor/line-summary';
import { useInvoiceDraftStore } from '@/lib/stores/invoice-drafts';
import { buildDraftInvoice } from '../fixtures/invoice-drafts';
import { buildClient, buildInvoice, buildInvoiceSummary } from '../fixtures/invoices';
import { buildPage, buildProblemReply } from '../fixtures/responses';
import {
  advanceTime,
  api,
  listRequestBodies,
  pressButton,
  renderApp,
  restartApp,
  services,
  setNetworkConnected,
  typeText,
} from '../support/render-app';

const DRAFT_PATH = '/invoices/draft-1';

beforeEach(() => {
  api.onGet(/^\/clients\?/).reply(200, buildPage([buildClient()]));
  api.onGet(/^\/invoices\?/).reply(200, buildPage([]));
  api.onGet('/invoices/summary').reply(200, buildInvoiceSummary());
  api
    .onPost('/invoices')
    .reply(({ data }) => [201, buildDraftInvoice({ id: JSON.parse(data).id })]);
});

async function openDraft(overrides = {}) {
  const draft = buildDraftInvoice(overrides);
  api.onGet(DRAFT_PATH).reply(200, draft);
  api.onPut(DRAFT_PATH).reply(200, draft);
  await renderApp(`${DRAFT_PATH}/edit`);
  await screen.findByText('Items');
}

async function fillLine(description, quantity, unitPrice) {
  await typeText('Description', description);
  await typeText('Quantity', quantity);
  await typeText('Unit price', unitPrice);
}

function replyToSend(overrides = {}) {
  api.onPost(`${DRAFT_PATH}/send`).reply(() => {
    const invoice = buildInvoice({ id: 'draft-1', ...overrides });
    api.onGet(DRAFT_PATH).reply(200, invoice);
    return [200, invoice];
  });
}

describe('editing', () => {
  test('totals 2 × $150 and 1 × $75.50 as $375.50, and previews those lines', async () => {
    api.onGet(/\/html$/).reply(200, '<p>Invoice</p>');
    await renderApp('/invoices/new');
    await pressButton(/Choose a client/);
    await pressButton(/Northwind Films/);
    await fillLine('Menu design', '2', '150');
    await pressButton('Add item');
    await fillLine('Print proofs', '1', '75.50');

    await pressButton('Preview');

    expect(screen.getByTestId('live-total')).toHaveTextContent('Total$375.50');
    expect(listRequestBodies('post', '/invoices')).toMatchObject([
      {
        clientId: 'client-1',
        dueDate: '2027-02-10',
        items: [
          { desc: 'Menu design', qty: 2, unitCents: 15_000 },
          { desc: 'Print proofs', qty: 1, unitCents: 7_550 },
        ],
      },
    ]);
    expect(services.documents.previewHtml).toHaveBeenCalledWith('<p>Invoice</p>');
  });

  test('turns a $480.00 line into ¥480 with its approximate USD value', async () => {
    api.onGet(/^\/rates/).reply(200, { base: 'JPY', usd: 0.0065, asOf: '2027-01-04' });
    await openDraft();

    await pressButton(/^Currency/);
    await pressButton(/Japanese yen/);

    expect(screen.getByText('1 × ¥480')).toBeOnTheScreen();
    expect(await screen.findByText('about $3.12')).toBeOnTheScreen();
  });

  test('shows the Rounding row when the printed lines do not add up to the subtotal', async () => {
    const item = { desc: 'Half an hour', qty: 0.5, unitCents: 3_333 };

    await openDraft({ items: [item, item] });

    expect(screen.getByText('Rounding')).toBeOnTheScreen();
    expect(screen.getByText('−$0.01')).toBeOnTheScreen();
  });

  test('removes only the chosen line', async () => {
    const items = ['First', 'Second', 'Third'].map((desc) => ({ desc, qty: 1, unitCents: 100 }));
    await openDraft({ items });
    await pressButton(/Second/);

    await pressButton('Remove item 2');
    await pressButton('Send');

    expect(listRequestBodies('put', DRAFT_PATH)[0].items).toEqual([items[0], items[2]]);
  });

  test('renders no other line of 200 while one is typed in', async () => {
    const renderSpy = jest.spyOn(lineSummary, 'LineSummary');
    const items = Array.from({ length: 200 }, (_, index) => ({
      desc: `Scene ${index + 1}`,
      qty: 1,
      unitCents: 100,
    }));
    await openDraft({ items });
    expect(renderSpy).toHaveBeenCalledTimes(200);
    fireEvent.press(screen.getByText('Scene 100'));
    renderSpy.mockClear();

    await fillLine('Scene 100, reshoot', '3', '50');

    expect(screen.getByTestId('live-total')).toHaveTextContent('Total$349.00');
    expect(renderSpy).not.toHaveBeenCalled();
  });
});

describe('sending', () => {
  test('sends a saved draft in two taps, after naming the recipient and the amount', async () => {
    replyToSend();
    await openDraft();

    await pressButton('Send');
    expect(screen.getByText(/We'll email billing@northwind.example/)).toBeOnTheScreen();
    await pressButton('Send $480.00 invoice');

    expect(screen).toHavePathname(DRAFT_PATH);
  });

  test('opens the protection offer after sending a protected invoice', async () => {
    replyToSend({ wantsProtection: true });
    await openDraft({ wantsProtection: true });

    await pressButton('Send');
    await pressButton('Send $480.00 invoice');

    expect(screen).toHavePathname(`${DRAFT_PATH}/protect`);
  });

  test('returns to the sent invoice when the protection offer is closed', async () => {
    replyToSend({ wantsProtection: true });
    await openDraft({ wantsProtection: true });
    await pressButton('Send');
    await pressButton('Send $480.00 invoice');

    await pressButton('Close');

    expect(screen).toHavePathname(DRAFT_PATH);
  });

  test('shows a 422 beside its field and keeps what was typed', async () => {
    await openDraft();
    api
      .onPut(DRAFT_PATH)
      .reply(...buildProblemReply(422, 'invalid_input', 'Retype this.', 'items.1.desc'));
    await pressButton('Add item');
    await pressButton('Add item');
    await fillLine('Credits', '1', '20');
    await pressButton(/Title sequence/);

    await pressButton('Send');

    expect(screen.getByRole('alert')).toHaveTextContent('Retype this.');
    expect(screen.getByLabelText('Description')).toHaveDisplayValue('Credits');
  });

  test('offers to open or link an account when the owner has none', async () => {
    api
      .onPost(`${DRAFT_PATH}/send`)
      .reply(...buildProblemReply(409, 'account_required', 'Open an account first.'));
    await openDraft();
    await pressButton('Send');
    await pressButton('Send $480.00 invoice');

    await pressButton('Open or link an account');

    expect(screen).toHavePathname('/accounts/new');
  });
});

describe('drafts on the phone', () => {
  test('leaves no draft when the editor is closed untouched', async () => {
    api.onGet('/clients/client-1').reply(200, buildClient());
    await renderApp('/invoices/new?clientId=client-1');
    await screen.findByText('Northwind Films');

    await pressButton('Close');

    expect(useInvoiceDraftStore.getState().drafts).toEqual([]);
    expect(api.history.post).toEqual([]);
  });

  test('uploads an offline draft and its new client once, after a restart', async () => {
    api.onPost('/clients').reply(201, buildClient());
    services.subscribeToNetwork.mockImplementation((listener) => {
      listener(false);
      return () => undefined;
    });
    await renderApp('/invoices/new');
    await pressButton(/Choose a client/);
    await pressButton('New client');
    await typeText('Name', 'Kite Bakery');
    await typeText('Email', 'Sam@Kite.example');
    await pressButton('Add client');
    await fillLine('Menu design', '2', '150');
    await restartApp();

    await setNetworkConnected(true);
    await advanceTime(61_000);

    const clientBodies = listRequestBodies('post', '/clients');
    expect(clientBodies).toMatchObject([{ name: 'Kite Bakery', email: 'sam@kite.example' }]);
    expect(listRequestBodies('post', '/invoices')).toMatchObject([
      { clientId: clientBodies[0].id, items: [{ desc: 'Menu design', qty: 2, unitCents: 15_000 }] },
    ]);
  });

  test('reopens an unfinished draft from the Draft tab after a restart', async () => {
    await renderApp('/invoices/new');
    await typeText('Description', 'Menu des');
    await restartApp();
    act(() => router.push('/invoices?status=draft'));

    await pressButton(/No client yet/);

    expect(screen.getByLabelText('Description')).toHaveDisplayValue('Menu des');
  });

  test.each([
    [409, 'invoice_not_draft', /was already sent/],
    [404, 'not_found', /was deleted on another device/],
  ])('drops offline edits that get a %i %s, and creates nothing', async (status, code, toast) => {
    await openDraft();
    await setNetworkConnected(false);
    await typeText('Notes', 'Thank you');
    await pressButton('Close');
    api.onPut(DRAFT_PATH).reply(...buildProblemReply(status, code, 'Refused.'));

    await setNetworkConnected(true);

    expect(await screen.findByText(toast)).toBeOnTheScreen();
    expect(useInvoiceDraftStore.getState().drafts).toEqual([]);
    expect(listRequestBodies('post', '/invoices')).toEqual([]);
  });

  test('keeps a draft that was deleted elsewhere only as a new one, when asked', async () => {
    await openDraft();
    api.onPut(DRAFT_PATH).reply(...buildProblemReply(404, 'not_found', 'Not found.'));
    await pressButton('Send');

    await pressButton('Keep as a new draft');
    await pressButton('Send');

    expect(listRequestBodies('post', '/invoices')).toMatchObject([
      { id: expect.not.stringMatching('draft-1'), items: [{ desc: 'Title sequence' }] },
    ]);
  });

  test('deletes a saved draft without uploading its edits', async () => {
    api.onDelete(DRAFT_PATH).reply(204);
    await openDraft();
    await typeText('Notes', 'Thank you');

    await pressButton('Delete draft');
    await pressButton('Delete');

    expect(api.history.delete.map(({ url }) => url)).toEqual([DRAFT_PATH]);
    expect(api.history.put).toEqual([]);
  });
});
