import { randomUUID } from 'node:crypto';
import { readdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { describe, expect, it } from 'vitest';
import { insertMediaFiles, insertPhoto } from '../../dev/factories/media.js';
import { insertStore } from '../../dev/factories/organization.js';
import { createContext } from '../../src/context.js';
import { DAY_MS } from '../../src/dates.js';
import { deleteUnheldMedia } from '../../src/modules/media/jobs.js';
import { createTestCompany, type TestUser } from '../support/test-company.js';
import { startTestServer } from '../support/test-server.js';

const server = await startTestServer();
const { db, company, admin, manager, staff, addUser } = await createTestCompany(server);
const context = createContext(server.dependencies);

const getStatus = async (user: TestUser, path: string) =>
  (await user.api.get(`/media/${path}`)).status;

async function insertDigitsFile(extension = 'mp4') {
  const storagePath = `${randomUUID()}.${extension}`;
  const content = Buffer.from('0123456789');
  await insertMediaFiles(context, [{ uploader: admin, storagePath, content, durationSec: 1 }]);
  return `/media/${storagePath}`;
}

describe('ranges', () => {
  it.each([
    ['bytes=4-', 'bytes 4-9/10', '456789'],
    ['bytes=2-5', 'bytes 2-5/10', '2345'],
    ['bytes=0-0', 'bytes 0-0/10', '0'],
    ['bytes=-3', 'bytes 7-9/10', '789'],
    ['bytes=8-99', 'bytes 8-9/10', '89'],
  ])('gives 206 for %s', async (range, contentRange, content) => {
    const response = await admin.api.get(await insertDigitsFile(), { Range: range });

    expect(response.status).toBe(206);
    expect(response.headers.get('Content-Range')).toBe(contentRange);
    expect(response.body.toString()).toBe(content);
  });

  it('gives 416 for a range past the end', async () => {
    const response = await admin.api.get(await insertDigitsFile(), { Range: 'bytes=10-' });

    expect(response.status).toBe(416);
    expect(response.headers.get('Content-Range')).toBe('bytes */10');
  });

  it('gives the range when If-Range equals Last-Modified', async () => {
    const path = await insertDigitsFile();
    const validator = (await admin.api.get(path)).headers.get('Last-Modified') ?? '';

    const response = await admin.api.get(path, { Range: 'bytes=4-', 'If-Range': validator });

    expect(response.status).toBe(206);
  });

  it('gives the whole file when If-Range differs', async () => {
    const headers = { Range: 'bytes=4-', 'If-Range': '"other"' };

    const response = await admin.api.get(await insertDigitsFile(), headers);

    expect(response.body.toString()).toBe('0123456789');
  });

  it('gives the size and range support for HEAD', async () => {
    const { headers } = await admin.api.sendRequest('HEAD', await insertDigitsFile());

    expect(Object.fromEntries(headers)).toMatchObject({
      'content-length': '10',
      'accept-ranges': 'bytes',
    });
  });

  it.each([
    ['mp4', 'video/mp4'],
    ['mov', 'video/quicktime'],
  ])('serves .%s as %s', async (extension, contentType) => {
    const { headers } = await admin.api.get(await insertDigitsFile(extension));

    expect(headers.get('Content-Type')).toBe(contentType);
  });
});

describe('access', () => {
  it('shows an unheld file to its uploader only', async () => {
    const path = await insertPhoto(context, staff);

    expect(await getStatus(staff, path)).toBe(200);
    expect(await getStatus(admin, path)).toBe(404);
  });

  it("shows a post's file to another store's staff", async () => {
    const path = await insertPhoto(context, manager, { holderId: 'post:1' });
    const otherStore = await insertStore(db, company);

    const otherStaff = await addUser({ storeId: otherStore.id });

    expect(await getStatus(otherStaff, path)).toBe(200);
  });

  it.each(['..%2Foutside.jpg', '%2e%2e%2f%2e%2e%2foutside.jpg', '..%5Coutside.jpg', 'a%00.jpg'])(
    'gives 404 for the path %s',
    async (path) => {
      await writeFile(join(server.dependencies.config.MEDIA_DIRECTORY, 'outside.jpg'), 'content');

      expect(await getStatus(admin, path)).toBe(404);
    },
  );
});

describe('cleanup', () => {
  async function runCleanupAfter(durationMs: number) {
    server.clock.advance(durationMs);
    await server.runScheduledJob(deleteUnheldMedia);
  }

  it.each([
    [30 * DAY_MS, 200],
    [30 * DAY_MS + 1, 404],
  ])('leaves a file that was unheld for %i ms with status %i', async (durationMs, status) => {
    const path = await insertPhoto(context, staff);

    await runCleanupAfter(durationMs);

    expect(await getStatus(staff, path)).toBe(status);
  });

  it('keeps a held file', async () => {
    const path = await insertPhoto(context, staff, { holderId: 'post:1' });

    await runCleanupAfter(31 * DAY_MS);

    expect(await getStatus(staff, path)).toBe(200);
  });

  it('deletes the content and the thumbnail from the disk', async () => {
    const path = await insertPhoto(context, staff);

    await runCleanupAfter(31 * DAY_MS);

    const files = await readdir(server.dependencies.config.MEDIA_DIRECTORY, { recursive: true });
    expect(files.filter((file) => file.endsWith(path))).toEqual([]);
  });
});
