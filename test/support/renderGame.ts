import { screen } from '@testing-library/react-native';
import type { Profile } from '@/logic/profile/profile';
import type { Recording } from '@/logic/recording/recording';
import { createAccount } from './accounts';
import { createSignedInPhone, renderApp } from './renderApp';
import { type StoredGameOptions, storeGame } from './storeGame';

/** Stores `recording` in a new account, Pro by default, and renders the app at its Game Detail. */
export async function renderGame(
  recording: Recording,
  { profile = { isPro: true }, ...options }: StoredGameOptions & { profile?: Partial<Profile> } = {},
) {
  const uid = await createAccount(profile);
  const path = await storeGame(uid, recording, options);
  const phone = await createSignedInPhone(uid);
  renderApp(phone, path);
  await screen.findByRole('tab', { name: 'Map' });
  return { uid, phone };
}
