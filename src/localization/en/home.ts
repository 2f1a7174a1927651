export const home = {
  freeCount: (count: number) => `${count} free`,
  noneFree: (isStale: boolean): string =>
    isStale ? 'None were free at the last update' : 'No free e-bikes right now',
  membersOnly: 'Free rides are for members',
  looking: 'Finding the nearest…',
  noFreeWalk: 'No free station can be walked to from here.',
  noEbikeWalk: 'No e-bike can be walked to from here.',
  noEbikes: 'No station has an e-bike.',
  nearestPaid: 'Nearest paid e-bike',
  nearMapCentre: 'Nearest to the map’s center',
  go: 'Go',
  closestPaid: 'Closest e-bike (paid):',
  closestFree: 'Closest e-bike (free):',
  savedFree: 'Saved and free now:',
  recentre: 'Recenter',
  zoomIn: 'Zoom in',
  zoomOut: 'Zoom out',
};
