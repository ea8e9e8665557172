import { createPublicRouter } from '../../http/router.js';

export const publicInviteRoutes = createPublicRouter();
