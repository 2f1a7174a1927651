import fc from 'fast-check';
import {at, drawStreets, way} from '../../../../test/streets/drawStreets';
import {RATES_FOR} from '../../../../tools/streets/rules';
import {COST_PER_M} from '../graph';
import {StreetMap} from '../streetMap';
import {createPace, Search} from '.';

const SIDE = 7;
const TAGS = [
  'residential',
  'primary',
  'cycleway',
  'residential oneway=yes',
  'primary oneway=-1 cycleway=lane',
  'primary cycleway:right=track',
  'footway',
  'motorway',
];

// A ragged lattice over many pieces, with some nodes on their borders and
// corners. Its rim is a plain street, and trips start and end there.
const NODES = Array.from({length: SIDE * SIDE}, (_, node) => node);
const column = node => node % SIDE;
const row = node => Math.floor(node / SIDE);
const RIM = NODES.filter(node =>
  [column(node), row(node)].some(i => i % (SIDE - 1) === 0),
);
const LINKS = NODES.flatMap(a =>
  [a + 1, a + SIDE, a + SIDE + 1]
    .filter(b => b < NODES.length && column(b) >= column(a))
    .map(b => [a, b]),
);

const listOf = (item, {length}) =>
  fc.array(item, {minLength: length, maxLength: length});
const shift = fc.oneof(fc.constant(0), fc.integer({min: -120, max: 120}));
const towns = fc
  .record({
    shifts: listOf(fc.tuple(shift, shift), NODES),
    tags: listOf(fc.constantFrom(...TAGS), LINKS),
    stops: listOf(fc.constantFrom(...RIM), {length: 6}),
  })
  .map(({shifts, tags, stops}) => {
    const points = shifts.map(([east, north], node) => [
      500 * (column(node) + 1) + east,
      500 * (row(node) + 1) + north,
    ]);
    const ways = LINKS.map((ends, i) =>
      way(
        ends.every(node => RIM.includes(node)) ? 'primary' : tags[i],
        ends.map(node => points[node]).join(' '),
        `Street ${i}`,
      ),
    );
    return {
      points,
      ways,
      stops,
      places: stops.map(node => at(...points[node])),
    };
  });

/** The cost in metres from the first stop to each, over the ways as drawn. */
function dijkstra({points, ways, stops}, mode) {
  const costs = NODES.map(node => (node === stops[0] ? 0 : Infinity));
  const waiting = new Set(NODES);
  while (waiting.size > 0) {
    const node = [...waiting].reduce((a, b) => (costs[b] < costs[a] ? b : a));
    waiting.delete(node);
    LINKS.forEach(([a, b], i) => {
      if (a === node || b === node) {
        const {forward, backward} = RATES_FOR[mode](ways[i].tags);
        const [next, rate] = a === node ? [b, forward] : [a, backward];
        const metres = Math.hypot(
          ...[0, 1].map(axis => points[a][axis] - points[b][axis]),
        );
        const cost = costs[node] + (metres * (rate || Infinity)) / 100;
        costs[next] = Math.min(costs[next], cost);
      }
    });
  }
  return stops.map(node => costs[node]);
}

const holds = check =>
  fc.assert(fc.asyncProperty(towns, check), {seed: 4, numRuns: 100});

test.each(['walk', 'ride'])(
  'a %s search finds what plain Dijkstra does, goal after goal',
  mode =>
    holds(async town => {
      const map = new StreetMap(drawStreets(town.ways).part, mode);
      const anchors = await Promise.all(
        town.places.map(place => map.snap(place)),
      );
      const search = new Search(map.graph, anchors[0], createPace());
      for (const [i, expected] of dijkstra(town, mode).entries()) {
        expect(
          await search.costTo(anchors[i], (expected - 1) * COST_PER_M),
        ).toBe(Infinity);
        expect((await search.costTo(anchors[i])) / COST_PER_M).toBeCloseTo(
          expected,
          0,
        );
      }
    }),
);

test('the walk that is shown is at most 3% over the shortest', () =>
  holds(async town => {
    const {streets} = drawStreets(town.ways);
    for (const [i, shortestM] of dijkstra(town, 'walk').entries()) {
      const {distanceM} = await streets.route(
        'walk',
        town.places[0],
        town.places[i],
      );
      expect(distanceM).toBeGreaterThan(shortestM - 1);
      expect(distanceM).toBeLessThan(shortestM * 1.03 + 1);
    }
  }));
