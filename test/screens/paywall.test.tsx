import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { CallError } from '@/firebase/callFunction';
import * as entitlementClient from '@/firebase/entitlement';
import { getBillingMessage } from '@/hooks/billing/billingMessages';
import { createBilling } from '@/services/billing/createBilling';
import { createAccount, getUserReference } from '@test/support/accounts';
import { createPlayer } from '@test/support/players';
import { createSignedInPhone, press, renderApp } from '@test/support/renderApp';

const PURCHASE_LABEL = /^Get Pro for/;

async function openPaywall(preparePhone: (phone: any) => unknown = () => undefined) {
  const uid = await createAccount();
  const phone = await createSignedInPhone(uid);
  await preparePhone(phone);
  renderApp(phone, '/paywall');
  await screen.findByText('Turfprint Pro');
  const readIsPro = async () => (await getUserReference(uid).get()).get('isPro');
  return { phone, readIsPro };
}

const findConfirmation = () => screen.findByRole('heading', { name: "You're Pro" });

test("a purchase at the store's price unlocks Pro", async () => {
  const { readIsPro } = await openPaywall(({ billing }) =>
    billing.configure({ offer: { priceText: '29,99 €', period: 'year' } }),
  );
  await press('Get Pro for 29,99 € a year');
  await findConfirmation();
  expect(await readIsPro()).toBe(true);
});

test.each([
  ['cancel', /^Purchase cancelled/],
  ['deny', 'The store declined the payment.'],
  ['error', /^Couldn't reach the store/],
] as const)(
  "a purchase with the outcome '%s' shows its message and leaves Pro locked",
  async (outcome, expectedMessage) => {
    const { phone, readIsPro } = await openPaywall();
    await screen.findByRole('button', { name: PURCHASE_LABEL });
    phone.billing.configure({ outcome });
    await press(PURCHASE_LABEL);
    await screen.findByText(expectedMessage);
    expect(await readIsPro()).toBe(false);
  },
);

test('a purchase that the server first misses and then refuses can be made again', async () => {
  await openPaywall();
  await screen.findByRole('button', { name: PURCHASE_LABEL });
  const setEntitlement = jest
    .spyOn(entitlementClient, 'setEntitlement')
    .mockRejectedValueOnce(new CallError('unreachable', 'setEntitlement timed out.'))
    .mockRejectedValueOnce(new CallError('permission-denied', 'proof is invalid.'));

  await press(PURCHASE_LABEL);

  await screen.findByText(getBillingMessage({ status: 'invalid' }));
  expect(screen.getByRole('button', { name: PURCHASE_LABEL })).toBeEnabled();
  setEntitlement.mockRestore();
});

test('a deferred purchase unlocks Pro when the store approves it', async () => {
  const { phone } = await openPaywall(({ billing }) => billing.configure({ outcome: 'defer' }));
  await press(PURCHASE_LABEL);
  await screen.findByText(/waiting for approval/);
  await phone.billing.renewSubscription();
  expect(await findConfirmation()).toBeOnTheScreen();
});

test('a purchase is confirmed later when the connection drops after the payment', async () => {
  const { phone } = await openPaywall();
  const purchase = phone.billing.purchase.bind(phone.billing);
  phone.billing.purchase = () => purchase().finally(() => phone.connectivity.setOnline(false));
  await press(PURCHASE_LABEL);
  await screen.findByText(/^The store has your purchase/);
  await phone.connectivity.setOnline(true);
  expect(await findConfirmation()).toBeOnTheScreen();
});

test('restore reports a missing purchase', async () => {
  await openPaywall();
  await press('Restore purchase');
  expect(await screen.findByText(/didn't find a Pro purchase/)).toBeOnTheScreen();
});

test("restore refuses another account's purchase", async () => {
  const { phone, readIsPro } = await openPaywall();
  const otherPlayer = await createPlayer();
  await otherPlayer.callFunction('setEntitlement', { proof: await phone.billing.purchaseOnOtherPhone() });
  await press('Restore purchase');
  await screen.findByText(/belongs to another Turfprint account/);
  expect(await readIsPro()).toBe(false);
});

test('the production billing says that Pro is not on sale', async () => {
  await openPaywall((phone) => Object.assign(phone, { billing: createBilling() }));
  await screen.findByText("Pro isn't on sale yet.");
  expect(screen.getByRole('button', { name: 'Get Pro' })).toBeDisabled();
});

test.each([
  ['Terms of use', 'termsOfUse'],
  ['Privacy policy', 'privacyPolicy'],
] as const)('the %s link opens legalUrls.%s', async (label, urlName) => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  const { phone } = await openPaywall();
  await press(label, 'link');
  expect(openUrl).toHaveBeenLastCalledWith(phone.legalUrls[urlName]);
});

test('a link that fails to open shows an error', async () => {
  jest.spyOn(Linking, 'openURL').mockRejectedValue(new Error('No activity handles the URL.'));
  await openPaywall();
  await press('Terms of use', 'link');
  expect(await screen.findByText("Couldn't open the link.")).toBeOnTheScreen();
});
