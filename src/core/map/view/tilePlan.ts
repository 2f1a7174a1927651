import {TILE_SIZE, type TileId} from '../tileFormat';
import {isCovered, middleOf, overlapOf, overlaps, type Box} from './box';
import {
  boxInView,
  tileScaleAt,
  zoomAt,
  type Scene,
  type ScreenPoint,
} from './camera';

export interface PlannedTile {
  id: TileId;
  /** Points a side at which the whole tile is drawn. */
  size: number;
  /** The part of the world that is drawn: the tile, a half or a quarter. */
  box: Box;
}

// Bitmaps are counted in screenfuls. At 390 by 844 points and 3x, 64 MB is 5.4
// of them, and markers and the route line need the rest.
const USUAL_SCREENS = 4.2;
const MOST_SCREENS = 4.6;
const LOOK_AHEAD_POINTS = 120;

export function bitmapArea(tiles: readonly PlannedTile[]): number {
  return tiles.reduce(
    (sum, {id, size, box}) =>
      sum +
      (box.right - box.left) * (box.bottom - box.top) * (size * 2 ** id.z) ** 2,
    0,
  );
}

function fits(
  tiles: readonly PlannedTile[],
  screens: number,
  {viewport}: Scene,
): boolean {
  return bitmapArea(tiles) <= screens * viewport.width * viewport.height;
}

/** The camera's span at which the tile is shown exactly as drawn. */
export function spanOfTile({id, size}: PlannedTile): number {
  return 1 / (size * 2 ** id.z);
}

function tilesOver(box: Box, z: number, size: number): PlannedTile[] {
  const side = 2 ** -z;
  const tiles = [];
  for (let y = Math.floor(box.top / side); y * side < box.bottom; y++) {
    for (let x = Math.floor(box.left / side); x * side < box.right; x++) {
      const [left, top] = [x * side, y * side];
      tiles.push({
        id: {z, x, y},
        size,
        box: {left, top, right: left + side, bottom: top + side},
      });
    }
  }
  return tiles;
}

function widenToGrid({left, top, right, bottom}: Box, z: number): Box {
  const side = 2 ** -z;
  return {
    left: Math.floor(left / side) * side,
    top: Math.floor(top / side) * side,
    right: Math.ceil(right / side) * side,
    bottom: Math.ceil(bottom / side) * side,
  };
}

function gapBetween(a: Box, b: Box): number {
  const [from, to] = [middleOf(a), middleOf(b)];
  return Math.hypot(from.x - to.x, from.y - to.y);
}

/** Blocks of four stay together, so that the old tile under each goes early. */
function middleFirst<Tile extends PlannedTile>(
  tiles: readonly Tile[],
  view: Box,
): Tile[] {
  return tiles
    .map(tile => ({
      tile,
      block: gapBetween(widenToGrid(tile.box, tile.id.z - 1), view),
      own: gapBetween(tile.box, view),
    }))
    .sort((a, b) => a.block - b.block || a.own - b.own)
    .map(({tile}) => tile);
}

function isHidden(
  tile: PlannedTile,
  by: readonly PlannedTile[],
  view: Box,
): boolean {
  return isCovered(
    overlapOf(tile.box, view),
    by.map(({box}) => box),
  );
}

function sharpIn<Tile extends PlannedTile>(
  tiles: readonly Tile[],
  scene: Scene,
): Tile[] {
  const {z, size} = tileScaleAt(scene.camera.span);
  return scene.motion === 'zooming'
    ? []
    : tiles.filter(tile => tile.id.z === z && tile.size === size);
}

/**
 * The tiles still to draw, the most needed first. A zoom only fills gaps, with
 * few and cheap tiles. A pan also draws ahead along `heading`, a unit vector.
 */
export function missingTiles(
  scene: Scene,
  heading: ScreenPoint,
  mounted: readonly PlannedTile[],
): PlannedTile[] {
  const {camera, viewport, motion} = scene;
  const view = boxInView(camera, viewport);
  const lacking = (
    tiles: PlannedTile[],
    drawn: readonly PlannedTile[],
    box: Box,
  ) =>
    middleFirst(
      tiles.filter(tile => !isHidden(tile, drawn, box)),
      view,
    );

  if (motion === 'zooming') {
    const level = Math.floor(zoomAt(camera.span));
    const coarse = tilesOver(view, level, TILE_SIZE);
    const gaps = lacking(coarse, mounted, view);
    const shown = mounted.filter(({box}) => overlaps(box, view));
    if (gaps.length === 0 || fits([...shown, ...gaps], USUAL_SCREENS, scene)) {
      return gaps;
    }
    // Room is made by replacing fine tiles too.
    return lacking(
      coarse,
      shown.filter(({id}) => id.z <= level),
      view,
    );
  }

  const {z, size} = tileScaleAt(camera.span);
  const sharp = sharpIn(mounted, scene);
  const soon = boxAhead(scene, heading);
  const whole = tilesOver(soon, z, size);
  const halves = widenToGrid(soon, z + 1);
  const wanted = fits(whole, USUAL_SCREENS, scene)
    ? whole
    : whole.map(tile => ({...tile, box: overlapOf(tile.box, halves)}));
  const inView = lacking(wanted, sharp, view);
  if (inView.length > 0) {
    return inView;
  }
  const needed = sharp.filter(({box}) => overlaps(box, soon));
  return lacking(wanted, sharp, soon).filter(tile =>
    fits(
      [...needed.filter(({box}) => !isCovered(box, [tile.box])), tile],
      USUAL_SCREENS,
      scene,
    ),
  );
}

/** What is in view, and what soon will be. */
function boxAhead({camera, viewport}: Scene, {x, y}: ScreenPoint): Box {
  const {left, top, right, bottom} = boxInView(camera, viewport);
  const reach = LOOK_AHEAD_POINTS * camera.span;
  return {
    left: left + Math.min(0, x) * reach,
    top: top + Math.min(0, y) * reach,
    right: right + Math.max(0, x) * reach,
    bottom: bottom + Math.max(0, y) * reach,
  };
}

/** The tiles that are worth their bitmaps, from the bottom one to the top. */
export function tilesToKeep<Tile extends PlannedTile>(
  scene: Scene,
  heading: ScreenPoint,
  mounted: readonly Tile[],
): Tile[] {
  const view = boxInView(scene.camera, scene.viewport);
  const soon = boxAhead(scene, heading);
  const sharp = sharpIn(mounted, scene);
  const old = mounted
    .filter(tile => !sharp.includes(tile))
    .filter(tile => scene.motion === 'zooming' || !isHidden(tile, sharp, view))
    .sort((a, b) => spanOfTile(b) - spanOfTile(a));
  const outgrown = (tile: Tile, i: number) =>
    isHidden(tile, sharp.slice(i + 1), tile.box);
  let kept = [...old, ...sharp.filter((tile, i) => !outgrown(tile, i))];

  function shed(screens: number, isSpare: (tile: Tile) => boolean) {
    if (fits(kept, screens, scene)) {
      return;
    }
    for (const tile of middleFirst(kept, view).reverse()) {
      if (isSpare(tile) && !fits(kept, screens, scene)) {
        kept = kept.filter(other => other !== tile);
      }
    }
  }
  shed(USUAL_SCREENS, ({box}) => !overlaps(box, view) && !overlaps(box, soon));
  shed(USUAL_SCREENS, ({box}) => !overlaps(box, view));
  shed(
    USUAL_SCREENS,
    tile =>
      old.includes(tile) &&
      isHidden(tile, kept.slice(0, kept.indexOf(tile)), view),
  );
  shed(MOST_SCREENS, tile => old.includes(tile));
  return kept;
}
