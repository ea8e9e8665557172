import { createRouter } from '../../http/router.js';

export const evaluationRoutes = createRouter();
