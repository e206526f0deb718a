import { screen } from '@testing-library/react-native';
import type { Profile } from '@/logic/profile/profile';
import { createAccount } from './accounts';
import { buildRecording } from './recordings';
import { createSignedInPhone, press, renderApp } from './renderApp';
import { storeGame } from './storeGame';

/** Creates an account whose one game is ten minutes at 180 m a minute, and a phone that is signed in to it. */
export async function createPhoneWithGame(profile: Partial<Profile> = {}) {
  const uid = await createAccount(profile);
  const recording = buildRecording();
  const gamePath = await storeGame(uid, recording);
  return { uid, sessionId: recording.id, gamePath, phone: await createSignedInPhone(uid) };
}

export async function openReadTab({ phone, gamePath }: Awaited<ReturnType<typeof createPhoneWithGame>>) {
  renderApp(phone, gamePath);
  await press('Read', 'tab');
}

export function findReadSuggestion() {
  return screen.findByRole('heading', { name: 'Try next time' });
}
