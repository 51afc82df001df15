/** For tourists with a Korean passport, from secondary reports. The app shows `asOfDate` with them. */
export const ENTRY_RULES = {
  asOfDate: '2026-11-10',
  schengen: { maxDays: 90, windowDays: 180 },
  ukEta: { country: 'GB', fee: { amount: 20, currency: 'GBP' }, url: 'https://www.gov.uk/eta' },
  /** Not in operation on `asOfDate`, so it is a checklist item and not a finding. */
  etias: { url: 'https://travel-europe.europa.eu/etias' },
} as const;
