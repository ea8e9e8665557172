import { expect, it } from 'vitest';
import {
  buildEvaluatorPool,
  findDefaultEvaluator,
  type Evaluator,
  type Person,
} from '../../src/modules/periods/evaluator-rules.js';

function buildEvaluator(id: string, role: Evaluator['role'], storeId: string | null): Evaluator {
  return { id, role, storeId, displayName: id };
}

const admin = buildEvaluator('admin', 'admin', null);
const newAdmin = buildEvaluator('new-admin', 'admin', null);
const senior = buildEvaluator('senior', 'manager', 'store');
const junior = buildEvaluator('junior', 'manager', 'store');
const otherStoreUser = buildEvaluator('otherStoreUser', 'manager', 'other-store');
const staff: Person = { id: 'staff', role: 'staff', storeId: 'store' };

function findEvaluator(person: Person, evaluators: Evaluator[], chosenId: string | null = null) {
  const pool = buildEvaluatorPool(evaluators, [{ id: 'store', evaluatorId: chosenId }]);
  return findDefaultEvaluator(pool, person);
}

it("picks the store's chosen evaluator", () => {
  expect(findEvaluator(staff, [admin, senior, junior], junior.id)).toBe(junior);
});

it('picks the longest-serving manager when none is chosen', () => {
  expect(findEvaluator(staff, [admin, senior, junior])).toBe(senior);
});

it('ignores a chosen evaluator who has moved to another store', () => {
  expect(findEvaluator(staff, [admin, otherStoreUser, senior], otherStoreUser.id)).toBe(senior);
});

it('picks an admin for a store without a manager', () => {
  expect(findEvaluator(staff, [admin, otherStoreUser])).toBe(admin);
});

it('picks an admin for a manager', () => {
  expect(findEvaluator(junior, [admin, senior, junior], senior.id)).toBe(admin);
});

it('never picks the person themself', () => {
  expect(findEvaluator(admin, [admin, newAdmin])).toBe(newAdmin);
});
