import type { City } from '@duru/core/catalogue/city';
import { getFormatter } from '@duru/core/format/formatter';
import { getLocalizedName, type Language } from '@duru/core/language';
import i18next from 'i18next';
import { useSyncExternalStore } from 'react';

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

const locales: Partial<Record<Language, Locale>> = {};

function getLocale(): Locale {
  const language = i18next.language === 'ko' ? 'ko' : 'en';
  return (locales[language] ??= createLocale(language));
}

function subscribeToLanguage(onChange: () => void): () => void {
  i18next.on('languageChanged', onChange);
  return () => i18next.off('languageChanged', onChange);
}

/** The current language, with its formats and names. */
export function useLocale(): Locale {
  return useSyncExternalStore(subscribeToLanguage, getLocale);
}
