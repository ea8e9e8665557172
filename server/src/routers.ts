import { accessLogRoutes } from './modules/access-log/routes.js';
import { passwordChangeRoutes } from './modules/auth/password-change-routes.js';
import { authRoutes } from './modules/auth/routes.js';
import { publicAuthRoutes } from './modules/auth/public-routes.js';
import { criteriaRoutes } from './modules/criteria/routes.js';
import { criteriaUploadRoutes } from './modules/criteria/upload-routes.js';
import { evaluationRoutes } from './modules/evaluations/routes.js';
import { homeRoutes } from './modules/home/routes.js';
import { hygieneRoutes } from './modules/hygiene/routes.js';
import { publicInviteRoutes } from './modules/invites/public-routes.js';
import { inviteRoutes } from './modules/invites/routes.js';
import { inviteUploadRoutes } from './modules/invites/upload-routes.js';
import { learningRoutes } from './modules/learning/routes.js';
import { mediaRoutes } from './modules/media/routes.js';
import { monthlyEvaluationRoutes } from './modules/monthly-evaluations/routes.js';
import { notificationRoutes } from './modules/notifications/routes.js';
import { organizationRoutes } from './modules/organization/routes.js';
import { periodRoutes } from './modules/periods/routes.js';
import { shiftRoutes } from './modules/shifts/routes.js';
import { userRoutes } from './modules/users/routes.js';

/** No session. Each route limits its own body and opens its own transaction. */
export const publicRouters = [publicAuthRoutes, publicInviteRoutes];

/** A session. Each route limits its own body and opens its own transaction. */
export const manualTransactionRouters = [
  criteriaUploadRoutes,
  inviteUploadRoutes,
  mediaRoutes,
  passwordChangeRoutes,
];

/** A session and JSON. Each write runs in one transaction and honours `Idempotency-Key`. */
export const sessionRouters = [
  accessLogRoutes,
  authRoutes,
  criteriaRoutes,
  evaluationRoutes,
  homeRoutes,
  hygieneRoutes,
  inviteRoutes,
  learningRoutes,
  monthlyEvaluationRoutes,
  notificationRoutes,
  organizationRoutes,
  periodRoutes,
  shiftRoutes,
  userRoutes,
];
