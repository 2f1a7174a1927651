export const trip = {
  threat: {
    targetPaid: 'Your station is no longer free.',
    targetEmpty: 'The last e-bike at your station was taken.',
    targetClosed: 'Your station is no longer renting.',
    pickupEmpty: 'Your pickup has no classic bikes left.',
    dockFull: 'Your dock has no room left.',
    dockTurnedFree:
      'Your dock just turned free. A classic bike there would end that.',
  },
  taken: (count: number): string =>
    count === 1 ? 'An e-bike was just taken.' : `${count} e-bikes were taken.`,
  added: (count: number): string =>
    count === 1
      ? 'An e-bike was just docked.'
      : `${count} e-bikes were docked.`,
  turnedFree: 'Your station just turned free.',
  reopened: 'Your station has e-bikes to rent again.',
  left: (count: number) => `${count} left.`,
  leftAndFree: (count: number) => `${count} left, still free.`,
  seeBackup: 'See backup',
  findingBackup: 'Finding a backup…',
  noBackup: 'No backup can be reached from here.',
  via: {
    dock: (name: string) => `dock at ${name}`,
    pickup: (name: string) => `classic from ${name}`,
  },
  shortcut: 'A closer station just turned free.',
  haveYouDocked: 'Have you docked the classic bike?',
  doNotDockHere: 'Docking it here would end this station’s free rides.',
  arrived: 'You have arrived',
  guidance: {
    checking: 'Checking the latest counts…',
    unconfirmed:
      'The counts could not be checked just now. Expect the per-minute fee unless the official app shows otherwise.',
    free: 'This station is free right now. After scanning, choose low assist for the free ride, or full assist to pay.',
    paid: 'There are classic bikes here, so an e-bike costs the per-minute fee on low or full assist.',
    nonMember:
      'Without a membership you pay per minute, on low or full assist.',
    none: 'There is no e-bike to rent here right now.',
  },
  confirmPrice: 'Confirm the price in the official app when you unlock.',
  openScanner: 'Scan in the official app',
};
