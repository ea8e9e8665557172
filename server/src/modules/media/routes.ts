import { createRouter } from '../../http/router.js';

export const mediaRoutes = createRouter();
