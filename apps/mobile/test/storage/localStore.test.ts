import { z } from 'zod';
import { createLocalStore } from '../../src/storage/createLocalStore.ts';
import { createSavedSession } from '../support/historyFixtures.ts';
import { openMemoryDatabase } from '../support/openMemoryDatabase.ts';

const USAGE_KEY = { name: 'usage', schema: z.object({ sessionsStarted: z.int() }) };
const HELD_MESSAGE = { messageId: 'message-1', text: 'It is still a no.', expectedVersion: 2 };

let database;
let store;

beforeEach(async () => {
  database = await openMemoryDatabase();
  store = createLocalStore(async () => database);
});

async function countRowsByTable() {
  const { rows } = await database.execute("SELECT name FROM sqlite_schema WHERE type = 'table'");
  const entries = rows.map(async ({ name }) => [
    name,
    (await database.execute(`SELECT * FROM ${name}`)).rows.length,
  ]);
  return Object.fromEntries(await Promise.all(entries));
}

describe('opening', () => {
  it('migrates a new database once and keeps its data on the next launch', async () => {
    await store.values.setValue(USAGE_KEY, { sessionsStarted: 2 });
    const restartedStore = createLocalStore(async () => database);

    expect(await store.isNewInstallation()).toBe(true);
    expect(await restartedStore.isNewInstallation()).toBe(false);
    expect(await restartedStore.values.getValue(USAGE_KEY)).toEqual({ sessionsStarted: 2 });
  });

  it('opens the database again after a failure', async () => {
    store = createLocalStore(
      jest.fn().mockRejectedValueOnce(new Error('Keychain is locked')).mockResolvedValue(database),
    );

    await expect(store.history.listRecords()).rejects.toThrow('Keychain is locked');
    expect(await store.history.listRecords()).toEqual([]);
  });
});

describe('values', () => {
  it('reads the latest write without awaiting it', async () => {
    void store.values.setValue(USAGE_KEY, { sessionsStarted: 1 });
    void store.values.setValue(USAGE_KEY, { sessionsStarted: 3 });
    expect(await store.values.getValue(USAGE_KEY)).toEqual({ sessionsStarted: 3 });
  });

  it('treats a value in an outdated format as absent', async () => {
    await store.values.setValue({ name: 'usage', schema: z.string() }, 'two');
    expect(await store.values.getValue(USAGE_KEY)).toBeNull();
  });
});

describe('conversations', () => {
  it('changes only the fields of an update', async () => {
    await store.conversations.updateConversation('session-1', { draft: 'Next', heldMessage: HELD_MESSAGE });
    await store.conversations.updateConversation('session-1', { isWrapUpPending: true, draft: undefined });
    const expectedConversation = {
      sessionId: 'session-1',
      state: null,
      draft: 'Next',
      heldMessage: HELD_MESSAGE,
      isWrapUpPending: true,
    };
    expect(await store.conversations.listConversations()).toEqual([expectedConversation]);

    await store.conversations.updateConversation('session-1', { heldMessage: null });
    expect(await store.conversations.getConversation('session-1')).toEqual({
      ...expectedConversation,
      heldMessage: null,
    });
  });

  it.each(['It\'s "fine"; isn\'t it? --', '{"draft": 1}', 'null', 'Line one\nLine two \\ 🙂'])(
    'keeps the draft %j as typed',
    async (draft) => {
      await store.conversations.updateConversation('session-1', { draft });
      expect((await store.conversations.getConversation('session-1')).draft).toBe(draft);
    },
  );

  it('does not restore a deleted conversation from an earlier, unawaited update', async () => {
    void store.conversations.updateConversation('session-1', { heldMessage: HELD_MESSAGE });
    await store.conversations.deleteConversation('session-1');

    expect(await store.conversations.listConversations()).toEqual([]);
    expect(await store.conversations.getConversation('session-1')).toMatchObject({
      draft: '',
      heldMessage: null,
    });
  });
});

describe('history', () => {
  it('stores each session once and lists the newest first', async () => {
    for (const number of [2, 3, 1, 2]) await store.history.saveSession(createSavedSession(number));

    expect((await store.history.listRecords()).map((record) => record.sessionId)).toEqual([
      'session-3',
      'session-2',
      'session-1',
    ]);
    expect(await store.history.getSession('session-2')).toEqual(createSavedSession(2));
  });

  it('deletes the turns and scorecard with their session', async () => {
    await store.history.saveSession(createSavedSession(1));
    await store.history.deleteSession('session-1');

    expect(await store.history.getSession('session-1')).toBeNull();
    expect(await countRowsByTable()).toMatchObject({
      sessions: 0,
      turns: 0,
      scorecards: 0,
      pending_deletions: 1,
    });
  });

  it('does not restore a session whose deletion is pending', async () => {
    await store.history.deleteSession('session-1');
    await store.history.applyChanges({
      savedSessions: [createSavedSession(1)],
      deletedSessionIds: [],
      cursor: 1,
    });
    expect(await store.history.listRecords()).toEqual([]);
  });

  it('stores neither sessions nor cursor of a page that fails', async () => {
    const savedSessions = [createSavedSession(1), createSavedSession(2, { id: null })];
    await expect(
      store.history.applyChanges({ savedSessions, deletedSessionIds: [], cursor: 2 }),
    ).rejects.toMatchObject({
      message: expect.stringContaining('NOT NULL'),
    });

    expect(await store.history.listRecords()).toEqual([]);
    expect(await store.history.getSyncCursor()).toBe(0);
  });
});

it('clears every table', async () => {
  await store.values.setValue(USAGE_KEY, { sessionsStarted: 1 });
  await store.conversations.updateConversation('session-3', { draft: 'Next' });
  await store.history.saveSession(createSavedSession(1));
  await store.history.deleteSession('session-2');
  expect(Object.values(await countRowsByTable())).not.toContain(0);

  await store.clearAll();
  expect(new Set(Object.values(await countRowsByTable()))).toEqual(new Set([0]));
});
