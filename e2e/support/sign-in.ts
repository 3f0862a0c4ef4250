import type { Page } from '@playwright/test';
import { readSignInCode } from './server';
import { expect, openApp, pressButton } from './test';

/** Opens the app signed out, and signs in through its screens and the e-mailed code. */
export async function signInWithCode(page: Page, email: string): Promise<void> {
  await openApp(page);
  await page.getByLabel('Email').fill(email);
  await pressButton(page, 'Continue');
  const codeField = page.getByLabel('Six-digit code');
  await expect(codeField).toBeVisible();
  await codeField.fill(await readSignInCode(email));
}
