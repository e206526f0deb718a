import { screen } from '@testing-library/react-native';
import { createAccount } from '@test/support/accounts';
import { buildCareer, createSessionEntries } from '@test/support/careerSessions';
import { collectRenderedNumbers } from '@test/support/collectRenderedNumbers';
import { createSignedInPhone, press, renderApp } from '@test/support/renderApp';

async function renderCareer(sessions, profile, path = '/insights') {
  const uid = await createAccount({ freeSessionUsed: true, ...profile });
  const phone = await createSignedInPhone(uid);
  for (const [key, text] of createSessionEntries(uid, sessions)) await phone.storage.setItem(key, text);
  renderApp(phone, path);
}

const CAREER = buildCareer([
  { fields: { title: 'Friendly' } },
  { peakSpeedMps: 9, fields: { title: 'Cup tie' } },
  { pacesM: [700], peakSpeedMps: 11.9, stats: { isPitchSized: false }, fields: { title: 'Drive' } },
  { pacesM: [120, 120], fields: { title: 'Derby' } },
]);

test('career totals exclude a recording that is larger than a pitch', async () => {
  await renderCareer(CAREER, { isPro: true });
  await screen.findByLabelText('Career: 28.8 km');
  expect(screen.getByText(/^1 recording left out/)).toBeOnTheScreen();
});

test('a personal best opens its game', async () => {
  await renderCareer(CAREER, { isPro: true });
  await press(/^Best speed: 32\.4 km\/h/);
  expect(await screen.findByRole('heading', { name: 'Cup tie' })).toBeOnTheScreen();
});

test('totals of 500 games appear only when all are loaded, in the units of the player', async () => {
  await renderCareer(buildCareer(Array(500).fill({})), { isPro: true, units: 'mi' });
  expect(await screen.findByLabelText(/^Career:/)).toHaveAccessibleName('Career: 2,796 mi');
  expect(screen.getByLabelText('Top speed: 16.8 mph')).toBeOnTheScreen();
  expect(screen.queryByText(/km/)).toBeNull();
});

test('without Pro only the latest game is rendered', async () => {
  await renderCareer(CAREER, { isPro: false });
  await screen.findByRole('button', { name: /^Open Friendly/ });
  expect(screen.getByRole('button', { name: 'Upgrade' })).toBeOnTheScreen();
  expect(screen.queryByText(/Cup tie|Derby/, { includeHiddenElements: true })).toBeNull();
  // Distance, top speed, sprints, distance per minute, effort and calories.
  expect(collectRenderedNumbers()).toEqual(new Set([9, 27, 4, 100, 60, 1065]));
});

test('Home marks the games that hold a personal best', async () => {
  await renderCareer(CAREER, { isPro: true }, '/');
  await screen.findByRole('button', { name: /^Cup tie.*Best speed/ });
  expect(screen.getByRole('button', { name: /^Derby.*2 personal bests/ })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^(Drive|Friendly).*best/i })).toBeNull();
});

test('Pro with only a short recording says which games count', async () => {
  await renderCareer(buildCareer([{ pacesM: [100], periodMinutes: 2 }]), { isPro: true });
  expect(await screen.findByText('No full games yet')).toBeOnTheScreen();
});
