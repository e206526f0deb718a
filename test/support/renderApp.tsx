import { cleanup, render, screen, userEvent } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';
import { signOut } from 'firebase/auth';
import { AppProvider } from '@/components/root/AppProvider';
import type { Profile } from '@/logic/profile/profile';
import { createPreferencesStore } from '@/store/preferences/createPreferencesStore';
import { createFakeServices, type FakeServices } from '@dev/fakes/createFakeServices';
import { MemoryStorage } from '@dev/fakes/MemoryStorage';
import { createAccount } from './accounts';
import { backendAddress } from './backendAddress';
import { createClient, createSignedInClient } from './players';

const renderedPhones: FakeServices[] = [];

afterEach(async () => {
  cleanup();
  for (const phone of renderedPhones.splice(0)) {
    await phone.connectivity.setOnline(true);
    await signOut(phone.firebase.auth);
  }
});

/** Returns the services of a phone with empty storage, on which nobody has signed in. */
export function createNewPhone(): FakeServices {
  return createFakeServices(createClient(), new MemoryStorage(), backendAddress);
}

/** Returns the services of a phone that has finished onboarding as `uid`. */
export async function createSignedInPhone(uid: string): Promise<FakeServices> {
  const storage = new MemoryStorage();
  await createPreferencesStore(storage).getState().completePermissionSetup();
  return createFakeServices(await createSignedInClient(uid), storage, backendAddress);
}

/** Renders the real routes. expo-router's `renderRouter` turns on fake timers, under which Firebase never finishes. */
export function renderApp(phone: FakeServices, initialUrl = '/') {
  renderedPhones.push(phone);
  return render(
    <AppProvider services={phone}>
      <ExpoRoot context={getMockContext('./app')} location={initialUrl} />
    </AppProvider>,
  );
}

/** Creates an account, renders the app signed in to it, and waits for Home. */
export async function renderHome(profile: Partial<Profile> = {}) {
  const uid = await createAccount(profile);
  const phone = await createSignedInPhone(uid);
  renderApp(phone);
  await screen.findByRole('heading', { name: 'Your games' });
  return { uid, phone };
}

/** Waits for the enabled control with this role and spoken label, and presses it. */
export async function press(name: string | RegExp, role = 'button'): Promise<void> {
  await userEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

/** Waits for the text field with this label, and replaces its text. */
export async function enterText(label: string, text: string): Promise<void> {
  await userEvent.paste(await screen.findByLabelText(label), text);
}
