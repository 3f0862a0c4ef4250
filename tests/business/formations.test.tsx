import { dehydrate } from '@tanstack/react-query';
import { screen } from '@testing-library/react-native';
import { createPersistOptions, queryClient } from '@/lib/api/query-client';
import { buildFormation } from '../fixtures/business';
import { buildPage, buildProblemReply } from '../fixtures/responses';
import {
  api,
  listRequestBodies,
  pressButton,
  renderApp,
  services,
  typeText,
} from '../support/render-app';

const PATH = '/formations/formation-1';
const SUBMITTED = { status: 'submitted', submittedAt: '2027-01-08T15:00:00.000Z' } as const;

function buildMembers(...percents: number[]) {
  return percents.map((percent, index) => ({ name: `Owner ${index + 1}`, percent }));
}

async function resumeDraft(overrides) {
  const draft = buildFormation(overrides);
  api.onGet(PATH).reply(200, draft);
  api.onPatch(PATH).reply(({ data }) => [200, { ...draft, ...JSON.parse(data) }]);
  await renderApp(`${PATH}/edit`);
}

test('shows the six planned tools disabled', async () => {
  api.onGet('/formations').reply(200, buildPage([]));

  await renderApp('/business');

  expect(screen.getAllByRole('button', { name: /coming soon/, disabled: true })).toHaveLength(6);
});

test('refuses to continue with members 60/30 until they total 100', async () => {
  await resumeDraft({ step: 'members', members: buildMembers(60, 30) });

  await pressButton('Continue');
  expect(screen.getByText('Ownership must total 100%. It totals 90% now.')).toBeOnTheScreen();
  await typeText('Share 2', '40');
  await pressButton('Continue');

  expect(listRequestBodies('patch', PATH)).toMatchObject([
    { step: 'agent', members: [{ percent: 60 }, { percent: 40 }] },
  ]);
});

test('saves an even split and its step when the wizard is closed', async () => {
  await resumeDraft({ step: 'members', members: buildMembers(100, 0, 0) });

  await pressButton('Split evenly');
  await pressButton('Save and close');

  expect(listRequestBodies('patch', PATH)).toMatchObject([
    { step: 'members', members: [{ percent: 33.34 }, { percent: 33.33 }, { percent: 33.33 }] },
  ]);
});

test('returns to the name step when the server refuses the name', async () => {
  const refusal = buildProblemReply(422, 'name_unavailable', 'That name is taken.', 'name');
  api.onPost(`${PATH}/submit`).reply(...refusal);
  await resumeDraft({ step: 'review' });

  await pressButton('Submit filing');

  expect(screen.getByText('That name is taken.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Company name')).toHaveDisplayValue('Vega Studio LLC');
});

test('offers no EIN request before the company is filed', async () => {
  api.onGet(PATH).reply(200, buildFormation(SUBMITTED));

  await renderApp(PATH);

  expect(await screen.findByText('You can request it once the state has filed')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Request EIN' })).toBeNull();
});

test('copies the issued EIN and does not save it on the phone', async () => {
  const issued = { status: 'filed', einStatus: 'issued', ein: '88-1234567' } as const;
  api.onGet(PATH).reply(200, buildFormation({ ...SUBMITTED, ...issued }));
  await renderApp(PATH);

  await pressButton('Copy EIN');

  const savedCache = dehydrate(queryClient, createPersistOptions().dehydrateOptions);
  expect(services.copyText).toHaveBeenCalledWith('88-1234567');
  expect(JSON.stringify(savedCache)).not.toContain('88-1234567');
});
