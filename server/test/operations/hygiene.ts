import { insertStore } from '../../dev/factories/organization.js';
import { ITEM_ID, saveTemplate, submitFlaggedCheck, TODAY } from '../hygiene/arrange.js';
import { everyRole, type OperationCase, type OperationCases } from '../support/operations.js';

const reviewers: OperationCase['allowedRoles'] = ['manager', 'admin'];
const ngResults = { [ITEM_ID]: { ok: false, note: 'No towels' } };

function buildStoreReadCase(suffix: string, allowedRoles = reviewers): OperationCase {
  return {
    allowedRoles,
    otherCompany: 404,
    async arrange(testCompany) {
      await submitFlaggedCheck(testCompany);
      return { path: `/stores/${testCompany.store.id}/${suffix}` };
    },
  };
}

function buildListCase(path: string): OperationCase {
  return {
    allowedRoles: reviewers,
    async arrange(testCompany) {
      await submitFlaggedCheck(testCompany);
      return { path };
    },
  };
}

export const cases: OperationCases = {
  getHygieneTemplate: buildStoreReadCase('hygiene-template', everyRole),
  getHygieneToday: buildStoreReadCase('hygiene-today', everyRole),
  getHygieneHistory: buildStoreReadCase('hygiene-history?month=2027-03'),
  exportHygieneMonth: buildStoreReadCase('hygiene-export?month=2027-03'),
  listHygieneStatuses: buildListCase('/hygiene-statuses'),
  listHygieneFlags: buildListCase('/hygiene-flags?resolved=false'),
  saveHygieneTemplate: {
    allowedRoles: ['admin'],
    otherCompany: 404,
    arrange: ({ store }) => ({
      path: `/stores/${store.id}/hygiene-template`,
      body: {
        items: [{ label: 'Fridge', temperature: { bound: 'max', limit: 5, unit: 'C' } }],
        cutoffTime: '04:00',
        closedWeekdays: [1],
        expectedId: null,
      },
    }),
  },
  markHygieneDay: {
    allowedRoles: reviewers,
    otherCompany: 404,
    arrange: ({ store }) => ({
      path: `/stores/${store.id}/hygiene-days/${TODAY}`,
      body: { isMarkedClosed: true },
    }),
  },
  copyHygieneTemplate: {
    allowedRoles: ['admin'],
    otherCompany: 404,
    async arrange(testCompany) {
      await saveTemplate(testCompany);
      const target = await insertStore(testCompany.db, testCompany.company);
      return {
        path: `/stores/${testCompany.store.id}/hygiene-template/copy`,
        body: { storeIds: [target.id] },
      };
    },
  },
  createHygieneCheck: {
    allowedRoles: everyRole,
    otherCompany: 422,
    async arrange(testCompany) {
      await saveTemplate(testCompany);
      return {
        path: '/hygiene-checks',
        body: {
          storeId: testCompany.store.id,
          date: TODAY,
          templateVersion: 1,
          results: ngResults,
        },
      };
    },
  },
  getHygieneCheck: {
    allowedRoles: everyRole,
    otherCompany: 404,
    async arrange(testCompany) {
      const { check } = await submitFlaggedCheck(testCompany);
      return { path: `/hygiene-checks/${check.id}` };
    },
  },
  reportHygieneResults: {
    allowedRoles: everyRole,
    otherCompany: 404,
    async arrange(testCompany) {
      const { check } = await submitFlaggedCheck(testCompany);
      return { path: `/hygiene-checks/${check.id}/report`, body: { results: ngResults } };
    },
  },
  createHygieneFollowUp: {
    allowedRoles: reviewers,
    otherCompany: 404,
    async arrange(testCompany) {
      const { flag } = await submitFlaggedCheck(testCompany);
      return {
        path: `/hygiene-flags/${flag.id}/follow-ups`,
        body: { action: 'resolved', note: 'Refilled' },
      };
    },
  },
};
