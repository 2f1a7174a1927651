import simplify from 'simplify-js';
import type {Bounds, LatLon} from '../../src/core/geo';
import type {TravelMode} from '../../src/core/routing';
import {
  Grid,
  packShores,
  pieceName,
  Plane,
  type Point,
  type StreetIndex,
} from '../../src/core/routing/graph';
import {cutIntoCells} from './cutIntoCells';
import {rounded, type Edge, type Label, type Vertex} from './edge';
import {encodePieces} from './encodePieces';
import {joinChains, splitAtJunctions} from './junctions';
import {keepNetworks} from './networks';
import {labelOf, lendsName, RATES_FOR} from './rules';
import {StreetNames} from './streetNames';
import type {StreetWay} from './streetWay';
import {stronglyConnected} from './stronglyConnected';

const STREET_TOLERANCE_M = 1;
const SHORE_TOLERANCE_M = 3;

interface FlatStreets {
  ways: {tags: StreetWay['tags']; label: Label; line: Vertex[]}[];
  vertexCount: number;
}

/**
 * Writes the pieces of the walking and riding graphs, and gives their index.
 * No point will snap to a street beyond the water that `shores` outline.
 */
export function buildStreets(
  ways: Iterable<StreetWay>,
  bounds: Bounds,
  write: (name: string, json: unknown) => void,
  shores: readonly LatLon[][] = [],
): StreetIndex {
  const plane = new Plane(bounds);
  const streets = flatten(ways, plane);
  const flatShores = shores.map(shore => ({
    line: thin(
      shore.map(place => rounded(plane.toPoint(place))),
      SHORE_TOLERANCE_M,
    ),
  }));
  const names = new StreetNames(
    streets.ways
      .filter(({tags}) => lendsName(tags))
      .map(({label, line}) => ({label, line: thin(line)})),
  );

  const build = (mode: TravelMode) => {
    const grid = new Grid(bounds, mode);
    const cells = cutIntoCells(named(edgesFor(mode, streets), names), grid);
    const shoreCells = cutIntoCells(flatShores, grid);
    for (const [cell, file] of encodePieces(cells, grid)) {
      const lines = shoreCells.get(cell)?.map(({line}) => line) ?? [];
      write(pieceName(mode, cell), {...file, shores: packShores(lines)});
    }
    return Array.from({length: grid.cellCount}, (_, cell) => [
      ...new Set(cells.get(cell)?.map(edge => edge.network)),
    ]);
  };
  return {bounds, networks: {walk: build('walk'), ride: build('ride')}};
}

function flatten(ways: Iterable<StreetWay>, plane: Plane): FlatStreets {
  const vertices = new Map<number, Vertex>();
  const vertexOf = (node: StreetWay['nodes'][number]) => {
    let vertex = vertices.get(node.id);
    if (!vertex) {
      const {x, y} = rounded(plane.toPoint(node));
      vertex = {id: vertices.size, x, y};
      vertices.set(node.id, vertex);
    }
    return vertex;
  };
  const flatWays = Array.from(ways, ({tags, nodes}) => ({
    tags,
    label: labelOf(tags),
    line: nodes.map(vertexOf),
  }));
  return {ways: flatWays, vertexCount: vertices.size};
}

function edgesFor(mode: TravelMode, {ways, vertexCount}: FlatStreets): Edge[] {
  const usable = ways.flatMap(({tags, label, line}) => {
    const {forward, backward} = RATES_FOR[mode](tags);
    return forward || backward
      ? [{line, label, forward, backward, network: 0}]
      : [];
  });
  const edges = joinChains(splitAtJunctions(usable, vertexCount), vertexCount);
  return keepNetworks(stronglyConnected(edges, vertexCount));
}

function* named(edges: readonly Edge[], names: StreetNames) {
  for (const edge of edges) {
    yield* names.name({...edge, line: thin(edge.line)});
  }
}

function thin(line: Point[], toleranceM = STREET_TOLERANCE_M): Point[] {
  return simplify(line, toleranceM, true);
}
