import fc from 'fast-check';
import {recordedBoard} from '../../../test/feed/recordings';
import {describeWithData} from '../../../test/support/describeWithData';
import {searchStations} from '.';

const CHELSEA = 'W 21 St & 6 Ave';
const stations = [
  CHELSEA,
  '6 Ave & 21 St',
  '21 Ave & 6 St',
  'W 121 St & Lenox Ave',
  'Water St & E 21 St',
  'E 1 St & 1 Ave',
  'St Marks Pl & 1 Ave',
  "St Ann's Ave & Bruckner Blvd",
  'Broadway & W 110 St',
  'E 7 St & Ave A',
  'E 6 St & Ave B',
  'Atlantic Ave & Eastern Pkwy',
  'Lexington Ave & E 63 St',
  'Central Park West & West 72nd Street',
  'Avenue of the Americas/Forty-Second Street',
  'Parque de Japón',
].map(name => ({id: name, name}));
const labels = new Map([['E 6 St & Ave B', '🏠Mamá’s ❤️']]);

const find = (query, among = stations, saved = labels) =>
  searchStations(among, saved, query).map(({name}) => name);

it.each([
  'w 21st and 6th',
  'west 21 street',
  'W21',
  'w21st',
  '  W. 21 St.,  6th Ave. ',
  'sixth avenue at west twenty-first',
  '6av/w21',
  'w 21 @ ave of the americas',
  'ｗ ２１',
])('%p finds W 21 St & 6 Ave alone', query => {
  expect(find(query)).toEqual([CHELSEA]);
});

it.each([
  ['6 av & 21', CHELSEA, '6 Ave & 21 St'],
  ['21 ave 6 st', '21 Ave & 6 St'],
  ['one twenty first', 'W 121 St & Lenox Ave'],
  ['one hundred and tenth and b’way', 'Broadway & W 110 St'],
  ['1st and 1st', 'E 1 St & 1 Ave'],
  ['saint mark’s place', 'St Marks Pl & 1 Ave'],
  ['bruckner boulevard st anns', "St Ann's Ave & Bruckner Blvd"],
  ['avenue a', 'E 7 St & Ave A'],
  ['6 ave b', 'E 6 St & Ave B'],
  ['at', 'Atlantic Ave & Eastern Pkwy'],
  ['eastern parkway', 'Atlantic Ave & Eastern Pkwy'],
  ['lex and 63rd', 'Lexington Ave & E 63 St'],
  ['cpw 72 st', 'Central Park West & West 72nd Street'],
  ['42 st 6th ave', 'Avenue of the Americas/Forty-Second Street'],
  ['JAPON', 'Parque de Japón'],
  ["mama's", 'E 6 St & Ave B'],
  ['🏠', 'E 6 St & Ave B'],
  ['\u2764', 'E 6 St & Ave B'],
  ['w 22'],
  ['🏢'],
])('%p', (query, ...names) => {
  expect(find(query)).toEqual(names);
});

it('does not find 21 inside 121', () => {
  expect(find('21')).not.toContain('W 121 St & Lenox Ave');
});

it.each([
  'w 21st and 6th',
  'West 21st Street at Sixth Avenue',
  'avenue of the americas & 21',
])('keeps the station through each keystroke of %p', query => {
  const typed = Array.from(query, (_, i) => query.slice(0, i + 1));
  expect(typed.filter(start => !find(start).includes(CHELSEA))).toEqual([]);
});

it('keeps the order given, and lists all for a blank query', () => {
  const reversed = [...stations].reverse();
  expect(find('6 av 21', reversed)).toEqual(['6 Ave & 21 St', CHELSEA]);
  expect(find(' & ')).toHaveLength(stations.length);
});

it('follows a change of labels', () => {
  expect(find('office')).toEqual([]);
  const renamed = new Map([[CHELSEA, 'My\noffice']]);
  expect(find('office', stations, renamed)).toEqual([CHELSEA]);
});

it('finds any label by its own text', () => {
  const texts = fc.oneof(fc.string(), fc.string({unit: 'grapheme'}));
  fc.assert(
    fc.property(texts, label => {
      const saved = new Map([[CHELSEA, label]]);
      expect(find(label, stations, saved)).toContain(CHELSEA);
    }),
    {seed: 5, numRuns: 1000},
  );
});

describeWithData('in New York', () => {
  it('finds each station by its name, either street first, as it is typed', () => {
    const missed = recordedBoard('new-york-2027-01-02').stations.flatMap(
      station =>
        [
          station.name.split(' & ').reverse().join(' and '),
          ...Array.from(station.name, (_, i) => station.name.slice(0, i + 1)),
        ].filter(query => find(query, [station]).length === 0),
    );
    expect(missed).toEqual([]);
  });

  it('tells Chelsea’s corner from the rest of the city', () => {
    const city = recordedBoard('new-york-2027-01-02').stations;
    expect(find('w 21st and 6th', city)).toEqual([CHELSEA]);
    expect(find('west 21 street', city)).toEqual([CHELSEA]);
    expect(find('6 av & 21', city)).toEqual([CHELSEA, '6 Ave & 21 St']);
  });
});
