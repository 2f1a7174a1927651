import {hasDataFolder} from '../../tools/dataFolder';

/** Tests on New York's data. They are skipped without the data folder. */
export const describeWithData = hasDataFolder() ? describe : describe.skip;
