import { createRouter } from '../../http/router.js';
import { postRoutes } from './post-routes.js';
import { videoRoutes } from './video-routes.js';

export const learningRoutes = createRouter().route('/', videoRoutes).route('/', postRoutes);
