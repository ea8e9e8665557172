import type { Schemas } from '@/services/api/types';

/** A Wednesday. The app counts from the response's `asOf`, so no test depends on the real date. */
export const HYGIENE_DATE = '2027-03-10';
const TEN_IN_NEW_YORK = '2027-03-10T15:00:00.000Z';

export const toiletsItem: Schemas['HygieneItem'] = { id: 'item-1', label: 'Toilets' };
export const freezerItem: Schemas['HygieneItem'] = {
  id: 'item-2',
  label: 'Freezer',
  temperature: { bound: 'max', limit: -15, unit: 'C' },
};

export function buildTemplate(
  overrides: Partial<Schemas['HygieneTemplate']> = {},
): Schemas['HygieneTemplate'] {
  return {
    id: 'template-1',
    storeId: 'store-1',
    storeName: 'Riverside',
    version: 1,
    cutoffTime: '05:00',
    closedWeekdays: [],
    items: [toiletsItem],
    ...overrides,
  };
}

export function buildFlag(overrides: Partial<Schemas['HygieneFlag']> = {}): Schemas['HygieneFlag'] {
  return {
    id: 'flag-1',
    checkId: 'check-1',
    storeId: 'store-1',
    storeName: 'Riverside',
    date: HYGIENE_DATE,
    item: toiletsItem,
    resolvedAt: null,
    followUps: [
      {
        id: 1,
        action: 'reported',
        author: { name: 'Kei Tanaka', isSharedTablet: false },
        note: 'No soap',
        reading: null,
        photoPath: null,
        createdAt: TEN_IN_NEW_YORK,
      },
    ],
    allowedActions: ['note', 'resolve'],
    ...overrides,
  };
}

export function buildCheck(
  overrides: Partial<Schemas['HygieneCheck']> = {},
): Schemas['HygieneCheck'] {
  return {
    id: 'check-1',
    storeId: 'store-1',
    storeName: 'Riverside',
    timeZone: 'America/New_York',
    date: HYGIENE_DATE,
    userId: 'user-2',
    author: { name: 'Kei Tanaka', isSharedTablet: false },
    templateVersion: 1,
    items: [toiletsItem],
    results: { [toiletsItem.id]: { ok: true } },
    flags: [],
    isLate: false,
    submittedAt: TEN_IN_NEW_YORK,
    ...overrides,
  };
}

export function buildToday(
  overrides: Partial<Schemas['HygieneToday']> = {},
): Schemas['HygieneToday'] {
  return {
    asOf: TEN_IN_NEW_YORK,
    date: HYGIENE_DATE,
    timeZone: 'America/New_York',
    template: buildTemplate(),
    isClosed: false,
    check: null,
    recentChecks: overrides.check ? [overrides.check] : [],
    ...overrides,
  };
}

export function buildStoreStatus(
  overrides: Partial<Schemas['HygieneStoreStatus']> = {},
): Schemas['HygieneStoreStatus'] {
  return {
    storeId: 'store-1',
    storeName: 'Riverside',
    date: HYGIENE_DATE,
    itemCount: 1,
    isSubmitted: false,
    isClosed: false,
    unresolvedFlagCount: 0,
    ...overrides,
  };
}

export function buildHistory(days: Schemas['HygieneDay'][]): Schemas['HygieneHistory'] {
  return {
    storeName: 'Riverside',
    timeZone: 'America/New_York',
    month: '2027-03',
    firstMonth: '2027-01',
    today: HYGIENE_DATE,
    days,
  };
}
