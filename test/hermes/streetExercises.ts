import axios from 'axios';
import {landmarks} from '../../dev/demoTown/geography';
import {distanceBetween, isWithin, nearestFirst} from '../../src/core/geo';
import {
  checkNearest,
  orStraightLines,
  withCutOffDemoted,
} from '../../src/core/ranking';
import {createOsrmRouter, RouteError} from '../../src/core/routing';
import {
  arrivalGuidance,
  currentLeg,
  findBackups,
  followRider,
  planTrip,
  remainderOf,
  startTrip,
  threatsTo,
} from '../../src/core/trip';
import type {Exercise} from './exercise';

const {townHall, library, westQuay, eastQuay, island} = landmarks;

const reasonOf = (error: unknown) =>
  error instanceof RouteError ? error.reason : 'other';

export const geo: Exercise = ({city}, check) => {
  const degree = distanceBetween({lat: 40, lon: -74}, {lat: 41, lon: -74});
  check('measures a degree', Math.round(degree / 1000), 111);
  check('knows the city’s bounds', isWithin(townHall, city.bounds), true);
  check(
    'sorts by distance',
    [...nearestFirst(westQuay, [island, library, eastQuay])],
    [eastQuay, library, island],
  );
};

export const routing: Exercise = async ({streets}, check) => {
  const walk = await streets.route('walk', westQuay, eastQuay);
  const ride = await streets.route('ride', townHall, library);
  check('walks round by a bridge', walk.distanceM > 3000, true);
  const nearest = await streets.nearest(westQuay, [eastQuay, library]);
  check('keeps to this bank', nearest?.place, library);
  const toIsland = streets.route('walk', townHall, island);
  check(
    'cannot reach the island',
    await toIsland.catch(reasonOf),
    'unreachable',
  );

  const controller = new AbortController();
  const search = streets.route('walk', townHall, library, controller.signal);
  controller.abort();
  check('can be cancelled', await search.catch(reasonOf), 'other');

  const steps = [{distance: 80, name: 'Quay', maneuver: {type: 'depart'}}];
  const routes = [{geometry: walk.polyline, legs: [{steps}]}];
  const data = {code: 'Ok', waypoints: [], routes};
  axios.defaults.adapter = async config => ({
    data,
    status: 200,
    statusText: '',
    headers: {},
    config,
  });
  const osrm = createOsrmRouter({walk: '/walk', ride: '/ride'});
  const answer = await osrm.route('walk', westQuay, eastQuay);
  check('reads an OSRM answer', answer.steps[0].street, 'Quay');
  return {walk, ride};
};

export const ranking: Exercise = async ({streets, board}, check) => {
  const places = Object.entries({eastQuay, library}).map(([id, place]) => ({
    ...board.stations[0],
    ...place,
    id,
  }));
  const reaches = await checkNearest(
    orStraightLines(streets),
    westQuay,
    places,
    2,
  );
  const order = withCutOffDemoted(places, reaches).map(({id}) => id);
  check('lists the far bank last', order, ['library', 'eastQuay']);
};

export const trip: Exercise = async ({streets, board}, check) => {
  const [target] = nearestFirst(eastQuay, board.free);
  const context = {router: streets, streets, board};
  const {plan} = await planTrip(context, 'bikeNearby', townHall, target);
  check(
    'plans three legs',
    plan.legs.map(({kind}) => kind),
    ['walk', 'ride', 'walk'],
  );

  let progress = startTrip(plan);
  check('sees no threat', threatsTo(progress, board, true), []);
  const backups = await findBackups({
    ...context,
    trip: progress,
    from: townHall,
    isMember: true,
    longWalkMin: 12,
  });
  check(
    'has backups',
    backups.map(each => each.target.category),
    ['free', 'paid'],
  );

  const remaining = plan.legs
    .flatMap(leg => [...leg.points, leg.to])
    .map(({lat, lon}) => {
      const rider = {lat, lon, source: 'gps', accuracyM: 5} as const;
      progress = followRider(progress, rider, board);
      return remainderOf(progress).distanceM;
    });
  check('arrives', currentLeg(progress), null);
  check('says that it is free', arrivalGuidance(target, 'fresh', true), 'free');
  return remaining;
};
