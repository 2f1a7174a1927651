import simplify from 'simplify-js';
import type {Bounds} from '../../src/core/geo';
import type {TravelMode} from '../../src/core/routing';
import {
  Grid,
  pieceName,
  Plane,
  type StreetIndex,
} from '../../src/core/routing/graph';
import {cutIntoCells} from './cutIntoCells';
import {toVertex, type Edge, type Vertex} from './edge';
import {encodePieces} from './encodePieces';
import {joinChains, splitAtJunctions} from './junctions';
import {keepNetworks} from './networks';
import {describeWay, lendsName, RATES_FOR} from './rules';
import {StreetNames} from './streetNames';
import type {StreetWay} from './streetWay';

const SHAPE_TOLERANCE_M = 1;

interface FlatWay {
  tags: StreetWay['tags'];
  line: Vertex[];
}

/** Writes the pieces of the walking and riding graphs, and gives their index. */
export function buildStreets(
  ways: Iterable<StreetWay>,
  bounds: Bounds,
  write: (name: string, json: unknown) => void,
): StreetIndex {
  const flatWays = flatten(ways, new Plane(bounds));
  const names = new StreetNames(
    flatWays
      .filter(({tags}) => tags.name && lendsName(tags))
      .map(({tags, line}) => ({...describeWay(tags), line: thin(line)})),
  );

  const build = (mode: TravelMode) => {
    const grid = new Grid(bounds, mode);
    const edges = keepNetworks(edgesFor(mode, flatWays)).flatMap(edge =>
      names.name({...edge, line: thin(edge.line)}),
    );
    const networks = Array.from({length: grid.cellCount}, (): number[] => []);
    for (const [cell, file] of encodePieces(cutIntoCells(edges, grid))) {
      write(pieceName(mode, cell), file);
      networks[cell] = [...new Set(file.kinds.map(kind => kind.network))];
    }
    return networks;
  };
  return {bounds, networks: {walk: build('walk'), ride: build('ride')}};
}

function flatten(ways: Iterable<StreetWay>, plane: Plane): FlatWay[] {
  const vertices = new Map<number, Vertex>();
  return Array.from(ways, ({tags, nodes}) => ({
    tags,
    line: nodes.map(node => {
      const vertex = vertices.get(node.id) ?? toVertex(plane.toPoint(node));
      vertices.set(node.id, vertex);
      return vertex;
    }),
  }));
}

function edgesFor(mode: TravelMode, ways: readonly FlatWay[]): Edge[] {
  const usable = ways.flatMap(({tags, line}) => {
    const {forward, backward} = RATES_FOR[mode](tags);
    return forward || backward
      ? [{line, forward, backward, network: 0, ...describeWay(tags)}]
      : [];
  });
  return joinChains(splitAtJunctions(usable));
}

function thin(line: Vertex[]): Vertex[] {
  return simplify(line, SHAPE_TOLERANCE_M, true);
}
