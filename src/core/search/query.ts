import {fold} from './fold';
import {
  meaningOf,
  meaningOfNumber,
  patternsStartingWith,
  type Meaning,
} from './vocabulary';

const JOINERS = ['&', 'and', 'at'];
const LONGEST_PHRASE = 5;
/** "lex and 63" finds Lexington, while "w 21" does not find Water St. */
const SHORTEST_STEM = 3;
const REST_OF_WORD = '[^ &]*';

interface Term extends Meaning {
  readonly typed: string;
}

function toWords(query: string) {
  const text = fold(query)
    .replace(/\n/g, ' ')
    .replace(/&/g, ' & ')
    // An ordinal's ending, even half typed, completes its number.
    .replace(/(\d)(?:st?|nd?|rd?|th?)(?= |$|st|av)/g, '$1 ')
    .replace(/[a-z](?=\d)|\d(?=[a-z])/g, '$& ');
  return {words: text.split(' ').filter(Boolean), isOpen: !text.endsWith(' ')};
}

function toTerm(typed: string): Term {
  const meaning = /^\d{1,9}$/.test(typed)
    ? meaningOfNumber(Number(typed))
    : meaningOf(typed);
  const pattern = typed.length < SHORTEST_STEM ? typed : typed + REST_OF_WORD;
  return {typed, ...(meaning ?? {pattern, kind: 'word'})};
}

/** The end of the query, which the rider may still be typing. */
function toOpenTerm(typed: string, completions: string[]): Term {
  const term = toTerm(typed);
  const patterns = [typed + REST_OF_WORD, term.pattern, ...completions];
  return {...term, pattern: Array.from(new Set(patterns)).join('|')};
}

function toTerms(query: string, isStrict: boolean): Term[] {
  const {words, isOpen} = toWords(query);
  const terms: Term[] = [];
  while (words.length > 0) {
    const rest = words.join(' ');
    // A lone first letter would otherwise stand for most numbered streets.
    const isFirstLetter = terms.length === 0 && rest.length === 1;
    const completions = isFirstLetter ? [] : patternsStartingWith(rest);
    const isUnfinished =
      words.length === 1
        ? isOpen
        : isStrict && completions.length > 0 && (isOpen || !meaningOf(rest));
    if (isUnfinished) {
      return [...terms, toOpenTerm(rest, completions)];
    }
    let length = LONGEST_PHRASE;
    while (length > 1 && !meaningOf(words.slice(0, length).join(' '))) {
      length--;
    }
    terms.push(toTerm(words.splice(0, length).join(' ')));
  }
  return terms;
}

/** "31 st" and "ave c" each name one street. */
function isOneStreet(first: Term, second: Term): boolean {
  return (
    (first.kind === 'number' && second.kind === 'streetType') ||
    (first.typed.startsWith('av') && /^[a-z]$/.test(second.typed))
  );
}

/**
 * Expressions that must each match their own part of a name. A strict reading
 * keeps a street's words together; a loose one takes them in any order.
 */
export function readQuery(query: string, isStrict: boolean): RegExp[] {
  const terms = toTerms(query, isStrict);
  const isJoiner = ({typed}: Term, i: number) =>
    typed === '&' ||
    (i > 0 && JOINERS.includes(typed)) ||
    (i > 0 && i === terms.length - 1 && !isStrict && 'and'.startsWith(typed));

  const patterns: string[] = [];
  terms.forEach((term, i) => {
    if (!isJoiner(term, i)) {
      const isJoined = isStrict && i > 0 && isOneStreet(terms[i - 1], term);
      const pattern = `(?:${term.pattern})`;
      patterns.push(isJoined ? `${patterns.pop()} +${pattern}` : pattern);
    }
  });
  return patterns.map(pattern => new RegExp(`[ &]${pattern}[ &]`));
}
