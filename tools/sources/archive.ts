import {createReadStream} from 'node:fs';
import {arrayBuffer} from 'node:stream/consumers';
import {VectorTile, type VectorTileLayer} from '@mapbox/vector-tile';
import Pbf from 'pbf';
import {
  PMTiles,
  TileType,
  zxyToTileId,
  type RangeResponse,
  type Source,
} from 'pmtiles';
import {MIN_ZOOM} from '../../src/core/map';
import {
  BASEMAP_EXTENT,
  BASEMAP_LAYERS,
  LAST_BASEMAP_ZOOM,
  type Basemap,
  type BasemapFeature,
} from '../tiles';
import {rangeSource} from './rangeSource';

const FEATURE_TYPES = [null, 'point', 'line', 'polygon'] as const;

function featuresOf(layer: VectorTileLayer): BasemapFeature[] {
  const scale = BASEMAP_EXTENT / layer.extent;
  return Array.from({length: layer.length}, (_, i) => layer.feature(i)).flatMap(
    feature => {
      const type = FEATURE_TYPES[feature.type];
      const geometry = feature
        .loadGeometry()
        .map(part => part.map(point => point.mult(scale)));
      return type
        ? [{layer: layer.name, type, properties: feature.properties, geometry}]
        : [];
    },
  );
}

async function openArchive(source: Source): Promise<Basemap> {
  const archive = new PMTiles(source);
  const header = await archive.getHeader();
  const lastByte = await source.getBytes(
    header.tileDataOffset + (header.tileDataLength ?? 0) - 1,
    1,
  );
  if (lastByte.data.byteLength === 0) {
    throw new Error('the archive is cut short.');
  }
  if (
    header.tileType !== TileType.Mvt ||
    header.minZoom > MIN_ZOOM ||
    header.maxZoom < LAST_BASEMAP_ZOOM
  ) {
    throw new Error(
      `the archive must hold vector tiles for zooms ${MIN_ZOOM} to ${LAST_BASEMAP_ZOOM}.`,
    );
  }
  // Both halves of the pack read the last zoom, and it is downloaded once.
  const fetched = new Map<number, RangeResponse>();
  return {
    async readTile(z, x, y) {
      const id = zxyToTileId(z, x, y);
      const tile = fetched.get(id) ?? (await archive.getZxy(z, x, y));
      if (!tile) {
        return [];
      }
      fetched.set(id, tile);
      const {layers} = new VectorTile(new Pbf(new Uint8Array(tile.data)));
      return BASEMAP_LAYERS.flatMap(name =>
        layers[name] ? featuresOf(layers[name]) : [],
      );
    },
  };
}

export function openLocalArchive(file: string): Promise<Basemap> {
  return openArchive({
    getKey: () => file,
    getBytes: async (start, length) => ({
      data: await arrayBuffer(
        createReadStream(file, {start, end: start + length - 1}),
      ),
    }),
  });
}

export function openRemoteArchive(url: string): Promise<Basemap> {
  return openArchive(rangeSource(url));
}
