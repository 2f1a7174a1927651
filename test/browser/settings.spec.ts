import {
  button,
  card,
  free,
  offset,
  openTab,
  sheet,
  townHall,
  untilStored,
} from './rider';
import {expect, test} from './support';

test.beforeEach(({feed}) =>
  feed.setStations([free('Elm', offset(townHall, 560))]),
);

test('units, theme and language apply at once and outlast a restart', async ({
  page,
  app,
}) => {
  await app.open();
  await expect(card(page)).toContainText('0.3 mi');
  await expect(card(page)).toHaveCSS('background-color', 'rgb(8, 16, 65)');
  await openTab(page, 'settings');
  for (const choice of ['km', 'Light', 'Español']) {
    await button(page, choice).click();
  }
  await untilStored(page, 'language\\\\\\":\\\\\\"es');
  await app.restart();

  await expect(card(page)).toContainText('560 m · 7 min a pie');
  await expect(card(page)).toHaveCSS('background-color', 'rgb(255, 255, 255)');
});

test('the long-walk threshold decides when Bike Nearby is offered, down to 5 minutes', async ({
  page,
  app,
}) => {
  await app.open();
  await button(page, 'Go').click();
  await expect(sheet(page)).toContainText('7 min walk');
  await expect(button(page, 'Bike Nearby')).toHaveCount(0);

  await openTab(page, 'settings');
  for (let minutes = 12; minutes > 5; minutes--) {
    await button(page, 'One minute less').click();
  }
  await expect(button(page, 'One minute less')).toBeDisabled();
  await openTab(page, 'map');
  await expect(button(page, 'Bike Nearby')).toBeVisible();
});

test.describe('on a phone set to Mexican Spanish', () => {
  test.use({locale: 'es-MX'});

  test('the app speaks Spanish, route steps included, and measures in metres', async ({
    page,
    app,
  }) => {
    await app.open();
    await button(page, 'Ir').click();
    await button(page, 'Ir a pie').click();
    await expect(page.getByTestId('route-step').first()).toHaveText(
      /^Ve hacia el \w+ por .+, \d+ m$/,
    );
  });
});
