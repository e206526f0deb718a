import { buildRecording } from '@test/support/recordings';
import { GameAnalysisCache } from '../GameAnalysisCache';

const recording = buildRecording({ durationSec: 60 });
const request = { sessionId: 'a', inputKey: 'untrimmed', trim: null, periods: null, pitches: [] };

function createCache() {
  const loadRecording = jest.fn(async () => recording);
  return { cache: new GameAnalysisCache(loadRecording), loadRecording };
}

test('concurrent and later requests share one analysis', async () => {
  const { cache, loadRecording } = createCache();
  const [first, second] = await Promise.all([cache.loadGame(request), cache.loadGame(request)]);
  expect(second).toBe(first);
  expect(cache.getGame('a', 'untrimmed')).toBe(first);
  expect(loadRecording).toHaveBeenCalledTimes(1);
});

test('a new inputKey replaces the analysis', async () => {
  const { cache } = createCache();
  await cache.loadGame(request);
  const trimmed = await cache.loadGame({
    ...request,
    inputKey: 'trimmed',
    trim: { startT: 0, endT: 30_000 },
  });
  expect(trimmed.analysis.stats.durationSec).toBe(30);
  expect(cache.getGame('a', 'untrimmed')).toBeUndefined();
});

test('a failure is not cached', async () => {
  const { cache, loadRecording } = createCache();
  loadRecording.mockRejectedValueOnce(new Error('offline'));
  await expect(cache.loadGame(request)).rejects.toThrow('offline');
  expect((await cache.loadGame(request)).recording).toBe(recording);
});

test('the least recently used session is evicted', async () => {
  const { cache } = createCache();
  for (const sessionId of 'abcdefag') await cache.loadGame({ ...request, sessionId });
  expect(cache.getGame('a', 'untrimmed')).toBeDefined();
  expect(cache.getGame('b', 'untrimmed')).toBeUndefined();
});
