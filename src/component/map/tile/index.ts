export {MapTile} from './MapTile';
