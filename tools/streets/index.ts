export {buildStreets} from './buildStreets';
export {readOsmStreets} from './osm/readOsmStreets';
export type {StreetWay} from './streetWay';
export {routeTrip} from './routeTrip';
export {readTrips, type Trip} from './tripFile';
export {readShores} from './readShores';
