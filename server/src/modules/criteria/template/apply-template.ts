import type { ActorContext } from '../../../context.js';
import { requireRole } from '../../auth/actor.js';
import { createUnit, reorderUnits } from '../../organization/unit-changes.js';
import { listUnits } from '../../organization/unit-queries.js';
import { insertVersions, lockCompanyCriteria } from '../publish.js';
import { listPublishedCriteria } from '../published-criteria.js';
import { findByName, getSetId, indexBySet } from '../rules.js';
import type { CriteriaTemplate } from '../schemas.js';
import {
  buildTemplateSets,
  TEMPLATE_COURSE_NAMES,
  TEMPLATE_GRADE_NAMES,
} from './default-template.js';

/** Matches the template's grades and courses to the company's by name. */
async function matchTemplate(context: ActorContext) {
  const grades = await listUnits(context, 'grade');
  const courses = await listUnits(context, 'course');
  const publishedBySet = indexBySet(await listPublishedCriteria(context, context.actor.companyId));

  const matches = buildTemplateSets().map((set) => {
    const grade = findByName(grades, set.gradeName);
    const course = findByName(courses, set.courseName);
    const key = grade && course && { gradeId: grade.id, courseId: course.id };
    let status: CriteriaTemplate['sets'][number]['status'] = 'missing';
    if (grade?.isArchived || course?.isArchived) status = 'archived';
    else if (key && publishedBySet.has(getSetId(key))) status = 'published';
    return { key, set: { ...set, status } };
  });
  return {
    matches,
    newGradeNames: TEMPLATE_GRADE_NAMES.filter((name) => !findByName(grades, name)),
    newCourseNames: TEMPLATE_COURSE_NAMES.filter((name) => !findByName(courses, name)),
  };
}

export async function getCriteriaTemplate(context: ActorContext): Promise<CriteriaTemplate> {
  requireRole(context.actor, 'admin');
  const { matches, ...newNames } = await matchTemplate(context);
  return { ...newNames, sets: matches.map(({ set }) => set) };
}

/** Puts each new grade directly below the template's next higher one, keeping the existing order. */
async function createMissingGrades(context: ActorContext): Promise<void> {
  const grades = await listUnits(context, 'grade');
  let insertionIndex = grades.length;
  for (const name of TEMPLATE_GRADE_NAMES.toReversed()) {
    const existing = findByName(grades, name);
    if (existing) insertionIndex = grades.indexOf(existing);
    else grades.splice(insertionIndex, 0, await createUnit(context, 'grade', { name }));
  }
  await reorderUnits(
    context,
    'grade',
    grades.map(({ id }) => id),
  );
}

/** Creates the missing grades and courses, and publishes each set that has no version yet. */
export async function applyCriteriaTemplate(
  context: ActorContext,
): Promise<{ publishedSetCount: number }> {
  requireRole(context.actor, 'admin');
  await lockCompanyCriteria(context);

  const { newGradeNames, newCourseNames } = await matchTemplate(context);
  if (newGradeNames.length > 0) await createMissingGrades(context);
  for (const name of newCourseNames) await createUnit(context, 'course', { name });

  const { matches } = await matchTemplate(context);
  const newVersions = matches.flatMap(({ key, set }) =>
    key && set.status === 'missing' ? { ...key, criteria: set.criteria, previous: undefined } : [],
  );
  await insertVersions(context, newVersions);
  return { publishedSetCount: newVersions.length };
}
