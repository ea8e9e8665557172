import { TextInput } from 'react-native';
import type { DateTimePickerProps, PlatformServices } from '@/services/platform/PlatformServices';
import { FAKE_API_URL, type FakeHttpServer } from '../dev/FakeHttpServer';
import { createFakePhotos, createFakeVideos } from './fakeMedia';

function FakeDateTimePicker({ label, value, onChange }: DateTimePickerProps) {
  return <TextInput aria-label={label} value={value} onChangeText={onChange} />;
}

export function createFakeServices(
  server: FakeHttpServer,
  storedSession: string | null,
): PlatformServices {
  let stored = storedSession;
  return {
    apiUrl: FAKE_API_URL,
    fetch: server.fetch,
    deviceName: 'Test phone',
    tokenStorage: {
      read: async () => stored,
      write: async (value) => void (stored = value),
      erase: async () => void (stored = null),
    },
    setAppearance: jest.fn(),
    DateTimePicker: FakeDateTimePicker,
    files: { pickSpreadsheet: jest.fn(), share: jest.fn() },
    photos: createFakePhotos(),
    videos: createFakeVideos(),
  };
}
