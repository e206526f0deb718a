import { readdirSync } from 'node:fs';
import { screen } from '@testing-library/react-native';
import { createSeedSquad } from '@dev/seed/createSeedSquad';
import { createAccount } from '@test/support/accounts';
import { createPlayer } from '@test/support/players';
import { getGameStart, getPastMonth } from '@test/support/recapMonths';
import { buildRecording } from '@test/support/recordings';
import { createNewPhone, createSignedInPhone, renderApp } from '@test/support/renderApp';
import { uploadGame } from '@test/support/uploadGame';

const MONTH = getPastMonth(1);
/** A layout has no URL of its own, and renders with each route below it. */
const ROUTE_FILES = readdirSync('app', { recursive: true, encoding: 'utf8' }).filter(
  (file) => file.endsWith('.tsx') && !file.endsWith('_layout.tsx'),
);

const logError = jest.spyOn(console, 'error');
let uid: string;
let routeParameters: Record<string, string>;

const createPlayerPhone = () => createSignedInPhone(uid);

async function createPhoneWithoutName() {
  return createSignedInPhone(await createAccount({ displayName: null }));
}

async function createPhoneWithoutPermissionSetup() {
  const { storage } = createNewPhone();
  return { ...(await createPlayerPhone()), storage };
}

/** `expectedText` appears only once the route has loaded its content. */
const ROUTE_CASES = {
  '(app)/(tabs)/index.tsx': { expectedText: 'Sunday 5s' },
  '(app)/(tabs)/insights.tsx': { expectedText: 'Favourite venues' },
  '(app)/(tabs)/squad.tsx': { expectedText: 'Sunday Rovers' },
  '(app)/game/[id]/head-to-head/[uid]/index.tsx': { expectedText: 'Heatmaps' },
  '(app)/game/[id]/head-to-head/[uid]/share.tsx': { expectedText: 'Story' },
  '(app)/game/[id]/index.tsx': { expectedText: 'Teammates in this game' },
  '(app)/game/[id]/pitch.tsx': { expectedText: 'Put a ring on each corner' },
  '(app)/game/[id]/share.tsx': { expectedText: 'Story' },
  '(app)/game/[id]/squad-replay.tsx': { expectedText: 'Average positions' },
  '(app)/import.tsx': { expectedText: 'From any watch that records GPS' },
  '(app)/paywall.tsx': { expectedText: 'All of this is unlocked, for every game.' },
  '(app)/recap/[month].tsx': { expectedText: 'Share' },
  '(app)/settings.tsx': { expectedText: 'Delete account' },
  '(auth)/code.tsx': { expectedText: 'Send a new code', createPhone: createNewPhone, query: '?email=a@b.co' },
  '(auth)/email.tsx': { expectedText: 'Send code', createPhone: createNewPhone },
  '(auth)/welcome.tsx': { expectedText: 'Get started', createPhone: createNewPhone },
  '+not-found.tsx': { expectedText: 'That link goes nowhere' },
  'join/[code].tsx': { expectedText: 'What the squad will see' },
  'setup/name.tsx': { expectedText: 'Your name', createPhone: createPhoneWithoutName },
  'setup/permissions.tsx': { expectedText: 'Step 1 of 3', createPhone: createPhoneWithoutPermissionSetup },
};

function getRouteUrl(file: string): string {
  const path = file.replace(/\(\w+\)\/|(\/?index)?\.tsx$/g, '');
  return `/${path.replace(/\[(\w+)\]/g, (_match, name) => routeParameters[name])}`;
}

beforeAll(async () => {
  const [player, teammate] = await Promise.all([
    createPlayer({ isPro: true }),
    createPlayer({ displayName: 'Player B' }),
  ]);
  const startedAt = getGameStart(MONTH);
  const [game, otherSquad] = await Promise.all([
    uploadGame(player, buildRecording({ startedAt }), { title: 'Sunday 5s' }),
    createSeedSquad('Monday Town', teammate.uid),
    uploadGame(teammate, buildRecording({ startedAt })),
  ]);
  await createSeedSquad('Sunday Rovers', player.uid, [teammate.uid]);
  uid = player.uid;
  routeParameters = { id: game.id, uid: teammate.uid, month: MONTH, code: otherSquad.inviteCode };
});

beforeEach(() => {
  logError.mockClear();
});

test('each route file has a case', () => {
  expect(Object.keys(ROUTE_CASES).sort()).toEqual([...ROUTE_FILES].sort());
});

test.each(ROUTE_FILES)('%s renders without an error', async (file) => {
  const { expectedText, createPhone = createPlayerPhone, query = '' } = ROUTE_CASES[file];

  renderApp(await createPhone(), getRouteUrl(file) + query);

  expect(await screen.findAllByText(expectedText)).not.toHaveLength(0);
  expect(screen.queryByText('Something went wrong')).toBeNull();
  expect(logError).not.toHaveBeenCalled();
});
