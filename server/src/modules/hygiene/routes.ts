import { createRouter } from '../../http/router.js';

export const hygieneRoutes = createRouter();
