import type {TileId} from '../tileFormat';
import type {TilePicture} from '../tilePicture';
import type {TileReader} from '../tileReader';
import type {Scene, ScreenPoint} from './camera';
import type {PlannedTile} from './tileGrid';
import {missingTiles, tilesToKeep} from './tilePlan';

export interface StagedTile extends PlannedTile {
  key: number;
  picture: TilePicture;
}

export interface StageState {
  /** From the bottom one to the top. */
  tiles: readonly StagedTile[];
  /** The scene for markers and lines, which trails the camera as it moves. */
  overlay: Scene | null;
  lastRest: Scene | null;
  /** The first picture is still being drawn, and the camera has not moved. */
  opening: boolean;
  /** The camera is at rest, and all that can be drawn is. */
  complete: boolean;
  /** There is a hole where a tile could not be read. */
  damaged: boolean;
}

export interface Stage {
  /** Works towards this scene. Null gives up every tile. */
  show(scene: Scene | null): void;
  /** Reads the damaged tiles again. */
  retry(): void;
  state(): StageState;
  subscribe(listener: () => void): () => void;
}

const EMPTY: StageState = {
  tiles: [],
  overlay: null,
  lastRest: null,
  opening: true,
  complete: false,
  damaged: false,
};
const OUTGROWN_SCALE = 2.3;
const NO_HEADING = {x: 0, y: 0};

export function tileName({z, x, y}: TileId): string {
  return `${z}-${x}-${y}`;
}

function headingBetween(from: Scene | null, to: Scene | null): ScreenPoint {
  if (!from || to?.motion !== 'panning') {
    return NO_HEADING;
  }
  const x = to.camera.x - from.camera.x;
  const y = to.camera.y - from.camera.y;
  const length = Math.hypot(x, y);
  return length > 0 ? {x: x / length, y: y / length} : NO_HEADING;
}

/**
 * A zoom keeps the markers that it began with until it ends, or has pulled so
 * far back that they huddle in the middle.
 */
function overlayFor(scene: Scene, held: Scene | null): Scene {
  return held &&
    scene.motion === 'zooming' &&
    scene.camera.span < held.camera.span * OUTGROWN_SCALE
    ? held
    : scene;
}

/** Decides what is mounted. A frame gets one tile, or else a step of markers. */
export function createStage(
  reader: TileReader,
  onNextFrame: (work: () => void) => void,
): Stage {
  const listeners = new Set<() => void>();
  const reads = new Map<string, TilePicture | 'reading' | 'damaged'>();
  let state = EMPTY;
  let scene: Scene | null = null;
  let heading = NO_HEADING;
  let isScheduled = false;
  let nextKey = 0;

  function publish(next: StageState) {
    state = next.complete ? {...next, opening: false} : next;
    listeners.forEach(listener => listener());
  }

  function schedule() {
    if (!isScheduled) {
      isScheduled = true;
      onNextFrame(step);
    }
  }

  /** Starts on the tiles that are newly wanted, and forgets all others. */
  function readOnly(wanted: readonly PlannedTile[]) {
    const ids = new Map(wanted.map(({id}) => [tileName(id), id]));
    reads.forEach((_, name) => ids.has(name) || reads.delete(name));
    ids.forEach(async (id, name) => {
      if (!reads.has(name)) {
        reads.set(name, 'reading');
        reads.set(name, await reader.read(id).catch(() => 'damaged' as const));
        schedule();
      }
    });
  }

  function firstRead(wanted: readonly PlannedTile[]): StagedTile[] {
    for (const tile of wanted) {
      const picture = reads.get(tileName(tile.id));
      if (typeof picture === 'object') {
        return [{...tile, picture, key: nextKey++}];
      }
    }
    return [];
  }

  function step() {
    isScheduled = false;
    if (!scene) {
      return;
    }
    const before = state.tiles;
    const added = firstRead(missingTiles(scene, heading, before));
    const kept = tilesToKeep(scene, heading, [...before, ...added]);
    const hasChanged =
      kept.length !== before.length ||
      kept.some((tile, i) => tile !== before[i]);
    const tiles = hasChanged ? kept : before;
    const missing = missingTiles(scene, heading, tiles);
    readOnly(missing);
    const isDrawn = missing.every(
      ({id}) => reads.get(tileName(id)) === 'damaged',
    );
    if (hasChanged) {
      const complete = missing.length === 0 && scene.motion === 'resting';
      publish({...state, tiles, complete});
      schedule();
    } else if (isDrawn) {
      publish({
        ...state,
        overlay: overlayFor(scene, state.overlay),
        complete: scene.motion === 'resting',
        damaged: missing.length > 0,
      });
    }
  }

  return {
    show(next) {
      heading = headingBetween(scene, next);
      scene = next;
      if (next) {
        const rest = next.motion === 'resting' ? next : null;
        if (rest) {
          // They are read while the markers are drawn.
          readOnly(missingTiles(rest, heading, state.tiles));
        }
        publish({
          ...state,
          overlay: rest ?? state.overlay ?? next,
          lastRest: rest ?? state.lastRest,
          opening: state.opening && rest !== null,
          complete: false,
        });
        schedule();
      } else {
        reads.clear();
        publish(EMPTY);
      }
    },
    retry() {
      reads.clear();
      publish({...state, complete: false, damaged: false});
      schedule();
    },
    state: () => state,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
