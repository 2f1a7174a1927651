/** A feature in the Protomaps Basemap v4 schema. */
export interface BasemapFeature {
  layer: string;
  type: 'point' | 'line' | 'polygon';
  properties: Record<string, string | number | boolean>;
  /** Points, lines or rings, in tile units from 0 to BASEMAP_EXTENT. */
  geometry: {x: number; y: number}[][];
}

export const BASEMAP_EXTENT = 4096;

export interface Basemap {
  readTile(z: number, x: number, y: number): Promise<BasemapFeature[]>;
}
