import fc from 'fast-check';
import { generateCommands } from '@test/sync/support/commands';
import { MemoryPhone } from '@test/sync/support/MemoryPhone';
import { MemoryServer } from '@test/sync/support/MemoryServer';
import { SequenceRunner, type TestEnvironment } from '@test/sync/support/SequenceRunner';
import {
  advanceTime,
  finishBackgroundWork,
  installVirtualTime,
  runToCompletion,
} from '@test/sync/support/virtualTime';

const SEQUENCE_COUNT_PER_SEED = 250;

installVirtualTime();

async function createMemoryEnvironment(): Promise<TestEnvironment> {
  const server = new MemoryServer();
  const uids = ['first', 'second'];
  const phones = [];
  for (const listenerDelayMs of [2, 25]) {
    const phone = Object.assign(new MemoryPhone(server), { authUid: uids[0], listenerDelayMs });
    await phone.launchApp();
    phones.push(phone);
  }
  return {
    uids,
    phones,
    runAction: runToCompletion,
    advanceTime,
    waitUntil: (runAssertions) => finishBackgroundWork().then(runAssertions),
    async readServer(uid) {
      const { sessions, tracksById } = server.getAccount(uid);
      return { sessions: sessions.getValues(), tracksById: Object.fromEntries(tracksById) };
    },
  };
}

test.each([1, 2, 3, 4])(
  'no game is lost, repeated, revived or leaked in 250 random sequences of seed %i',
  async (seed) => {
    const property = fc.asyncProperty(generateCommands(1, 40), async (commands) => {
      jest.clearAllTimers();
      await new SequenceRunner(await createMemoryEnvironment()).runCommands(commands);
    });
    await fc.assert(property, { seed, numRuns: SEQUENCE_COUNT_PER_SEED, includeErrorInReport: true });
  },
);
