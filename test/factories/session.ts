import type { Schemas } from '@/services/api/types';

export function buildCurrentUser(
  overrides: Partial<Schemas['CurrentUser']> = {},
): Schemas['CurrentUser'] {
  return {
    id: 'user-1',
    email: 'mina@example.com',
    displayName: 'Mina Sato',
    role: 'staff',
    status: 'active',
    companyId: 'company-1',
    companyName: 'Harbor Table',
    companyTimeZone: 'America/New_York',
    storeId: 'store-1',
    storeName: 'Riverside',
    timeZone: 'America/New_York',
    gradeId: 'grade-1',
    courseId: 'course-1',
    emailNotificationsEnabled: true,
    ...overrides,
  };
}

export function buildOrganization(
  overrides: Partial<Schemas['Organization']> = {},
): Schemas['Organization'] {
  const buildUnit = (id: string, name: string, order = 1) => ({
    id,
    name,
    order,
    isArchived: false,
  });
  return {
    stores: [
      { ...buildUnit('store-1', 'Riverside'), timeZone: 'America/New_York', evaluatorId: null },
    ],
    grades: [buildUnit('grade-1', 'Staff'), buildUnit('grade-2', 'Senior', 2)],
    courses: [buildUnit('course-1', 'Kitchen')],
    ...overrides,
  };
}
