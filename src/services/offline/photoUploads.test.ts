import { ApiClient } from '@/services/api/ApiClient';
import { DAY_MS } from '@/utils/dates';
import { FAKE_API_URL, FakeHttpServer } from '../../../dev/FakeHttpServer';
import { createFakePhotos } from '../../../test/fakeMedia';
import { createWriteSender } from './createWriteSender';
import { deleteUnreferencedPhotos } from './deleteUnreferencedPhotos';
import { DraftStore } from './DraftStore';
import type { QueuedWrite } from './writeTypes';

const photoPaths = ['first.jpg', 'second.jpg'];
const write: QueuedWrite = {
  id: 'write-1',
  endpoint: 'POST /knowledge-posts',
  input: { body: { title: 'Title', body: 'Body', photoPaths } },
  recordKey: 'post:1',
  label: 'Post',
  photoPaths,
  createdAt: '2027-03-10T15:00:00.000Z',
};
const uploaded = { body: { storagePath: 'first.jpg', durationSec: null } };
const accepted = { status: 204 } as const;
const photoMissing = { status: 422, error: { code: 'media_missing' } };

async function createSender() {
  const server = new FakeHttpServer()
    .on('POST /media', uploaded)
    .on('POST /knowledge-posts', accepted);
  const { files } = createFakePhotos();
  for (const path of photoPaths) await files.save(path, 'file:///source.jpg');
  const api = new ApiClient({ baseUrl: FAKE_API_URL, fetch: server.fetch });
  return {
    server,
    files,
    sendWrite: createWriteSender(api, files),
    /** Each upload's photo id, and 'record' for the write itself. */
    listSent: () => server.getRequests().map(({ query }) => query.id ?? 'record'),
  };
}

describe('a write with photos', () => {
  it('uploads the photos before the record', async () => {
    const { sendWrite, listSent } = await createSender();

    await sendWrite(write);

    expect(listSent()).toEqual(['first', 'second', 'record']);
  });

  it('continues at the photo whose upload failed', async () => {
    const { server, sendWrite, listSent } = await createSender();
    server.on('POST /media', uploaded, 'timeout', uploaded);
    await expect(sendWrite(write)).rejects.toThrow();

    await sendWrite(write);

    expect(listSent()).toEqual(['first', 'second', 'second', 'record']);
  });

  it('keeps the photos while the record is not acknowledged', async () => {
    const { server, files, sendWrite } = await createSender();
    server.on('POST /knowledge-posts', 'timeout');

    await expect(sendWrite(write)).rejects.toThrow();

    expect(files.list()).toHaveLength(2);
  });

  it('deletes the photos once the record is acknowledged', async () => {
    const { files, sendWrite } = await createSender();

    await sendWrite(write);

    expect(files.list()).toEqual([]);
  });

  it('uploads the photos again when the server no longer has them', async () => {
    const { server, sendWrite, listSent } = await createSender();
    server.on('POST /knowledge-posts', photoMissing, accepted);

    await sendWrite(write);

    expect(listSent()).toEqual(['first', 'second', 'record', 'first', 'second', 'record']);
  });

  it('is refused when a photo is still missing after the second upload', async () => {
    const { server, sendWrite } = await createSender();
    server.on('POST /knowledge-posts', photoMissing);

    await expect(sendWrite(write)).rejects.toMatchObject({ code: 'media_missing' });
  });

  it('replays the same body and key after its photos were deleted', async () => {
    const { server, sendWrite } = await createSender();
    await sendWrite(write);

    await sendWrite(write);

    const [first, replay] = server.getRequests('POST /knowledge-posts');
    expect(replay).toEqual(first);
  });
});

describe('deleteUnreferencedPhotos', () => {
  afterEach(() => jest.restoreAllMocks());

  it('deletes only the old photos that no stored draft names', async () => {
    const { files } = await createSender();
    const drafts = await DraftStore.open('another-user');
    await drafts.save('post:new', { photoPaths: ['second.jpg'] });
    jest.spyOn(Date, 'now').mockReturnValue(Date.now() + DAY_MS);

    await deleteUnreferencedPhotos(files);

    expect(files.list()).toMatchObject([{ path: 'second.jpg' }]);
  });

  it('keeps a photo that was just taken', async () => {
    const { files } = await createSender();

    await deleteUnreferencedPhotos(files);

    expect(files.list()).toHaveLength(2);
  });
});
