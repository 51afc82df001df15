// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';

import { languageSchema, type Language } from '@duru/core/language';
import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';

import { readJson, type KeyValueStorage } from '../store/key-value-storage';
import * as namespaces from './namespaces';

const LANGUAGE_KEY = 'language';

function collectResources(language: Language) {
  return Object.fromEntries(
    Object.entries(namespaces).map(([name, messages]) => [name, messages[language]]),
  );
}

void i18next.use(initReactI18next).init({
  resources: { en: collectResources('en'), ko: collectResources('ko') },
  lng: 'en',
  defaultNS: 'common',
  initAsync: false,
  // React Native renders strings as text, never as markup.
  interpolation: { escapeValue: false },
});

/** Applies the language that the user chose, or else the phone's. */
export async function loadLanguage(storage: KeyValueStorage, deviceLocale: string): Promise<void> {
  const chosenLanguage = await readJson(storage, LANGUAGE_KEY, languageSchema);
  await i18next.changeLanguage(chosenLanguage ?? (/^ko\b/.test(deviceLocale) ? 'ko' : 'en'));
}

export async function saveLanguage(storage: KeyValueStorage, language: Language): Promise<void> {
  await i18next.changeLanguage(language);
  await storage.setItem(LANGUAGE_KEY, JSON.stringify(language));
}
