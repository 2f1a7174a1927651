export {ensureDemoPack} from './demoPack';
export {demoCity, landmarks} from './geography';
export {demoFeedSource} from './townStations';
