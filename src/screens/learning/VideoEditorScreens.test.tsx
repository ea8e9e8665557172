import { act, fireEvent, screen } from '@testing-library/react-native';
import type { VideoServices, VideoUploadOptions } from '@/services/platform/MediaServices';
import { setOnline } from '../../../test/device';
import { buildVideo, createVideosServer } from '../../../test/factories/learning';
import { createFakeVideos } from '../../../test/fakeMedia';
import { pressButton, pressDialogButton } from '../../../test/pressButton';
import { renderApp } from '../../../test/renderApp';

const admin = { role: 'admin' } as const;
const videoPath = 'learn/video_video-1';

describe('uploading', () => {
  async function chooseVideo(
    overrides: Partial<VideoServices> = {},
    server = createVideosServer(),
  ) {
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
    const server = createVideosServer()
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

  it('signs out when the upload gets 401', async () => {
    const server = createVideosServer();
    async function upload() {
      server.on('GET /me', { status: 401, error: { code: 'session_ended' } });
      return { status: 401, body: '{"code":"session_ended"}' };
    }

    await chooseVideo({ upload }, server);

    expect(await screen.findByText('You were signed out')).toBeOnTheScreen();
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
    const server = createVideosServer(video).on('PATCH /videos/{id}', { body: video });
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
    await renderApp(createVideosServer(video), { user: admin, path: videoPath });
    await pressButton('Edit video');
    await setOnline(false);
    fireEvent.changeText(screen.getByLabelText('Title'), 'Knife skills');
    await pressButton('Save');

    await pressButton('Edit video');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Knife skills');
  });

  it('deletes after a confirmation', async () => {
    const server = createVideosServer(video).on('DELETE /videos/{id}', { status: 204 });
    await renderApp(server, { user: admin, path: videoPath });
    await pressButton('Delete video');

    await pressDialogButton('Delete');

    await screen.findByText('Video deleted');
    expect(server.getRequests('DELETE /videos/{id}')).toHaveLength(1);
  });
});
