export const route = {
  planning: 'Finding the way…',
  end: 'End',
  arrive: (clock: string) => `arrive ${clock}`,
  walkTo: (name: string) => `Walk to ${name}`,
  rideTo: (name: string) => `Ride to ${name}`,
  legDone: 'Done',
  category: {free: 'free', paid: 'paid', none: 'none to rent'},
  steps: 'Steps',
  stepsHint: 'Shows all the steps',
  inDistance: (distance: string) => `In ${distance}`,
  forDistance: (distance: string) => `For ${distance}`,
  stop: {
    pickup: (name: string) => `Unlock a classic bike at ${name}`,
    dock: (name: string) => `Dock the bike at ${name}`,
    target: (name: string) => `Arrive at ${name}`,
  },
  finishLeg: {
    pickup: 'I have the bike',
    dock: 'I have docked',
    target: 'I am here',
  },
  dockFirst:
    'Dock before you get there: a classic bike at the free station would end its free rides.',
  classicFee: 'Without a membership, the classic ride has its own fee.',
  noRide: {
    walkingFaster: 'Walking is faster.',
    noClassic: 'There is no classic bike to pick up, so this is the walk.',
    noDock: 'There is no open dock near this station, so this is the walk.',
    noBikeRoute: 'There is no way to ride there, so this is the walk.',
  },
  failure: {
    noStart:
      'Directions need a starting point. Enable location, or tap the map to set one.',
    startOffMap: 'You are too far from the streets on this map.',
    endOffMap: 'This station is too far from the streets on this map.',
    unreachable: 'There is no walking route to this station from here.',
    connection: 'Directions need a connection.',
    damaged: 'The streets on this phone could not be read.',
  },
  estimate: 'Straight-line estimate',
  openMaps: 'Open in maps app',
};
