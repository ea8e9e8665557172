export const users = {};

export const usersErrors = {};
