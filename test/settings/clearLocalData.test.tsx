import { screen } from '@testing-library/react-native';

import { createSessionStore } from '@/services/sessionStore';

import { openSettings, readStoredEntries } from './openSettings';
import { createMemoryTokenStorage } from '../../dev/memoryTokenStorage';
import { getAnnouncements } from '../support/accessibility';
import { buildSession } from '../support/account';
import { createTestServices } from '../support/createTestServices';
import { advanceTimers, pressControl } from '../support/renderApp';
import { renderTwinHub } from '../support/renderTwinHub';
import { buildHub, buildOptedOutHub } from '../support/twinFactories';

async function answerClearDialog(label: string) {
  await pressControl('Clear local data');
  await pressControl(label);
  await advanceTimers();
}

test('the confirmation says what a restore cannot bring back', async () => {
  await openSettings();

  await pressControl('Clear local data');

  expect(screen.getByText(/but not its figures, notes or plan/)).toBeOnTheScreen();
});

describe('the notice about Member Twin', () => {
  async function openClearDialog(hub: Parameters<typeof renderTwinHub>[0]) {
    await renderTwinHub(hub);
    await pressControl('Settings');
    await pressControl('Clear local data');
  }

  test('tells an opted-in member that it stays on, and how to stop it', async () => {
    await openClearDialog(buildHub());

    expect(
      screen.getByText(/^Member Twin stays on.*switch it off on the Twin tab/),
    ).toBeOnTheScreen();
  });

  test('is conditional while the opt-in is unknown', async () => {
    await openClearDialog(new Promise(jest.fn()));

    expect(screen.getByText(/^If Member Twin is on, it stays on/)).toBeOnTheScreen();
  });

  test('is absent for a member who has opted out', async () => {
    await openClearDialog(buildOptedOutHub());

    expect(screen.queryByText(/you can still be matched/)).toBeNull();
  });
});

test('cancelling keeps everything', async () => {
  await openSettings();
  const expectedEntries = await readStoredEntries();

  await answerClearDialog('Cancel');

  expect(await readStoredEntries()).toEqual(expectedEntries);
});

test('clearing leaves no stored key', async () => {
  await openSettings();

  await answerClearDialog('Clear data');

  expect(await readStoredEntries()).toEqual([]);
});

test('clearing deletes the exported files', async () => {
  const { fileExporter } = await openSettings();

  await answerClearDialog('Clear data');

  expect(fileExporter.deleteExportedFiles).toHaveBeenCalledTimes(1);
});

test('clearing deletes the tokens', async () => {
  const tokenStorage = createMemoryTokenStorage(JSON.stringify(buildSession()));
  await openSettings(createTestServices({ sessionStore: createSessionStore(tokenStorage) }));

  await answerClearDialog('Clear data');

  expect(tokenStorage.readTokens()).toBeNull();
});

test('a failure to clear is announced', async () => {
  const { fileExporter } = await openSettings();
  jest.mocked(fileExporter.deleteExportedFiles).mockRejectedValue(new Error('EBUSY'));

  await answerClearDialog('Clear data');
  await advanceTimers();

  expect(getAnnouncements()).toContain('Some data is still on this phone');
});
