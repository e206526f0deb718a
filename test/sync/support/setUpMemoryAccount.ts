import { encodeRecording } from '@/logic/recording/recordingCodec';
import { createSessionDocument } from '@/logic/session/createSessionDocument';
import { buildGame, getGameStart } from './games';
import { MemoryPhone } from './MemoryPhone';
import { type MemoryAccount, MemoryServer } from './MemoryServer';
import type { PhoneOptions } from './Phone';
import { finishBackgroundWork, installVirtualTime } from './virtualTime';

export const UID = 'player';

/** Gives each test of a file virtual time and a new server with one account. */
export function setUpMemoryAccount() {
  let server: MemoryServer;
  installVirtualTime();
  beforeEach(() => {
    server = new MemoryServer();
  });

  const getRemoteAccount = (): MemoryAccount => server.getAccount(UID);

  /** Resolves to a signed-in phone that has finished its first pull. */
  async function startPhone(options?: PhoneOptions): Promise<MemoryPhone> {
    const phone = await MemoryPhone.startPhone(server, UID, options);
    await finishBackgroundWork();
    return phone;
  }

  /** Puts one game a day on the server, as `game-0`, `game-1` and so on. */
  function addRemoteGames(gameCount: number) {
    const recording = buildGame(0, { intervalSec: 60 });
    const [session, track] = [createSessionDocument(recording, 'watch', []), encodeRecording(recording)];
    for (let index = 0; index < gameCount; index++) {
      getRemoteAccount().sessions.set({ ...session, id: `game-${index}`, startedAt: getGameStart(index) });
      getRemoteAccount().tracksById.set(`game-${index}`, track);
    }
  }

  return { getServer: () => server, getRemoteAccount, startPhone, addRemoteGames };
}
