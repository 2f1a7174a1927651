import {parse} from 'csv-parse/sync';
import type {LatLon} from '../../src/core/geo';
import type {TravelMode} from '../../src/core/routing';

const COLUMNS = ['mode', 'from_lat', 'from_lon', 'to_lat', 'to_lon'];
const DELIMITERS = [',', ';', '\t', '|'];
/** Degrees never reach 1,000, so a comma can only be the decimal mark. */
const DECIMAL = /^[+-]?\d+([.,]\d+)?(e[+-]?\d+)?$/i;

export interface Trip {
  mode: TravelMode;
  from: LatLon;
  to: LatLon;
}

/** One entry for each row under the header: its trip, or what is wrong with it. */
export function readTrips(csv: Buffer): (Trip | {error: string})[] {
  for (const delimiter of DELIMITERS) {
    const rows = rowsOf(csv, delimiter);
    const headerAt = rows.findIndex(row => !placesIn(row).includes(-1));
    if (headerAt >= 0) {
      const places = placesIn(rows[headerAt]);
      return rows.slice(headerAt + 1).map(row => {
        try {
          if (row.slice(rows[headerAt].length).some(Boolean)) {
            throw new Error('The row has more fields than the header');
          }
          return toTrip(places.map(place => row[place] ?? ''));
        } catch (error) {
          return {error: (error as Error).message};
        }
      });
    }
  }
  throw new Error(`No row names the columns ${COLUMNS.join(', ')}`);
}

function rowsOf(csv: Buffer, delimiter: string): string[][] {
  return parse(csv, {
    bom: true,
    delimiter,
    record_delimiter: ['\r\n', '\n', '\r'],
    cast: field => field.normalize('NFKC').trim(),
    relax_column_count: true,
    relax_quotes: true,
    skip_records_with_empty_values: true,
  });
}

function placesIn(header: string[]): number[] {
  const letters = (name: string) => name.toLowerCase().replace(/[\s_-]/g, '');
  return COLUMNS.map(column => header.map(letters).indexOf(letters(column)));
}

function toTrip(fields: string[]): Trip {
  const refuse = (i: number, expected: string) =>
    new Error(`${COLUMNS[i]} must be ${expected}, not "${fields[i]}"`);
  const degrees = (i: number, most: number) => {
    const text = fields[i].replace('\u2212', '-');
    const value = Number(text.replace(',', '.'));
    if (!DECIMAL.test(text) || Math.abs(value) > most) {
      throw refuse(i, `a number from -${most} to ${most}`);
    }
    return value;
  };

  const mode = fields[0].toLowerCase();
  if (mode !== 'walk' && mode !== 'ride') {
    throw refuse(0, 'walk or ride');
  }
  return {
    mode,
    from: {lat: degrees(1, 90), lon: degrees(2, 180)},
    to: {lat: degrees(3, 90), lon: degrees(4, 180)},
  };
}
