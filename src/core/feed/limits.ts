// New York has files of 1.4 MB, 2,500 stations, names of 44 characters and
// stations of about 120 docks.

/** Past these two, the whole answer is refused. */
export const MAX_FILE_SIZE = 20_000_000;
export const MAX_RECORDS = 30_000;

/** Past these two, the record is skipped. */
export const MAX_TEXT_LENGTH = 200;
export const MAX_COUNT = 9_999;

export const MAX_TTL_S = 3600;
