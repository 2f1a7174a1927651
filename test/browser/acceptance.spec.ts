import {demoCity} from '../../dev/demoTown';
import {distanceBetween} from '../../src/core/geo';
import {
  button,
  card,
  classicOnly,
  free,
  legs,
  library,
  longTrip,
  mapAtRest,
  marker,
  offset,
  openTab,
  paid,
  panel,
  rename,
  saveLeadStation,
  setOff,
  sheet,
  toast,
  townHall,
  untilStored,
} from './rider';
import {expect, test} from './support';
import {recordTraffic, tracesOf} from './traffic';

const GREEN = '[fill="#35D97F" i]';
const near = offset(townHall, 200);

test('1. the card counts three free stations and gives the nearest one’s distance', async ({
  page,
  app,
  feed,
}) => {
  feed.setStations([
    free('Far', offset(townHall, 400, 200), {ebikes: 7}),
    free('Near', offset(townHall, 320), {ebikes: 4}),
    free('Middle', offset(townHall, 360, 90), {ebikes: 1}),
  ]);
  await app.open();

  await expect(card(page)).toContainText('3 free');
  await expect(card(page)).toContainText('Near0.2 mi · 4 min walk · 4 e-bikes');
  for (const [id, count] of Object.entries({
    far: '7',
    near: '4',
    middle: '1',
  })) {
    await expect(marker(page, id)).toHaveText(count);
    await expect(marker(page, id).locator(GREEN)).toBeVisible();
  }
});

test('2. two e-bikes and no classic make a green badge reading 2', async ({
  page,
  app,
  feed,
}) => {
  feed.setStations([free('A', near, {ebikes: 2, classic: 0})]);
  await app.open();

  await expect(marker(page, 'a')).toHaveText('2');
  await expect(marker(page, 'a').locator(GREEN)).toBeInViewport();
});

test('3. a paid station is a grey marker with its count, hidden by Free only', async ({
  page,
  app,
  feed,
}) => {
  feed.setStations([paid('A', offset(townHall, 100), {ebikes: 2, classic: 5})]);
  await app.open();
  await mapAtRest(page);
  await button(page, 'Zoom in').click();
  await expect(page.getByTestId(/^tile-1[678]-/).first()).toBeVisible();

  await expect(marker(page, 'a')).toHaveText('2');
  await expect(marker(page, 'a')).toHaveAccessibleName(/paid/);
  await expect(marker(page, 'a').locator(GREEN)).toHaveCount(0);
  await button(page, 'Free only').click();
  await expect(marker(page, 'a')).toHaveCount(0);
});

test('4. a station with no e-bike has no marker', async ({page, app, feed}) => {
  feed.setStations([
    classicOnly('None', offset(townHall, 100, 90)),
    free('A', near),
  ]);
  await app.open();

  await expect(marker(page, 'a')).toBeVisible();
  await expect(marker(page, 'none')).toHaveCount(0);
});

test('5. a tapped station shows its counts, and Walk here draws a route with an ETA', async ({
  page,
  app,
  feed,
}) => {
  feed.setStations([
    paid('A', offset(townHall, 400), {ebikes: 3, classic: 5, docks: 11}),
  ]);
  await app.open();
  await marker(page, 'a').click();

  await expect(sheet(page)).toContainText(
    /3\s*e-bikes\s*5\s*classic\s*11\s*open docks/,
  );
  await button(page, 'Walk here').click();
  await expect(page.getByTestId('line-walk').first()).toBeVisible();
  await expect(legs(page)).toHaveText([/Walk to A.*[5-8] min/]);
  await expect(panel(page)).toContainText(/arrive \d+:\d\d\s[AP]M/);
  await expect(page.getByTestId('route-step').first()).toHaveText(
    /^Head \w+ on .+, [\d.]+ (ft|mi)$/,
  );
});

test('6. a 25-minute walk offers Bike Nearby, in three legs with a dock within 500 m', async ({
  page,
  app,
  feed,
}) => {
  const tooFar = classicOnly('Too Far Ave', offset(library, 700, 180));
  const stations = [...Object.values(longTrip), tooFar];
  feed.setStations(stations);
  await app.open();
  await expect(card(page)).toContainText('25 min walk');
  await setOff(page, 'Bike Nearby');

  await expect(legs(page)).toHaveText([
    /^Walk to Pickup Pl/,
    /^Ride to /,
    /^Walk to Library Sq/,
  ]);
  await expect(page.getByTestId('line-ride').first()).toBeVisible();
  const ride = await legs(page).nth(1).innerText();
  const dock = stations.find(({name}) => ride.includes(name));
  expect(dock).not.toBe(longTrip.target);
  expect(distanceBetween(dock, library)).toBeLessThan(500);
});

test('7. a failing feed keeps the markers, shows a toast, and after 3 minutes the stale banner', async ({
  page,
  app,
  feed,
}) => {
  const banner = page.getByText('Data may be out of date');
  feed.setStations([free('A', near)]);
  await page.clock.install();
  await app.open();
  await expect(marker(page, 'a')).toBeVisible();
  feed.setFault('error');

  await app.passSeconds(40);
  await expect(toast(page)).toHaveCount(0);
  await page.clock.fastForward(21_000);
  await expect(toast(page)).toContainText('Could not refresh stations');
  await expect(marker(page, 'a')).toHaveText('2');

  await app.passSeconds(80);
  await expect(banner).toHaveCount(0);
  await app.passSeconds(45);
  await expect(banner).toBeVisible();
  await expect(marker(page, 'a')).toHaveText('2');
});

test('8. with location denied the map shows the city centre, no distances, and why', async ({
  page,
  app,
  feed,
}) => {
  feed.setStations([
    free('Outskirts', offset(demoCity.centre, 2500)),
    free('Centre', demoCity.centre),
  ]);
  await app.open({at: 'denied'});

  await expect(
    page.getByText(
      'Distances off – enable location or tap map to set a point.',
    ),
  ).toBeVisible();
  await expect(marker(page, 'centre')).toBeInViewport();
  const {x, width} = await marker(page, 'centre').boundingBox();
  expect(x + width / 2).toBeCloseTo(195, -1);
  await expect(card(page)).toContainText('Centre');
  await expect(card(page)).not.toContainText(/walk|\d (mi|ft)\b/);
});

test('9. with the member toggle off, a free station’s sheet has the membership note', async ({
  page,
  app,
  feed,
}) => {
  const note = 'The free ride needs a membership.';
  feed.setStations([free('A', near)]);
  await app.open();
  await marker(page, 'a').click();
  await expect(sheet(page)).not.toContainText(note);

  await openTab(page, 'settings');
  await page.getByRole('switch', {name: 'I am a member'}).uncheck();
  await openTab(page, 'map');
  await expect(sheet(page)).toContainText(note);
});

test('10. a renamed saved station outlasts a restart, and deleting it empties the list', async ({
  page,
  app,
  feed,
}) => {
  const empty = page.getByText('Save a station from its sheet.');
  feed.setStations([free('A', near)]);
  await app.open();
  await openTab(page, 'saved');
  await expect(empty).toBeVisible();

  await openTab(page, 'map');
  await saveLeadStation(page);
  await openTab(page, 'saved');
  await rename(page, 'Home dock');
  await untilStored(page, 'Home dock');
  await app.restart();

  await openTab(page, 'saved');
  await expect(page.getByTestId('saved-row')).toContainText('Home dock');
  await button(page, 'Delete').click();
  await expect(page.getByTestId('saved-row')).toHaveCount(0);
  await expect(empty).toBeVisible();
});

test('11. in five minutes of use no request holds the rider’s coordinates', async ({
  page,
  app,
  feed,
}) => {
  const traffic = recordTraffic(page);
  const walked = [0, 80, 160, 240, 320].map(metres =>
    offset(townHall, metres, 340),
  );
  feed.setStations(Object.values(longTrip));
  await page.clock.install();
  await app.open();
  await setOff(page);
  for (const point of walked) {
    await app.moveTo(point);
    await app.passSeconds(61);
  }

  expect(feed.requests('station_status').length).toBeGreaterThanOrEqual(5);
  expect(tracesOf(walked, JSON.stringify(await traffic()))).toEqual([]);
});

test('12. with no free station the card says so and offers the nearest paid one', async ({
  page,
  app,
  feed,
}) => {
  feed.setStations([paid('Far', offset(townHall, 600)), paid('Near', near)]);
  await app.open();

  await expect(card(page)).toContainText('No free e-bikes right now');
  await expect(card(page)).toContainText('Nearest paid e-bikeNear');
  await button(page, 'Go').click();
  await expect(sheet(page)).toContainText('NearPAID');
});
