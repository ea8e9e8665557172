import { createRouter } from '../../http/router.js';

export const monthlyEvaluationRoutes = createRouter();
