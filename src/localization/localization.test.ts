import {
  catalogues,
  formatAge,
  formatClock,
  formatDistance,
  formatDuration,
  phoneLanguage,
} from '.';

test.each([
  [3, 'km', '10 m'],
  [996, 'km', '1.0 km'],
  [2940, 'km', '2.9 km'],
  [100, 'mi', '330 ft'],
  [322, 'mi', '0.2 mi'],
])('%i m in %s reads %s', (metres, units, text) => {
  expect(formatDistance(metres, units)).toBe(text);
});

test('durations, ages and clock times', () => {
  expect([5, 250, 3590, 5400].map(formatDuration)).toEqual([
    '1 min',
    '4 min',
    '1 h',
    '1 h 30 min',
  ]);
  expect([-5000, 40_900, 119_000, 8.5 * 3.6e6].map(formatAge)).toEqual([
    '0 s',
    '40 s',
    '1 min',
    '8 h',
  ]);
  const justPastMidnight = new Date(2027, 0, 2, 0, 5).getTime();
  expect(formatClock(justPastMidnight, 'en-US', true)).toBe('00:05');
  expect(formatClock(justPastMidnight, 'en-US', false)).toMatch(/^12:05\sAM$/);
});

test.each([
  [['es-419'], 'es'],
  [['fr-CA', 'ES_us', 'en-US'], 'es'],
  [['zh-Hans'], 'en'],
])('a phone set to %j gets %s', (tags, language) => {
  expect(phoneLanguage(tags)).toBe(language);
});

test.each([
  [
    {maneuver: 'left', street: 'Bergen Street'},
    'Turn left onto Bergen Street',
    'Gira a la izquierda por Bergen Street',
  ],
  [
    {maneuver: 'depart', street: null, way: 'path', bearing: 350},
    'Head north on the path',
    'Ve hacia el norte por el sendero',
  ],
])('a step is worded in both languages', (step, english, spanish) => {
  expect(catalogues.en.describeStep(step)).toBe(english);
  expect(catalogues.es.describeStep(step)).toBe(spanish);
});
