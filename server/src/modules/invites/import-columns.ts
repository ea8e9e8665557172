import type { TableColumns } from '../../spreadsheets/table.js';

/** The headers of the import template. An export that uses them imports unchanged. */
export const IMPORT_HEADERS = {
  email: 'E-mail',
  displayName: 'Name',
  role: 'Role',
  store: 'Store',
  grade: 'Grade',
  course: 'Course',
  /** A row whose status is "Disabled" is never invited. */
  status: 'Status',
} as const;

export const importColumns = {
  email: {
    headers: [
      IMPORT_HEADERS.email,
      'E-mail address',
      'Work e-mail',
      'Work e-mail address',
      'Company e-mail',
      'Employee e-mail',
      'Primary e-mail',
      'Mail',
      'Mail address',
    ],
    isRequired: true,
  },
  displayName: {
    headers: [
      'Full name',
      IMPORT_HEADERS.displayName,
      'Display name',
      'Employee name',
      'Staff name',
    ],
  },
  firstName: { headers: ['First name', 'Given name', 'Forename', 'First'] },
  lastName: { headers: ['Last name', 'Family name', 'Surname', 'Last'] },
  role: { headers: [IMPORT_HEADERS.role, 'User role', 'Access level'] },
  store: {
    headers: [
      IMPORT_HEADERS.store,
      'Store name',
      'Restaurant',
      'Branch',
      'Location',
      'Site',
      'Shop',
    ],
  },
  grade: { headers: [IMPORT_HEADERS.grade, 'Grade name', 'Job grade'] },
  course: { headers: [IMPORT_HEADERS.course, 'Course name', 'Career course'] },
  status: { headers: [IMPORT_HEADERS.status] },
} satisfies TableColumns<string>;
