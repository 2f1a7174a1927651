import {
  createTurnedFreeWatch,
  findSavedStation,
  labelFromName,
  labelRefusal,
  tidyLabel,
} from '.';
import {boardOf, free, offset} from '../../../test/fakes/stations';

describe('labels', () => {
  test('are trimmed, with accents composed', () => {
    expect(tidyLabel('  Cafe\u0301 \n dock\u00A0')).toBe('Café dock');
  });

  test.each(['a', 'ñ', '🇵🇷', '🚴🏽‍♀️', '👨‍👩‍👧‍👦'])(
    'count %s as one character',
    character => {
      expect(labelRefusal(character.repeat(40))).toBeNull();
      expect(labelRefusal(character.repeat(41))).toBe('tooLong');
    },
  );

  test.each(['', '\u200B'])('cannot be empty or invisible', label => {
    expect(labelRefusal(label)).toBe('empty');
  });

  test('are cut to fit from a long station name', () => {
    expect(labelFromName('x'.repeat(40))).toBe('x'.repeat(40));
    expect(labelFromName('x'.repeat(44))).toBe(`${'x'.repeat(39)}…`);
  });
});

describe('findSavedStation', () => {
  const spot = {lat: 40.7, lon: -74};
  const saved = {...spot, stationId: 'old', stationName: 'Elm St'};
  const at = (metres, name, id) => free(name, offset(spot, metres), {id});

  test.each([
    ['a new id', [at(0, 'Elm St', 'new')], 'new'],
    [
      'a new id, moved and in capitals',
      [at(5, 'Oak St', 'oak'), at(90, 'ELM  ST', 'new')],
      'new',
    ],
    ['a new id and name on the same spot', [at(3, 'Elm Plaza', 'new')], 'new'],
    [
      'the same id, renamed and moved a little',
      [at(60, 'Elm Plaza', 'old')],
      'old',
    ],
    [
      'its id given to a distant station',
      [at(4000, 'Oak St', 'old'), at(0, 'Elm St', 'new')],
      'new',
    ],
    [
      'only a namesake in another borough',
      [at(4000, 'Elm St', 'other')],
      undefined,
    ],
    ['only a neighbour', [at(60, 'Oak St', 'oak')], undefined],
  ])('with %s', (_, stations, id) => {
    expect(findSavedStation(saved, boardOf(...stations))?.id).toBe(id);
  });
});

test('a station turning free is news once, and again only after a quiet quarter hour', () => {
  const watch = createTurnedFreeWatch();
  const freeByMinute = {
    0: false,
    1: true,
    2: false,
    3: true,
    17: false,
    18: true,
    19: false,
    40: true,
  };
  const news = Object.entries(freeByMinute).filter(
    ([minute, isFree]) =>
      watch(
        [
          {id: 'a', isFree},
          {id: 'always', isFree: true},
        ],
        minute * 60_000,
      ).length > 0,
  );
  expect(news.map(([minute]) => minute)).toEqual(['1', '40']);
});
