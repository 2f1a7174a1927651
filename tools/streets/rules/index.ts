import {rideRates} from './ride';
import {walkRates} from './walk';

export {describeWay, lendsName} from './describe';

export const RATES_FOR = {walk: walkRates, ride: rideRates};
