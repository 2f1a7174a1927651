import {HIGHEST_STREET, spellingsOf} from './numbers';

/** What a typed word or phrase stands for. */
export interface Meaning {
  /** A regular expression for each way that a name may write it. */
  readonly pattern: string;
  readonly kind: 'number' | 'streetType' | 'word';
}

const STREET_TYPES = [
  'st|street|str',
  'ave|av|avenue|avenida',
  'pl|place',
  'rd|road',
  'dr|drive',
  'ln|lane',
  'ct|court',
  'ter|terr|tce|terrace',
];

const SYNONYMS = [
  'w|west',
  'e|east',
  'n|north',
  's|south',
  'blvd|boulevard',
  'pkwy|pky|parkway',
  'hwy|highway',
  'expy|expwy|expressway',
  'sq|square',
  'plz|plaza',
  'ft|fort',
  'mt|mount',
  'bway|bdwy|broadway',
  'dekalb|de kalb',
  'laguardia|la guardia',
  'cpw|central park w|central park west',
  'ppw|prospect park w|prospect park west',
  'acp|adam clayton powell',
  'mlk|martin luther king',
];

/** These hold in one direction only. */
const ALIASES = [
  {typed: 'st', written: 'st|street|saint', kind: 'streetType'},
  {typed: 'saint', written: 'saint|st(?= +[a-z]{3})', kind: 'word'},
  {typed: 'calle', written: 'calle|st|street', kind: 'word'},
  {
    typed:
      'americas|av of the americas|ave of the americas|ave of americas|' +
      'avenue of the americas|avenue of americas',
    written: '6 ave',
    kind: 'word',
  },
] as const;

const ORDINAL_ENDING = '(?:st|nd|rd|th)?';

export function meaningOfNumber(number: number): Meaning {
  const spelt = number >= 1 && number < 100 ? spellingsOf(number) : [];
  return {
    pattern: [number + ORDINAL_ENDING, ...spelt].join('|'),
    kind: 'number',
  };
}

const meanings = new Map<string, Meaning>();

function define(spellings: string[], meaning: Meaning) {
  spellings.forEach(spelling => meanings.set(spelling, meaning));
}

for (const pattern of STREET_TYPES) {
  define(pattern.split('|'), {pattern, kind: 'streetType'});
}
for (const pattern of SYNONYMS) {
  define(pattern.split('|'), {pattern, kind: 'word'});
}
for (const {typed, written, kind} of ALIASES) {
  define(typed.split('|'), {pattern: written, kind});
}
for (let number = 1; number <= HIGHEST_STREET; number++) {
  define(spellingsOf(number), meaningOfNumber(number));
}

const phrases = Array.from(meanings.keys());

export function meaningOf(phrase: string): Meaning | undefined {
  return meanings.get(phrase);
}

/** Patterns for whatever `start` may be the beginning of. */
export function patternsStartingWith(start: string): string[] {
  return phrases
    .filter(phrase => phrase.startsWith(start))
    .flatMap(phrase => {
      const meaning = meanings.get(phrase);
      // Otherwise "one" would stand for a hundred streets.
      const isWordsAway =
        meaning?.kind === 'number' && phrase.includes(' ', start.length);
      return meaning && !isWordsAway ? meaning.pattern : [];
    });
}
