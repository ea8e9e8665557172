import '@/i18n';
import { render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { PlatformContext } from '@/contexts/PlatformContext';
import type { PhotoServices } from '@/services/platform/MediaServices';
import { FakeHttpServer } from '../../../dev/FakeHttpServer';
import { createFakePhotos } from '../../../test/fakeMedia';
import { createFakeServices } from '../../../test/fakeServices';
import { pressButton } from '../../../test/pressButton';
import { PhotoField } from './PhotoField';

function StatefulField({ maxCount }: { maxCount: number }) {
  const [paths, setPaths] = useState<string[]>([]);
  return <PhotoField label="Photos" value={paths} maxCount={maxCount} onChange={setPaths} />;
}

function renderField(overrides: Partial<PhotoServices> = {}, maxCount = 3) {
  const photos = createFakePhotos(overrides);
  render(
    <PlatformContext value={{ ...createFakeServices(new FakeHttpServer(), null), photos }}>
      <StatefulField maxCount={maxCount} />
    </PlatformContext>,
  );
  return photos;
}

it('asks for no permission until a photo is attached', () => {
  const photos = renderField();

  expect(photos.requestPermission).not.toHaveBeenCalled();
});

it('attaches a photo from the camera', async () => {
  renderField();

  await pressButton(/^Camera/);
  await pressButton(/Shutter/i);

  expect(await screen.findByRole('button', { name: 'View photo 1' })).toBeOnTheScreen();
});

it.each([
  [/^Camera/, /allowed to use the camera/],
  [/^Library/, /allowed to open your photos/],
])('offers to go on without a photo when %s is refused', async (buttonName, message) => {
  renderField({ requestPermission: async () => false });

  await pressButton(buttonName);

  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Go on without a photo' })).toBeOnTheScreen();
});

it('offers no further photo at the limit', async () => {
  renderField({}, 1);

  await pressButton(/^Library/);

  await screen.findByRole('button', { name: 'View photo 1' });
  expect(screen.queryByRole('button', { name: /^Library/ })).not.toBeOnTheScreen();
});

it('removes a photo', async () => {
  renderField();
  await pressButton(/^Library/);

  await pressButton('Remove photo 1');

  expect(screen.queryByRole('button', { name: 'View photo 1' })).not.toBeOnTheScreen();
});

it('reports an image that cannot be read', async () => {
  renderField({ pickFromLibrary: () => Promise.reject(new Error('Decoding failed')) });

  await pressButton(/^Library/);

  expect(await screen.findByText(/couldn’t be added/)).toBeOnTheScreen();
});

it('pages through the photos in the viewer', async () => {
  renderField({ pickFromLibrary: async () => ['file:///a.jpg', 'file:///b.jpg'] });
  await pressButton(/^Library/);
  await pressButton('View photo 1');

  await pressButton('Next photo');

  expect(screen.getByText('Photo 2 of 2')).toBeOnTheScreen();
});
