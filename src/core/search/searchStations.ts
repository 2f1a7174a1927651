import type {LiveStation} from '../stations';
import {fold} from './fold';
import {readQuery} from './query';

/** Longer than any name and label together. */
const MAX_QUERY_LENGTH = 300;

type Labels = ReadonlyMap<string, string>;

const prepared = new WeakMap<object, {labels: Labels; texts: string[]}>();

/** Each station's name and label, folded, with a space at both ends. */
function searchableTexts(stations: readonly LiveStation[], labels: Labels) {
  const known = prepared.get(stations);
  if (known?.labels === labels) {
    return known.texts;
  }
  const lines = stations.map(({id, name}) => {
    const label = labels.get(id);
    return label ? `${name} & ${label.replace(/\n/g, ' ')}` : name;
  });
  // As one text the work stays inside the engine. Names have no line breaks.
  const texts = fold(` ${lines.join(' \n ')} `)
    .replaceAll(' americas', ' americas & 6 ave')
    .split('\n');
  prepared.set(stations, {labels, texts});
  return texts;
}

/** A word answers once, so "1st and 1st" needs two. */
function matchesInTurn(text: string, parts: readonly RegExp[]): boolean {
  let rest = text;
  return parts.every(part => {
    const before = rest;
    rest = rest.replace(part, '&');
    return rest !== before;
  });
}

function matches(text: string, parts: readonly RegExp[]): boolean {
  for (let i = 0; i < parts.length; i++) {
    if (!parts[i].test(text)) {
      return false;
    }
  }
  return (
    parts.length === 1 ||
    matchesInTurn(text, parts) ||
    // An early part may have taken the word that a later one needs.
    matchesInTurn(text, parts.slice().reverse())
  );
}

/** The stations whose name or saved label fits `query`, in the order given. */
export function searchStations(
  stations: readonly LiveStation[],
  labelsByStationId: Labels,
  query: string,
): LiveStation[] {
  if (query.length > MAX_QUERY_LENGTH) {
    return [];
  }
  const strict = readQuery(query, true);
  if (strict.length === 0) {
    return stations.slice();
  }
  const texts = searchableTexts(stations, labelsByStationId);
  // Text that is no address, such as "Apt 4B", is found as it is written.
  const literal = ` ${fold(query).trimStart()}`;
  const found = stations.filter(
    (_, i) => matches(texts[i], strict) || texts[i].includes(literal),
  );
  if (found.length > 0) {
    return found;
  }
  const loose = readQuery(query, false);
  return stations.filter((_, i) => matches(texts[i], loose));
}
