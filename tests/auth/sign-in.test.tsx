import { screen } from '@testing-library/react-native';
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
