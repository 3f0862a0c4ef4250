import { captureScreen, PAGE_SIZES } from '../support/capture';
import { API_URL } from '../support/environment';
import { submitFiling } from '../support/formations';
import { signInToConsole } from '../support/protection';
import { createOwner, postToDevConsole } from '../support/server';
import { expectText, openApp, pressButton, test } from '../support/test';

/** A filed name is taken from then on, so each run files a name of its own. */
function createCompanyName() {
  return `Vega Studio ${1000 + Math.floor(Math.random() * 9000)} LLC`;
}

test('incorporate wizard', async ({ page }) => {
  await openApp(page, await createOwner(), '/business');
  await expectText(page, 'Make it official');
  await captureScreen(page, 'business/01-invitation');

  await pressButton(page, 'Form your company');
  await expectText(page, 'Estimates as of');
  await captureScreen(page, 'business/02-entity');

  await pressButton(page, 'Continue');
  await expectText(page, 'Where should it be formed?');
  await captureScreen(page, 'business/03-state');

  await pressButton(page, 'Continue');
  await page.getByLabel('Company name').fill('Blue Hen Holdings LLC');
  await expectText(page, 'Already taken in Wyoming');
  await captureScreen(page, 'business/04-name-taken');

  await page.getByLabel('Company name').fill('Vega Trust Films LLC');
  await expectText(page, 'Available in Wyoming');
  await captureScreen(page, 'business/05-name-available');

  await pressButton(page, 'Continue');
  await pressButton(page, 'Add owner');
  await page.getByLabel('Share 1').fill('60');
  await page.getByLabel('Member 2').fill('Sam Okafor');
  await page.getByLabel('Share 2').fill('30');
  await pressButton(page, 'Continue');
  await expectText(page, 'It totals 90% now');
  await captureScreen(page, 'business/06-members-refused');

  await pressButton(page, 'Save and close');
  await expectText(page, 'Continue filing');
  await captureScreen(page, 'business/07-draft');

  await pressButton(page, 'Discard filing');
  await captureScreen(page, 'business/17-discard');
  await pressButton(page, 'Cancel');

  await pressButton(page, 'Continue filing');
  await pressButton(page, 'Add owner');
  await page.getByLabel('Member 3').fill('Zoë O’Neill-Núñez');
  await pressButton(page, 'Split evenly');
  await captureScreen(page, 'business/08-members-even');

  await pressButton(page, 'Continue');
  await page.getByRole('radio', { name: /My own agent/ }).click();
  await page.getByLabel("Agent's name").fill('Kim Vega');
  await page.getByLabel('Street address').fill('9 Elm Street');
  await page.getByLabel('City').fill('Casper');
  await page.getByLabel('ZIP code').fill('97205');
  await pressButton(page, 'Continue');
  await expectText(page, 'Enter a ZIP code in Wyoming.');
  await captureScreen(page, 'business/09-agent');

  await page.getByRole('radio', { name: /partner/ }).click();
  await pressButton(page, 'Continue');
  await expectText(page, 'Check and submit');
  await captureScreen(page, 'business/10-review');

  await pressButton(page, 'Submit filing');
  await expectText(page, 'Paidwick review');
  await captureScreen(page, 'business/11-submitted');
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
  await captureScreen(page, 'business/12-rejected');

  await pressButton(page, 'Correct and resubmit');
  await pressButton(page, /^Name/);
  await page.getByLabel('Company name').fill(createCompanyName());
  await pressButton(page, 'Continue');
  await expectText(page, 'Check and submit');
  await captureScreen(page, 'business/13-correction');

  await pressButton(page, 'Submit filing');
  await expectText(page, 'Filing submitted');
  await postToDevConsole('/formation-approvals', { formationId });
  await postToDevConsole('/filing-decisions', { formationId });
  await pressButton(page, 'Back');
  await pressButton(page, /Vega Studio/);
  await pressButton(page, 'Request EIN');
  await captureScreen(page, 'business/14-ein-request');

  await pressButton(page, 'Send request to the IRS');
  await expectText(page, 'Waiting for the IRS');
  await postToDevConsole('/ein-decisions', { formationId });
  await pressButton(page, 'Back');
  await captureScreen(page, 'business/15-company');

  await pressButton(page, /Vega Studio/);
  await expectText(page, 'Copy EIN');
  await captureScreen(page, 'business/16-ein');

  await pressButton(page, 'Use the company name');
  await expectText(page, 'New invoices will use your company name');
});

test('filings queue', async ({ page }) => {
  await submitFiling(await createOwner(), 'Harbor Trust Advisors LLC');
  await signInToConsole(page);
  await page.goto(`${API_URL}/staff/filings`);
  await captureScreen(page, 'staff/07-filings', PAGE_SIZES);
});
