/** The most activities of each category that one day gets, which keeps a day varied. */
export const DAILY_QUOTAS = {
  lunch: 1,
  dinner: 1,
  snack: 1,
  drink: 1,
  museum: 2,
  worship: 2,
  park: 2,
  view: 2,
  excursion: 1,
  cruise: 1,
  shop: 2,
  other: 12,
};

export type ActivityCategory = keyof typeof DAILY_QUOTAS;

export function getCategoryIndex(category: ActivityCategory): number {
  return Object.keys(DAILY_QUOTAS).indexOf(category);
}
