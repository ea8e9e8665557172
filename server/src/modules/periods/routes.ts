import { createRouter } from '../../http/router.js';

export const periodRoutes = createRouter();
