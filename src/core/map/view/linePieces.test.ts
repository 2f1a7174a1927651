import {cutLine} from '.';

const line = (...pairs) => pairs.map(([x, y]) => ({x, y}));

it('cuts a line into joined stretches of one length, round its corners', () => {
  const pieces = cutLine(line([0, 0], [25, 0], [25, 0], [25, 8]), 10);
  expect(pieces.map(({points}) => points)).toEqual([
    line([0, 0], [10, 0]),
    line([10, 0], [20, 0]),
    line([20, 0], [25, 0], [25, 0], [25, 5]),
    line([25, 5], [25, 8]),
  ]);
  expect(pieces[2].box).toEqual({left: 20, top: 0, right: 25, bottom: 5});
});

it('makes nothing of fewer than two points', () => {
  expect(cutLine([], 10)).toEqual([]);
  expect(cutLine(line([1, 1]), 10)).toEqual([]);
});
