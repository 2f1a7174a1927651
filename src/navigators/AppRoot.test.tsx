import {screen} from '@testing-library/react-native';
import fc from 'fast-check';
import {free, offset} from '../../test/fakes/stations';
import {openApp, pass, start, tap} from '../../test/support/openApp';

const elm = free('Elm', offset(start, 300));

const EVENTS = {
  poll: () => pass(61),
  fail: app => (app.host.faults.all = 500),
  hang: app => (app.host.faults.all = 'hang'),
  mend: app => delete app.host.faults.all,
  stationLeaves: app => app.setStations([free('Oak', offset(start, 900))]),
  background: app => app.phone.setAppState('background'),
  foreground: app => app.phone.setAppState('active'),
  restart: app => app.restart(),
  async restartUnreadable(app) {
    const read = jest
      .spyOn(app.services.storage, 'getItem')
      .mockRejectedValue(new Error('busy'));
    await app.restart();
    await tap('Continue without it');
    await tap('No');
    await tap('Continue');
    read.mockRestore();
  },
};

test('no order of polls, failures, backgrounding and restarts loses a saved station or doubles a poll', async () => {
  const events = fc.array(fc.constantFrom(...Object.keys(EVENTS)), {
    minLength: 4,
    maxLength: 9,
  });
  await fc.assert(
    fc.asyncProperty(events, async names => {
      const app = await openApp([elm]);
      await tap('Go');
      await tap('Save');
      for (const name of names) {
        await EVENTS[name](app);
        expect(
          app.host.inFlight.filter(file => file === 'station_status').length,
        ).toBeLessThan(2);
      }

      await app.restart();
      await tap('Saved');
      expect(screen.getByTestId('saved-row')).toHaveTextContent(/Elm/);
      screen.unmount();
    }),
    {seed: 7, numRuns: 15},
  );
});
