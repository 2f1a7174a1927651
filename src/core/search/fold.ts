const NOT_PLAIN = /[^a-z0-9 &]/;
/** Accents, apostrophes, zero-width marks and emoji presentation selectors. */
const SILENT =
  /[\u0300-\u036f]|['`\u2018\u2019\u02bc\u200b-\u200f]|\ufe0e|\ufe0f/g;
const STREET_JOINERS = /[&@/+,]/g;
const PUNCTUATION = /[!-%(-/:-@[-_{-~\u00a1-\u00bf\u2010-\u205e]/g;
const EMOJI = /[\ud800-\udbff][\udc00-\udfff]|[\u2190-\u2bff]/g;

/**
 * Lower-case words, one space apart, with "&" between streets. Nothing that
 * is special in a regular expression is left.
 */
export function fold(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(SILENT, '')
    .replace(STREET_JOINERS, ' & ')
    .replace(PUNCTUATION, ' ')
    .replace(EMOJI, ' $& ')
    .replace(/\s+/g, ' ');
}

const searchableByText = new Map<string, string>();

/** A name or label, folded, with a space on both sides of every word. */
export function toSearchable(text: string): string {
  let searchable = searchableByText.get(text);
  if (searchable === undefined) {
    const lower = text.toLowerCase();
    // Nearly every name is plain already, which keeps the first keystroke quick.
    const isPlain = lower.includes(' & ') && !NOT_PLAIN.test(lower);
    searchable = ' ' + (isPlain ? lower : fold(text)) + ' ';
    if (searchable.includes(' americas ')) {
      searchable += '& 6 ave ';
    }
    searchableByText.set(text, searchable);
  }
  return searchable;
}
