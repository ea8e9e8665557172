import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import type { Schemas } from '@/services/api/types';
import { FakeHttpServer } from '../../../dev/FakeHttpServer';
import { setOnline } from '../../../test/device';
import { buildPost } from '../../../test/factories/learning';
import { buildOrganization } from '../../../test/factories/session';
import { createFakePhotos } from '../../../test/fakeMedia';
import { pressButton, pressDialogButton } from '../../../test/pressButton';
import { renderApp } from '../../../test/renderApp';

const path = 'tabs/learn?view=posts';
const user = { role: 'manager' } as const;

function createServer(post: Schemas['KnowledgePost'] = buildPost()) {
  return new FakeHttpServer()
    .on('GET /organization', { body: buildOrganization() })
    .on('GET /knowledge-posts', { body: { items: [post], nextCursor: null } })
    .on('GET /knowledge-posts/{id}', { body: post })
    .on('POST /knowledge-posts', { body: post })
    .on('POST /media', { body: { storagePath: 'photo.jpg', durationSec: null } });
}

async function writePost() {
  await screen.findByText('Resting steak');
  await pressButton('Write a post');
  fireEvent.changeText(screen.getByLabelText('Title'), 'Closing the bar');
  fireEvent.changeText(screen.getByLabelText('Text'), 'Soak the baskets.');
}

describe('reading', () => {
  it('sends the search text', async () => {
    const server = createServer();
    await renderApp(server, { path });

    fireEvent.changeText(await screen.findByLabelText('Search know-how'), ' 昆布 ');

    await waitFor(() =>
      expect(server.getRequests('GET /knowledge-posts').at(-1)?.query).toEqual({ search: '昆布' }),
    );
  });

  it('filters by store tag', async () => {
    const server = createServer();
    await renderApp(server, { path });

    fireEvent.press(await screen.findByRole('checkbox', { name: 'Riverside' }));

    await waitFor(() =>
      expect(server.getRequests('GET /knowledge-posts').at(-1)?.query).toEqual({
        storeId: 'store-1',
      }),
    );
  });

  it('opens a post of the feed offline', async () => {
    await renderApp(createServer(), { path });
    await screen.findByText('Resting steak');
    await setOnline(false);

    await pressButton(/^Resting steak/);

    expect(screen.getByRole('button', { name: 'Back' })).toBeOnTheScreen();
    expect(screen.getByText('Rest it for five minutes.')).toBeOnTheScreen();
  });

  it('offers staff no way to write', async () => {
    await renderApp(createServer(), { path });

    await screen.findByText('Resting steak');
    expect(screen.queryByRole('button', { name: 'Write a post' })).not.toBeOnTheScreen();
  });

  it('clears the cached photos when the session ends', async () => {
    const server = createServer().on('GET /knowledge-posts', {
      status: 401,
      error: { code: 'session_ended' },
    });

    const { services } = await renderApp(server, { path });

    await waitFor(() => expect(services.photos.clearCache).toHaveBeenCalled());
  });
});

describe('writing', () => {
  it('blocks a post without a title and text', async () => {
    await renderApp(createServer(), { user, path: 'posts/new' });

    await pressButton('Publish');

    expect(await screen.findAllByText('Fill this in.')).toHaveLength(2);
  });

  it('publishes without a photo after the camera is refused', async () => {
    const server = createServer();
    const photos = createFakePhotos({ requestPermission: async () => false });
    await renderApp(server, { user, path, services: { photos } });
    await writePost();
    await pressButton(/^Camera/);
    await pressButton('Go on without a photo');

    await pressButton('Publish');

    await screen.findByText('Post published');
    expect(server.getRequests('POST /knowledge-posts')).toMatchObject([
      { body: { title: 'Closing the bar', storeId: 'store-1', photoPaths: [] } },
    ]);
  });

  it('cannot be published while a photo is being prepared', async () => {
    const photos = createFakePhotos();
    photos.files.save = () => new Promise(() => {});
    await renderApp(createServer(), { user, path, services: { photos } });
    await writePost();

    await pressButton(/^Library/);

    expect(screen.getByRole('button', { name: 'Publish' })).toBeDisabled();
  });

  it('reopens a draft with its photo after a restart', async () => {
    const { restart } = await renderApp(createServer(), { user, path });
    await writePost();
    await pressButton(/^Library/);

    await restart();
    await pressButton(/^Closing the bar/);

    expect(screen.getByLabelText('Text')).toHaveDisplayValue('Soak the baskets.');
    expect(screen.getByRole('button', { name: 'View photo 1' })).toBeOnTheScreen();
  });

  it('removes a discarded draft', async () => {
    await renderApp(createServer(), { user, path });
    await writePost();
    await pressButton('Discard');

    await pressDialogButton('Discard draft');

    expect(screen.queryByText('Closing the bar')).not.toBeOnTheScreen();
  });

  it('lists a post that was written offline as pending', async () => {
    await renderApp(createServer(), { user, path });
    await writePost();
    await setOnline(false);

    await pressButton('Publish');

    expect(await screen.findByRole('button', { name: /^Closing the bar/ })).toHaveTextContent(
      /Pending/,
    );
  });

  it('sends a photo attached offline, then its post, after a restart', async () => {
    const server = createServer();
    const { restart } = await renderApp(server, { user, path });
    await writePost();
    await setOnline(false);
    await pressButton(/^Library/);
    await pressButton('Publish');

    await restart();
    await setOnline(true);

    await waitFor(() => expect(server.getRequests('POST /knowledge-posts')).toHaveLength(1));
    const [upload, post] = server
      .getRequests()
      .filter(({ endpoint }) => endpoint.startsWith('POST'));
    expect(post?.body).toMatchObject({ photoPaths: [`${upload?.query.id}.jpg`] });
  });

  it('returns a refused queued post to the drafts', async () => {
    const server = createServer().on('POST /knowledge-posts', {
      status: 422,
      error: { code: 'unknown_reference' },
    });
    await renderApp(server, { user, path });
    await writePost();
    await setOnline(false);
    await pressButton('Publish');

    await setOnline(true);

    expect(await screen.findByText('Continue writing')).toBeOnTheScreen();
  });
});

describe('changing', () => {
  const ownPost = buildPost({ allowedActions: ['edit', 'delete'] });

  it('shows an offline edit in the reader', async () => {
    await renderApp(createServer(ownPost), { user, path: 'learn/post_post-1' });
    await pressButton('Edit post');
    await setOnline(false);
    fireEvent.changeText(screen.getByLabelText('Title'), 'Resting lamb');

    await pressButton('Save');

    expect(await screen.findByText('Resting lamb')).toBeOnTheScreen();
  });

  it('deletes after a confirmation', async () => {
    const server = createServer(ownPost).on('DELETE /knowledge-posts/{id}', { status: 204 });
    await renderApp(server, { user, path: 'learn/post_post-1' });
    await pressButton('Delete post');

    await pressDialogButton('Delete');

    await screen.findByText('Post deleted');
    expect(server.getRequests('DELETE /knowledge-posts/{id}')).toHaveLength(1);
  });
});
