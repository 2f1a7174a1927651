import {expect, landmarks, test} from './support';

const card = page => page.getByTestId('summary-card');
const panel = page =>
  page.getByRole('complementary', {name: 'Preview controls'});
const button = (within, name) =>
  within.getByRole('button', {name, exact: true});
const library = {
  id: 'a',
  name: 'Library',
  ...landmarks.library,
  ebikes: 2,
  classic: 0,
  docks: 9,
};

test.describe('at phone width', () => {
  test('the app fills the window, and the panel loads only once it widens', async ({
    page,
    app,
  }) => {
    await app.open();
    await expect(card(page)).toContainText(/\d+ free/);
    expect(await page.locator('#app').boundingBox()).toEqual({
      x: 0,
      y: 0,
      width: 390,
      height: 844,
    });
    await expect(page.locator('.panel')).toHaveCount(0);

    await page.setViewportSize({width: 1200, height: 900});
    await expect(panel(page)).toBeVisible();
    await page.setViewportSize({width: 390, height: 844});
    await expect(panel(page)).toBeHidden();
  });

  for (const [at, notice] of [
    ['denied', 'Distances off'],
    ['blocked', 'Open settings'],
    ['approximate', 'Your location is approximate'],
    ['nofix', 'No location fix'],
  ] as const) {
    test(`?at=${at} starts in that state`, async ({page, app}) => {
      await app.open({at});
      await expect(page.getByText(notice)).toBeVisible();
    });
  }

  test('a bad ?at= says what is allowed', async ({page, addressOf}) => {
    await page.goto(`${await addressOf('demo-town')}/?at=<b>home</b>`);
    await expect(page.getByRole('alert')).toContainText(
      '?at= cannot be "<b>home</b>". Give LAT,LON',
    );
  });

  test('the server gives New York its usual recording, or the one in ?feed=', async ({
    page,
    app,
  }) => {
    await page.unrouteAll();
    await app.open({city: 'new-york'});
    await expect(card(page)).toContainText('285 free');
    await page.goto(`${page.url()}?feed=/feeds/new-york-v2.3/gbfs.json`);
    await expect(card(page)).toContainText('225 free');
  });

  test("a test's feed stays fresh as the page's clock is moved on", async ({
    page,
    app,
    feed,
  }) => {
    feed.setStations([library]);
    await page.clock.install();
    await app.open();
    await expect(card(page)).toContainText('1 free');

    feed.update('a', {classic: 1});
    await app.passSeconds(270);
    await expect(card(page)).toContainText('No free e-bikes right now');
    const latest = await feed.requests('station_status').at(-1).response();
    const updatedAt = (await latest.json()).last_updated * 1000;
    const pageNow = await page.evaluate(() => Date.now());
    expect(Math.abs(pageNow - updatedAt)).toBeLessThan(90_000);
  });

  test('flight mode outlasts a restart', async ({page, app, feed}) => {
    feed.setStations([library]);
    await app.open();
    await expect(card(page)).toContainText('1 free');
    await app.goOffline();
    feed.update('a', {classic: 1});
    await app.restart();
    await expect(page.getByText('You are offline')).toBeVisible();
    await app.goOnline();
    await expect(card(page)).toContainText('No free e-bikes right now');
  });
});

test.describe('in a wide window', () => {
  test.use({viewport: {width: 1200, height: 900}});

  test.beforeEach(async ({page, app}) => {
    // The panel controls the server's feed, not the test's own.
    await page.unrouteAll();
    await app.open();
    await expect(card(page)).toContainText(/\d+ free/);
  });

  test('the app and its dialogs stay inside the frame', async ({page}) => {
    const screen = {x: 240, y: 28, width: 390, height: 844};
    expect(await page.locator('#app').boundingBox()).toEqual(screen);
    await page.getByTestId('tab-settings').click();
    await button(page, 'Clear saved data').click();
    expect(await page.getByRole('dialog').boundingBox()).toEqual(screen);
  });

  test('the panel moves the rider', async ({page}) => {
    const point = panel(page).getByLabel('Point');
    await point.fill('36.005, -45.01');
    await point.press('Enter');
    await button(panel(page), '50 m north').click();
    await expect(point).toHaveValue('36.00545, -45.01000');

    await button(panel(page), 'Walk').click();
    await expect(point).not.toHaveValue('36.00545, -45.01000');
    await panel(page).getByLabel('Find').fill('lighthouse');
    await button(panel(page), 'Walk').click();
    await expect(panel(page).getByRole('alert')).toContainText('unreachable');
    await button(panel(page), 'Jump').click();
    await expect(point).toHaveValue(/^35\.96/);
  });

  test('the panel takes and docks bikes, and the app sees it', async ({
    page,
  }) => {
    await button(panel(page), 'Jump').click();
    // Held, since the town's counts drift.
    const id = await panel(page).getByLabel('Chosen').inputValue();
    await page.request.put(`${page.url()}feeds/demo-town/counts`, {
      params: {id, ebikes: 20, classic: 0, docks: 9},
    });
    await card(page).hover();
    await panel(page).getByLabel('Chosen').hover();
    await expect(panel(page)).toContainText('E-bikes: 20');

    await button(panel(page), 'Take an e-bike').click();
    await expect(card(page)).toContainText('19 e-bikes');
    await button(card(page), 'Go').click();
    const sheet = page.getByTestId('station-sheet');

    await button(panel(page), 'Dock a classic').click();
    await expect(sheet.getByText(/^paid$/i)).toBeVisible();
    await button(panel(page), 'Take a classic').click();
    await expect(sheet.getByText(/^free$/i)).toBeVisible();
  });

  test('the panel breaks and mends the feed, and goes offline', async ({
    page,
  }) => {
    await panel(page).getByLabel('Feed').selectOption('Error 503');
    await expect(page.getByText('Could not refresh stations')).toBeInViewport();
    const nextStatus = page.waitForResponse('**/station_status.json');
    await panel(page).getByLabel('Feed').selectOption('Healthy');
    expect((await nextStatus).status()).toBe(200);

    await panel(page).getByLabel('Flight mode').check();
    await expect(page.getByText('You are offline')).toBeVisible();
  });

  test('the panel blocks location, and lists the link that the app opens', async ({
    page,
  }) => {
    await panel(page).getByLabel('Location').selectOption('Blocked');
    await button(page, 'Open settings').click();
    await expect(panel(page).getByRole('log')).toContainText(
      'Open: app-settings:',
    );
  });
});
