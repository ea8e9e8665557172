import type { ApiClient } from '@/services/api/ApiClient';
import type { RequestInput, WriteEndpoint } from '@/services/api/types';
import type { QueuedWrite } from './writeTypes';

export function sendQueuedWrite(api: ApiClient, write: QueuedWrite): Promise<unknown> {
  // `useWrite` checked the input against its endpoint before the write was stored.
  return api.request(write.endpoint, write.input as RequestInput<WriteEndpoint>, {
    idempotencyKey: write.id,
  });
}
