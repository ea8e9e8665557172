import type { Schemas } from './types';

export type ApiErrorBody = Omit<Schemas['ApiError'], 'requestId'>;

/** The `status` of a request that got no response. */
export const NO_RESPONSE = 0;

export class ApiError extends Error {
  readonly code: string;
  readonly fieldErrors: ApiErrorBody['fieldErrors'];
  readonly details: ApiErrorBody['details'];

  constructor(
    readonly status: number,
    body: ApiErrorBody,
  ) {
    super(body.message);
    this.code = body.code;
    this.fieldErrors = body.fieldErrors;
    this.details = body.details;
  }

  /** True when the same request may succeed later. Any other error is the server's refusal. */
  get isRetryable(): boolean {
    return this.status >= 500 || [NO_RESPONSE, 408, 429].includes(this.status);
  }
}
