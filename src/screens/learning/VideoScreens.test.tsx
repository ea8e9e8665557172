import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { FAKE_API_URL } from '../../../dev/FakeHttpServer';
import { setOnline } from '../../../test/device';
import {
  buildProgress,
  buildVideo,
  buildViewer,
  createVideosServer,
} from '../../../test/factories/learning';
import { FakeVideoPlayer } from '../../../test/fakeVideoPlayer';
import { pressButton } from '../../../test/pressButton';
import { renderApp } from '../../../test/renderApp';

const videoPath = 'learn/video_video-1';

describe('the list', () => {
  it('says so when there are no videos', async () => {
    await renderApp(createVideosServer(), { path: 'tabs/learn' });

    expect(await screen.findByText('No videos yet')).toBeOnTheScreen();
  });

  it('offers a manager no upload', async () => {
    await renderApp(createVideosServer(), { user: { role: 'manager' }, path: 'tabs/learn' });

    await screen.findByText('No videos yet');
    expect(screen.queryByRole('button', { name: 'Upload a video' })).not.toBeOnTheScreen();
  });

  it('offers to continue only a started, uncompleted video', async () => {
    const server = createVideosServer(
      buildVideo({ id: 'a', title: 'Started', progress: buildProgress(40) }),
      buildVideo({ id: 'b', title: 'Rewatched', progress: buildProgress(40, true) }),
      buildVideo({ id: 'c', title: 'New' }),
    );
    await renderApp(server, { path: 'tabs/learn' });

    expect(await screen.findByLabelText(/^Continue watching/)).toHaveAccessibleName(/Started/);
  });

  it('filters by category', async () => {
    const greeting = buildVideo({ id: 'b', title: 'Greeting', category: 'Service' });
    await renderApp(createVideosServer(buildVideo(), greeting), { path: 'tabs/learn' });

    fireEvent.press(await screen.findByRole('checkbox', { name: 'Service' }));

    expect(screen.getByText('Greeting')).toBeOnTheScreen();
    expect(screen.queryByText('Knife basics')).not.toBeOnTheScreen();
  });
});

describe('the player', () => {
  it('resumes the authorized stream at the saved position', async () => {
    await renderApp(createVideosServer(buildVideo({ progress: buildProgress(40) })), {
      path: videoPath,
    });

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
    const server = createVideosServer(buildVideo()).on('PUT /videos/{id}/progress', {
      body: buildProgress(90, true),
    });
    await renderApp(server, { path: videoPath });
    await pressButton('Play');

    await act(async () => FakeVideoPlayer.latest.advanceTo(90));

    expect(await screen.findByText('Completed')).toBeOnTheScreen();
  });

  it('sends only the latest position after being offline', async () => {
    const server = createVideosServer(buildVideo()).on('PUT /videos/{id}/progress', {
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
    await renderApp(createVideosServer(buildVideo()), { path: videoPath });
    await pressButton('Play');

    act(() => FakeVideoPlayer.latest.emit('statusChange', { status: 'error' }));

    expect(screen.getByText(/couldn’t be played/)).toBeOnTheScreen();
  });

  it('signs out when playback fails because the session has ended', async () => {
    const server = createVideosServer(buildVideo());
    await renderApp(server, { path: videoPath });
    await pressButton('Play');
    server.on('GET /me', { status: 401, error: { code: 'session_ended' } });

    act(() => FakeVideoPlayer.latest.emit('statusChange', { status: 'error' }));

    expect(await screen.findByText('You were signed out')).toBeOnTheScreen();
  });

  it('says so when the video was deleted', async () => {
    await renderApp(createVideosServer(), { path: videoPath });

    expect(await screen.findByText('No longer available')).toBeOnTheScreen();
  });
});

describe('who has watched', () => {
  async function openViewers() {
    const page = { items: [buildViewer()], nextCursor: null, userCount: 3, completedCount: 2 };
    const server = createVideosServer(buildVideo({ allowedActions: ['viewCompletions'] }));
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
