export const invites = {};

export const invitesErrors = {};
