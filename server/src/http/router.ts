import type { HttpBindings } from '@hono/node-server';
import { OpenAPIHono, z } from '@hono/zod-openapi';
import type { ActorContext, Context } from '../context.js';
import { DomainError } from '../errors.js';
import { errorSchema } from './schemas.js';

export interface Environment<RequestContext = ActorContext> {
  Bindings: HttpBindings;
  Variables: { context: RequestContext; requestId: string };
}

function createValidatingRouter<RequestContext>() {
  return new OpenAPIHono<Environment<RequestContext>>({
    defaultHook: (result) => {
      if (result.success) return;
      const fieldErrors = Object.fromEntries(
        result.error.issues.slice(0, 50).map((issue) => [issue.path.join('.'), issue.message]),
      );
      // A malformed id names nothing, exactly like an unknown one.
      if (result.target === 'param') {
        throw new DomainError('notFound', 'not_found', 'Invalid path parameter', { fieldErrors });
      }
      throw new DomainError('invalid', 'validation_failed', `Invalid request ${result.target}`, {
        fieldErrors,
      });
    },
  });
}

export const createRouter = createValidatingRouter<ActorContext>;
export const createPublicRouter = createValidatingRouter<Context>;

const errorResponse = {
  description: 'Error',
  content: { 'application/json': { schema: errorSchema } },
};

export function describeJsonBody<Schema extends z.ZodType>(schema: Schema) {
  return { required: true, content: { 'application/json': { schema } } };
}

export function describeJsonResponse<Status extends 200 | 201 | 202, Schema extends z.ZodType>(
  status: Status,
  schema: Schema,
) {
  const response = { description: 'Success', content: { 'application/json': { schema } } };
  return { ...({ [status]: response } as Record<Status, typeof response>), default: errorResponse };
}

export function describeEmptyResponse() {
  return { 204: { description: 'Success' }, default: errorResponse };
}

const binarySchema = z.string().openapi({ format: 'binary' });

export function describeFileResponse(contentType: string) {
  return {
    200: { description: 'File', content: { [contentType]: { schema: binarySchema } } },
    default: errorResponse,
  };
}

/**
 * Documents a multipart body with one `file` part. The schema is plain OpenAPI, not zod,
 * because the zod validator would buffer the whole upload.
 */
export function describeFileBody() {
  const file = { type: 'string', format: 'binary' } as const;
  const schema = { type: 'object' as const, required: ['file'], properties: { file } };
  return { required: true, content: { 'multipart/form-data': { schema } } };
}
