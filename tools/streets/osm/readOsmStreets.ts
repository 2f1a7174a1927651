import {existsSync} from 'node:fs';
import {isWithin, type Bounds} from '../../../src/core/geo';
import type {StreetWay} from '../streetWay';
import {NodeStore} from './nodeStore';
import {readBlocks} from './readBlocks';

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
    const nodes = new NodeStore();
    const ways: StreetWay[] = [];
    for await (const {items, fraction} of readBlocks(file)) {
      for (const item of items) {
        if (item.type === 'node' && isWithin(item, bounds)) {
          nodes.add(item);
        } else if (item.type === 'way' && item.tags.highway) {
          ways.push(...unbrokenParts(item.tags, item.refs, nodes));
        }
      }
      onProgress?.(fraction);
    }
    if (ways.length === 0) {
      throw new Error('it has no streets in the city');
    }
    return ways;
  } catch (cause) {
    const reason = (cause as Error).message;
    throw new Error(`Cannot read streets from ${file}: ${reason}.`, {cause});
  }
}

function unbrokenParts(
  tags: StreetWay['tags'],
  refs: number[],
  known: NodeStore,
): StreetWay[] {
  const parts: StreetWay['nodes'][] = [[]];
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
