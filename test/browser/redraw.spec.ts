import path from 'node:path';
import {demoCity} from '../../dev/demoTown';
import {tileAddress} from '../../src/core/map';
import {Grid, Plane} from '../../src/core/routing/graph';
import {card, free, mapAtRest, marker, offset, paid, townHall} from './rider';
import {expect, test} from './support';

const elm = free('Elm', offset(townHall, 300));
const oak = paid('Oak', offset(townHall, 150, 90));
const ash = paid('Ash', offset(townHall, 150, 270));

/** Starts watching, and returns a function that names what has changed since. */
async function watchChanges(page) {
  const changed = await page.evaluateHandle(() => {
    const names = new Set<string>();
    new MutationObserver(records => {
      for (const {target} of records) {
        const node = target instanceof Element ? target : target.parentElement;
        names.add(
          /^updated .* ago$/.test(node.textContent)
            ? 'age'
            : (node.closest('[data-testid]')?.dataset.testid ?? node.outerHTML),
        );
      }
    }).observe(document.body, {
      subtree: true,
      childList: true,
      attributes: true,
      characterData: true,
    });
    return names;
  });
  return () => changed.evaluate(names => [...names].sort());
}

let filesRead: string[];

test.beforeEach(async ({page, app, feed}) => {
  filesRead = [];
  page.on('request', request => {
    if (request.url().includes('/pack/')) {
      filesRead.push(path.basename(request.url(), '.json'));
    }
  });
  feed.setStations([elm, oak, ash]);
  await page.clock.install();
  await app.open({at: townHall});
  await expect(card(page)).toContainText('Elm');
  await mapAtRest(page);
});

test('opening reads only the tiles in view and the streets round the rider', async ({
  page,
}) => {
  const view = await page.getByTestId('map').boundingBox();
  const tileFiles = new Set();
  for (const tile of await page.getByTestId(/^tile-/).all()) {
    const box = await tile.boundingBox();
    expect(box.x + box.width > 0 && box.x < view.width).toBe(true);
    expect(box.y + box.height > 0 && box.y < view.height).toBe(true);
    const [, z, x, y] = (await tile.getAttribute('data-testid'))
      .split('-')
      .map(Number);
    tileFiles.add(tileAddress({z, x, y}).file);
  }
  const grid = new Grid(demoCity.bounds, 'walk');
  const nearPieces = grid
    .cellsNear(new Plane(demoCity.bounds).toPoint(townHall), grid.sideM / 2)
    .map(cell => `walk-${cell}`);

  const others = filesRead.filter(file => !nearPieces.includes(file));
  expect(others.sort()).toEqual([...tileFiles].sort());
  expect(others.length).toBeLessThan(filesRead.length);
});

test('the age label ticks alone', async ({page, app}) => {
  const changes = await watchChanges(page);
  await app.passSeconds(20);
  await expect(card(page)).toContainText(/updated 2\d\ss ago/);
  expect(await changes()).toEqual(['age']);
});

test('a poll touches only the marker that changed', async ({
  page,
  app,
  feed,
}) => {
  const changes = await watchChanges(page);
  feed.update(ash.id, {ebikes: 7});
  await app.passSeconds(65);
  await expect(marker(page, ash.id)).toHaveText('7');
  expect(await changes()).toEqual(['age', 'marker-ash']);
});
