import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import { request as createRequest, type IncomingMessage } from 'node:http';
import { once } from 'node:events';
import { join } from 'node:path';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { readDemoAsset } from '../../dev/demo/learning.js';
import { createPlainImage } from '../../dev/factories/media.js';
import { buildFileForm } from '../support/api-client.js';
import { createTestCompany, type TestUser } from '../support/test-company.js';
import { startTestServer } from '../support/test-server.js';

const server = await startTestServer();
const { admin, manager, staff } = await createTestCompany(server);
const jpeg = await createPlainImage().jpeg().toBuffer();
const mp4 = readDemoAsset('greeting.mp4');

function uploadFile(user: TestUser, content: string | Uint8Array, query = '') {
  return user.api.post(`/media${query}`, buildFileForm(content, 'upload.jpg'));
}

async function readUploadedMetadata(content: Uint8Array, size = 'full') {
  const { body } = await uploadFile(staff, content);
  return sharp((await staff.api.get(`/media/${body.storagePath}?size=${size}`)).body).metadata();
}

/** Sends the start of a multipart body and leaves the request open. */
function startUpload(firstBytes: Buffer, headers: Record<string, number> = {}) {
  const request = createRequest(`${server.url}/media`, {
    method: 'POST',
    headers: {
      Authorization: `Bearer ${admin.api.token}`,
      'Content-Type': 'multipart/form-data; boundary=boundary',
      ...headers,
    },
  });
  request.on('error', () => undefined);
  request.write('--boundary\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n');
  request.write(firstBytes);
  return request;
}

async function readStatus(request: ReturnType<typeof startUpload>) {
  const [response] = (await once(request, 'response')) as [IncomingMessage];
  request.destroy();
  return response.statusCode;
}

const mediaDirectory = server.dependencies.config.MEDIA_DIRECTORY;
const listStagingFiles = () => readdir(join(mediaDirectory, 'staging'));

describe('a photo', () => {
  it('is stored as JPEG whatever its format', async () => {
    const metadata = await readUploadedMetadata(await createPlainImage().png().toBuffer());

    expect(metadata.format).toBe('jpeg');
  });

  it('loses its EXIF data', async () => {
    const image = createPlainImage().withExif({ IFD3: { GPSLatitudeRef: 'N' } });

    const metadata = await readUploadedMetadata(await image.jpeg().toBuffer());

    expect(metadata.exif).toBeUndefined();
  });

  it('is turned upright by its EXIF orientation', async () => {
    const image = createPlainImage(64, 48).withMetadata({ orientation: 6 });

    const metadata = await readUploadedMetadata(await image.jpeg().toBuffer());

    expect(metadata).toMatchObject({ width: 48, height: 64 });
  });

  it.each([
    ['full', 2048],
    ['thumbnail', 640],
  ])('is served at size %s with a width of %i', async (size, width) => {
    const content = await createPlainImage(3000, 100).jpeg().toBuffer();

    expect(await readUploadedMetadata(content, size)).toMatchObject({ width });
  });

  it('keeps its first content when its id is uploaded again', async () => {
    const id = randomUUID();
    await uploadFile(staff, jpeg, `?id=${id}`);
    const first = await staff.api.get(`/media/${id}.jpg`);

    const repeat = await uploadFile(staff, readDemoAsset('knife.jpg'), `?id=${id}`);

    expect(repeat).toMatchObject({ status: 201, body: { storagePath: `${id}.jpg` } });
    expect((await staff.api.get(`/media/${id}.jpg`)).body).toEqual(first.body);
  });

  it("cannot take the id of another user's photo", async () => {
    const id = randomUUID();
    await uploadFile(manager, jpeg, `?id=${id}`);

    expect((await uploadFile(staff, jpeg, `?id=${id}`)).status).toBe(409);
  });
});

describe('a video', () => {
  it('is identified by content and gets its duration from the file', async () => {
    const { body } = await uploadFile(admin, mp4);

    expect(body).toEqual({ storagePath: expect.stringMatching(/\.mp4$/), durationSec: 24 });
  });

  it('is refused from a manager', async () => {
    expect((await uploadFile(manager, mp4)).status).toBe(403);
  });
});

describe('a refused upload', () => {
  it.each([
    ['text', 'Not a photo. '.repeat(20), 'media_type_unsupported'],
    ['an empty file', '', 'media_type_unsupported'],
    [
      'SVG',
      `<svg xmlns="http://www.w3.org/2000/svg">${' '.repeat(99)}</svg>`,
      'media_type_unsupported',
    ],
    ['a truncated JPEG', jpeg.subarray(0, 100), 'media_unreadable'],
    ['a truncated MP4', mp4.subarray(0, 100), 'media_unreadable'],
  ])('gives 415 for %s', async (_, content, code) => {
    expect(await uploadFile(admin, content)).toMatchObject({ status: 415, body: { code } });
  });

  it.each([
    ['photo', jpeg, 21 * 1024 ** 2],
    ['video', mp4, 2 * 1024 ** 3 + 1024 ** 2],
  ])('gives 413 as soon as a %s declares too large a size', async (_, content, byteCount) => {
    expect(await readStatus(startUpload(content, { 'Content-Length': byteCount }))).toBe(413);
  });

  it('gives 413 when a photo of undeclared size passes 20 MB', async () => {
    const content = Buffer.concat([jpeg, Buffer.alloc(20 * 1024 ** 2)]);

    expect(await readStatus(startUpload(content))).toBe(413);
  });

  it('gives 422 for a body that is not multipart', async () => {
    expect((await staff.api.post('/media', { file: 'photo' })).status).toBe(422);
  });

  it('leaves no file', async () => {
    await uploadFile(admin, mp4.subarray(0, 100));

    expect(await listStagingFiles()).toEqual([]);
  });
});

it('leaves no file when the client aborts', async () => {
  const listAllFiles = () => readdir(mediaDirectory, { recursive: true });
  await uploadFile(staff, jpeg);
  const filesBefore = await listAllFiles();
  const request = startUpload(mp4);
  await expect.poll(listStagingFiles, { timeout: 10_000 }).toHaveLength(1);

  request.destroy();

  await expect.poll(listAllFiles, { timeout: 10_000 }).toEqual(filesBefore);
});
