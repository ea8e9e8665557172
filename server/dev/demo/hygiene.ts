import { randomUUID } from 'node:crypto';
import { TZDate } from '@date-fns/tz';
import type { Context } from '../../src/context.js';
import { addDays, DAY_MS, getWeekday, HOUR_MS } from '../../src/dates.js';
import { DEFAULT_CUTOFF_TIME, getHygieneDate } from '../../src/modules/hygiene/hygiene-date.js';
import {
  hygieneChecks,
  hygieneClosedDays,
  hygieneFlags,
  hygieneFollowUps,
  hygieneTemplates,
  type HygieneItem,
  type HygieneResult,
} from '../../src/modules/hygiene/tables.js';
import type { Store } from '../../src/modules/organization/tables.js';
import type { User } from '../../src/modules/users/tables.js';
import { insertPhoto } from '../factories/media.js';
import {
  demoHistories,
  demoItems,
  type DemoIncident,
  type DemoStoreHistory,
} from './hygiene-content.js';
import type { DemoCompany } from './organization.js';

const HISTORY_DAY_COUNT = 43;

type NewCheck = typeof hygieneChecks.$inferInsert & { id: string };

/** A mid-morning time that differs from day to day. */
function getMorningMs(date: string, timeZone: string): number {
  const [year = 0, month = 1, day = 1] = date.split('-').map(Number);
  return new TZDate(year, month - 1, day, 9, 15 + ((day * 13) % 70), timeZone).getTime();
}

function clampToNow({ now }: Context, instantMs: number): Date {
  return new Date(Math.min(instantMs, now.getTime()));
}

function buildOkResult(usualReading: number | undefined, daysAgo: number): HygieneResult {
  if (usualReading === undefined) return { ok: true };
  const variation = ((daysAgo * 7) % 15) / 10;
  return { ok: true, reading: Number((usualReading + variation).toFixed(1)) };
}

async function buildNgResult(
  context: Context,
  { reading, note, photoSvg }: DemoIncident,
  check: NewCheck,
  author: User,
): Promise<HygieneResult> {
  if (!photoSvg) return { ok: false, reading, note };
  const photoPath = await insertPhoto(context, author, {
    image: Buffer.from(photoSvg),
    holderId: `hygiene_check:${check.id}`,
  });
  return { ok: false, reading, note, photoPath };
}

function buildFlagRows(
  context: Context,
  { note, reading, followUpNote, resolutionNote }: DemoIncident,
  check: NewCheck,
  item: HygieneItem,
  manager: User,
) {
  const { companyId, storeId, date, userId, submittedAt } = check;
  const flagId = randomUUID();
  const buildManagerEntry = (action: 'noted' | 'resolved', text: string, hourCount: number) => ({
    userId: manager.id,
    action,
    note: text,
    createdAt: clampToNow(context, submittedAt.getTime() + hourCount * HOUR_MS),
  });
  const { photoPath } = check.results[item.id] ?? {};
  const resolution = resolutionNote ? buildManagerEntry('resolved', resolutionNote, 5) : undefined;
  const entries = [
    { userId, action: 'reported' as const, note, reading, photoPath, createdAt: submittedAt },
    ...(followUpNote ? [buildManagerEntry('noted', followUpNote, 2)] : []),
    ...(resolution ? [resolution] : []),
  ];
  return {
    flag: {
      id: flagId,
      companyId,
      storeId,
      date,
      checkId: check.id,
      itemId: item.id,
      item,
      resolvedAt: resolution?.createdAt,
    },
    followUps: entries.map((entry) => ({ ...entry, companyId, flagId })),
  };
}

/** Today and the days of incidents have a check on any weekday, so the demo shows them whenever it is seeded. */
function hasCheck(history: DemoStoreHistory, daysAgo: number, date: string): boolean {
  if (daysAgo === 0) return history.isSubmittedToday;
  if (history.incidents.some((incident) => incident.daysAgo === daysAgo)) return true;
  const isClosed =
    history.closedWeekdays.includes(getWeekday(date)) || history.closedDaysAgo.includes(daysAgo);
  return !isClosed && !history.missedDaysAgo.includes(daysAgo);
}

async function seedStore(
  context: Context,
  demo: DemoCompany,
  store: Store,
  history: DemoStoreHistory,
): Promise<void> {
  const { db, now } = context;
  const owner = { companyId: store.companyId, storeId: store.id };
  const today = getHygieneDate(now, store.timeZone, DEFAULT_CUTOFF_TIME);
  const members = demo.users.filter((user) => user.storeId === store.id);
  const manager = members.find((user) => user.role === 'manager') ?? demo.getUser('alex');
  const templateId = randomUUID();
  const items = demoItems.map(({ key, usualReading, ...item }) => ({
    key,
    usualReading,
    item: { ...item, id: randomUUID() },
  }));

  const checks: NewCheck[] = [];
  const flagRows: ReturnType<typeof buildFlagRows>[] = [];
  for (let daysAgo = 0; daysAgo <= HISTORY_DAY_COUNT; daysAgo++) {
    const date = addDays(today, -daysAgo);
    if (!hasCheck(history, daysAgo, date)) continue;
    const isLate = history.lateDaysAgo.includes(daysAgo);
    const author = members[(daysAgo * 5 + 1) % members.length] ?? manager;
    const check: NewCheck = {
      ...owner,
      id: randomUUID(),
      date,
      templateId,
      userId: author.id,
      results: {},
      isLate,
      submittedAt: clampToNow(context, getMorningMs(date, store.timeZone) + (isLate ? DAY_MS : 0)),
    };
    for (const { key, usualReading, item } of items) {
      const incident = history.incidents.find(
        (other) => other.daysAgo === daysAgo && other.itemKey === key,
      );
      check.results[item.id] = incident
        ? await buildNgResult(context, incident, check, author)
        : buildOkResult(usualReading, daysAgo);
      if (incident) flagRows.push(buildFlagRows(context, incident, check, item, manager));
    }
    checks.push(check);
  }

  await db.insert(hygieneTemplates).values({
    ...owner,
    id: templateId,
    version: 1,
    items: items.map(({ item }) => item),
    cutoffTime: DEFAULT_CUTOFF_TIME,
    closedWeekdays: history.closedWeekdays,
    createdAt: new Date(getMorningMs(addDays(today, -HISTORY_DAY_COUNT), store.timeZone)),
  });
  await db
    .insert(hygieneClosedDays)
    .values(history.closedDaysAgo.map((daysAgo) => ({ ...owner, date: addDays(today, -daysAgo) })));
  await db.insert(hygieneChecks).values(checks);
  await db.insert(hygieneFlags).values(flagRows.map(({ flag }) => flag));
  await db.insert(hygieneFollowUps).values(flagRows.flatMap(({ followUps }) => followUps));
}

export async function seedHygiene(context: Context, demo: DemoCompany): Promise<void> {
  for (const store of demo.stores) {
    const history = demoHistories[store.name];
    if (history) await seedStore(context, demo, store, history);
  }
}
