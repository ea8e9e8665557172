import { createRouter } from '../../http/router.js';
import { assignmentRoutes } from './assignment-routes.js';
import { monthRoutes } from './month-routes.js';
import { scheduleRoutes } from './schedule-routes.js';

export const shiftRoutes = createRouter()
  .route('/', monthRoutes)
  .route('/', assignmentRoutes)
  .route('/', scheduleRoutes);
