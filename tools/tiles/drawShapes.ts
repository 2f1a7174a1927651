import simplify from 'simplify-js';
import {
  DETAIL_ZOOM,
  MAP_LAYERS,
  TILE_SIZE,
  type MapLayer,
} from '../../src/core/map';
import {BASEMAP_EXTENT} from './basemap';
import {clipLine, clipRing} from './clip';
import {
  areaOf,
  boxAround,
  lengthOf,
  scaled,
  squareBox,
  squaresOf,
  squaresUnder,
  type Point,
} from './geometry';
import {joinLines} from './joinLines';
import type {Scene} from './scene';
import type {TileSheet} from './tileSheet';

/** Half the widest street: a line this far outside a tile still shows in it. */
const OVERSHOOT = 4;

const FIRST_ZOOM: Record<MapLayer, number> = {
  park: 11,
  water: 11,
  pier: 12,
  jetty: 14,
  runway: 11,
  path: 14,
  lane: 14,
  street: 13,
  avenue: 11,
  highway: 11,
  bikePath: 13,
};

/** In points: what is too small to see goes. The last zoom is magnified. */
function grainOf({z}: TileSheet) {
  return z === DETAIL_ZOOM
    ? {
        line: 0.19,
        outline: 0.26,
        leastArea: 30,
        shortestRoad: 0,
        shortestPath: 7,
      }
    : {
        line: 0.45,
        outline: 0.7,
        leastArea: 20,
        shortestRoad: z < DETAIL_ZOOM - 1 ? 7 : 4,
        shortestPath: 24,
      };
}

const PATHS: readonly MapLayer[] = ['path', 'lane', 'jetty'];

function addShape(
  sheet: TileSheet,
  tile: Point,
  layer: MapLayer,
  points: Point[],
  isRing: boolean,
): void {
  // A tile that is only ever shown whole keeps each layer as one string.
  const reach =
    sheet.z === DETAIL_ZOOM
      ? boxAround(points, OVERSHOOT)
      : squareBox(tile, TILE_SIZE);
  sheet.addPath(tile, layer, {points, isRing}, reach);
}

function drawAreas(scene: Scene, sheet: TileSheet, factor: number): void {
  const {outline: tolerance, leastArea} = grainOf(sheet);
  for (const {layer, rings, tile: source} of scene.areas) {
    if (sheet.z < FIRST_ZOOM[layer]) {
      continue;
    }
    const covered = squaresUnder(
      squareBox(source, BASEMAP_EXTENT * factor, -1),
      TILE_SIZE,
    );
    for (const ring of rings) {
      const outline = simplify(
        ring.map(point => scaled(point, factor)),
        tolerance,
        true,
      );
      if (areaOf(outline) < leastArea) {
        continue;
      }
      for (const tile of squaresOf(covered)) {
        const part = clipRing(outline, squareBox(tile, TILE_SIZE, 1));
        if (part.length > 3) {
          addShape(sheet, tile, layer, part, true);
        }
      }
    }
  }
}

// Lines are joined and thinned before they are cut, so they meet at tile edges.
function drawLines(scene: Scene, sheet: TileSheet, factor: number): void {
  const {line: tolerance, shortestRoad, shortestPath} = grainOf(sheet);
  for (const layer of MAP_LAYERS) {
    if (layer === 'water' || sheet.z < FIRST_ZOOM[layer]) {
      continue;
    }
    const lines = joinLines(
      scene.lines
        .filter(line => line.layer === layer)
        .map(({points}) => points),
    )
      .map(line =>
        simplify(
          line.map(point => scaled(point, factor)),
          tolerance,
          true,
        ),
      )
      .filter(
        line =>
          lengthOf(line) >=
          (PATHS.includes(layer) ? shortestPath : shortestRoad),
      );
    for (const line of lines) {
      for (const tile of squaresOf(
        squaresUnder(boxAround(line, OVERSHOOT), TILE_SIZE),
      )) {
        for (const part of clipLine(
          line,
          squareBox(tile, TILE_SIZE, OVERSHOOT),
        )) {
          addShape(sheet, tile, layer, part, false);
        }
      }
    }
  }
}

export function drawShapes(scene: Scene, sheet: TileSheet): void {
  const factor = (TILE_SIZE / BASEMAP_EXTENT) * 2 ** (sheet.z - scene.z);
  drawAreas(scene, sheet, factor);
  drawLines(scene, sheet, factor);
}
