import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { getAdminClients } from '@dev/backend/admin';
import { consumeRateLimit, HOUR_MS } from '@functions/platform/rateLimit';

const LIMIT = { name: 'example', maxCount: 2, windowMs: HOUR_MS };

beforeAll(() => void getAdminClients());

test('concurrent events do not exceed maxCount', async () => {
  const subject = randomUUID();
  const results = await Promise.allSettled([1, 2, 3].map(() => consumeRateLimit(LIMIT, subject)));
  expect(results.filter(({ status }) => status === 'fulfilled')).toHaveLength(2);
});

test('an event older than windowMs does not count', async () => {
  const subject = randomUUID();
  const shortLimit = { ...LIMIT, maxCount: 1, windowMs: 10 };
  await consumeRateLimit(shortLimit, subject);
  await sleep(20);
  await expect(consumeRateLimit(shortLimit, subject)).resolves.toBeUndefined();
});
