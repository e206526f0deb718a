import { ANALYSIS_VERSION } from '@/logic/analysis/analysisInputs';
import { buildGame, buildPitch } from '@test/sync/support/games';
import type { MemoryPhone } from '@test/sync/support/MemoryPhone';
import { setUpMemoryAccount } from '@test/sync/support/setUpMemoryAccount';
import { finishBackgroundWork } from '@test/sync/support/virtualTime';

const { startPhone, getRemoteAccount } = setUpMemoryAccount();
const game = buildGame();
const pitch = buildPitch();
let phone: MemoryPhone;

const getRemoteStats = () => getRemoteAccount().sessions.get(game.id).stats;
const getUpdates = ({ monitor }: MemoryPhone) => monitor.writes.filter(([name]) => name === 'updateSession');

beforeEach(async () => {
  phone = await startPhone();
  await phone.sessionState.addRecording(game, 'watch');
  await finishBackgroundWork();
});

test('a pitch that is saved offline applies to an earlier game, also after a restart', async () => {
  await phone.setOnline(false);

  await phone.pitchState.savePitch(pitch);
  await phone.restartApp();
  await finishBackgroundWork();

  expect(phone.findSession(game.id).stats.pitchId).toBe(pitch.id);
});

test('a pitch does not rewrite the games that were played elsewhere', async () => {
  await phone.sessionState.addRecording(buildGame(1, { center: { lat: 40, lon: 10 } }), 'watch');

  await phone.pitchState.savePitch(pitch);
  await finishBackgroundWork();

  expect(getUpdates(phone).map(([, id]) => id)).toEqual([game.id]);
});

test('a pitch that is saved, removed and saved again reaches the stats on the server', async () => {
  for (const isSaved of [true, false, true]) {
    await (isSaved ? phone.pitchState.savePitch(pitch) : phone.pitchState.removePitch(pitch.id));
    await finishBackgroundWork();
  }

  expect(getRemoteStats().pitchId).toBe(pitch.id);
});

test('stats of an older analysis version are recomputed and pushed', async () => {
  const stats = getRemoteStats();

  getRemoteAccount().sessions.update(game.id, { stats: { ...stats, analysisVersion: 0, distanceM: 1 } });
  await finishBackgroundWork();

  expect(getRemoteStats()).toEqual(stats);
});

test('stats of a newer analysis version stay on the server', async () => {
  const stats = { ...getRemoteStats(), analysisVersion: ANALYSIS_VERSION + 1, inputKey: 'newer' };

  getRemoteAccount().sessions.update(game.id, { stats });
  await finishBackgroundWork();

  expect(getRemoteStats()).toEqual(stats);
});

test('two phones that hold different pitches each push once, and each show their own result', async () => {
  const secondPhone = await startPhone();
  phone.monitor.shouldReject = (methodName) => methodName === 'writePitch';

  await phone.pitchState.savePitch(pitch);
  await finishBackgroundWork();

  const phones = [phone, secondPhone];
  expect(phones.map((each) => getUpdates(each).length)).toEqual([1, 1]);
  expect(phones.map((each) => each.findSession(game.id).stats.pitchId)).toEqual([pitch.id, null]);
});
