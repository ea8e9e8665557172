import type { Schemas } from '@/services/api/types';
import { FakeHttpServer } from '../../dev/FakeHttpServer';
import { buildOrganization } from './session';

const user = {
  id: 'user-2',
  email: 'kei@example.com',
  displayName: 'Kei Tanaka',
  role: 'staff',
  status: 'active',
  storeId: 'store-1',
  gradeId: 'grade-1',
  courseId: 'course-1',
} as const;

export function buildUserSummary(
  overrides: Partial<Schemas['UserSummary']> = {},
): Schemas['UserSummary'] {
  return { ...user, expiry: null, ...overrides };
}

function buildUserProfile(overrides: Partial<Schemas['UserProfile']> = {}): Schemas['UserProfile'] {
  return {
    ...user,
    storeName: 'Riverside',
    gradeName: 'Staff',
    courseName: 'Kitchen',
    timeZone: 'America/New_York',
    joinedDate: '2026-01-05',
    inviteId: null,
    careerEntries: [],
    qualifications: [],
    interviews: [],
    evaluations: [],
    monthlyScores: [],
    monthlyAverage: null,
    allowedActions: ['addInterview', 'edit', 'disable'],
    ...overrides,
  };
}

export function buildQualification(
  overrides: Partial<Schemas['Qualification']> = {},
): Schemas['Qualification'] {
  return {
    id: 'qualification-1',
    userId: user.id,
    name: 'Food handler card',
    obtained: '2024-04-01',
    expires: '2027-04-01',
    expiry: null,
    ...overrides,
  };
}

export function buildInterview(
  overrides: Partial<Schemas['Interview']> = {},
): Schemas['Interview'] {
  return {
    id: 'interview-1',
    userId: user.id,
    interviewerId: 'user-1',
    interviewerName: 'Mina Sato',
    editorName: null,
    date: '2027-03-01',
    topic: 'Check-in',
    notes: 'Going well.',
    allowedActions: ['edit', 'delete'],
    ...overrides,
  };
}

export function buildChangePreview(
  overrides: Partial<Schemas['UserChangePreview']> = {},
): Schemas['UserChangePreview'] {
  return {
    status: 'active',
    endedSessionCount: 0,
    revokesInvite: false,
    resendsInvite: false,
    cancelledEvaluationCount: 0,
    reassignments: [],
    clearedStoreNames: [],
    flaggedShiftCount: 0,
    careerTexts: [],
    ...overrides,
  };
}

export function buildProfileEvaluation(): Schemas['UserProfile']['evaluations'][number] {
  return {
    id: 'evaluation-1',
    periodName: 'Spring 2027',
    gradeName: 'Staff',
    courseName: 'Kitchen',
    stage: 'done',
    isCancelled: false,
    weightedScore: 4.2,
    finalRating: 'A',
  };
}

export function buildAccessEvent(): Schemas['AccessEvent'] {
  return {
    id: 1,
    action: 'changed',
    actor: { id: 'user-3', name: 'Alex Rivera' },
    user: { id: user.id, name: user.displayName },
    changes: [{ field: 'role', from: 'staff', to: 'admin' }],
    createdAt: '2027-03-01T15:00:00.000Z',
  };
}

/** Serves a company with one person, whose changes all succeed. */
export function createUsersServer(profile: Partial<Schemas['UserProfile']> = {}) {
  return new FakeHttpServer()
    .on('GET /organization', { body: buildOrganization() })
    .on('GET /users', { body: { items: [buildUserSummary()], nextCursor: null } })
    .on('GET /users/{id}', { body: buildUserProfile(profile) })
    .on('POST /users/{id}/change-preview', { body: buildChangePreview() })
    .on('PATCH /users/{id}', { body: buildUserSummary() });
}
