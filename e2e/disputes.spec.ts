import { chooseEvidence, createDispute } from './support/disputes';
import { createOwner } from './support/server';
import { expect, expectText, openApp, pressButton, test } from './support/test';

test('an owner uploads evidence beside a refused file and submits it', async ({ page }) => {
  const owner = await createOwner();
  const dispute = await createDispute(owner);
  await openApp(page, owner, `/disputes/${dispute.id}`);

  await chooseEvidence(page, {
    'notes.png': Buffer.from('plain text'),
    'menu.png': await page.screenshot(),
  });
  await expectText(page, 'Choose a JPEG, PNG, or PDF file.');
  await page.getByLabel('Your statement').fill('Delivered on January 4.');
  await pressButton(page, 'Submit evidence');
  await pressButton(page, 'Submit now');

  await expectText(page, 'The card network is reviewing it');
  const { statement, evidenceFiles } = await owner.api.get(`/disputes/${dispute.id}`);
  expect(statement).toBe('Delivered on January 4.');
  expect(evidenceFiles.map(({ fileName }) => fileName)).toEqual([
    'INV-0001.pdf',
    'Receipt.pdf',
    'Payment timeline.pdf',
    'menu.png',
  ]);
});

test('evidence upload is disabled for a dispute past respondBy', async ({ page }) => {
  const owner = await createOwner();
  const dispute = await createDispute(owner, { dueDayCount: -0.5 });

  await openApp(page, owner, `/disputes/${dispute.id}`);

  await expectText(page, 'Evidence is locked because the deadline has passed.');
  await expect(page.getByRole('button', { name: 'Files' })).toBeDisabled();
});
