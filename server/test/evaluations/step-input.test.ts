import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { getDefaultRating } from '../../src/modules/evaluations/scoring.js';
import { startTestServer } from '../support/test-server.js';
import { createEvaluationFixture } from './evaluation-fixture.js';

const server = await startTestServer();

describe('goals', () => {
  it.each([
    [[50, 40]],
    [[60, 50]],
    [[33.5, 33.5, 33]],
    [[150, -50]],
    [[100, 0]],
    [[]],
    [[20, 20, 20, 20, 10, 10]],
  ])('refuses the weights %j', async (weights) => {
    const { evaluation, staff } = await createEvaluationFixture(server);

    const response = await evaluation.submit(staff, {
      goals: weights.map((weight) => ({ text: 'Goal', weight })),
    });

    expect(response.status).toBe(422);
  });

  it('refuses a blank goal', async () => {
    const { evaluation, staff } = await createEvaluationFixture(server);

    const { body } = await evaluation.submit(staff, { goals: [{ text: '  ', weight: 100 }] });

    expect(Object.keys(body.fieldErrors)).toEqual(['goals.0.text']);
  });
});

describe('scores', () => {
  it.each([[[0, 3]], [[6, 3]], [[3.5, 3]], [[3]], [[]]])(
    'refuses %j for two criteria',
    async (values) => {
      const { evaluation, staff } = await createEvaluationFixture(server, { stage: 'self' });

      const response = await evaluation.submit(staff, {
        scores: evaluation.buildScores(...values),
      });

      expect(response.status).toBe(422);
    },
  );

  it('refuses a score for an unknown criterion', async () => {
    const { evaluation, staff } = await createEvaluationFixture(server, { stage: 'self' });
    const scores = { ...evaluation.buildScores(3, 3), [randomUUID()]: 3 };

    expect((await evaluation.submit(staff, { scores })).body.code).toBe('scores_incomplete');
  });

  it('refuses a note for an unknown criterion', async () => {
    const { evaluation, staff } = await createEvaluationFixture(server, { stage: 'self' });

    expect((await evaluation.submit(staff, { notes: { [randomUUID()]: 'Note' } })).status).toBe(
      422,
    );
  });

  it('stores the notes that are not blank', async () => {
    const { evaluation, staff } = await createEvaluationFixture(server, { stage: 'self' });
    const notes = Object.fromEntries(
      evaluation.criteria.map(({ id }, index) => [id, index === 0 ? 'Note' : ' ']),
    );

    const { body } = await evaluation.submit(staff, { notes });

    expect(Object.values(body.selfNotes)).toEqual(['Note']);
  });
});

describe('rating', () => {
  it.each([
    { weights: [60, 40], values: [5, 3], weightedScore: 4.2 },
    { weights: [70, 20, 10], values: [3, 5, 4], weightedScore: 3.5 },
  ])(
    'gives $weightedScore and A for $values at $weights',
    async ({ weights, values, weightedScore }) => {
      const { evaluation, admin } = await createEvaluationFixture(server, {
        stage: 'final',
        weights,
      });

      const { body } = await evaluation.submit(admin, {
        scores: evaluation.buildScores(...values),
      });

      expect(body).toMatchObject({ stage: 'done', weightedScore, finalRating: 'A' });
    },
  );

  it.each([
    [4.5, 'S'],
    [4.49, 'A'],
    [3.49, 'B'],
    [2.5, 'B'],
    [2.49, 'C'],
    [1.5, 'C'],
    [1.49, 'D'],
  ])('defaults %d to %s', (weightedScore, rating) => {
    expect(getDefaultRating(weightedScore)).toBe(rating);
  });

  it('stores the default rating beside an override and its note', async () => {
    const { evaluation, admin } = await createEvaluationFixture(server, { stage: 'final' });

    const { body } = await evaluation.submit(admin, {
      finalRating: 'A',
      ratingNote: 'Ran two stores',
    });

    expect(body).toMatchObject({
      defaultRating: 'B',
      finalRating: 'A',
      ratingNote: 'Ran two stores',
    });
  });

  it('ignores a rating from the evaluator', async () => {
    const { evaluation, manager } = await createEvaluationFixture(server, { stage: 'first' });

    await evaluation.submit(manager, { finalRating: 'S' });

    expect((await evaluation.getRow()).finalRating).toBeNull();
  });
});
