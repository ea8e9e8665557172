import { createRouter } from '../../http/router.js';

export const inviteRoutes = createRouter();
