import { getDocumentAsync } from 'expo-document-picker';
import { createFilePicker } from '../createFilePicker';

jest.mock('react-native', () => ({ Platform: { OS: 'android' } }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  File: jest.fn((uri) => ({ size: uri.length, bytes: async () => Buffer.from(uri) })),
}));

test('gives no files when the picker is cancelled', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await createFilePicker().pickFiles()).toEqual([]);
});

test('measures a file whose provider reports no size, and reads it from its URI', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ name: 'game.fit', uri: 'content://1' }] });
  const [file] = await createFilePicker().pickFiles();
  expect(file).toMatchObject({ name: 'game.fit', sizeBytes: 11 });
  expect(await file.readBytes()).toEqual(Buffer.from('content://1'));
});
