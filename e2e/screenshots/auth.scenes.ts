import { captureScreen } from '../support/capture';
import { fillAddress, fillPersonalDetails } from '../support/onboarding';
import {
  createEmailAddress,
  createOwner,
  createOwnerWithoutAccount,
  readSignInCode,
} from '../support/server';
import { expectText, openApp, pressButton, test } from '../support/test';

test('sign-in and onboarding', async ({ page }) => {
  const email = createEmailAddress('nora');
  await openApp(page);
  await expectText(page, 'Demo, no real money');
  await captureScreen(page, 'auth/01-welcome');

  await page.getByLabel('Email').fill(email);
  await pressButton(page, 'Continue');
  await page.getByLabel('Six-digit code').fill('000000');
  await expectText(page, "That code isn't right");
  await captureScreen(page, 'auth/02-code-refused');

  await page.getByLabel('Six-digit code').fill(await readSignInCode(email));
  await expectText(page, 'Tell us who you are');
  await pressButton(page, 'Continue');
  await captureScreen(page, 'auth/03-personal-invalid');

  await fillPersonalDetails(page);
  await pressButton(page, 'Continue');
  await fillAddress(page);
  await captureScreen(page, 'auth/04-address');

  await pressButton(page, 'Continue');
  await page.getByLabel('Business name').fill('Vega Studio');
  await page.getByLabel('Phone').fill('+1 503 555 0142');
  await captureScreen(page, 'auth/05-business');

  await pressButton(page, 'Verify my identity');
  await expectText(page, "You're verified");
  await captureScreen(page, 'auth/06-approved');

  await pressButton(page, 'Not now');
  await expectText(page, 'Open or link an account');
  await captureScreen(page, 'auth/07-first-home');
});

test('identity review states', async ({ page }) => {
  await openApp(page, await createOwnerWithoutAccount('123-45-2222'));
  await expectText(page, "We're checking your details");
  await captureScreen(page, 'auth/08-pending');

  await openApp(page, await createOwnerWithoutAccount('123-45-9999'));
  await expectText(page, 'support@paidwick.example');
  await captureScreen(page, 'auth/09-rejected');
});

test('lock states', async ({ page }) => {
  const owner = await createOwner();
  await openApp(page, owner, '/', { 'dev.unlock': 'cancel' });
  await expectText(page, 'Paidwick is locked');
  await captureScreen(page, 'auth/10-locked');

  await page.evaluate(() => localStorage.setItem('dev.unlock', 'no-passcode'));
  await pressButton(page, 'Unlock');
  await expectText(page, 'Set a passcode to continue');
  await captureScreen(page, 'auth/11-no-passcode');
});
