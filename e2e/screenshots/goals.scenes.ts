import { addPayee } from '../support/bills';
import { captureScreen } from '../support/capture';
import { createGoal, MONTHLY_GOAL, TAX_GOAL } from '../support/goals';
import { editResponse } from '../support/responses';
import { createOwner, createOwnerWithoutAccount, postToDevConsole } from '../support/server';
import { expectText, openApp, pressButton, test } from '../support/test';

test('a first goal', async ({ page }) => {
  await openApp(page, await createOwner(), '/goals');
  await expectText(page, 'Set money aside for taxes');
  await captureScreen(page, 'goals/01-empty');

  await pressButton(page, 'Start a tax goal');
  await page.getByLabel('Percent to set aside').fill('60');
  await pressButton(page, 'Create goal');
  await captureScreen(page, 'goals/02-editor-refused');

  await page.getByLabel('Percent to set aside').fill('25');
  await page.getByLabel('Target').fill('5000');
  await captureScreen(page, 'goals/03-editor');

  await pressButton(page, 'Create goal');
  await expectText(page, 'Set aside in total');
  await captureScreen(page, 'goals/04-created');
});

test('goals in use', async ({ page }) => {
  const owner = await createOwner({ availableCents: 420_000 });
  await createGoal(owner, TAX_GOAL);
  await createGoal(owner, MONTHLY_GOAL, 75_000);
  await createGoal(owner, {
    name: 'Slow months',
    ruleType: 'percent',
    rulePercent: 5,
    active: false,
  });
  for (const amountCents of [1_164_000, 388_000]) {
    await postToDevConsole('/deposits', { accountId: owner.accountId, amountCents });
  }
  await openApp(page, owner, '/goals');
  await expectText(page, 'New laptop');
  await captureScreen(page, 'goals/05-list');

  await pressButton(page, /Taxes/);
  await expectText(page, '25% of deposit');
  await captureScreen(page, 'goals/06-detail');

  await pressButton(page, 'Withdraw');
  await page.getByLabel('Amount').fill('4000');
  await pressButton(page, 'Review');
  await expectText(page, 'This goal holds $3,880.00.');
  await captureScreen(page, 'goals/07-withdraw-refused');

  await page.getByLabel('Amount').fill('400');
  await pressButton(page, 'Review');
  await captureScreen(page, 'goals/08-review');

  await pressButton(page, 'Withdraw $400.00');
  await expectText(page, 'Ready to spend');
  await captureScreen(page, 'goals/09-receipt');

  await pressButton(page, 'Done');
  await pressButton(page, 'Delete');
  await captureScreen(page, 'goals/10-delete');

  await pressButton(page, 'Delete goal');
  await expectText(page, 'Set aside in total');
  await pressButton(page, /New laptop/);
  await expectText(page, 'Added by you');
  await page.context().setOffline(true);
  await expectText(page, "You're offline");
  await captureScreen(page, 'goals/11-offline');
});

test('goals without a Paidwick account', async ({ page }) => {
  await openApp(page, await createOwnerWithoutAccount(), '/goals');
  await expectText(page, 'Goals need a Paidwick account');
  await captureScreen(page, 'goals/12-needs-account');
});

test('a skipped sweep', async ({ page }) => {
  const owner = await createOwner({ availableCents: 80_000 });
  const goal = await createGoal(owner, MONTHLY_GOAL, 75_000);
  const skippedSweep = {
    id: 'skipped',
    reason: 'skipped',
    detail: 'February savings',
    amountCents: 25_000,
  };
  await editResponse(page, `/goals/${goal.id}/movements`, ({ items }) =>
    items.unshift({ ...items[0], ...skippedSweep }),
  );
  await openApp(page, owner, `/goals/${goal.id}`);
  await expectText(page, 'Skipped');
  await captureScreen(page, 'goals/14-skipped');

  await pressButton(page, 'Edit');
  await captureScreen(page, 'goals/15-monthly-editor');
  await pressButton(page, 'Close');

  await pressButton(page, 'Add');
  await page.getByLabel('Amount').fill('50');
  await captureScreen(page, 'goals/16-add');
});

test('paying estimated tax', async ({ page }) => {
  const owner = await createOwner({ availableCents: 620_000 });
  const goal = await createGoal(owner, TAX_GOAL, 388_000);
  await addPayee(owner, 'Federal Tax Office Estimated', '20271040');
  await openApp(page, owner, `/goals/${goal.id}`);
  await pressButton(page, 'Pay estimated tax');
  await expectText(page, 'Your payees');
  await captureScreen(page, 'goals/20-tax-office');

  await pressButton(page, /Account ··1040/);
  await page.getByLabel('Amount').fill('4000');
  await expectText(page, '$120.00 of this');
  await captureScreen(page, 'goals/21-tax-payment');

  await pressButton(page, /From · /);
  await captureScreen(page, 'goals/22-tax-source');
  await pressButton(page, 'Close');

  await pressButton(page, 'Review payment');
  await captureScreen(page, 'goals/23-tax-review');

  await pressButton(page, 'Pay $4,000.00 now');
  await expectText(page, 'Payment sent');
  await captureScreen(page, 'goals/24-tax-receipt');

  await pressButton(page, 'Done');
  await expectText(page, '−$3,880.00');
  await captureScreen(page, 'goals/25-tax-paid');
});
