export const spreadsheetsErrors = {};
