export {CityMap} from './CityMap';
export type {MapHandle, MapLine} from './mapProps';
export {FreeBadge} from './marker/FreeBadge';
export {PaidMarker} from './marker/PaidMarker';
