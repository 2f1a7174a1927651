import {
  button,
  card,
  free,
  marker,
  offset,
  paid,
  toast,
  townHall,
  untilStored,
} from './rider';
import {expect, test} from './support';

const STALE = 'Data may be out of date';

const opacityOf = locator =>
  locator.getByText('2').evaluate(element => {
    let opacity = 1;
    for (let each = element; each; each = each.parentElement) {
      opacity *= Number(getComputedStyle(each).opacity);
    }
    return opacity;
  });

test.beforeEach(({feed}) =>
  feed.setStations([free('Elm', offset(townHall, 200))]),
);

test('offline after a restart, the cached answer shows with its age and dimmed badges', async ({
  page,
  app,
}) => {
  await page.clock.install();
  await app.open();
  expect(await opacityOf(marker(page, 'elm'))).toBe(1);
  await untilStored(page, 'Elm');
  await app.goOffline();
  await expect(page.getByText('You are offline')).toBeVisible();
  await page.clock.fastForward('10:00');
  await app.restart();

  await expect(card(page)).toContainText(/1 free\s*updated 10 min ago\s*Elm/);
  await expect(page.getByText(STALE)).toBeVisible();
  expect(await opacityOf(marker(page, 'elm'))).toBeLessThan(0.8);
});

test('the map moves on from last night’s answer to this morning’s', async ({
  page,
  app,
  feed,
}) => {
  const oak = paid('Oak', offset(townHall, 1500, 270));
  feed.setStations([free('Elm', offset(townHall, 200)), oak]);
  await page.clock.install();
  await app.open();
  await untilStored(page, 'Elm');
  await app.goOffline();
  await page.clock.fastForward('08:00:00');
  await app.restart();
  await expect(marker(page, 'elm')).toBeInViewport();

  feed.update('elm', {classic: 1});
  feed.update('oak', {classic: 0});
  await app.goOnline();
  await expect(marker(page, 'oak')).toBeInViewport();
});

test('a second opening has its answer before any reply', async ({
  page,
  app,
  feed,
}) => {
  await app.open();
  await untilStored(page, 'Elm');
  feed.setFault('hang');
  await app.restart();
  await expect(card(page)).toContainText(/1 free.*Elm/);
});

for (const [fault, cause] of Object.entries({
  empty: 'The feed listed no stations.',
  login: 'Does this Wi-Fi need a login?',
  broken: 'The answer was not station data.',
})) {
  test(`a refresh that gets the ${fault} answer names the cause and keeps the old data`, async ({
    page,
    app,
    feed,
  }) => {
    await app.open();
    await expect(card(page)).toContainText('1 free');
    feed.setFault(fault);
    await button(page, 'Refresh').click();

    await expect(toast(page)).toContainText(cause);
    await expect(card(page)).toContainText('1 free');
  });
}

test('a failed first load offers a retry', async ({page, app, feed}) => {
  feed.setFault('error');
  await app.open();
  await expect(card(page)).toContainText('Could not load stations');

  feed.setFault('none');
  await button(card(page), 'Try again').click();
  await expect(card(page)).toContainText('1 free');
});

test('stale data never claims that nothing is free right now', async ({
  page,
  app,
  feed,
}) => {
  feed.setStations([paid('Elm', offset(townHall, 200))]);
  await page.clock.install();
  await app.open();
  await expect(card(page)).toContainText('No free e-bikes right now');
  await app.goOffline();
  await page.clock.fastForward('04:00');
  await expect(card(page)).toContainText('None were free at the last update');
});

for (const [recording, message] of Object.entries({
  'new-york-closed': 'No station is renting right now',
  'new-york-frozen': STALE,
  oslo: 'This feed has no e-bike counts',
})) {
  test(`${recording} says "${message}"`, async ({page, app, feed}) => {
    feed.replay(recording);
    await app.open({city: 'new-york'});
    await expect(page.getByText(message)).toBeVisible();
    await expect(card(page)).not.toContainText('No free e-bikes right now');
  });
}
