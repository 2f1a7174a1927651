export const common = {
  appName: 'Dockluck',
  cancel: 'Cancel',
  close: 'Close',
  dismiss: 'Dismiss',
  loading: 'Loading',
  retry: 'Try again',
  undo: 'Undo',
  linkFailed: 'This phone could not open the link.',
  tabs: {map: 'Map', nearby: 'Nearby', saved: 'Saved', settings: 'Settings'},
  filter: {label: 'Stations shown', free: 'Free only', all: 'All e-bikes'},
};
