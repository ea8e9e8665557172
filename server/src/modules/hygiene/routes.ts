import { createRouter } from '../../http/router.js';
import { checkRoutes } from './check-routes.js';
import { reviewRoutes } from './review-routes.js';
import { templateRoutes } from './template-routes.js';

export const hygieneRoutes = createRouter()
  .route('/', templateRoutes)
  .route('/', checkRoutes)
  .route('/', reviewRoutes);
