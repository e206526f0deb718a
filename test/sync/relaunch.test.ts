import { relaunchWithGames } from './support/relaunchWithGames';

/** One page and one listener for each of the four collections, and a read and a listener for the profile. */
const EXPECTED_RELAUNCH_READ_COUNT = 10;

test.each([3, 120])('a relaunch with %i games reads 10 documents', async (gameCount) => {
  const phone = await relaunchWithGames(gameCount);
  expect(phone.monitor.documentReadCount).toBe(EXPECTED_RELAUNCH_READ_COUNT);
  expect(phone.sessionState.sessions).toHaveLength(gameCount);
});
