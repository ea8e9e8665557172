/** Decides each row's outcome. Pure, so that a dry run and a real run cannot differ. */
import { emailSchema } from '../../http/schemas.js';
import { normalizeName } from '../../names.js';
import type { TableRow } from '../../spreadsheets/table.js';
import type { Organization, Unit } from '../organization/schemas.js';
import type { UnitKind } from '../organization/unit-kinds.js';
import { isStoreRequired } from '../users/roles.js';
import type { Role } from '../users/tables.js';
import type { importColumns } from './import-columns.js';
import type { Invitee } from './invite-people.js';
import { optionalNameSchema, type ImportRow } from './schemas.js';

type PersonRow = TableRow<keyof typeof importColumns>;
type RowError = ImportRow['errors'][number];
type UnitIndexes = Record<UnitKind, Map<string, Unit>>;

interface ImportOptions {
  organization: Organization;
  existingEmails: Set<string>;
  defaultRole: Role;
  defaultStore: Unit | undefined;
}

export interface PlannedRow {
  row: ImportRow;
  /** Present when the row's status is `ready`. */
  invitee?: Invitee;
}

const rolesByName = new Map<string, Role>([
  ['staff', 'staff'],
  ['staff member', 'staff'],
  ['employee', 'staff'],
  ['manager', 'manager'],
  ['store manager', 'manager'],
  ['admin', 'admin'],
  ['administrator', 'admin'],
]);

const formerStatuses = [
  'disabled',
  'inactive',
  'deactivated',
  'terminated',
  'resigned',
  'former',
  'left',
];

/** By normalized and by exact name. Two names can normalize alike, so the exact one takes precedence. */
function indexUnits(units: Unit[]): Map<string, Unit> {
  return new Map([
    ...units.map((unit) => [normalizeName(unit.name), unit] as const),
    ...units.map((unit) => [unit.name, unit] as const),
  ]);
}

function createRowError(code: string, message: string, value = ''): RowError {
  return { code, message, details: { value: value.slice(0, 100) } };
}

function getDisplayName({ displayName, firstName, lastName }: PersonRow['cells']): string {
  if (!displayName) return `${firstName} ${lastName}`.trim();
  // In a sheet with "Name" and "Surname", the first of them holds only the given name.
  const isGivenName = !firstName && lastName && !displayName.endsWith(lastName);
  return isGivenName ? `${displayName} ${lastName}` : displayName;
}

function resolveAssignment(cells: PersonRow['cells'], units: UnitIndexes, options: ImportOptions) {
  const errors: RowError[] = [];
  const resolveUnit = (kind: UnitKind) => {
    const name = cells[kind];
    const unit = units[kind].get(name) ?? units[kind].get(normalizeName(name));
    if (name && !unit)
      errors.push(createRowError(`import_${kind}_unknown`, `Unknown ${kind}`, name));
    if (unit?.isArchived)
      errors.push(createRowError('import_unit_archived', `Archived ${kind}`, name));
    return unit;
  };

  const role = cells.role ? rolesByName.get(normalizeName(cells.role)) : options.defaultRole;
  if (!role) errors.push(createRowError('import_role_unknown', 'Unknown role', cells.role));
  const needsDefaultStore = !cells.store && role !== undefined && isStoreRequired(role);
  const store = needsDefaultStore ? options.defaultStore : resolveUnit('store');
  if (needsDefaultStore && !store) {
    errors.push(createRowError('import_store_missing', `store is required for role=${role}`));
  }
  return { role, store, grade: resolveUnit('grade'), course: resolveUnit('course'), errors };
}

function listIdentityErrors(email: string, displayName: string): RowError[] {
  const errors: RowError[] = [];
  if (!email) errors.push(createRowError('import_email_missing', 'email is empty'));
  else if (!emailSchema.safeParse(email).success) {
    errors.push(createRowError('import_email_invalid', 'email is not an address', email));
  }
  if (!optionalNameSchema.safeParse(displayName).success || /\p{Cc}/u.test(displayName)) {
    errors.push(createRowError('import_name_invalid', 'displayName is too long or not valid text'));
  }
  return errors;
}

export function planImport(rows: PersonRow[], options: ImportOptions): PlannedRow[] {
  const { stores, grades, courses } = options.organization;
  const units = {
    store: indexUnits(stores),
    grade: indexUnits(grades),
    course: indexUnits(courses),
  };
  const plannedEmails = new Set<string>();

  return rows.map(({ rowNumber, cells }): PlannedRow => {
    const email = cells.email.normalize('NFKC').toLowerCase();
    const displayName = getDisplayName(cells).replace(/\s+/g, ' ');
    const row = { rowNumber, email, displayName, errors: [] };
    if (options.existingEmails.has(email)) return { row: { ...row, status: 'existing' } };
    if (formerStatuses.includes(normalizeName(cells.status)))
      return { row: { ...row, status: 'former' } };
    if (plannedEmails.has(email)) return { row: { ...row, status: 'duplicate' } };

    const { role, store, grade, course, ...assignment } = resolveAssignment(cells, units, options);
    const errors = [...listIdentityErrors(email, displayName), ...assignment.errors];
    if (!role || errors.length > 0) return { row: { ...row, status: 'invalid', errors } };

    plannedEmails.add(email);
    return {
      row: {
        ...row,
        status: 'ready',
        role,
        storeName: store?.name,
        gradeName: grade?.name,
        courseName: course?.name,
      },
      invitee: {
        email,
        displayName,
        role,
        storeId: store?.id,
        gradeId: grade?.id,
        courseId: course?.id,
      },
    };
  });
}
