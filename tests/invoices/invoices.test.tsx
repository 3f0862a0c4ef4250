import { fireEvent, screen } from '@testing-library/react-native';
import {
  buildClient,
  buildInvoice,
  buildInvoiceEvent,
  buildInvoiceSummary,
} from '../fixtures/invoices';
import { buildPage, buildProblemReply } from '../fixtures/responses';
import {
  advanceTime,
  api,
  listRequestBodies,
  pressButton,
  renderApp,
  services,
  typeText,
} from '../support/render-app';

function stubInvoices(invoices) {
  const counts = Object.fromEntries(invoices.map(({ status }) => [status, 1]));
  api.onGet('/invoices/summary').reply(200, buildInvoiceSummary(counts));
  for (const invoice of invoices) api.onGet(`/invoices/${invoice.id}`).reply(200, invoice);
  api.onGet(/^\/invoices(\?|$)/).reply(({ url, params }) => {
    const status = params?.status ?? /status=(\w+)/.exec(url)?.[1];
    return [200, buildPage(invoices.filter((invoice) => !status || invoice.status === status))];
  });
}

async function openInvoice(overrides = {}) {
  stubInvoices([buildInvoice(overrides)]);
  await renderApp('/invoices/invoice-1');
}

describe('the list', () => {
  test('invites an owner with no invoices to create one', async () => {
    stubInvoices([]);

    await renderApp('/invoices');

    expect(await screen.findByText('Create your first invoice')).toBeOnTheScreen();
  });

  test('opens the tab that a link names', async () => {
    stubInvoices([
      buildInvoice(),
      buildInvoice({
        id: 'invoice-2',
        number: 'INV-0007',
        status: 'overdue',
        dueDate: '2027-01-02',
      }),
    ]);

    await renderApp('/invoices?status=overdue');

    expect(await screen.findByText('INV-0007 · 9 days late')).toBeOnTheScreen();
    expect(screen.queryByText(/INV-0042/)).toBeNull();
  });

  test('shows a foreign invoice with its approximate USD value', async () => {
    stubInvoices([
      buildInvoice({
        currency: 'EUR',
        totalCents: 123_457,
        amountDueCents: 123_457,
        totalUsdCents: 133_334,
      }),
    ]);

    await renderApp('/invoices');

    expect(await screen.findByText('€1,234.57')).toBeOnTheScreen();
    expect(screen.getByText('about $1,333.34')).toBeOnTheScreen();
  });

  test('repeats a paid invoice in five taps from Home', async () => {
    stubInvoices([
      buildInvoice({ id: 'invoice-3', number: 'INV-0050' }),
      buildInvoice({ status: 'paid', paidAt: '2026-12-20T15:00:00.000Z' }),
    ]);
    const copy = buildInvoice({ id: 'invoice-2', number: 'INV-0051' });
    api
      .onPost('/invoices/invoice-1/duplicate')
      .reply(201, { ...copy, status: 'draft', number: null });
    api.onPost('/invoices/invoice-2/send').reply(200, copy);
    await renderApp('/');

    fireEvent.press(screen.getByText('Invoices'));
    fireEvent.press(await screen.findByRole('radio', { name: 'Paid 1' }));
    await pressButton(/INV-0042/);
    await pressButton('Duplicate');
    await pressButton('Send copy for $4,000.00');

    expect(await screen.findByText('INV-0051 sent to Northwind Films')).toBeOnTheScreen();
  });
});

describe('an invoice', () => {
  test('shows the guarantee date after the due date in its timeline', async () => {
    await openInvoice({
      protectionId: 'protection-1',
      protection: { option: 'guarantee30', state: 'approved', guaranteeDate: '2027-03-11' },
    });

    expect(await screen.findByText('In 29 days')).toBeOnTheScreen();
    expect(screen.getByText('We pay you if they have not')).toBeOnTheScreen();
  });

  test('turns paid while it is open when a notification arrives in the inbox', async () => {
    await openInvoice();
    await screen.findByText('Northwind Films owes');

    api.onGet('/invoices/invoice-1').reply(200, buildInvoice({ status: 'paid' }));
    api.onGet(/^\/notifications(\?|$)/).reply(200, buildPage([{ id: 'notification-1' }]));
    await advanceTime(15_000);

    expect(await screen.findByText('Northwind Films paid')).toBeOnTheScreen();
  });

  test('shows its reminders as one step of the timeline', async () => {
    await openInvoice({
      timeline: [
        buildInvoiceEvent({ id: 'event-1', kind: 'reminded' }),
        buildInvoiceEvent({ id: 'event-2', kind: 'reminded' }),
      ],
    });

    expect(await screen.findByText('Latest of 2 reminders sent')).toBeOnTheScreen();
  });

  test('shares its pay link', async () => {
    await openInvoice();

    await pressButton('Share link');

    expect(services.shareLink).toHaveBeenCalledWith({
      url: 'https://paidwick.example/pay/token-1',
      message: 'Invoice INV-0042 for $4,000.00:',
    });
  });

  test("previews the server's document", async () => {
    api.onGet('/invoices/invoice-1/html').reply(200, '<!doctype html>Invoice');
    await openInvoice();

    await pressButton('PDF');

    expect(services.documents.previewHtml).toHaveBeenCalledWith('<!doctype html>Invoice');
  });

  test('names the address that refused its e-mail', async () => {
    await openInvoice({
      timeline: [
        buildInvoiceEvent(),
        buildInvoiceEvent({ id: 'event-2', kind: 'delivery_failed' }),
      ],
    });

    expect(await screen.findByText(/billing@northwind.example refused it/)).toBeOnTheScreen();
  });

  test('retries a copy that timed out with the same draft id', async () => {
    api.onPost('/invoices/invoice-1/duplicate').timeout();
    await openInvoice();
    await pressButton('Duplicate');

    await pressButton('Send copy for $4,000.00');
    await pressButton('Send copy for $4,000.00');

    const [firstBody, secondBody] = listRequestBodies('post', '/invoices/invoice-1/duplicate');
    expect(firstBody).toEqual({ draftId: expect.any(String) });
    expect(secondBody).toEqual(firstBody);
  });

  test("shows the server's reason when voiding is refused", async () => {
    api
      .onPost('/invoices/invoice-1/void')
      .reply(...buildProblemReply(409, 'payment_processing', 'A payment is on its way.'));
    await openInvoice();

    await pressButton('More actions');
    await pressButton('Void invoice');
    await pressButton('Void invoice');

    expect(await screen.findByText('A payment is on its way.')).toBeOnTheScreen();
  });

  test('keeps reminders on when switching them off fails', async () => {
    api.onPut('/invoices/invoice-1/reminders').reply(500);
    await openInvoice();

    fireEvent(await screen.findByLabelText('Automatic reminders'), 'valueChange', false);
    await advanceTime(200);

    expect(screen.getByText('Something went wrong. Please try again.')).toBeOnTheScreen();
    // toBeChecked does not recognize Android's switch, whose state is its `on` prop.
    const { value, on } = screen.getByLabelText('Automatic reminders').props;
    expect(value ?? on).toBe(true);
  });

  test('stops its series after a confirmation', async () => {
    api.onPost('/invoices/invoice-1/stop-series').reply(200, buildInvoice());
    await openInvoice({
      series: { interval: 'monthly', nextRunDate: '2027-02-10', templateInvoiceId: 'invoice-1' },
    });

    await pressButton(/Repeats monthly/);
    await pressButton('Stop repeating');

    expect(await screen.findByText('This invoice no longer repeats')).toBeOnTheScreen();
  });
});

describe('clients', () => {
  test('lists what each owes and how fast they pay', async () => {
    const client = buildClient({ openInvoiceCount: 2, owedUsdCents: 70_800, averageDaysToPay: 7 });
    api.onGet('/clients').reply(200, buildPage([client]));

    await renderApp('/clients');

    expect(await screen.findByText('$708.00')).toBeOnTheScreen();
    expect(screen.getByText('Pays in about 7 days')).toBeOnTheScreen();
  });

  test('saves a corrected address', async () => {
    api.onGet('/clients/client-1').reply(200, buildClient());
    api.onPut('/clients/client-1').reply(200, buildClient());
    await renderApp('/clients/client-1/edit');

    await typeText(/Email/, 'ap@northwind.example');
    await pressButton('Save');

    expect(listRequestBodies('put', '/clients/client-1')).toMatchObject([
      { name: 'Northwind Films', email: 'ap@northwind.example' },
    ]);
  });
});
