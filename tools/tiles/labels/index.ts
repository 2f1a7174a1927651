export {tilesUnder, type Label} from './labelBoard';
export {createLabeller} from './placeLabels';
