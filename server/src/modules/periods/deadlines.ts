export const deadlineStages = ['goals', 'self', 'first'] as const;
export type DeadlineStage = (typeof deadlineStages)[number];

export const deadlineFields = {
  goals: 'goalDeadline',
  self: 'selfDeadline',
  first: 'firstDeadline',
} as const;
