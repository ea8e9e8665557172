export const periods = {};

export const periodsErrors = {};
