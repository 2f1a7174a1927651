export {searchStations} from './searchStations';
