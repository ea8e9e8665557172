/** Product content: a criterion of the default template, before a set gives it a weight. */
export interface TemplateCriterion {
  title: string;
  description: string;
  /** Scores 1 to 5. Score 3 is always the standard that the job requires. */
  levelDescriptions: [string, string, string, string, string];
}
