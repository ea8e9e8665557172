import { waitFor } from '@testing-library/react-native';
import type { Endpoint } from '@/services/api/types';
import type { FakeHttpServer } from '../dev/FakeHttpServer';

export function expectBodies(server: FakeHttpServer, endpoint: Endpoint, bodies: object[]) {
  return waitFor(() =>
    expect(server.getRequests(endpoint).map(({ body }) => body)).toMatchObject(bodies),
  );
}
