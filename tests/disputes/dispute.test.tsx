import { screen } from '@testing-library/react-native';
import { buildDispute, buildEvidenceFile, buildPickedFile } from '../fixtures/disputes';
import { buildProblemReply } from '../fixtures/responses';
import {
  advanceTime,
  api,
  listRequestBodies,
  pressButton,
  renderApp,
  services,
  setNetworkConnected,
  typeText,
} from '../support/render-app';

const PATH = '/disputes/dispute-1';

/** Opens the dispute. The returned function makes a write reply with changes that later reads keep. */
async function renderDispute(overrides = {}) {
  let dispute = buildDispute(overrides);
  api.onGet(PATH).reply(() => [200, dispute]);
  await renderApp(PATH);
  return (changes) => () => {
    dispute = { ...dispute, ...changes };
    return [200, dispute];
  };
}

test('disables every evidence source when respondBy passes on the open screen', async () => {
  await renderDispute({ respondBy: '2027-01-11T15:00:05.000Z' });
  expect(await screen.findByRole('button', { name: 'Camera' })).toBeEnabled();

  await advanceTime(10_000);

  for (const name of ['Camera', 'Photos', 'Files'])
    expect(screen.getByRole('button', { name })).toBeDisabled();
  expect(screen.queryByRole('button', { name: 'Submit evidence' })).toBeNull();
});

test('offers the file picker and explains Settings when the camera is denied', async () => {
  services.files.takePhoto.mockResolvedValue('denied');
  await renderDispute();

  await pressButton('Camera');
  expect(screen.getByText(/open Settings and turn on Camera/)).toBeOnTheScreen();
  await pressButton('Choose a file');

  expect(services.files.pickDocuments).toHaveBeenCalledTimes(1);
});

test('uploads the next file after the server refuses one', async () => {
  services.files.pickDocuments.mockResolvedValue([
    buildPickedFile('notes.jpg'),
    buildPickedFile('menu.jpg'),
  ]);
  const createReply = await renderDispute();
  api
    .onPost(`${PATH}/evidence`)
    .replyOnce(
      ...buildProblemReply(422, 'unsupported_file_type', 'Choose a JPEG, PNG, or PDF file.'),
    );
  api
    .onPost(`${PATH}/evidence`)
    .replyOnce(createReply({ evidenceFiles: [buildEvidenceFile('menu.jpg')] }));

  await pressButton('Files');

  expect(await screen.findByRole('button', { name: 'Remove menu.jpg' })).toBeOnTheScreen();
  expect(screen.getByText('Choose a JPEG, PNG, or PDF file.')).toBeOnTheScreen();
});

test('refuses a file over 10 MiB without uploading it', async () => {
  services.files.pickPhotos.mockResolvedValue([buildPickedFile('scan.jpg', 10 * 1024 * 1024 + 1)]);
  await renderDispute();

  await pressButton('Photos');

  expect(screen.getByText('That file is too large. The limit is 10 MB.')).toBeOnTheScreen();
  expect(api.history.post.filter(({ url }) => url === `${PATH}/evidence`)).toEqual([]);
});

test('shows the progress of a slow upload and blocks submit until it ends', async () => {
  services.files.takePhoto.mockResolvedValue([buildPickedFile('sign.jpg', 8 * 1024 * 1024)]);
  await renderDispute();
  api.onPost(`${PATH}/evidence`).reply((request) => {
    request.onUploadProgress({ progress: 0.4 } as never);
    return new Promise(() => undefined);
  });

  await pressButton('Camera');
  await advanceTime(11_000);

  expect(screen.getByText('40%')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Uploading evidence' })).toBeDisabled();
  expect(api.history.post.at(-1).timeout).toBe(600_000);
});

test('uploads a file again on retry after a timeout', async () => {
  services.files.takePhoto.mockResolvedValue([buildPickedFile('sign.jpg')]);
  const createReply = await renderDispute();
  api.onPost(`${PATH}/evidence`).timeoutOnce();
  api
    .onPost(`${PATH}/evidence`)
    .replyOnce(createReply({ evidenceFiles: [buildEvidenceFile('sign.jpg')] }));
  await pressButton('Camera');

  await pressButton('Retry sign.jpg');

  expect(await screen.findByRole('button', { name: 'Remove sign.jpg' })).toBeOnTheScreen();
});

test('saves a typed statement before it submits', async () => {
  const createReply = await renderDispute();
  api.onPut(`${PATH}/statement`).reply(createReply({ statement: 'Delivered on January 4.' }));
  api
    .onPost(`${PATH}/submit`)
    .reply(createReply({ status: 'evidence_submitted', response: 'evidence', isLocked: true }));
  await typeText('Your statement', 'Delivered on January 4.');

  await pressButton('Submit evidence');
  await pressButton('Submit now');

  expect(listRequestBodies('put', `${PATH}/statement`)).toEqual([
    { statement: 'Delivered on January 4.' },
  ]);
  expect(screen.getByText('The card network is reviewing it')).toBeOnTheScreen();
});

test('keeps the statement and does not submit when saving it fails', async () => {
  await renderDispute();
  api.onPut(`${PATH}/statement`).timeout();
  await typeText('Your statement', 'Delivered on January 4.');

  await pressButton('Submit evidence');
  await pressButton('Submit now');
  await pressButton('Cancel');

  expect(listRequestBodies('post', `${PATH}/submit`)).toEqual([]);
  expect(screen.getByLabelText('Your statement')).toHaveDisplayValue('Delivered on January 4.');
});

test('accepts the dispute after a confirmation that names the amount', async () => {
  const createReply = await renderDispute();
  api
    .onPost(`${PATH}/accept`)
    .reply(createReply({ status: 'lost', response: 'accepted', isLocked: true }));

  await pressButton('Accept the dispute');
  expect(screen.getByText(/Kite Bakery keeps the \$375\.50/)).toBeOnTheScreen();
  await pressButton('Accept and close');

  expect(screen.getByText('This dispute was not contested')).toBeOnTheScreen();
});

test('disables uploads and both responses while offline', async () => {
  await renderDispute();

  await setNetworkConnected(false);

  for (const name of ['Files', 'Submit evidence', 'Accept the dispute'])
    expect(screen.getByRole('button', { name })).toBeDisabled();
});
