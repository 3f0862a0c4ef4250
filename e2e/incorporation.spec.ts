import { randomInt } from 'node:crypto';
import { API_URL } from './support/environment';
import { signInToConsole } from './support/protection';
import { createOwner, postToDevConsole } from './support/server';
import { expectNoAxeViolations, expectText, openApp, pressButton, test } from './support/test';

test('an owner forms an LLC, staff approve it, and the EIN arrives', async ({ page, context }) => {
  const owner = await createOwner();
  const name = `Vega Studio ${randomInt(1_000_000)} LLC`;
  await openApp(page, owner, '/business');
  await pressButton(page, 'Form your company');
  for (const title of ['What kind of company?', 'Where should it be formed?']) {
    await expectText(page, title);
    await pressButton(page, 'Continue');
  }
  await page.getByLabel('Company name').fill(name);
  for (const title of ['Available in Wyoming', 'Who owns it?', 'Choose a registered agent']) {
    await expectText(page, title);
    await pressButton(page, 'Continue');
  }
  await pressButton(page, 'Submit filing');
  await expectText(page, 'Filing submitted');

  const staffPage = await context.newPage();
  await signInToConsole(staffPage);
  await staffPage.goto(`${API_URL}/staff/filings`);
  await expectNoAxeViolations(staffPage);
  const queueCard = staffPage.getByRole('article').filter({ hasText: name });
  await queueCard.getByRole('button', { name: 'Approve and file' }).click();
  await expectText(staffPage, `${name} is on its way to the state.`);
  await staffPage.close();

  const [{ id: formationId }] = (await owner.api.get('/formations')).items;
  await postToDevConsole('/filing-decisions', { formationId });
  await pressButton(page, 'Back');
  await pressButton(page, /Next, request your EIN/);
  await pressButton(page, 'Request EIN');
  await pressButton(page, 'Send request to the IRS');
  await expectText(page, 'Waiting for the IRS');

  await postToDevConsole('/ein-decisions', { formationId });
  await pressButton(page, 'Back');
  await pressButton(page, /Your EIN is ready/);
  await expectText(page, /^\d{2}-\d{7}$/);
});
