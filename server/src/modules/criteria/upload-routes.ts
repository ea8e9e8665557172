import { createRouter } from '../../http/router.js';

export const criteriaUploadRoutes = createRouter();
