import type { Units } from '@/logic/profile/profile';
import type { Unsubscribe } from '../unsubscribe';

export interface WatchContext {
  /** The uid with which the watch stamps new recordings; null while signed out. */
  accountId: string | null;
  units: Units;
}

/** The phone's side of the watch link. A received file stays on the phone until `removeFile`. */
export interface WatchTransport {
  listFiles(): Promise<string[]>;
  readFile(fileName: string): Promise<string>;
  removeFile(fileName: string): Promise<void>;
  /** Tells the watch that it can delete its copy of the recording. */
  acknowledgeRecording(recordingId: string): Promise<void>;
  updateContext(context: WatchContext): Promise<void>;
  /** Calls `listener` when a file may have arrived. Events can be lost or repeated. */
  subscribe(listener: () => void): Unsubscribe;
}
