export const criteria = {};

export const criteriaErrors = {};
