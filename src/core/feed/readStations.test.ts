import {infoRow, stationFile} from '../../../test/feed/gbfs';
import {readStations} from './readStations';

const read = (...rows) => readStations(stationFile(rows));
const readOne = fields => read(infoRow('a', fields))[0];

it('reads numbers and ids in either form', () => {
  const fields = {station_id: 7, lat: '40.7', lon: '-74', capacity: '20'};
  expect(readOne(fields)).toEqual({
    id: '7',
    name: 'Station a',
    lat: 40.7,
    lon: -74,
    capacity: 20,
    scannerLinks: {},
  });
});

it.each([
  [' W 21 St  &\u00a06\nAve ', 'W 21 St & 6 Ave'],
  ['<b>Dock</b> &amp;', '<b>Dock</b> &amp;'],
  [
    [
      {language: 'es', text: 'Parque'},
      {language: 'en-US', text: 'Park'},
    ],
    'Park',
  ],
  [
    [
      {language: 'en', text: ''},
      {language: 'es', text: 'Japón'},
    ],
    'Japón',
  ],
])('reads the name %j', (name, expected) => {
  expect(readOne({name}).name).toBe(expected);
});

it('skips a station with no place or no usable name, and a repeat', () => {
  const stations = read(
    infoRow('nowhere', {lat: 0, lon: 0}),
    infoRow('blank', {lat: '', lon: -74}),
    infoRow('null', {lon: null}),
    infoRow('off the globe', {lat: 140}),
    infoRow('unnamed', {name: ' '}),
    infoRow('long', {name: 'x'.repeat(201)}),
    infoRow('good'),
    infoRow('good'),
  );
  expect(stations.map(({id}) => id)).toEqual(['good']);
});

it('keeps https links alone, each with its own station', () => {
  const links = [
    'https://scan.example/1',
    ' HTTPS://scan.example/2',
    'http://scan.example',
    'bikes://scan',
    'tel:555',
    'intent://https://scan.example',
    'https://',
    7,
  ];
  const stations = read(
    ...links.map((ios, id) => infoRow(id, {rental_uris: {ios}})),
  );
  expect(stations.map(({scannerLinks}) => scannerLinks.ios)).toEqual([
    'https://scan.example/1',
    'https://scan.example/2',
    ...Array(6),
  ]);
});
