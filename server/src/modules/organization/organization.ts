import type { ActorContext } from '../../context.js';
import type { Organization } from './schemas.js';
import { listStores } from './stores.js';
import { listUnits } from './unit-queries.js';

export async function getOrganization(context: ActorContext): Promise<Organization> {
  return {
    stores: await listStores(context),
    grades: await listUnits(context, 'grade'),
    courses: await listUnits(context, 'course'),
  };
}
