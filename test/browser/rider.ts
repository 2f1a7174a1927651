import {classicOnly, free, offset} from '../fakes/stations';
import {expect, landmarks} from './support';

export const {townHall, library} = landmarks;

export * from '../fakes/stations';

/** A free station 25 minutes from the town hall, with a pickup and a dock for the way. */
export const longTrip = {
  pickup: classicOnly('Pickup Pl', offset(townHall, 150)),
  dock: classicOnly('Dock St', offset(library, 250, 180)),
  target: free('Library Sq', library, {ebikes: 5}),
};

export const button = (scope, name) =>
  scope.getByRole('button', {name, exact: true});
export const card = page => page.getByTestId('summary-card');
export const sheet = page => page.getByTestId('station-sheet');
export const panel = page => page.getByTestId('route-panel');
export const legs = page => page.getByTestId('route-leg');
export const toast = page => page.getByTestId('toast');
export const warning = page => page.getByTestId('trip-warning');
export const marker = (page, id) => page.getByTestId(`marker-${id}`);
export const openTab = (page, id) => page.getByTestId(`tab-${id}`).click();

export const mapAtRest = page =>
  expect(page.getByTestId('map').last()).not.toHaveAttribute(
    'aria-busy',
    'true',
  );

export async function setOff(page, how = 'Walk here') {
  await button(page, 'Go').click();
  await button(page, how).click();
  await panel(page).waitFor();
}

export async function saveLeadStation(page) {
  await button(page, 'Go').click();
  await page.getByTestId('save-station').click();
  await button(page, 'Close').click();
}

export async function rename(page, label) {
  await button(page, 'Rename').click();
  await page.getByRole('dialog').getByRole('textbox').fill(label);
  await button(page.getByRole('dialog'), 'Save').click();
}

export async function longPress(page, x, y) {
  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.waitForTimeout(900);
  await page.mouse.up();
}

/** Locking and unlocking the phone makes the app fetch at once. */
export async function unlockPhone(app) {
  await app.toBackground();
  await app.toForeground();
}

export const stored = page => page.evaluate(() => JSON.stringify(localStorage));

/** Writes are asynchronous: a restart is fair once this much has been stored. */
export const untilStored = (page, text) =>
  expect.poll(() => stored(page)).toContain(text);
