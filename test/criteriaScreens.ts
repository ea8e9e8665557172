import { screen, waitFor } from '@testing-library/react-native';
import {
  DISCARD_DRAFT,
  GET_SET,
  PUBLISH_SET,
  SAVE_DRAFT,
} from '@/hooks/criteria/criteriaEndpoints';
import type { Schemas } from '@/services/api/types';
import { FakeHttpServer, type RecordedRequest } from '../dev/FakeHttpServer';
import { buildCriteriaCoverage, buildCriteriaDraft, buildCriteriaSet } from './factories/criteria';
import { renderApp } from './renderApp';

export const SET_PATH = 'criteria/grade-1_course-1';

/** Returns a responder that accepts a draft of the set with `overrides`. */
export function createDraftResponder(overrides: Partial<Schemas['CriteriaSet']> = {}) {
  return ({ body }: RecordedRequest) => ({
    body: buildCriteriaSet({
      ...overrides,
      draft: { ...buildCriteriaDraft(), ...(body as object) },
    }),
  });
}

export function createCriteriaServer(overrides: Partial<Schemas['CriteriaSet']> = {}) {
  return new FakeHttpServer()
    .on('GET /criteria', { body: buildCriteriaCoverage() })
    .on(GET_SET, { body: buildCriteriaSet(overrides) })
    .on(SAVE_DRAFT, createDraftResponder(overrides))
    .on(PUBLISH_SET, { body: buildCriteriaSet({ version: 3 }) })
    .on(DISCARD_DRAFT, { status: 204 });
}

/** Opens Staff · Kitchen as an admin. */
export async function openSet(server: FakeHttpServer) {
  const app = await renderApp(server, { user: { role: 'admin' }, path: SET_PATH });
  await screen.findByText('Staff · Kitchen');
  return app;
}

export async function expectLastBody(
  server: FakeHttpServer,
  endpoint: typeof SAVE_DRAFT | typeof PUBLISH_SET,
  body: object,
) {
  await waitFor(() => expect(server.getRequests(endpoint).at(-1)?.body).toMatchObject(body));
}
