import { eq, sql, type SQL } from 'drizzle-orm';
import type { ActorContext } from '../../context.js';
import { selectIsoInstant, selectJsonObject, selectJsonRows } from '../../db/json-sql.js';
import { definePreparedQuery, getOnlyRow } from '../../db/queries.js';
import { companies, stores } from '../organization/tables.js';
import { selectShiftMinutes } from '../shifts/rule-sql.js';
import { users, type Role } from '../users/tables.js';
import { selectOverview, setupSteps } from './overview-sql.js';
import { selectTasks } from './task-sql.js';
import { companyScope, now, storeScope } from './viewer-sql.js';

/** A shift lasts under a day, so the bound on `starts_at` only shortens the index scan. */
const nextShifts = sql`
  select shift.id, shift.date, shift.start, shift."end", shift.position,
    ${selectIsoInstant(sql`shift.starts_at`)} as "startsAt", ${selectShiftMinutes()} as "minuteCount",
    shift.changed_at is not null as "isChanged"
  from shifts as shift
  where shift.user_id = users.id and shift.starts_at > ${now} - interval '1 day' and shift.ends_at > ${now}
    and (select confirmed_at is not null from shift_months where id = shift.shift_month_id)
  order by shift.starts_at limit 3`;

const newPosts = sql`
  select post.id, post.title, (select name from stores as store where store.id = post.store_id) as "storeName",
    post.photo_paths[1] as "photoPath", ${selectIsoInstant(sql`post.created_at`)} as "createdAt"
  from knowledge_posts as post
  where post.company_id = users.company_id and post.created_at > ${now} - interval '30 days'
  order by post.created_at desc, post.id desc limit 3`;

const unreadCount = sql`(select count(*) from notifications where user_id = users.id and read_at is null)`;

function defineHomeQuery(role: Role, roleFields: Record<string, SQL>) {
  const home = selectJsonObject({
    tasks: selectJsonRows(selectTasks(role)),
    shifts: selectJsonRows(nextShifts),
    posts: selectJsonRows(newPosts),
    unreadCount,
    ...roleFields,
  });
  return definePreparedQuery((db) =>
    db
      .select({ json: sql<string>`${home}::text` })
      .from(users)
      .innerJoin(companies, eq(companies.id, users.companyId))
      .leftJoin(stores, eq(stores.id, users.storeId))
      .where(eq(users.id, sql.placeholder('userId')))
      .prepare(`select_${role}_home`),
  );
}

const homeQueries = {
  staff: defineHomeQuery('staff', {}),
  manager: defineHomeQuery('manager', { overview: selectOverview(storeScope) }),
  admin: defineHomeQuery('admin', { overview: selectOverview(companyScope), setup: setupSteps }),
};

/** Returns `Home` as JSON text, built by one prepared statement per role. */
export async function getHomeJson(context: ActorContext): Promise<string> {
  const query = homeQueries[context.actor.role](context.db);
  return getOnlyRow(await query.execute({ userId: context.actor.id, now: context.now })).json;
}
