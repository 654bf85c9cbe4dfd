import { syncHistory } from '../../src/api/syncHistory.ts';
import { createTestServices } from '../support/createTestServices.ts';
import { rejectWith } from '../support/fakeApi.ts';
import { createHistoryHandlers, createSavedSession } from '../support/historyFixtures.ts';

let changeLog;
let handlers;

beforeEach(() => {
  changeLog = [1, 2, 3].map((number) => createSavedSession(number));
  handlers = createHistoryHandlers(changeLog, 2);
});

function createDevice() {
  const { api, apiClient, localStore } = createTestServices({ handlers });
  const { history } = localStore;
  const onChange = jest.fn();
  return {
    api,
    history,
    onChange,
    runSync: (signal = new AbortController().signal) => syncHistory({ apiClient, history, signal, onChange }),
    listSessionIds: async () => (await history.listRecords()).map((record) => record.sessionId),
    listRequestedCursors: () => api.getHistoryChanges.mock.calls.map(([{ query }]) => query.cursor),
  };
}

it('downloads every page once, and afterwards only the changes', async () => {
  const device = createDevice();
  await device.runSync();
  changeLog.push(createSavedSession(4));
  await device.runSync();
  await device.runSync();

  expect(await device.listSessionIds()).toEqual(['session-4', 'session-3', 'session-2', 'session-1']);
  expect(device.listRequestedCursors()).toEqual([0, 2, 3, 4]);
  expect(device.onChange).toHaveBeenCalledTimes(2);
});

it('reports the stored pages of an interrupted sync and resumes after them', async () => {
  const device = createDevice();
  device.api.getHistoryChanges
    .mockImplementationOnce(handlers.getHistoryChanges)
    .mockImplementationOnce(rejectWith('network_error'));
  await expect(device.runSync()).rejects.toMatchObject({ code: 'network_error' });
  expect(device.onChange).toHaveBeenCalledTimes(1);

  await device.runSync();
  expect(device.listRequestedCursors()).toEqual([0, 2, 2]);
  expect(await device.listSessionIds()).toHaveLength(3);
});

it('keeps a deletion pending through an outage, then propagates it to another device', async () => {
  const devices = [createDevice(), createDevice()];
  for (const device of devices) await device.runSync();
  await devices[0].history.deleteSession('session-2');
  devices[0].api.deleteSavedSession.mockImplementationOnce(rejectWith('network_error'));
  await expect(devices[0].runSync()).rejects.toMatchObject({ code: 'network_error' });

  for (const device of devices) {
    await device.runSync();
    expect(await device.listSessionIds()).toEqual(['session-3', 'session-1']);
    expect(await device.history.listPendingDeletions()).toEqual([]);
  }
});

it('completes a pending deletion of a session that the server lacks', async () => {
  const device = createDevice();
  await device.history.deleteSession('session-9');
  device.api.deleteSavedSession.mockImplementation(rejectWith('not_found'));

  await device.runSync();

  expect(await device.history.listPendingDeletions()).toEqual([]);
  expect(await device.listSessionIds()).toHaveLength(3);
});

it('discards a page that arrives after an abort', async () => {
  const device = createDevice();
  const controller = new AbortController();
  const sync = device.runSync(controller.signal);
  controller.abort();
  await sync;

  expect(await device.listSessionIds()).toEqual([]);
});
