/** Changing a key or a stored shape needs a migration: drafts and the queue must open in every later release. */
export function getStorageKeys(userId: string) {
  const prefix = `noren/v1/users/${userId}`;
  return { cache: `${prefix}/cache`, queue: `${prefix}/queue`, draftPrefix: `${prefix}/drafts/` };
}
