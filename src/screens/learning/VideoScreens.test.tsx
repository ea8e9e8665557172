import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import type { Schemas } from '@/services/api/types';
import type { VideoServices, VideoUploadOptions } from '@/services/platform/MediaServices';
import { FAKE_API_URL, FakeHttpServer } from '../../../dev/FakeHttpServer';
import { setOnline } from '../../../test/device';
import { buildProgress, buildVideo, buildViewer } from '../../../test/factories/learning';
import { buildOrganization } from '../../../test/factories/session';
import { createFakeVideos } from '../../../test/fakeMedia';
import { FakeVideoPlayer } from '../../../test/fakeVideoPlayer';
import { pressButton, pressDialogButton } from '../../../test/pressButton';
import { renderApp } from '../../../test/renderApp';

const admin = { role: 'admin' } as const;
const videoPath = 'learn/video_video-1';

function createServer(...items: Schemas['Video'][]) {
  return new FakeHttpServer()
    .on('GET /organization', { body: buildOrganization() })
    .on('GET /videos', { body: { items, nextCursor: null } });
}

describe('the list', () => {
  it('says so when there are no videos', async () => {
    await renderApp(createServer(), { path: 'tabs/learn' });

    expect(await screen.findByText('No videos yet')).toBeOnTheScreen();
  });

  it('offers a manager no upload', async () => {
    await renderApp(createServer(), { user: { role: 'manager' }, path: 'tabs/learn' });

    await screen.findByText('No videos yet');
    expect(screen.queryByRole('button', { name: 'Upload a video' })).not.toBeOnTheScreen();
  });

  it('offers to continue only a started, uncompleted video', async () => {
    const server = createServer(
      buildVideo({ id: 'a', title: 'Started', progress: buildProgress(40) }),
      buildVideo({ id: 'b', title: 'Rewatched', progress: buildProgress(40, true) }),
      buildVideo({ id: 'c', title: 'New' }),
    );
    await renderApp(server, { path: 'tabs/learn' });

    expect(await screen.findByLabelText(/^Continue watching/)).toHaveAccessibleName(/Started/);
  });

  it('filters by category', async () => {
    const greeting = buildVideo({ id: 'b', title: 'Greeting', category: 'Service' });
    await renderApp(createServer(buildVideo(), greeting), { path: 'tabs/learn' });

    fireEvent.press(await screen.findByRole('checkbox', { name: 'Service' }));

    expect(screen.getByText('Greeting')).toBeOnTheScreen();
    expect(screen.queryByText('Knife basics')).not.toBeOnTheScreen();
  });
});

describe('the player', () => {
  it('resumes the authorized stream at the saved position', async () => {
    await renderApp(createServer(buildVideo({ progress: buildProgress(40) })), { path: videoPath });

    await pressButton('Resume from 0:40');

    expect(FakeVideoPlayer.latest).toMatchObject({
      currentTime: 40,
      playing: true,
      source: {
        uri: `${FAKE_API_URL}/media/knife.mp4`,
        headers: { Authorization: 'Bearer session-token' },
      },
    });
  });

  it('shows the completion that the server reports', async () => {
    const server = createServer(buildVideo()).on('PUT /videos/{id}/progress', {
      body: buildProgress(90, true),
    });
    await renderApp(server, { path: videoPath });
    await pressButton('Play');

    await act(async () => FakeVideoPlayer.latest.advanceTo(90));

    expect(await screen.findByText('Completed')).toBeOnTheScreen();
  });

  it('sends only the latest position after being offline', async () => {
    const server = createServer(buildVideo()).on('PUT /videos/{id}/progress', {
      body: buildProgress(20),
    });
    await renderApp(server, { path: videoPath });
    await pressButton('Play');
    await setOnline(false);
    await act(async () => FakeVideoPlayer.latest.advanceTo(10));
    await act(async () => FakeVideoPlayer.latest.advanceTo(20));

    await setOnline(true);

    await waitFor(() =>
      expect(server.getRequests('PUT /videos/{id}/progress')).toMatchObject([
        { body: { positionSec: 20 } },
      ]),
    );
  });

  it('explains a playback failure', async () => {
    await renderApp(createServer(buildVideo()), { path: videoPath });
    await pressButton('Play');

    act(() => FakeVideoPlayer.latest.emit('statusChange', { status: 'error' }));

    expect(screen.getByText(/couldn’t be played/)).toBeOnTheScreen();
  });

  it('says so when the video was deleted', async () => {
    await renderApp(createServer(), { path: videoPath });

    expect(await screen.findByText('No longer available')).toBeOnTheScreen();
  });
});

describe('uploading', () => {
  async function chooseVideo(overrides: Partial<VideoServices> = {}, server = createServer()) {
    const services = { videos: createFakeVideos(overrides) };
    const app = await renderApp(server, { user: admin, path: 'videos/new', services });
    await pressButton(/^Choose a video/);
    return app;
  }

  async function startUnfinishedUpload(): Promise<VideoUploadOptions> {
    const upload = jest.fn().mockReturnValue(new Promise(() => {}));
    await chooseVideo({ upload });
    return upload.mock.calls[0][2];
  }

  it('publishes the uploaded file with a captured cover', async () => {
    const server = createServer()
      .on('POST /media', { body: { storagePath: 'cover.jpg', durationSec: null } })
      .on('POST /videos', { body: buildVideo() });
    await chooseVideo({}, server);
    fireEvent.changeText(screen.getByLabelText('Title'), 'Knife basics');
    fireEvent.changeText(screen.getByLabelText('Category'), 'Kitchen');

    await pressButton('Publish');

    await screen.findByText('Video published');
    const coverPath = `${server.getRequests('POST /media')[0]?.query.id}.jpg`;
    expect(server.getRequests('POST /videos')).toMatchObject([
      { body: { title: 'Knife basics', storagePath: 'clip.mp4', coverPath } },
    ]);
  });

  it('shows the progress', async () => {
    const { onProgress } = await startUnfinishedUpload();

    act(() => onProgress(0.4));

    expect(screen.getByLabelText('Upload progress')).toHaveAccessibilityValue({ now: 40 });
  });

  it('aborts the request on cancel', async () => {
    const { signal } = await startUnfinishedUpload();

    await pressButton('Cancel upload');

    expect(signal.aborted).toBe(true);
  });

  it('asks before leaving', async () => {
    await startUnfinishedUpload();

    await pressButton('Back');

    expect(screen.getByText('Stop the upload?')).toBeOnTheScreen();
  });

  it('says that the video is being prepared while the system converts it', async () => {
    await chooseVideo({ pickFromLibrary: () => new Promise(() => {}) });

    expect(screen.getByText('Preparing the video…')).toBeOnTheScreen();
  });

  it('refuses a file over 2 GB without sending it', async () => {
    const upload = jest.fn();
    const video = { uri: 'file:///big.mp4', name: 'big.mp4', byteCount: 2 * 1024 ** 3 + 1 };

    await chooseVideo({ upload, pickFromLibrary: async () => video });

    expect(screen.getByText(/larger than 2 GB/)).toBeOnTheScreen();
    expect(upload).not.toHaveBeenCalled();
  });

  it("shows the server's refusal", async () => {
    await chooseVideo({
      upload: async () => ({ status: 415, body: '{"code":"media_unreadable"}' }),
    });

    expect(screen.getByText(/file is damaged/)).toBeOnTheScreen();
  });

  it('retries after a lost connection', async () => {
    const upload = jest
      .fn(createFakeVideos().upload)
      .mockRejectedValueOnce(new Error('No response'));
    await chooseVideo({ upload });

    await pressButton('Try again');

    expect(screen.getByText('Uploaded')).toBeOnTheScreen();
  });

  it('removes the captured cover with its video', async () => {
    await chooseVideo();
    await screen.findByRole('button', { name: 'View photo 1' });

    await pressButton('Remove video');

    expect(screen.queryByRole('button', { name: 'View photo 1' })).not.toBeOnTheScreen();
  });

  it('keeps a finished upload across a restart', async () => {
    const { restart } = await chooseVideo();

    await restart();

    expect(await screen.findByText('clip.mp4')).toBeOnTheScreen();
  });
});

describe('managing', () => {
  const video = buildVideo({ allowedActions: ['edit', 'delete'] });

  it('saves an edit', async () => {
    const server = createServer(video).on('PATCH /videos/{id}', { body: video });
    await renderApp(server, { user: admin, path: videoPath });
    await pressButton('Edit video');
    fireEvent.changeText(screen.getByLabelText('Title'), 'Knife skills');

    await pressButton('Save');

    await screen.findByText('Saved');
    expect(server.getRequests('PATCH /videos/{id}')).toMatchObject([
      { body: { title: 'Knife skills' } },
    ]);
  });

  it('reopens the form with an edit that was saved offline', async () => {
    await renderApp(createServer(video), { user: admin, path: videoPath });
    await pressButton('Edit video');
    await setOnline(false);
    fireEvent.changeText(screen.getByLabelText('Title'), 'Knife skills');
    await pressButton('Save');

    await pressButton('Edit video');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Knife skills');
  });

  it('deletes after a confirmation', async () => {
    const server = createServer(video).on('DELETE /videos/{id}', { status: 204 });
    await renderApp(server, { user: admin, path: videoPath });
    await pressButton('Delete video');

    await pressDialogButton('Delete');

    await screen.findByText('Video deleted');
    expect(server.getRequests('DELETE /videos/{id}')).toHaveLength(1);
  });
});

describe('who has watched', () => {
  async function openViewers() {
    const page = { items: [buildViewer()], nextCursor: null, userCount: 3, completedCount: 2 };
    const server = createServer(buildVideo({ allowedActions: ['viewCompletions'] }));
    server.on('GET /videos/{id}/viewers', { body: page });
    await renderApp(server, { user: { role: 'manager' }, path: videoPath });
    await pressButton(/^Who has watched/);
  }

  it('shows a manager how far each person has watched', async () => {
    await openViewers();

    expect(await screen.findByText('40% watched')).toBeOnTheScreen();
  });

  it('lists nobody as completed while offline without a cached result', async () => {
    await openViewers();
    await screen.findByText('Kei Tanaka');
    await setOnline(false);

    fireEvent.press(screen.getByRole('radio', { name: 'Completed' }));

    expect(await screen.findByText('You are offline')).toBeOnTheScreen();
  });
});
