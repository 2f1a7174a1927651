import {existsSync} from 'node:fs';
import {isWithin, type Bounds} from '../../../src/core/geo';
import type {StreetWay} from '../streetWay';
import {readBlocks} from './readBlocks';

type StreetNode = StreetWay['nodes'][number];

interface Highway {
  tags: StreetWay['tags'];
  refs: number[];
}

/**
 * The `highway` ways of an .osm.pbf file. A way is split where its nodes are
 * missing or out of bounds.
 */
export async function readOsmStreets(
  file: string,
  bounds: Bounds,
  onProgress?: (fraction: number) => void,
): Promise<Iterable<StreetWay>> {
  try {
    if (!existsSync(file)) {
      throw new Error('there is no such file');
    }
    // Nodes come before the ways that tell which of them matter, so all are
    // kept, as flat triples of id, latitude and longitude.
    const nodeBlocks: Float64Array[] = [];
    const highways: Highway[] = [];
    for await (const {items, fraction} of readBlocks(file)) {
      const triples: number[] = [];
      for (const item of items) {
        if (item.type === 'node' && isWithin(item, bounds)) {
          triples.push(item.id, item.lat, item.lon);
        } else if (item.type === 'way' && item.tags.highway) {
          highways.push({tags: item.tags, refs: item.refs});
        }
      }
      nodeBlocks.push(new Float64Array(triples));
      onProgress?.(fraction);
    }

    const nodes = nodesOf(highways, nodeBlocks);
    const ways = highways.flatMap(highway => unbrokenParts(highway, nodes));
    if (ways.length === 0) {
      throw new Error('it has no streets in the city');
    }
    return ways;
  } catch (cause) {
    const reason = (cause as Error).message;
    throw new Error(`Cannot read streets from ${file}: ${reason}.`, {cause});
  }
}

function nodesOf(highways: Highway[], nodeBlocks: Float64Array[]) {
  const nodes = new Map<number, StreetNode | null>();
  for (const {refs} of highways) {
    refs.forEach(id => nodes.set(id, null));
  }
  for (const triples of nodeBlocks) {
    for (let i = 0; i < triples.length; i += 3) {
      const id = triples[i];
      if (nodes.has(id)) {
        nodes.set(id, {id, lat: triples[i + 1], lon: triples[i + 2]});
      }
    }
  }
  return nodes;
}

function unbrokenParts(
  {tags, refs}: Highway,
  known: Map<number, StreetNode | null>,
): StreetWay[] {
  const parts: StreetNode[][] = [[]];
  for (const id of refs) {
    const node = known.get(id);
    if (node) {
      parts[parts.length - 1].push(node);
    } else {
      parts.push([]);
    }
  }
  return parts.filter(nodes => nodes.length > 1).map(nodes => ({tags, nodes}));
}
