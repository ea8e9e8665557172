import { describe, expect, it } from 'vitest';
import { readDemoAsset } from '../../dev/demo/learning.js';
import { demoVideos } from '../../dev/demo/learning-content.js';
import { insertVideo, insertVideoFile } from '../../dev/factories/learning.js';
import { insertPhoto } from '../../dev/factories/media.js';
import { insertStore } from '../../dev/factories/organization.js';
import { createContext } from '../../src/context.js';
import { MINUTE_MS } from '../../src/dates.js';
import { buildFileForm } from '../support/api-client.js';
import { countQueries } from '../support/count-queries.js';
import { createTestCompany, type TestUser } from '../support/test-company.js';
import { startTestServer } from '../support/test-server.js';

const server = await startTestServer();
const context = createContext(server.dependencies);

async function publishVideo(admin: TestUser, values = {}) {
  const storagePath = await insertVideoFile(context, admin);
  return admin.api.post('/videos', { title: 'Title', category: 'Kitchen', storagePath, ...values });
}

/** A company with one 100-second video. */
async function createLibrary() {
  const testCompany = await createTestCompany(server);
  const video = await insertVideo(server.db, testCompany.company);
  const path = `/videos/${video.id}`;
  return {
    ...testCompany,
    path,
    saveProgress: (user: TestUser, body: object) => user.api.put(`${path}/progress`, body),
    getProgress: async (user: TestUser) => (await user.api.get(path)).body.progress,
  };
}

describe('the library', () => {
  it('gives a published video the duration of its file', async () => {
    const { admin } = await createTestCompany(server);

    expect(await publishVideo(admin)).toMatchObject({ status: 201, body: { durationSec: 60 } });
  });

  it("opens a published video's file and cover to staff", async () => {
    const { admin, staff } = await createTestCompany(server);

    const { body } = await publishVideo(admin, { coverPath: await insertPhoto(context, admin) });

    expect((await staff.api.get(`/media/${body.storagePath}`)).status).toBe(200);
    expect((await staff.api.get(`/media/${body.coverPath}`)).status).toBe(200);
  });

  it('closes the file of a deleted video', async () => {
    const { admin, staff } = await createTestCompany(server);
    const { body } = await publishVideo(admin);
    await staff.api.put(`/videos/${body.id}/progress`, { positionSec: 5 });

    await admin.api.delete(`/videos/${body.id}`);

    expect((await staff.api.get(`/media/${body.storagePath}`)).status).toBe(404);
  });

  it('keeps the video file when its cover is removed', async () => {
    const { admin, staff } = await createTestCompany(server);
    const { body } = await publishVideo(admin, { coverPath: await insertPhoto(context, admin) });

    await admin.api.patch(`/videos/${body.id}`, { coverPath: null });

    expect((await staff.api.get(`/media/${body.storagePath}`)).status).toBe(200);
    expect((await staff.api.get(`/media/${body.coverPath}`)).status).toBe(404);
  });

  it('joins an existing category that differs only in case', async () => {
    const { admin } = await createLibrary();

    expect((await publishVideo(admin, { category: 'kitchen' })).body.category).toBe('Kitchen');
  });

  it('lists videos by category, then in the order of upload', async () => {
    const { admin } = await createTestCompany(server);
    for (const [title, category] of [
      ['C', 'Service'],
      ['B', 'bar'],
      ['A', 'Service'],
    ]) {
      await publishVideo(admin, { title, category });
      server.clock.advance(MINUTE_MS);
    }

    const { body } = await admin.api.get('/videos');

    expect(body.items).toMatchObject([{ title: 'B' }, { title: 'C' }, { title: 'A' }]);
  });

  it('sends as many queries for five videos as for one', async () => {
    const { db, company, staff } = await createLibrary();
    await staff.api.get('/videos');
    const queryCount = await countQueries(() => staff.api.get('/videos'));
    for (let index = 0; index < 4; index++) await insertVideo(db, company);

    expect(await countQueries(() => staff.api.get('/videos'))).toBe(queryCount);
  });

  it.each(demoVideos)('accepts the demo video $asset at its stated duration', async (video) => {
    const { admin } = await createTestCompany(server);
    const form = buildFileForm(readDemoAsset(`${video.asset}.mp4`), 'video.mp4');

    expect((await admin.api.post('/media', form)).body.durationSec).toBe(video.durationSec);
  });
});

describe('progress', () => {
  it("is each person's own", async () => {
    const { staff, manager, saveProgress, getProgress } = await createLibrary();

    await saveProgress(staff, { positionSec: 40 });

    expect(await getProgress(staff)).toMatchObject({ positionSec: 40 });
    expect(await getProgress(manager)).toEqual({
      positionSec: 0,
      completed: false,
      watchedAt: null,
    });
  });

  it.each([
    [89, false],
    [90, true],
  ])('at %i of 100 seconds is completed=%s', async (positionSec, completed) => {
    const { staff, saveProgress } = await createLibrary();

    expect((await saveProgress(staff, { positionSec })).body).toMatchObject({ completed });
  });

  it('stays completed when the video is watched again', async () => {
    const { staff, saveProgress } = await createLibrary();
    await saveProgress(staff, { positionSec: 95 });

    const { body } = await saveProgress(staff, { positionSec: 10 });

    expect(body).toMatchObject({ positionSec: 10, completed: true });
  });

  it('completes from the furthest position after a rewind', async () => {
    const { staff, saveProgress } = await createLibrary();

    const { body } = await saveProgress(staff, { positionSec: 10, furthestPositionSec: 95 });

    expect(body).toMatchObject({ positionSec: 10, completed: true });
  });

  it('keeps the newer position when an older one arrives late', async () => {
    const { staff, saveProgress } = await createLibrary();
    await saveProgress(staff, { positionSec: 50 });

    const { body } = await saveProgress(staff, {
      positionSec: 20,
      watchedAt: '2027-03-09T00:00:00Z',
    });

    expect(body.positionSec).toBe(50);
  });

  it('does not let a clock that runs ahead outrank later viewings', async () => {
    const { staff, saveProgress } = await createLibrary();
    await saveProgress(staff, { positionSec: 50, watchedAt: '2030-01-01T00:00:00Z' });
    server.clock.advance(MINUTE_MS);

    expect((await saveProgress(staff, { positionSec: 20 })).body.positionSec).toBe(20);
  });

  it('is capped at the duration', async () => {
    const { staff, saveProgress } = await createLibrary();

    expect((await saveProgress(staff, { positionSec: 500 })).body.positionSec).toBe(100);
  });
});

describe('viewers', () => {
  it("shows a manager only their own store's people", async () => {
    const { db, company, manager, addUser, path } = await createLibrary();
    const otherStore = await insertStore(db, company);
    await addUser({ storeId: otherStore.id });

    expect((await manager.api.get(`${path}/viewers`)).body.userCount).toBe(2);
    expect((await manager.api.get(`${path}/viewers?storeId=${otherStore.id}`)).body.items).toEqual(
      [],
    );
  });

  it('counts active people and filters by completion', async () => {
    const { admin, staff, addUser, path, saveProgress } = await createLibrary();
    await addUser({ status: 'disabled' });
    await saveProgress(staff, { positionSec: 100 });

    const { body } = await admin.api.get(`${path}/viewers?completed=true`);

    expect(body).toMatchObject({ userCount: 3, completedCount: 1, items: [{ userId: staff.id }] });
  });

  it('pages through everyone once', async () => {
    const { admin, path } = await createLibrary();

    const first = (await admin.api.get(`${path}/viewers?limit=2`)).body;
    const second = (await admin.api.get(`${path}/viewers?limit=2&cursor=${first.nextCursor}`)).body;

    expect([...first.items, ...second.items]).toEqual(
      (await admin.api.get(`${path}/viewers`)).body.items,
    );
  });
});
