import type {Bounds, LatLon} from '../../src/core/geo';
import {project, unproject} from '../../src/core/map';
import type {Point} from '../../src/core/routing/graph';
import {BASEMAP_EXTENT, type Basemap} from '../tiles/basemap';

const ZOOM = 14;
const TILES_ACROSS = 2 ** ZOOM;
/** Water that anyone walks round without being told. */
const ORNAMENTS: unknown[] = ['fountain', 'swimming_pool'];

/** The lines where land meets water, which vector tiles keep on their right. */
export async function readShores(
  basemap: Basemap,
  bounds: Bounds,
): Promise<LatLon[][]> {
  const first = project({lat: bounds.north, lon: bounds.west});
  const last = project({lat: bounds.south, lon: bounds.east});
  const shores: LatLon[][] = [];
  for (const y of tilesBetween(first.y, last.y)) {
    const row = await Promise.all(
      tilesBetween(first.x, last.x).map(x => shoresOfTile(basemap, {x, y})),
    );
    shores.push(...row.flat());
  }
  return shores;
}

function tilesBetween(from: number, to: number): number[] {
  const first = Math.floor(from * TILES_ACROSS);
  const length = Math.ceil(to * TILES_ACROSS) - first;
  return Array.from({length}, (_, i) => first + i);
}

async function shoresOfTile(basemap: Basemap, tile: Point) {
  const features = await basemap.readTile(ZOOM, tile.x, tile.y);
  return features
    .filter(({layer, type}) => layer === 'water' && type === 'polygon')
    .filter(({properties}) => !ORNAMENTS.includes(properties.kind))
    .flatMap(({geometry}) => geometry.flatMap(withoutCuts))
    .map(line =>
      line.map(({x, y}) =>
        unproject({
          x: (tile.x + x / BASEMAP_EXTENT) / TILES_ACROSS,
          y: (tile.y + y / BASEMAP_EXTENT) / TILES_ACROSS,
        }),
      ),
    );
}

/** Leaves out the sides where a ring was cut off at the tile's margin. */
function withoutCuts(ring: Point[]): Point[][] {
  const isBeyond = (a: number, b: number) =>
    Math.max(a, b) <= 0 || Math.min(a, b) >= BASEMAP_EXTENT;
  const lines: Point[][] = [];
  ring.forEach((point, i) => {
    const before = ring[i - 1];
    if (!before || isBeyond(before.x, point.x) || isBeyond(before.y, point.y)) {
      lines.push([]);
    }
    lines[lines.length - 1].push(point);
  });
  return lines.filter(line => line.length > 1);
}
