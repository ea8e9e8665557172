export function useTabBadgeCounts(): Record<string, number> {
  return {};
}
