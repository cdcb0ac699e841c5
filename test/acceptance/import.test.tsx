import { screen } from '@testing-library/react-native';

import { createMemoryFile } from '../fakes/fakeFilePicker';
import { createEncryptedZip, NUTRITION_CSV, WEIGHTS_CSV, ZIP_PASSWORD } from '../fixtures/imports';
import { press, renderMemberApp, typeText } from '../renderApp';

async function chooseFile(content: string | Uint8Array) {
  const app = await renderMemberApp();
  app.services.filePicker.selection = [createMemoryFile(content)];
  await press('Settings');
  await press(/^Import/);
  await press('Choose file');
  return app;
}

test('she answers the unit question, sees the preview and imports', async () => {
  const { services } = await chooseFile(WEIGHTS_CSV);
  await press('Pounds, 149 lb', 'radio');
  await press('Continue');
  expect(await screen.findByText('2 weight entries')).toBeOnTheScreen();
  expect(services.filePicker.copies).toEqual([]);

  await press('Add to Ritu');
  expect(await screen.findByText('Your history is in')).toBeOnTheScreen();
});

test('a refusal names its cause and deletes the copy of the file', async () => {
  const { services } = await chooseFile('{"operationalData":');
  expect(await screen.findByText('This file is incomplete or damaged')).toBeOnTheScreen();
  expect(services.filePicker.copies).toEqual([]);
});

test('an encrypted ZIP opens after a mistyped password is corrected', async () => {
  await chooseFile(await createEncryptedZip(NUTRITION_CSV));
  await typeText('ZIP password', 'wrong');
  await press('Continue');
  await screen.findByText(/That password didn’t open it/);

  await typeText('ZIP password', ZIP_PASSWORD);
  await press('Continue');

  expect(await screen.findByText('2 days of meals')).toBeOnTheScreen();
});
