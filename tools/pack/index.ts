export {ensureNewYorkPack} from './ensureCityPack';
export {ensurePack, type PackRecipe, type PackSource} from './ensurePack';
export {assertPackIsCurrent, openPack, packFolder} from './packFolder';
