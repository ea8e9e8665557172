import type { Schemas } from '@/services/api/types';
import { FakeHttpServer } from '../../dev/FakeHttpServer';
import { buildOrganization } from './session';

const CREATED_AT = '2026-01-05T15:00:00.000Z';

export function buildProgress(positionSec: number, completed = false): Schemas['VideoProgress'] {
  return { positionSec, completed, watchedAt: positionSec > 0 ? CREATED_AT : null };
}

export function buildVideo(overrides: Partial<Schemas['Video']> = {}): Schemas['Video'] {
  return {
    id: 'video-1',
    title: 'Knife basics',
    category: 'Kitchen',
    description: '',
    storagePath: 'knife.mp4',
    coverPath: null,
    durationSec: 100,
    createdAt: CREATED_AT,
    progress: buildProgress(0),
    allowedActions: [],
    ...overrides,
  };
}

export function buildPost(
  overrides: Partial<Schemas['KnowledgePost']> = {},
): Schemas['KnowledgePost'] {
  return {
    id: 'post-1',
    title: 'Resting steak',
    body: 'Rest it for five minutes.',
    photoPaths: [],
    authorId: 'user-2',
    authorName: 'Sam Okafor',
    storeId: null,
    storeName: null,
    createdAt: CREATED_AT,
    editedAt: null,
    allowedActions: [],
    ...overrides,
  };
}

export function buildViewer(): Schemas['VideoViewer'] {
  return {
    userId: 'user-2',
    displayName: 'Kei Tanaka',
    storeName: null,
    positionSec: 40,
    completedAt: null,
  };
}

export function createVideosServer(...items: Schemas['Video'][]) {
  return new FakeHttpServer()
    .on('GET /organization', { body: buildOrganization() })
    .on('GET /videos', { body: { items, nextCursor: null } });
}
