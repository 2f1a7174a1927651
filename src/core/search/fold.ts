const NOT_PLAIN = /[^a-z0-9 &\n]+/g;
/** Accents, apostrophes, zero-width marks and emoji presentation selectors. */
const SILENT =
  /[\u0300-\u036f]|['`\u2018\u2019\u02bc\u200b-\u200f]|\ufe0e|\ufe0f/g;
const STREET_JOINERS = /[@/+,]/g;
const PUNCTUATION = /[\s!-%(-/:-@[-_{-~\u00a1-\u00bf\u2010-\u205e]/g;
const EMOJI = /[\ud800-\udbff][\udc00-\udfff]|[\u2190-\u2bff]/g;

function foldRun(run: string): string {
  return run
    .normalize('NFKD')
    .toLowerCase()
    .replace(SILENT, '')
    .replace(STREET_JOINERS, '&')
    .replace(PUNCTUATION, ' ')
    .replace(EMOJI, ' $& ');
}

/**
 * Lower-case words, with "&" between streets. Line breaks stay, and nothing
 * that is special in a regular expression does.
 */
export function fold(text: string): string {
  return text.toLowerCase().replace(NOT_PLAIN, foldRun);
}
