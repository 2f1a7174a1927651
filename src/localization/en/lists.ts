import {MAX_LABEL_LENGTH} from '../../core/saved';

export const nearby = {
  search: 'Search stations',
  clearSearch: 'Clear search',
  noMatch: 'No station matches',
  noMatchHelp: 'Try a street and a cross street, such as “w 21 and 6th”.',
  showAll: 'Show all e-bikes',
  fromCityCentre: 'Distances off. Stations are listed from the city center.',
};

export const saved = {
  title: 'Saved Stations',
  empty: 'Save a station from its sheet.',
  emptyHelp:
    'Tap a station, then the star. Its live counts will wait for you here.',
  findStation: 'Find a station',
  waiting: 'Waiting for counts',
  rename: 'Rename',
  renameTitle: 'Rename station',
  labelFor: (name: string) => `Label for ${name}`,
  confirmRename: 'Save',
  refusal: {
    empty: 'A label cannot be empty.',
    tooLong: `A label can have at most ${MAX_LABEL_LENGTH} characters.`,
  },
  delete: 'Delete',
  deleted: 'Removed from saved stations',
  turnedFree: (label: string) => `${label} is free now`,
  alsoFree: (labels: string) => `Also: ${labels}`,
  show: 'Show',
};
