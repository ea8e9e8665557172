import { randomUUID } from 'node:crypto';
import { TZDate } from '@date-fns/tz';
import type { Context } from '../../src/context.js';
import { addDays, DAY_MS, HOUR_MS } from '../../src/dates.js';
import { DEFAULT_CUTOFF_TIME, getHygieneDate } from '../../src/modules/hygiene/hygiene-date.js';
import {
  hygieneChecks,
  hygieneFlags,
  hygieneFollowUps,
  hygieneTemplates,
  type HygieneResult,
} from '../../src/modules/hygiene/tables.js';
import type { Store } from '../../src/modules/organization/tables.js';
import {
  demoHistories,
  demoItems,
  getDemoItem,
  type DemoIncident,
  type DemoItemKey,
  type DemoStoreHistory,
} from './hygiene-content.js';
import type { DemoCompany } from './organization.js';

const HISTORY_DAY_COUNT = 43;

function buildResult(key: DemoItemKey, daysAgo: number, incident?: DemoIncident): HygieneResult {
  if (incident) return { ok: false, reading: incident.reading, note: incident.note };
  const { usualReading } = getDemoItem(key);
  if (usualReading === undefined) return { ok: true };
  const variation = ((daysAgo * 7) % 15) / 10;
  return { ok: true, reading: Number((usualReading + variation).toFixed(1)) };
}

/** A mid-morning time that differs from day to day. */
function getCheckInstant(date: string, daysAgo: number, timeZone: string): number {
  const [year = 0, month = 1, day = 1] = date.split('-').map(Number);
  return new TZDate(year, month - 1, day, 9, 15 + ((daysAgo * 13) % 70), timeZone).getTime();
}

async function seedStore(
  { db, now }: Context,
  demo: DemoCompany,
  store: Store,
  history: DemoStoreHistory,
): Promise<void> {
  const owner = { companyId: store.companyId, storeId: store.id };
  const today = getHygieneDate(now, store.timeZone, DEFAULT_CUTOFF_TIME);
  const clampToNow = (instantMs: number) => new Date(Math.min(instantMs, now.getTime()));
  const members = demo.users.filter((user) => user.storeId === store.id);
  const manager = members.find((user) => user.role === 'manager') ?? demo.getUser('alex');
  const items = (Object.keys(demoItems) as DemoItemKey[]).map((key) => {
    const { label, temperature } = getDemoItem(key);
    return { key, item: { id: randomUUID(), label, temperature } };
  });

  const templateId = randomUUID();
  const checks: (typeof hygieneChecks.$inferInsert)[] = [];
  const flags: (typeof hygieneFlags.$inferInsert)[] = [];
  const followUps: (typeof hygieneFollowUps.$inferInsert)[] = [];

  for (let daysAgo = history.isSubmittedToday ? 0 : 1; daysAgo <= HISTORY_DAY_COUNT; daysAgo++) {
    if (history.missedDaysAgo.includes(daysAgo)) continue;
    const date = addDays(today, -daysAgo);
    const isLate = history.lateDaysAgo.includes(daysAgo);
    const submittedMs = getCheckInstant(date, daysAgo, store.timeZone) + (isLate ? DAY_MS : 0);
    const userId = (members[(daysAgo * 4 + 1) % members.length] ?? manager).id;
    const checkId = randomUUID();
    const results: Record<string, HygieneResult> = {};

    for (const { key, item } of items) {
      const incident = history.incidents.find(
        (other) => other.daysAgo === daysAgo && other.itemKey === key,
      );
      results[item.id] = buildResult(key, daysAgo, incident);
      if (!incident) continue;

      const flagId = randomUUID();
      const { note, reading, followUpNote, resolutionNote } = incident;
      const resolvedAt = resolutionNote ? clampToNow(submittedMs + 5 * HOUR_MS) : null;
      flags.push({ ...owner, id: flagId, date, checkId, itemId: item.id, item, resolvedAt });

      const thread = { companyId: store.companyId, flagId, userId: manager.id };
      const createdAt = clampToNow(submittedMs);
      followUps.push({ ...thread, userId, action: 'reported', note, reading, createdAt });
      if (followUpNote) {
        const notedAt = clampToNow(submittedMs + 2 * HOUR_MS);
        followUps.push({ ...thread, action: 'noted', note: followUpNote, createdAt: notedAt });
      }
      if (resolutionNote && resolvedAt) {
        followUps.push({
          ...thread,
          action: 'resolved',
          note: resolutionNote,
          createdAt: resolvedAt,
        });
      }
    }
    const submittedAt = clampToNow(submittedMs);
    checks.push({ ...owner, id: checkId, date, templateId, userId, results, isLate, submittedAt });
  }

  await db.insert(hygieneTemplates).values({
    ...owner,
    id: templateId,
    version: 1,
    items: items.map(({ item }) => item),
    cutoffTime: DEFAULT_CUTOFF_TIME,
    createdAt: new Date(getCheckInstant(addDays(today, -HISTORY_DAY_COUNT), 0, store.timeZone)),
  });
  await db.insert(hygieneChecks).values(checks);
  await db.insert(hygieneFlags).values(flags);
  await db.insert(hygieneFollowUps).values(followUps);
}

export async function seedHygiene(context: Context, demo: DemoCompany): Promise<void> {
  for (const store of demo.stores) {
    const history = demoHistories[store.name];
    if (history) await seedStore(context, demo, store, history);
  }
}
