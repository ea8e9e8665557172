export const hygiene = {};

export const hygieneErrors = {};
