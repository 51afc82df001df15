const COUNTRY_CODES = { paris: 'FR', interlaken: 'CH', rome: 'IT', london: 'GB' };

const COUNTRY_DEFAULTS = {
  schengen: true,
  currency: 'EUR',
  plugTypes: ['C', 'F'],
  foodEurLow: 30,
  foodEurHigh: 60,
};
const COUNTRY_OVERRIDES = {
  CH: { currency: 'CHF', plugTypes: ['C', 'J'] },
  GB: { schengen: false, currency: 'GBP', plugTypes: ['G'] },
};

export const geography = {
  getCity: cityId => ({
    id: cityId,
    country: COUNTRY_CODES[cityId],
    timeZone: cityId === 'london' ? 'Europe/London' : 'Europe/Paris',
    tags: cityId === 'interlaken' ? ['mountain'] : [],
  }),
  findCountry: code => ({ code, ...COUNTRY_DEFAULTS, ...COUNTRY_OVERRIDES[code] }),
};
