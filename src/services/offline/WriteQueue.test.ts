import AsyncStorage from '@react-native-async-storage/async-storage';
import { FAKE_API_URL, FakeHttpServer } from '../../../dev/FakeHttpServer';
import { ApiClient } from '@/services/api/ApiClient';
import { DraftStore } from './DraftStore';
import { WriteQueue } from './WriteQueue';
import type { NewWrite } from './writeTypes';

const course = { id: 'course-1', name: 'Bar', order: 1, isArchived: false };
const accepted = { body: course };
const conflict = { status: 409, error: { code: 'conflict' } };
const unavailable = { status: 503, error: { code: 'unavailable' } };

const openQueues: WriteQueue[] = [];

async function openQueue(server: FakeHttpServer, { isOnline = true, userId = 'user-1' } = {}) {
  const api = new ApiClient({ baseUrl: FAKE_API_URL, fetch: server.fetch });
  const network = { isOnline };
  const drafts = await DraftStore.open(userId);
  const queue = await WriteQueue.open({
    userId,
    drafts,
    isOnline: () => network.isOnline,
    sendWrite: ({ id, input }) =>
      api.request('POST /courses', { body: input.body as typeof course }, { idempotencyKey: id }),
    refreshQueries: async () => undefined,
  });
  openQueues.push(queue);
  return { queue, drafts, network };
}

function buildWrite(name: string, overrides: Partial<NewWrite> = {}): NewWrite {
  return {
    endpoint: 'POST /courses',
    input: { body: { name } },
    recordKey: 'courses',
    label: name,
    ...overrides,
  };
}

const listSentNames = (server: FakeHttpServer) =>
  server.getRequests().map(({ body }) => (body as typeof course).name);

afterEach(() => {
  for (const queue of openQueues.splice(0)) queue.stop();
  jest.useRealTimers();
});

it("resolves with the server's response when online", async () => {
  const { queue } = await openQueue(new FakeHttpServer().on('POST /courses', accepted));

  expect(await queue.enqueue(buildWrite('Bar'))).toEqual({ status: 'sent', data: course });
});

it('sends a write once after three restarts offline', async () => {
  const server = new FakeHttpServer().on('POST /courses', accepted);
  await (await openQueue(server, { isOnline: false })).queue.enqueue(buildWrite('Bar'));
  for (let restartCount = 0; restartCount < 3; restartCount += 1) {
    await (await openQueue(server, { isOnline: false })).queue.drain();
  }

  await (await openQueue(server)).queue.drain();
  await (await openQueue(server)).queue.drain();

  expect(listSentNames(server)).toEqual(['Bar']);
});

it.each(['timeout' as const, unavailable])(
  'repeats the Idempotency-Key after %j',
  async (failure) => {
    const server = new FakeHttpServer().on('POST /courses', failure, accepted);
    const { queue } = await openQueue(server);
    await queue.enqueue(buildWrite('Bar'));

    await queue.drain();

    const [firstKey, secondKey] = server
      .getRequests()
      .map(({ headers }) => headers['Idempotency-Key']);
    expect(firstKey).toBeDefined();
    expect(secondKey).toBe(firstKey);
  },
);

it('doubles the delay between retries', async () => {
  jest.useFakeTimers();
  const server = new FakeHttpServer().on('POST /courses', unavailable);
  const { queue } = await openQueue(server);
  await queue.enqueue(buildWrite('Bar'));

  await jest.advanceTimersByTimeAsync(1000 + 2000 + 4000);

  expect(server.getRequests()).toHaveLength(4);
});

it('holds later writes to a record behind a failing one, but not writes to other records', async () => {
  const server = new FakeHttpServer().on('POST /courses', unavailable, accepted);
  const { queue, network } = await openQueue(server, { isOnline: false });
  await queue.enqueue(buildWrite('First'));
  await queue.enqueue(buildWrite('Second'));
  await queue.enqueue(buildWrite('Other', { recordKey: 'other' }));

  network.isOnline = true;
  await queue.drain();
  await queue.drain();

  expect(listSentNames(server)).toEqual(['First', 'Other', 'First', 'Second']);
});

it("keeps a write that fails on the device, and sends other records' writes", async () => {
  const queue = await WriteQueue.open({
    userId: 'user-1',
    drafts: await DraftStore.open('user-1'),
    isOnline: () => true,
    sendWrite: ({ label }) =>
      label === 'Photo' ? Promise.reject(new Error('Unreadable file')) : Promise.resolve(),
    refreshQueries: async () => undefined,
  });
  openQueues.push(queue);

  await queue.enqueue(buildWrite('Photo'));
  await queue.enqueue(buildWrite('Other', { recordKey: 'other' }));
  await queue.drain();

  expect(queue.state.getState().pending).toMatchObject([{ label: 'Photo' }]);
});

it('sends only the latest of the waiting autosaves', async () => {
  const server = new FakeHttpServer().on('POST /courses', accepted);
  const { queue, network } = await openQueue(server, { isOnline: false });
  await queue.enqueue(buildWrite('Ba', { isAutosave: true }));
  await queue.enqueue(buildWrite('Bar', { isAutosave: true }));

  network.isOnline = true;
  await queue.drain();

  expect(listSentNames(server)).toEqual(['Bar']);
});

describe('a queued write that the server refuses', () => {
  async function refuseQueuedWrite(server: FakeHttpServer, newerDraft?: string) {
    const opened = await openQueue(server, { isOnline: false });
    await opened.queue.enqueue(buildWrite('Bar', { draft: { key: 'course', value: 'Bar' } }));
    if (newerDraft) await opened.drafts.save('course', newerDraft);
    opened.network.isOnline = true;
    await opened.queue.drain();
    return opened;
  }

  it('moves to the refused list', async () => {
    const { queue } = await refuseQueuedWrite(new FakeHttpServer().on('POST /courses', conflict));

    expect(queue.state.getState()).toMatchObject({
      pending: [],
      refused: [{ label: 'Bar', error: { code: 'conflict' } }],
    });
  });

  it('returns its input to the draft store', async () => {
    await refuseQueuedWrite(new FakeHttpServer().on('POST /courses', conflict));

    expect((await DraftStore.open('user-1')).get('course')).toBe('Bar');
  });

  it('does not overwrite a newer draft', async () => {
    const { drafts } = await refuseQueuedWrite(
      new FakeHttpServer().on('POST /courses', conflict),
      'Pastry',
    );

    expect(drafts.get('course')).toBe('Pastry');
  });

  it('can be retried', async () => {
    const { queue } = await refuseQueuedWrite(
      new FakeHttpServer().on('POST /courses', conflict, accepted),
    );

    await queue.retryRefused(queue.state.getState().refused[0]!.id);

    expect(queue.state.getState()).toEqual({ pending: [], refused: [] });
  });

  it('leaves no draft once its retry is accepted', async () => {
    const { queue, drafts } = await refuseQueuedWrite(
      new FakeHttpServer().on('POST /courses', conflict, accepted),
    );

    await queue.retryRefused(queue.state.getState().refused[0]!.id);

    expect(drafts.get('course')).toBeUndefined();
  });

  it('keeps a newer draft when it is retried', async () => {
    const { queue, drafts } = await refuseQueuedWrite(
      new FakeHttpServer().on('POST /courses', conflict, accepted),
      'Pastry',
    );

    await queue.retryRefused(queue.state.getState().refused[0]!.id);

    expect(drafts.get('course')).toBe('Pastry');
  });

  it('is not offered for a retry while it is still pending', async () => {
    const { queue, network } = await openQueue(new FakeHttpServer().on('POST /courses', conflict), {
      isOnline: false,
    });
    await queue.enqueue(buildWrite('Bar'));
    const entryCounts = new Set<number>();
    queue.state.subscribe(({ pending, refused }) =>
      entryCounts.add(pending.length + refused.length),
    );
    network.isOnline = true;

    await queue.drain();

    expect([...entryCounts]).toEqual([1]);
  });

  it('returns the latest input when a later write of the same draft is refused too', async () => {
    const server = new FakeHttpServer().on('POST /courses', conflict);
    const { queue, drafts, network } = await openQueue(server, { isOnline: false });
    for (const name of ['Bar', 'Pastry'])
      await queue.enqueue(buildWrite(name, { draft: { key: 'course', value: name } }));
    network.isOnline = true;

    await queue.drain();

    expect(drafts.get('course')).toBe('Pastry');
  });
});

it('pauses at a 401 and keeps the later writes', async () => {
  const server = new FakeHttpServer().on('POST /courses', {
    status: 401,
    error: { code: 'session_ended' },
  });
  const { queue, network } = await openQueue(server, { isOnline: false });
  await queue.enqueue(buildWrite('First'));
  await queue.enqueue(buildWrite('Second'));

  network.isOnline = true;
  await queue.drain();

  expect(queue.state.getState()).toMatchObject({
    refused: [{ label: 'First' }],
    pending: [{ label: 'Second' }],
  });
});

it('opens the stored format of version 1', async () => {
  const server = new FakeHttpServer().on('POST /courses', accepted);
  await AsyncStorage.multiSet([
    [
      'noren/v1/users/user-1/queue',
      '{"pending":[{"id":"key-1","endpoint":"POST /courses","input":{"body":{"name":"Bar"}},"recordKey":"courses","label":"Save Bar","createdAt":"2027-01-10T10:00:00.000Z"}],"refused":[]}',
    ],
    ['noren/v1/users/user-1/drafts/unit:1', '{"name":"Crew"}'],
  ]);

  const { queue, drafts } = await openQueue(server);
  await queue.drain();

  expect(server.getRequests()).toMatchObject([
    { body: { name: 'Bar' }, headers: { 'Idempotency-Key': 'key-1' } },
  ]);
  expect(drafts.get('unit:1')).toEqual({ name: 'Crew' });
});
