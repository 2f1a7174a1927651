import {gzipSync} from 'node:zlib';
import Pbf from 'pbf';
import {Compression, TileType, zxyToTileId} from 'pmtiles';
import vtpbf from 'vt-pbf';
import type {Bounds} from '../../src/core/geo';
import {
  BASEMAP_EXTENT,
  tilesCovering,
  type Basemap,
  type BasemapFeature,
} from '../../tools/tiles';
import {squaresOf} from '../../tools/tiles/geometry';

const HEADER_BYTES = 127;
const TYPE_CODES = {point: 1, line: 2, polygon: 3};

function vectorTile(features: BasemapFeature[]): Buffer {
  const layers: Record<string, {features: object[]}> = {};
  for (const {layer, type, properties, geometry} of features) {
    const parts = geometry.map(part => part.map(({x, y}) => [x, y]));
    (layers[layer] ??= {features: []}).features.push({
      type: TYPE_CODES[type],
      tags: properties,
      geometry: type === 'point' ? parts.flat() : parts,
    });
  }
  return gzipSync(
    vtpbf.fromGeojsonVt(layers, {version: 2, extent: BASEMAP_EXTENT}),
  );
}

/** A PMTiles version 3 archive with a single directory. */
export async function pmtilesFile(
  basemap: Basemap,
  bounds: Bounds,
  zooms = [11, 12, 13, 14],
): Promise<Buffer> {
  const tiles = await Promise.all(
    zooms.flatMap(z =>
      [...squaresOf(tilesCovering(bounds, z))].map(async ({x, y}) => ({
        id: zxyToTileId(z, x, y),
        bytes: vectorTile(await basemap.readTile(z, x, y)),
      })),
    ),
  );
  tiles.sort((a, b) => a.id - b.id);
  const entries = new Pbf();
  [
    tiles.length,
    ...tiles.map(({id}, i) => id - (tiles[i - 1]?.id ?? 0)),
    ...tiles.map(() => 1),
    ...tiles.map(({bytes}) => bytes.length),
    ...tiles.map((_, i) => (i === 0 ? 1 : 0)),
  ].forEach(value => entries.writeVarint(value));
  const directory = entries.finish();
  const data = Buffer.concat(tiles.map(({bytes}) => bytes));

  const header = Buffer.alloc(HEADER_BYTES);
  const dataAt = HEADER_BYTES + directory.length;
  header.write('PMTiles\x03');
  [
    HEADER_BYTES,
    directory.length,
    dataAt,
    0,
    dataAt,
    0,
    dataAt,
    data.length,
  ].forEach((value, i) => header.writeUInt32LE(value, 8 + 8 * i));
  header.set(
    [
      Compression.None,
      Compression.Gzip,
      TileType.Mvt,
      Math.min(...zooms),
      Math.max(...zooms),
    ],
    97,
  );
  return Buffer.concat([header, directory, data]);
}
