import fc from 'fast-check';
import {boxInView, cameraAt, createStage, spanOfTile, tileName} from '.';
import {isCovered, overlaps} from './box';
import {bitmapArea} from './tileGrid';

const viewport = {width: 390, height: 844, top: 0, bottom: 0};
const BYTES_PER_POINT_AT_3X = 36;

function sceneAt(zoom, motion = 'resting', east = 0, south = 0) {
  const {x, y, span} = cameraAt({lat: 40.75, lon: -73.98}, zoom, viewport);
  return {
    camera: {x: x + east * span, y: y + south * span, span},
    viewport,
    motion,
  };
}

function setUp() {
  const frames = [];
  const read = jest.fn(async id => ({z: id.z}));
  const stage = createStage({read}, work => frames.push(work));
  /** Shows a scene, and returns the tiles of each frame. */
  async function play(scene, frameLimit = 200) {
    const shown = [];
    stage.show(scene);
    while (frames.length > 0 && shown.length < frameLimit) {
      frames.shift()();
      shown.push(stage.state().tiles);
      await new Promise(setImmediate);
    }
    return shown;
  }
  return {stage, read, play};
}

const fills = (tiles, {camera}) =>
  isCovered(
    boxInView(camera, viewport),
    tiles.map(({box}) => box),
  );

it('opens by reading only the tiles in view, and mounts one a frame', async () => {
  const {stage, read, play} = setUp();
  const scene = sceneAt(15.5);
  const counts = (await play(scene)).map(tiles => tiles.length);
  const {tiles, complete} = stage.state();
  expect(counts).toEqual([0, 1, 2, 3, 4, 5, 6, 6]);
  expect(complete).toBe(true);
  expect(fills(tiles, scene)).toBe(true);
  expect(read).toHaveBeenCalledTimes(tiles.length);
  expect(
    tiles.every(({box}) => overlaps(box, boxInView(scene.camera, viewport))),
  ).toBe(true);
});

it('is opening until its first picture is complete or the camera moves', async () => {
  for (const motion of ['resting', 'panning']) {
    const {stage, play} = setUp();
    await play(sceneAt(15), 3);
    expect(stage.state().opening).toBe(true);
    await play(sceneAt(15, motion));
    await play(sceneAt(16), 3);
    expect(stage.state().opening).toBe(false);
  }
});

it('redraws only after a zoom, with the old tiles under the new', async () => {
  const {stage, play} = setUp();
  await play(sceneAt(15));
  const old = stage.state().tiles;
  await play(sceneAt(16, 'zooming'));
  expect(stage.state().tiles).toBe(old);

  const scene = sceneAt(16);
  for (const tiles of await play(scene)) {
    const zooms = tiles.map(({id}) => id.z);
    expect(zooms).toEqual([...zooms].sort());
    expect(fills(tiles, scene)).toBe(true);
  }
  expect(stage.state().tiles.filter(({id}) => id.z !== 16)).toEqual([]);
});

it('moves markers on with a pan, but through a zoom only once it is far out', async () => {
  const {stage, play} = setUp();
  const scenes = [
    sceneAt(16),
    sceneAt(16, 'panning', 40),
    sceneAt(17, 'zooming'),
    sceneAt(15, 'zooming'),
    sceneAt(14.5, 'zooming'),
    sceneAt(14.4),
  ];
  const overlays = [];
  for (const scene of scenes) {
    await play(scene);
    overlays.push(scenes.indexOf(stage.state().overlay));
  }
  expect(overlays).toEqual([0, 1, 1, 1, 4, 5]);
});

it('fills the gaps that zooming out opens', async () => {
  const {stage, play} = setUp();
  await play(sceneAt(16));
  const scene = sceneAt(14.3, 'zooming');
  await play(scene);
  expect(fills(stage.state().tiles, scene)).toBe(true);
});

it.each([15, 15.3, 15.5, 15.6])(
  'draws ahead of a pan at zoom %d',
  async zoom => {
    for (const [east, south] of [
      [40, 0],
      [0, 40],
      [-28, -28],
    ]) {
      const {stage, play} = setUp();
      const step = n => sceneAt(zoom, 'panning', n * east, n * south);
      await play(step(0));
      for (let n = 1; n < 40; n++) {
        await play(step(n));
        expect(fills(stage.state().tiles, step(n + 1))).toBe(true);
      }
    }
  },
);

it('ends any gesture sharp, within 55 MB of bitmaps at 3x throughout', async () => {
  const offset = fc.integer({min: -400, max: 400});
  const zooms = fc.oneof(
    fc.integer({min: 1100, max: 1800}),
    fc.constantFrom(1450, 1548, 1550, 1550, 1650),
  );
  const steps = fc.tuple(
    zooms,
    fc.constantFrom('resting', 'panning', 'zooming'),
    offset,
    offset,
    fc.constantFrom(1, 2, 4, 9, 200),
  );
  await fc.assert(
    fc.asyncProperty(fc.array(steps, {minLength: 8}), async script => {
      const {stage, play} = setUp();
      for (const [zoom, motion, east, south, frames] of script) {
        const scene = sceneAt(zoom / 100, motion, east, south);
        const shown = await play(scene, motion === 'resting' ? 200 : frames);
        expect(
          Math.max(...shown.map(bitmapArea)) * BYTES_PER_POINT_AT_3X,
        ).toBeLessThan(55e6);
        expect(shown.length).toBeLessThan(200);
        if (motion === 'resting') {
          const {tiles, complete} = stage.state();
          expect(complete).toBe(true);
          expect(fills(tiles, scene)).toBe(true);
          expect(new Set(tiles.map(spanOfTile))).toEqual(
            new Set([scene.camera.span]),
          );
        }
      }
    }),
    {seed: 2, numRuns: 80},
  );
});

it('leaves no hole while any zoom settles', async () => {
  const zooms = fc.integer({min: 1400, max: 1700});
  const offset = fc.integer({min: -400, max: 400});
  await fc.assert(
    fc.asyncProperty(
      zooms,
      zooms,
      offset,
      offset,
      async (from, to, east, south) => {
        const {play} = setUp();
        await play(sceneAt(from / 100, 'resting', east, south));
        await play(sceneAt(to / 100, 'zooming', east, south));
        const scene = sceneAt(to / 100, 'resting', east, south);
        expect((await play(scene)).every(tiles => fills(tiles, scene))).toBe(
          true,
        );
      },
    ),
    {seed: 3, numRuns: 200, examples: [[1517, 1400, -144, 0]]},
  );
});

it('draws round a damaged tile, and reads it again on a retry', async () => {
  const {stage, read, play} = setUp();
  read.mockRejectedValueOnce(new Error('damaged'));
  const scene = sceneAt(15);
  await play(scene);
  expect(stage.state()).toMatchObject({damaged: true, complete: true});
  expect(stage.state().tiles).toHaveLength(read.mock.calls.length - 1);

  stage.retry();
  await play(scene);
  expect(stage.state().damaged).toBe(false);
  expect(stage.state().tiles.map(({id}) => tileName(id))).toContain(
    tileName(read.mock.calls[0][0]),
  );
});

it('gives up every tile when there is nothing to show', async () => {
  const {stage, play} = setUp();
  await play(sceneAt(15), 3);
  await play(null);
  expect(stage.state().tiles).toEqual([]);
});
