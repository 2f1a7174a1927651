import {buildBoard, categoryOf} from '.';

it.each([
  [true, 2, 0, 'free'],
  [true, 2, 5, 'paid'],
  [true, 0, 5, 'none'],
  [true, 0, 0, 'none'],
  [false, 2, 0, 'none'],
])(
  'renting %p, %d e-bikes, %d classic: %s',
  (isRenting, ebikes, classic, is) => {
    expect(categoryOf({isRenting, ebikes, classic})).toBe(is);
  },
);

const statuses = (ids, isRenting) =>
  new Map(ids.map(id => [id, {isRenting, ebikes: 0, classic: 1}]));

it('shows only stations that have both a place and counts', () => {
  const places = [{id: 'both'}, {id: 'no counts'}];
  const board = buildBoard(places, statuses(['no place', 'both'], true), true);
  expect([...board.byId.keys()]).toEqual(['both']);
});

it.each([
  [true, true, 'open'],
  [true, false, 'noEbikeCounts'],
  [false, true, 'closed'],
])('renting %p, e-bike counts %p: %s', (isRenting, hasCounts, condition) => {
  const board = buildBoard([{id: 'a'}], statuses(['a'], isRenting), hasCounts);
  expect(board.condition).toBe(condition);
});
