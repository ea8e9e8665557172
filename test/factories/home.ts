import type { Schemas } from '@/services/api/types';

export function buildHome(overrides: Partial<Schemas['Home']> = {}): Schemas['Home'] {
  return { tasks: [], shifts: [], posts: [], unreadCount: 0, ...overrides };
}

export function buildTask(
  kind: Schemas['HomeTask']['kind'],
  overrides: Partial<Schemas['HomeTask']> = {},
): Schemas['HomeTask'] {
  return {
    kind,
    subjectId: 'subject-1',
    name: 'Oct – Mar',
    dueDate: null,
    totalCount: 1,
    doneCount: 0,
    isReturned: false,
    ...overrides,
  };
}

export function buildNotification(
  overrides: Partial<Schemas['Notification']> = {},
): Schemas['Notification'] {
  return {
    id: 'notification-1',
    title: 'Your turn',
    body: 'Your self-evaluation is open.',
    subjectType: 'evaluation',
    subjectId: 'evaluation-1',
    readAt: null,
    createdAt: '2027-01-05T15:00:00.000Z',
    ...overrides,
  };
}
