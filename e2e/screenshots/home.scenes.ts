import { addPayee, payBill } from '../support/bills';
import { capture } from '../support/capture';
import { sendProtectableInvoice } from '../support/protection';
import { createOwner, createOwnerWithoutAccount, postToDevConsole } from '../support/server';
import { expectText, openApp, test } from '../support/test';

test('home of a working freelancer', async ({ page }) => {
  const owner = await createOwner({ availableCents: 940_000 });
  const taxes = {
    name: 'Taxes',
    ruleType: 'percent',
    rulePercent: 25,
    targetCents: 500_000,
    isTaxGoal: true,
  };
  const taxGoal = await owner.api.post('/goals', taxes);
  const laptop = {
    name: 'New laptop',
    ruleType: 'monthly',
    ruleMonthlyCents: 25_000,
    targetCents: 240_000,
  };
  const laptopGoal = await owner.api.post('/goals', laptop);
  await owner.api.post(`/goals/${taxGoal.id}/add`, { amountCents: 291_000 });
  await owner.api.post(`/goals/${laptopGoal.id}/add`, { amountCents: 75_000 });
  const payee = await addPayee(owner, 'City Power', '880214417');
  await payBill(owner, payee, 8_410);
  await payBill(owner, await addPayee(owner, 'Skylark', '5035550142'), 6_500, 4);
  await sendProtectableInvoice(owner, 'Alder House');
  const invoice = await sendProtectableInvoice(owner, 'Northwind Films');
  await postToDevConsole('/invoice-payments', { invoiceId: invoice.id });

  await openApp(page, owner);
  await expectText(page, 'Available to spend');
  await capture(page, 'home/01-home');

  await page.context().setOffline(true);
  await expectText(page, "You're offline");
  await capture(page, 'home/02-offline');

  await page.context().setOffline(false);
  await page.getByRole('heading', { name: 'Accounts' }).scrollIntoViewIfNeeded();
  await capture(page, 'home/03-scrolled');
});

test('home with a dispute, millions and a long goal name', async ({ page }) => {
  const owner = await createOwner({ availableCents: 246_913_578 });
  const name = 'Down payment on the riverside studio and darkroom conversion';
  const goal = await owner.api.post('/goals', { name, ruleType: 'percent', rulePercent: 10 });
  await owner.api.post(`/goals/${goal.id}/add`, { amountCents: 123_456_789 });
  const invoice = await sendProtectableInvoice(owner, 'Kite Bakery');
  const charge = await postToDevConsole('/invoice-payments', { invoiceId: invoice.id });
  await postToDevConsole('/disputes', { chargeId: charge.id });

  await openApp(page, owner);
  await expectText(page, 'A client disputed');
  await capture(page, 'home/04-dispute');
});

test('home of a new owner', async ({ page }) => {
  const owner = await createOwnerWithoutAccount();
  await openApp(page, owner);
  await expectText(page, 'Open or link an account');
  await capture(page, 'home/05-empty');

  await owner.api.post('/accounts');
  await page.reload();
  await expectText(page, 'Start saving');
  await capture(page, 'home/06-new-account');
});
