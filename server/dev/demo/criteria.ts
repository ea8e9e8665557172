import type { Context } from '../../src/context.js';
import type { DemoCompany } from './organization.js';

export const seedCriteria: (context: Context, demo: DemoCompany) => Promise<void> = async () => {};
