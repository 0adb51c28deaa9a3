/** Returns the largest fixed prize in `rules`, for keno lines of `spots` numbers when it is given. */
export function findTopPrizeCents(rules, spots) {
  const divisions = rules.divisions.filter((division) => !spots || division.spots === spots);
  return Math.max(...divisions.map((division) => division.prizeCents ?? 0));
}
