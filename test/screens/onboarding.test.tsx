import { fireEvent, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import { MAX_LOGIN_CODE_ATTEMPT_COUNT } from '@/logic/auth/login';
import { findLoginCode } from '@dev/backend/inbox';
import { createFakeServices } from '@dev/fakes/createFakeServices';
import { MemoryStorage } from '@dev/fakes/MemoryStorage';
import { createAccount } from '@test/support/accounts';
import { backendAddress } from '@test/support/backendAddress';
import { hideKeyboard, showKeyboard } from '@test/support/keyboard';
import { createUniqueEmail, readLatestMail } from '@test/support/loginCodes';
import { createSignedInClient } from '@test/support/players';
import { createNewPhone, createSignedInPhone, enterText, press, renderApp } from '@test/support/renderApp';

async function submitEmail(email: string) {
  await press('Get started');
  await enterText('E-mail address', email);
  await press('Send code');
}

async function requestMailedCode(): Promise<string> {
  const email = createUniqueEmail();
  await submitEmail(email);
  await screen.findByLabelText('Six-digit code');
  return findLoginCode(await readLatestMail(email));
}

async function enterWrongCode(mailedCode: string) {
  await enterText('Six-digit code', '');
  await enterText('Six-digit code', mailedCode === '000000' ? '111111' : '000000');
  await screen.findByText(/^That code /);
}

async function renderPermissionSteps() {
  const phone = createFakeServices(
    await createSignedInClient(await createAccount()),
    new MemoryStorage(),
    backendAddress,
  );
  renderApp(phone);
  await screen.findByText('Step 1 of 3');
  return phone;
}

test('a new player signs in with the mailed code, gives a name and reaches Home', async () => {
  renderApp(createNewPhone());
  await enterText('Six-digit code', await requestMailedCode());
  await enterText('Your name', 'Player A');
  await press('Continue');
  for (const stepNumber of [1, 2, 3]) {
    await screen.findByText(`Step ${stepNumber} of 3`);
    await press('Continue');
  }
  expect(await screen.findByRole('heading', { name: 'Your games' })).toBeOnTheScreen();
});

test('an invalid address shows an inline error', async () => {
  renderApp(createNewPhone());
  await submitEmail('player.example');
  expect(await screen.findByText("That doesn't look like an e-mail address.")).toBeOnTheScreen();
});

test('a wrong code shows an inline error', async () => {
  renderApp(createNewPhone());
  await enterWrongCode(await requestMailedCode());
  expect(await screen.findByText(/That code is wrong or has expired/)).toBeOnTheScreen();
});

test('the last permitted attempt asks for a new code, and a new code clears that message', async () => {
  renderApp(createNewPhone());
  const code = await requestMailedCode();
  for (let index = 0; index < MAX_LOGIN_CODE_ATTEMPT_COUNT; index++) await enterWrongCode(code);
  await screen.findByText(/That code has had too many tries/);
  expect(screen.queryByRole('button', { name: 'Sign in' })).toBeNull();

  await press('Send a new code');
  await screen.findByText('We sent you a new code.');
  expect(screen.queryByText(/too many tries/)).toBeNull();
});

test('an open keyboard scrolls the field into view', async () => {
  renderApp(createNewPhone(), '/email');
  const body = await screen.findByTestId('onboarding-body');
  showKeyboard();
  fireEvent(body, 'layout', { nativeEvent: { layout: { y: 160 } } });
  hideKeyboard();
  expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({ y: 160, animated: false });
});

test('Back on the name step signs out', async () => {
  renderApp(await createSignedInPhone(await createAccount({ displayName: null })));
  await screen.findByLabelText('Your name');
  await press('Back');
  expect(await screen.findByRole('button', { name: 'Get started' })).toBeOnTheScreen();
});

test('a link to a game opens the welcome screen while signed out', async () => {
  renderApp(createNewPhone(), '/game/game-id');
  expect(await screen.findByRole('button', { name: 'Get started' })).toBeOnTheScreen();
});

test('an unreachable server shows "Try again when online."', async () => {
  const phone = createNewPhone();
  renderApp(phone);
  await phone.connectivity.setOnline(false);
  await submitEmail(createUniqueEmail());
  expect(await screen.findByText('Try again when online.')).toBeOnTheScreen();
});

test('each denied permission is explained, and Home still opens', async () => {
  const phone = await renderPermissionSteps();
  phone.permissions.setAnswer('denied');
  for (const stepNumber of [1, 2, 3]) {
    await screen.findByText(`Step ${stepNumber} of 3`);
    await press('Continue');
    await screen.findByText(/You can change this in Settings/);
    await press('Carry on without it');
  }
  expect(await screen.findByRole('heading', { name: 'Your games' })).toBeOnTheScreen();
});
