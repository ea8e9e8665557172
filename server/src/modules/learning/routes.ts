import { createRouter } from '../../http/router.js';

export const learningRoutes = createRouter();
