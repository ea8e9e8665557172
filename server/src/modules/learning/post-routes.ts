import { createRoute } from '@hono/zod-openapi';
import {
  createRouter,
  describeEmptyResponse,
  describeJsonBody,
  describeJsonResponse,
} from '../../http/router.js';
import { idParamsSchema } from '../../http/schemas.js';
import { createPost, deletePost, getPost, listPosts, updatePost } from './posts.js';
import {
  createPostSchema,
  postPageSchema,
  postQuerySchema,
  postSchema,
  updatePostSchema,
} from './schemas.js';

export const postRoutes = createRouter();

postRoutes.openapi(
  createRoute({
    method: 'get',
    path: '/knowledge-posts',
    operationId: 'listKnowledgePosts',
    request: { query: postQuerySchema },
    responses: describeJsonResponse(200, postPageSchema),
  }),
  async (c) => c.json(await listPosts(c.var.context, c.req.valid('query')), 200),
);

postRoutes.openapi(
  createRoute({
    method: 'post',
    path: '/knowledge-posts',
    operationId: 'createKnowledgePost',
    request: { body: describeJsonBody(createPostSchema) },
    responses: describeJsonResponse(201, postSchema),
  }),
  async (c) => c.json(await createPost(c.var.context, c.req.valid('json')), 201),
);

postRoutes.openapi(
  createRoute({
    method: 'get',
    path: '/knowledge-posts/{id}',
    operationId: 'getKnowledgePost',
    request: { params: idParamsSchema },
    responses: describeJsonResponse(200, postSchema),
  }),
  async (c) => c.json(await getPost(c.var.context, c.req.valid('param').id), 200),
);

postRoutes.openapi(
  createRoute({
    method: 'patch',
    path: '/knowledge-posts/{id}',
    operationId: 'updateKnowledgePost',
    request: { params: idParamsSchema, body: describeJsonBody(updatePostSchema) },
    responses: describeJsonResponse(200, postSchema),
  }),
  async (c) =>
    c.json(await updatePost(c.var.context, c.req.valid('param').id, c.req.valid('json')), 200),
);

postRoutes.openapi(
  createRoute({
    method: 'delete',
    path: '/knowledge-posts/{id}',
    operationId: 'deleteKnowledgePost',
    request: { params: idParamsSchema },
    responses: describeEmptyResponse(),
  }),
  async (c) => {
    await deletePost(c.var.context, c.req.valid('param').id);
    return c.body(null, 204);
  },
);
