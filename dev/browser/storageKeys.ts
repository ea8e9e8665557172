export const SESSION_KEY = 'noren-dev/session';
/** The Playwright flows set this to point the preview at their own server. */
export const API_URL_KEY = 'noren-dev/api-url';
