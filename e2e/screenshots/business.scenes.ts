import { capture, PAGE_SIZES } from '../support/capture';
import { API_URL } from '../support/environment';
import { submitFiling } from '../support/formations';
import { signInToConsole } from '../support/protection';
import { createOwner, postToDevConsole, signIn } from '../support/server';
import { expectText, openApp, pressButton, test } from '../support/test';

/** A filed name is taken from then on, so each run files a name of its own. */
function createCompanyName() {
  return `Vega Studio ${1000 + Math.floor(Math.random() * 9000)} LLC`;
}

test('incorporate wizard', async ({ page }) => {
  await openApp(page, await createOwner(), '/business');
  await expectText(page, 'Make it official');
  await capture(page, 'business/01-invitation');

  await pressButton(page, 'Form your company');
  await expectText(page, 'Estimates as of');
  await capture(page, 'business/02-entity');

  await pressButton(page, 'Continue');
  await expectText(page, 'Where should it be formed?');
  await capture(page, 'business/03-state');

  await pressButton(page, 'Continue');
  await page.getByLabel('Company name').fill('Blue Hen Holdings LLC');
  await expectText(page, 'Already taken in Wyoming');
  await capture(page, 'business/04-name-taken');

  await page.getByLabel('Company name').fill('Vega Trust Films LLC');
  await expectText(page, 'Available in Wyoming');
  await capture(page, 'business/05-name-available');

  await pressButton(page, 'Continue');
  await pressButton(page, 'Add owner');
  await page.getByLabel('Share 1').fill('60');
  await page.getByLabel('Member 2').fill('Sam Okafor');
  await page.getByLabel('Share 2').fill('30');
  await pressButton(page, 'Continue');
  await expectText(page, 'It totals 90% now');
  await capture(page, 'business/06-members-refused');

  await pressButton(page, 'Save and close');
  await expectText(page, 'Continue filing');
  await capture(page, 'business/07-draft');

  await pressButton(page, 'Continue filing');
  await pressButton(page, 'Add owner');
  await page.getByLabel('Member 3').fill('Zoë O’Neill-Núñez');
  await pressButton(page, 'Split evenly');
  await capture(page, 'business/08-members-even');

  await pressButton(page, 'Continue');
  await page.getByRole('radio', { name: /My own agent/ }).click();
  await page.getByLabel("Agent's name").fill('Kim Vega');
  await page.getByLabel('Street address').fill('9 Elm Street');
  await page.getByLabel('City').fill('Casper');
  await page.getByLabel('ZIP code').fill('97205');
  await pressButton(page, 'Continue');
  await expectText(page, 'Enter a ZIP code in Wyoming.');
  await capture(page, 'business/09-agent');

  await page.getByRole('radio', { name: /partner/ }).click();
  await pressButton(page, 'Continue');
  await expectText(page, 'Check and submit');
  await capture(page, 'business/10-review');

  await pressButton(page, 'Submit filing');
  await expectText(page, 'Paidwick review');
  await capture(page, 'business/11-submitted');
});

test('filing tracker', async ({ page }) => {
  const owner = await createOwner();
  const formationId = await submitFiling(owner, 'Vega LLC');
  await postToDevConsole('/formation-approvals', { formationId });
  await postToDevConsole('/filing-decisions', {
    formationId,
    rejectionReason: 'The name is too close to one that is already on the register.',
  });
  await openApp(page, owner, '/business');
  await pressButton(page, /Vega LLC/);
  await expectText(page, 'This needs a correction');
  await capture(page, 'business/12-rejected');

  await pressButton(page, 'Correct and resubmit');
  await pressButton(page, /^Name/);
  await page.getByLabel('Company name').fill(createCompanyName());
  await pressButton(page, 'Continue');
  await expectText(page, 'Check and submit');
  await capture(page, 'business/13-correction');

  await pressButton(page, 'Submit filing');
  await expectText(page, 'Filing submitted');
  await postToDevConsole('/formation-approvals', { formationId });
  await postToDevConsole('/filing-decisions', { formationId });
  await pressButton(page, 'Back');
  await pressButton(page, /Vega Studio/);
  await pressButton(page, 'Request EIN');
  await capture(page, 'business/14-ein-request');

  await pressButton(page, 'Send request to the IRS');
  await expectText(page, 'Waiting for the IRS');
  await postToDevConsole('/ein-decisions', { formationId });
  await pressButton(page, 'Back');
  await capture(page, 'business/15-company');

  await pressButton(page, /Vega Studio/);
  await expectText(page, 'Copy EIN');
  await capture(page, 'business/16-ein');

  await pressButton(page, 'Use the company name');
  await expectText(page, 'New invoices will use your company name');
});

test('filings queue', async ({ page }) => {
  await submitFiling(await createOwner(), 'Harbor Trust Advisors LLC');
  await signInToConsole(page);
  await page.goto(`${API_URL}/staff/filings`);
  await capture(page, 'staff/07-filings', PAGE_SIZES);
});

test('settings', async ({ page }) => {
  const owner = await createOwner({ availableCents: 841_260 });
  await signIn(owner.email);
  await openApp(page, owner, '/business');
  await pressButton(page, 'Settings');
  await expectText(page, 'support@paidwick.example');
  await capture(page, 'settings/01-settings');

  await pressButton(page, /Nora Vega/);
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Add logo');
  await (await fileChooser).setFiles('assets/images/icon.png');
  await expectText(page, 'Change logo');
  await capture(page, 'settings/02-profile');

  await pressButton(page, /Time zone/);
  await capture(page, 'settings/03-time-zone');
  await pressButton(page, /Pacific Time/);
  await pressButton(page, 'Save changes');

  await pressButton(page, 'Notifications');
  await expectText(page, 'Turn on notifications');
  await capture(page, 'settings/04-notifications');

  await pressButton(page, 'Back');
  await pressButton(page, 'Signed-in devices');
  await expectText(page, 'This phone');
  await capture(page, 'settings/05-devices');

  await pressButton(page, 'Remove Unknown device');
  await capture(page, 'settings/06-remove-device');
  await pressButton(page, 'Remove device');
  await expectText(page, 'Unknown device is signed out');

  await pressButton(page, 'Back');
  await pressButton(page, 'Delete my data');
  await expectText(page, 'Move out $8,412.60');
  await capture(page, 'settings/07-delete-blocked');

  await pressButton(page, /Move out/);
  await expectText(page, 'From · $8,412.60 available');
  await capture(page, 'settings/13-move-out');
});

test('account deletion', async ({ page }) => {
  await openApp(page, await createOwner(), '/settings/delete');
  await page.getByRole('button', { name: 'Delete my account' }).scrollIntoViewIfNeeded();
  await capture(page, 'settings/08-delete-ready');

  await pressButton(page, 'Delete my account');
  await page.getByLabel('Type DELETE to confirm').fill('DELETE');
  await capture(page, 'settings/09-delete-confirm');

  await pressButton(page, 'Delete forever');
  await expectText(page, 'Banking that gets you paid');
  await capture(page, 'settings/10-deleted');
});

test('notifications inbox', async ({ page }) => {
  const owner = await createOwner();
  await owner.api.post('/notifications/read');
  await postToDevConsole('/deposits', {
    accountId: owner.accountId,
    amountCents: 240_000,
    senderName: 'Northwind Films',
  });
  await signIn(owner.email);
  await openApp(page, owner, '/notifications');
  await expectText(page, 'New sign-in');
  await capture(page, 'settings/11-inbox');

  await page.context().setOffline(true);
  await expectText(page, "You're offline");
  await capture(page, 'settings/12-inbox-offline');
});
