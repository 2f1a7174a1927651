import {readTrips} from './tripFile';

const HEADER = 'mode,from_lat,from_lon,to_lat,to_lon';
const ROW = 'walk,40.5,-73.5,40.25,-74';
const CSV = `${HEADER}\n${ROW}\n`;
const TRIP = {
  mode: 'walk',
  from: {lat: 40.5, lon: -73.5},
  to: {lat: 40.25, lon: -74},
};

const read = text => readTrips(Buffer.from(text));

test.each([
  ['plain CSV', CSV],
  ['a BOM and mixed line ends', `\ufeff\r\n${HEADER}\n${ROW}\r`],
  ['UTF-16', Buffer.from(`\ufeff${CSV}`, 'utf16le')],
  ['tabs', CSV.replaceAll(',', '\t')],
  ['decimal commas', CSV.replaceAll(',', ';').replaceAll('.', ',')],
  ['capitals and spaces', CSV.toUpperCase().replaceAll(',', ' , ')],
  ['a title and empty rows', `Trips\n\n${HEADER}\n,,,,\n${ROW}`],
  [
    'other columns',
    'To Lon,To Lat,note,From Lon,From Lat,Mode\n-74,40.25,"a, b",-73.5,40.5,walk',
  ],
])('reads %s', (_, text) => {
  expect(read(text)).toEqual([TRIP]);
});

test.each([
  ['drive,1,2,3,4', 'mode must be walk or ride, not "drive"'],
  ['walk,91,2,3,4', 'from_lat must be a number from -90 to 90, not "91"'],
  ['walk,1,0x10,3,4', 'from_lon must be a number from -180 to 180, not "0x10"'],
  ['walk,1,2,3', 'to_lon must be a number from -180 to 180, not ""'],
  ['walk,40,5,-73,5,40,25,-74', 'The row has more fields than the header'],
])('says what is wrong with %s, and goes on', (row, error) => {
  expect(read(`${HEADER}\n${row}\n${ROW}`)).toEqual([{error}, TRIP]);
});

test('names the columns that it needs', () => {
  expect(() => read(ROW)).toThrow('mode, from_lat, from_lon, to_lat, to_lon');
});
