import { auth, authErrors } from './auth';
import { common, commonErrors } from './common';
import { criteria, criteriaErrors } from './criteria';
import { evaluations, evaluationsErrors } from './evaluations';
import { home } from './home';
import { hygiene, hygieneErrors } from './hygiene';
import { invites, invitesErrors } from './invites';
import { learning } from './learning';
import { media, mediaErrors } from './media';
import { monthlyEvaluations, monthlyEvaluationsErrors } from './monthlyEvaluations';
import { notifications } from './notifications';
import { organization, organizationErrors } from './organization';
import { periods, periodsErrors } from './periods';
import { settings } from './settings';
import { shifts, shiftsErrors } from './shifts';
import { spreadsheetsErrors } from './spreadsheets';
import { users, usersErrors } from './users';

export const en = {
  auth,
  common,
  criteria,
  evaluations,
  home,
  hygiene,
  invites,
  learning,
  media,
  monthlyEvaluations,
  notifications,
  organization,
  periods,
  settings,
  shifts,
  users,
  /** By the API's error `code`. The error's `details` are the interpolation values. */
  errors: {
    ...authErrors,
    ...commonErrors,
    ...criteriaErrors,
    ...evaluationsErrors,
    ...hygieneErrors,
    ...invitesErrors,
    ...mediaErrors,
    ...monthlyEvaluationsErrors,
    ...organizationErrors,
    ...periodsErrors,
    ...shiftsErrors,
    ...spreadsheetsErrors,
    ...usersErrors,
  },
};
