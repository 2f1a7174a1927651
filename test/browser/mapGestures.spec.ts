import type {Page} from '@playwright/test';
import {expect, landmarks, test} from './support';

type Spot = {x: number; y: number};

const {townHall} = landmarks;
const BARE_MAP = {x: 40, y: 470};

const station = (id: string, north: number, east: number, classic: number) => ({
  id,
  name: `Station ${id}`,
  lat: townHall.lat + north,
  lon: townHall.lon + east,
  ebikes: 2,
  classic,
  docks: 9,
});

const shifted = ({x, y}: Spot, right: number, down: number) => ({
  x: x + right,
  y: y + down,
});
const gap = (a: Spot, b: Spot) => Math.hypot(a.x - b.x, a.y - b.y);

async function spotOf(page: Page, testId: string): Promise<Spot> {
  const box = (await page.getByTestId(testId).boundingBox())!;
  return shifted(box, box.width / 2, box.height / 2);
}

/** Grows with the zoom: the points between the rider and a station. */
const scaleOf = async (page: Page) =>
  gap(await spotOf(page, 'rider'), await spotOf(page, 'marker-a'));

async function settle(page: Page) {
  await page.waitForTimeout(200);
  await expect(page.getByTestId('map')).toHaveAttribute('aria-busy', 'false');
}

async function touch(page: Page, ...start: Spot[]) {
  const screen = await page.context().newCDPSession(page);
  // Events carry their own times, so a busy machine does not slow a fling.
  let timestamp = Date.now() / 1000;
  const send = (
    type: 'touchStart' | 'touchMove' | 'touchEnd',
    spots: Spot[],
    seconds = 0,
  ) =>
    screen.send('Input.dispatchTouchEvent', {
      type,
      timestamp: (timestamp += seconds),
      touchPoints: spots.map((spot, id) => ({...spot, id})),
    });
  await send('touchStart', start);
  return {
    async slide(seconds: number, ...end: Spot[]) {
      const steps = 20;
      for (let step = 1; step <= steps; step++) {
        const spots = start.map((from, i) =>
          shifted(
            from,
            ((end[i].x - from.x) * step) / steps,
            ((end[i].y - from.y) * step) / steps,
          ),
        );
        await send('touchMove', spots, seconds / steps);
      }
    },
    lift: () => send('touchEnd', []),
  };
}

/** How far a drag of 60 points to the right takes the map. */
async function travelOfDrag(page: Page, seconds: number) {
  const before = await spotOf(page, 'rider');
  const finger = await touch(page, BARE_MAP);
  await finger.slide(seconds, shifted(BARE_MAP, 60, 0));
  await finger.lift();
  await settle(page);
  return (await spotOf(page, 'rider')).x - before.x;
}

test.use({hasTouch: true});

test.beforeEach(async ({page, app, feed}) => {
  feed.setStations([
    station('free', 0.004, 0.004, 0),
    station('a', 0.002, 0.002, 3),
    station('b', 0.002, 0.00255, 3),
  ]);
  await app.open({at: townHall});
  await page.getByTestId('marker-free').waitFor();
  await expect(page.getByTestId('summary-card')).toContainText('Station free');
  await settle(page);
});

test('a slow drag moves the map with the finger', async ({page}) => {
  const travel = await travelOfDrag(page, 2);
  expect(travel).toBeGreaterThan(45);
  expect(travel).toBeLessThanOrEqual(60);
});

test('a drag that begins on a marker outlives a change of their order', async ({
  page,
}) => {
  const start = await spotOf(page, 'marker-a');
  const before = await spotOf(page, 'rider');
  const finger = await touch(page, start);
  await finger.slide(1, shifted(start, -30, 0));
  await page
    .getByTestId('marker-a')
    .evaluate(pin => pin.parentNode!.append(pin));
  await finger.slide(2, shifted(start, -120, 0));
  await finger.lift();
  await settle(page);
  expect(before.x - (await spotOf(page, 'rider')).x).toBeGreaterThan(100);
});

test('a fling glides on', async ({page}) => {
  expect(await travelOfDrag(page, 0.1)).toBeGreaterThan(120);
});

test('a fling stops dead under reduced motion', async ({page, app}) => {
  await page.emulateMedia({reducedMotion: 'reduce'});
  await app.restart();
  await expect(page.getByTestId('summary-card')).toContainText('Station free');
  await settle(page);
  expect(await travelOfDrag(page, 0.1)).toBeCloseTo(55, -1.3);
});

test('a pinch zooms about the fingers, and markers keep their size', async ({
  page,
}) => {
  const marker = page.getByTestId('marker-a').locator('svg');
  const {width} = (await marker.boundingBox())!;
  const focus = await spotOf(page, 'marker-a');
  const scale = await scaleOf(page);

  const fingers = await touch(
    page,
    shifted(focus, 0, -50),
    shifted(focus, 0, 50),
  );
  await fingers.slide(1, shifted(focus, 0, -125), shifted(focus, 0, 125));
  await expect
    .poll(async () => (await scaleOf(page)) / scale)
    .toBeGreaterThan(1.5);
  await expect(page.getByTestId('map')).toHaveAttribute('aria-busy', 'true');
  expect((await marker.boundingBox())!.width).toBeCloseTo(width);
  await page.waitForTimeout(200);
  const held = await spotOf(page, 'rider');

  await fingers.lift();
  await settle(page);
  expect(gap(await spotOf(page, 'marker-a'), focus)).toBeLessThan(8);
  expect(gap(await spotOf(page, 'rider'), held)).toBeLessThan(3);
  await expect(page.getByTestId('station-sheet')).toBeHidden();
});

test('a double tap zooms in one level about the finger', async ({page}) => {
  const before = await spotOf(page, 'rider');
  await page.mouse.dblclick(BARE_MAP.x, BARE_MAP.y);
  const twiceAsFar = shifted(
    before,
    before.x - BARE_MAP.x,
    before.y - BARE_MAP.y,
  );
  await expect
    .poll(async () => gap(await spotOf(page, 'rider'), twiceAsFar))
    .toBeLessThan(4);
});

test('a long press sets the point under the finger', async ({page}) => {
  const finger = await touch(page, BARE_MAP);
  const tip = shifted(await spotOf(page, 'rider-manual'), 0, 17);
  await finger.lift();
  expect(gap(tip, BARE_MAP)).toBeLessThan(2);
});

test('a tap beside two markers opens the nearer, after a pan too', async ({
  page,
}) => {
  await travelOfDrag(page, 2);
  const [a, b] = [
    await spotOf(page, 'marker-a'),
    await spotOf(page, 'marker-b'),
  ];
  expect(gap(a, b)).toBeLessThan(38);
  await page.touchscreen.tap((a.x + b.x) / 2 - 3, a.y + 19);
  await expect(page.getByTestId('station-sheet')).toContainText('Station a');
});

test('a marker can be clicked inside its neighbour’s target', async ({
  page,
}) => {
  expect(
    gap(await spotOf(page, 'marker-a'), await spotOf(page, 'marker-b')),
  ).toBeLessThan(22);
  await page.getByTestId('marker-a').click();
  await expect(page.getByTestId('station-sheet')).toContainText('Station a');
});

test('a screen reader can open a marker', async ({page}) => {
  const marker = page.getByRole('button', {name: 'Station b, 2 e-bikes, paid'});
  await expect(marker).toHaveText('2');
  await marker.dispatchEvent('click');
  await expect(page.getByTestId('station-sheet')).toContainText('Station b');
});

test('a tap on a cluster zooms in to its stations', async ({page}) => {
  await page.getByRole('button', {name: 'Zoom out'}).click({clickCount: 2});
  await settle(page);
  await expect(page.getByTestId('marker-a')).toBeHidden();
  await page.getByTestId('cluster-paid').click();
  await expect(page.getByTestId('marker-a')).toHaveText('2');
});

test('a new fix touches no tile and no marker', async ({page, app}) => {
  const touched = await page.evaluateHandle(() => {
    const changes: string[] = [];
    const observer = new MutationObserver(records =>
      changes.push(...records.map(({type}) => type)),
    );
    observer.observe(document.querySelector('[data-testid=map]')!, {
      subtree: true,
      childList: true,
    });
    document
      .querySelectorAll('[data-testid^=tile-], [data-testid^=marker-]')
      .forEach(drawn =>
        observer.observe(drawn, {
          subtree: true,
          attributes: true,
          characterData: true,
        }),
      );
    return changes;
  });
  const before = await spotOf(page, 'rider');
  await app.moveTo({lat: townHall.lat + 0.0005, lon: townHall.lon});
  await expect.poll(() => spotOf(page, 'rider')).not.toEqual(before);
  expect(await touched.jsonValue()).toEqual([]);
});

test('a damaged tile leaves the card working, and can be redrawn', async ({
  page,
}) => {
  await page.route('**/pack/tiles*/**', route => route.fulfill({json: [7]}));
  await page.getByRole('button', {name: 'Zoom out'}).click({clickCount: 2});
  await expect(page.getByTestId('map-fault')).toBeVisible();
  await expect(page.getByTestId('summary-card')).toContainText('1 free');
  await settle(page);

  await page.unroute('**/pack/tiles*/**');
  await page.getByRole('button', {name: 'Redraw map'}).click();
  await settle(page);
  await expect(page.getByTestId('map-fault')).toBeHidden();
  await expect(page.getByTestId(/^tile-1[34]-/).first()).toBeVisible();
});

test('at every zoom, pictures are unscaled and within 64 MB at 3x', async ({
  page,
}) => {
  for (const name of ['Zoom in', 'Zoom in', ...Array(7).fill('Zoom out')]) {
    await page.getByRole('button', {name}).click();
    await settle(page);
    const pictures = await page
      .getByTestId('map')
      .locator('svg')
      .evaluateAll((all: SVGSVGElement[]) =>
        all.map(svg => ({
          width: svg.width.baseVal.value,
          height: svg.height.baseVal.value,
          shownWidth: svg.getBoundingClientRect().width,
        })),
      );
    let bytes = 0;
    for (const {width, height, shownWidth} of pictures) {
      expect(shownWidth).toBeCloseTo(width, 1);
      expect(Math.max(width, height)).toBeLessThanOrEqual(512);
      bytes += width * height * 3 * 3 * 4;
    }
    expect(bytes).toBeGreaterThan(10e6);
    expect(bytes).toBeLessThan(64e6);
  }
});
