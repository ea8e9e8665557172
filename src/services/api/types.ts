import type { components, paths } from './generated';

export type Schemas = components['schemas'];

type Method = 'get' | 'post' | 'put' | 'patch' | 'delete';

/** Every operation of the API, by method and path, such as `'GET /stores/{id}'`. */
type Operations = {
  [
    Entry in {
      [Path in keyof paths]: {
        [Verb in Method]: paths[Path][Verb] extends { responses: unknown }
          ? { endpoint: `${Uppercase<Verb>} ${Path}`; operation: paths[Path][Verb] }
          : never;
      }[Method];
    }[keyof paths] as Entry['endpoint']
  ]: Entry['operation'];
};

export type Endpoint = keyof Operations;
export type ReadEndpoint = Extract<Endpoint, `GET ${string}`>;
export type WriteEndpoint = Exclude<Endpoint, ReadEndpoint>;

type JsonContent<Message> = Message extends { content: { 'application/json': infer Json } }
  ? Json
  : undefined;
type SuccessResponse<Responses> = Responses[Extract<keyof Responses, 200 | 201 | 202 | 204>];

export type RequestBody<E extends Endpoint> = JsonContent<Operations[E]['requestBody']>;
export type ResponseBody<E extends Endpoint> = JsonContent<
  SuccessResponse<Operations[E]['responses']>
>;

/** The `path` and `query` parameters and the JSON `body` that an endpoint takes. */
export type RequestInput<E extends Endpoint> = Pick<Operations[E]['parameters'], 'path' | 'query'> &
  (RequestBody<E> extends undefined ? { body?: never } : { body: RequestBody<E> });

/** `RequestInput` of any endpoint, as the client and the write queue handle it. */
export interface UntypedInput {
  path?: Record<string, string | number>;
  query?: Record<string, unknown>;
  body?: unknown;
}
