import type { Schemas } from '@/services/api/types';
import type { ScreenDefinition } from '../screenTable';
import { criteriaScreens } from './criteria';
import { evaluationScreens } from './evaluations';
import { homeScreens } from './home';
import { hygieneScreens } from './hygiene';
import { inviteScreens } from './invites';
import { learningScreens } from './learning';
import { monthlyEvaluationScreens } from './monthlyEvaluations';
import { organizationScreens } from './organization';
import { periodScreens } from './periods';
import { shiftScreens } from './shifts';
import { userScreens } from './users';

/** The screens of a signed-in user. Tabs appear in this order. */
const screenTable: Record<string, ScreenDefinition> = {
  ...homeScreens,
  ...evaluationScreens,
  ...shiftScreens,
  ...learningScreens,
  ...hygieneScreens,
  ...userScreens,
  ...criteriaScreens,
  ...inviteScreens,
  ...monthlyEvaluationScreens,
  ...organizationScreens,
  ...periodScreens,
};

export const screens = Object.entries(screenTable).map(([name, definition]) => ({
  name,
  ...definition,
}));

export const tabs = screens.flatMap(({ tab, name, ...screen }) =>
  tab ? [{ ...screen, ...tab, name: `${name}Tab` }] : [],
);

export function filterByRole<Entry extends Pick<ScreenDefinition, 'roles'>>(
  entries: Entry[],
  role: Schemas['Role'],
): Entry[] {
  return entries.filter(({ roles }) => roles?.includes(role) ?? true);
}
