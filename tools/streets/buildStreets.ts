import simplify from 'simplify-js';
import type {Bounds} from '../../src/core/geo';
import type {TravelMode} from '../../src/core/routing';
import {
  Grid,
  pieceName,
  Plane,
  type Point,
  type StreetIndex,
} from '../../src/core/routing/graph';
import {cutIntoCells} from './cutIntoCells';
import type {Edge, Label, Vertex} from './edge';
import {encodePieces} from './encodePieces';
import {joinChains, splitAtJunctions} from './junctions';
import {keepNetworks} from './networks';
import {labelOf, lendsName, RATES_FOR} from './rules';
import {StreetNames} from './streetNames';
import type {StreetWay} from './streetWay';
import {stronglyConnected} from './stronglyConnected';

const SHAPE_TOLERANCE_M = 1;

interface FlatStreets {
  ways: {tags: StreetWay['tags']; label: Label; line: Vertex[]}[];
  vertexCount: number;
}

/** Writes the pieces of the walking and riding graphs, and gives their index. */
export function buildStreets(
  ways: Iterable<StreetWay>,
  bounds: Bounds,
  write: (name: string, json: unknown) => void,
): StreetIndex {
  const streets = flatten(ways, new Plane(bounds));
  const names = new StreetNames(
    streets.ways
      .filter(({tags}) => lendsName(tags))
      .map(({label, line}) => ({label, line: thin(line)})),
  );

  const build = (mode: TravelMode) => {
    const grid = new Grid(bounds, mode);
    const cells = cutIntoCells(named(edgesFor(mode, streets), names), grid);
    for (const [cell, file] of encodePieces(cells, grid)) {
      write(pieceName(mode, cell), file);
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
      const {x, y} = plane.toPoint(node);
      vertex = {id: vertices.size, x: Math.round(x), y: Math.round(y)};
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

function thin(line: Point[]): Point[] {
  return simplify(line, SHAPE_TOLERANCE_M, true);
}
