interface PendingEdit {
  input: { path: { id: string }; body: object };
}

/** Returns `record` as it will be once its queued edits are sent. `edits` may hold other records' edits too. */
export function applyPendingEdits<Item extends { id: string }>(
  record: Item,
  edits: PendingEdit[],
): Item {
  return edits
    .filter(({ input }) => input.path.id === record.id)
    .reduce((edited, { input }) => ({ ...edited, ...input.body }), record);
}
