import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createTestServices } from '../support/createTestServices.ts';
import { rejectWith } from '../support/fakeApi.ts';
import { createHistoryHandlers, createSavedSession } from '../support/historyFixtures.ts';
import { openMemoryDatabase } from '../support/openMemoryDatabase.ts';
import { pressButton } from '../support/pressButton.ts';
import { renderRoute } from '../support/render.tsx';

const HISTORY_ROW = { name: /Average mark/ };

function createServices(savedSessions, tier = 'pro') {
  return createTestServices({ tier, handlers: createHistoryHandlers(savedSessions) });
}

function createSessions(sessionCount, options, firstNumber = 1) {
  return Array.from({ length: sessionCount }, (_, index) => createSavedSession(firstNumber + index, options));
}

function renderProgress(services) {
  return renderRoute('Tabs', { screen: 'Progress' }, services);
}

// The list and the tabs update on timers, which must fire inside `act`. Loading SQLite needs real timers.
beforeAll(openMemoryDatabase);
beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('Progress', () => {
  it('leads a Pro user without sessions to Practice', async () => {
    const { navigation } = renderProgress(createServices([]));
    expect(await screen.findByText('Not enough sessions yet')).toBeOnTheScreen();

    await pressButton('Choose a situation');
    expect(navigation.getCurrentRoute().name).toBe('Practice');
  });

  it('derives the score and trends from the last 10 sessions, and the totals from all', async () => {
    const { navigation } = renderProgress(
      createServices([
        ...createSessions(190, { marks: [1, 1, 1, 1] }),
        ...createSessions(10, { marks: [5, 4, 2, 3] }, 191),
      ]),
    );

    expect(await screen.findByLabelText(/Leadership score: 70 out of 100/)).toBeOnTheScreen();
    expect(
      screen.getByLabelText(
        'Firmness trend. Average 2.0 out of 5. Marks, oldest first: 2, 2, 2, 2, 2, 2, 2, 2, 2, 2.',
      ),
    ).toBeOnTheScreen();
    for (const metric of ['200 sessions', '200 minutes', 'Clarity best axis'])
      expect(screen.getByLabelText(metric)).toBeOnTheScreen();
    expect(screen.getAllByRole('button', HISTORY_ROW).length).toBeLessThan(30);

    expect(screen.getByText('Work on Firmness next')).toBeOnTheScreen();
    await pressButton(/Trains Firmness/);
    expect(navigation.getCurrentRoute().name).toBe('Setup');
  });

  it('shows a free user a labelled example that leads to the Paywall', async () => {
    renderProgress(createServices([], 'free'));
    expect(await screen.findByText('Example, not your results')).toBeOnTheScreen();

    await pressButton('Unlock with Pro');
    expect(await screen.findByLabelText('Pro plans')).toBeOnTheScreen();
  });

  it('locks a lapsed user’s figures and keeps their history readable', async () => {
    renderProgress(createServices(createSessions(3), 'free'));
    const [row] = await screen.findAllByRole('button', HISTORY_ROW);
    expect(screen.queryByLabelText(/Leadership score/)).toBeNull();

    fireEvent.press(row);
    expect(await screen.findByText('You held your no')).toBeOnTheScreen();
  });

  it('reports a failed sync instead of an empty history, and retries', async () => {
    const services = createServices(createSessions(1));
    const getHistoryChanges = services.api.getHistoryChanges.getMockImplementation();
    services.api.getHistoryChanges.mockImplementation(rejectWith('rate_limited'));
    renderProgress(services);
    expect(await screen.findByText('Your history didn’t update')).toBeOnTheScreen();
    expect(screen.queryByText('Your history starts here')).toBeNull();

    services.api.getHistoryChanges.mockImplementation(getHistoryChanges);
    await pressButton('Retry');
    expect(await screen.findByRole('button', HISTORY_ROW)).toBeOnTheScreen();
  });
});

describe('history entry', () => {
  it('deletes offline after confirmation, and tells the server on reconnection', async () => {
    const changeLog = createSessions(1);
    const { services } = renderProgress(createServices(changeLog));
    await pressButton(HISTORY_ROW.name);
    act(() => services.networkMonitor.setOnline(false));
    services.api.deleteSavedSession.mockImplementationOnce(rejectWith('network_error'));

    await pressButton('Delete session');
    expect(await services.localStore.history.listRecords()).toHaveLength(1);
    await pressButton('Delete');
    expect(await screen.findByText('Session deleted')).toBeOnTheScreen();
    await waitFor(() => expect(screen.queryAllByRole('button', HISTORY_ROW).length).toBe(0));

    act(() => services.networkMonitor.setOnline(true));
    await waitFor(() => expect(changeLog).toContain('session-1'));
  });
});

describe('monthly report', () => {
  const savedSessions = [
    ...createSessions(3, { marks: [2, 2, 2, 2], endedAt: '2026-02-28T23:59:00.000Z' }),
    createSavedSession(4, { marks: [4, 5, 3, 4], endedAt: '2026-03-01T00:01:00.000Z' }),
  ];

  it('covers one UTC month and compares its score with the previous report', async () => {
    renderProgress(createServices(savedSessions));
    await pressButton(/March 2026/);

    expect(await screen.findByText('Your March 2026 report')).toBeOnTheScreen();
    expect(
      screen.getByLabelText('Leadership score: 50 out of 100. Up 10 since February 2026'),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText('1 session')).toBeOnTheScreen();
    expect(
      screen.getByLabelText('Empathy trend. Average 5.0 out of 5. Marks, oldest first: 5.'),
    ).toBeOnTheScreen();
  });

  it('says when a month had no session', async () => {
    renderRoute('MonthlyReport', { month: '2026-04' }, createServices(savedSessions));
    expect(await screen.findByText('No sessions that month')).toBeOnTheScreen();
  });
});
