import {
  button,
  card,
  free,
  legs,
  library,
  longPress,
  offset,
  openTab,
  paid,
  rename,
  saveLeadStation,
  setOff,
  stored,
  townHall,
  unlockPhone,
  untilStored,
  warning,
} from './rider';
import {expect, SCANNER_LINK, test} from './support';
import {recordTraffic, tracesOf} from './traffic';

// What a phone has inside the app, and the preview has to fetch.
const BUNDLED = /^\/($|assets\/|packs?\/|Poppins-\w+\.ttf$)/;
const FEED_FILE =
  /^\/feeds\/[\w-]+\/(gbfs|station_information|station_status|vehicle_types)\.json$/;
const BROWSER_HEADER =
  /^(accept(-\w+)?|user-agent|referer|host|connection|sec-.+)$/;

test('using every feature asks for the feed alone, and stores no position', async ({
  page,
  app,
  feed,
}) => {
  const traffic = recordTraffic(page);
  const backup = free('Backup Rd', offset(library, 500, 40));
  feed.setStations([
    paid('Pickup Pl', offset(townHall, 150, 40)),
    paid('Dock St', offset(library, 250, 140)),
    free('Library Sq', library),
    backup,
  ]);
  const visited = [
    townHall,
    offset(townHall, 300, 230),
    offset(backup, 25, 45),
  ];

  await app.open();
  await button(page, 'Free only').click();
  await button(page, 'Zoom out').click();
  await button(page, 'Recenter').click();
  await button(page, 'Refresh').click();
  await longPress(page, 60, 300);
  await button(page, 'Clear').click();
  await saveLeadStation(page);
  await openTab(page, 'saved');
  await rename(page, 'Reading');
  await openTab(page, 'nearby');
  await page.getByRole('textbox').fill('secret errand');
  await openTab(page, 'settings');
  await button(page, 'km').click();
  await openTab(page, 'map');

  await setOff(page);
  await button(page, 'End').click();
  await setOff(page, 'Bike Nearby');
  await expect(legs(page)).toHaveCount(3);
  await app.moveTo(visited[1]);
  feed.update('library-sq', {classic: 1});
  await unlockPhone(app);
  await warning(page).getByText('Backup Rd').click();
  await app.moveTo(visited[2]);
  await button(warning(page), 'I have docked').click();
  await button(page, 'Scan in the official app').click();
  await button(page, 'End').click();
  await expect(card(page)).toContainText('Backup Rd');
  await app.toBackground();
  await untilStored(page, 'Backup Rd');

  const requests = await traffic();
  const origin = new URL(page.url()).origin;
  const outbound = requests.filter(
    ({url}) => !BUNDLED.test(url.replace(origin, '')),
  );
  expect(outbound.length).toBeGreaterThan(4);
  for (const {url, method, body, headers} of outbound) {
    expect(url.replace(origin, '')).toMatch(FEED_FILE);
    expect({method, body}).toEqual({method: 'GET', body: null});
    expect(
      Object.keys(headers).filter(name => !BROWSER_HEADER.test(name)),
    ).toEqual([]);
  }
  expect(tracesOf(visited, JSON.stringify(requests))).toEqual([]);
  expect(await app.openedLinks()).toEqual([SCANNER_LINK]);

  const storage = await stored(page);
  expect(
    tracesOf([library], storage),
    'a station’s place is stored',
  ).toHaveLength(2);
  expect(tracesOf(visited, storage)).toEqual([]);
  expect(storage).not.toContain('secret errand');
  expect(
    await page.evaluate(() =>
      Object.keys(JSON.parse(localStorage['persist:rider'])).sort(),
    ),
  ).toEqual(['_persist', 'saved', 'settings']);
});
