import {TILE_SIZE} from '../tileFormat';
import {isCovered, overlapOf, overlaps, type Box} from './box';
import {
  boxInView,
  tileScaleAt,
  zoomAt,
  type Scene,
  type ScreenPoint,
} from './camera';
import {
  bitmapArea,
  isHidden,
  middleFirst,
  spanOfTile,
  tilesOver,
  widenToGrid,
  type PlannedTile,
} from './tileGrid';

// Bitmaps are counted in screenfuls. At 390 by 844 points and 3x, 64 MB is 5.4
// of them, and markers and the route line need the rest.
const USUAL_SCREENS = 4.2;
const MOST_SCREENS = 4.6;
const LOOK_AHEAD_POINTS = 120;

function fits(
  tiles: readonly PlannedTile[],
  screens: number,
  {viewport}: Scene,
): boolean {
  return bitmapArea(tiles) <= screens * viewport.width * viewport.height;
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
