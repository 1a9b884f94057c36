import {z} from 'zod';
import {encodeMessage} from '../i18n/messages';
import type {Language} from './codes';

export const DELETION_KEYWORDS: Record<Language, string> = {en: 'DELETE', 'pt-BR': 'APAGAR'};

/** Validates the confirmation of "Delete all data". Every language accepts the English keyword. */
export function createDeletionSchema(language: Language): z.ZodType<unknown, {keyword: string}> {
  const keyword = DELETION_KEYWORDS[language];
  const message = encodeMessage('settings.deletion.wrongKeyword', {keyword});
  return z.object({
    keyword: z
      .string()
      .trim()
      .toUpperCase()
      .pipe(z.enum([keyword, DELETION_KEYWORDS.en], message)),
  });
}
