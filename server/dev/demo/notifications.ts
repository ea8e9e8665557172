import type { Context } from '../../src/context.js';
import type { DemoCompany } from './organization.js';

export const seedNotifications: (
  context: Context,
  demo: DemoCompany,
) => Promise<void> = async () => {};
