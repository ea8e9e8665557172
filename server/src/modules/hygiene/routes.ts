import { createRouter } from '../../http/router.js';
import { checkRoutes } from './check-routes.js';
import { reviewRoutes } from './review-routes.js';
import { templateRoutes } from './template-routes.js';

export const hygieneRoutes = createRouter();

for (const router of [templateRoutes, checkRoutes, reviewRoutes]) hygieneRoutes.route('/', router);
