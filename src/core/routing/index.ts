export {createStreets} from './createStreets';
export {STREET_FORMAT_VERSION, type StreetIndex} from './graph';
export {decodeLine} from './line';
export {createOsrmRouter} from './osrm';
export * from './router';
export type {Reach, Streets} from './streets';
