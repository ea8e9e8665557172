export interface TestResponse {
  status: number;
  headers: Headers;
  /** Parsed JSON, or a Buffer for any other content type. */
  body: any;
}

type RequestHeaders = Record<string, string>;

export function createApiClient(baseUrl: string, token?: string) {
  async function sendRequest(
    method: string,
    path: string,
    body?: unknown,
    headers?: RequestHeaders,
  ): Promise<TestResponse> {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(baseUrl + path, {
      method,
      headers: {
        ...(token && { Authorization: `Bearer ${token}` }),
        ...(isJson && { 'Content-Type': 'application/json' }),
        ...headers,
      },
      body: isJson ? JSON.stringify(body) : (body as FormData | undefined),
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const hasJson = bytes.length > 0 && response.headers.get('Content-Type')?.includes('json');
    return {
      status: response.status,
      headers: response.headers,
      body: hasJson ? JSON.parse(bytes.toString()) : bytes,
    };
  }

  return {
    token,
    sendRequest,
    get: (path: string, headers?: RequestHeaders) => sendRequest('GET', path, undefined, headers),
    post: (path: string, body?: unknown, headers?: RequestHeaders) =>
      sendRequest('POST', path, body, headers),
    put: (path: string, body?: unknown, headers?: RequestHeaders) =>
      sendRequest('PUT', path, body, headers),
    patch: (path: string, body?: unknown, headers?: RequestHeaders) =>
      sendRequest('PATCH', path, body, headers),
    delete: (path: string, headers?: RequestHeaders) =>
      sendRequest('DELETE', path, undefined, headers),
  };
}

export type ApiClient = ReturnType<typeof createApiClient>;

export function buildFileForm(content: string | Uint8Array, fileName: string): FormData {
  const form = new FormData();
  form.append('file', new Blob([Buffer.from(content)]), fileName);
  return form;
}
