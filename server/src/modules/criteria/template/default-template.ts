import { randomUUID } from 'node:crypto';
import type { Criterion } from '../schemas.js';
import { floorCriteria } from './floor-criteria.js';
import { kitchenCriteria } from './kitchen-criteria.js';
import { sharedCriteria } from './shared-criteria.js';

const templateCriteria = { ...kitchenCriteria, ...floorCriteria, ...sharedCriteria };

type CriterionKey = keyof typeof templateCriteria;

export interface TemplateSet {
  gradeName: string;
  courseName: string;
  criteria: Criterion[];
}

/** From the lowest grade to the highest. */
export const TEMPLATE_GRADE_NAMES = ['Trainee', 'Staff', 'Senior', 'Manager'] as const;
export const TEMPLATE_COURSE_NAMES = ['Kitchen', 'Floor'] as const;

type WeightsByGrade = Record<(typeof TEMPLATE_GRADE_NAMES)[number], [CriterionKey, number][]>;

const weightsByCourse: Record<(typeof TEMPLATE_COURSE_NAMES)[number], WeightsByGrade> = {
  Kitchen: {
    Trainee: [
      ['foodSafety', 25],
      ['recipeAccuracy', 20],
      ['prep', 15],
      ['learning', 20],
      ['reliability', 20],
    ],
    Staff: [
      ['recipeAccuracy', 25],
      ['speedAtPeak', 20],
      ['foodSafety', 20],
      ['teamwork', 15],
      ['stationUpkeep', 10],
      ['reliability', 10],
    ],
    Senior: [
      ['speedAtPeak', 25],
      ['recipeAccuracy', 15],
      ['foodSafety', 15],
      ['runningThePass', 15],
      ['coaching', 15],
      ['wasteControl', 10],
      ['teamwork', 5],
    ],
    Manager: [
      ['safetyManagement', 20],
      ['foodCost', 20],
      ['qualityStandards', 15],
      ['peopleDevelopment', 15],
      ['leadership', 10],
      ['staffing', 10],
      ['runningThePass', 10],
    ],
  },
  Floor: {
    Trainee: [
      ['guestWelcome', 25],
      ['orderAccuracy', 20],
      ['diningRoomUpkeep', 15],
      ['learning', 20],
      ['reliability', 20],
    ],
    Staff: [
      ['orderAccuracy', 25],
      ['guestWelcome', 20],
      ['sectionAtPeak', 20],
      ['menuKnowledge', 15],
      ['teamwork', 10],
      ['reliability', 10],
    ],
    Senior: [
      ['sectionAtPeak', 25],
      ['complaintHandling', 15],
      ['runningTheFloor', 15],
      ['coaching', 15],
      ['menuKnowledge', 10],
      ['recommendations', 10],
      ['teamwork', 10],
    ],
    Manager: [
      ['guestSatisfaction', 20],
      ['salesAndCash', 20],
      ['peopleDevelopment', 15],
      ['staffing', 15],
      ['leadership', 10],
      ['runningTheFloor', 10],
      ['complaintHandling', 10],
    ],
  },
};

/** Returns one set per grade and course. Each call generates new criterion ids. */
export function buildTemplateSets(): TemplateSet[] {
  return TEMPLATE_GRADE_NAMES.flatMap((gradeName) =>
    TEMPLATE_COURSE_NAMES.map((courseName) => ({
      gradeName,
      courseName,
      criteria: weightsByCourse[courseName][gradeName].map(([key, weight]) => ({
        id: randomUUID(),
        ...templateCriteria[key],
        weight,
      })),
    })),
  );
}
