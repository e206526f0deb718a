import type { AccountRemote } from '@/firebase/accountRemote';
import type { Backend } from '@/firebase/backend';

const WRITE_METHOD_NAMES = [
  'updateSettings',
  'createSession',
  'updateSession',
  'deleteSession',
  'writePitch',
  'renameVenue',
];

/** Sits between the stores and a backend, where it records requests and injects faults. */
export class RemoteMonitor {
  /** The number of coming writes that are sent, but whose reply is lost. */
  lostReplyCount = 0;
  /** Returns true for a write that the server refuses. */
  shouldReject = (_methodName: string, _firstArgument: any) => false;
  /** Each write, as its method name followed by its arguments. */
  readonly writes: any[][] = [];
  /** Counted as Firestore bills: one per document, and at least one per request or listener. */
  documentReadCount = 0;
  listenerCount = 0;

  wrapBackend(backend: Backend): Backend {
    return {
      ...backend,
      createAccountRemote: (uid, closeSignal) =>
        this.wrapRemote(backend.createAccountRemote(uid, closeSignal)),
    };
  }

  private wrapRemote(remote: AccountRemote): AccountRemote {
    const mapValues = (object, mapValue) =>
      Object.fromEntries(Object.entries(object).map(([name, value]) => [name, mapValue(value, name)]));
    return mapValues(remote, (collection) =>
      mapValues(collection, (method, name) => {
        if (name === 'subscribe') return this.wrapSubscribe(method);
        return WRITE_METHOD_NAMES.includes(name) ? this.wrapWrite(method, name) : this.wrapRead(method);
      }),
    ) as AccountRemote;
  }

  private wrapWrite(write, name: string) {
    return async (...parameters) => {
      this.writes.push([name, ...parameters]);
      if (this.shouldReject(name, parameters[0])) return 'rejected';
      const result = await write(...parameters);
      if (this.lostReplyCount === 0) return result;
      this.lostReplyCount -= 1;
      throw new Error('The reply was lost.');
    };
  }

  private wrapRead(read) {
    return async (...parameters) => {
      const result = await read(...parameters);
      this.documentReadCount += result?.values?.length || 1;
      return result;
    };
  }

  private wrapSubscribe(subscribe) {
    return (...parameters) => {
      this.documentReadCount += 1;
      const [onValue, onError] = parameters.slice(-2);
      const countReads = (value) => {
        this.documentReadCount += value?.values?.length ?? 0;
        onValue(value);
      };
      const unsubscribe = subscribe(...parameters.slice(0, -2), countReads, onError);
      this.listenerCount += 1;
      return () => {
        this.listenerCount -= 1;
        unsubscribe();
      };
    };
  }
}
