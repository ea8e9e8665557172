import { createRouter } from '../../http/router.js';

export const homeRoutes = createRouter();
