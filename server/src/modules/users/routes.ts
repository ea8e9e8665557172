import { createRouter } from '../../http/router.js';

export const userRoutes = createRouter();
