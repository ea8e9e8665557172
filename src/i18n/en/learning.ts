export const learning = {};

export const learningErrors = {};
