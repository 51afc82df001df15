import { languageSchema, type Language } from '@duru/core/language';

/** The supported language that an Accept-Language header ranks highest, or else English. */
export function negotiateLanguage(acceptLanguage = ''): Language {
  const preferences = acceptLanguage.split(',').flatMap(range => {
    const language = languageSchema.safeParse(range.toLowerCase().match(/[a-z]+/)?.[0]).data;
    const quality = Number(range.match(/q=([\d.]+)/)?.[1] ?? 1);
    return language && quality > 0 ? [{ language, quality }] : [];
  });
  return preferences.sort((first, second) => second.quality - first.quality)[0]?.language ?? 'en';
}
