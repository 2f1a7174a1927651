export {buildStreets} from './buildStreets';
export {readOsmStreets} from './osm/readOsmStreets';
export type {StreetWay} from './streetWay';
