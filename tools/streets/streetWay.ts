import type {LatLon} from '../../src/core/geo';

/** An OpenStreetMap `highway` way. Ways that share a node id meet there. */
export interface StreetWay {
  tags: Record<string, string>;
  nodes: (LatLon & {id: number})[];
}
