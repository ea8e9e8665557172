/** The comparison key of a name or title: case, character width, spacing and the apostrophe's form are ignored. */
export function normalizeName(name: string): string {
  return name.normalize('NFKC').replace(/\s+/g, ' ').replaceAll('’', "'").trim().toLowerCase();
}
