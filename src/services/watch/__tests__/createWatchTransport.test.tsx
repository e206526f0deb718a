import { Directory, File, Paths } from 'expo-file-system';
import { DeviceEventEmitter, NativeModules } from 'react-native';
import { createWatchTransport as createAndroidTransport } from '../createWatchTransport.android';

// The library's own JavaScript runs; only its native module is replaced.
const nativeModule = {
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  dequeueFile: jest.fn(),
  getQueuedFiles: jest.fn(async () => ({})),
  transferUserInfo: jest.fn(),
  updateApplicationContext: jest.fn(),
};
NativeModules.WatchConnectivity = nativeModule;
// The android preset would resolve the library to its Android entry point, which has no events.
jest.mock('react-native-watch-connectivity', () =>
  jest.requireActual('../../../../node_modules/react-native-watch-connectivity/src/RNWatch.ios'),
);

const receivedDirectory = new Directory(Paths.document, 'FilesReceived');

function receiveFile(fileName: string, text: string) {
  receivedDirectory.create({ idempotent: true });
  new File(receivedDirectory, fileName).write(text);
}

describe('the iOS watch transport', () => {
  let transport;

  beforeEach(() => {
    jest.clearAllMocks();
    DeviceEventEmitter.removeAllListeners();
    if (receivedDirectory.exists) receivedDirectory.delete();
    transport = jest.requireActual('../createWatchTransport.ios').createWatchTransport();
  });

  test('lists nothing before the first file arrives', async () => {
    expect(await transport.listFiles()).toEqual([]);
  });

  test('lists and reads the received recordings', async () => {
    receiveFile('a.json', '{"version":1}');
    receiveFile('.DS_Store', '');

    expect(await transport.listFiles()).toEqual(['a.json']);
    expect(await transport.readFile('a.json')).toBe('{"version":1}');
  });

  test('removes a file, and accepts a repeated removal', async () => {
    receiveFile('a.json', '{}');

    await transport.removeFile('a.json');
    await transport.removeFile('a.json');

    expect(await transport.listFiles()).toEqual([]);
  });

  test('acknowledges with the key that the watch reads', async () => {
    await transport.acknowledgeRecording('a');

    expect(nativeModule.transferUserInfo).toHaveBeenCalledWith({ acknowledgedRecordingId: 'a' });
  });

  test('omits a null account from the context', async () => {
    await transport.updateContext({ accountId: null, units: 'mi' });

    expect(nativeModule.updateApplicationContext.mock.calls).toStrictEqual([[{ units: 'mi' }]]);
  });

  test('sends the context again when the watch app is installed', async () => {
    const context = { accountId: 'account-a', units: 'km' };
    await transport.updateContext(context);

    DeviceEventEmitter.emit('WatchInstallStatusChanged', { installed: true });

    expect(nativeModule.updateApplicationContext.mock.calls).toEqual([[context], [context]]);
  });

  test('reports received files until it is unsubscribed', async () => {
    const listener = jest.fn();
    const unsubscribe = transport.subscribe(listener);
    await new Promise((resolve) => setTimeout(resolve));

    DeviceEventEmitter.emit('WatchFileReceived', { id: '1', url: 'file:///a.json' });
    unsubscribe();
    DeviceEventEmitter.emit('WatchFileReceived', { id: '2', url: 'file:///b.json' });

    expect(listener).toHaveBeenCalledTimes(1);
  });
});

test('the Android watch transport has no files', async () => {
  expect(await createAndroidTransport().listFiles()).toEqual([]);
});
