import {
  button,
  card,
  classicOnly,
  free,
  marker,
  offset,
  openTab,
  paid,
  rename,
  sheet,
  townHall,
} from './rider';
import {expect, landmarks, test} from './support';

const rows = page => page.getByTestId('nearby-row');
const search = (page, query) =>
  page.getByRole('textbox', {name: 'Search stations'}).fill(query);

/** Notes every text that the card shows, however briefly. */
const watchCard = page =>
  page.addInitScript(() => {
    window.cardTexts = '';
    new MutationObserver(() => {
      window.cardTexts += document.querySelector(
        '[data-testid=summary-card]',
      )?.textContent;
    }).observe(document, {subtree: true, childList: true, characterData: true});
  });

test('stations are listed by distance, filtered, and found by name or label', async ({
  page,
  app,
  feed,
}) => {
  feed.setStations([
    free('Elm', offset(townHall, 500)),
    paid('Oak', offset(townHall, 200)),
    classicOnly('Ash', offset(townHall, 100)),
  ]);
  await app.open();
  await openTab(page, 'nearby');
  await expect(rows(page)).toHaveText([
    /Oak.*3 min walk/,
    /Elm.*6 min walk.*when you arrive/,
  ]);
  await button(page, 'Free only').click();
  await expect(rows(page)).toHaveText([/Elm/]);

  await search(page, ' ASH ');
  await rows(page).getByText('Ash', {exact: true}).click();
  await page.getByTestId('save-station').click();
  await openTab(page, 'saved');
  await rename(page, 'Café');
  await openTab(page, 'nearby');
  await search(page, 'cafe');
  await expect(rows(page)).toHaveText([/AshCafé/]);
  await search(page, 'nowhere');
  await expect(page.getByText('No station matches')).toBeVisible();
});

test('the list scrolls to its last station, and a search starts from the top', async ({
  page,
  app,
  feed,
}) => {
  feed.setStations(
    Array.from({length: 80}, (_, i) =>
      paid(`Elm ${i + 1}`, offset(townHall, 50 + i * 20, 340)),
    ),
  );
  await app.open();
  await openTab(page, 'nearby');
  await rows(page).first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 1500);
    await expect(page.getByText('Elm 80')).toBeInViewport({timeout: 100});
  }).toPass({intervals: [100]});
  expect(await rows(page).count()).toBeLessThan(60);

  await search(page, 'elm');
  await expect(rows(page).getByText('Elm 1', {exact: true})).toBeInViewport();
});

test('a station across the river is never the card’s, and drops down the list', async ({
  page,
  app,
  feed,
}) => {
  const {westQuay, eastQuay} = landmarks;
  feed.setStations([
    free('Over', eastQuay),
    free('Inland', offset(westQuay, 800, 270)),
  ]);
  await watchCard(page);
  await app.open({at: westQuay});
  await expect(card(page)).toContainText(/2 free.*Inland/);
  expect(await page.evaluate(() => window.cardTexts)).not.toContain('Over');

  await openTab(page, 'nearby');
  await expect(rows(page)).toHaveText([/Inland/, /Over.*Cut off: the walk is/]);
  await rows(page).last().click();
  await expect(sheet(page)).toContainText('Cut off: the walk is');
  await expect(marker(page, 'over')).toBeInViewport();
  await expect(
    button(page, 'Bike Nearby'),
    'the real walk is long',
  ).toBeVisible();
});

test.describe('in New York', () => {
  for (const [place, at, answer] of [
    [
      'Exchange Place',
      {lat: 40.71637, lon: -74.03434},
      'Clinton St & Newark St',
    ],
    [
      'Greenpoint',
      {lat: 40.738, lon: -73.95566},
      'Skillman Ave & Honeywell St',
    ],
  ]) {
    test(`a rider at ${place} is sent to ${answer}`, async ({page, app}) => {
      await app.open({city: 'new-york', at});
      await expect(card(page)).toContainText('285 free');
      await expect(card(page)).toContainText(answer);
      await button(page, 'Free only').click();
      await openTab(page, 'nearby');
      await expect(rows(page).first()).toContainText(answer);
    });
  }

  test('a rider on Governors Island is told that none can be walked to', async ({
    page,
    app,
  }) => {
    await app.open({city: 'new-york', at: {lat: 40.6895, lon: -74.0166}});
    await expect(card(page)).toContainText('can be walked to from here');
  });

  test('stations of one name in two boroughs are told apart by neighbourhood', async ({
    page,
    app,
  }) => {
    await app.open({city: 'new-york'});
    await openTab(page, 'nearby');
    await search(page, '6 av & 21');
    await expect(rows(page).filter({hasText: 'W 21 St & 6 Ave'})).toContainText(
      /Chelsea|Flatiron/,
    );
    await expect(
      rows(page)
        .filter({hasText: /^\d*6 Ave & 21 St/})
        .first(),
    ).toContainText(/Slope|Greenwood/);
  });
});
