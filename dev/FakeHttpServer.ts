import type { ApiErrorBody } from '@/services/api/ApiError';
import type { Endpoint, ResponseBody } from '@/services/api/types';

export const FAKE_API_URL = 'https://api.test';

export interface RecordedRequest {
  endpoint: string;
  path: string;
  query: Record<string, string>;
  headers: Record<string, string>;
  body: unknown;
}

export type FakeResponse<E extends Endpoint> =
  | { body: ResponseBody<E> }
  | { status: 204 }
  | { status: number; error: Omit<ApiErrorBody, 'message'> }
  /** The request arrives, and no response comes back. */
  | 'timeout';

type Responder<E extends Endpoint> =
  FakeResponse<E> | ((request: RecordedRequest) => FakeResponse<E> | Promise<FakeResponse<E>>);

/** Scripted responses, typed from the OpenAPI file. It holds no state and applies no rules. */
export class FakeHttpServer {
  private readonly requests: RecordedRequest[] = [];
  private readonly scripts = new Map<string, Responder<Endpoint>[]>();

  /** Answers successive requests with successive responders. The last one repeats. */
  on<E extends Endpoint>(endpoint: E, ...responders: Responder<E>[]): this {
    this.scripts.set(endpoint, responders as Responder<Endpoint>[]);
    return this;
  }

  getRequests(endpoint?: Endpoint): RecordedRequest[] {
    return this.requests.filter(
      (request) => endpoint === undefined || request.endpoint === endpoint,
    );
  }

  readonly fetch = async (url: string, init: RequestInit): Promise<Response> => {
    const { pathname, searchParams } = new URL(url);
    const request = {
      endpoint: this.matchEndpoint(`${init.method} ${pathname}`),
      path: pathname,
      query: Object.fromEntries(searchParams),
      headers: init.headers as Record<string, string>,
      body: typeof init.body === 'string' ? JSON.parse(init.body) : init.body,
    };
    this.requests.push(request);

    const script = this.scripts.get(request.endpoint) ?? [];
    const responder = (script.length > 1 ? script.shift() : script[0]) ?? {
      status: 404,
      error: { code: 'not_found' },
    };
    const response = typeof responder === 'function' ? await responder(request) : responder;

    if (response === 'timeout') throw new Error(`Request timed out, endpoint=${request.endpoint}`);
    if ('body' in response) return buildResponse(200, response.body);
    if ('error' in response)
      return buildResponse(response.status, { message: response.error.code, ...response.error });
    return buildResponse(response.status, undefined);
  };

  private matchEndpoint(requestLine: string): string {
    if (this.scripts.has(requestLine)) return requestLine;
    const isMatch = (endpoint: string) =>
      new RegExp(`^${endpoint.replace(/\{\w+\}/g, '[^/]+')}$`).test(requestLine);
    return [...this.scripts.keys()].find(isMatch) ?? requestLine;
  }
}

/** Builds the part of `Response` that `ApiClient` reads. */
function buildResponse(status: number, body: unknown): Response {
  const json = JSON.stringify(body) ?? '';
  return {
    status,
    ok: status < 300,
    json: async () => JSON.parse(json),
    arrayBuffer: async () => new TextEncoder().encode(json).buffer,
  } as Response;
}
