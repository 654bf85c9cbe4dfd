import { act, screen, waitFor } from '@testing-library/react-native';
import { describeEntitlement } from '../../src/components/describeEntitlement.ts';
import { createPracticeAccess } from '../support/accountFixtures.ts';
import { rejectWith } from '../support/fakeApi.ts';
import { pressButton } from '../support/pressButton.ts';
import { renderRoute } from '../support/render.tsx';
import { createBillingServices, SUBSCRIBED_ENTITLEMENT } from './createBillingServices.ts';

const SCENARIO_ID = 'mentor-feedback';
const SUBSCRIBE_LABEL = 'Subscribe for £44.99 a year';

test('shows both store prices, the renewal terms, the next free date and the legal links', async () => {
  const services = createBillingServices();
  services.api.getPracticeAccess.mockReturnValue(
    createPracticeAccess({ nextFreeWeeks: { [SCENARIO_ID]: new Date(2027, 1, 8, 12).toISOString() } }),
  );
  renderRoute('Paywall', { continueTo: { scenarioId: SCENARIO_ID } }, services);

  expect(
    await screen.findByRole('radio', { name: /^Annual, £44\.99 a year, .*3.75.*, Save 46%$/ }),
  ).toBeChecked();
  expect(screen.getByRole('radio', { name: /^Monthly, £6\.99 a month/ })).not.toBeChecked();
  expect(screen.getByText(/^Renews automatically/)).toBeVisible();
  expect(await screen.findByText(/is next free from Monday,? 8 February/)).toBeVisible();
  expect(screen.getByRole('button', { name: 'Privacy policy' })).toBeVisible();
  await pressButton('Terms of use');
  expect(await screen.findByRole('heading', { name: 'Pro subscriptions' })).toBeVisible();
});

test("a purchase returns to Setup with the tapped option and the user's other choice", async () => {
  const { navigation } = renderRoute(
    'Setup',
    { scenarioId: SCENARIO_ID, difficulty: 'warmup' },
    createBillingServices(),
  );
  await screen.findByRole('button', { name: 'Start' });
  act(() => navigation.navigate('Paywall', { continueTo: { scenarioId: SCENARIO_ID, mode: 'voice' } }));
  await pressButton(SUBSCRIBE_LABEL);

  expect(await screen.findByRole('radio', { name: /^Voice/, checked: true })).toBeVisible();
  expect(screen.getByRole('radio', { name: /^Warm-up/ })).toBeChecked();
  expect(navigation.getRootState().routes.map(({ name }) => name)).toEqual(['Tabs', 'Setup']);
});

test.each([
  ['purchase_invalid', 'That purchase isn’t valid'],
  ['purchase_expired', 'That subscription has ended'],
  ['purchase_refunded', 'That purchase was refunded'],
  ['purchase_owned_by_another_user', 'That subscription belongs to another account'],
  ['purchase_pending', 'Your purchase is pending'],
  ['store_not_configured', 'We can’t accept purchases yet'],
])('a refusal with %s stays on the Paywall and gives the reason', async (code, expectedTitle) => {
  const services = createBillingServices();
  services.api.verifyPurchase.mockImplementation(rejectWith(code));
  const { navigation } = renderRoute('Paywall', undefined, services);
  await pressButton(SUBSCRIBE_LABEL);
  expect(await screen.findByText(expectedTitle)).toBeVisible();
  expect(navigation.getCurrentRoute().name).toBe('Paywall');
});

test('an unverified purchase blocks a second payment and completes on reconnect', async () => {
  const services = createBillingServices();
  const acceptPurchase = services.api.verifyPurchase.getMockImplementation();
  services.api.verifyPurchase.mockImplementation(rejectWith('network_error'));
  const { navigation } = renderRoute('Paywall', undefined, services);
  await pressButton(SUBSCRIBE_LABEL);
  await screen.findByText('We’re still confirming your purchase');
  expect(screen.getByRole('button', { name: SUBSCRIBE_LABEL })).toBeDisabled();

  act(() => services.networkMonitor.setOnline(false));
  expect(screen.getByRole('button', { name: 'Restore purchases' })).toBeDisabled();
  services.api.verifyPurchase.mockImplementation(acceptPurchase);
  act(() => services.networkMonitor.setOnline(true));
  await waitFor(() => expect(navigation.getCurrentRoute().name).toBe('Practice'));
});

test('prices that fail to load can be retried', async () => {
  const services = createBillingServices();
  services.storeClient.updateState({ result: 'unavailable' });
  renderRoute('Paywall', undefined, services);
  await screen.findByText('Prices didn’t load');
  expect(screen.getByRole('button', { name: 'Subscribe' })).toBeDisabled();

  services.storeClient.updateState({ result: 'active' });
  await pressButton('Retry');
  expect(await screen.findByRole('button', { name: SUBSCRIBE_LABEL })).toBeEnabled();
});

test("Account opens the store's subscription management", async () => {
  const services = createBillingServices();
  services.api.getEntitlement.mockReturnValue(SUBSCRIBED_ENTITLEMENT);
  renderRoute('Tabs', { screen: 'Account' }, services);
  await pressButton('Manage subscription');
  expect(services.storeClient.getState().managementOpenCount).toBe(1);
});

test.each([
  [{}, 'Annual. Renews on 1 March 2020.'],
  [{ willRenew: false }, 'Annual. Ends on 1 March 2020 and won’t renew.'],
  [{ source: 'googlePlay' }, 'Manage it in Google Play.'],
  [{ source: 'operator', productId: null }, 'Complimentary until 1 March 2020.'],
  [{ tier: 'free' }, 'Pro ended on 1 March 2020.'],
  [{ tier: 'free', expiresAt: SUBSCRIBED_ENTITLEMENT.expiresAt }, 'We haven’t been able to check'],
])('describes an entitlement with %j', (overrides, expectedText) => {
  const entitlement = {
    ...SUBSCRIBED_ENTITLEMENT,
    expiresAt: new Date(2020, 2, 1).toISOString(),
    ...overrides,
  };
  expect(describeEntitlement(entitlement, 'appStore')).toContain(expectedText);
});
