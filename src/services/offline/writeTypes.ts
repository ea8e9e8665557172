import type { ApiError, ApiErrorBody } from '@/services/api/ApiError';
import type { UntypedInput, WriteEndpoint } from '@/services/api/types';

export interface QueuedWrite {
  /** Also the `Idempotency-Key`. */
  id: string;
  endpoint: WriteEndpoint;
  input: UntypedInput;
  /** Writes with the same key are sent in order, such as `evaluation:<id>`. */
  recordKey: string;
  /** Names the change in the list of unsent changes, in the user's words. */
  label: string;
  /**
   * For frequent automatic saves, such as a draft or a playback position. It replaces a waiting write to the same
   * endpoint and record, refreshes no queries, and is not listed if the server refuses it.
   */
  isAutosave?: boolean;
  /** The photos that the body names. Those still on the device are uploaded before the write is sent. */
  photoPaths?: string[];
  /** What the user typed. It returns to the draft store if the server refuses the write. */
  draft?: { key: string; value: unknown };
  createdAt: string;
}

export type NewWrite = Omit<QueuedWrite, 'id' | 'createdAt'>;

export interface RefusedWrite extends QueuedWrite {
  error: Pick<ApiErrorBody, 'code' | 'details'>;
}

export type WriteOutcome<Data = unknown> =
  { status: 'sent'; data: Data } | { status: 'queued' } | { status: 'refused'; error: ApiError };

export interface QueueState {
  pending: QueuedWrite[];
  refused: RefusedWrite[];
}
