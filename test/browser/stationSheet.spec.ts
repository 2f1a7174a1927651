import {
  button,
  card,
  free,
  mapAtRest,
  marker,
  offset,
  paid,
  sheet,
  townHall,
} from './rider';
import {expect, test} from './support';

const elm = free('Elm', offset(townHall, 300, 180), {ebikes: 6});
const oak = paid('Oak', offset(townHall, 150, 90));

test.beforeEach(({feed}) => feed.setStations([elm, oak]));

test('the sheet stays live as its station turns paid and leaves the feed', async ({
  page,
  app,
  feed,
}) => {
  await app.open();
  await button(page, 'Free only').click();
  await button(page, 'Go').click();
  await expect(sheet(page)).toContainText(
    /ElmFREE0.2 mi · 4 min walk · reported \d+ (s|min) ago/,
  );
  await expect(sheet(page)).toContainText('Likely still free when you arrive');
  await expect(sheet(page)).toContainText(
    'choose low assist: free for members',
  );

  feed.update('elm', {classic: 1, ebikes: 1});
  await button(page, 'Refresh').click();
  await expect(sheet(page)).toContainText('ElmPAID');
  await expect(sheet(page)).toContainText('Last e-bike');
  await expect(sheet(page)).not.toContainText('when you arrive');
  await expect(marker(page, 'elm'), 'spared by the filter').toHaveText('1');

  feed.setStations([oak]);
  await button(page, 'Refresh').click();
  await expect(sheet(page)).toContainText('ElmNo longer in the feed');
});

for (const viewport of [
  {width: 390, height: 844},
  {width: 320, height: 568},
]) {
  test(`the marker and Walk here are both in view at ${viewport.width} points`, async ({
    page,
    app,
  }) => {
    await page.setViewportSize(viewport);
    await app.open();
    await button(page, 'Go').click();
    await button(page, 'Walk here').click({trial: true});
    await mapAtRest(page);

    const badge = await marker(page, 'elm').boundingBox();
    expect(badge.y).toBeGreaterThan(50);
    expect(badge.y + badge.height).toBeLessThan(
      (await sheet(page).boundingBox()).y,
    );
  });
}

test('dragging the sheet down closes it', async ({page, app}) => {
  await app.open();
  await button(page, 'Go').click();
  await button(page, 'Walk here').click({trial: true});
  const {y} = await sheet(page).boundingBox();

  await page.mouse.move(195, y + 10);
  await page.mouse.down();
  await page.mouse.move(195, y + 330, {steps: 12});
  await page.mouse.up();
  await expect(sheet(page)).toHaveCount(0);
  await expect(card(page)).toBeVisible();
});

test('the card offers the closest e-bike of any kind', async ({page, app}) => {
  await app.open();
  await button(page, 'Closest e-bike (paid): 2 min walk').click();
  await expect(sheet(page)).toContainText('OakPAID');
});

test('a non-member keeps the free count, and Go leads to the closest e-bike', async ({
  page,
  app,
}) => {
  await app.open({member: false});
  await expect(card(page)).toContainText(/1 free.*Free rides are for members/);
  await button(page, 'Go').click();
  await expect(sheet(page)).toContainText('OakPAID');
});
