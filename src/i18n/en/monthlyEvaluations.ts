export const monthlyEvaluations = {};

export const monthlyEvaluationsErrors = {};
