import type {LatLon} from '../geo';
import {edgeKind, edgeLine, partOf, type Graph, type Point} from './graph';
import {encodeLine} from './line';
import {toRoute} from './route';
import {RouteError, type Route} from './router';
import {
  needsNoStreet,
  Search,
  trace,
  type Anchor,
  type Pace,
  type Passage,
} from './search';
import {toSteps, type Stretch} from './steps';
import type {StreetMap} from './streetMap';

export async function directions(
  map: StreetMap,
  from: LatLon,
  to: LatLon,
  pace: Pace,
): Promise<Route> {
  const {graph, plane, mode} = map;
  const [start, goal] = await Promise.all([map.snap(from), map.snap(to)]);
  if (!start || !goal) {
    throw new RouteError(start ? 'endOffMap' : 'startOffMap');
  }
  const stretches = needsNoStreet(start, goal)
    ? [gap(start.origin, goal.origin)]
    : await overStreets(graph, start, goal, pace);
  await pace();
  const onward = stretches.flatMap(({line}) => line.slice(1));
  const line = [from, ...onward.map(point => plane.toLatLon(point))];
  const polyline = encodeLine(line);
  await pace();
  return toRoute(mode, polyline, toSteps(stretches));
}

async function overStreets(
  graph: Graph,
  start: Anchor,
  goal: Anchor,
  pace: Pace,
): Promise<Stretch[]> {
  const search = new Search(graph, start, pace);
  const cost = await search.costTo(goal);
  if (cost === Infinity) {
    throw new RouteError('unreachable');
  }
  const passages = await trace(search, goal, cost, pace);
  return [
    gap(start.origin, start.point),
    ...passages.map(toStretch),
    gap(goal.point, goal.origin),
  ];
}

function gap(from: Point, to: Point): Stretch {
  return {street: null, way: 'crossing', line: [from, to]};
}

function toStretch({piece, edge, fromM, toM}: Passage): Stretch {
  const {street, way} = edgeKind(piece, edge);
  const whole = edgeLine(piece, edge);
  const line =
    fromM <= toM
      ? partOf(whole, fromM, toM)
      : partOf(whole, toM, fromM).reverse();
  return {street, way, line};
}
