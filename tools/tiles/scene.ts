import RBush from 'rbush';
import type {GridRange, MapLayer} from '../../src/core/map';
import {BASEMAP_EXTENT, type Basemap, type BasemapFeature} from './basemap';
import {clipLine} from './clip';
import {
  between,
  boxAround,
  isInside,
  lengthOf,
  squareBox,
  squaresOf,
  type Box,
  type Point,
} from './geometry';
import {
  isDrawnOnlyInParks,
  isWaterway,
  layerOf,
  showsItsPaths,
  spotKindOf,
  type SpotKind,
} from './schema';

/** The part of an area that one basemap tile holds, with some overshoot. */
export interface Area {
  layer: MapLayer;
  rings: Point[][];
  tile: Point;
}

/** A line in the `water` layer is not drawn: it carries a river's name. */
export interface Line {
  layer: MapLayer;
  name: string;
  points: Point[];
}

export interface Spot extends Point {
  kind: SpotKind;
  name: string;
  /** Breaks ties within a kind: the larger is labelled first. */
  renown: number;
}

/** All that the map uses of one basemap zoom, in its units across the world. */
export interface Scene {
  z: number;
  range: GridRange;
  areas: Area[];
  lines: Line[];
  spots: Spot[];
}

const TILES_AT_ONCE = 12;
/** About 150 m at zoom 14. An underpass is drawn, and a real tunnel is not. */
const LONGEST_UNDERPASS_SHARE_OF_WORLD = 5e-6;

function parkTest(areas: Area[]): (line: Point[]) => boolean {
  const parks = new RBush<Box & Area>().load(
    areas.map(area => ({...area, ...boxAround(area.rings.flat())})),
  );
  return line => {
    const half = line.length >> 1;
    const middle = between(line[half - 1], line[half], 0.5);
    return parks
      .search(boxAround([middle]))
      .some(({rings}) => isInside(middle, rings));
  };
}

function addTile(scene: Scene, tile: Point, features: BasemapFeature[]): void {
  const box = squareBox(tile, BASEMAP_EXTENT);
  const partsOf = ({geometry}: BasemapFeature) =>
    geometry.map(part =>
      part.map(({x, y}) => ({x: x + box.minX, y: y + box.minY})),
    );
  const areasOf = (feature: BasemapFeature) => {
    const layer = feature.type === 'polygon' && layerOf(feature);
    return layer ? [{layer, rings: partsOf(feature), tile}] : [];
  };
  scene.areas.push(...features.flatMap(areasOf));
  const isInPark = parkTest(features.filter(showsItsPaths).flatMap(areasOf));
  const longestUnderpass =
    LONGEST_UNDERPASS_SHARE_OF_WORLD * BASEMAP_EXTENT * 2 ** scene.z;

  for (const feature of features) {
    const {properties} = feature;
    const name = String(properties.name ?? '')
      .replace(/\s+/g, ' ')
      .trim();
    const layer = isWaterway(feature) ? 'water' : layerOf(feature);
    const kind = spotKindOf(feature);
    if (layer && feature.type === 'line') {
      partsOf(feature)
        .filter(part => part.length > 1)
        .filter(
          part => !properties.is_tunnel || lengthOf(part) < longestUnderpass,
        )
        .filter(part => !isDrawnOnlyInParks(feature) || isInPark(part))
        .flatMap(part => clipLine(part, box))
        .forEach(points => scene.lines.push({layer, name, points}));
    } else if (kind && name) {
      const [[{x, y}]] = partsOf(feature);
      const renown =
        Number(properties.population ?? 0) + (properties.wikidata ? 1 : 0);
      // Neighbouring tiles repeat a point that is near their edge.
      if (x >= box.minX && x < box.maxX && y >= box.minY && y < box.maxY) {
        scene.spots.push({kind, name, renown, x, y});
      }
    }
  }
}

export async function readScene(
  basemap: Basemap,
  z: number,
  range: GridRange,
  onProgress: (read: number, total: number) => void,
): Promise<Scene> {
  const scene: Scene = {z, range, areas: [], lines: [], spots: []};
  const tiles = [...squaresOf(range)];
  for (let done = 0; done < tiles.length; done += TILES_AT_ONCE) {
    const batch = tiles.slice(done, done + TILES_AT_ONCE);
    const read = await Promise.all(
      batch.map(({x, y}) => basemap.readTile(z, x, y)),
    );
    batch.forEach((tile, i) => addTile(scene, tile, read[i]));
    onProgress(done + batch.length, tiles.length);
  }
  return scene;
}
