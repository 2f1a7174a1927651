import type {LiveStation} from '../stations';
import {toSearchable} from './fold';
import {readQuery} from './query';

/** Longer than any name and label together. */
const MAX_QUERY_LENGTH = 300;

function matches(searchable: string, parts: readonly RegExp[]): boolean {
  let rest = searchable;
  for (let i = 0; i < parts.length; i++) {
    if (i > 0) {
      // A word answers once, so "1st and 1st" needs two.
      rest = rest.replace(parts[i - 1], ' & ');
    }
    if (!parts[i].test(rest)) {
      return false;
    }
  }
  return true;
}

/** The stations whose name or saved label fits `query`, in the order given. */
export function searchStations(
  stations: readonly LiveStation[],
  labelsByStationId: ReadonlyMap<string, string>,
  query: string,
): LiveStation[] {
  if (query.length > MAX_QUERY_LENGTH) {
    return [];
  }
  const find = (parts: readonly RegExp[]) =>
    stations.filter(({id, name}) => {
      const label = labelsByStationId.get(id);
      return matches(toSearchable(label ? `${name} & ${label}` : name), parts);
    });

  const found = find(readQuery(query, true));
  return found.length > 0 ? found : find(readQuery(query, false));
}
