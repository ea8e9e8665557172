import type { ActorContext } from '../../../context.js';
import { writeWorkbook } from '../../../spreadsheets/write-workbook.js';
import { requireRole } from '../../auth/actor.js';
import { listActiveUnits } from '../coverage.js';
import { listPublishedCriteria } from '../published-criteria.js';
import { getSetId, indexBySet } from '../rules.js';
import { criteriaColumns } from './columns.js';

const narrowColumns: unknown[] = [
  criteriaColumns.grade,
  criteriaColumns.course,
  criteriaColumns.weight,
];

/** Writes one row per published criterion. With nothing published, the header serves as a blank form. */
export async function exportCriteria(context: ActorContext): Promise<Buffer> {
  requireRole(context.actor, 'admin');
  const grades = await listActiveUnits(context, 'grade');
  const courses = await listActiveUnits(context, 'course');
  const publishedBySet = indexBySet(await listPublishedCriteria(context, context.actor.companyId));

  const rows = grades.flatMap((grade) =>
    courses.flatMap((course) => {
      const published = publishedBySet.get(getSetId({ gradeId: grade.id, courseId: course.id }));
      return (published?.criteria ?? []).map(
        ({ title, weight, description, levelDescriptions }) => [
          grade.name,
          course.name,
          title,
          weight,
          description,
          ...levelDescriptions,
        ],
      );
    }),
  );
  const columns = Object.values(criteriaColumns).map((column) => ({
    header: column.headers[0],
    width: narrowColumns.includes(column) ? 14 : 48,
  }));
  return writeWorkbook([{ name: 'Criteria', columns, rows }]);
}
