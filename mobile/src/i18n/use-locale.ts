import type { City } from '@duru/core/catalogue/city';
import { getFormatter } from '@duru/core/format/formatter';
import { getLocalizedName, type Language } from '@duru/core/language';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { findCity, findCountry } from '../lib/cities';

function createLocale(language: Language) {
  const getName = (record: { name: string; nameKo: string }) => getLocalizedName(record, language);
  return {
    language,
    ...getFormatter(language),
    getName,
    getCityName: (cityId: string) => getName(findCity(cityId) ?? { name: cityId, nameKo: cityId }),
    getCitySummary: (city: City) => (language === 'ko' ? city.summaryKo : city.summary),
    getCountryName: (code: string) => getName(findCountry(code) ?? { name: code, nameKo: code }),
  };
}

export type Locale = ReturnType<typeof createLocale>;

/** The current language, with its formats and names. */
export function useLocale(): Locale {
  const language = useTranslation().i18n.language === 'ko' ? 'ko' : 'en';
  return useMemo(() => createLocale(language), [language]);
}
