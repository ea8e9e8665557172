import { describe, expect, it } from 'vitest';
import { insertPost, insertVideoFile } from '../../dev/factories/learning.js';
import { generatePhotoPath, insertPhoto } from '../../dev/factories/media.js';
import { insertStore } from '../../dev/factories/organization.js';
import { createContext } from '../../src/context.js';
import { createTestCompany, type TestUser } from '../support/test-company.js';
import { startTestServer, TEST_INSTANT } from '../support/test-server.js';

const server = await startTestServer();
const context = createContext(server.dependencies);
const { db } = server;

const publishPost = (author: TestUser, values = {}) =>
  author.api.post('/knowledge-posts', { title: 'Title', body: 'Body', ...values });

async function listTitles(user: TestUser, query: Record<string, string> = {}) {
  const { body } = await user.api.get(`/knowledge-posts?${new URLSearchParams(query)}`);
  return body.items.map((post: { title: string }) => post.title);
}

describe('the feed', () => {
  it('shows a post that is tagged with another store', async () => {
    const { company, admin, staff } = await createTestCompany(server);
    await publishPost(admin, { storeId: (await insertStore(db, company)).id });

    expect(await listTitles(staff)).toEqual(['Title']);
  });

  it('filters by store tag', async () => {
    const { store, manager } = await createTestCompany(server);
    await insertPost(db, manager, { title: 'Tagged', storeId: store.id });
    await insertPost(db, manager, { title: 'Untagged' });

    expect(await listTitles(manager, { storeId: store.id })).toEqual(['Tagged']);
  });

  it('pages from the newest post', async () => {
    const { manager } = await createTestCompany(server);
    await insertPost(db, manager, { title: 'Older' });
    await publishPost(manager, { title: 'Newer' });

    const { body } = await manager.api.get('/knowledge-posts?limit=1');

    expect(body.items).toMatchObject([{ title: 'Newer' }]);
    expect(await listTitles(manager, { cursor: body.nextCursor })).toEqual(['Older']);
  });
});

describe('search', async () => {
  const { manager } = await createTestCompany(server);
  await insertPost(db, manager, {
    title: 'Dashi',
    body: '昆布は沸騰する直前に取り出します。スープ用。',
  });
  await insertPost(db, manager, { title: 'Resting steak', body: 'Serve with 100% purée.' });

  it.each([
    ['沸騰', ['Dashi']],
    ['昆', ['Dashi']],
    ['ｽｰﾌﾟ', ['Dashi']],
    ['昆布　直前', ['Dashi']],
    ['STEAK', ['Resting steak']],
    ['puree rest', ['Resting steak']],
    ['steak 昆布', []],
    ['%', ['Resting steak']],
    ['_', []],
  ])('for %s finds %j', async (search, titles) => {
    expect(await listTitles(manager, { search })).toEqual(titles);
  });
});

describe('changes', () => {
  it('are refused from a manager who is not the author', async () => {
    const { manager, addUser } = await createTestCompany(server);
    const path = `/knowledge-posts/${(await insertPost(db, manager)).id}`;
    const { api } = await addUser({ role: 'manager' });

    expect((await api.get(path)).body.allowedActions).toEqual([]);
    expect((await api.patch(path, { title: 'Changed' })).status).toBe(403);
    expect((await api.delete(path)).status).toBe(403);
  });

  it('mark the post as edited and keep its author', async () => {
    const { admin, manager } = await createTestCompany(server);
    const post = await insertPost(db, manager);

    const { body } = await admin.api.patch(`/knowledge-posts/${post.id}`, { title: 'Changed' });

    expect(body).toMatchObject({ title: 'Changed', authorId: manager.id, editedAt: TEST_INSTANT });
  });

  it('may keep the tag of an archived store', async () => {
    const { company, manager } = await createTestCompany(server);
    const { id: storeId } = await insertStore(db, company, { archivedAt: new Date(TEST_INSTANT) });
    const post = await insertPost(db, manager, { storeId });

    expect((await manager.api.patch(`/knowledge-posts/${post.id}`, { storeId })).status).toBe(200);
  });
});

describe('photos', () => {
  async function publishPostWithPhoto() {
    const testCompany = await createTestCompany(server);
    const { manager, staff } = testCompany;
    const photoPath = await insertPhoto(context, manager);
    const { body } = await publishPost(manager, { photoPaths: [photoPath] });
    return {
      ...testCompany,
      photoPath,
      path: `/knowledge-posts/${body.id}`,
      getPhotoStatus: async () => (await staff.api.get(`/media/${photoPath}`)).status,
    };
  }

  it('open to the whole company with the post', async () => {
    const { getPhotoStatus } = await publishPostWithPhoto();

    expect(await getPhotoStatus()).toBe(200);
  });

  it('close when an edit removes them', async () => {
    const { manager, path, getPhotoStatus } = await publishPostWithPhoto();

    await manager.api.patch(path, { photoPaths: [] });

    expect(await getPhotoStatus()).toBe(404);
  });

  it('close when the post is deleted', async () => {
    const { manager, path, getPhotoStatus } = await publishPostWithPhoto();

    await manager.api.delete(path);

    expect(await getPhotoStatus()).toBe(404);
  });

  it("stay when an admin edits the author's post", async () => {
    const { admin, path, photoPath } = await publishPostWithPhoto();

    expect((await admin.api.patch(path, { photoPaths: [photoPath] })).status).toBe(200);
  });

  it('cannot be taken from another record', async () => {
    const { manager, photoPath } = await publishPostWithPhoto();

    expect((await publishPost(manager, { photoPaths: [photoPath] })).status).toBe(422);
  });

  it("cannot be another user's upload", async () => {
    const { manager, staff } = await createTestCompany(server);

    const response = await publishPost(manager, {
      photoPaths: [await insertPhoto(context, staff)],
    });

    expect(response).toMatchObject({ status: 422, body: { code: 'media_missing' } });
  });

  it('publish nothing while one is missing', async () => {
    const { manager } = await createTestCompany(server);

    await publishPost(manager, { photoPaths: [generatePhotoPath()] });

    expect(await listTitles(manager)).toEqual([]);
  });

  it("of a video stay held when a post reuses the video's id", async () => {
    const { admin, manager, staff } = await createTestCompany(server);
    const { body: video } = await admin.api.post('/videos', {
      title: 'Title',
      category: 'Kitchen',
      storagePath: await insertVideoFile(context, admin),
      coverPath: await insertPhoto(context, admin),
    });

    await publishPost(manager, { id: video.id });

    expect((await staff.api.get(`/media/${video.coverPath}`)).status).toBe(200);
  });
});
