import type { WatchTransport } from './watchTransport';

/** Android has no watch link: games from Wear OS arrive through Health Connect, so this inbox is empty. */
export function createWatchTransport(): WatchTransport {
  return {
    listFiles: async () => [],
    readFile: async (fileName) => {
      throw new Error(`Android receives no watch files, but fileName "${fileName}" was requested`);
    },
    removeFile: async () => {},
    acknowledgeRecording: async () => {},
    updateContext: async () => {},
    subscribe: () => () => {},
  };
}
