import { insertPost, insertVideo, insertVideoFile } from '../../dev/factories/learning.js';
import { createContext } from '../../src/context.js';
import { everyRole, type OperationCase, type OperationCases } from '../support/operations.js';

type AllowedRoles = OperationCase['allowedRoles'];

function buildVideoCase(allowedRoles: AllowedRoles, suffix = '', body?: unknown): OperationCase {
  return {
    allowedRoles,
    otherCompany: 404,
    arrange: async ({ db, company }) => ({
      path: `/videos/${(await insertVideo(db, company)).id}${suffix}`,
      body,
    }),
  };
}

function buildPostCase(allowedRoles: AllowedRoles, body?: unknown): OperationCase {
  return {
    allowedRoles,
    otherCompany: 404,
    arrange: async ({ db, manager }) => ({
      path: `/knowledge-posts/${(await insertPost(db, manager)).id}`,
      body,
    }),
  };
}

export const cases: OperationCases = {
  listVideos: {
    allowedRoles: everyRole,
    async arrange({ db, company }) {
      await insertVideo(db, company, { title: company.id });
      return { path: '/videos' };
    },
  },
  createVideo: {
    allowedRoles: ['admin'],
    otherCompany: 422,
    async arrange({ server, admin }) {
      const storagePath = await insertVideoFile(createContext(server.dependencies), admin);
      return { path: '/videos', body: { title: 'Title', category: 'Kitchen', storagePath } };
    },
  },
  getVideo: buildVideoCase(everyRole),
  updateVideo: buildVideoCase(['admin'], '', { title: 'Title', category: 'Floor' }),
  deleteVideo: buildVideoCase(['admin']),
  saveVideoProgress: buildVideoCase(everyRole, '/progress', {
    positionSec: 10,
    furthestPositionSec: 20,
    watchedAt: '2027-03-10T14:00:00.000Z',
  }),
  listVideoViewers: buildVideoCase(['manager', 'admin'], '/viewers'),
  listKnowledgePosts: {
    allowedRoles: everyRole,
    async arrange({ db, manager }) {
      await insertPost(db, manager);
      return { path: '/knowledge-posts?search=body' };
    },
  },
  createKnowledgePost: {
    allowedRoles: ['manager', 'admin'],
    otherCompany: 422,
    arrange: ({ store }) => ({
      path: '/knowledge-posts',
      body: { title: 'Title', body: 'Body', photoPaths: [], storeId: store.id },
    }),
  },
  getKnowledgePost: buildPostCase(everyRole),
  updateKnowledgePost: buildPostCase(['manager', 'admin'], { title: 'Title', body: 'Body' }),
  deleteKnowledgePost: buildPostCase(['manager', 'admin']),
};
