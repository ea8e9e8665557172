import { createRoute } from '@hono/zod-openapi';
import { sendJsonText } from '../../http/json-text.js';
import {
  createRouter,
  describeFileResponse,
  describeJsonBody,
  describeJsonResponse,
} from '../../http/router.js';
import { idParamsSchema } from '../../http/schemas.js';
import { getBoardJson } from './board.js';
import { buildCalendarFile } from './calendar-file.js';
import { getMyShiftsJson } from './my-shifts.js';
import { getPreference, submitPreference } from './preferences.js';
import { boardSchema, myShiftsQuerySchema, myShiftsSchema } from './schedule-schemas.js';
import { preferenceSchema, submitPreferenceSchema } from './schemas.js';

export const scheduleRoutes = createRouter();

scheduleRoutes.openapi(
  createRoute({
    method: 'get',
    path: '/shift-months/{id}/board',
    operationId: 'getShiftBoard',
    request: { params: idParamsSchema },
    responses: describeJsonResponse(200, boardSchema),
  }),
  async (c) => sendJsonText(await getBoardJson(c.var.context, c.req.valid('param').id)),
);

scheduleRoutes.openapi(
  createRoute({
    method: 'get',
    path: '/shift-months/{id}/preference',
    operationId: 'getShiftPreference',
    request: { params: idParamsSchema },
    responses: describeJsonResponse(200, preferenceSchema),
  }),
  async (c) => c.json(await getPreference(c.var.context, c.req.valid('param').id), 200),
);

scheduleRoutes.openapi(
  createRoute({
    method: 'put',
    path: '/shift-months/{id}/preference',
    operationId: 'submitShiftPreference',
    request: { params: idParamsSchema, body: describeJsonBody(submitPreferenceSchema) },
    responses: describeJsonResponse(200, preferenceSchema),
  }),
  async (c) =>
    c.json(
      await submitPreference(c.var.context, c.req.valid('param').id, c.req.valid('json').days),
      200,
    ),
);

scheduleRoutes.openapi(
  createRoute({
    method: 'get',
    path: '/my-shifts',
    operationId: 'getMyShifts',
    request: { query: myShiftsQuerySchema },
    responses: describeJsonResponse(200, myShiftsSchema),
  }),
  async (c) => sendJsonText(await getMyShiftsJson(c.var.context, c.req.valid('query').fromMonth)),
);

scheduleRoutes.openapi(
  createRoute({
    method: 'get',
    path: '/my-shifts/calendar',
    operationId: 'getMyShiftsCalendar',
    responses: describeFileResponse('text/calendar'),
  }),
  async (c) =>
    c.body(await buildCalendarFile(c.var.context), 200, {
      'Content-Type': 'text/calendar; charset=utf-8',
    }),
);
