import { createRouter } from '../../http/router.js';

export const shiftRoutes = createRouter();
