import { createStore } from 'zustand/vanilla';
import type { Recording } from '@/logic/recording/recording';
import { createWatchFileName } from '@/logic/watch/watchFileName';
import type { KeyValueStorage } from '@/services/keyValueStorage/keyValueStorage';
import type { Unsubscribe } from '@/services/unsubscribe';
import type { WatchContext, WatchTransport } from '@/services/watch/watchTransport';
import { SerialQueue } from '@/storage/SerialQueue';

const CONTEXT_KEY = 'simulatedWatch/context';
/** The watch's copies, which stay until they are acknowledged. */
const QUEUE_PREFIX = 'simulatedWatch/queue/';
/** The phone's `Documents/FilesReceived/` directory. */
const RECEIVED_PREFIX = 'simulatedWatch/received/';

export interface SimulatedWatchState {
  isReachable: boolean;
  context: WatchContext;
  /** The files that the phone has not acknowledged. */
  queuedFileNames: string[];
}

/** Both ends of the watch link: the watch's transfer queue and the phone's received files. */
export class SimulatedWatch implements WatchTransport {
  readonly store = createStore<SimulatedWatchState>(() => ({
    isReachable: true,
    context: { accountId: null, units: 'km' },
    queuedFileNames: [],
  }));

  private readonly listeners = new Set<() => void>();
  private readonly operations = new SerialQueue();

  constructor(private readonly storage: KeyValueStorage) {
    void this.operations.runTask(async () => {
      const contextJson = await storage.getItem(CONTEXT_KEY);
      if (contextJson !== null) this.store.setState({ context: JSON.parse(contextJson) });
      await this.transferQueuedFiles();
    });
  }

  /** Stamps `recording` with the paired account, if there is one, and queues it. */
  sendRecording(recording: Recording): Promise<void> {
    return this.operations.runTask(() => {
      const accountId = this.store.getState().context.accountId ?? undefined;
      return this.queueFile(recording.id, JSON.stringify({ accountId, ...recording }));
    });
  }

  /** Queues `text` unchanged: it may be corrupt, unstamped or stamped with another account. */
  sendFile(text: string): Promise<void> {
    const recordingId = /"id"\s*:\s*"([\w-]+)"/.exec(text)?.[1] ?? Math.random().toString(16).slice(2);
    return this.operations.runTask(() => this.queueFile(recordingId, text));
  }

  /** Becoming reachable transfers every unacknowledged file again. */
  setReachable(isReachable: boolean): Promise<void> {
    return this.operations.runTask(() => {
      this.store.setState({ isReachable });
      return this.transferQueuedFiles();
    });
  }

  listFiles(): Promise<string[]> {
    return this.listFileNames(RECEIVED_PREFIX);
  }

  async readFile(fileName: string): Promise<string> {
    const text = await this.storage.getItem(RECEIVED_PREFIX + fileName);
    if (text === null) throw new Error(`fileName must name a received file, received "${fileName}"`);
    return text;
  }

  removeFile(fileName: string): Promise<void> {
    return this.storage.removeItem(RECEIVED_PREFIX + fileName);
  }

  acknowledgeRecording(recordingId: string): Promise<void> {
    return this.operations.runTask(async () => {
      await this.storage.removeItem(QUEUE_PREFIX + createWatchFileName(recordingId));
      await this.loadQueuedFileNames();
    });
  }

  updateContext(context: WatchContext): Promise<void> {
    return this.operations.runTask(() => {
      this.store.setState({ context });
      return this.storage.setItem(CONTEXT_KEY, JSON.stringify(context));
    });
  }

  subscribe(listener: () => void): Unsubscribe {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  private async queueFile(recordingId: string, text: string): Promise<void> {
    await this.storage.setItem(QUEUE_PREFIX + createWatchFileName(recordingId), text);
    await this.transferQueuedFiles();
  }

  private async transferQueuedFiles(): Promise<void> {
    const queuedFileNames = await this.loadQueuedFileNames();
    if (!this.store.getState().isReachable) return;
    const receivedFileNames = await this.listFiles();
    // Like react-native-watch-connectivity, a transfer never replaces a received file.
    for (const fileName of queuedFileNames.filter((name) => !receivedFileNames.includes(name))) {
      const text = await this.storage.getItem(QUEUE_PREFIX + fileName);
      if (text !== null) await this.storage.setItem(RECEIVED_PREFIX + fileName, text);
    }
    this.listeners.forEach((listener) => listener());
  }

  private async loadQueuedFileNames(): Promise<string[]> {
    const queuedFileNames = await this.listFileNames(QUEUE_PREFIX);
    this.store.setState({ queuedFileNames });
    return queuedFileNames;
  }

  private async listFileNames(prefix: string): Promise<string[]> {
    const keys = await this.storage.getAllKeys();
    return keys.filter((key) => key.startsWith(prefix)).map((key) => key.slice(prefix.length));
  }
}
