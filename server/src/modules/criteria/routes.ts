import { createRouter } from '../../http/router.js';

export const criteriaRoutes = createRouter();
