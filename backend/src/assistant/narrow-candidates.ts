/** Filters by each preference in turn, ignoring one that no remaining candidate meets. */
export function narrowCandidates<T>(
  candidates: T[],
  ...preferences: ((candidate: T) => boolean)[]
): T[] {
  return preferences.reduce(
    (remaining, isPreferred) =>
      remaining.some(isPreferred) ? remaining.filter(isPreferred) : remaining,
    candidates,
  );
}
