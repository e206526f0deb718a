import { act, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import type { Profile } from '@/logic/profile/profile';
import { createAccount, getUserReference } from '@test/support/accounts';
import { buildRecording } from '@test/support/recordings';
import { createSignedInPhone, enterText, press, renderApp, renderHome } from '@test/support/renderApp';
import { waitUntil } from '@test/support/waitUntil';

async function saveSetting(rowName: RegExp, fieldLabel: string, text: string) {
  await press(rowName);
  await enterText(fieldLabel, text);
  await press('Save');
}

async function renderSettings(profile: Partial<Profile> = {}) {
  const account = await renderHome(profile);
  await press('Settings');
  return account;
}

test('an invalid weight shows its error', async () => {
  await renderSettings();
  await saveSetting(/^Weight/, 'Weight in kg', '725');
  expect(await screen.findByText('Enter a weight from 25 to 250 kg.')).toBeOnTheScreen();
});

test('a weight with a decimal comma is saved', async () => {
  await renderSettings();
  await saveSetting(/^Weight/, 'Weight in kg', '72,5');
  expect(await screen.findByRole('button', { name: 'Weight, 72.5 kg' })).toBeOnTheScreen();
});

test('empty text clears the weight', async () => {
  await renderSettings({ weightKg: 72.5 });
  await saveSetting(/^Weight, 72\.5 kg/, 'Weight in kg', '');
  expect(await screen.findByRole('button', { name: 'Weight, Not set' })).toBeOnTheScreen();
});

test('changes made offline apply at once and reach the server on reconnection', async () => {
  const { uid, phone } = await renderHome();
  await phone.connectivity.setOnline(false);
  await press('Settings');
  await saveSetting(/^Name/, 'Name', ' Player Z ');
  await saveSetting(/^Birth year/, 'Year', '1990');
  await screen.findByRole('button', { name: /^Max heart rate.*for your age/ });

  await phone.connectivity.setOnline(true);
  await waitUntil(async () => {
    const user = await getUserReference(uid).get();
    expect(user.data()).toMatchObject({ displayName: 'Player Z', birthYear: 1990 });
  });
});

test('units and max heart rate apply to a past game', async () => {
  const { phone } = await renderHome();
  await phone.watch.sendRecording(buildRecording());
  await press('Settings');
  await press('Miles', 'radio');
  await saveSetting(/^Max heart rate/, 'Beats per minute', '160');
  await press('Back');
  await press(/Distance 1\.1 mi, Top speed 6\.7 mph/);
  await press('Stats', 'tab');
  expect(await screen.findByLabelText('Effort: 100 out of 100')).toBeOnTheScreen();
});

test('the theme is stored on the phone', async () => {
  const { phone } = await renderSettings();
  await press('Light', 'radio');
  await screen.findByRole('radio', { name: 'Light', checked: true });
  expect(await phone.storage.getItem('v1/device/theme')).toBe('light');
});

test('a permission is requested first, and opens the system settings once it is denied', async () => {
  const { phone } = await renderHome();
  phone.permissions.setAnswer('denied');
  await press('Settings');
  await press('Notifications, Set up');
  await press(/^Notifications, Off, We won't tell you/);
  expect(phone.permissions.openedSettings).toEqual(['notifications']);
});

test('Restore purchase says when there is nothing to restore', async () => {
  await renderSettings();
  await press('Restore purchase');
  expect(await screen.findByText(/didn't find a Pro purchase/)).toBeOnTheScreen();
});

test('Restore purchase says when the phone is offline', async () => {
  const { phone } = await renderSettings();
  await act(() => phone.connectivity.setOnline(false));
  await press('Restore purchase');
  expect(await screen.findByText('Try again when online.')).toBeOnTheScreen();
});

test('restoring a purchase from another phone changes the plan', async () => {
  const { phone } = await renderSettings();
  await screen.findByRole('button', { name: /^Free plan/ });
  await phone.billing.purchaseOnOtherPhone();
  await press('Restore purchase');
  await screen.findByText('Pro is unlocked.');
  expect(await screen.findByRole('button', { name: /^Turfprint Pro/ })).toBeOnTheScreen();
});

test('the privacy policy opens in the system browser', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  const { phone } = await renderSettings();
  await press('Privacy policy');
  expect(openUrl).toHaveBeenLastCalledWith(phone.legalUrls.privacyPolicy);
});

test('Back goes to Home after a link opened Settings on a cold start', async () => {
  renderApp(await createSignedInPhone(await createAccount()), '/settings');
  await press('Back');
  expect(await screen.findByRole('heading', { name: 'Your games' })).toBeOnTheScreen();
});
