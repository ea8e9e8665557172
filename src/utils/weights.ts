export const TOTAL_WEIGHT = 100;

interface Weighted {
  weight: number;
}

export function sumWeights(items: readonly Weighted[]): number {
  return items.reduce((total, { weight }) => total + weight, 0);
}

/**
 * Scales up to 100 weights to positive integers that total 100, by the largest remainder method. A weight whose
 * share is below 1 is fixed at 1, and the others share the rest. Ties go to the earlier weight.
 */
export function scaleToTotal(weights: readonly number[], total = TOTAL_WEIGHT): number[] {
  const sum = weights.reduce((a, b) => a + b, 0);
  if (weights.length === 0) return [];
  if (sum === 0) return scaleToTotal(Array<number>(weights.length).fill(1), total);

  const smallIndex = weights.findIndex((weight) => weight * total < sum);
  if (smallIndex >= 0) {
    const scaled = scaleToTotal(
      weights.filter((_, index) => index !== smallIndex),
      total - 1,
    );
    return [...scaled.slice(0, smallIndex), 1, ...scaled.slice(smallIndex)];
  }

  const floors = weights.map((weight) => Math.floor((weight * total) / sum));
  const roundedUpIndexes = weights
    .map((weight, index) => ({ index, remainder: (weight * total) % sum }))
    .sort((a, b) => b.remainder - a.remainder || a.index - b.index)
    .slice(0, total - floors.reduce((a, b) => a + b, 0))
    .map(({ index }) => index);
  return floors.map((floor, index) => (roundedUpIndexes.includes(index) ? floor + 1 : floor));
}

export function distributeEvenly(count: number): number[] {
  return scaleToTotal(Array.from({ length: count }, () => 1));
}

function applyWeights<Item extends Weighted>(items: readonly Item[], weights: number[]): Item[] {
  return items.map((item, index) => ({ ...item, weight: weights[index] ?? item.weight }));
}

export function applyScaledWeights<Item extends Weighted>(items: readonly Item[]): Item[] {
  return applyWeights(items, scaleToTotal(items.map(({ weight }) => weight)));
}

export function applyEvenWeights<Item extends Weighted>(items: readonly Item[]): Item[] {
  return applyWeights(items, distributeEvenly(items.length));
}
