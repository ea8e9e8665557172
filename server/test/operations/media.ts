import { createPlainImage, insertPhoto } from '../../dev/factories/media.js';
import { createContext } from '../../src/context.js';
import { buildFileForm } from '../support/api-client.js';
import { everyRole, type OperationCases } from '../support/operations.js';

export const cases: OperationCases = {
  uploadMedia: {
    allowedRoles: everyRole,
    arrange: async () => ({
      path: '/media',
      body: buildFileForm(await createPlainImage().jpeg().toBuffer(), 'photo.jpg'),
    }),
  },
  getMedia: {
    allowedRoles: everyRole,
    otherCompany: 404,
    async arrange({ server, manager }) {
      const hold = { holderId: 'post:1' } as const;
      return {
        path: `/media/${await insertPhoto(createContext(server.dependencies), manager, hold)}`,
      };
    },
  },
};
