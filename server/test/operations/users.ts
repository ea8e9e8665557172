import {
  insertCareerEntry,
  insertInterview,
  insertQualification,
} from '../../dev/factories/user-records.js';
import type { Role } from '../../src/modules/users/tables.js';
import { everyRole, type OperationCases } from '../support/operations.js';
import type { TestCompany } from '../support/test-company.js';

interface RecordKind {
  noun: string;
  pluralNoun: string;
  segment: string;
  readerRoles: Role[];
  writerRoles: Role[];
  body: object;
  insertRecord(testCompany: TestCompany): Promise<{ id: string }>;
}

function buildRecordCases(kind: RecordKind): OperationCases {
  const { noun, segment, body } = kind;
  const write = { allowedRoles: kind.writerRoles, otherCompany: 404 } as const;
  const getListPath = ({ staff }: TestCompany) => `/users/${staff.id}/${segment}`;
  const createRecordPath = async (testCompany: TestCompany) =>
    `/${segment}/${(await kind.insertRecord(testCompany)).id}`;
  return {
    [`list${kind.pluralNoun}`]: {
      allowedRoles: kind.readerRoles,
      otherCompany: 404,
      arrange: (testCompany) => ({ path: getListPath(testCompany) }),
    },
    [`create${noun}`]: {
      ...write,
      arrange: (testCompany) => ({ path: getListPath(testCompany), body }),
    },
    [`update${noun}`]: {
      ...write,
      arrange: async (testCompany) => ({ path: await createRecordPath(testCompany), body }),
    },
    [`delete${noun}`]: {
      ...write,
      arrange: async (testCompany) => ({ path: await createRecordPath(testCompany) }),
    },
  };
}

export const cases: OperationCases = {
  listUsers: { allowedRoles: ['manager', 'admin'], arrange: () => ({ path: '/users' }) },
  exportUsers: { allowedRoles: ['admin'], arrange: () => ({ path: '/users/export' }) },
  getUserProfile: {
    allowedRoles: everyRole,
    otherCompany: 404,
    arrange: ({ staff }) => ({ path: `/users/${staff.id}` }),
  },
  updateUser: {
    allowedRoles: ['admin'],
    otherCompany: 404,
    arrange: ({ staff, store }) => ({
      path: `/users/${staff.id}`,
      body: {
        displayName: 'Renamed',
        email: 'renamed@example.com',
        role: 'manager',
        storeId: store.id,
      },
    }),
  },
  previewUserChange: {
    allowedRoles: ['admin'],
    otherCompany: 404,
    arrange: ({ staff }) => ({
      path: `/users/${staff.id}/change-preview`,
      body: { status: 'disabled' },
    }),
  },
  listAccessEvents: { allowedRoles: ['admin'], arrange: () => ({ path: '/access-events' }) },
  ...buildRecordCases({
    noun: 'CareerEntry',
    pluralNoun: 'CareerEntries',
    segment: 'career-entries',
    readerRoles: everyRole,
    writerRoles: ['admin'],
    body: { from: '2026-05-01', text: 'Opening team' },
    insertRecord: ({ db, staff }) => insertCareerEntry(db, staff),
  }),
  ...buildRecordCases({
    noun: 'Qualification',
    pluralNoun: 'Qualifications',
    segment: 'qualifications',
    readerRoles: everyRole,
    writerRoles: ['admin'],
    body: { name: 'First aid', obtained: '2026-05-01' },
    insertRecord: ({ db, staff }) => insertQualification(db, staff),
  }),
  ...buildRecordCases({
    noun: 'Interview',
    pluralNoun: 'Interviews',
    segment: 'interviews',
    readerRoles: ['manager', 'admin'],
    writerRoles: ['manager', 'admin'],
    body: { date: '2027-03-01', topic: 'Check-in', notes: 'Going well.' },
    insertRecord: ({ db, staff, manager }) =>
      insertInterview(db, staff, { interviewerId: manager.id }),
  }),
};
