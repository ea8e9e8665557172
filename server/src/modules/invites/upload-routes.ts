import { createRouter } from '../../http/router.js';

export const inviteUploadRoutes = createRouter();
