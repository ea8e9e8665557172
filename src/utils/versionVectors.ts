/** The number of edits that a draft contains, by the id of the writer that made them. */
export type VersionVector = Record<string, number>;

/** `concurrent` means that each side contains an edit that the other lacks. */
export type VersionOrder = 'equal' | 'ahead' | 'behind' | 'concurrent';

function hasNewerEdit(vector: VersionVector, other: VersionVector): boolean {
  return Object.entries(vector).some(([writerId, count]) => count > (other[writerId] ?? 0));
}

export function compareVersionVectors(
  vector: VersionVector = {},
  other: VersionVector = {},
): VersionOrder {
  const isAhead = hasNewerEdit(vector, other);
  const isBehind = hasNewerEdit(other, vector);
  if (isAhead) return isBehind ? 'concurrent' : 'ahead';
  return isBehind ? 'behind' : 'equal';
}

/** Returns the vector of a new edit by `writerId` that follows every edit of `bases`. */
export function advanceVersionVector(writerId: string, bases: VersionVector[]): VersionVector {
  const merged: VersionVector = {};
  for (const [id, count] of bases.flatMap((base) => Object.entries(base))) {
    merged[id] = Math.max(merged[id] ?? 0, count);
  }
  return { ...merged, [writerId]: (merged[writerId] ?? 0) + 1 };
}
