import { MemoryStorage } from '@dev/fakes/MemoryStorage';
import { buildRecording } from '@test/support/recordings';
import { SimulatedWatch } from '../SimulatedWatch';

const recording = buildRecording({ durationSec: 10 });
const fileName = `${recording.id}.json`;

test('a recording stays queued while the phone is unreachable', async () => {
  const watch = new SimulatedWatch(new MemoryStorage());
  await watch.setReachable(false);
  await watch.sendRecording(recording);
  expect(await watch.listFiles()).toEqual([]);

  await watch.setReachable(true);
  expect(await watch.listFiles()).toEqual([fileName]);
});

test('the paired account survives a restart', async () => {
  const storage = new MemoryStorage();
  await new SimulatedWatch(storage).updateContext({ accountId: 'account-a', units: 'km' });

  const watch = new SimulatedWatch(storage);
  await watch.sendRecording(recording);

  expect(JSON.parse(await watch.readFile(fileName)).accountId).toBe('account-a');
});
