import { z } from 'zod';

export const languageSchema = z.enum(['en', 'ko']);
export type Language = z.infer<typeof languageSchema>;

export function getLocalizedName(
  record: { name: string; nameKo: string },
  language: Language,
): string {
  return language === 'ko' ? record.nameKo : record.name;
}
