export type Language = 'fr' | 'en';

/** One text in each language that the product speaks. */
export type Localised = Record<Language, string>;

/** French, unless the first of the given language tags is English. */
export function languageOf(tags: string | undefined): Language {
  return /^\s*en\b/i.test(tags ?? '') ? 'en' : 'fr';
}
