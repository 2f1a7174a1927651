import {NavigationContainer} from '@react-navigation/native';
import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {createRef} from 'react';
import {newYork} from '../../configs/city';
import {ServicesContext} from '../../hooks/useServices';
import {CityMap} from '.';
import {PaidMarker} from './marker/PaidMarker';
import {MapTile} from './tile';

jest.mock('./tile', () => ({MapTile: jest.fn()}));
jest.mock('./marker/PaidMarker', () => ({PaidMarker: jest.fn()}));

const {centre} = newYork;
const park = {lat: 40.672, lon: -73.97};
const services = {city: newYork, pack: {tiles: {index: {ranges: {}}}}};
const station = (id, ebikes) => ({
  id,
  name: id,
  ebikes,
  category: 'paid',
  ...centre,
});
const tiles = () =>
  screen.queryAllByTestId(/^tile-/, {includeHiddenElements: true});

const map = props => (
  <ServicesContext value={services}>
    <NavigationContainer>
      <CityMap
        opening={[centre]}
        closestFrameZoom={15.5}
        insets={{top: 0, bottom: 0}}
        stations={[station('a', 1), station('b', 2)]}
        featuredIds={[]}
        dimmed={false}
        rider={null}
        {...props}
      />
    </NavigationContainer>
  </ServicesContext>
);

async function passFrames() {
  for (let frame = 0; frame < 60; frame++) {
    await act(() => jest.advanceTimersByTimeAsync(17));
  }
}

async function layOut() {
  fireEvent(screen.getByTestId('map'), 'layout', {
    nativeEvent: {layout: {width: 390, height: 844}},
  });
  await passFrames();
}

beforeEach(() => {
  jest.useFakeTimers();
  MapTile.mockReset();
});

it('is busy and draws nothing until it knows where to open', async () => {
  render(map({opening: null}));
  await layOut();
  expect(tiles()).toHaveLength(0);
  expect(screen.getByTestId('map')).toBeBusy();

  screen.rerender(map());
  await passFrames();
  expect(tiles().length).toBeGreaterThan(5);
  expect(screen.getByTestId('map')).not.toBeBusy();
});

it('keeps a move that was asked for before layout', async () => {
  const [ref, onRest] = [createRef(), jest.fn()];
  render(map({ref, onRest}));
  act(() => ref.current.centreOn(park));
  await layOut();
  expect(onRest.mock.calls).toEqual([
    [{lat: expect.closeTo(park.lat, 6), lon: expect.closeTo(park.lon, 6)}],
  ]);
});

it('does not fly to where it already is', async () => {
  const ref = createRef();
  render(map({ref}));
  await layOut();
  act(() => ref.current.frame([centre]));
  expect(screen.getByTestId('map')).not.toBeBusy();
});

it('numbers its stops only when there are several', async () => {
  render(map({stops: [centre]}));
  await layOut();
  expect(screen.getByTestId('stop-1')).not.toHaveTextContent('1');
  screen.rerender(map({stops: [centre, park]}));
  expect(screen.getByTestId('stop-1')).toHaveTextContent('1');
});

it('draws the markers in sight before those that wait past the edge', async () => {
  render(map({stations: []}));
  await layOut();
  jest.clearAllMocks();
  const pastTheEdge = {...station('far', 9), lon: centre.lon + 0.0076};
  screen.rerender(map({stations: [pastTheEdge, station('near', 1)]}));
  expect(PaidMarker.mock.calls.map(([{count}]) => count)).toEqual([1, null]);
});

it('redraws only the marker that a poll changed, and no tile', async () => {
  render(map());
  await layOut();
  jest.clearAllMocks();
  screen.rerender(
    map({
      stations: [station('a', 1), station('b', 5)],
      rider: {...centre, source: 'gps', accuracyM: 5},
    }),
  );
  await passFrames();
  expect(PaidMarker.mock.calls.map(([{count}]) => count)).toEqual([5]);
  expect(MapTile).not.toHaveBeenCalled();
});

it.each([
  ['VoiceOver', 'onAccessibilityTap'],
  ['TalkBack', 'onAccessibilityAction'],
])('lets %s open a station', async (_reader, activation) => {
  const onStationPress = jest.fn();
  render(map({onStationPress}));
  await layOut();
  screen.getByRole('button', {name: 'a, 1 e-bike, paid'}).props[activation]();
  expect(onStationPress.mock.calls).toEqual([['a']]);
});

it('gives up its tiles while covered, and comes back to the same place', async () => {
  render(map());
  await layOut();
  const names = () => tiles().map(tile => tile.props.testID);
  const before = names();
  screen.rerender(map({covered: true, opening: [park]}));
  expect(tiles()).toHaveLength(0);

  screen.rerender(map({opening: [park]}));
  await passFrames();
  expect(names()).toEqual(before);
});

it('contains a drawing error, and offers to redraw', async () => {
  const logError = jest.spyOn(console, 'error').mockImplementation();
  MapTile.mockImplementation(() => {
    throw new Error('Cannot draw');
  });
  render(map());
  await layOut();
  logError.mockRestore();
  expect(tiles()).toHaveLength(0);

  MapTile.mockReset();
  fireEvent.press(screen.getByRole('button', {name: 'Redraw map'}));
  await passFrames();
  expect(tiles().length).toBeGreaterThan(5);
  expect(screen.queryByTestId('map-fault')).toBeNull();
});
