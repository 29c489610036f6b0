import { guideTextSchema } from '@plotling/contract';
import type { ZodType } from 'zod';
import type { Locale } from './locale-files';

/** Keys have the form `<guide id>.<field>`. */
export type GuideLocale = Locale<string | string[]>;

const NUMBER = /\d+(?:[.,]\d+)?/g;

const schemaByField: Record<string, ZodType> = guideTextSchema.shape;

/** Unknown and missing fields are left to `checkKeys`. */
export function checkGuideFields(guides: GuideLocale): string[] {
  return Object.entries(guides).flatMap(([key, value]) => {
    const [, field = ''] = key.split('.');
    const [issue] = schemaByField[field]?.safeParse(value).error?.issues ?? [];
    return issue ? `${key}: ${issue.message}` : [];
  });
}

/** Gives each step its own key and joins the keywords, so that the rules for texts apply. */
export function flattenGuides(guides: GuideLocale): Locale {
  return Object.fromEntries(
    Object.entries(guides).flatMap(([key, value]) => {
      if (!Array.isArray(value)) return [[key, value]];
      if (key.endsWith('.keywords')) return [[key, value.join(' ')]];
      return value.map((step, index) => [`${key}.${index}`, step]);
    }),
  );
}

/** A translation keeps every number that the English text writes in digits. */
export function checkNumbers(texts: Locale, english: Locale): string[] {
  return Object.entries(texts).flatMap(([key, text]) => {
    const numbers = listNumbers(text);
    return listNumbers(english[key] ?? '')
      .filter((number) => !numbers.includes(number))
      .map((number) => `${key}: missing number ${number}`);
  });
}

function listNumbers(text: string): string[] {
  return (text.match(NUMBER) ?? []).map((number) => number.replace(',', '.'));
}
