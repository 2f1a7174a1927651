import {
  button,
  card,
  classicOnly,
  free,
  legs,
  library,
  longTrip,
  offset,
  paid,
  panel,
  setOff,
  sheet,
  townHall,
  unlockPhone,
  warning,
} from './rider';
import {expect, landmarks, SCANNER_LINK, test} from './support';

const {pickup, dock, target} = longTrip;
const elm = free('Elm', offset(townHall, 600, 320), {ebikes: 5});
const guidance = page => page.getByTestId('arrival-guidance');
const backups = page => page.getByTestId('backup');

test('a trip loses its target and arrives at the backup', async ({
  page,
  app,
  feed,
}) => {
  const backup = free('Backup', offset(townHall, 900, 300));
  feed.setStations([elm, backup, paid('Toll', offset(townHall, 250, 280))]);
  await app.open();
  await setOff(page);
  await expect(legs(page)).toHaveText([/^Walk to Elm/]);
  expect(await app.isKeptAwake()).toBe(true);

  await app.moveTo(offset(townHall, 150, 320));
  await app.toBackground();
  feed.update('elm', {classic: 1});
  await app.toForeground();
  await expect(warning(page)).toContainText('Your station is no longer free.');
  await expect(backups(page)).toHaveText([
    /^Backup\d+ min walk.*FREE/,
    /^Toll\d+ min walk.*PAID/,
  ]);
  expect(await app.vibrations()).toEqual(['warn']);
  await expect(legs(page), 'unchanged until asked').toHaveText([
    /^Walk to Elm/,
  ]);

  await backups(page).first().click();
  await expect(legs(page)).toHaveText([/^Walk to Backup/]);
  await expect(warning(page)).toHaveCount(0);

  const fetches = feed.requests('station_status').length;
  await app.moveTo(offset(backup, 25));
  await expect(guidance(page)).toContainText(
    'choose low assist for the free ride',
  );
  expect(feed.requests('station_status').length).toBeGreaterThan(fetches);
  await expect(panel(page)).toContainText('Confirm the price');
  await button(page, 'Scan in the official app').click();
  expect(await app.openedLinks()).toEqual([SCANNER_LINK]);

  await button(page, 'End').click();
  await expect(card(page)).toBeVisible();
  expect(await app.isKeptAwake()).toBe(false);
});

test('a taken e-bike is news without a vibration, with the backup a tap away', async ({
  page,
  app,
  feed,
}) => {
  feed.setStations([elm, free('Backup', offset(townHall, 900, 300))]);
  await app.open();
  await setOff(page);
  feed.update('elm', {ebikes: 4});
  await unlockPhone(app);

  await expect(warning(page)).toContainText(
    'An e-bike was just taken.4 left, still free.',
  );
  await button(page, 'See backup').click();
  await expect(backups(page)).toHaveText([/^Backup/]);
  await button(page, 'Dismiss').click();
  await expect(warning(page)).toHaveCount(0);
  expect(await app.vibrations()).toEqual([]);
});

test('a station that turns free and saves three minutes is offered once', async ({
  page,
  app,
  feed,
}) => {
  feed.setStations([target, paid('Corner', offset(townHall, 200))]);
  await app.open();
  await setOff(page);
  feed.update('corner', {classic: 0});
  await unlockPhone(app);
  await expect(warning(page)).toContainText(
    'A closer station just turned free.Corner',
  );
  await button(page, 'Dismiss').click();

  for (const [classic, ebikes] of [
    [1, 6],
    [0, 7],
  ]) {
    feed.update('corner', {classic});
    feed.update(target.id, {ebikes});
    await unlockPhone(app);
    await expect(legs(page)).toContainText(`${ebikes} e-bikes`);
  }
  await page.waitForTimeout(500);
  await expect(warning(page)).toContainText('2 e-bikes were docked.');
});

test('an offer that was ignored goes once it saves no time', async ({
  page,
  app,
  feed,
}) => {
  feed.setStations([target, paid('Corner', offset(townHall, 200))]);
  await app.open();
  await setOff(page);
  await legs(page).waitFor();
  feed.update('corner', {classic: 0});
  await unlockPhone(app);
  await expect(warning(page)).toContainText('Corner');

  await app.moveTo(offset(library, 300, 180));
  await expect(warning(page)).toHaveCount(0);
});

test('taking the last e-bike oneself sets off no alarm', async ({
  page,
  app,
  feed,
}) => {
  feed.setStations([elm]);
  await app.open({at: elm});
  await setOff(page);
  await button(page, 'Scan in the official app').click();
  feed.update('elm', {ebikes: 0});
  await unlockPhone(app);

  await expect(guidance(page)).toContainText('no e-bike to rent');
  await expect(warning(page)).toHaveCount(0);
  expect(await app.vibrations()).toEqual([]);
});

test('the panel pulls up to show every step, and back down', async ({
  page,
  app,
  feed,
}) => {
  const last = page.getByText('Arrive at Library Sq');
  const pull = async by => {
    await button(page, 'End').click({trial: true});
    const {y} = await panel(page).boundingBox();
    await page.mouse.move(195, y + 30);
    await page.mouse.down();
    await page.mouse.move(195, y + 30 + by, {steps: 8});
    await page.mouse.up();
  };
  feed.setStations([target]);
  await app.open();
  await setOff(page);
  await expect(last).not.toBeInViewport();
  await pull(-200);
  await expect(last).toBeInViewport();
  await pull(200);
  await expect(last).not.toBeInViewport();
});

test('straying brings a new route, and the card then uses its time', async ({
  page,
  app,
  feed,
}) => {
  const minutes = async () =>
    parseInt(await panel(page).getByRole('heading').first().innerText(), 10);
  feed.setStations([elm]);
  await app.open();
  await setOff(page);
  await legs(page).waitFor();
  const before = await minutes();

  await app.moveTo(offset(townHall, 400, 140));
  await expect.poll(minutes).toBeGreaterThan(Math.max(before, 13));
  const routed = await minutes();
  await button(page, 'End').click();
  await expect(card(page)).toContainText(`${routed} min walk`);
  await button(page, 'Go').click();
  await expect(sheet(page)).toContainText(`${routed} min walk`);
});

test('a rider on the classic bike whose dock fills is led to another dock', async ({
  page,
  app,
  feed,
}) => {
  const spare = classicOnly('Spare Ln', offset(library, 350, 270));
  feed.setStations([pickup, dock, target, spare]);
  await app.open();
  await setOff(page, 'Bike Nearby');
  await expect(legs(page)).toHaveCount(3);
  await app.moveTo(pickup);

  await expect(page.getByTestId('next-step')).toContainText(
    'Unlock a classic bike at Pickup Pl',
  );
  await app.moveTo(offset(pickup, 400, 90));
  await expect(legs(page).first()).toContainText('Done');
  await expect(page.getByTestId('next-step')).toHaveText(/^For .*Head /);

  feed.update(dock.id, {docks: 0});
  await unlockPhone(app);
  await expect(warning(page)).toContainText('Your dock has no room left.');
  await backups(page)
    .getByText(/dock at Spare Ln/)
    .click();
  await expect(legs(page)).toHaveText([
    /^Ride to Spare Ln/,
    /^Walk to Library Sq/,
  ]);
});

test('an emptied pickup is warned of, with another to go to', async ({
  page,
  app,
  feed,
}) => {
  feed.setStations([
    pickup,
    dock,
    target,
    classicOnly('Spare Ln', offset(townHall, 260, 330)),
  ]);
  await app.open();
  await setOff(page, 'Bike Nearby');
  await expect(legs(page)).toHaveCount(3);
  feed.update(pickup.id, {classic: 0});
  await unlockPhone(app);

  await expect(warning(page)).toContainText(
    'Your pickup has no classic bikes left.',
  );
  await backups(page)
    .getByText(/classic from Spare Ln/)
    .click();
  await expect(legs(page).first()).toContainText('Walk to Spare Ln');
  expect(await app.vibrations()).toEqual(['warn']);
});

for (const [message, stations] of Object.entries({
  'Walking is faster.': [
    classicOnly('Behind', offset(townHall, 1300, 215)),
    {...dock, classic: 0},
  ],
  'There is no classic bike': [{...dock, classic: 0}],
  'There is no open dock': [pickup, {...dock, returning: false}],
})) {
  test(`Bike Nearby falls back on the walk with "${message}"`, async ({
    page,
    app,
    feed,
  }) => {
    feed.setStations([target, ...stations]);
    await app.open();
    await setOff(page, 'Bike Nearby');
    await expect(panel(page)).toContainText(message);
    await expect(legs(page)).toHaveText([/^Walk to Library Sq/]);
  });
}

test('a non-member hears of the classic’s fee, and of no free ride on arrival', async ({
  page,
  app,
  feed,
}) => {
  feed.setStations([pickup, dock, target]);
  await app.open({member: false});
  await setOff(page, 'Bike Nearby');
  await expect(panel(page)).toContainText('the classic ride has its own fee');

  await page.getByTestId('next-step').click();
  for (const done of ['I have the bike', 'I have docked', 'I am here']) {
    await button(page, done).click();
  }
  await expect(guidance(page)).toHaveText(
    'Without a membership you pay per minute, on low or full assist.',
  );
});

test('arrival tells of a classic bike that was docked since the last poll', async ({
  page,
  app,
  feed,
}) => {
  feed.setStations([elm]);
  await app.open();
  await setOff(page);
  await legs(page).waitFor();
  feed.update('elm', {classic: 1});
  await app.moveTo(elm);
  await expect(guidance(page)).toContainText('There are classic bikes here');
});

test('offline, directions still work, and arrival promises nothing', async ({
  page,
  app,
  feed,
}) => {
  feed.setStations([elm]);
  await app.open();
  await expect(card(page)).toContainText('Elm');
  await app.goOffline();
  await setOff(page);
  await expect(legs(page)).toHaveCount(1);
  await expect(panel(page)).toContainText(/updated \d+ s ago/);

  await app.moveTo(elm);
  await expect(guidance(page)).toContainText('The counts could not be checked');
  await expect(panel(page)).not.toContainText('free');
});

test('an unreachable station keeps the estimate and offers the maps app the destination alone', async ({
  page,
  app,
  feed,
}) => {
  const {island} = landmarks;
  feed.setStations([elm, free('Isle', island)]);
  await app.open();
  await page.getByTestId('tab-nearby').click();
  await page.getByTestId('nearby-row').getByText('Isle', {exact: true}).click();
  await expect(sheet(page)).toContainText(
    'Cut off: no walking route from here',
  );
  await button(page, 'Walk here').click();

  await expect(panel(page)).toContainText(
    /Straight-line estimate.*no walking route/,
  );
  await button(page, 'Open in maps app').click();
  expect(await app.openedLinks()).toEqual([`geo:${island.lat},${island.lon}`]);
});
