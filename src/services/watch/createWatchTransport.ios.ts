import { Directory, File, Paths } from 'expo-file-system';
import { transferUserInfo, updateApplicationContext, watchEvents } from 'react-native-watch-connectivity';
import { isWatchFileName } from '@/logic/watch/watchFileName';
import type { WatchContext, WatchTransport } from './watchTransport';

/** react-native-watch-connectivity copies each received file to this directory in Documents. */
const RECEIVED_DIRECTORY_NAME = 'FilesReceived';

export function createWatchTransport(): WatchTransport {
  const receivedDirectory = new Directory(Paths.document, RECEIVED_DIRECTORY_NAME);
  let latestContext: WatchContext | null = null;

  function sendLatestContext(): void {
    if (latestContext === null) return;
    const { accountId, units } = latestContext;
    // WCSession accepts only property list values, which exclude null.
    updateApplicationContext(accountId === null ? { units } : { accountId, units });
  }

  // WCSession rejects a context until it is activated and the watch app is installed.
  watchEvents.on('paired', sendLatestContext);
  watchEvents.on('installed', sendLatestContext);
  watchEvents.on('reachability', sendLatestContext);

  return {
    async listFiles() {
      if (!receivedDirectory.exists) return [];
      return receivedDirectory
        .list()
        .map((entry) => entry.name)
        .filter(isWatchFileName);
    },
    async readFile(fileName) {
      return new File(receivedDirectory, fileName).text();
    },
    async removeFile(fileName) {
      const file = new File(receivedDirectory, fileName);
      if (file.exists) file.delete();
    },
    async acknowledgeRecording(recordingId) {
      transferUserInfo({ acknowledgedRecordingId: recordingId });
    },
    async updateContext(context) {
      latestContext = context;
      sendLatestContext();
    },
    subscribe(listener) {
      return watchEvents.on('file-received', () => listener());
    },
  };
}
