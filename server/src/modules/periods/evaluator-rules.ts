import type { User } from '../users/tables.js';

export type Person = Pick<User, 'id' | 'role' | 'storeId'>;
export type Evaluator = Person & Pick<User, 'displayName'>;

/** A company's active managers and admins. Each list has the longest-serving first. */
export interface EvaluatorPool {
  byId: Map<string, Evaluator>;
  admins: Evaluator[];
  managersByStoreId: Map<string, Evaluator[]>;
  chosenIdByStoreId: Map<string, string | null>;
}

export function buildEvaluatorPool(
  evaluators: Evaluator[],
  stores: { id: string; evaluatorId: string | null }[],
): EvaluatorPool {
  const managersByStoreId = new Map(stores.map(({ id }): [string, Evaluator[]] => [id, []]));
  for (const evaluator of evaluators) {
    if (evaluator.role === 'manager' && evaluator.storeId) {
      managersByStoreId.get(evaluator.storeId)?.push(evaluator);
    }
  }
  return {
    byId: new Map(evaluators.map((evaluator) => [evaluator.id, evaluator])),
    admins: evaluators.filter(({ role }) => role === 'admin'),
    managersByStoreId,
    chosenIdByStoreId: new Map(stores.map(({ id, evaluatorId }) => [id, evaluatorId])),
  };
}

export function canEvaluate(evaluator: Evaluator | undefined, person: Person): boolean {
  if (!evaluator || evaluator.id === person.id) return false;
  return (
    evaluator.role === 'admin' || (person.storeId !== null && evaluator.storeId === person.storeId)
  );
}

export function hasFinalizer(pool: EvaluatorPool, person: Person): boolean {
  return pool.admins.some(({ id }) => id !== person.id);
}

/** The store's chosen evaluator, else its longest-serving manager, else an admin. Only staff get a manager. */
export function findDefaultEvaluator(pool: EvaluatorPool, person: Person): Evaluator | undefined {
  const chosenId = person.storeId && pool.chosenIdByStoreId.get(person.storeId);
  const candidates = [
    chosenId ? pool.byId.get(chosenId) : undefined,
    ...(person.storeId ? (pool.managersByStoreId.get(person.storeId) ?? []) : []),
    ...pool.admins,
  ];
  return candidates.find(
    (candidate) =>
      canEvaluate(candidate, person) && (person.role === 'staff' || candidate?.role === 'admin'),
  );
}
