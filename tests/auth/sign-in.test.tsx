import { Picker } from '@react-native-picker/picker';
import { fireEvent, screen } from '@testing-library/react-native';
import { buildProblemReply } from '../fixtures/responses';
import { buildSession, buildUser } from '../fixtures/users';
import {
  api,
  listRequestBodies,
  pressButton,
  renderApp,
  services,
  typeText,
} from '../support/render-app';

async function requestCode(email = 'nora@example.com') {
  api.onPost('/auth/code').reply(204);
  await renderApp('/', { user: null });
  await typeText('Email', email);
  await pressButton('Continue');
}

test('sends a pasted address and code in their clean form', async () => {
  api.onPost('/auth/verify').reply(200, buildSession());
  await requestCode(' Nora@Example.com ');

  await typeText('Six-digit code', '123 456');

  expect(listRequestBodies('post', '/auth/verify')).toEqual([
    { email: 'nora@example.com', code: '123456', deviceName: 'Test phone' },
  ]);
});

test('stores the tokens in secure storage and takes a new user to onboarding', async () => {
  api
    .onPost('/auth/verify')
    .reply(
      200,
      buildSession({ user: buildUser({ kycStatus: 'pending', identitySubmittedAt: null }) }),
    );
  await requestCode();

  await typeText('Six-digit code', '123456');

  expect(await screen.findByText('Tell us who you are')).toBeOnTheScreen();
  expect(await services.secureStorage.getItem('tokens')).toContain('refresh-1');
});

test.each([
  [401, "That code isn't right."],
  [429, 'Too many tries.'],
])('shows the message of a %i and keeps the e-mail field', async (status, message) => {
  api.onPost('/auth/verify').reply(...buildProblemReply(status, 'refused', message));
  await requestCode();

  await typeText('Six-digit code', '000000');
  expect(await screen.findByText(message)).toBeOnTheScreen();
  await pressButton('Back');

  expect(screen.getByLabelText('Email')).toHaveDisplayValue('nora@example.com');
});

async function submitIdentity() {
  await renderApp('/', { user: buildUser({ kycStatus: 'pending', identitySubmittedAt: null }) });
  await typeText('Legal name', 'Zoë O’Neill-Núñez');
  await pressButton(/Date of birth/);
  await typeText('Date picker', '1962-03-09');
  await typeText('SSN or ITIN', '123 45 6789');
  await pressButton('Continue');
  await typeText('Street address', '418 Alder Street');
  await typeText('City', 'Portland');
  await pressButton(/State/);
  fireEvent(screen.UNSAFE_getByType(Picker), 'valueChange', 'OR');
  await typeText('ZIP code', '97205');
  await pressButton('Continue');
  await pressButton('Verify my identity');
}

test('offers to open or link an account once identity is approved', async () => {
  api.onPost('/me/identity').reply(200, buildUser());
  api.onGet('/me').reply(200, buildUser());

  await submitIdentity();

  expect(await screen.findByRole('button', { name: 'Open account' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Link existing bank' })).toBeOnTheScreen();
});

test('returns to the refused field and keeps what was typed', async () => {
  api
    .onPost('/me/identity')
    .reply(...buildProblemReply(422, 'under_minimum_age', 'You must be 18 or older.', 'dob'));

  await submitIdentity();

  expect(await screen.findByText('You must be 18 or older.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Legal name')).toHaveDisplayValue('Zoë O’Neill-Núñez');
});

test.each([
  ['123456789', '123-45-6789'],
  ['1234567890', '1234567890'],
])('reveals the SSN %s as %s', async (typedText, shownText) => {
  await renderApp('/', { user: buildUser({ kycStatus: 'pending', identitySubmittedAt: null }) });
  await typeText('SSN or ITIN', typedText);

  await pressButton('Show number');

  expect(screen.getByLabelText('SSN or ITIN')).toHaveDisplayValue(shownText);
});

test('shows the support address to a rejected owner', async () => {
  api.onGet('/service-info').reply(200, { isDemo: false, supportEmail: 'help@example.com' });

  await renderApp('/', { user: buildUser({ kycStatus: 'rejected' }) });

  expect(await screen.findByText(/Write to help@example.com/)).toBeOnTheScreen();
});
