export const DEMO_EMAIL_DOMAIN = 'harbortable.example';
export const DEMO_PASSWORD = 'noren-demo-2468';

/** The local part of each role's demo address. */
export const demoLogins = { admin: 'alex', manager: 'sam', staff: 'mina' };
