import {rideRates} from './ride';
import {walkRates} from './walk';

export {labelOf, lendsName} from './label';

export const RATES_FOR = {walk: walkRates, ride: rideRates};
