import type { WatchTransport } from './watchTransport';

/** Metro resolves this module to its `.ios.ts` or `.android.ts` adapter. */
export function createWatchTransport(): WatchTransport;
