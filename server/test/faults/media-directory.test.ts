import { randomUUID } from 'node:crypto';
import { mkdir, readdir, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { eq } from 'drizzle-orm';
import { beforeEach, describe, expect, it } from 'vitest';
import { readDemoAsset } from '../../dev/demo/learning.js';
import { createPlainImage } from '../../dev/factories/media.js';
import { mediaFiles } from '../../src/modules/media/tables.js';
import { buildFileForm } from '../support/api-client.js';
import { createTestCompany } from '../support/test-company.js';
import { startTestServer } from '../support/test-server.js';

const server = await startTestServer();
const { db, company, admin } = await createTestCompany(server);
const { MEDIA_DIRECTORY } = server.dependencies.config;
const contents = {
  photo: await createPlainImage().jpeg().toBuffer(),
  video: readDemoAsset('greeting.mp4'),
};

async function listFilePaths(): Promise<string[]> {
  const entries = await readdir(MEDIA_DIRECTORY, { recursive: true, withFileTypes: true });
  return entries
    .filter((entry) => entry.isFile())
    .map(({ parentPath, name }) => join(parentPath, name));
}

describe.each([
  { kind: 'photo', name: 'staging', directory: 'staging' },
  { kind: 'photo', name: 'company', directory: company.id },
  { kind: 'photo', name: 'thumbnail', directory: join(company.id, 'thumbnails') },
  { kind: 'video', name: 'company', directory: company.id },
] as const)('a $kind upload while the $name directory is unwritable', ({ kind, directory }) => {
  const unwritablePath = join(MEDIA_DIRECTORY, directory);

  function uploadFile(id = randomUUID()) {
    return admin.api.post(`/media?id=${id}`, buildFileForm(contents[kind], 'upload'));
  }

  // Permission bits do not apply to root, so a regular file occupies the directory's path.
  beforeEach(async () => {
    await db.delete(mediaFiles).where(eq(mediaFiles.companyId, company.id));
    await rm(MEDIA_DIRECTORY, { recursive: true });
    await mkdir(dirname(unwritablePath), { recursive: true });
    await writeFile(unwritablePath, '');
  });

  it('gives 503', async () => {
    expect(await uploadFile()).toMatchObject({ status: 503, body: { code: 'media_unavailable' } });
  });

  it('logs the path that failed', async () => {
    await uploadFile();

    expect(server.logLines.findLast((line) => line.includes('Request failed'))).toContain(
      unwritablePath,
    );
  });

  it('leaves no file and no row', async () => {
    await uploadFile();

    expect(await listFilePaths()).toEqual([unwritablePath]);
    expect(await db.$count(mediaFiles)).toBe(0);
  });

  it('succeeds when it is repeated after the directory is writable again', async () => {
    const id = randomUUID();
    await uploadFile(id);
    await rm(unwritablePath);

    const { body } = await uploadFile(id);

    expect((await admin.api.get(`/media/${body.storagePath}`)).status).toBe(200);
  });
});
