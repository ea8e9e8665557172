import { act } from '@testing-library/react-native';
import { Linking } from 'react-native';

/** Returns a function that delivers a URL to the running app. Call it before rendering. */
export function mockIncomingUrls() {
  const listeners = new Set<(event: { url: string }) => void>();
  jest.spyOn(Linking, 'addEventListener').mockImplementation((_, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) } as never;
  });
  return (url: string) => act(async () => listeners.forEach((listener) => listener({ url })));
}
