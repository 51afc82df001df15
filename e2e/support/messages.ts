import { createRequire } from 'node:module';

import { createInstance } from 'i18next';

// `mobile/` is a CommonJS package, which Playwright compiles only through `require`.
const namespaces = createRequire(import.meta.url)('../../mobile/src/i18n/namespaces.ts');

export function createTranslator(language) {
  const messages = Object.entries(namespaces).map(([name, value]) => [name, value[language]]);
  const i18n = createInstance();
  void i18n.init({
    resources: { [language]: Object.fromEntries(messages) },
    lng: language,
    defaultNS: 'common',
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  return i18n.t;
}

function listMessageKeys(messages, prefix = '') {
  return Object.entries(messages).flatMap(([key, value]) =>
    typeof value === 'string'
      ? prefix + key.replace(/_(one|other)$/, '')
      : listMessageKeys(value, `${prefix}${key}.`),
  );
}

/** A key that is one lower-case word cannot be told from English text. */
export const MESSAGE_KEYS = Object.values(namespaces)
  .flatMap(messages => listMessageKeys(messages.en))
  .filter(key => /[A-Z._]/.test(key));
