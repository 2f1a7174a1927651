import {en} from './en';
import {es} from './es';

export type Catalogue = typeof en;

export const catalogues = {en, es} satisfies Record<string, Catalogue>;

export type Language = keyof typeof catalogues;

/** The first of the phone's languages that the app speaks, else English. */
export function phoneLanguage(languageTags: readonly string[]): Language {
  return (
    languageTags
      .map(tag => tag.split(/[-_]/)[0].toLowerCase())
      .find((code): code is Language => code in catalogues) ?? 'en'
  );
}
