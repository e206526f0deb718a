import { getAdminClients } from '@dev/backend/admin';
import { findLoginCode } from '@dev/backend/inbox';
import { createAccount, getUserReference } from '@test/support/accounts';
import { createUniqueEmail, readLatestMail } from '@test/support/loginCodes';
import { waitUntil } from '@test/support/waitUntil';
import { EmulatorPhone } from './support/EmulatorPhone';
import { buildGame } from './support/games';
import { readCollection } from './support/readCollection';

const game = buildGame();

async function startPhoneWithGame() {
  const uid = await createAccount();
  const phone = await EmulatorPhone.startPhone(uid);
  await phone.sessionState.addRecording(game, 'watch');
  await phone.waitUntilSynced();
  return { uid, phone };
}

describe('signing in', () => {
  async function requestCode() {
    const phone = await EmulatorPhone.startPhone(null, { timeZone: 'Europe/Lisbon' });
    const email = createUniqueEmail();
    await phone.auth.requestCode(email);
    return { phone, email, code: findLoginCode(await readLatestMail(email)) };
  }

  test('a mailed code opens a new account in the time zone of the phone', async () => {
    const { phone, email, code } = await requestCode();

    await phone.auth.verifyCode(email, code);

    expect(phone.auth.status).toBe('signedIn');
    expect(phone.profileState.profile).toMatchObject({ displayName: null, timeZone: 'Europe/Lisbon' });
  });

  test('a wrong code is refused with permission-denied', async () => {
    const { phone, email, code } = await requestCode();
    const wrongCode = code === '000000' ? '000001' : '000000';

    await expect(phone.auth.verifyCode(email, wrongCode)).rejects.toMatchObject({
      code: 'permission-denied',
    });
    expect(phone.auth.status).toBe('signedOut');
  });
});

describe('server fields', () => {
  test('the free unlock, place name and venue arrive without a restart', async () => {
    const { phone } = await startPhoneWithGame();

    await waitUntil(() => {
      const { isFreeUnlocked, venueId, placeName } = phone.findSession(game.id);
      expect(isFreeUnlocked).toBe(true);
      expect(phone.venueState.venuesById[venueId]).toMatchObject({ defaultName: placeName, sessionCount: 1 });
      expect(phone.profileState.profile.freeSessionUsed).toBe(true);
    });
  });

  test('isPro arrives beside a setting that was changed offline', async () => {
    const { uid, phone } = await startPhoneWithGame();
    await phone.setOnline(false);
    await phone.profileState.updateSettings({ units: 'mi' });
    await getUserReference(uid).update({ isPro: true });

    await phone.setOnline(true);

    await waitUntil(async () => {
      expect(phone.profileState.profile).toMatchObject({ isPro: true, units: 'mi' });
      expect((await getUserReference(uid).get()).get('units')).toBe('mi');
    });
  });
});

describe('renaming a venue', () => {
  const waitForVenueId = (phone: EmulatorPhone) =>
    waitUntil(() => {
      expect(Object.keys(phone.venueState.venuesById)).toHaveLength(1);
      return phone.findSession(game.id).venueId;
    });

  test('reaches a second phone', async () => {
    const { uid, phone } = await startPhoneWithGame();
    const secondPhone = await EmulatorPhone.startPhone(uid);
    const venueId = await waitForVenueId(phone);

    await phone.venueState.renameVenue(venueId, ' The Rec ');

    await waitUntil(() => expect(secondPhone.venueState.venuesById[venueId].name).toBe('The Rec'));
  });

  test('is dropped when the server has deleted the venue', async () => {
    const { uid, phone } = await startPhoneWithGame();
    const venueId = await waitForVenueId(phone);
    await phone.setOnline(false);
    await phone.venueState.renameVenue(venueId, 'The Rec');
    const secondPhone = await EmulatorPhone.startPhone(uid);
    await secondPhone.sessionState.deleteSession(game.id);
    await waitUntil(async () => expect(await readCollection(uid, 'venues')).toEqual({}));

    await phone.setOnline(true);

    await phone.waitUntilSynced();
    await waitUntil(() => expect(phone.venueState.venuesById).toEqual({}));
  });
});

describe('deleting the account', () => {
  const waitUntilErased = (phone: EmulatorPhone) =>
    waitUntil(() => {
      expect(phone.auth.status).toBe('signedOut');
      expect(phone.storage.findKeys('')).toEqual([]);
    });

  test('removes the remote and local records, and signs a second phone out', async () => {
    const { uid, phone } = await startPhoneWithGame();
    const secondPhone = await EmulatorPhone.startPhone(uid);
    await secondPhone.waitUntilSynced();

    await phone.auth.deleteAccount();

    expect(phone.auth.status).toBe('signedOut');
    expect(phone.storage.findKeys('')).toEqual([]);
    expect(await readCollection(uid, 'sessions')).toEqual({});
    await waitUntilErased(secondPhone);
  });

  test('removes the copy on a phone that had signed out', async () => {
    const { uid, phone } = await startPhoneWithGame();
    const secondPhone = await EmulatorPhone.startPhone(uid);
    await phone.auth.signOut();
    await phone.stopApp();
    await secondPhone.auth.deleteAccount();
    expect(phone.storage.findKeys(game.id)).toHaveLength(2);

    await phone.launchApp(null);

    await waitUntilErased(phone);
  });

  test('is finished at the next launch after an interruption on the server', async () => {
    const { uid, phone } = await startPhoneWithGame();
    await phone.stopApp();
    await getUserReference(uid).update({ deletionStartedAt: new Date().toISOString() });

    await phone.launchApp(uid);

    await waitUntilErased(phone);
    expect((await getUserReference(uid).get()).exists).toBe(false);
    await expect(getAdminClients().auth.getUser(uid)).rejects.toMatchObject({ code: 'auth/user-not-found' });
  });
});
