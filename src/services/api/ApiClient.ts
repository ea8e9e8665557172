import { ApiError, NO_RESPONSE } from './ApiError';
import type { Endpoint, RequestInput, ResponseBody, UntypedInput } from './types';

const JSON_TIMEOUT_MS = 20_000;
const FILE_TIMEOUT_MS = 180_000;

interface ApiClientOptions {
  baseUrl: string;
  fetch: (url: string, init: RequestInit) => Promise<Response>;
  token?: string;
  /** Called after each request, with `NO_RESPONSE` if the server was not reached. */
  onStatus?: (status: number) => void;
}

interface RequestOptions {
  idempotencyKey?: string;
  /** Sent as the multipart part `file`. */
  file?: Blob;
}

export class ApiClient {
  constructor(private readonly options: ApiClientOptions) {}

  /** Resolves with the JSON response, or rejects with an `ApiError`. */
  request<E extends Endpoint>(
    endpoint: E,
    input: RequestInput<E>,
    options: RequestOptions = {},
  ): Promise<ResponseBody<E>> {
    const timeoutMs = options.file ? FILE_TIMEOUT_MS : JSON_TIMEOUT_MS;
    return this.send(
      endpoint,
      input as UntypedInput,
      { ...options, timeoutMs },
      async (response) => (response.status === 204 ? undefined : response.json()),
    );
  }

  download<E extends Endpoint>(
    endpoint: E,
    input: RequestInput<E>,
  ): Promise<Uint8Array<ArrayBuffer>> {
    return this.send(
      endpoint,
      input as UntypedInput,
      { timeoutMs: FILE_TIMEOUT_MS },
      async (response) => new Uint8Array(await response.arrayBuffer()),
    );
  }

  private async send<Result>(
    endpoint: Endpoint,
    input: UntypedInput,
    { idempotencyKey, file, timeoutMs }: RequestOptions & { timeoutMs: number },
    readBody: (response: Response) => Promise<Result>,
  ): Promise<Result> {
    const { baseUrl, fetch, token, onStatus } = this.options;
    const [method, pathTemplate = ''] = endpoint.split(' ');
    const headers: Record<string, string> = {};
    if (token) headers.Authorization = `Bearer ${token}`;
    if (idempotencyKey) headers['Idempotency-Key'] = idempotencyKey;
    if (input.body !== undefined) headers['Content-Type'] = 'application/json';

    const controller = new AbortController();
    const timeout = setTimeout(() => controller.abort(), timeoutMs);
    try {
      const response = await fetch(baseUrl + buildPath(pathTemplate, input), {
        method,
        headers,
        body: file ? buildFileForm(file) : JSON.stringify(input.body),
        signal: controller.signal,
      });
      if (!response.ok) throw await readError(response);
      const result = await readBody(response);
      onStatus?.(response.status);
      return result;
    } catch (cause) {
      const error =
        cause instanceof ApiError
          ? cause
          : new ApiError(NO_RESPONSE, {
              code: 'network',
              message: `No response, endpoint=${endpoint}`,
            });
      onStatus?.(error.status);
      throw error;
    } finally {
      clearTimeout(timeout);
    }
  }
}

function buildPath(pathTemplate: string, { path = {}, query = {} }: UntypedInput): string {
  const pathname = pathTemplate.replace(/\{(\w+)\}/g, (_, name: string) =>
    encodeURIComponent(String(path[name])),
  );
  const entries = Object.entries(query).filter(
    ([, value]) => value !== undefined && value !== null && value !== '',
  );
  const search = new URLSearchParams(
    entries.map(([name, value]) => [name, String(value)]),
  ).toString();
  return search ? `${pathname}?${search}` : pathname;
}

function buildFileForm(file: Blob): FormData {
  const form = new FormData();
  form.append('file', file);
  return form;
}

/** A proxy in front of the server responds with HTML instead of the API's error shape. */
async function readError(response: Response): Promise<ApiError> {
  const proxyError = {
    code: 'unavailable',
    message: `Non-JSON error response, status=${response.status}`,
  };
  return new ApiError(response.status, await response.json().catch(() => proxyError));
}
