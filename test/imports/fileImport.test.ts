import { randomUUID } from 'node:crypto';
import { createFileImportStore } from '@/store/imports/createFileImportStore';
import { createPickedFile } from '@dev/fakes/FakeFilePicker';
import { createAccount } from '@test/support/accounts';
import { buildGpx } from '@test/support/recordingFiles';
import { buildRecording } from '@test/support/recordings';
import { EmulatorPhone } from '@test/sync/support/EmulatorPhone';

const buildFiles = (fileCount) =>
  Array.from({ length: fileCount }, (_, index) => {
    const startedAt = new Date(Date.UTC(2026, 0, index + 1)).toISOString();
    return createPickedFile(`${index}.gpx`, buildGpx(buildRecording({ startedAt, durationSec: 30 })));
  });

let phone, store;
const getStatuses = () => store.getState().fileImports.map(({ result }) => result?.status);

beforeEach(async () => {
  phone = await EmulatorPhone.startPhone(await createAccount());
  await phone.setOnline(false);
  phone.account.services.createId = randomUUID;
  store = createFileImportStore(phone.account);
});

test('reports each of 100 files in its own event loop turn', async () => {
  const observedCounts = new Set();
  store.subscribe(() => setTimeout(() => observedCounts.add(getStatuses().filter(Boolean).length), 0));
  await store.getState().importFiles(buildFiles(100));
  expect(phone.sessionState.sessions).toHaveLength(100);
  expect(observedCounts.size).toBeGreaterThanOrEqual(100);
});

test('cancelling keeps the added games and adds no more', async () => {
  store.subscribe(() => getStatuses()[1] && store.getState().cancelImport());
  await store.getState().importFiles(buildFiles(4));
  expect(getStatuses()).toEqual(['added', 'added', 'cancelled', 'cancelled']);
  expect(phone.sessionState.sessions).toHaveLength(2);
});

test('refuses an oversized file without reading it', async () => {
  const readBytes = jest.fn();
  await store.getState().importFiles([{ name: 'video.mov', sizeBytes: 2 ** 30, readBytes }]);
  expect(store.getState().fileImports[0].result.userMessage).toMatch('25 MB');
  expect(readBytes).not.toHaveBeenCalled();
});

test('continues after a file that cannot be read', async () => {
  const unreadableFile = {
    name: 'cloud.fit',
    sizeBytes: 1,
    readBytes: () => Promise.reject(new Error('ENOENT')),
  };
  await store.getState().importFiles([unreadableFile, ...buildFiles(1)]);
  expect(getStatuses()).toEqual(['failed', 'added']);
});

test('reports a game that cannot be saved', async () => {
  phone.storage.freeWriteCount = 0;
  await store.getState().importFiles(buildFiles(1));
  expect(store.getState().fileImports[0].result.userMessage).toMatch("Couldn't save");
});

test('brings a deleted game back', async () => {
  await store.getState().importFiles(buildFiles(1));
  await phone.sessionState.deleteSession(phone.sessionState.sessions[0].id);
  await store.getState().importFiles(buildFiles(1));
  expect(getStatuses()).toEqual(['added']);
});
