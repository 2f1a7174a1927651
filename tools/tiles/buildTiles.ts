import type {Bounds} from '../../src/core/geo';
import {
  DETAIL_ZOOM,
  LABEL_SETS,
  MIN_ZOOM,
  NEIGHBOURHOODS_FILE,
  project,
  type GridRange,
  type TileIndex,
} from '../../src/core/map';
import type {Basemap} from './basemap';
import {drawShapes} from './drawShapes';
import {boxAround, scaled, squaresUnder} from './geometry';
import {Ground} from './ground';
import {createLabeller, type Label} from './labels';
import {buildNeighbourhoodGrid} from './neighbourhoodGrid';
import {readScene} from './scene';
import {TileSheet} from './tileSheet';

/** The last basemap zoom that is read, and the first that names every street. */
export const LAST_BASEMAP_ZOOM = DETAIL_ZOOM - 1;

/** With a tile to spare all round, since the screen reaches past the bounds. */
export function tilesCovering(
  {west, south, east, north}: Bounds,
  z: number,
): GridRange {
  const corners = [
    project({lat: north, lon: west}),
    project({lat: south, lon: east}),
  ];
  return squaresUnder(boxAround(corners, 2 ** -z), 2 ** -z);
}

export async function buildTiles(
  basemap: Basemap,
  bounds: Bounds,
  write: (name: string, json: unknown) => void,
  report: (step: string) => void,
): Promise<TileIndex> {
  const read = (z: number) =>
    readScene(basemap, z, tilesCovering(bounds, z), (done, total) =>
      report(`reading zoom ${z}, ${done} of ${total}`),
    );
  const detail = await read(LAST_BASEMAP_ZOOM);
  if (detail.lines.length === 0) {
    throw new Error(
      "it has no streets in the Protomaps schema within the city's bounds.",
    );
  }
  const ground = new Ground(detail);
  const labelsAt = createLabeller(detail, ground);
  const index: TileIndex = {ranges: {}};

  for (let z = MIN_ZOOM; z <= DETAIL_ZOOM; z++) {
    const scene = z < detail.z ? await read(z) : detail;
    index.ranges[z] = tilesCovering(bounds, z);
    const sheet = new TileSheet(z, index.ranges[z]);
    report(`drawing zoom ${z}`);
    drawShapes(scene, sheet);
    let labels: Label[] = [];
    let lastWorld = 0;
    for (const set of LABEL_SETS.filter(
      ({zoom}) => Math.min(zoom, DETAIL_ZOOM) === z,
    )) {
      report(`labelling zoom ${set.zoom}`);
      const world = set.tileSize * 2 ** set.zoom;
      const kept = set.addsToLast
        ? labels.map(label => ({...label, ...scaled(label, world / lastWorld)}))
        : [];
      labels = labelsAt(set, tilesCovering(bounds, set.zoom), kept);
      labels.forEach(label => sheet.addLabel(set, label));
      lastWorld = world;
    }
    sheet.files.forEach((block, name) => write(name, block));
  }
  report('naming neighbourhoods');
  write(NEIGHBOURHOODS_FILE, buildNeighbourhoodGrid(detail, ground));
  return index;
}
