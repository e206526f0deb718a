import { setTimeout as sleep } from 'node:timers/promises';
import fc from 'fast-check';
import { createAccount } from '@test/support/accounts';
import { waitForSessionTrigger } from '@test/support/uploadGame';
import { waitUntil } from '@test/support/waitUntil';
import { generateCommands } from './support/commands';
import { EmulatorPhone, stopPhones } from './support/EmulatorPhone';
import { readCollection } from './support/readCollection';
import { SequenceRunner, type TestEnvironment } from './support/SequenceRunner';

const MAX_DELAY_MS = 200;

async function createEmulatorEnvironment(): Promise<TestEnvironment> {
  const uids = [await createAccount(), await createAccount()];
  return {
    uids,
    phones: [await EmulatorPhone.startPhone(uids[0]), await EmulatorPhone.startPhone(uids[0])],
    runAction: (action) => action,
    advanceTime: (durationMs) => sleep(Math.min(durationMs, MAX_DELAY_MS)),
    waitUntil,
    async readServer(uid) {
      const sessions = Object.entries(await readCollection(uid, 'sessions'));
      const points = Object.entries(await readCollection(uid, 'points'));
      return {
        sessions: sessions.map(([id, session]) => ({ ...session, id })),
        tracksById: Object.fromEntries(points.map(([id, { track }]) => [id, track])),
      };
    },
  };
}

async function expectMonthlyStatsToEqualRecount(uid: string) {
  await waitForSessionTrigger(uid);
  // The recount above uses the server's ranked values, so they must follow the final trims.
  for (const { ranked, stats } of Object.values(await readCollection(uid, 'sessions'))) {
    expect(ranked).toMatchObject({ distanceM: stats.distanceM, durationSec: stats.durationSec });
  }
}

test.each(fc.sample(generateCommands(25, 35), { seed: 1, numRuns: 10 }).map((commands) => [commands]))(
  'random sequence %# loses no game, and the monthly stats equal a recount',
  async (commands) => {
    const environment = await createEmulatorEnvironment();

    await new SequenceRunner(environment).runCommands(commands);

    await stopPhones();
    for (const uid of environment.uids) await expectMonthlyStatsToEqualRecount(uid);
  },
  300_000,
);
