import {act, screen, within} from '@testing-library/react-native';
import {
  AccessibilityInfo,
  BackHandler,
  Platform,
  RefreshControl,
  StyleSheet,
} from 'react-native';
import {free, offset} from '../../test/fakes/stations';
import {openApp, pass, setUpApp, start, tap} from '../../test/support/openApp';

// What a browser cannot show. The rest is in test/browser.

const elm = free('Elm', offset(start, 800));
const oak = free('Oak', offset(start, 900, 90));
const card = () => within(screen.getByTestId('summary-card'));
const spoken = () =>
  AccessibilityInfo.announceForAccessibilityWithOptions.mock.calls.map(
    ([message]) => message,
  );

beforeEach(() =>
  AccessibilityInfo.announceForAccessibilityWithOptions.mockClear(),
);

test('while locating the card names no station, and a lost fix is owned up to', async () => {
  const app = setUpApp([elm]);
  await app.onboard();
  expect(card().getByText('1 free')).toBeOnTheScreen();
  expect(card().getByText('Finding your location…')).toBeOnTheScreen();
  expect(card().queryByText('Elm')).toBeNull();

  await app.moveTo(start);
  act(() => app.watchers.forEach(({onNoFix}) => onNoFix()));
  expect(screen.getByText(/^Location lost/)).toBeOnTheScreen();
  expect(card().getByText(/^800 m/)).toBeOnTheScreen();
});

test('the position is watched in the foreground alone, and an old fix is not trusted', async () => {
  const app = await openApp([elm]);
  await app.phone.setAppState('background');
  expect(app.watchers.size).toBe(0);

  await pass(120);
  await app.phone.setAppState('active');
  expect(app.watchers.size).toBe(1);
  expect(card().getByText('Finding your location…')).toBeOnTheScreen();
});

test.each(['Map', 'Nearby', 'Saved'])(
  'a pull on %s fetches at once',
  async tab => {
    const {host} = await openApp([elm]);
    await tap(tab);
    const before = host.count('station_status');
    act(() => {
      screen.UNSAFE_getAllByType(RefreshControl).at(-1).props.onRefresh();
    });
    await pass(1);
    expect(host.count('station_status')).toBe(before + 1);
  },
);

test('Android’s back button closes the sheet', async () => {
  const platform = jest.replaceProperty(Platform, 'OS', 'android');
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  await openApp([elm]);
  await tap('Go');
  expect(screen.getByTestId('station-sheet')).toBeOnTheScreen();

  act(() => {
    expect(listen.mock.lastCall[1]()).toBe(true);
  });
  expect(screen.queryByTestId('station-sheet')).toBeNull();
  platform.restore();
});

test('a screen reader is told each step and warning, but not each fix', async () => {
  const app = await openApp([elm, oak]);
  await tap('Nearby');
  await tap(/Elm/);
  await tap('Walk here');
  for (const metres of [50, 100, 150, 380, 450]) {
    await app.moveTo(offset(start, metres));
  }
  app.setStations([{...elm, classic: 1}, oak]);
  await pass(60);

  expect(spoken()).toEqual([
    'Elm',
    'For 400 m, Head north on First Street',
    'In 400 m, Turn left onto Second Street',
    'In 40 m, Turn left onto Second Street',
    'In 400 m, Arrive at Elm',
    'Your station is no longer free.',
  ]);
});

test('the Router is asked after a tap for directions and never again', async () => {
  const app = await openApp([elm, oak]);
  const {route} = app.services.router;
  await tap('Go');
  expect(route).not.toHaveBeenCalled();

  await tap('Walk here');
  await app.moveTo(offset(start, 300, 90));
  app.setStations([{...elm, ebikes: 0}, oak]);
  await pass(60);
  await tap(/Oak/);
  expect(screen.getByText('Walk to Oak')).toBeOnTheScreen();
  expect(route).toHaveBeenCalledTimes(1);
});

test.each(['timeout', 'refuse'])(
  'a router’s %s keeps the estimate and can be retried',
  async fault => {
    const {services} = await openApp([elm]);
    services.router.fault = fault;
    await tap('Go');
    await tap('Walk here');
    expect(screen.getByText('Directions need a connection.')).toBeOnTheScreen();
    expect(screen.getByTestId('route-panel')).toHaveTextContent(
      /Straight-line estimate · 800 m/,
    );

    services.router.fault = null;
    await tap('Try again');
    expect(screen.getByText('Walk to Elm')).toBeOnTheScreen();
  },
);

test('a failed write is reported, and a failed read can be tried again', async () => {
  const app = await openApp([elm]);
  const {storage} = app.services;
  await tap('Go');
  const write = jest
    .spyOn(storage, 'setItem')
    .mockRejectedValue(new Error('full'));
  await tap('Save');
  expect(screen.getByText('Could not save your changes')).toBeOnTheScreen();
  write.mockRestore();
  await tap('Try again');

  const read = jest
    .spyOn(storage, 'getItem')
    .mockRejectedValue(new Error('busy'));
  await app.restart();
  expect(screen.getByText('Could not read your saved data')).toBeOnTheScreen();
  read.mockRestore();
  await tap('Try again');
  await tap('Saved');
  expect(screen.getByTestId('saved-row')).toHaveTextContent(/Elm/);
});

test.each([
  [[]],
  [['Go']],
  [['Go', 'Walk here']],
  [['Nearby']],
  [['Go', 'Save', 'Saved']],
  [['Settings']],
])(
  'after %j, text can double: none is cut to lines or held in a small box of fixed height',
  async taps => {
    await openApp([elm]);
    for (const name of taps) {
      await tap(name);
    }
    // Lettering in the map and its markers is part of a picture.
    const onMap = [
      ...screen.queryAllByTestId('map'),
      ...screen.queryAllByRole('img'),
    ].flatMap(picture => within(picture).queryAllByText(/./));
    const scaling = screen
      .getAllByText(/./)
      .filter(node => !onMap.includes(node));
    const isBoxed = node =>
      node &&
      (StyleSheet.flatten(typeof node.type === 'string' && node.props.style)
        ?.height < 500 ||
        (node.type !== 'RCTScrollView' && isBoxed(node.parent)));
    const clipped = scaling.filter(
      node =>
        node.props.maxFontSizeMultiplier < 2 ||
        (node.props.numberOfLines && !node.props.adjustsFontSizeToFit) ||
        isBoxed(node),
    );
    expect(scaling.length).toBeGreaterThan(5);
    expect(clipped.map(({props}) => props.children)).toEqual([]);
  },
);
