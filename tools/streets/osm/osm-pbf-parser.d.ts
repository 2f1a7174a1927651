declare module 'osm-pbf-parser' {
  import type {Transform} from 'node:stream';

  export type OsmItem =
    | {type: 'node'; id: number; lat: number; lon: number}
    | {type: 'way'; tags: Record<string, string>; refs: number[]}
    | {type: 'relation'};

  const parser: {
    /** Takes an inflated block, and gives an array of its items. */
    PrimitivesParser: new () => Transform;
  };
  export default parser;
}
