import { sql } from 'drizzle-orm';
import { evaluationEvents, evaluations } from '../../evaluations/tables.js';

/**
 * Who gave the first-level scores, or who will. It differs from `evaluatorId` when the evaluation was reassigned
 * after they were submitted.
 */
export const firstLevelAuthorId = sql`coalesce((
  select ${evaluationEvents.actorId} from ${evaluationEvents}
  where ${evaluationEvents.evaluationId} = ${evaluations.id} and ${evaluations.stage} in ('final', 'done')
    and ${evaluationEvents.action} = 'submitted' and ${evaluationEvents.fromStage} = 'first'
  order by ${evaluationEvents.id} desc limit 1
), ${evaluations.evaluatorId})`;
