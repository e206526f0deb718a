import { doc, getDoc } from 'firebase/firestore';
import { getFunctionUrl } from '@dev/backend/addresses';
import { createSeedSquad } from '@dev/seed/createSeedSquad';
import { consumeRateLimit, getRateLimitQuery } from '@functions/platform/rateLimit';
import {
  JOIN_ATTEMPT_LIMIT,
  SQUAD_CREATION_LIMIT,
  TEAMMATE_LIMIT,
} from '@functions/squad/createSquadFunctions';
import { createAccount } from '@test/support/accounts';
import { backendAddress } from '@test/support/backendAddress';
import { createPlayer } from '@test/support/players';

const fetchInvitePage = (code: string) =>
  fetch(`${getFunctionUrl(backendAddress, 'invite')}?code=${encodeURIComponent(code)}`);

test('a player previews and joins with a code in lower case with spaces', async () => {
  const [owner, player] = await Promise.all([createPlayer(), createPlayer()]);
  const { squadId, squads } = await owner.callFunction('createSquad', { name: '  Sunday \n Rovers ' });
  const code = ` ${[...squads[0].inviteCode.toLowerCase()].join(' ')} `;
  expect(await player.callFunction('previewSquad', { code })).toEqual({
    name: 'Sunday Rovers',
    memberCount: 1,
    isMember: false,
  });
  expect(await player.callFunction('joinSquad', { code })).toMatchObject({
    squadId,
    squads: [{ ownerId: owner.uid, memberCount: 2 }],
  });
  expect((await getDoc(doc(player.firestore, 'squads', squadId))).get('name')).toBe('Sunday Rovers');
});

test.each([
  ['createSquad', { name: '   ' }],
  ['createSquad', { name: 'x'.repeat(41) }],
  ['joinSquad', { code: 'AB/CDE' }],
  ['getLeaderboard', { squadId: 'a/members/b', month: '2026-09' }],
  ['getLeaderboard', { squadId: 'a', month: '2026-13' }],
  ['getTeammates', { sessionId: '../a', includeTracks: true }],
])('%s refuses %j', async (name, input) => {
  await expect((await createPlayer()).callFunction(name, input)).rejects.toMatchObject({
    code: 'functions/invalid-argument',
  });
});

test('wrong codes count against one limit, past which a valid code is refused too', async () => {
  const { inviteCode } = await createSeedSquad('Rovers', await createAccount());
  const player = await createPlayer();
  for (let count = 2; count < JOIN_ATTEMPT_LIMIT.maxCount; count++)
    await consumeRateLimit(JOIN_ATTEMPT_LIMIT, player.uid);
  for (const name of ['previewSquad', 'joinSquad']) {
    await expect(player.callFunction(name, { code: 'AAAAAA' })).rejects.toMatchObject({
      code: 'functions/not-found',
    });
  }
  for (const name of ['previewSquad', 'joinSquad']) {
    await expect(player.callFunction(name, { code: inviteCode })).rejects.toMatchObject({
      code: 'functions/resource-exhausted',
    });
  }
});

test.each([
  ['createSquad', { name: 'Rovers' }, SQUAD_CREATION_LIMIT],
  ['getTeammates', { sessionId: 'a', includeTracks: false }, TEAMMATE_LIMIT],
])('%s is rate-limited', async (name, input, limit) => {
  const player = await createPlayer();
  await consumeRateLimit(limit, player.uid);
  const [record] = (await getRateLimitQuery(player.uid).get()).docs;
  await record.ref.update({ eventTimesMs: Array(limit.maxCount).fill(Date.now()) });
  await expect(player.callFunction(name, input)).rejects.toMatchObject({
    code: 'functions/resource-exhausted',
  });
});

test('the invite link shows the code and links to the join screen', async () => {
  const [{ inviteUrl, inviteCode }] = (
    await (await createPlayer()).callFunction('createSquad', { name: 'Rovers' })
  ).squads;
  const html = await (await fetch(inviteUrl)).text();
  expect(html).toContain(`>${inviteCode}<`);
  expect(html).toContain(`/join/${inviteCode}"`);
});

test('the invite page is the same for a code in use and an unused one', async () => {
  const { inviteCode } = await createSeedSquad('<b>Rovers</b>', await createAccount());
  const [usedHtml, unusedHtml] = await Promise.all(
    [inviteCode, 'AAAAAA'].map(async (code) => (await fetchInvitePage(code)).text()),
  );
  expect(usedHtml.replaceAll(inviteCode, 'AAAAAA')).toBe(unusedHtml);
});

test('the invite page does not repeat a malformed code', async () => {
  const response = await fetchInvitePage('<img>');
  expect(response.status).toBe(404);
  expect(await response.text()).not.toContain('<img');
});
