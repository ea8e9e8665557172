import { screen } from '@testing-library/react-native';
import type { Schemas } from '@/services/api/types';
import { FakeHttpServer } from '../dev/FakeHttpServer';
import { renderApp } from './renderApp';

export const manager = { id: 'manager-1', role: 'manager' } as const;
export const admin = { id: 'admin-1', role: 'admin' } as const;

/** Opens `evaluation` as `user`, by default the evaluated person. A submit gets no response. */
export async function openEvaluation(
  evaluation: Schemas['Evaluation'],
  user: Partial<Schemas['CurrentUser']> = {},
) {
  const server = new FakeHttpServer()
    .on('GET /evaluations/{id}', { body: evaluation })
    .on('POST /evaluations/{id}/submit', 'timeout');
  await renderApp(server, { user, path: `evaluations/${evaluation.id}` });
  await screen.findByLabelText(/^Goals, /);
  return server;
}
