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
const REST_OF_WORD = '[^ ]*';

interface Term extends Meaning {
  readonly typed: string;
}

function toWords(query: string) {
  const text = fold(query)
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

function toTerms(words: string[], isOpen: boolean, isStrict: boolean): Term[] {
  if (words.length === 0) {
    return [];
  }
  const rest = words.join(' ');
  const completions =
    isOpen && rest.length > 1 ? patternsStartingWith(rest) : [];
  if (isOpen && (words.length === 1 || (isStrict && completions.length > 0))) {
    return [toOpenTerm(rest, completions)];
  }
  let length = LONGEST_PHRASE;
  while (length > 1 && !meaningOf(words.slice(0, length).join(' '))) {
    length--;
  }
  return [
    toTerm(words.slice(0, length).join(' ')),
    ...toTerms(words.slice(length), isOpen, isStrict),
  ];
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
  const {words, isOpen} = toWords(query);
  const terms = toTerms(words, isOpen, isStrict);
  const isJoiner = ({typed}: Term, i: number) =>
    typed === '&' ||
    (i > 0 && JOINERS.includes(typed)) ||
    (i > 0 && i === terms.length - 1 && !isStrict && 'and'.startsWith(typed));

  const patterns: string[] = [];
  terms.forEach((term, i) => {
    if (!isJoiner(term, i)) {
      const isJoined = isStrict && i > 0 && isOneStreet(terms[i - 1], term);
      patterns.push(`${isJoined ? patterns.pop() : ''} (?:${term.pattern})`);
    }
  });
  return patterns.map(pattern => new RegExp(`${pattern} `));
}
