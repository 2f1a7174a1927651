import {act, fireEvent, render, screen} from '@testing-library/react-native';
import App from '../../App';
import {demoCity, landmarks} from '../../dev/demoTown';
import {openPack} from '../../tools/pack';
import {fakeRouter, fakeStreets} from '../fakes/router';
import {infoRow, statusRow} from '../feed/gbfs';
import {pass, setUpFeed} from '../feed/openFeed';

export {pass};
export const start = landmarks.townHall;

export async function tap(name) {
  fireEvent.press(screen.getByRole('button', {name}));
  await pass(1);
}

/** The whole app inside its real providers, on a fake clock and a fake phone. */
export function setUpApp(stations) {
  const {phone, host} = setUpFeed();
  const watchers = new Set();
  const services = {
    ...phone.services,
    city: demoCity,
    pack: openPack(demoCity.id),
    streets: fakeStreets(),
    router: fakeRouter(),
    location: {
      checkAccess: async () => 'precise',
      requestAccess: async () => 'precise',
      watch(_, onFix, onNoFix) {
        const watcher = {onFix, onNoFix};
        watchers.add(watcher);
        return () => watchers.delete(watcher);
      },
    },
    haptics: {warn: jest.fn(), celebrate: jest.fn()},
    display: {keepAwake: () => () => {}},
    locale: {
      languageTags: () => ['en-US'],
      usesMetric: () => true,
      uses24HourClock: () => false,
    },
  };
  let view;

  const app = {
    host,
    phone,
    services,
    watchers,
    setStations(list) {
      host.info = list.map(({id, name, lat, lon}) =>
        infoRow(id, {name, lat, lon}),
      );
      host.status = list.map(({id, ebikes, classic}) =>
        statusRow(id, {
          num_bikes_available: ebikes + classic,
          num_ebikes_available: ebikes,
        }),
      );
    },
    async restart() {
      view?.unmount();
      view = render(<App services={services} />);
      await pass(1);
    },
    async moveTo(point) {
      act(() => watchers.forEach(({onFix}) => onFix({...point, accuracyM: 5})));
      await pass(1);
    },
    async onboard() {
      await app.restart();
      await tap('Yes');
      await tap('Continue');
    },
  };
  app.setStations(stations);
  return app;
}

export async function openApp(stations) {
  const app = setUpApp(stations);
  await app.onboard();
  await app.moveTo(start);
  return app;
}
