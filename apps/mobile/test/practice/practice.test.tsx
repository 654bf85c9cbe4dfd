import { getQuota } from '@coach/domain/quota';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createPracticeAccess } from '../support/accountFixtures.ts';
import { createTestServices } from '../support/createTestServices.ts';
import { rejectWith } from '../support/fakeApi.ts';
import { pressButton } from '../support/pressButton.ts';
import { renderRoute } from '../support/render.tsx';

const scenarioId = 'extra-work-request';

function createServicesWithAccess(overrides) {
  return createTestServices({ handlers: { getPracticeAccess: () => createPracticeAccess(overrides) } });
}

test('a locked card opens the Paywall for that scenario', async () => {
  const rotation = { ...createPracticeAccess().rotation, originalScenarioId: 'another-scenario' };
  const { navigation } = renderRoute('Tabs', undefined, createServicesWithAccess({ rotation }));
  await pressButton(/^Say no to extra work.*Locked/);
  await waitFor(() =>
    expect(navigation.getCurrentRoute()).toMatchObject({
      name: 'Paywall',
      params: { continueTo: { scenarioId } },
    }),
  );
});

test('Practice shows the stored rotation and quota after an offline launch', async () => {
  const { services, unmount } = renderRoute(
    'Tabs',
    undefined,
    createServicesWithAccess({ quota: getQuota(1, new Date()) }),
  );
  await screen.findByText('Free this week');
  unmount();

  services.api.getPracticeAccess.mockImplementation(rejectWith('network_error'));
  services.networkMonitor.setOnline(false);
  renderRoute('Tabs', undefined, services);

  expect(await screen.findByText('2 of 3 sessions left this month')).toBeOnTheScreen();
  expect(screen.getByText('You’re offline')).toBeOnTheScreen();
});

test('Start is disabled with the reset date once the quota is used', async () => {
  const quota = { ...getQuota(3, new Date()), resetsAt: new Date(2027, 1, 1, 9, 30).toISOString() };
  renderRoute('Setup', { scenarioId }, createServicesWithAccess({ quota }));
  expect(await screen.findByText('They reset on 1 February at 09:30.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Start' })).toBeDisabled();
});

test('Start sends a Pro user’s selection, and a failure keeps it', async () => {
  const services = createTestServices({
    tier: 'pro',
    handlers: { createSession: rejectWith('rate_limited') },
  });
  renderRoute('Setup', { scenarioId }, services);
  await waitFor(() => expect(screen.queryAllByText('Pro')).toHaveLength(0));

  fireEvent.press(screen.getByRole('radio', { name: /Hard Mode/ }));
  fireEvent.press(screen.getByRole('radio', { name: /Voice/ }));
  await screen.findByRole('radio', { name: /Voice/, checked: true });
  await pressButton('Start');

  expect(await screen.findByText(/too many tries/)).toBeOnTheScreen();
  expect(services.api.createSession).toHaveBeenCalledWith({
    body: { id: expect.any(String), scenarioId, difficulty: 'hard', mode: 'voice' },
  });
  expect(screen.getByRole('radio', { name: /Hard Mode/ })).toBeChecked();
});

test('preselected voice falls back to text when the permission is denied', async () => {
  const services = createTestServices({ tier: 'pro' });
  services.speechRecognizer.updateState({ unavailableReason: 'permissionDenied' });
  renderRoute('Setup', { scenarioId, mode: 'voice' }, services);
  expect(await screen.findByText(/Voice needs the microphone/)).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: /Text/ })).toBeChecked();
});

test('preselected Pro options do not apply to a free user', async () => {
  renderRoute('Setup', { scenarioId, difficulty: 'hard', mode: 'voice' });
  expect(await screen.findByRole('radio', { name: /Realistic/ })).toBeChecked();
  expect(screen.getByRole('radio', { name: /Text/ })).toBeChecked();
});

test('Briefing explains a refused activation and retries with the same session id', async () => {
  const services = createTestServices({ handlers: { activateSession: rejectWith('quota_exhausted') } });
  const params = { sessionId: 'session-0001' };
  renderRoute('Briefing', { ...params, scenarioId }, services);

  await pressButton('Skip to the conversation');
  expect(await screen.findByText('You’ve used this month’s free sessions.')).toBeOnTheScreen();
  await pressButton('Retry');

  await waitFor(() => expect(services.api.activateSession.mock.calls).toEqual([[{ params }], [{ params }]]));
});
